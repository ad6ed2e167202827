/** Metro turns these files into assets. */
declare module "*.wasm" {
	const asset: number;
	export default asset;
}

/** With a white margin, which a reader needs. */
export async function barcodeSvg(symbology: string, text: string): Promise<string> {
	// It takes longer to load than all the rest of the server, and is seldom needed.
	const { toSVG } = await import("bwip-js/node");
	return toSVG({ bcid: symbology, text, backgroundcolor: "ffffff", padding: 10 });
}

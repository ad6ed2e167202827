import { Asset } from "expo-asset";
import {
	prepareZXingModule,
	purgeZXingModule,
	type ReadInputBarcodeFormat,
	readBarcodes,
	type ReadResult,
} from "zxing-wasm/reader";
import decoderAsset from "zxing-wasm/reader/zxing_reader.wasm";
import { offAimOf, type Point } from "@/core/codes/aim";
import type { CameraCode, CodeType } from "@/core/codes/cameraCode";
import { pause } from "./system";

const FORMATS: Record<CodeType, ReadInputBarcodeFormat> = {
	ean13: "EAN13",
	ean8: "EAN8",
	upc_a: "UPCA",
	upc_e: "UPCE",
	itf14: "ITF",
	code128: "Code128",
	code39: "Code39",
	qr: "QRCode",
	datamatrix: "DataMatrix",
};

/** The middle `share` of the frame's width and height, enlarged by `zoom`. */
interface Look {
	share: number;
	zoom: number;
}

/** The decoder takes its threshold from all that it is shown, so a bright surround hides a code. */
const LOOKS: Look[] = [
	{ share: 1, zoom: 1 },
	{ share: 0.75, zoom: 1.5 },
	{ share: 0.5, zoom: 2 },
	{ share: 1, zoom: 1.5 },
];

/** Of a code's length: more than the widest space inside a symbol. */
const CUT_MARGIN = 0.09;

const locateFile = (): string => Asset.fromModule(decoderAsset).uri;

/** Fetches the decoder from the app's own server, once. After a failure the next call tries again. */
export async function loadDecoder(): Promise<void> {
	try {
		await prepareZXingModule({ overrides: { locateFile }, fireImmediately: true });
	} catch {
		purgeZXingModule();
		throw new Error("its decoder could not be fetched from the server");
	}
}

function cornersOf({ position }: ReadResult): Point[] {
	return [position.topLeft, position.topRight, position.bottomRight, position.bottomLeft];
}

/** Half an EAN-13 can be a valid UPC-E, and the picture's edge passes for its quiet zone. */
function mayBeCut(result: ReadResult, { width, height }: ImageData): boolean {
	const [start, end] = cornersOf(result);
	const [dx, dy] = [CUT_MARGIN * (end.x - start.x), CUT_MARGIN * (end.y - start.y)];
	const isOutside = (x: number, y: number): boolean => x < 0 || y < 0 || x > width || y > height;
	return (
		result.format === "UPCE" &&
		(isOutside(start.x - dx, start.y - dy) || isOutside(end.x + dx, end.y + dy))
	);
}

function pictureOf(frame: ImageBitmap, { share, zoom }: Look): ImageData {
	const [width, height] = [frame.width, frame.height].map((side) => Math.ceil(side * share * zoom));
	const context = new OffscreenCanvas(width, height).getContext("2d", {
		willReadFrequently: true,
	})!;
	context.setTransform(zoom, 0, 0, zoom, width / 2, height / 2);
	context.drawImage(frame, -frame.width / 2, -frame.height / 2);
	return context.getImageData(0, 0, width, height);
}

function codeOf(result: ReadResult, toView: (point: Point) => Point): CameraCode {
	const { format, symbology, contentType, symbologyIdentifier, text } = result;
	const typeOf = (name: string): string | undefined =>
		Object.entries(FORMATS).find(([, each]) => each === name)?.[0];
	return {
		type: typeOf(format) ?? typeOf(symbology) ?? format,
		// Only the symbol tells that a label which starts with a lot or a date is GS1 data.
		data: contentType === "GS1" ? symbologyIdentifier + text : text,
		cornerPoints: cornersOf(result).map(toView),
	};
}

/** The codes in a browser's present frame. It looks closer until one lies on the view's centre. */
export async function decodeFrame(
	video: HTMLVideoElement,
	types: readonly CodeType[],
): Promise<CameraCode[]> {
	const centre = { x: video.clientWidth / 2, y: video.clientHeight / 2 };
	const frame = await createImageBitmap(video);
	const cover = 2 * Math.max(centre.x / frame.width, centre.y / frame.height);
	const formats = types.map((type) => FORMATS[type]);
	const codes: CameraCode[] = [];
	for (const look of LOOKS) {
		const picture = pictureOf(frame, look);
		const toView = ({ x, y }: Point): Point => ({
			x: centre.x + ((x - picture.width / 2) * cover) / look.zoom,
			y: centre.y + ((y - picture.height / 2) * cover) / look.zoom,
		});
		for (const result of await readBarcodes(picture, { formats, textMode: "Plain" }))
			if (!mayBeCut(result, picture)) codes.push(codeOf(result, toView));
		if (codes.some((code) => offAimOf(code.cornerPoints!, { centre, radius: 1 }) === 0)) break;
		await pause();
	}
	frame.close();
	return codes;
}

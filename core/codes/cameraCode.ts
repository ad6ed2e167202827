import type { Point } from "./aim";
import { hasValidCheckDigit } from "./gtin";
import type { RawRead, Symbology } from "./rawRead";

export const CODE_TYPES = [
	"ean13",
	"ean8",
	"upc_a",
	"upc_e",
	"itf14",
	"code128",
	"code39",
	"qr",
	"datamatrix",
] as const;
export type CodeType = (typeof CODE_TYPES)[number];

/** One code that the camera's decoder saw in one frame. */
export interface CameraCode {
	type: string;
	data: string;
	/** Android only, where `data` is a value for display. Either is the text "null" if there is none. */
	raw?: string | null;
	/** In the preview's coordinates. iOS gives none for Code 39. */
	cornerPoints?: Point[];
}

const SYMBOLOGY_OF: Record<string, Symbology> = { ean8: "ean8", upc_e: "upcE" };

/** Null if what the decoder gave is no code. */
export function readOf({ type, data, raw }: CameraCode): RawRead | null {
	const text = raw ?? data;
	// An ITF symbol that is partly out of the picture still decodes, as a shorter number.
	const isPartialItf = type === "itf14" && !(text.length === 14 && hasValidCheckDigit(text));
	if (!text || raw === "null" || isPartialItf) return null;
	// iOS drops the leading 0 of an EAN-13.
	const whole = type === "ean13" ? text.padStart(13, "0") : text;
	return { text: whole, source: "camera", symbology: SYMBOLOGY_OF[type] };
}

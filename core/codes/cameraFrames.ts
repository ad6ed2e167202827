import { hasValidCheckDigit } from "./gtin";
import type { RawRead, Symbology } from "./rawRead";

/** One code that the camera's decoder saw in one frame. */
export interface Frame {
	type: string;
	data: string;
	/** Android only, where `data` is a value for display and can be the text "null". */
	raw?: string | null;
}

const SYMBOLOGY_OF: Record<string, Symbology> = { ean8: "ean8", upc_e: "upcE" };

function readOf({ type, data, raw }: Frame): RawRead | null {
	const text = raw ?? data;
	// An ITF symbol that is partly out of the picture still decodes, as a shorter number.
	const isPartialItf =
		/itf|interleaved/i.test(type) && !(text.length === 14 && hasValidCheckDigit(text));
	if (!text || isPartialItf) return null;
	// iOS drops the leading 0 of an EAN-13.
	const whole = type === "ean13" ? text.padStart(13, "0") : text;
	return { text: whole, source: "camera", symbology: SYMBOLOGY_OF[type] };
}

/**
 * Turns the frames of one press into at most one read. Decoders now and then give a wrong value
 * with a valid check digit, so a code that is not trusted has to be seen twice.
 */
export function createFrameLatch(
	isTrusted: (read: RawRead) => Promise<boolean>,
	onRead: (read: RawRead) => void,
): (frame: Frame) => Promise<void> {
	const seen = new Set<string>();
	let latched = false;
	return async (frame) => {
		const read = latched ? null : readOf(frame);
		if (!read) return;
		const seenBefore = seen.has(read.text);
		seen.add(read.text);
		if ((seenBefore || (await isTrusted(read))) && !latched) {
			latched = true;
			onRead(read);
		}
	};
}

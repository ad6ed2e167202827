import { withPlainDigits } from "@/core/digits";

export type Source = "camera" | "scanner" | "manual";

/** What is known of the symbol, where that changes how its text is read. */
export type Symbology = "ean8" | "upcE" | "gs1";

export interface RawRead {
	text: string;
	source: Source;
	symbology?: Symbology;
}

/** What the scanner is set to type before a code, and between the code and its Enter or Tab. */
export interface ScannerAffixes {
	scannerPrefix: string;
	scannerSuffix: string;
}

export const MAX_READ_LENGTH = 4096;
export const GROUP_SEPARATOR = "\u001d";

/** ISO/IEC 15424 identifiers, which many scanners put before the data. */
export const IDENTIFIER = /^\][A-Za-z]\d/;
const SYMBOLOGY_OF: Record<string, Symbology> = {
	"]E4": "ean8",
	"]C1": "gs1",
	"]e0": "gs1",
	"]d2": "gs1",
	"]Q3": "gs1",
	"]J1": "gs1",
};

/** Takes off what a scanner adds around the data. */
export function cleanRead(
	read: RawRead,
	{ scannerPrefix, scannerSuffix }: ScannerAffixes,
): RawRead {
	let text = read.text.trim();
	if (read.source !== "camera") {
		if (scannerPrefix && text.startsWith(scannerPrefix)) text = text.slice(scannerPrefix.length);
		if (scannerSuffix && text.endsWith(scannerSuffix)) text = text.slice(0, -scannerSuffix.length);
	}
	text = withPlainDigits(text);
	if (text === read.text && text[0] !== "]" && text[0] !== GROUP_SEPARATOR) return read;
	const identifier = IDENTIFIER.exec(text.trimStart())?.[0] ?? "";
	text = text.trimStart().slice(identifier.length).trim();
	if (text.startsWith(GROUP_SEPARATOR)) return { ...read, text: text.slice(1), symbology: "gs1" };
	return { ...read, text, symbology: SYMBOLOGY_OF[identifier] ?? read.symbology };
}

import type { WeightRule } from "@/contract/settings";
import { MalformedGs1Error } from "./gs1/identifiers";
import { type Gs1Label, readGs1Label } from "./gs1/label";
import { hasValidCheckDigit, isGtinShaped, toGtin14 } from "./gtin";
import type { RawRead } from "./rawRead";
import { readScaleLabel, type ScaleLabel, type ScaleReading } from "./scaleLabel";
import { expandUpcE } from "./upcE";

/** What a read's text says, before the catalogue is asked. */
export type ParsedCode =
	| { kind: "gs1"; label: Gs1Label }
	/** Eight digits can be valid both as EAN-8 and as UPC-E, so there may be two GTINs. */
	| ({ kind: "gtin"; gtins: string[] } & ScaleReading)
	| { kind: "invalid"; cause: string; scale: ScaleLabel | null }
	| { kind: "text" };

function gtinsOf({ text, symbology }: RawRead): string[] {
	const asItStands = hasValidCheckDigit(text) && !(symbology === "upcE" && text.length === 8);
	const forms = [asItStands ? text : null, symbology === "ean8" ? null : expandUpcE(text)];
	return forms.filter((form) => form !== null).map(toGtin14);
}

/** For a read that has been through `cleanRead`. */
export function parseCode(
	read: RawRead,
	weightRules: readonly WeightRule[],
	now: number,
): ParsedCode {
	if (read.text === "") return { kind: "invalid", cause: "it holds no data", scale: null };
	try {
		const label = readGs1Label(read, now);
		if (label) return { kind: "gs1", label };
	} catch (error) {
		if (error instanceof MalformedGs1Error)
			return { kind: "invalid", cause: error.message, scale: null };
		throw error;
	}
	if (!isGtinShaped(read.text)) return { kind: "text" };
	const gtin = toGtin14(read.text);
	const { scale, scaleFault }: ScaleReading =
		read.text.length > 8 && gtin[0] === "0"
			? readScaleLabel(gtin.slice(1), weightRules)
			: { scale: null };
	const gtins = gtinsOf(read);
	return gtins.length > 0
		? { kind: "gtin", gtins, scale, scaleFault }
		: { kind: "invalid", cause: "its check digit is wrong", scale };
}

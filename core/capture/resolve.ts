import type { WeightRule } from "@/core/account/settings";
import type { Gs1Label } from "@/core/codes/gs1/label";
import { parseCode } from "@/core/codes/parseCode";
import { cleanRead, MAX_READ_LENGTH, type RawRead } from "@/core/codes/rawRead";
import type { ScaleLabel } from "@/core/codes/scaleLabel";
import { formatCount } from "@/core/format";
import { equivalentMatches, exactMatches, type LookUp, type Match } from "./match";

export const INVALID_CODE = "Invalid code, scan again";

export interface ReadingRules {
	weightRules: readonly WeightRule[];
	scannerSuffix: string;
}

/** A read that names an item. It has no match if the item is unknown, and several if they share the code. */
export interface ItemResolution {
	kind: "item";
	code: string;
	matches: Match[];
	gs1?: Gs1Label;
	scale?: ScaleLabel;
	wrongCheckDigit?: boolean;
	/** Neither a catalogue code, a GTIN nor GS1 data. */
	isPlainText?: boolean;
}

export type Resolution =
	| ItemResolution
	/** A label with a lot, an expiry or a quantity, but no item. */
	| { kind: "details"; code: string; gs1: Gs1Label }
	| { kind: "refused"; code: string; why: string; isPlainText?: boolean };

async function scaleMatches(lookUp: LookUp, scale: ScaleLabel): Promise<Match[]> {
	for (const code of scale.itemCodes) {
		const matches = await equivalentMatches(lookUp, [code]);
		if (matches.length > 0) return matches;
	}
	return [];
}

/** The one way from a camera, scanner or typed read to its item. */
export async function resolveRead(
	raw: RawRead,
	rules: ReadingRules,
	lookUp: LookUp,
	now: number,
): Promise<Resolution> {
	if (raw.text.length > MAX_READ_LENGTH) {
		const why = `${INVALID_CODE}: it has more than ${formatCount(MAX_READ_LENGTH)} characters`;
		return { kind: "refused", code: raw.text, why };
	}
	const read = cleanRead(raw, rules.scannerSuffix);
	const code = read.text;
	const exact = await exactMatches(lookUp, code);
	if (exact.length > 0) return { kind: "item", code, matches: exact };

	const parsed = parseCode(read, rules.weightRules, now);
	if (parsed.kind === "text") return { kind: "item", code, matches: [], isPlainText: true };
	if (parsed.kind === "gs1") {
		const gs1 = parsed.label;
		if (!gs1.gtin) return { kind: "details", code, gs1 };
		return {
			kind: "item",
			code: gs1.gtin,
			matches: await equivalentMatches(lookUp, [gs1.gtin]),
			gs1,
		};
	}

	const wrongCheckDigit = parsed.kind === "invalid";
	const equivalent = wrongCheckDigit ? [] : await equivalentMatches(lookUp, parsed.gtins);
	if (equivalent.length === 0 && parsed.scale) {
		const matches = await scaleMatches(lookUp, parsed.scale);
		if (matches.length > 0)
			return { kind: "item", code, matches, scale: parsed.scale, wrongCheckDigit };
	}
	if (!wrongCheckDigit) return { kind: "item", code, matches: equivalent };
	return {
		kind: "refused",
		code,
		why: `${INVALID_CODE}: ${parsed.cause}`,
		// Eight digits may be a lot, such as a date; twelve or more are a misread.
		isPlainText: /^\d{8}$/.test(code),
	};
}

/** The code that the read's line gets. */
export function lineCodeOf(resolution: ItemResolution, match: Match | null): string {
	return match?.item.code ?? resolution.code;
}

export function namesCatalogueItem(resolution: Resolution): resolution is ItemResolution {
	return resolution.kind === "item" && resolution.matches.length > 0 && !resolution.wrongCheckDigit;
}

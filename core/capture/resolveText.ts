import type { WeightRule } from "@/contract/settings";
import { type Clues, LIKELY_FORMS, PROVED_FORMS } from "@/core/codes/forms";
import { hasValidCheckDigit } from "@/core/codes/gtin";
import { type ParsedCode, parseCode } from "@/core/codes/parseCode";
import { ungrouped } from "@/core/codes/printedNumber";
import type { RawRead } from "@/core/codes/rawRead";
import type { ScaleLabel } from "@/core/codes/scaleLabel";
import { expandUpcE } from "@/core/codes/upcE";
import {
	equivalentMatches,
	exactMatches,
	type LookUp,
	type Match,
	matchesOf,
	ungroupedMatches,
} from "./match";
import {
	INVALID_CODE,
	type ItemResolution,
	type Likely,
	type Refusal,
	type Resolution,
} from "./resolution";

export interface TextContext {
	lookUp: LookUp;
	weightRules: readonly WeightRule[];
	now: number;
}

type Unmatched = ItemResolution | Refusal;

/** Some PZNs also pass as an EAN-8 or a UPC-E, and in a grocer's catalogue those prove nothing. */
const ALSO_A_BARCODE: Omit<Likely, "otherwise"> = {
	name: "pharmacyNumber",
	reason: "This pharmacy number is also the digits of a barcode",
};

function isEightDigitBarcode(code: string): boolean {
	return /^\d{8}$/.test(code) && (hasValidCheckDigit(code) || expandUpcE(code) !== null);
}

/** What the read is when no item is found for it. */
function unmatched(code: string, parsed: ParsedCode): Unmatched {
	switch (parsed.kind) {
		case "text":
			return { kind: "item", code, matches: [], isPlainText: true };
		case "gs1":
			return { kind: "item", code: parsed.label.gtin!, matches: [], gs1: parsed.label };
		case "gtin":
			return parsed.scaleFault
				? { kind: "refused", code, why: parsed.scaleFault }
				: { kind: "item", code, matches: [] };
		case "invalid": {
			// Eight digits may be a lot, such as a date; twelve or more are a misread.
			const isPlainText = /^\d{8}$/.test(code);
			return { kind: "refused", code, why: `${INVALID_CODE}: ${parsed.cause}`, isPlainText };
		}
	}
}

function cluesOf(text: string, parsed: ParsedCode): Clues {
	const gtins =
		parsed.kind === "gs1" ? [parsed.label.gtin!] : parsed.kind === "gtin" ? parsed.gtins : [];
	return { text: ungrouped(text), gtins, scale: "scale" in parsed ? parsed.scale : null };
}

async function scaleMatches(lookUp: LookUp, scale: ScaleLabel): Promise<Match[]> {
	for (const code of scale.itemCodes) {
		const matches = await equivalentMatches(lookUp, [code]);
		if (matches.length > 0) return matches;
	}
	return [];
}

async function byProvedForm(
	lookUp: LookUp,
	clues: Clues,
	otherwise: Unmatched,
): Promise<ItemResolution | null> {
	for (const form of PROVED_FORMS) {
		const spellings = form.spellingsOf(clues);
		const matches = await matchesOf(lookUp, spellings);
		if (matches.length === 0) continue;
		const mayBeChance = matches
			.flatMap(({ item }) => [item.code, ...item.altCodes])
			.some((code) => spellings.codes?.includes(code) && isEightDigitBarcode(code));
		const likely = mayBeChance ? { ...ALSO_A_BARCODE, otherwise } : undefined;
		return { kind: "item", code: otherwise.code, matches, likely };
	}
	return null;
}

async function byLikelyForm(
	lookUp: LookUp,
	clues: Clues,
	otherwise: Unmatched,
): Promise<ItemResolution | null> {
	for (const { spellingsOf, usesScale, ...form } of LIKELY_FORMS) {
		const matches = await matchesOf(lookUp, spellingsOf(clues));
		if (matches.length === 0) continue;
		return {
			kind: "item",
			code: otherwise.code,
			matches,
			likely: { ...form, otherwise },
			gs1: otherwise.kind === "item" ? otherwise.gs1 : undefined,
			scale: usesScale ? clues.scale! : undefined,
		};
	}
	return null;
}

/** For a read that has been through `cleanRead`. The first step that finds an item decides. */
export async function resolveText(read: RawRead, context: TextContext): Promise<Resolution> {
	const { lookUp, weightRules, now } = context;
	const code = read.text;
	const exact = await exactMatches(lookUp, code);
	if (exact.length > 0) return { kind: "item", code, matches: exact, isExact: true };

	const plain = ungrouped(code);
	if (plain !== code) {
		// Spaces are how a barcode's digits are printed, but hyphens may belong to a code of the shop's own.
		if (/^[\d\s]+$/.test(code) && plain.length >= 12)
			return resolveText({ ...read, text: plain }, context);
		const matches = await ungroupedMatches(lookUp, plain);
		if (matches.length > 0) return { kind: "item", code, matches };
	}

	const parsed = parseCode(read, weightRules, now);
	if (parsed.kind === "gs1" && !parsed.label.gtin)
		return { kind: "details", code, gs1: parsed.label };
	const otherwise = unmatched(code, parsed);
	const clues = cluesOf(code, parsed);
	const matches = await equivalentMatches(lookUp, clues.gtins);
	if (matches.length > 0)
		return otherwise.kind === "item" ? { ...otherwise, matches } : { kind: "item", code, matches };

	const proved = parsed.kind === "gtin" ? null : await byProvedForm(lookUp, clues, otherwise);
	if (proved) return proved;
	const { scale } = clues;
	const weighed = scale ? await scaleMatches(lookUp, scale) : [];
	const wrongCheckDigit = parsed.kind === "invalid";
	if (scale && weighed.length > 0)
		return { kind: "item", code, matches: weighed, scale, wrongCheckDigit };
	const likelyClues = wrongCheckDigit ? { ...clues, scale: null } : clues;
	return (await byLikelyForm(lookUp, likelyClues, otherwise)) ?? otherwise;
}

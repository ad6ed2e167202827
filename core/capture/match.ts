import type { Thousandths } from "@/contract/decimal";
import type { Item } from "@/contract/item";
import { codeKey, plainSpelling } from "@/core/codes/codeKey";
import type { Spellings } from "@/core/codes/forms";
import { isbn10OfGtin } from "@/core/codes/isbn";
import { upcEFormsOf } from "@/core/codes/upcE";
import { withPlainDigits } from "@/core/digits";

export type LookUp = (code: string) => Promise<Item[]>;

export interface Match {
	item: Item;
	/** What one read counts, when the code is that of a pack. */
	pack: Thousandths | null;
}

type Fit = (code: string) => boolean;

/** The items that have a code that `fits`. A primary code beats the others. */
function matchesAmong(items: Item[], fits: Fit): Match[] {
	const primary = items.filter((item) => fits(item.code));
	if (primary.length > 0) return primary.map((item) => ({ item, pack: null }));
	return items.flatMap((item) => {
		const pack = item.packs.find(({ code }) => fits(code));
		return pack || item.altCodes.some(fits) ? [{ item, pack: pack?.qty ?? null }] : [];
	});
}

/** Letter case, spaces and hyphens count only where they tell two catalogue codes apart. */
export async function exactMatches(lookUp: LookUp, text: string): Promise<Match[]> {
	const items = await lookUp(text);
	if (items.length === 0) return [];
	// Nearly every read ends here, where there is no JIT to make the general way cheap.
	if (items.length === 1 && items[0].code === text) return [{ item: items[0], pack: null }];
	const lower = text.toLowerCase();
	const fits: Fit[] = [
		(code) => code === text,
		(code) => withPlainDigits(code).toLowerCase() === lower,
		(code) => plainSpelling(code).toLowerCase() === lower,
	];
	return fits.map((fit) => matchesAmong(items, fit)).find((found) => found.length > 0) ?? [];
}

/** `1234-5678` may be `12345678`, but it is not `123-45678`. */
export async function ungroupedMatches(lookUp: LookUp, digits: string): Promise<Match[]> {
	return matchesAmong(await lookUp(digits), (code) => code === digits);
}

/** What else a GTIN-14 is written as. An ISBN may have lost one zero; without two, it could be an EAN-8. */
function otherCodesOf(gtin: string): string[] {
	const isbn = isbn10OfGtin(gtin)?.toLowerCase();
	return isbn ? [isbn, isbn.replace(/^0/, "")] : upcEFormsOf(gtin);
}

/** The items that hold one of these numbers with any count of leading zeros, or as UPC-E or ISBN-10. */
export async function equivalentMatches(lookUp: LookUp, numbers: string[]): Promise<Match[]> {
	const keys = numbers.map(codeKey);
	const others = keys.filter((key) => key.length === 14).flatMap(otherCodesOf);
	const items = new Map<string, Item>();
	for (const code of new Set([...keys, ...others])) {
		for (const item of await lookUp(code)) items.set(item.code, item);
	}
	return matchesAmong(
		[...items.values()],
		(code) => keys.includes(codeKey(code)) || others.includes(plainSpelling(code).toLowerCase()),
	);
}

/** The matches of the first spelling that has any. */
export async function matchesOf(
	lookUp: LookUp,
	{ gtins = [], codes = [] }: Spellings,
): Promise<Match[]> {
	let matches = await equivalentMatches(lookUp, gtins);
	for (const code of new Set(codes)) {
		if (matches.length === 0) matches = await exactMatches(lookUp, code);
	}
	return matches;
}

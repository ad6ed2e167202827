import { codeKey } from "@/core/catalogue/codeKey";
import type { Item } from "@/core/catalogue/item";
import { upcEFormsOf } from "@/core/codes/upcE";
import type { Thousandths } from "@/core/decimal";

export type LookUp = (code: string) => Promise<Item[]>;

export interface Match {
	item: Item;
	/** What one read counts, when the code is that of a pack. */
	pack: Thousandths | null;
}

/** The items that have a code that `fits`. A primary code beats the others. */
function matchesAmong(items: Item[], fits: (code: string) => boolean): Match[] {
	const primary = items.filter((item) => fits(item.code));
	if (primary.length > 0) return primary.map((item) => ({ item, pack: null }));
	return items.flatMap((item) => {
		const pack = item.packs.find(({ code }) => fits(code));
		return pack || item.altCodes.some(fits) ? [{ item, pack: pack?.qty ?? null }] : [];
	});
}

/** Letter case counts only where it tells two catalogue codes apart. */
export async function exactMatches(lookUp: LookUp, text: string): Promise<Match[]> {
	const items = await lookUp(text);
	// Nearly every read ends here, where there is no JIT to make the general way cheap.
	if (items.length === 1 && items[0].code === text) return [{ item: items[0], pack: null }];
	const sameCase = matchesAmong(items, (code) => code === text);
	return sameCase.length > 0
		? sameCase
		: matchesAmong(items, (code) => code.toLowerCase() === text.toLowerCase());
}

/** The items that hold one of these numbers with any count of leading zeros, or as UPC-E. */
export async function equivalentMatches(lookUp: LookUp, numbers: string[]): Promise<Match[]> {
	const keys = numbers.map(codeKey);
	const upcEForms = keys.filter((key) => key.length === 14).flatMap(upcEFormsOf);
	const items = new Map<string, Item>();
	for (const code of [...keys, ...upcEForms]) {
		for (const item of await lookUp(code)) items.set(item.code, item);
	}
	return matchesAmong(
		[...items.values()],
		(code) => keys.includes(codeKey(code)) || upcEForms.includes(code),
	);
}

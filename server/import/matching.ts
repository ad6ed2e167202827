import { MAX_OTHER_CODES } from "@/contract/limits";
import { codeKey } from "@/core/codes/codeKey";
import type { StoredItem } from "@/server/catalogue/storedItem";
import type { ListedItem } from "./rows/listing";

export const codesOf = ({
	code,
	altCodes = [],
}: Pick<ListedItem, "code" | "altCodes">): string[] => [code, ...altCodes];

export const keysOf = (item: Parameters<typeof codesOf>[0]): string[] => codesOf(item).map(codeKey);

/** What a short number may have been before a spreadsheet took its zeros. Long ones share a key anyway. */
export function withZeros(code: string): string[] {
	if (!/^[1-9]\d{0,6}$/.test(code)) return [];
	return Array.from({ length: 8 - code.length }, (_, at) => code.padStart(8 - at, "0"));
}

/** What a spreadsheet leaves of a number with zeros in front. Undefined for any other code. */
export const withoutZeros = (code: string): string | undefined =>
	code[0] === "0" ? /^0+([1-9]\d*)$/.exec(code)?.[1] : undefined;

/** A short barcode without its zeros would no longer scan. */
function keepZeros(codes: string[], before: string[]): void {
	for (const padded of before) {
		const at = codes.indexOf(withoutZeros(padded)!);
		if (at < 0 || codes.includes(padded) || before.includes(codes[at])) continue;
		if (codeKey(codes[at]) !== codeKey(padded)) codes[at] = padded;
	}
}

/** Fills in what the file lacks. The row itself becomes the item, since a copy of each would double the memory. */
export function complete(listed: ListedItem, before: StoredItem): StoredItem {
	if (listed.altCodes) keepZeros(listed.altCodes, before.altCodes);
	if (!listed.hasOwnCode && before.altCodes.length > 0)
		listed.altCodes = joinedCodes(before, listed);
	listed.altCodes ??= before.altCodes;
	listed.description ??= before.description;
	listed.unit ??= before.unit;
	listed.packs ??= before.packs;
	if (listed.salePrice === undefined) listed.salePrice = before.salePrice;
	if (listed.costPrice === undefined) listed.costPrice = before.costPrice;
	if (listed.promoPrice === undefined) listed.promoPrice = before.promoPrice;
	if (listed.stock === undefined) listed.stock = before.stock;
	return listed as StoredItem;
}

export function joinedCodes(item: StoredItem, listed: ListedItem): string[] {
	const has = new Set(keysOf(item));
	return [...item.altCodes, ...codesOf(listed).filter((code) => !has.has(codeKey(code)))].slice(
		-MAX_OTHER_CODES,
	);
}

export const spellsCodeOf = ({ code }: ListedItem, item: StoredItem): boolean =>
	[code, ...withZeros(code)].map(codeKey).includes(codeKey(item.code));

/** Not for a row that names its item by a barcode, or by a code from which a spreadsheet has taken the zeros. */
export function renames(listed: ListedItem, item: StoredItem): boolean {
	if (!listed.hasOwnCode) return false;
	const [key, itemKey] = [codeKey(listed.code), codeKey(item.code)];
	if (spellsCodeOf(listed, item)) return listed.code.length >= item.code.length;
	return !item.altCodes.map(codeKey).includes(key) || keysOf(listed).includes(itemKey);
}

function sharesBarcode({ altCodes = [] }: ListedItem, item: StoredItem): boolean {
	const keys = item.altCodes.map(codeKey);
	return altCodes.some((code) => keys.includes(codeKey(code)));
}

/** What, beside its code, shows that a row is of this item. It must be asked before the row is completed. */
export function proofOf(listed: ListedItem, item: StoredItem): ListedItem["proof"] {
	if (listed.altCodes?.some((code) => item.altCodes.includes(code))) return "barcode";
	return listed.description === item.description ? "name" : undefined;
}

/** Whether a row is surely of the item with its very code, and not of one that has zeros in front of that. */
export function rulesOut(listed: ListedItem, padded: StoredItem): boolean {
	if (listed.proof === "name" && listed.description === padded.description) return false;
	return listed.proof !== undefined && !sharesBarcode(listed, padded);
}

import type { WireItem } from "@/contract/catalogue";
import { formatDecimal } from "@/contract/decimal";
import type { Item } from "@/contract/item";

export interface StoredItem extends Item {
	/** As its sender gave it, or else its publication's time in seconds. */
	updatedAt?: string | number;
	/** What the phones get in its place. The demo passes items on unchecked. */
	asGiven?: object;
}

/** A revision's JSON: an item's fields, without the empty ones at its end, or for a removal the code alone. */
export type Content = [code: string, ...fields: unknown[]];

const NONE: never[] = [];

export function contentOf(
	{ code, item }: { code: string; item: StoredItem | null },
	now: number,
): Content {
	if (!item) return [code];
	const { description, salePrice, costPrice, promoPrice, stock, unit, altCodes, packs, asGiven } =
		item;
	const time = item.updatedAt ?? now;
	const content: Content = [code, description, salePrice, costPrice, promoPrice, stock, unit, time];
	if (asGiven || packs.length > 0) content.push(altCodes, packs, asGiven);
	else if (altCodes.length > 0) content.push(altCodes);
	return content;
}

export function storedItemOf(content: Content): StoredItem | null {
	if (content.length === 1) return null;
	return {
		code: content[0],
		description: content[1],
		salePrice: content[2],
		costPrice: content[3],
		promoPrice: content[4],
		stock: content[5],
		unit: content[6],
		updatedAt: content[7],
		altCodes: content[8] ?? NONE,
		packs: content[9] ?? NONE,
		asGiven: content[10] ?? undefined,
	} as StoredItem;
}

const sameLists = (a: unknown[], b: unknown[]): boolean =>
	a.length === b.length && (a.length === 0 || JSON.stringify(a) === JSON.stringify(b));

export function isSameItem(a: StoredItem, b: StoredItem): boolean {
	return (
		a.code === b.code &&
		a.description === b.description &&
		a.salePrice === b.salePrice &&
		a.costPrice === b.costPrice &&
		a.promoPrice === b.promoPrice &&
		a.stock === b.stock &&
		a.unit === b.unit &&
		sameLists(a.altCodes, b.altCodes) &&
		sameLists(a.packs, b.packs) &&
		(a.asGiven === b.asGiven || JSON.stringify(a.asGiven) === JSON.stringify(b.asGiven))
	);
}

const decimalOrNull = (value: number | null, places: number): string | null =>
	value === null ? null : formatDecimal(value, places);

export function wireItemsOf(items: StoredItem[]): WireItem[] {
	// Most items of a page share their time, which is slow to format.
	const times: Record<number, string> = {};
	return items.map((item) => {
		const { code, altCodes, description, unit, packs, updatedAt: time } = item;
		const updatedAt =
			typeof time === "number" ? (times[time] ??= new Date(time * 1000).toISOString()) : time;
		if (item.asGiven) return { updatedAt, ...item.asGiven } as WireItem;
		return {
			code,
			altCodes,
			description,
			salePrice: decimalOrNull(item.salePrice, 2),
			costPrice: decimalOrNull(item.costPrice, 2),
			promoPrice: decimalOrNull(item.promoPrice, 2),
			stock: decimalOrNull(item.stock, 3),
			unit,
			packs:
				packs.length > 0
					? packs.map((pack) => ({ code: pack.code, qty: formatDecimal(pack.qty, 3) }))
					: undefined,
			updatedAt,
		};
	});
}

import type { WireItem } from "@/contract/catalogue";
import { formatDecimal } from "@/contract/decimal";
import type { Item } from "@/contract/item";
import type { Revision } from "./revisions";

export interface StoredItem extends Item {
	/** As its sender gave it, or else its publication's time in seconds. */
	updatedAt?: string | number;
	/** What the phones get in its place. The demo passes items on unchecked. */
	asGiven?: object;
}

const NONE: never[] = [];

/** JSON: an item's fields, without the empty ones at its end, or for a removal the code alone. */
export function lineOf({ code, item }: Revision, now: number): string {
	if (!item) return JSON.stringify(code);
	const { description, salePrice, costPrice, promoPrice, stock, unit, altCodes, packs } = item;
	const time = item.updatedAt ?? now;
	const fields: unknown[] = [
		code,
		description,
		salePrice,
		costPrice,
		promoPrice,
		stock,
		unit,
		time,
	];
	if (item.asGiven || packs.length > 0) fields.push(altCodes, packs, item.asGiven);
	else if (altCodes.length > 0) fields.push(altCodes);
	return JSON.stringify(fields);
}

export const isRemoval = (line: string): boolean => line[0] === '"';

export function readLine(seq: number, line: string): Revision {
	const fields = JSON.parse(line);
	if (isRemoval(line)) return { seq, code: fields, item: null };
	const item = {
		code: fields[0],
		description: fields[1],
		salePrice: fields[2],
		costPrice: fields[3],
		promoPrice: fields[4],
		stock: fields[5],
		unit: fields[6],
		updatedAt: fields[7],
		altCodes: fields[8] ?? NONE,
		packs: fields[9] ?? NONE,
		asGiven: fields[10] ?? undefined,
	};
	return { seq, code: item.code, item };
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

import type { ItemRow } from "@/contract/catalogue";
import type { Item } from "./item";

export type RemovalRow = [code: string];
/** Of the rows with one primary code, the last one stored counts. */
export type Row = ItemRow | RemovalRow;

export function isItemRow(row: Row): row is ItemRow {
	return row.length > 1;
}

export function itemOf(row: ItemRow): Item {
	return {
		code: row[0],
		description: row[1],
		salePrice: row[2],
		costPrice: row[3],
		promoPrice: row[4],
		stock: row[5],
		unit: row[6],
		altCodes: row[7] ?? [],
		packs: row[8] ?? [],
	};
}

/** The altCodes and pack codes of a row, or undefined when it has none. */
export function otherCodesOf(row: Row): string[] | undefined {
	const altCodes = (row as ItemRow)[7];
	const packs = (row as ItemRow)[8];
	return packs ? [...(altCodes ?? []), ...packs.map((pack) => pack.code)] : altCodes;
}

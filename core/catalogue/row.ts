import type { ItemRow } from "@/contract/catalogue";

export type RemovalRow = [code: string];
/** Of the rows with one primary code, the last one stored counts. */
export type Row = ItemRow | RemovalRow;

export function isItemRow(row: Row): row is ItemRow {
	return row.length > 1;
}

/** The altCodes and pack codes of a row, or undefined when it has none. */
export function otherCodesOf(row: Row): string[] | undefined {
	const altCodes = (row as ItemRow)[7];
	const packs = (row as ItemRow)[8];
	return packs ? [...(altCodes ?? []), ...packs.map((pack) => pack.code)] : altCodes;
}

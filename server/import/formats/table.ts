/** Only a workbook has numbers, and cells that are not there. */
export type Cell = string | number | undefined;

export interface TableRow {
	/** As a spreadsheet numbers it. */
	number: number;
	cells: Cell[];
	/** Why neither it nor the rows after it can be trusted. */
	fault?: string;
}

/** How much of the work is done, from 0 to 1. */
export type OnShare = (share: number) => void;

/** One way to see a file as rows: a sheet of a workbook, or a text under one separator. */
export interface Table {
	sheet?: string;
	rows(onShare?: OnShare): AsyncGenerator<TableRow[]>;
	/** Refuses too many rows after those that lead up to the items, without keeping any. */
	checkLength(leadingRows: number): Promise<void>;
}

export const textOf = (cell: Cell): string =>
	typeof cell === "string" ? cell.trim() : cell === undefined ? "" : String(cell);

export const isBlank = (cell: Cell): boolean => textOf(cell) === "";

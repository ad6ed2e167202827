import { MAX_ITEMS } from "@/contract/limits";
import { formatCount } from "@/contract/wording";
import { refuse } from "@/server/errors";

export const MAX_FILE_MEGABYTES = 500;
export const MAX_SHEET_MEGABYTES = 1000;
/** A workbook's table of texts has to be held in memory. */
export const MAX_PART_MEGABYTES = 200;
export const MAX_TEXTS = 5_000_000;
export const MAX_ROWS = MAX_ITEMS;
export const MAX_COLUMNS = 2000;
export const MAX_ROW_CHARACTERS = 1_000_000;
/** The header is looked for in this many rows, not counting empty ones. */
export const FIRST_ROWS = 100;

export function checkBytes(what: string, bytes: number, megabytes: number): void {
	if (bytes > megabytes * 1e6)
		refuse(413, `${what} is over ${formatCount(megabytes)} MB, the limit`);
}

export function checkRowCount(count: number): void {
	if (count > MAX_ROWS) refuse(413, `The file has over ${formatCount(MAX_ROWS)} rows, the limit`);
}

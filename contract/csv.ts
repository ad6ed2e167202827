import { formatDecimal, type Thousandths } from "./decimal";

export const CSV_CONTENT_TYPE = "text/csv; charset=utf-8";

export interface CsvLine {
	seq: number;
	code: string;
	qty: Thousandths;
	note: string | null;
	lot: string | null;
	expiry: string | null;
	scannedAt: number;
	source: string;
}

export const CSV_HEADER = "seq;code;qty;note;lot;expiry;scannedAt;source";
const LIKE_A_FORMULA = /^[=+\-@\t\r]/;

/** The leading quote keeps a spreadsheet from running the text as a formula. */
export function textCell(text: string | null): string {
	if (text === null) return "";
	const inert = LIKE_A_FORMULA.test(text) ? `'${text}` : text;
	return /[;"\r\n]/.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

/** Takes that quote off again. */
export const textOfCell = (cell: string): string =>
	cell.startsWith("'") && LIKE_A_FORMULA.test(cell.slice(1)) ? cell.slice(1) : cell;

function rowOf({ seq, code, qty, note, lot, expiry, scannedAt, source }: CsvLine): string {
	const time = new Date(scannedAt).toISOString();
	return [
		seq,
		textCell(code),
		formatDecimal(qty, 3),
		textCell(note),
		textCell(lot),
		expiry ?? "",
		time,
		source,
	].join(";");
}

export function csvOf(lines: readonly CsvLine[]): Uint8Array {
	return new TextEncoder().encode([CSV_HEADER, ...lines.map(rowOf), ""].join("\r\n"));
}

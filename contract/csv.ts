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

const HEADER = "seq;code;qty;note;lot;expiry;scannedAt;source";

/** The leading quote keeps a spreadsheet from running the text as a formula. */
function textCell(text: string | null): string {
	if (text === null) return "";
	const inert = /^[=+\-@\t\r]/.test(text) ? `'${text}` : text;
	return /[;"\r\n]/.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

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
	return new TextEncoder().encode([HEADER, ...lines.map(rowOf), ""].join("\r\n"));
}

import { MAX_CODE_LENGTH, MAX_OTHER_CODES } from "@/contract/limits";
import { type Cell, textOf } from "@/server/import/formats/table";
import { rejectCell } from "./listing";
import { meansNothing } from "./words";

/** Nearly every code, and none that needs cleaning. */
const PLAIN_CODE = /^(?:[\w-]{6,128}|\d{2,5})$/;
const SCIENTIFIC = /^(\d)(?:[.,](\d+)E\+?|E\+)(\d{1,3})$/i;
const LONG_NUMBER = /^'?\d{8,}$/;
const IN_THOUSANDS = /^\d{1,3}([.,]\d{3}){2,4}$/;
const SPREADSHEET_ERROR = /^#(N\/?[ADV]|[A-Z¡¿][A-Z/0]+[!?]|#+)$/;

/** For `8.00123E+12`: the digits that are left, and how many there were. */
export function readScientific(text: string): { digits: string; length: number } | null {
	const [, first, others = "", exponent] = SCIENTIFIC.exec(text) ?? [];
	return first ? { digits: first + others, length: Number(exponent) + 1 } : null;
}

function cleanCode(column: string, written: string): string {
	// Ways to keep a spreadsheet from making a number of it, and what a program leaves that has.
	const text = written
		.trim()
		.replace(/^'|^=?"(.*)"$/, "$1")
		.trim()
		.replace(/^(\d{8,})[.,]0{1,3}$/, "$1");
	const scientific = readScientific(text);
	if (scientific && scientific.digits.length !== scientific.length)
		rejectCell(
			column,
			text,
			"has lost its digits in a spreadsheet. Export it again, with that column as text",
		);
	if (SPREADSHEET_ERROR.test(text)) rejectCell(column, text, "is a spreadsheet's error or date");
	if (text.length > MAX_CODE_LENGTH)
		rejectCell(column, text, `has over ${MAX_CODE_LENGTH} characters`);
	if (/[\p{Cc}\p{Cs}]/u.test(text)) rejectCell(column, text, "has a control character");
	return scientific?.digits ?? (text.length < 6 && meansNothing(text) ? "" : text);
}

/** A space, and in an SKU any mark, may belong to the code, so there only long numbers are told apart. */
function splitNumbers(text: string): string[] {
	const parts = text.split(/[\s,;|/]+/).filter(Boolean);
	return parts.every((part) => LONG_NUMBER.test(part)) ? parts : [text];
}

export function readCodes(column: string, cell: Cell, kind: "own" | "barcodes"): string[] {
	if (typeof cell === "number" && Math.abs(cell) >= 1e15)
		rejectCell(
			column,
			String(cell),
			"has lost its digits, since a spreadsheet's numbers have 15. Store it as text",
		);
	const text = textOf(cell);
	if (text === "" || (kind === "barcodes" && /^0+$/.test(text))) return [];
	if (PLAIN_CODE.test(text)) return [text];
	if (kind === "barcodes" && IN_THOUSANDS.test(text)) return [text.replace(/\D/g, "")];
	const isOne = kind === "own" || SCIENTIFIC.test(text) || /^\d+,0{1,3}$/.test(text);
	const parts = (isOne ? [text] : text.split(/[,;|\n]/)).flatMap(splitNumbers);
	if (parts.length > MAX_OTHER_CODES) rejectCell(column, text, `has over ${MAX_OTHER_CODES} codes`);
	return parts.map((part) => cleanCode(column, part)).filter(Boolean);
}

/** Arabic, Persian and full-width. Each script's zero is a multiple of 16. */
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
/** What those keyboards type for a decimal mark or between thousands. */
const PLAIN_MARKS: Record<string, string> = { "٫": ".", "٬": "'", "．": ".", "，": "," };
const OTHER_MARKS = new RegExp(`[${Object.keys(PLAIN_MARKS).join("")}]`, "g");

export function withPlainDigits(text: string): string {
	// Nearly every read is a plain number, and a conversion is quicker than a pattern where there is no JIT.
	if (+text >= 0) return text;
	return text.replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** For the text of a number field. */
export function withPlainNumbers(text: string): string {
	return withPlainDigits(text).replace(OTHER_MARKS, (mark) => PLAIN_MARKS[mark]);
}

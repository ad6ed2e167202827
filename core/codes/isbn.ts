import { withCheckDigit } from "./gtin";

const BOOK_PREFIX = "978";

function isbn10Of(body: string): string {
	const check = [...body].reduce((sum, digit, at) => sum + Number(digit) * (at + 1), 0) % 11;
	return body + (check === 10 ? "X" : check);
}

/** The EAN-13 of a valid ISBN-10. */
export function eanOfIsbn10(text: string): string | null {
	const body = /^(\d{9})[\dx]$/i.exec(text)?.[1];
	return body && isbn10Of(body) === text.toUpperCase() ? withCheckDigit(BOOK_PREFIX + body) : null;
}

/** Books whose EAN starts with 979 have none. */
export function isbn10OfGtin(gtin14: string): string | null {
	return gtin14.startsWith(`0${BOOK_PREFIX}`) ? isbn10Of(gtin14.slice(4, 13)) : null;
}

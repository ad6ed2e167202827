/** The length of the main code, by that of the whole. A UPC-A with two more digits could be a GTIN-14. */
const MAIN_LENGTHS: Record<number, number> = { 15: 13, 17: 12, 18: 13 };

/** The EAN-13 or UPC-A of a book or magazine, without the small symbol beside it. */
export function withoutAddOn(text: string): string | null {
	const length = MAIN_LENGTHS[text.length];
	return length && /^\d+$/.test(text) ? text.slice(0, length) : null;
}

export function upcABeforeTwoDigits(text: string): string | null {
	return /^\d{14}$/.test(text) ? text.slice(0, 12) : null;
}

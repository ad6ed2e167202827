/** An ISBN-10 can end in X. */
const GROUPS = /^\d+(?:[\s\u2010-\u2013-]+\d+)*(?:[\s\u2010-\u2013-]*x)?$/i;
const LEAST_LENGTH = 8;

/** A long number without the spaces or hyphens that it is printed with. Any other text stays as it is. */
export function ungrouped(text: string): string {
	if (!GROUPS.test(text)) return text;
	const digits = text.replace(/[^\dx]/gi, "");
	const isNumber = /x/i.test(digits) ? digits.length === 10 : digits.length >= LEAST_LENGTH;
	return isNumber ? digits : text;
}

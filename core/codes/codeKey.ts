import { ungrouped } from "@/core/codes/printedNumber";
import { withPlainDigits } from "@/core/digits";

const LONG_NUMBER = /^\d{8,}$/;
const MAY_BE_RESPELLED = /^\d+[\s\u2010-\u2013-]|[\u0660-\uff19]/;

/** A code as a scanner would send it: in plain digits, and a long number without spaces or hyphens. */
export function plainSpelling(code: string): string {
	// Most codes are numbers, and a conversion is quicker than a pattern where there is no JIT.
	return !(+code >= 0) && MAY_BE_RESPELLED.test(code) ? ungrouped(withPlainDigits(code)) : code;
}

/**
 * Codes that may stand for each other share a key: text in any letter case, and numbers of eight
 * or more digits with any count of leading zeros.
 */
export function codeKey(code: string): string {
	const plain = plainSpelling(code);
	return LONG_NUMBER.test(plain) ? plain.padStart(14, "0") : plain.toLowerCase();
}

const { imul } = Math;
const { isInteger } = Number;

export const isHashedAsNumber = (number: number): boolean =>
	number >= 0 && number < 1e15 && isInteger(number);

export const numberHash = (number: number): number =>
	imul(number ^ imul(number / 2 ** 32, 0x85ebca6b), 0x9e3779b1);

/**
 * A 32-bit hash that plainly spelled codes with one `codeKey` share. It is part of the stored
 * format, where any other code stands under the hash of its plain spelling too.
 */
export function codeHash(code: string): number {
	// Most codes are numbers, and one conversion is far quicker than a loop where there is no JIT.
	const number = +code;
	if (isHashedAsNumber(number)) return numberHash(number);
	const key = code.toLowerCase();
	let hash = 0x811c9dc5;
	for (let at = key.length - 1; at >= 0; at--) hash = imul(hash ^ key.charCodeAt(at), 0x1000193);
	return imul(hash, 0x9e3779b1);
}

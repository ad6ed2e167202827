const LONG_NUMBER = /^\d{8,}$/;

/**
 * Codes that may stand for each other share a key: text in any letter case, and numbers of eight
 * or more digits with any count of leading zeros.
 */
export function codeKey(code: string): string {
	return LONG_NUMBER.test(code) ? code.padStart(14, "0") : code.toLowerCase();
}

/** A 32-bit hash that codes with one `codeKey` share. It is part of the stored format. */
export function codeHash(code: string): number {
	// Most codes are numbers, and one conversion is far quicker than a loop where there is no JIT.
	const number = +code;
	if (number >= 0 && number < 1e15 && number % 1 === 0) {
		return Math.imul(number ^ Math.imul(number / 2 ** 32, 0x85ebca6b), 0x9e3779b1);
	}
	const key = code.toLowerCase();
	let hash = 0x811c9dc5;
	for (let at = key.length - 1; at >= 0; at--)
		hash = Math.imul(hash ^ key.charCodeAt(at), 0x1000193);
	return Math.imul(hash, 0x9e3779b1);
}

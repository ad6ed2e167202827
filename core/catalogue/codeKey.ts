const LONG_NUMBER = /^\d{8,}$/;

/**
 * Codes that may stand for each other share a key: text in any letter case, and numbers of eight
 * or more digits with any count of leading zeros.
 */
export function codeKey(code: string): string {
	return LONG_NUMBER.test(code) ? code.padStart(14, "0") : code.toLowerCase();
}

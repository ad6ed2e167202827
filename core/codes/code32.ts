/** Base 32, without vowels. */
export const CODE_32_ALPHABET = "0123456789BCDFGHJKLMNPQRSTUVWXYZ";
const UNDECODED = new RegExp(`^[${CODE_32_ALPHABET}]{6}$`);

function hasLuhnCheck(digits: string): boolean {
	const sum = [...digits.slice(0, 8)].reduce((total, digit, at) => {
		const weighted = Number(digit) * (1 + (at % 2));
		return total + (weighted > 9 ? weighted - 9 : weighted);
	}, 0);
	return sum % 10 === Number(digits[8]);
}

function decoded(text: string): string | undefined {
	if (!UNDECODED.test(text)) return /^A(\d{9})$/.exec(text)?.[1];
	const number = [...text].reduce((total, sign) => total * 32 + CODE_32_ALPHABET.indexOf(sign), 0);
	return String(number).padStart(9, "0");
}

/** Italy's pharmacy number of 9 digits, from its six Code 39 characters or from behind a scanner's A. */
export function readCode32(text: string): string | null {
	const digits = decoded(text.toUpperCase());
	return digits?.length === 9 && hasLuhnCheck(digits) ? digits : null;
}

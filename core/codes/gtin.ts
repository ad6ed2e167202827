function checkDigitOf(body: string): number {
	let sum = 0;
	for (let at = body.length - 1, weight = 3; at >= 0; at--, weight = 4 - weight) {
		sum += Number(body[at]) * weight;
	}
	return (10 - (sum % 10)) % 10;
}

export function withCheckDigit(body: string): string {
	return body + checkDigitOf(body);
}

export function hasValidCheckDigit(digits: string): boolean {
	return withCheckDigit(digits.slice(0, -1)) === digits;
}

export function isGtinShaped(text: string): boolean {
	return /^(\d{8}|\d{12,14})$/.test(text);
}

export function toGtin14(digits: string): string {
	return digits.padStart(14, "0");
}

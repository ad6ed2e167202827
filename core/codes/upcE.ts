import { hasValidCheckDigit } from "./gtin";

/** The UPC-A that eight digits stand for, or null when they are no valid UPC-E. */
export function expandUpcE(code: string): string | null {
	if (!/^[01]\d{7}$/.test(code)) return null;
	const pattern = Number(code[6]);
	const body =
		pattern <= 2
			? `${code.slice(0, 3)}${pattern}0000${code.slice(3, 6)}`
			: pattern <= 4
				? code.slice(0, pattern + 1).padEnd(pattern + 6, "0") + code.slice(pattern + 1, 6)
				: `${code.slice(0, 6)}0000${pattern}`;
	return hasValidCheckDigit(body + code[7]) ? body + code[7] : null;
}

/** The UPC-E codes that stand for a GTIN-14; most have none. */
export function upcEFormsOf(gtin: string): string[] {
	if (!gtin.startsWith("00") || !gtin.includes("0000", 6)) return [];
	const upcA = gtin.slice(2);
	const bodies = [
		upcA.slice(0, 3) + upcA.slice(8, 11) + upcA[3],
		`${upcA.slice(0, 4)}${upcA.slice(9, 11)}3`,
		`${upcA.slice(0, 5)}${upcA[10]}4`,
		upcA.slice(0, 6) + upcA[10],
	];
	return [...new Set(bodies)]
		.map((body) => body + upcA[11])
		.filter((code) => expandUpcE(code) === upcA);
}

/** A quantity in whole thousandths of a piece or a kilogram. */
export type Thousandths = number;
/** A price in whole cents. */
export type Cents = number;

export const ONE: Thousandths = 1000;

const DECIMAL = /^([+-]?)(\d{0,12})(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([\s'.,])\d{3}(?:\2\d{3})*)([.,]\d+)?$/;

/** Reads `1.5` or `1,5` as a whole number of 10^-places. Halves round away from zero. */
export function parseDecimal(text: string, places: number): number | null {
	const [, sign, whole = "", fraction = ""] = DECIMAL.exec(text.trim()) ?? [];
	if (whole === "" && fraction === "") return null;
	const digits = fraction.padEnd(places + 1, "0");
	const size = Number(whole + digits.slice(0, places)) + (digits[places] >= "5" ? 1 : 0);
	return sign === "-" && size > 0 ? -size : size;
}

/** `1 200`, `1,200.5` and `1.200,5` without their thousands separators. A lone `1,200` stays. */
export function withoutGrouping(text: string): string {
	const [, whole, separator, fraction = ""] = GROUPED.exec(text) ?? [];
	if (whole === undefined || fraction.startsWith(separator)) return text;
	const mayBeDecimalMark = /[.,]/.test(separator) && fraction === "";
	return mayBeDecimalMark ? text : whole.replace(/\D/g, "") + fraction;
}

export function formatDecimal(value: number, places: number): string {
	const digits = String(Math.abs(value)).padStart(places + 1, "0");
	return `${value < 0 ? "-" : ""}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

/** For whole numbers of zero or more. Halves round up. */
export function divideRounded(dividend: number, divisor: number): number {
	return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

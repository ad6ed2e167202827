import type { Unit } from "./catalogue";
import { type Cents, formatDecimal, ONE, type Thousandths } from "./decimal";

/** With no thousands separator, which would read as a decimal mark when typed back. */
export function formatNumber(qty: Thousandths): string {
	return qty % ONE === 0 ? String(qty / ONE) : formatDecimal(qty, 3).replace(/0+$/, "");
}

export function formatQuantity(qty: Thousandths | null, unit: Unit): string {
	if (qty === null) return "–";
	return unit === "kg" ? `${formatDecimal(qty, 3)} kg` : formatNumber(qty);
}

export const formatPrice = (price: Cents | null): string =>
	price === null ? "–" : formatDecimal(price, 2);

import { formatPrice } from "@/contract/amounts";
import { type Cents, parseDecimal, withoutGrouping } from "@/contract/decimal";
import type { Parsed } from "./parsed";

/** A price further than this from the sale price is more often a slip than meant. */
const MAX_FACTOR = 5;
const NUMBER_AND_TEXT =
	/^[€$£]?\s*(\d{1,3}(?:\s\d{3})+(?:[.,]\d+)?(?!\S)|[\d.,]+)(?:\s*[€$£])?(?:\s+(.*))?$/s;
const PRICE = /^(\d{1,8}([.,]\d{0,2})?|[.,]\d{1,2})$/;

export interface PricedNote {
	price: Cents;
	text: string;
}

/** A price, which text may follow: `2.49 own brand`. */
export function splitPrice(note: string | null): PricedNote | null {
	const [, number = "", text = ""] = NUMBER_AND_TEXT.exec(note ?? "") ?? [];
	const plain = withoutGrouping(number);
	// In "2 49", the point is missing.
	const isBrokenNumber = /^\d+[.,]?$/.test(plain) && /^[\d.,]+(\s|$)/.test(text);
	return PRICE.test(plain) && !isBrokenNumber ? { price: parseDecimal(plain, 2)!, text } : null;
}

function noteOf(price: Cents, text: string): string {
	return `${formatPrice(price)} ${text}`.trimEnd();
}

export function parsePriceNote(typed: string, salePrice: Cents | null): Parsed<string> {
	const priced = splitPrice(typed);
	if (!priced) return { why: "Price must be a number with at most two decimals, such as 2.49" };
	const { price, text } = priced;
	const isNear = (cents: Cents): boolean =>
		!salePrice || (cents <= salePrice * MAX_FACTOR && cents * MAX_FACTOR >= salePrice);
	if (isNear(price)) return { value: noteOf(price, text) };
	const withPoint = price % 100 === 0 && isNear(price / 100) ? [price / 100] : [];
	return {
		why: `Is the price really ${formatPrice(price)}? It sells at ${formatPrice(salePrice!)}.`,
		readings: [...withPoint, price].map((cents) => noteOf(cents, text)),
	};
}

/** "12.57 → 11.99", as far as the two are known. */
export function formatPriceChange(salePrice: Cents | null, note: string | null): string {
	const priced = splitPrice(note);
	const typed = priced ? formatPrice(priced.price) : "?";
	return salePrice === null ? typed : `${formatPrice(salePrice)} → ${typed}`;
}

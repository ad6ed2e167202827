import { formatNumber } from "@/contract/amounts";
import type { Unit } from "@/contract/catalogue";
import {
	divideRounded,
	ONE,
	parseDecimal,
	type Thousandths,
	withoutGrouping,
} from "@/contract/decimal";
import type { Parsed } from "./parsed";

export const MAX_QTY: Thousandths = 99_999_999;
export const TIMES = "×";

const TIMES_SIGNS = /[×x*]/i;
const ENDS_IN_TIMES = /\s*[×x*]\s*$/i;
/** 1,200 is twelve hundred in one shop, and one and a fifth in the next. */
const MAY_BE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

export interface QuantityRules {
	allowsZero: boolean;
	/** Null while the item is not known. */
	unit: Unit | null;
	/** What one counts for, when the quantity counts packs. */
	pack: Thousandths | null;
}

export const hasTimes = (text: string): boolean => TIMES_SIGNS.test(text);
export const endsInTimes = (text: string): boolean => ENDS_IN_TIMES.test(text);
export const withoutLastTimes = (text: string): string =>
	text.replace(ENDS_IN_TIMES, "").trim() || text;

export function totalOf(qty: Thousandths | null, pack: Thousandths | null): Thousandths {
	return pack === null ? (qty ?? ONE) : divideRounded((qty ?? ONE) * pack, ONE);
}

function productOf(factors: string[]): Thousandths | null {
	const values = factors.map((factor) => parseDecimal(withoutGrouping(factor), 3));
	if (values.includes(null)) return null;
	const numbers = values as Thousandths[];
	return numbers.find((value) => value < 0) ?? numbers.reduce(totalOf);
}

function checked(
	qty: Thousandths | null,
	{ allowsZero, pack }: QuantityRules,
): Parsed<Thousandths> {
	if (qty === null) return { why: "Quantity must be a number, such as 12 or 1.5" };
	if (Math.max(qty, totalOf(qty, pack)) > MAX_QTY)
		return { why: `Quantity can be at most ${formatNumber(MAX_QTY)}` };
	if (allowsZero) return qty < 0 ? { why: "Quantity can't be below 0" } : { value: qty };
	return qty > 0 ? { value: qty } : { why: "Quantity must be above 0" };
}

/** Reads `12`, `1,5` or `3 × 12`. */
export function parseQuantity(text: string, rules: QuantityRules): Parsed<Thousandths> {
	const factors = text.split(TIMES_SIGNS).map((factor) => factor.trim());
	const asDecimal = checked(productOf(factors), rules);
	const countsWholes = rules.unit === "pc" || rules.pack !== null;
	const ungrouped = factors.map((factor) =>
		countsWholes && MAY_BE_THOUSANDS.test(factor) ? factor.replace(/[.,]/, "") : factor,
	);
	if (!("value" in asDecimal) || ungrouped.every((factor, at) => factor === factors[at]))
		return asDecimal;
	const asThousands = checked(productOf(ungrouped), rules);
	const decimal = formatNumber(asDecimal.value);
	return "value" in asThousands
		? {
				why: `Is ${text} meant as ${formatNumber(asThousands.value)} or ${decimal}?`,
				readings: [asThousands.value, asDecimal.value],
			}
		: { why: `${asThousands.why}. Is ${text} meant as ${decimal}?`, readings: [asDecimal.value] };
}

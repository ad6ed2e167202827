import type { WeightRule } from "@/core/account/settings";
import { withCheckDigit } from "./gtin";

export interface ScaleLabel {
	/** The spellings under which a catalogue may hold the item, the likeliest first. */
	itemCodes: string[];
	kind: WeightRule["valueKind"];
	/** Kilograms, money or pieces, in units of 10^-decimals. */
	value: number;
	decimals: number;
}

const DEFAULT_PREFIXES = ["20", "21", "22", "23", "24", "25", "26", "27", "28", "29"];
const DEFAULT_RULES: WeightRule[] = [{ valueKind: "weight" }];
const DEFAULT_DECIMALS = { weight: 3, price: 2, count: 0 };

/** Reads 13 digits by the rule with the longest prefix that fits. The check digit is not looked at. */
export function readScaleLabel(ean13: string, rules: readonly WeightRule[]): ScaleLabel | null {
	for (const prefix of [ean13.slice(0, 3), ean13.slice(0, 2)]) {
		const rule = (rules.length > 0 ? rules : DEFAULT_RULES).find((each) =>
			(each.prefixes ?? DEFAULT_PREFIXES).includes(prefix),
		);
		if (!rule) continue;
		const { itemDigits = 5, valueDigits = 5, valueKind: kind } = rule;
		const itemCode = ean13.slice(0, prefix.length + itemDigits);
		const filled = itemCode.padEnd(12, "0");
		return {
			itemCodes: [itemCode, withCheckDigit(filled), filled],
			kind,
			value: Number(ean13.slice(12 - valueDigits, 12)),
			decimals: rule.decimals ?? DEFAULT_DECIMALS[kind],
		};
	}
	return null;
}

import type { WeightRule } from "@/contract/settings";
import { withCheckDigit } from "./gtin";

export interface ScaleLabel {
	/** The spellings under which a catalogue may hold the item, the likeliest first. */
	itemCodes: string[];
	/** The item digits alone. */
	itemNumber: string;
	kind: WeightRule["valueKind"];
	/** Kilograms, money or pieces, in units of 10^-decimals. */
	value: number;
	decimals: number;
}

const DEFAULT_PREFIXES = ["20", "21", "22", "23", "24", "25", "26", "27", "28", "29"];
const DEFAULT_RULES: WeightRule[] = [{ valueKind: "weight" }];
const DEFAULT_DECIMALS = { weight: 3, price: 2, count: 0 };
const DEFAULT_DIGITS = 5;
const DATA_DIGITS = 12;

export interface ScaleReading {
	scale: ScaleLabel | null;
	/** Why the rule for this prefix can't be used. */
	scaleFault?: string;
}

/** Why the rule can't be used for one of its prefixes. */
export function scaleRuleFault(rule: WeightRule): string | undefined {
	return (rule.prefixes ?? DEFAULT_PREFIXES)
		.map((prefix) => readScaleLabel(prefix.padEnd(DATA_DIGITS + 1, "0"), [rule]).scaleFault)
		.find(Boolean);
}

/** Reads 13 digits by the rule with the longest prefix that fits. The check digit is not looked at. */
export function readScaleLabel(ean13: string, rules: readonly WeightRule[]): ScaleReading {
	const readable = rules.filter((rule) => !rule.isUnreadable);
	const inOrder = readable.length > 0 ? [...readable, ...rules] : [...rules, ...DEFAULT_RULES];
	for (const prefix of [ean13.slice(0, 3), ean13.slice(0, 2)]) {
		const rule = inOrder.find((each) => (each.prefixes ?? DEFAULT_PREFIXES).includes(prefix));
		if (!rule) continue;
		if (rule.isUnreadable)
			return { scale: null, scaleFault: `The app can't read the scale rule for prefix ${prefix}` };
		const { itemDigits = DEFAULT_DIGITS, valueKind: kind } = rule;
		const room = DATA_DIGITS - prefix.length;
		const { valueDigits = Math.max(1, Math.min(DEFAULT_DIGITS, room - itemDigits)) } = rule;
		if (itemDigits + valueDigits > room) {
			const scaleFault = `The scale rule for prefix ${prefix} can't be used: its ${itemDigits} item and ${valueDigits} value digits don't fit into ${room}`;
			return { scale: null, scaleFault };
		}
		const itemCode = ean13.slice(0, prefix.length + itemDigits);
		const filled = itemCode.padEnd(DATA_DIGITS, "0");
		const scale = {
			itemCodes: [itemCode, withCheckDigit(filled), filled],
			itemNumber: itemCode.slice(prefix.length),
			kind,
			value: Number(ean13.slice(DATA_DIGITS - valueDigits, DATA_DIGITS)),
			decimals: rule.decimals ?? DEFAULT_DECIMALS[kind],
		};
		return { scale };
	}
	return { scale: null };
}

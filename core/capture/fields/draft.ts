import { formatNumber } from "@/contract/amounts";
import { ONE } from "@/contract/decimal";
import type { ItemResolution } from "@/core/capture/resolution";
import {
	FIELD_NAMES,
	type FieldName,
	type FieldRules,
	type FieldTexts,
	type FieldValue,
	type FieldValues,
	formatField,
	isNumberField,
	parseField,
} from "./fields";
import type { Parsed, Unparsed } from "./parsed";
import { endsInTimes, hasTimes, withoutLastTimes } from "./quantity";

const LEAST_CODE_LIKE_QTY = 1000 * ONE;

/** A card's fields: the values as they were, and the texts that have been typed over them. */
export interface Draft {
	values: FieldValues;
	texts: FieldTexts;
}

export interface DraftRules extends FieldRules {
	/** Where in the quantity's text the operator paused for long. */
	pauseAt: number | null;
	itemWithCode(text: string): ItemResolution | undefined;
	/** The fields were filled in with the values, so an empty one has been emptied. */
	isPrefilled: boolean;
}

export interface FieldFault extends Unparsed<FieldValue> {
	name: FieldName;
	/** The quantity may be this item's code. */
	asCode?: ItemResolution;
	/** The quantity may be two: one from before a pause, and one for the next item. */
	split?: [earlier: string, later: string];
}

export interface Verdict {
	/** A field with a fault keeps the value that it had. */
	values: FieldValues;
	faults: readonly FieldFault[];
	/** A quantity that ends in ×: it is for the next read, unless another number follows. */
	times: string | null;
}

export const NO_TEXTS: FieldTexts = {};
const NO_FAULTS: readonly FieldFault[] = [];

export const isAmbiguous = ({ readings, split }: FieldFault): boolean => Boolean(readings ?? split);

export const splitOf = ({ faults }: Verdict): FieldFault["split"] => faults[0]?.split;

type Judged = { value: FieldValue | null } | Omit<FieldFault, "name"> | { times: string };

function judgeQuantity(text: string, rules: DraftRules): Judged {
	const { pauseAt } = rules;
	if (pauseAt !== null && hasTimes(text.slice(pauseAt))) {
		const split: FieldFault["split"] = [text.slice(0, pauseAt), text.slice(pauseAt)];
		return { why: `You paused after ${split[0]}. Is it one number or two?`, split };
	}
	if (endsInTimes(text)) {
		const alone = parseField("qty", withoutLastTimes(text), { ...rules, unit: null, pack: null });
		return "value" in alone ? { times: text } : alone;
	}
	const parsed = parseField("qty", text, rules) as Parsed<number>;
	if (!("value" in parsed) || parsed.value < LEAST_CODE_LIKE_QTY) return parsed;
	const asCode = rules.itemWithCode(text);
	if (!asCode) return parsed;
	const name = asCode.matches[0].item.description;
	const why = `Is ${formatNumber(parsed.value)} the quantity? It is also the code of ${name}.`;
	return { why, readings: [parsed.value], asCode };
}

function judgeField(
	name: FieldName,
	text: string,
	was: FieldValue | null,
	rules: DraftRules,
): Judged {
	if (text === formatField(was)) return { value: was };
	if (text !== "")
		return name === "qty" ? judgeQuantity(text, rules) : parseField(name, text, rules);
	if (!rules.isPrefilled) return { value: isNumberField(name, rules.typeId) ? was : null };
	return name === "qty" ? { why: "Quantity can't be empty" } : { value: null };
}

export function untouched(values: FieldValues): Verdict {
	return { values, faults: NO_FAULTS, times: null };
}

export function judgeDraft({ values, texts }: Draft, rules: DraftRules): Verdict {
	let verdict = untouched(values);
	for (const name of FIELD_NAMES) {
		const text = texts[name];
		if (text === undefined) continue;
		const judged = judgeField(name, text.trim(), values[name], rules);
		if ("times" in judged) verdict = { ...verdict, ...judged };
		else if ("why" in judged)
			verdict = { ...verdict, faults: [...verdict.faults, { name, ...judged }] };
		else verdict = { ...verdict, values: { ...verdict.values, [name]: judged.value } };
	}
	return verdict;
}

function isOpen(name: FieldName, { faults, times }: Verdict): boolean {
	return (name === "qty" && times !== null) || faults.some((fault) => fault.name === name);
}

/** Whether something has been typed into this field, and gives its value. */
export function hasTypedValue(name: FieldName, { texts }: Draft, verdict: Verdict): boolean {
	return Boolean(texts[name]?.trim()) && !isOpen(name, verdict);
}

/** The good texts become the values that later typing starts from, and falls back to. */
export function settleDraft({ texts }: Draft, verdict: Verdict): Draft {
	const open = FIELD_NAMES.filter((name) => name in texts && isOpen(name, verdict));
	return {
		values: verdict.values,
		texts: Object.fromEntries(open.map((name) => [name, texts[name]])),
	};
}

export function textsOf(values: FieldValues): FieldTexts {
	return Object.fromEntries(FIELD_NAMES.map((name) => [name, formatField(values[name])]));
}

import { formatNumber, formatQuantity } from "@/contract/amounts";
import type { CaptureTypeId } from "@/contract/settings";
import { truncate } from "@/contract/wording";
import type { Gs1Label } from "@/core/codes/gs1/label";
import { FIELD_NAMES, type FieldName, type FieldTexts, fieldWord } from "./fields";
import { withoutLastTimes } from "./quantity";

export type LabelledAmount = Pick<Gs1Label, "count" | "weight">;

/** What was typed for an item, as text: what it means depends on the item. */
export interface Typed {
	code: string;
	/** None of them is empty. */
	texts: FieldTexts;
	/** From a label that named no item. Which of the two counts depends on the item's unit. */
	labelled: LabelledAmount | null;
	/** It may have been meant for another item than the next. */
	needsConfirming: boolean;
}

export const NOTHING_TYPED: Typed = { code: "", texts: {}, labelled: null, needsConfirming: false };

export function typedFields({ texts, labelled }: Typed): FieldName[] {
	return FIELD_NAMES.filter((name) => name in texts || (name === "qty" && labelled));
}

/** Gives NOTHING_TYPED itself when nothing is left. */
export function retyped(typed: Typed, change: Partial<Typed>): Typed {
	const merged = { ...typed, ...change };
	const texts = Object.entries({ ...typed.texts, ...change.texts }).filter(([, text]) => text);
	const isEmpty = merged.code === "" && texts.length === 0 && !merged.labelled;
	return isEmpty ? NOTHING_TYPED : { ...merged, texts: Object.fromEntries(texts) };
}

/** Once the item is there, `5×` is just 5. */
export function textsForItem({ texts }: Typed): FieldTexts {
	return texts.qty ? { ...texts, qty: withoutLastTimes(texts.qty) } : texts;
}

function formatAmount({ count, weight }: LabelledAmount): string {
	return count === undefined ? formatQuantity(weight!, "kg") : formatNumber(count);
}

/** Such as "5, lot K1". */
export function formatTyped({ code, texts, labelled }: Typed, typeId: CaptureTypeId): string {
	const quantity = texts.qty ? withoutLastTimes(texts.qty) : labelled && formatAmount(labelled);
	const others = FIELD_NAMES.filter((name) => name !== "qty" && texts[name]).map(
		(name) => `${fieldWord(name, typeId)} ${texts[name]}`,
	);
	return [code && `code ${code}`, quantity, ...others]
		.flatMap((part) => (part ? truncate(part, 60) : []))
		.join(", ");
}

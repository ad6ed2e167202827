import type { CaptureTypeId } from "@/core/account/settings";
import type { Day } from "@/core/days";
import { formatDecimal, parseDecimal, type Thousandths } from "@/core/decimal";
import { allowsZero, noteIsPrice } from "./captureTypes";
import { parseExpiry } from "./expiry";

export const MAX_QTY: Thousandths = 99_999_999;
export const MAX_LOT_LENGTH = 30;
export const MAX_NOTE_LENGTH = 200;

export const FIELD_NAMES = ["qty", "lot", "expiry", "note"] as const;
export type FieldName = (typeof FIELD_NAMES)[number];
export type FieldTexts = Record<FieldName, string>;
export type FieldErrors = Partial<FieldTexts>;

/** Null stands for an empty field. */
export interface FieldValues {
	qty: Thousandths | null;
	lot: string | null;
	expiry: Day | null;
	note: string | null;
}

export const NO_VALUES: FieldValues = { qty: null, lot: null, expiry: null, note: null };

export interface FieldRules {
	typeId: CaptureTypeId;
	/** The device's locale writes the month before the day. */
	monthFirst: boolean;
}

export const lengthOf = (text: string): number => [...text].length;

export function quantityError(qty: Thousandths, typeId: CaptureTypeId): string | undefined {
	if (qty > MAX_QTY) return "Quantity can be at most 99,999.999";
	if (allowsZero(typeId)) return qty < 0 ? "Quantity can't be below 0" : undefined;
	return qty > 0 ? undefined : "Quantity must be above 0";
}

function tidyPrice(note: string): string {
	return /^\d{0,8}([.,]\d{1,2})?$/.test(note) ? formatDecimal(parseDecimal(note, 2)!, 2) : note;
}

function parseField(
	name: FieldName,
	text: string,
	rules: FieldRules,
): [value: string | number | null, error?: string] {
	const tooLong = (label: string, most: number): string | undefined =>
		lengthOf(text) > most
			? `${label} can have at most ${most} characters, not ${lengthOf(text)}`
			: undefined;
	switch (name) {
		case "qty": {
			const qty = parseDecimal(text.replace(/^(\d{1,3})\s(?=\d{3}\b)/, "$1"), 3);
			return [
				qty,
				qty === null
					? "Quantity must be a number, such as 12 or 1.5"
					: quantityError(qty, rules.typeId),
			];
		}
		case "lot":
			return [text, tooLong("Lot", MAX_LOT_LENGTH)];
		case "expiry": {
			const expiry = parseExpiry(text, rules.monthFirst);
			const example = rules.monthFirst ? "3.31.27" : "31.3.27";
			return [expiry, expiry ? undefined : `Expiry must be a real date, such as ${example}`];
		}
		case "note":
			return [noteIsPrice(rules.typeId) ? tidyPrice(text) : text, tooLong("Note", MAX_NOTE_LENGTH)];
	}
}

/** Each field is either among the values or among the errors. */
export function parseFields(
	texts: FieldTexts,
	rules: FieldRules,
): { values: Partial<FieldValues>; errors: FieldErrors } {
	if (texts.qty + texts.lot + texts.expiry + texts.note === "")
		return { values: NO_VALUES, errors: {} };
	const values: Partial<Record<FieldName, unknown>> = {};
	const errors: FieldErrors = {};
	for (const name of FIELD_NAMES) {
		const text = texts[name].trim();
		const [value, error] = text === "" ? [null] : parseField(name, text, rules);
		if (error) errors[name] = error;
		else values[name] = value;
	}
	return { values: values as Partial<FieldValues>, errors };
}

export function firstError(errors: FieldErrors): string | undefined {
	return Object.values(errors)[0];
}

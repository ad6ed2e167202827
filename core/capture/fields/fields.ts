import { formatNumber } from "@/contract/amounts";
import type { Cents, Thousandths } from "@/contract/decimal";
import type { CaptureTypeId } from "@/contract/settings";
import { allowsZero, noteIsPrice } from "@/core/capture/captureTypes";
import type { Day } from "@/core/days";
import { withPlainNumbers } from "@/core/digits";
import { parseExpiry } from "./expiry";
import type { Parsed } from "./parsed";
import { parsePriceNote } from "./price";
import { parseQuantity, type QuantityRules } from "./quantity";

const MAX_LOT_LENGTH = 30;
export const MAX_NOTE_LENGTH = 200;

export const FIELD_NAMES = ["qty", "lot", "expiry", "note"] as const;
export type FieldName = (typeof FIELD_NAMES)[number];
export type FieldTexts = Partial<Record<FieldName, string>>;

/** Null stands for an empty field. */
export interface FieldValues {
	qty: Thousandths | null;
	lot: string | null;
	expiry: Day | null;
	note: string | null;
}

export type FieldValue = NonNullable<FieldValues[FieldName]>;

export const NO_VALUES: FieldValues = { qty: null, lot: null, expiry: null, note: null };

export interface FieldRules extends Omit<QuantityRules, "allowsZero"> {
	typeId: CaptureTypeId;
	/** The device's locale writes the month before the day. */
	monthFirst: boolean;
	salePrice: Cents | null;
}

export const lengthOf = (text: string): number => [...text].length;

/** A number is typed anew, not added to, so its field shows the present one only as a hint. */
export function isNumberField(name: FieldName, typeId: CaptureTypeId): boolean {
	return name === "qty" || (name === "note" && noteIsPrice(typeId));
}

export function fieldWord(name: FieldName, typeId: CaptureTypeId): string {
	return name === "qty" ? "quantity" : isNumberField(name, typeId) ? "price" : name;
}

export function formatField(value: FieldValue | null): string {
	return typeof value === "number" ? formatNumber(value) : (value ?? "");
}

function limited(parsed: Parsed<string>, label: string, most: number): Parsed<string> {
	const length = lengthOf("value" in parsed ? parsed.value : (parsed.readings?.at(-1) ?? ""));
	return length > most
		? { why: `${label} can have at most ${most} characters, not ${length}` }
		: parsed;
}

/** For a text that is trimmed and not empty. */
export function parseField(name: FieldName, text: string, rules: FieldRules): Parsed<FieldValue> {
	const { typeId, monthFirst, salePrice } = rules;
	switch (name) {
		case "qty":
			return parseQuantity(withPlainNumbers(text), { ...rules, allowsZero: allowsZero(typeId) });
		case "lot":
			return limited({ value: text }, "Lot", MAX_LOT_LENGTH);
		case "expiry": {
			const value = parseExpiry(text, monthFirst);
			const example = monthFirst ? "3.31.27" : "31.3.27";
			return value ? { value } : { why: `Expiry must be a real date, such as ${example}` };
		}
		case "note": {
			const note = noteIsPrice(typeId)
				? parsePriceNote(withPlainNumbers(text), salePrice)
				: { value: text };
			return limited(note, "Note", MAX_NOTE_LENGTH);
		}
	}
}

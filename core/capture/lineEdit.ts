import type { CaptureType } from "@/core/account/settings";
import { formatDecimal, ONE } from "@/core/decimal";
import { type FieldErrors, type FieldRules, type FieldTexts, parseFields } from "./fields";
import type { Line } from "./line";

export function textsOf({ qty, lot, expiry, note }: Line): FieldTexts {
	return {
		qty: formatDecimal(qty, 3).replace(/\.?0+$/, ""),
		lot: lot ?? "",
		expiry: expiry ?? "",
		note: note ?? "",
	};
}

/** The type's fields, and any other that the line has a value in. */
export function editableFields(line: Line, type: CaptureType | undefined): CaptureType["fields"] {
	const has = (name: "lot" | "expiry" | "note"): boolean =>
		line[name] !== null || Boolean(type?.fields[name]);
	return {
		qty: line.qty !== ONE || (type?.fields.qty ?? true),
		lot: has("lot"),
		expiry: has("expiry"),
		note: has("note"),
	};
}

/** The line as these texts make it, or the reasons why they can't. */
export function editedLine(
	line: Line,
	texts: FieldTexts,
	rules: FieldRules,
): { line: Line } | { errors: FieldErrors } {
	const { values, errors } = parseFields(texts, rules);
	if (values.qty === null) errors.qty = "Quantity can't be empty";
	return Object.keys(errors).length > 0
		? { errors }
		: { line: { ...line, ...values, qty: values.qty! } };
}

import type { ItemRow, Pack, Unit } from "./catalogue";
import { parseDecimal } from "./decimal";
import { MAX_CODE_LENGTH, MAX_DESCRIPTION_LENGTH, MAX_OTHER_CODES } from "./limits";
import { truncate } from "./wording";

type Fields = Record<string, unknown>;

const MAX_REMEMBERED = 20_000;
// Prices and stock levels repeat a lot, and a map is many times quicker than parsing them.
const knownCents = new Map<unknown, number>();
const knownThousandths = new Map<unknown, number>();

function refuse(field: string, expected: string, value: unknown): never {
	const came = value === undefined ? "nothing" : truncate(JSON.stringify(value), 40);
	throw new Error(`${field} should be ${expected}, but is ${came}`);
}

function readDecimal(field: string, value: unknown, places: 2 | 3): number {
	const text = typeof value === "number" ? value.toFixed(6) : value;
	const scaled = typeof text === "string" ? parseDecimal(text, places) : null;
	if (scaled === null) refuse(field, "a number", value);
	if (places === 2 && scaled < 0) refuse(field, "zero or more", value);
	const known = places === 2 ? knownCents : knownThousandths;
	if (known.size === MAX_REMEMBERED) known.clear();
	known.set(value, scaled);
	return scaled;
}

function readOptional(field: string, value: unknown, places: 2 | 3): number | null {
	return (value ?? "") === "" ? null : readDecimal(field, value, places);
}

export function readCode(field: string, value: unknown): string {
	const code =
		typeof value === "string" ? value.trim() : Number.isSafeInteger(value) ? String(value) : "";
	if (code === "" || code.length > MAX_CODE_LENGTH) {
		refuse(field, `a text of 1 to ${MAX_CODE_LENGTH} characters`, value);
	}
	return code;
}

function readList(field: string, value: unknown): unknown[] {
	if (!Array.isArray(value) || value.length > MAX_OTHER_CODES) {
		refuse(field, `a list of at most ${MAX_OTHER_CODES}`, value);
	}
	return value;
}

function readAltCodes(value: unknown): string[] {
	const codes: string[] = [];
	const list = readList("altCodes", value);
	for (let at = 0; at < list.length; at++) {
		// Business systems fill unused code columns with blanks.
		if (list[at] !== "" && list[at] !== null) codes.push(readCode("an altCode", list[at]));
	}
	return codes;
}

function readPack(value: unknown): Pack {
	const pack = value as Fields | null;
	const qty = readDecimal("a pack's qty", pack?.qty, 3);
	if (qty <= 0) refuse("a pack's qty", "above zero", pack?.qty);
	return { code: readCode("a pack's code", pack?.code), qty };
}

function readUnit(value: unknown): Unit {
	const unit = typeof value === "string" ? value.trim().toLowerCase() : value;
	return unit === "pc" || unit === "kg" ? unit : refuse("unit", "pc or kg", value);
}

/** Checks one item of a page, and throws an error that names the field at fault. */
export function readWireItem(value: unknown): ItemRow {
	if (typeof value !== "object" || value === null) refuse("an item", "an object", value);
	const { code, description, salePrice, costPrice, promoPrice, stock, unit, altCodes, packs } =
		value as Fields;
	const text = description ?? "";
	if (typeof text !== "string" || text.length > MAX_DESCRIPTION_LENGTH) {
		refuse("description", `a text of at most ${MAX_DESCRIPTION_LENGTH} characters`, description);
	}
	const row: ItemRow = [
		readCode("code", code),
		text.trim(),
		knownCents.get(salePrice) ?? readOptional("salePrice", salePrice, 2),
		costPrice === null
			? null
			: (knownCents.get(costPrice) ?? readOptional("costPrice", costPrice, 2)),
		promoPrice === null
			? null
			: (knownCents.get(promoPrice) ?? readOptional("promoPrice", promoPrice, 2)),
		knownThousandths.get(stock) ?? readOptional("stock", stock, 3),
		unit === "pc" ? unit : readUnit(unit ?? "pc"),
	];
	if (altCodes && (altCodes as unknown[]).length !== 0) row[7] = readAltCodes(altCodes);
	if (packs && (packs as unknown[]).length !== 0) {
		row[7] ??= [];
		row[8] = readList("packs", packs).map(readPack);
	}
	return row;
}

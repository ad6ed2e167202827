import type { ItemRow, Pack, Unit } from "./catalogue";
import { parseDecimal, withoutGrouping } from "./decimal";
import { MAX_CODE_LENGTH, MAX_DESCRIPTION_LENGTH, MAX_OTHER_CODES } from "./limits";
import { truncate } from "./wording";

type Fields = Record<string, unknown>;

export type FaultyPart = "description" | "price" | "stock" | "unit" | "otherCodes";
/** Is told of a field that can't be read. Unless it throws, the item is read without that field. */
export type OnFault = (part: FaultyPart, cause: string) => void;

const CODE_TEXT = `a text of 1 to ${MAX_CODE_LENGTH} characters`;
const MAX_REMEMBERED = 50_000;
// Prices and stock levels repeat a lot, and a map is many times quicker than parsing them.
const knownCents = new Map<unknown, number>();
const knownThousandths = new Map<unknown, number>();

function causeOf(field: string, expected: string, value: unknown): string {
	const came = value === undefined ? "nothing" : truncate(JSON.stringify(value), 40);
	return `${field} should be ${expected}, but is ${came}`;
}

const refuse: OnFault = (_part, cause) => {
	throw new Error(cause);
};

export function isBlank(value: unknown): boolean {
	return typeof value === "string" ? value.trim() === "" : value === null || value === undefined;
}

function decimalOf(value: unknown, places: number): number | null {
	const text = typeof value === "number" ? value.toFixed(6) : value;
	return typeof text === "string" ? parseDecimal(withoutGrouping(text.trim()), places) : null;
}

function remember(known: Map<unknown, number>, value: unknown, scaled: number): number {
	if (known.size === MAX_REMEMBERED) known.clear();
	known.set(value, scaled);
	return scaled;
}

function readPrice(field: string, value: unknown, onFault: OnFault): number | null {
	if (isBlank(value)) return null;
	const cents = decimalOf(value, 2);
	if (cents !== null && cents >= 0) return remember(knownCents, value, cents);
	onFault("price", causeOf(field, cents === null ? "a number" : "zero or more", value));
	return null;
}

function readStock(value: unknown, onFault: OnFault): number | null {
	if (isBlank(value)) return null;
	const stock = decimalOf(value, 3);
	if (stock !== null) return remember(knownThousandths, value, stock);
	onFault("stock", causeOf("stock", "a number", value));
	return null;
}

/** Null for what is no code. */
export function codeOf(value: unknown): string | null {
	if (typeof value !== "string") return Number.isSafeInteger(value) ? String(value) : null;
	const code = value.trim();
	return code === "" || code.length > MAX_CODE_LENGTH ? null : code;
}

export function readCode(field: string, value: unknown): string {
	const code = codeOf(value);
	if (code === null) throw new Error(causeOf(field, CODE_TEXT, value));
	return code;
}

function readList(field: string, value: unknown, onFault: OnFault): unknown[] {
	if (Array.isArray(value) && value.length <= MAX_OTHER_CODES) return value;
	onFault("otherCodes", causeOf(field, `a list of at most ${MAX_OTHER_CODES}`, value));
	return Array.isArray(value) ? value.slice(0, MAX_OTHER_CODES) : [];
}

function readAltCodes(value: unknown, onFault: OnFault): string[] {
	const codes: string[] = [];
	const list = readList("altCodes", value, onFault);
	for (let at = 0; at < list.length; at++) {
		const code = codeOf(list[at]);
		if (code !== null) codes.push(code);
		// Business systems fill unused code columns with blanks.
		else if (!isBlank(list[at])) onFault("otherCodes", causeOf("an altCode", CODE_TEXT, list[at]));
	}
	return codes;
}

function readPacks(value: unknown, onFault: OnFault): Pack[] {
	return (readList("packs", value, onFault) as (Fields | null)[]).flatMap((pack) => {
		const [code, qty] = [codeOf(pack?.code), decimalOf(pack?.qty, 3)];
		if (code === null) onFault("otherCodes", causeOf("a pack's code", CODE_TEXT, pack?.code));
		else if (qty !== null && qty > 0) return [{ code, qty }];
		else onFault("otherCodes", causeOf("a pack's qty", "a number above zero", pack?.qty));
		return [];
	});
}

function readUnit(value: unknown, onFault: OnFault): Unit {
	const unit = typeof value === "string" ? value.trim().toLowerCase() : value;
	if (unit === "pc" || unit === "kg") return unit;
	if (!isBlank(value)) onFault("unit", causeOf("unit", "pc or kg", value));
	return "pc";
}

function readDescription(value: unknown, onFault: OnFault): string {
	if (isBlank(value) || typeof value === "number") return String(value ?? "").trim();
	const expected = `a text of at most ${MAX_DESCRIPTION_LENGTH} characters`;
	onFault("description", causeOf("description", expected, value));
	return typeof value === "string" ? truncate(value.trim(), MAX_DESCRIPTION_LENGTH) : "";
}

/** Reads one item of a page. Without a code it throws an error that names the cause. */
export function readWireItem(value: unknown, onFault = refuse): ItemRow {
	if (typeof value !== "object" || value === null)
		throw new Error(causeOf("an item", "an object", value));
	const { code, description, salePrice, costPrice, promoPrice, stock, unit, altCodes, packs } =
		value as Fields;
	const row: ItemRow = [
		codeOf(code) ?? readCode("code", code),
		typeof description === "string" && description.length <= MAX_DESCRIPTION_LENGTH
			? description.trim()
			: readDescription(description, onFault),
		knownCents.get(salePrice) ?? readPrice("salePrice", salePrice, onFault),
		costPrice === null
			? null
			: (knownCents.get(costPrice) ?? readPrice("costPrice", costPrice, onFault)),
		promoPrice === null
			? null
			: (knownCents.get(promoPrice) ?? readPrice("promoPrice", promoPrice, onFault)),
		knownThousandths.get(stock) ?? readStock(stock, onFault),
		unit === "pc" ? unit : readUnit(unit, onFault),
	];
	if (altCodes && (altCodes as unknown[]).length !== 0) row[7] = readAltCodes(altCodes, onFault);
	if (packs && (packs as unknown[]).length !== 0) {
		row[7] ??= [];
		row[8] = readPacks(packs, onFault);
	}
	return row;
}

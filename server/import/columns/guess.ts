import { hasValidCheckDigit, isGtinShaped } from "@/core/codes/gtin";
import { QuestionError } from "@/server/import/choices";
import {
	type Field,
	FIELD_NAMES,
	FIELDS,
	type Mapping,
	takesSeveral,
} from "@/server/import/fields";
import { keyOf, keysOf, spellingsOf } from "./headerWords";
import { CODE_OR_NAME, PLAIN_HEADERS } from "./plainHeaders";
import { type System, SYSTEMS } from "./systems";

export interface Column {
	/** No other column of the file has it. */
	name: string;
	header: string;
	/** Its first values. */
	samples: string[];
	/** Null for one that is not imported, and undefined while that is open. */
	field?: Field | null;
}

export const columnsOf = (columns: Column[], field: Field | undefined): Column[] =>
	columns.filter((column) => column.field === field);

export function systemOf(headers: string[]): System | undefined {
	const keys = new Set(headers.map(keyOf));
	return SYSTEMS.find(({ marks }) =>
		marks.some((mark) => [...keysOf(mark)].every((key) => keys.has(key))),
	);
}

function holdsBarcodes({ samples }: Column): boolean {
	const barcodes = samples.filter((text) => isGtinShaped(text) && hasValidCheckDigit(text));
	return barcodes.length > samples.length * 0.75;
}

const holdsCodes = ({ samples }: Column): boolean =>
	samples.every((text) => /\d/.test(text) && !/\s/.test(text));

/** Lower is better, and Infinity is no match. */
function rankOf(column: Column, spellings: string[], field: Field, lists: string[]): number {
	const ranks = lists.flatMap((list) => spellings.map((key) => keysOf(list).has(key)));
	if (ranks.includes(true)) return ranks.indexOf(true);
	if (lists !== PLAIN_HEADERS[field] || !keysOf(CODE_OR_NAME).has(spellings[0])) return Infinity;
	// As a name it beats "Description", and as a code nothing.
	if (field === "description" && !holdsCodes(column)) return 1.5;
	return field === "code" && holdsCodes(column) ? ranks.length : Infinity;
}

/** Gives open columns to the fields that `given` doesn't name. Equally good ones all get the field. */
export function guessFields(columns: Column[], given: Mapping, system: System | undefined): void {
	const spellings = new Map(columns.map((column) => [column, spellingsOf(column.header)]));
	const rank = (column: Column, field: Field): number =>
		rankOf(
			column,
			spellings.get(column)!,
			field,
			system?.headers[field] ?? PLAIN_HEADERS[field] ?? [],
		);
	for (const field of FIELDS.filter((each) => !given[each])) {
		if (field === "packQty" && columnsOf(columns, "packCode").length === 0) continue;
		const matching = columnsOf(columns, undefined).filter(
			(column) => rank(column, field) < Infinity,
		);
		const best = Math.min(...matching.map((column) => rank(column, field)));
		for (const column of matching)
			if (takesSeveral(field) || rank(column, field) === best) column.field = field;
	}
	if (given.barcode || columnsOf(columns, "barcode").length > 0) return;
	const hasCode = columnsOf(columns, "code").length > 0;
	const unnamed = columnsOf(columns, undefined).filter(
		(column) => holdsBarcodes(column) && (!hasCode || rank(column, "code") < Infinity),
	);
	if (unnamed.length === 1 && columns.some(({ field }) => field)) unnamed[0].field = "barcode";
}

export function checkOneColumnEach(columns: Column[]): void {
	for (const field of FIELDS.filter((each) => !takesSeveral(each))) {
		const rivals = columnsOf(columns, field);
		if (rivals.length < 2) continue;
		throw new QuestionError({
			choice: field,
			text: `Which column has the ${FIELD_NAMES[field].toLowerCase()}?`,
			options: rivals.map(({ name, samples }) => ({
				value: name,
				label: samples.length > 0 ? `${name}, such as ${samples[0]}` : name,
			})),
		});
	}
}

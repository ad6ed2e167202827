import { truncate } from "@/contract/wording";
import { refuse } from "@/server/errors";
import { type Choices, QuestionError } from "@/server/import/choices";
import { FIELDS, type Mapping } from "@/server/import/fields";
import type { Table } from "@/server/import/formats/table";
import { checkOneColumnEach, type Column, columnsOf, guessFields } from "./guess";
import { type Head, type KnownLayout, readHead } from "./header";
import { keyOf } from "./headerWords";
import { chooseLocation } from "./locations";
import type { System } from "./systems";

/** Of a text's separators the one that reads best, and of a workbook's sheets the one with the items. */
export async function chooseHead(
	tables: Table[],
	{ sheet, headerRow }: Choices,
	layouts: KnownLayout[],
): Promise<Head> {
	const named = tables.filter(
		(table) => !sheet || (table.sheet ?? sheet).toLowerCase() === sheet.toLowerCase(),
	);
	if (named.length === 0)
		refuse(400, `The workbook has no sheet${sheet ? ` "${truncate(sheet, 50)}"` : ""}`);
	const heads: Head[] = [];
	for (const table of named) heads.push(await readHead(table, headerRow, layouts));
	const lists = heads.filter(({ table, hasCodes }) => table.sheet !== undefined && hasCodes);
	if (lists.length < 2) return lists[0] ?? heads.sort((a, b) => b.score - a.score)[0];
	const asBefore = lists.filter(({ table, known }) => known?.choices.sheet === table.sheet);
	if (asBefore.length === 1) return asBefore[0];
	throw new QuestionError({
		choice: "sheet",
		text: "Several sheets have items. Which one is to be imported?",
		options: lists.map(({ table }) => ({ value: table.sheet!, label: table.sheet! })),
	});
}

const listNames = (columns: Column[]): string =>
	truncate(columns.map(({ name }) => name).join(", "), 300);

function columnNamed(columns: Column[], wanted: string): Column | undefined {
	const key = keyOf(wanted);
	return (
		columns.find(({ name }) => name === wanted) ?? columns.find(({ name }) => keyOf(name) === key)
	);
}

/** Gives each column its field: as chosen, else as remembered, else as guessed. */
export function assignFields(
	columns: Column[],
	choices: Choices,
	known: KnownLayout | undefined,
	system: System | undefined,
): void {
	const given: Mapping = {};
	// Another location than last time needs other columns than last time.
	const remembered = choices.location === undefined ? known : undefined;
	for (const field of FIELDS) {
		if (!choices[field] && remembered?.choices[field]?.length)
			given[field] = remembered.choices[field];
	}
	for (const field of FIELDS) if (choices[field]) given[field] = choices[field];
	const leftOut = new Set(remembered?.names.map(keyOf));
	for (const column of columns) if (leftOut.has(keyOf(column.name))) column.field = null;
	for (const [field, names] of Object.entries(given)) {
		for (const name of names) {
			const column = columnNamed(columns, name);
			if (!column)
				refuse(
					400,
					`The file has no column "${truncate(name, 50)}". It has: ${listNames(columns)}`,
				);
			column.field = field as keyof Mapping;
		}
	}
	guessFields(columns, given, system);
	if (columnsOf(columns, "code").length + columnsOf(columns, "barcode").length === 0) {
		const others = columns.some(({ header }) => header)
			? `Its columns are: ${listNames(columns)}`
			: "It has no header row either.";
		refuse(400, `The file has no code column, such as SKU or Barcode. ${others}`);
	}
	chooseLocation(columns, given, system, choices.location);
	checkOneColumnEach(columns);
}

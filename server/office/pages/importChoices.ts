import { truncate } from "@/contract/wording";
import { type Choices, choicesSchema } from "@/server/import/choices";
import { FIELD_NAMES, FIELDS } from "@/server/import/fields";
import type { Reading } from "@/server/import/read";
import type { ImportRecord } from "@/server/import/records";
import { fieldRow, type Form, type Values } from "@/server/office/form";
import { type Content, disclosure, heading, paragraph, table } from "@/server/office/parts";

const MODES = Object.entries({ update: "Keep them (update)", replace: "Remove them (replace)" });
const MEANINGS = Object.entries({ "": "Not imported", ...FIELD_NAMES });
/** With more, those that are not imported are folded away. */
const FEW_COLUMNS = 12;
const NO_READING: Reading = { sheets: [], columns: [], answered: [] };

export const modeField = (form: Form): Content =>
	form.select("mode", "Items that the file lacks", MODES);

export function choiceValues({ choices, outcome: { reading = NO_READING } }: ImportRecord): Values {
	return Object.fromEntries([
		["mode", choices.mode ?? "update"],
		["sheet", reading.sheet ?? ""],
		["headerRow", String(reading.headerRow ?? "")],
		...reading.answered.map(({ choice, answer }) => [choice, answer]),
		...reading.columns.map(({ field }, at) => [`column.${at}`, field ?? ""]),
	]);
}

/** Undefined if the form has changed none. */
export function changedChoices(record: ImportRecord, values: Values): Choices | undefined {
	const shown = choiceValues(record);
	const changed = Object.keys(shown).filter(
		(name) => (values[name] ?? shown[name]) !== shown[name],
	);
	if (changed.length === 0) return undefined;
	const plain = changed.filter((name) => !name.startsWith("column."));
	const typed = choicesSchema.parse(
		Object.fromEntries(plain.map((name) => [name, values[name] || undefined])),
	);
	const choices = { ...record.choices, ...typed };
	const { mode, encoding, sheet, headerRow } = choices;
	// Each of these gives other columns, to which the rest doesn't apply.
	if ("sheet" in typed) return { mode, sheet };
	if ("encoding" in typed || "headerRow" in typed) return { mode, encoding, sheet, headerRow };
	if (plain.length === changed.length) return choices;
	const { columns } = record.outcome.reading!;
	const namesOf = (field: string): string[] =>
		columns.flatMap(({ name }, at) => (values[`column.${at}`] === field ? name : []));
	return { ...choices, ...Object.fromEntries(FIELDS.map((field) => [field, namesOf(field)])) };
}

function columnTables(form: Form, { columns }: Reading, hasPreview: boolean): Content {
	const all = columns.map((column, at) => ({ ...column, at }));
	const tableOf = (shown: typeof all): Content =>
		table(shown, [
			["Column", ({ name }) => truncate(name, 100), "lead"],
			[
				"First values",
				({ samples }) =>
					samples
						.slice(0, 3)
						.map((sample) => truncate(sample, 30))
						.join(" · "),
			],
			[
				"Read as",
				({ name, at }) => form.select(`column.${at}`, `Column ${name}`, MEANINGS, { isBare: true }),
			],
		]);
	const [used, unused] = [all.filter(({ field }) => field), all.filter(({ field }) => !field)];
	if (all.length <= FEW_COLUMNS || unused.length === 0) return tableOf(all);
	const brief = truncate(unused.map(({ name }) => name).join(", "), 80);
	return [
		tableOf(used),
		disclosure(
			{ title: "Columns that are not imported", brief, isOpen: !hasPreview },
			tableOf(unused),
		),
	];
}

export function choiceFields(
	form: Form,
	{ outcome: { reading = NO_READING, preview } }: ImportRecord,
): Content {
	const { sheets, system, isRemembered, headerRow, answered } = reading;
	return [
		heading("How the file is read"),
		isRemembered
			? paragraph("As the last file with these columns.")
			: system && paragraph(`As an export of ${system}.`),
		fieldRow(
			modeField(form),
			sheets.length > 1 &&
				form.select(
					"sheet",
					"Sheet",
					sheets.map((name) => [name, name]),
				),
			headerRow !== undefined &&
				form.input("headerRow", "Header row", { inputmode: "numeric", hint: "0 if there is none" }),
		),
		answered.map(({ choice, text, options }) =>
			form.select(
				choice,
				text,
				options.map(({ value, label }) => [value, label]),
			),
		),
		columnTables(form, reading, preview !== undefined),
	];
}

import { formatCount } from "@/contract/wording";
import { refuse } from "@/server/errors";
import { type Choices, type DecimalMark, type Question, QuestionError } from "./choices";
import { type Column, columnsOf, systemOf } from "./columns/guess";
import { columnsIn, type KnownLayout } from "./columns/header";
import { assignFields, chooseHead } from "./columns/layout";
import { FIELDS } from "./fields";
import type { ImportFile } from "./file";
import { csvTables } from "./formats/csv";
import { encodingQuestion, wordsNotInUtf8 } from "./formats/encoding";
import { jsonElements } from "./formats/json";
import { kindOf, type TextKind } from "./formats/kind";
import { type OnShare, type Table, textOf } from "./formats/table";
import { xlsxTables } from "./formats/xlsx";
import { listJsonItems } from "./rows/jsonItems";
import type { Listing } from "./rows/listing";
import { type NumberColumn, readingsOf } from "./rows/numbers";
import { NO_CODE, RowReader } from "./rows/rowReader";

/** How a table was read, as far as the reading came. */
export interface Reading {
	sheets: string[];
	sheet?: string;
	system?: string;
	isRemembered?: boolean;
	/** 0 if there is none. */
	headerRow?: number;
	columns: Column[];
	/** Those that this file raised, and that a choice or an earlier import has answered. */
	answered: (Question & { answer: string })[];
}

const refuseEmpty = (): never => refuse(400, "The file has no rows of items");

function markQuestion({ name, doubtful }: NumberColumn): Question {
	const inWords = (value: number): string =>
		value >= 1000 || Number.isInteger(value)
			? String(value)
			: `between ${Math.floor(value)} and ${Math.ceil(value)}`;
	return {
		choice: "decimalMark",
		text: `The column "${name}" doesn't show its decimal mark. What is ${doubtful}?`,
		options: Object.entries(readingsOf(doubtful!)).map(([value, number]) => ({
			value,
			label: `${inWords(number)}: the decimal mark is a ${value}`,
		})),
	};
}

/** What to remember of a reading, for the next file with those columns. */
export function layoutOf({ columns, sheet, answered }: Reading): KnownLayout {
	const fields = FIELDS.map((field) => [field, columnsOf(columns, field).map(({ name }) => name)]);
	const answers = answered.map(({ choice, answer }) => [choice, answer]);
	return {
		names: columns.map(({ name }) => name),
		choices: { sheet, ...Object.fromEntries([...fields, ...answers]) },
	};
}

/** Reads one file once. It refuses with the cause, or with a question. */
export class FileReader {
	readonly reading: Reading = { sheets: [], columns: [], answered: [] };

	constructor(
		private readonly file: ImportFile,
		private readonly choices: Choices,
		private readonly layouts: KnownLayout[] = [],
		private readonly onShare: OnShare = () => undefined,
	) {}

	async read(): Promise<Listing> {
		const { file, onShare } = this;
		const kind = await kindOf(file);
		const listing =
			kind === "json"
				? await listJsonItems(jsonElements(file, onShare), this.choices.mode === "replace")
				: await this.readTable(
						kind === "xlsx" ? await xlsxTables(file) : await this.textTables(kind),
					);
		if (listing.items.length > 0) return listing;
		const { rejections } = listing;
		if (rejections.length === 0) refuseEmpty();
		const first = rejections.find(({ cause }) => cause !== NO_CODE);
		if (!first)
			refuse(
				400,
				"The file has no codes: no row has a code or a barcode, so nothing could be scanned",
			);
		refuse(
			400,
			`None of the file's ${formatCount(rejections.length)} rows can be imported. Row ${first.row}: ${first.cause}`,
		);
	}

	private settle<Answer extends string>(question: Question, answer: Answer | undefined): Answer {
		if (answer === undefined) throw new QuestionError(question);
		if (!this.reading.answered.some(({ choice }) => choice === question.choice))
			this.reading.answered.push({ ...question, answer });
		return answer;
	}

	private async textTables(kind: TextKind): Promise<Table[]> {
		const { file, choices, layouts } = this;
		if (kind !== "text") return csvTables(file, kind);
		const words = await wordsNotInUtf8(file);
		if (!words) return csvTables(file, "utf-8");
		let { encoding } = choices;
		for (const layout of layouts) {
			const earlier = layout.choices.encoding;
			if (encoding || !earlier) continue;
			if ((await chooseHead(csvTables(file, earlier), choices, [layout])).known) encoding = earlier;
		}
		return csvTables(file, this.settle(encodingQuestion(words), encoding));
	}

	private async readTable(tables: Table[]): Promise<Listing> {
		const { choices, reading } = this;
		reading.sheets = tables.flatMap(({ sheet }) => sheet ?? []);
		const head = await chooseHead(tables, choices, this.layouts);
		const { table, header, known, rows } = head;
		const system = systemOf(Array.from(header?.cells ?? [], textOf));
		const notesEnd = rows.find(
			({ cells }) => system?.dataAfter && textOf(cells[0]).includes(system.dataAfter),
		);
		const leadingRows = (notesEnd ?? header)?.number ?? 0;
		const data = rows.filter(({ number }) => number > leadingRows);
		const columns = columnsIn(head, data);
		Object.assign(reading, { columns, sheet: table.sheet, system: system?.name });
		Object.assign(reading, { headerRow: header?.number ?? 0, isRemembered: known !== undefined });
		if (choices.headerRow && !header)
			refuse(400, `Row ${choices.headerRow} is empty, or too far down to be the header`);
		if (header?.fault) refuse(400, `Row ${header.number} ${header.fault}`);
		if (data.length === 0) refuseEmpty();
		assignFields(columns, choices, known, system);
		await table.checkLength(leadingRows);

		const widths = data.map(({ cells }) => cells.length).sort((a, b) => a - b);
		const maxCells =
			table.sheet === undefined ? Math.max(columns.length, widths[widths.length >> 1]) : Infinity;
		const readAll = (marks?: (DecimalMark | undefined)[]): Promise<RowReader> =>
			this.readRows(table, leadingRows, new RowReader(columns, system, maxCells, marks));
		const first = await readAll();
		const given = choices.decimalMark ?? known?.choices.decimalMark;
		const marks = first.numbers.map((column) =>
			column.doubtful === undefined
				? undefined
				: (column.provenMark ?? this.settle(markQuestion(column), given)),
		);
		if (first.numbers.every(({ assumed }, at) => assumed === marks[at])) return first.finish();
		first.listing.items.length = first.listing.index.codes.length = 0;
		return (await readAll(marks)).finish();
	}

	private async readRows(table: Table, leadingRows: number, reader: RowReader): Promise<RowReader> {
		for await (const rows of table.rows(this.onShare)) {
			for (const row of rows) {
				if (row.number <= leadingRows) continue;
				if (row.fault) refuse(400, `Row ${row.number} ${row.fault}`);
				reader.read(row);
			}
			reader.listing.checkLength();
		}
		return reader;
	}
}

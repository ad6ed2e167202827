import { formatCount, truncate } from "@/contract/wording";
import { refuse } from "@/server/errors";
import type { Choices } from "@/server/import/choices";
import { FIELDS } from "@/server/import/fields";
import { isBlank, type Table, type TableRow, textOf } from "@/server/import/formats/table";
import { checkRowCount, FIRST_ROWS, MAX_COLUMNS } from "@/server/import/limits";
import type { Column } from "./guess";
import { keyOf, MAX_HEADER_LENGTH, meaningsOf } from "./headerWords";

/** A system that adds a column or two still writes the same kind of file. */
const LEAST_SHARE_OF_HEADERS = 0.7;
const SAMPLES = 20;

/** How a file with these columns was read, when an administrator confirmed it. */
export interface KnownLayout {
	names: string[];
	choices: Choices;
}

/** A table's first rows, and what they say of it. */
export interface Head {
	table: Table;
	rows: TableRow[];
	header: TableRow | undefined;
	known: KnownLayout | undefined;
	hasCodes: boolean;
	/** How well it reads as a list of items, beside the file's other tables. */
	score: number;
}

const columnLetters = (index: number): string =>
	(index < 26 ? "" : columnLetters(Math.floor(index / 26) - 1)) +
	String.fromCharCode(65 + (index % 26));

const headersOf = (row: TableRow | undefined, width = row?.cells.length ?? 0): string[] =>
	Array.from({ length: Math.min(width, MAX_COLUMNS) }, (_, at) =>
		truncate(textOf(row?.cells[at]), MAX_HEADER_LENGTH).replace(/[\s\p{Cc}\p{Cs}]+/gu, " "),
	);

function namesOf(headers: string[]): string[] {
	const seen = new Set<string>();
	return headers.map((header, at) => {
		let name = header || `Column ${columnLetters(at)}`;
		while (seen.has(name.toLowerCase())) name += ` (${columnLetters(at)})`;
		seen.add(name.toLowerCase());
		return name;
	});
}

function knownLayoutOf(headers: string[], layouts: KnownLayout[]): KnownLayout | undefined {
	const present = new Set(namesOf(headers).map(keyOf));
	const isPresent = (name: string): boolean => present.has(keyOf(name));
	const shareOf = ({ names }: KnownLayout): number =>
		names.filter(isPresent).length / Math.max(names.length, headers.length);
	return (
		layouts
			.filter(({ choices }) => FIELDS.flatMap((field) => choices[field] ?? []).every(isPresent))
			// Without headers, one more column may have moved all the others.
			.filter((layout) => shareOf(layout) >= (headers.some(Boolean) ? LEAST_SHARE_OF_HEADERS : 1))
			.sort((a, b) => shareOf(b) - shareOf(a))[0]
	);
}

async function firstRowsOf(table: Table): Promise<TableRow[]> {
	const first: TableRow[] = [];
	for await (const rows of table.rows()) {
		for (const row of rows) {
			checkRowCount(row.number);
			if ((row.fault || !row.cells.every(isBlank)) && first.push(row) === FIRST_ROWS) return first;
		}
	}
	return first;
}

const widthOf = (rows: TableRow[]): number => Math.max(0, ...rows.map(({ cells }) => cells.length));

/** For headers in words that we don't know: the first full row, unless it has numbers. */
function firstRowOfWords(rows: TableRow[]): TableRow | undefined {
	const filled = rows.map(({ cells }) => cells.filter((cell) => !isBlank(cell)));
	const most = Math.max(...filled.map(({ length }) => length));
	const at = filled.findIndex(({ length }) => length > most / 2);
	return filled[at]?.every((cell) => /\p{L}/u.test(textOf(cell))) ? rows[at] : undefined;
}

export async function readHead(
	table: Table,
	headerRow: number | undefined,
	layouts: KnownLayout[],
): Promise<Head> {
	const rows = await firstRowsOf(table);
	function judge(header: TableRow | undefined): Head {
		const headers = headersOf(header, header ? undefined : widthOf(rows));
		const [known, meanings] = [knownLayoutOf(headers, layouts), meaningsOf(headers)];
		const hasCodes = known !== undefined || meanings.has("code") || meanings.has("barcode");
		const asWide = rows.filter(
			({ cells }) => headers.length > 1 && cells.length === headers.length,
		);
		const recognised =
			known && header ? FIELDS.length : hasCodes || meanings.size > 1 ? meanings.size : 0;
		return {
			table,
			rows,
			header,
			known,
			hasCodes,
			score: recognised + asWide.length / (FIRST_ROWS + 1),
		};
	}
	if (headerRow !== undefined) return judge(rows.find(({ number }) => number === headerRow));
	const [best] = rows.map(judge).sort((a, b) => b.score - a.score);
	return best?.score >= 1 ? best : judge(firstRowOfWords(rows));
}

/** `data` are the first rows of items. */
export function columnsIn({ table, header }: Head, data: TableRow[]): Column[] {
	// In a text, a row that is wider than the header has slipped. In a workbook, it can't.
	const width =
		header && table.sheet === undefined
			? header.cells.length
			: widthOf([...(header ? [header] : []), ...data]);
	if (width > MAX_COLUMNS)
		refuse(413, `The file has over ${formatCount(MAX_COLUMNS)} columns, the limit`);
	const headers = headersOf(header, width);
	return namesOf(headers).map((name, at) => {
		const values = data.map(({ cells }) => truncate(textOf(cells[at]), 40)).filter(Boolean);
		return { name, header: headers[at], samples: [...new Set(values)].slice(0, SAMPLES) };
	});
}

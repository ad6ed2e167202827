import { getDecoder } from "iconv-lite";
import Papa, { type ParseResult } from "papaparse";
import { formatCount } from "@/contract/wording";
import type { Encoding } from "@/server/import/choices";
import { chunksOf, type ImportFile } from "@/server/import/file";
import { checkRowCount, MAX_ROW_CHARACTERS, MAX_ROWS } from "@/server/import/limits";
import type { Table, TableRow } from "./table";

/** Where nothing else decides, the earlier wins, since commas also stand in numbers. */
const SEPARATORS = ["\t", ";", "|", ","];
const [LF, CR] = [10, 13];
const OPEN_QUOTE = 'has a cell that starts with a quote mark (") but does not end with one';

type TextEncoding = Encoding | "utf-8" | "utf-16le" | "utf-16be";

export async function* csvRows(
	chunks: AsyncIterable<Uint8Array>,
	encoding: TextEncoding,
	delimiter: string,
	onBytes?: (bytes: number) => void,
): AsyncGenerator<TableRow[]> {
	const decoder = getDecoder(encoding);
	let [rest, count, bytes] = ["", 0, 0];
	function parse(more: string, isLast: boolean): TableRow[] {
		// A CR before an LF stays, as white space at a cell's end. One at the end may yet get its LF.
		const text = (rest + more).replace(/\r(?=[^\n])/g, "\n");
		const parser = new Papa.Parser({ delimiter, newline: "\n", fastMode: false });
		const { data, errors, meta }: ParseResult<string[]> = parser.parse(text, 0, !isLast);
		rest = text.slice(meta.cursor);
		const rows = data.map((cells): TableRow => ({ number: ++count, cells }));
		for (const { row } of errors) if (row! < rows.length) rows[row!].fault = OPEN_QUOTE;
		return rows;
	}
	for await (const chunk of chunks) {
		yield parse(decoder.write(chunk), false);
		onBytes?.((bytes += chunk.length));
		if (rest.length <= MAX_ROW_CHARACTERS) continue;
		const fault = `has over ${formatCount(MAX_ROW_CHARACTERS)} characters, the limit, or ${OPEN_QUOTE}`;
		return yield [{ number: count + 1, cells: [], fault }];
	}
	// DOS ends a file with Ctrl+Z.
	rest = rest.replace(/\r?\x1a?$/, "");
	yield parse(decoder.end() ?? "", true);
}

function countIn(bytes: Buffer, byte: number): number {
	let count = 0;
	for (let at = bytes.indexOf(byte); at >= 0; at = bytes.indexOf(byte, at + 1)) count++;
	return count;
}

export function csvTables(file: ImportFile, encoding: TextEncoding): Table[] {
	return SEPARATORS.map((separator): Table => ({
		rows: (onShare) =>
			csvRows(chunksOf(file), encoding, separator, (bytes) => onShare?.(bytes / file.size)),
		async checkLength(leadingRows) {
			let lines = 0;
			for await (const chunk of chunksOf(file, 2 ** 20))
				if ((lines += countIn(chunk, LF) || countIn(chunk, CR)) > MAX_ROWS) break;
			if (lines <= MAX_ROWS) return;
			// A cell may hold many lines.
			for await (const rows of this.rows()) checkRowCount((rows.at(-1)?.number ?? 0) - leadingRows);
		},
	}));
}

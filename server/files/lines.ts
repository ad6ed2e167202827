import { CSV_HEADER, textOfCell } from "@/contract/csv";
import { parseDecimal, type Thousandths } from "@/contract/decimal";
import type { Queries } from "@/server/database/database";
import { refuse } from "@/server/errors";
import { csvRows } from "@/server/import/formats/csv";
import { isBlank } from "@/server/import/formats/table";
import { stepsOf } from "@/server/turns";
import { bytesOf } from "./received";
import type { FileKey } from "./uploads";

const CHUNK_BYTES = 2 ** 18;

export interface FileLine {
	seq: string;
	code: string;
	qty: Thousandths;
	note: string;
	lot: string;
	expiry: string;
}

async function* chunksOf(bytes: Uint8Array): AsyncGenerator<Uint8Array> {
	for await (const range of stepsOf([0, bytes.length], CHUNK_BYTES)) yield bytes.subarray(...range);
}

/** A device may have sent anything, and a line that can't be read must not go missing from a sum. */
export async function* linesOf(queries: Queries, key: FileKey): AsyncGenerator<FileLine[]> {
	const quantities = new Map<string, Thousandths | null>();
	for await (const rows of csvRows(chunksOf(await bytesOf(queries, key)), "utf-8", ";")) {
		const lines: FileLine[] = [];
		for (const { number, cells, fault } of rows) {
			if (!fault && (number === 1 ? cells.join(";").trim() === CSV_HEADER : cells.every(isBlank)))
				continue;
			const [seq, code, written = "", note = "", lot = "", expiry = ""] = cells as string[];
			if (!quantities.has(written)) quantities.set(written, parseDecimal(written, 3));
			const qty = quantities.get(written) ?? null;
			if (fault || number === 1 || qty === null)
				refuse(422, `Row ${number} of ${key.name} is not as the app writes it`);
			lines.push({
				seq,
				code: textOfCell(code),
				qty,
				note: textOfCell(note),
				lot: textOfCell(lot),
				expiry,
			});
		}
		yield lines;
	}
}

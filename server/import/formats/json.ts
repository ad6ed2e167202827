import { formatCount, messageOf } from "@/contract/wording";
import { refuse } from "@/server/errors";
import { parseJson } from "@/server/http";
import { chunksOf, type ImportFile } from "@/server/import/file";
import { checkRowCount, MAX_ROW_CHARACTERS } from "@/server/import/limits";
import type { OnShare } from "./table";

const [QUOTE, BACKSLASH, COMMA, OPEN_BRACE, CLOSE_BRACE, OPEN_BRACKET, CLOSE_BRACKET] =
	Buffer.from('"\\,{}[]');
/** With these around it, a run of elements is an array, and a comma too many is still an error. */
const [BEFORE_RUN, AFTER_RUN] = [Buffer.from("[0"), Buffer.from(",0]")];

/** Cuts the array's text before commas between its elements. Parsing it whole would hold the thread for seconds. */
async function* runsOf(
	file: ImportFile,
): AsyncGenerator<[bytes: Buffer, commas: number, isLast: boolean]> {
	let [held, depth, commas, isInString, isEscaped] = [
		Buffer.alloc(0) as Buffer,
		0,
		0,
		false,
		false,
	];
	function lastCommaIn(chunk: Buffer): number {
		let last = -1;
		for (let at = 0; at < chunk.length; at++) {
			const byte = chunk[at];
			if (isEscaped) isEscaped = false;
			else if (byte === QUOTE) isInString = !isInString;
			else if (isInString) isEscaped = byte === BACKSLASH;
			else if (byte === OPEN_BRACE || byte === OPEN_BRACKET) depth++;
			else if (byte === CLOSE_BRACE || byte === CLOSE_BRACKET) depth--;
			else if (byte === COMMA && depth === 1) {
				last = at;
				commas++;
			}
		}
		return last;
	}
	for await (const chunk of chunksOf(file)) {
		const cut = lastCommaIn(chunk);
		if (cut >= 0) yield [Buffer.concat([held, chunk.subarray(0, cut)]), commas, false];
		held = cut >= 0 ? chunk.subarray(cut) : Buffer.concat([held, chunk]);
		if (held.length > MAX_ROW_CHARACTERS)
			refuse(
				413,
				`Item ${commas + 1} has over ${formatCount(MAX_ROW_CHARACTERS)} bytes, the limit`,
			);
	}
	yield [held, commas, true];
}

export async function* jsonElements(file: ImportFile, onShare: OnShare): AsyncGenerator<unknown[]> {
	if (!/^[^{]*\[/.test(String((await chunksOf(file, 256).next()).value)))
		refuse(400, "The file should hold a JSON array of items");
	for await (const [, commas] of runsOf(file)) checkRowCount(commas + 1);
	let bytes = 0;
	for await (const [run, , isLast] of runsOf(file)) {
		const [before, after] = [bytes > 0 ? [BEFORE_RUN] : [], isLast ? [] : [AFTER_RUN]];
		let elements: unknown[];
		try {
			elements = parseJson(Buffer.concat([...before, run, ...after])) as unknown[];
		} catch (error) {
			refuse(
				400,
				`The file is not valid JSON in UTF-8: ${messageOf(error).replace(/ at position.*/, "")}`,
			);
		}
		yield elements.slice(before.length, elements.length - after.length);
		onShare((bytes += run.length) / file.size);
	}
}

import type { Row } from "@/core/catalogue/row";
import type { CataloguePorts } from "@/core/catalogue/types";
import {
	digestOf,
	indexPath,
	ROWS_PER_RUN,
	runPath,
	RUNS_PER_FILE,
	type Segment,
	type SegmentFiles,
	SPAN_WORDS,
	verify,
	wordsOf,
} from "./format";

const [CLOSE, COMMA, OPEN, QUOTE] = [...'],["'].map((mark) => mark.charCodeAt(0));
/** One read of a code, or one search, comes back to the same runs several times. */
const CHECK_HOLDS_MS = 5000;
const decoder = new TextDecoder();

/** A run that has passed its check. */
interface RunMap {
	path: string;
	start: number;
	checkedAt: number;
	/** Where each row starts in it, and where one more would. Null if its rows can't be told apart. */
	rowStarts: Uint16Array | Uint32Array | null;
}

/** Rows meet in `],["`. A text that ends in `],[` looks the same, and then there is one too many. */
function findRowStarts(run: Uint8Array, rowCount: number): RunMap["rowStarts"] {
	const starts = [1];
	for (let at = run.indexOf(CLOSE); at >= 0; at = run.indexOf(CLOSE, at + 1)) {
		if (run[at + 1] === COMMA && run[at + 2] === OPEN && run[at + 3] === QUOTE) starts.push(at + 2);
	}
	if (starts.push(run.length) !== rowCount + 1) return null;
	return run.length < 2 ** 16 ? new Uint16Array(starts) : new Uint32Array(starts);
}

/** Reading a row checks its whole run, but decodes only that row. */
export function openSegmentFiles(
	{ files, sha256, clock }: CataloguePorts,
	{ id, rowCount, shardBits, digest }: Segment,
): SegmentFiles {
	const [shardCount, runCount] = [1 << shardBits, Math.ceil(rowCount / ROWS_PER_RUN)];
	const runMaps = new Array<RunMap | undefined>(runCount);
	const paths: string[] = [];
	let contents: Int32Array | undefined;

	async function readChecked(
		path: string,
		start: number,
		end: number,
		wanted?: number,
	): Promise<Uint8Array> {
		const bytes = await files.readRange(path, start, end - start);
		verify((await digestOf(sha256, bytes)) === wanted);
		return bytes;
	}

	async function readSpan(path: string, span: number): Promise<Uint8Array> {
		const contentsLength = (shardCount + runCount) * SPAN_WORDS * 4;
		contents ??= wordsOf(await readChecked(indexPath(id), 0, contentsLength, digest));
		const at = span * SPAN_WORDS;
		return readChecked(path, contents[at], contents[at + 1], contents[at + 2]);
	}

	async function mapRun(number: number): Promise<RunMap> {
		const path = (paths[Math.floor(number / RUNS_PER_FILE)] ??= runPath(id, number));
		const span = shardCount + number;
		const rows = Math.min(ROWS_PER_RUN, rowCount - number * ROWS_PER_RUN);
		const bytes = await readSpan(path, span);
		const rowStarts = runMaps[number]?.rowStarts ?? findRowStarts(bytes, rows);
		return (runMaps[number] = {
			path,
			start: contents![span * SPAN_WORDS],
			rowStarts,
			checkedAt: clock(),
		});
	}

	async function run(number: number): Promise<Row[]> {
		return JSON.parse(decoder.decode(await readSpan(runPath(id, number), shardCount + number)));
	}

	async function row(number: number): Promise<Row> {
		const runNumber = (number / ROWS_PER_RUN) | 0;
		const at = number % ROWS_PER_RUN;
		const known = runMaps[runNumber];
		const isChecked = known && Math.abs(clock() - known.checkedAt) < CHECK_HOLDS_MS;
		const { path, start, rowStarts } = isChecked ? known : await mapRun(runNumber);
		if (!rowStarts) return (await run(runNumber))[at];
		const length = rowStarts[at + 1] - rowStarts[at] - 1;
		return JSON.parse(decoder.decode(await files.readRange(path, start + rowStarts[at], length)));
	}

	return { shard: async (number) => wordsOf(await readSpan(indexPath(id), number)), row, run };
}

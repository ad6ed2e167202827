import type { Row } from "@/core/catalogue/row";
import type { FileStore } from "@/core/ports";
import {
	indexPath,
	ROWS_PER_RUN,
	runPath,
	type Segment,
	type SegmentFiles,
	SPAN_WORDS,
	verify,
	wordsOf,
} from "./format";

const ROWS_PER_BLOCK = 4;
/** Longer than any run of valid rows, so that a damaged span can't ask for gigabytes. */
const MAX_READ_BYTES = 64e6;

function checksum(words: Int32Array, seed: number): number {
	let [sum, at] = [seed | 0, 0];
	while (at + 4 <= words.length)
		sum = (sum * 8191 + words[at++] * 509 + words[at++] * 31 + words[at++] * 3 + words[at++]) | 0;
	while (at < words.length) sum = (sum * 8191 + words[at++]) | 0;
	return sum;
}

/**
 * Serves a segment of format 1 until compaction has written it anew. It has a span for every block of
 * four rows, with a salted checksum, and indexes each code only as it is spelled.
 */
export function openFormat1(files: FileStore, segment: Segment): SegmentFiles {
	const { id, rowCount, shardBits, salt } = segment as Segment & { salt: number };
	const blockSpan = (row: number): number => (1 << shardBits) + Math.floor(row / ROWS_PER_BLOCK);
	let contents: Int32Array | undefined;

	async function readSpans(path: string, first: number, last: number): Promise<Uint8Array> {
		const contentsLength = (blockSpan(rowCount - 1) + 1) * SPAN_WORDS * 4;
		contents ??= wordsOf(await files.readRange(indexPath(id), 0, contentsLength));
		const spans = contents.subarray(first * SPAN_WORDS, (last + 1) * SPAN_WORDS);
		const [offset, end] = [spans[0] & ~3, spans[spans.length - 2]];
		verify(
			spans.length === (last + 1 - first) * SPAN_WORDS &&
				offset >= 0 &&
				end >= offset &&
				end - offset < MAX_READ_BYTES,
		);
		const bytes = await files.readRange(path, offset, ((end + 3) & ~3) - offset);
		const words = wordsOf(bytes);
		for (let at = 0; at < spans.length; at += SPAN_WORDS) {
			const covered = words.subarray((spans[at] - offset) >> 2, (spans[at + 1] - offset + 3) >> 2);
			verify(checksum(covered, salt + spans[at] * 8191 + spans[at + 1]) === spans[at + 2]);
		}
		return bytes.subarray(spans[0] - offset, end - offset);
	}

	async function readBlocks(firstRow: number, lastRow: number): Promise<Row[]> {
		const path = runPath(id, Math.floor(firstRow / ROWS_PER_RUN));
		const bytes = await readSpans(path, blockSpan(firstRow), blockSpan(lastRow));
		return (JSON.parse(`[${new TextDecoder().decode(bytes)}]`) as Row[][]).flat();
	}

	return {
		shard: async (number) => wordsOf(await readSpans(indexPath(id), number, number)),
		row: async (number) => (await readBlocks(number, number))[number % ROWS_PER_BLOCK],
		run: (number) =>
			readBlocks(number * ROWS_PER_RUN, Math.min((number + 1) * ROWS_PER_RUN, rowCount) - 1),
	};
}

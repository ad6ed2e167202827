/**
 * A segment is a folder that is written once, by a download or a compaction:
 *
 *   <n>.json   ROWS_PER_FILE rows, as a JSON array of blocks of ROWS_PER_BLOCK, one block a line
 *   <n>.txt    a line of folded text for each of those rows, for search
 *   index.bin  32-bit words: a table of contents, then shards of (code hash, row number) pairs
 *
 * The table of contents has a span for each shard and then for each block, followed by the start
 * of each text file's SHA-256. Its own checksum is in the manifest, so whatever is read is checked.
 */
export interface Segment {
	id: number;
	rowCount: number;
	shardBits: number;
	contentsChecksum: number;
}

export const ROWS_PER_BLOCK = 8;
export const ROWS_PER_FILE = 2048;
/** A span is a start and an end, in bytes, and the checksum of the words that cover them. */
export const SPAN_WORDS = 3;
export const CATALOGUE_FOLDER = "catalogue";

export const segmentFolder = (id: number): string => `${CATALOGUE_FOLDER}/${id}`;
export const indexPath = (id: number): string => `${segmentFolder(id)}/index.bin`;
export const rowsPath = (id: number, file: number): string => `${segmentFolder(id)}/${file}.json`;
export const textPath = (id: number, file: number): string => `${segmentFolder(id)}/${file}.txt`;

export const fileCount = (rowCount: number): number => Math.ceil(rowCount / ROWS_PER_FILE);
export const shardOf = (hash: number, shardBits: number): number => hash >>> (32 - shardBits);
export const digestWord = (sha256: string): number => parseInt(sha256.slice(0, 8), 16) | 0;

/** Where the parts of the table of contents start, and its length, in words. */
export function contentsLayout(
	rowCount: number,
	shardBits: number,
): { blocks: number; texts: number; length: number } {
	const blocks = SPAN_WORDS << shardBits;
	const texts = blocks + SPAN_WORDS * Math.ceil(rowCount / ROWS_PER_BLOCK);
	return { blocks, texts, length: texts + fileCount(rowCount) };
}

export function wordsOf(bytes: Uint8Array): Int32Array {
	const aligned = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
	return new Int32Array(aligned.buffer, aligned.byteOffset, aligned.length >> 2);
}

/** Changes whenever any one word does. Unrolled, since the phone has no JIT. */
export function checksum(words: Int32Array, start = 0, end = words.length): number {
	let sum = end - start;
	let at = start;
	for (const last = end - 4; at <= last;) {
		sum = (sum * 8191 + words[at++] * 509 + words[at++] * 31 + words[at++] * 3 + words[at++]) | 0;
	}
	while (at < end) sum = (sum * 8191 + words[at++]) | 0;
	return sum;
}

/** The checksum of the words that cover the bytes from `start` to `end`. */
export function spanChecksum(words: Int32Array, start: number, end: number): number {
	return checksum(words, start >> 2, (end + 3) >> 2);
}

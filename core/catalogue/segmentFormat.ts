/**
 * A segment is a folder that is written once, by a download or a compaction:
 *
 *   <n>.json   ROWS_PER_FILE rows, as a JSON array of blocks of ROWS_PER_BLOCK, one block a line
 *   <n>.txt    a line of folded text for each of ROWS_PER_TEXT rows, for search
 *   index.bin  32-bit words: a table of contents, then shards of (code hash, row number) pairs
 *
 * The table of contents has a span for each shard and then for each block, followed by the start
 * of each text file's SHA-256. Whatever is read is checked against it.
 */
export interface Segment {
	id: number;
	rowCount: number;
	shardBits: number;
	/** Goes into every checksum, so that another segment's files don't pass for this one's. */
	salt: number;
	/** Format 1 indexed each code only as it is spelled. Compaction writes such a segment anew. */
	hasPlainSpellings?: true;
}

export const ROWS_PER_BLOCK = 4;
export const ROWS_PER_TEXT = 2048;
/** Large, so that a million items are few enough files to keep open. */
export const ROWS_PER_FILE = 8 * ROWS_PER_TEXT;
/** A span is a start and an end, in bytes, and a checksum. */
export const SPAN_WORDS = 3;
export const CATALOGUE_FOLDER = "catalogue";

export const indexPath = (id: number): string => `${CATALOGUE_FOLDER}/${id}/index.bin`;
export const rowsPath = (id: number, file: number): string =>
	`${CATALOGUE_FOLDER}/${id}/${file}.json`;
export const textPath = (id: number, text: number): string =>
	`${CATALOGUE_FOLDER}/${id}/${text}.txt`;

export const textCount = (rowCount: number): number => Math.ceil(rowCount / ROWS_PER_TEXT);
export const shardOf = (hash: number, shardBits: number): number => hash >>> (32 - shardBits);
export const digestWord = (sha256: string): number => parseInt(sha256.slice(0, 8), 16) | 0;

/** Where the parts of the table of contents start, and its length, in words. */
export function contentsLayout(
	rowCount: number,
	shardBits: number,
): { blocks: number; texts: number; length: number } {
	const blocks = SPAN_WORDS << shardBits;
	const texts = blocks + SPAN_WORDS * Math.ceil(rowCount / ROWS_PER_BLOCK);
	return { blocks, texts, length: texts + textCount(rowCount) };
}

export function wordsOf(bytes: Uint8Array): Int32Array {
	const aligned = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
	return new Int32Array(aligned.buffer, aligned.byteOffset, aligned.length >> 2);
}

/**
 * The checksum of the words that cover a file's bytes from `start` to `end`, where `words` begins
 * at the file's byte `offset`. It changes with any one word, and with the span's own bounds, so the
 * table of contents needs no check of its own. Unrolled, since the phone has no JIT.
 */
export function spanChecksum(
	words: Int32Array,
	offset: number,
	start: number,
	end: number,
	salt: number,
): number {
	let sum = (salt + start * 8191 + end) | 0;
	let at = (start - offset) >> 2;
	const stop = (end - offset + 3) >> 2;
	for (const last = stop - 4; at <= last;) {
		sum = (sum * 8191 + words[at++] * 509 + words[at++] * 31 + words[at++] * 3 + words[at++]) | 0;
	}
	while (at < stop) sum = (sum * 8191 + words[at++]) | 0;
	return sum;
}

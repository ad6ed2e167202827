import type { Row } from "@/core/catalogue/row";
import { CatalogueDamagedError } from "@/core/catalogue/types";
import type { Sha256 } from "@/core/ports";

/**
 * A segment is a folder that is written once, by a download or a compaction:
 *
 *   <n>.json   a JSON array of RUNS_PER_FILE runs, each an array of ROWS_PER_RUN rows
 *   index.bin  32-bit words: a table of contents, then shards of (code hash, entry) pairs
 *   search-*   added later, and only a cache; see search/partFiles.ts
 *
 * The table of contents has a span for each shard and then for each run. An entry is a row's number,
 * with a `numberTag` in its top byte where the code is an item's primary one.
 */
export interface Segment {
	id: number;
	rowCount: number;
	shardBits: number;
	/** The size of its rows. */
	byteCount?: number;
	/** Of the table of contents, and so of all the rest. Format 1 has none; see format1.ts. */
	digest?: number;
}

/** A segment's files. Each method rejects with CatalogueDamagedError where they fail their check. */
export interface SegmentFiles {
	shard(number: number): Promise<Int32Array>;
	row(number: number): Promise<Row>;
	run(number: number): Promise<Row[]>;
}

/** Few, since reading one row checks them all. */
export const ROWS_PER_RUN = 256;
/** Large, so that a million items are few enough files to keep open. */
export const RUNS_PER_FILE = 64;
/** A span is a start and an end, in bytes, and a digest. */
export const SPAN_WORDS = 3;
export const TAG_SHIFT = 24;
export const ROW_MASK = (1 << TAG_SHIFT) - 1;
export const CATALOGUE_FOLDER = "catalogue";

export const segmentFolder = (id: number): string => `${CATALOGUE_FOLDER}/${id}`;
export const indexPath = (id: number): string => `${segmentFolder(id)}/index.bin`;
export const runPath = (id: number, run: number): string =>
	`${segmentFolder(id)}/${Math.floor(run / RUNS_PER_FILE)}.json`;

/**
 * What its hash leaves open about a code that is a number: its length and its upper bits. Hash and tag
 * together tell which item a row holds, without reading it. It is never 0.
 */
export function numberTag(code: string, number: number): number {
	return 1 + ((((number / 2 ** 32) | 0) * 16 + code.length) % 251);
}

/** The platform hashes many times as fast as any checksum in JavaScript. */
export async function digestOf(sha256: Sha256, bytes: Uint8Array): Promise<number> {
	return parseInt((await sha256(bytes)).slice(0, 8), 16) | 0;
}

export function verify(matches: boolean): void {
	if (!matches) throw new CatalogueDamagedError();
}

export function wordsOf(bytes: Uint8Array): Int32Array {
	const aligned = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
	return new Int32Array(aligned.buffer, aligned.byteOffset, aligned.length >> 2);
}

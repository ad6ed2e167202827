import type { Pause } from "@/core/ports";
import { contentsLayout, SPAN_WORDS, shardOf, spanChecksum } from "./segmentFormat";

const PAIRS_PER_SHARD = 512;

/** What the index records of the rows of one text file. */
export interface Part {
	/** A code hash, then its row number, and so on. */
	pairs: Int32Array;
	blockSpans: Int32Array;
	textDigest: number;
}

export interface BuiltIndex {
	bytes: Uint8Array;
	shardBits: number;
}

/** Sorts the pairs into shards by counting, which keeps each shard in row order. */
export async function buildIndex(
	parts: Part[],
	rowCount: number,
	salt: number,
	pace: Pause,
): Promise<BuiltIndex> {
	const pairWords = parts.reduce((sum, part) => sum + part.pairs.length, 0);
	const shardBits = Math.max(1, Math.ceil(Math.log2(pairWords / 2 / PAIRS_PER_SHARD)));
	const layout = contentsLayout(rowCount, shardBits);
	const words = new Int32Array(layout.length + pairWords);

	const sizes = new Int32Array(1 << shardBits);
	for (const { pairs } of parts) {
		for (let at = 0; at < pairs.length; at += 2) sizes[shardOf(pairs[at], shardBits)] += 2;
		await pace();
	}
	let taken = layout.length;
	const ends = sizes.map((size) => (taken += size) - size);
	let spansAt = layout.blocks;
	for (const [number, { pairs, blockSpans, textDigest }] of parts.entries()) {
		for (let at = 0; at < pairs.length; at += 2) {
			const end = (ends[shardOf(pairs[at], shardBits)] += 2);
			words[end - 2] = pairs[at];
			words[end - 1] = pairs[at + 1];
		}
		words.set(blockSpans, spansAt);
		spansAt += blockSpans.length;
		words[layout.texts + number] = textDigest;
		await pace();
	}
	for (let shard = 0; shard < sizes.length; shard++) {
		const [start, end] = [(ends[shard] - sizes[shard]) * 4, ends[shard] * 4];
		words.set([start, end, spanChecksum(words, 0, start, end, salt)], shard * SPAN_WORDS);
		await pace();
	}

	return { bytes: new Uint8Array(words.buffer), shardBits };
}

import { otherCodesOf, type Row } from "@/core/catalogue/row";
import { codeHash, isHashedAsNumber, numberHash, plainSpelling } from "@/core/codes/codeKey";
import type { Pause, Sha256 } from "@/core/ports";
import { digestOf, numberTag, SPAN_WORDS, TAG_SHIFT } from "./format";

const PAIRS_PER_SHARD = 512;

export interface BuiltIndex {
	bytes: Uint8Array;
	shardBits: number;
	digest: number;
}

function addSpellings(pairs: number[], code: string, entry: number): void {
	pairs.push(codeHash(code), entry);
	const plain = plainSpelling(code);
	if (plain !== code) pairs.push(codeHash(plain), entry);
}

/** A code's hash, then its entry, and so on. */
export function pairsOf(rows: Row[], firstRow: number): Int32Array {
	const pairs: number[] = [];
	for (let at = 0, count = rows.length; at < count; at++) {
		const row = rows[at];
		const code = row[0];
		const number = +code;
		if (row.length > 1 && isHashedAsNumber(number))
			pairs.push(numberHash(number), (firstRow + at) | (numberTag(code, number) << TAG_SHIFT));
		else addSpellings(pairs, code, firstRow + at);
		const otherCodes = otherCodesOf(row);
		for (let other = 0; otherCodes && other < otherCodes.length; other++)
			addSpellings(pairs, otherCodes[other], firstRow + at);
	}
	return new Int32Array(pairs);
}

/** Sorts the pairs of all runs into shards by counting, which keeps each shard in row order. */
export async function buildIndex(
	runPairs: Int32Array[],
	runSpans: number[],
	sha256: Sha256,
	pace: Pause,
): Promise<BuiltIndex> {
	const pairWords = runPairs.reduce((sum, pairs) => sum + pairs.length, 0);
	const shardBits = Math.max(1, Math.ceil(Math.log2(pairWords / 2 / PAIRS_PER_SHARD)));
	const shift = 32 - shardBits;
	const contentsWords = (SPAN_WORDS << shardBits) + runSpans.length;
	const words = new Int32Array(contentsWords + pairWords);
	const bytes = new Uint8Array(words.buffer);
	words.set(runSpans, SPAN_WORDS << shardBits);

	const sizes = new Int32Array(1 << shardBits);
	for (const pairs of runPairs) {
		for (let at = pairs.length - 2; at >= 0; at -= 2) sizes[pairs[at] >>> shift] += 2;
		await pace();
	}
	let taken = contentsWords;
	const ends = sizes.map((size) => (taken += size) - size);
	for (const pairs of runPairs) {
		for (let at = 0, count = pairs.length; at < count; at += 2) {
			const hash = pairs[at];
			const end = (ends[hash >>> shift] += 2);
			words[end - 2] = hash;
			words[end - 1] = pairs[at + 1];
		}
		await pace();
	}
	for (let shard = 0; shard < sizes.length; shard++) {
		const [start, end] = [(ends[shard] - sizes[shard]) * 4, ends[shard] * 4];
		words.set([start, end, await digestOf(sha256, bytes.subarray(start, end))], shard * SPAN_WORDS);
		await pace();
	}
	return { bytes, shardBits, digest: await digestOf(sha256, bytes.subarray(0, contentsWords * 4)) };
}

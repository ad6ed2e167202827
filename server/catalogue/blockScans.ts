import { sql } from "kysely";
import { forEachInTurns, letOthersRun } from "@/server/turns";
import { ENTRY_BYTES, hashOf } from "./blocks";
import {
	BLOCK_ROWS,
	blockStart,
	type Catalogue,
	type ItemLog,
	type SeqRange,
	startsIn,
} from "./revisions";

const SIEVE_SHIFT = 15;
const HASH_STEP = 200 * BLOCK_ROWS;
const SEARCH_STEP = 50 * BLOCK_ROWS;

/** The ranges of the blocks in which the version has anything, each of up to `rows`. Others run between them. */
export async function* blockSteps(
	{ queries, companyId, lastSeq }: ItemLog,
	after: number,
	rows: number,
): AsyncGenerator<SeqRange> {
	const { list } = await queries
		.selectFrom("itemBlocks")
		.select(sql<string | null>`string_agg(cast(after_seq as text), ',')`.as("list"))
		.where(startsIn(companyId, [blockStart(after), lastSeq]))
		.where((where) => where("endsAt", "is", null).or("endsAt", ">=", lastSeq))
		.executeTakeFirstOrThrow();
	const starts = Float64Array.from(JSON.parse(`[${list ?? ""}]`)).sort();
	for (let at = 0; at < starts.length;) {
		if (at > 0) await letOthersRun();
		const start = starts[at];
		let end = start;
		for (; starts[at] === end && end < start + rows; at++) end += BLOCK_ROWS;
		yield [start, Math.min(end, lastSeq)];
	}
}

/** In order, the revisions that may have one of these codes, in any of its spellings. */
export async function seqsWithCodes(catalogue: Catalogue, codes: string[]): Promise<number[]> {
	const { queries, companyId } = catalogue;
	const [wanted, seqs] = [new Set<number>(), [] as number[]];
	if (codes.length === 0) return seqs;
	// A bit for each hash spares most entries the slower Set.
	const sieve = new Int32Array(2 ** (32 - SIEVE_SHIFT));
	await forEachInTurns(codes, (code) => {
		const hash = hashOf(code);
		wanted.add(hash);
		sieve[hash >>> SIEVE_SHIFT] |= 1 << hash;
	});
	for await (const range of blockSteps(catalogue, 0, HASH_STEP)) {
		const blocks = await queries
			.selectFrom("itemBlocks")
			.select(["afterSeq", "codeHashes"])
			.where(startsIn(companyId, range))
			.orderBy("afterSeq")
			.execute();
		for (const { afterSeq, codeHashes } of blocks) {
			const hashes = new DataView(new Uint8Array(codeHashes).buffer);
			for (let at = 0, end = hashes.byteLength; at < end; at += ENTRY_BYTES) {
				const hash = hashes.getInt32(at, true);
				if (!(sieve[hash >>> SIEVE_SHIFT] & (1 << hash)) || !wanted.has(hash)) continue;
				const seq = afterSeq + 1 + hashes.getUint16(at + 4, true);
				if (seq !== seqs.at(-1)) seqs.push(seq);
			}
		}
	}
	return seqs;
}

function placesWithWords(text: string, [first, ...others]: string[]): number[] {
	const places: number[] = [];
	for (let [place, start, at] = [0, 0, 0]; (at = text.indexOf(first, start)) >= 0; place++) {
		let end = text.indexOf("\n", start);
		for (; end >= 0 && end < at; place++) end = text.indexOf("\n", (start = end + 1));
		const line = text.slice(start, end < 0 ? undefined : end);
		if (others.every((word) => line.includes(word))) places.push(place);
		start += line.length + 1;
	}
	return places;
}

/** Block by block, the revisions after `after` whose name and codes hold all of these folded words. */
export async function* seqsWithWords(
	catalogue: Catalogue,
	words: string[],
	after: number,
): AsyncGenerator<number[]> {
	const { queries, engine, companyId } = catalogue;
	const longestFirst = [...words].sort((a, b) => b.length - a.length);
	const holdsWords = longestFirst.map((word) => engine.holdsText("searchText", word));
	for await (const range of blockSteps(catalogue, after, SEARCH_STEP)) {
		const blocks = await queries
			.selectFrom("itemBlocks")
			.select(["afterSeq", "searchText"])
			.where((where) => where.and([startsIn(companyId, range), ...holdsWords]))
			.orderBy("afterSeq")
			.execute();
		for (const { afterSeq, searchText } of blocks) {
			const seqs = placesWithWords(searchText, longestFirst).map((place) => afterSeq + 1 + place);
			yield seqs.filter((seq) => seq > after);
		}
	}
}

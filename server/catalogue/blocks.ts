import { sql, type SqlBool } from "kysely";
import { fold } from "@/contract/fold";
import { codeHash, plainSpelling } from "@/core/codes/codeKey";
import type { Queries } from "@/server/database/database";
import { forEachInTurns, letOthersRun } from "@/server/turns";
import type { Catalogue, Revision, SeqRange } from "./revisions";
import type { StoredItem } from "./storedItem";

/**
 * Each run of this many revisions has a block, with the hashes of their codes and a line of search
 * text for each. It costs a fraction of what indexes on the rows would. It only says where to look,
 * so it may name revisions that have ended or were never published.
 */
export const BLOCK_ROWS = 1000;
/** A code's hash, and its revision's place in the block. */
const ENTRY_BYTES = 6;
const BREAKS_LINE = /[\0\n]/;
const SIEVE_SHIFT = 15;
const HASH_STEP = 200 * BLOCK_ROWS;
const SEARCH_STEP = 50 * BLOCK_ROWS;

/** The seq after which the block begins that takes the next revision. */
export const blockStart = (lastSeq: number): number => lastSeq - (lastSeq % BLOCK_ROWS);

const hashOf = (code: string): number => codeHash(plainSpelling(code));

const inOneLine = (text: string): string =>
	BREAKS_LINE.test(text) ? text.split(BREAKS_LINE).join(" ") : text;

const otherCodesOf = ({ altCodes, packs }: StoredItem): string[] =>
	packs.length > 0 ? [...altCodes, ...packs.map(({ code }) => code)] : altCodes;

function codeHashesOf(afterSeq: number, revisions: Revision[]): Buffer {
	const entries: number[] = [];
	for (const { seq, code, item } of revisions) {
		const place = seq - afterSeq - 1;
		entries.push(hashOf(code), place);
		if (item) for (const other of otherCodesOf(item)) entries.push(hashOf(other), place);
	}
	const hashes = new DataView(new ArrayBuffer((entries.length / 2) * ENTRY_BYTES));
	for (let index = 0, at = 0; index < entries.length; index += 2, at += ENTRY_BYTES) {
		hashes.setInt32(at, entries[index], true);
		hashes.setUint16(at + 4, entries[index + 1], true);
	}
	return Buffer.from(hashes.buffer);
}

export function searchTextOf(afterSeq: number, revisions: Revision[]): string {
	const lines: string[] = [];
	for (const { seq, code, item } of revisions) {
		if (!item) continue;
		let line = `${inOneLine(item.description)} ${inOneLine(code)}`;
		for (const other of otherCodesOf(item)) line += ` ${inOneLine(other)}`;
		lines[seq - afterSeq - 1] = line;
	}
	return fold(lines.join("\n"));
}

export async function writeBlock(
	queries: Queries,
	companyId: string,
	afterSeq: number,
	revisions: Revision[],
): Promise<void> {
	await queries
		.insertInto("itemBlocks")
		.values({
			companyId,
			afterSeq,
			revisionCount: revisions.length,
			codeHashes: codeHashesOf(afterSeq, revisions),
			searchText: searchTextOf(afterSeq, revisions),
		})
		.onConflict((conflict) =>
			conflict.columns(["companyId", "afterSeq"]).doUpdateSet(({ ref }) => ({
				revisionCount: ref("excluded.revisionCount"),
				codeHashes: ref("excluded.codeHashes"),
				searchText: ref("excluded.searchText"),
			})),
		)
		.execute();
}

/** The ranges of the blocks in which the version has anything, each of up to `rows`. Others run between them. */
export async function* blockSteps(
	{ queries, companyId, lastSeq }: Catalogue,
	after: number,
	rows: number,
): AsyncGenerator<SeqRange> {
	const { list } = await queries
		.selectFrom("itemBlocks")
		.select(sql<string | null>`string_agg(cast(after_seq as text), ',')`.as("list"))
		.where(isInRange(companyId, [blockStart(after), lastSeq]))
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

const isInRange = (companyId: string, [after, upTo]: number[]): ReturnType<typeof sql<SqlBool>> =>
	sql`company_id = ${companyId} and after_seq >= ${after} and after_seq < ${upTo}`;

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
			.where(isInRange(companyId, range))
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
			.where((where) => where.and([isInRange(companyId, range), ...holdsWords]))
			.orderBy("afterSeq")
			.execute();
		for (const { afterSeq, searchText } of blocks) {
			const seqs = placesWithWords(searchText, longestFirst).map((place) => afterSeq + 1 + place);
			yield seqs.filter((seq) => seq > after);
		}
	}
}

import { sql, type SqlBool } from "kysely";
import { fold } from "@/contract/fold";
import { codeHash, plainSpelling } from "@/core/codes/codeKey";
import type { Queries } from "@/server/database/database";
import { forEachInTurns, stepsOf } from "@/server/turns";
import { type Catalogue, type Revision } from "./revisions";

/**
 * Each run of this many revisions has a block, with the hashes of their codes and a line of search
 * text for each. It costs a fraction of what indexes on the rows would. It only says where to look,
 * so it may name revisions that have ended or were never published.
 */
export const BLOCK_ROWS = 1000;
/** A code's hash, and its revision's place in the block. */
const ENTRY_BYTES = 6;
const HASH_STEP = 200 * BLOCK_ROWS;
const SEARCH_STEP = 50 * BLOCK_ROWS;

/** The seq after which the block begins that takes the next revision. */
export const blockStart = (lastSeq: number): number => lastSeq - (lastSeq % BLOCK_ROWS);

const hashOf = (code: string): number => codeHash(plainSpelling(code));

export async function writeBlock(
	queries: Queries,
	companyId: string,
	afterSeq: number,
	revisions: Revision[],
): Promise<void> {
	const entries: number[] = [];
	const lines: string[] = [];
	for (const { seq, code, item } of revisions) {
		const place = seq - afterSeq - 1;
		entries.push(hashOf(code), place);
		if (!item) continue;
		let line = `${item.description} ${code}`;
		const { altCodes, packs } = item;
		for (const other of packs.length > 0
			? [...altCodes, ...packs.map((pack) => pack.code)]
			: altCodes) {
			entries.push(hashOf(other), place);
			line += ` ${other}`;
		}
		lines[place] = line.replace(/[\0\n]/g, " ");
	}
	const hashes = new DataView(new ArrayBuffer((entries.length / 2) * ENTRY_BYTES));
	for (let index = 0, at = 0; index < entries.length; index += 2, at += ENTRY_BYTES) {
		hashes.setInt32(at, entries[index], true);
		hashes.setUint16(at + 4, entries[index + 1], true);
	}
	await queries
		.insertInto("itemBlocks")
		.values({
			companyId,
			afterSeq,
			revisionCount: revisions.length,
			codeHashes: Buffer.from(hashes.buffer),
			searchText: fold(lines.join("\n")),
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

const isInRange = (companyId: string, [after, upTo]: number[]): ReturnType<typeof sql<SqlBool>> =>
	sql`company_id = ${companyId} and after_seq >= ${after} and after_seq < ${upTo}`;

/** In order, the revisions that may have one of these codes, in any of its spellings. */
export async function seqsWithCodes(
	{ queries, companyId, lastSeq }: Catalogue,
	codes: string[],
): Promise<number[]> {
	const [wanted, seqs] = [new Set<number>(), [] as number[]];
	if (codes.length === 0) return seqs;
	await forEachInTurns(codes, (code) => wanted.add(hashOf(code)));
	for await (const range of stepsOf([0, lastSeq], HASH_STEP)) {
		const blocks = await queries
			.selectFrom("itemBlocks")
			.select(["afterSeq", "codeHashes"])
			.where(isInRange(companyId, range))
			.orderBy("afterSeq")
			.execute();
		for (const { afterSeq, codeHashes } of blocks) {
			const hashes = new DataView(new Uint8Array(codeHashes).buffer);
			for (let at = 0, end = hashes.byteLength; at < end; at += ENTRY_BYTES) {
				if (!wanted.has(hashes.getInt32(at, true))) continue;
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
	{ queries, engine, companyId, lastSeq }: Catalogue,
	words: string[],
	after: number,
): AsyncGenerator<number[]> {
	const longestFirst = [...words].sort((a, b) => b.length - a.length);
	const holdsWords = longestFirst.map(
		(word) => sql<SqlBool>`${sql.raw(engine.findText)}(search_text, ${word}) > 0`,
	);
	for await (const range of stepsOf([blockStart(after), lastSeq], SEARCH_STEP)) {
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

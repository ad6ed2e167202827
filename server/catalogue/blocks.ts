import { fold } from "@/contract/fold";
import { codeHash, plainSpelling } from "@/core/codes/codeKey";
import type { Queries } from "@/server/database/database";
import { BLOCK_ROWS, type Revision, RUN_ROWS, startsIn } from "./revisions";
import { lineOf, type StoredItem } from "./storedItem";

/** A code's hash, and its revision's place in the block. */
export const ENTRY_BYTES = 6;
const BREAKS_LINE = /[\0\n]/;

export const hashOf = (code: string): number => codeHash(plainSpelling(code));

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

function runsOf(afterSeq: number, revisions: Revision[]): { afterSeq: number; lines: string }[] {
	const [runs, now] = [[] as string[][], Math.floor(Date.now() / 1000)];
	for (const revision of revisions) {
		const place = revision.seq - afterSeq - 1;
		(runs[Math.floor(place / RUN_ROWS)] ??= [])[place % RUN_ROWS] = lineOf(revision, now);
	}
	return runs.flatMap((lines, at) => ({
		afterSeq: afterSeq + at * RUN_ROWS,
		lines: lines.join("\n"),
	}));
}

/**
 * Replaces a block's runs, its code hashes and its search text. Those two only say where to look, so
 * they may name revisions that have ended or were never published. It needs a transaction.
 */
export async function writeBlock(
	queries: Queries,
	companyId: string,
	afterSeq: number,
	revisions: Revision[],
): Promise<void> {
	for (const table of ["itemRuns", "itemBlocks"] as const)
		await queries
			.deleteFrom(table)
			.where(startsIn(companyId, [afterSeq, afterSeq + BLOCK_ROWS]))
			.execute();
	if (revisions.length === 0) return;
	const runs = runsOf(afterSeq, revisions).map((run) => ({ companyId, ...run }));
	await queries.insertInto("itemRuns").values(runs).execute();
	await queries
		.insertInto("itemBlocks")
		.values({
			companyId,
			afterSeq,
			revisionCount: revisions.length,
			codeHashes: codeHashesOf(afterSeq, revisions),
			searchText: searchTextOf(afterSeq, revisions),
		})
		.execute();
}

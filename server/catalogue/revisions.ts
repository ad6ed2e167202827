import { type Expression, sql, type SqlBool } from "kysely";
import type { Engine, Queries } from "@/server/database/database";
import { readLine, type StoredItem } from "./storedItem";
import type { Version } from "./versions";

/** A row of the database holds a run of this many revisions. A row for each is much slower to write. */
export const RUN_ROWS = 40;
export const BLOCK_ROWS = 1000;
/** Long work takes this many at a time, which holds SQLite's thread for a few milliseconds. */
export const BATCH_ROWS = 2 * BLOCK_ROWS;
/** Reading revisions that lie far apart takes a run for each. */
export const SCATTERED_ROWS = 500;

/** A company's revisions, as one version has them. */
export interface ItemLog extends Pick<Version, "companyId" | "lastSeq"> {
	queries: Queries;
}

export interface Catalogue extends Version, ItemLog {
	engine: Engine;
}

export interface Revision {
	seq: number;
	code: string;
	/** Null for a removal. */
	item: StoredItem | null;
}

/** Queries are bounded by one, and so cost the same whatever PostgreSQL's planner believes of the table. */
export type SeqRange = [after: number, upTo: number];

/** The seq after which the block begins that takes the next revision. */
export const blockStart = (lastSeq: number): number => lastSeq - (lastSeq % BLOCK_ROWS);

export const runStart = (lastSeq: number): number => lastSeq - (lastSeq % RUN_ROWS);

/** For runs, blocks and ends. */
export const startsIn = (companyId: string, [after, upTo]: SeqRange): Expression<SqlBool> =>
	sql`company_id = ${companyId} and after_seq >= ${after} and after_seq < ${upTo}`;

/** Read these before the runs: pruning takes a revision and its end away together. */
async function readEnded(
	{ queries, lastSeq }: ItemLog,
	isWanted: Expression<SqlBool>,
): Promise<Set<number>> {
	const ends = await queries
		.selectFrom("itemEnds")
		.select("seqs")
		.where(isWanted)
		.where("endsAt", "<", lastSeq)
		.where("kind", "=", "replaced")
		.execute();
	return new Set(JSON.parse(`[${ends.map(({ seqs }) => seqs)}]`));
}

async function readRuns(
	queries: Queries,
	isWanted: Expression<SqlBool>,
): Promise<Map<number, string>> {
	const runs = await queries
		.selectFrom("itemRuns")
		.select(["afterSeq", "lines"])
		.where(isWanted)
		.orderBy("afterSeq")
		.execute();
	return new Map(runs.map(({ afterSeq, lines }) => [afterSeq, lines]));
}

/** The revisions of a range that have not ended, as they are stored. */
export async function readLines(
	log: ItemLog,
	[after, upTo]: SeqRange,
): Promise<[seq: number, line: string][]> {
	const ended = await readEnded(log, startsIn(log.companyId, [blockStart(after), upTo]));
	const found: [number, string][] = [];
	for (const [start, lines] of await readRuns(
		log.queries,
		startsIn(log.companyId, [runStart(after), upTo]),
	)) {
		let seq = start;
		for (const line of lines.split("\n"))
			if (++seq > after && seq <= upTo && line && !ended.has(seq)) found.push([seq, line]);
	}
	return found;
}

export async function readRevisions(log: ItemLog, range: SeqRange): Promise<Revision[]> {
	return (await readLines(log, range)).map(([seq, line]) => readLine(seq, line));
}

function lineAt(lines: string, place: number): string {
	let start = 0;
	for (let skipped = 0; skipped < place; skipped++)
		if (!(start = lines.indexOf("\n", start) + 1)) return "";
	const end = lines.indexOf("\n", start);
	return lines.slice(start, end < 0 ? undefined : end);
}

/** Those of these that the version has. */
export async function revisionsAt(catalogue: Catalogue, seqs: number[]): Promise<Revision[]> {
	const { queries, engine, companyId, lastSeq } = catalogue;
	const published = seqs.filter((seq) => seq > 0 && seq <= lastSeq);
	if (published.length === 0) return [];
	const startsAt = (startOf: typeof runStart): Expression<SqlBool> =>
		sql`company_id = ${companyId} and after_seq ${engine.isAmong([...new Set(published.map((seq) => startOf(seq - 1)))])}`;
	const ended = await readEnded(catalogue, startsAt(blockStart));
	const runs = await readRuns(queries, startsAt(runStart));
	const found: Revision[] = [];
	for (const seq of published) {
		const line = lineAt(runs.get(runStart(seq - 1)) ?? "", (seq - 1) % RUN_ROWS);
		if (line && !ended.has(seq)) found.push(readLine(seq, line));
	}
	return found;
}

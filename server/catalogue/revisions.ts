import { type Expression, type ExpressionBuilder, sql, type SqlBool } from "kysely";
import type { Engine, Queries } from "@/server/database/database";
import type { Tables } from "@/server/database/tables";
import { letOthersRun } from "@/server/turns";
import { type Content, type StoredItem, storedItemOf } from "./storedItem";
import type { Version } from "./versions";

/** Long work takes this many rows at a time, which holds SQLite's thread for a few milliseconds. */
export const BATCH_ROWS = 2000;
/** Changing rows that lie far apart writes a page for each. */
export const SCATTERED_ROWS = 1000;

/** One version of a company's catalogue, with the way to its rows. */
export interface Catalogue extends Version {
	queries: Queries;
	engine: Engine;
}

export interface Revision {
	seq: number;
	code: string;
	/** Null for a removal. */
	item: StoredItem | null;
}

export type RevisionFilter = (
	where: ExpressionBuilder<Tables, "itemRevisions">,
) => Expression<SqlBool>;

/** Queries are bounded by one, and so cost the same whatever PostgreSQL's planner believes of the table. */
export type SeqRange = [after: number, upTo: number];

/** The revisions of a range that a version has, with or without its removals. */
export function inVersion(
	{ companyId, lastSeq }: Version,
	[after, upTo]: SeqRange,
	withRemovals: boolean,
): RevisionFilter {
	return () => sql`company_id = ${companyId} and seq > ${after} and seq <= ${upTo}
		and (ends_at is null or ends_at >= ${lastSeq})
		${withRemovals ? sql`` : sql`and is_removal = 0`}`;
}

/** The values of `expression`, which are JSON. Either driver takes far longer to hand over rows than one text. */
export async function selectAsList<T>(
	queries: Queries,
	expression: Expression<unknown>,
	filter: RevisionFilter,
): Promise<[seq: number, value: T][]> {
	const { list } = await queries
		.selectFrom("itemRevisions")
		.select(sql<string | null>`string_agg(seq || ',' || ${expression}, '],[')`.as("list"))
		.where(filter)
		.executeTakeFirstOrThrow();
	const pairs: [number, T][] = list === null ? [] : JSON.parse(`[[${list}]]`);
	return pairs.sort((a, b) => a[0] - b[0]);
}

export async function readRevisions(queries: Queries, filter: RevisionFilter): Promise<Revision[]> {
	const pairs = await selectAsList<Content>(queries, sql`content`, filter);
	return pairs.map(([seq, content]) => ({ seq, code: content[0], item: storedItemOf(content) }));
}

export function hasSeq({ companyId, engine }: Catalogue, seqs: number[]): Expression<SqlBool> {
	return sql`company_id = ${companyId} and seq ${engine.isAmong(seqs)}`;
}

/** Deletes, or takes the end off, every revision that `filter` finds. */
export async function sweepRevisions(
	catalogue: Catalogue,
	action: "delete" | "reopen",
	filter: RevisionFilter,
): Promise<void> {
	const { queries, companyId } = catalogue;
	const batch = queries
		.selectFrom("itemRevisions")
		.select("seq")
		.where("companyId", "=", companyId)
		.where(filter)
		.limit(SCATTERED_ROWS);
	for (let rows; (rows = await batch.execute()).length > 0; await letOthersRun()) {
		const seqs = rows.map(({ seq }) => seq);
		const isInBatch = hasSeq(catalogue, seqs);
		await (action === "delete"
			? queries.deleteFrom("itemRevisions").where(isInBatch).execute()
			: queries.updateTable("itemRevisions").set({ endsAt: null }).where(isInBatch).execute());
	}
}

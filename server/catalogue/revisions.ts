import { type Expression, type ExpressionBuilder, sql, type SqlBool } from "kysely";
import type { Queries } from "@/server/database/database";
import type { Tables } from "@/server/database/tables";
import { letOthersRun } from "@/server/turns";
import type { Version } from "./versions";

/** Long work takes this many rows at a time, which holds SQLite's thread for a few milliseconds. */
export const BATCH_ROWS = 1000;

export type RevisionFilter = (
	where: ExpressionBuilder<Tables, "itemRevisions">,
) => Expression<SqlBool>;

export type SeqRange = [after: number, upTo: number];

/** The revisions of a range that a version has, with or without its removals. */
export function inVersion(
	{ companyId, lastSeq }: Version,
	[after, upTo]: SeqRange,
	withRemovals: boolean,
): RevisionFilter {
	return () => sql`company_id = ${companyId} and seq > ${after} and seq <= ${upTo}
		and (ends_at is null or ends_at >= ${lastSeq})
		${withRemovals ? sql`` : sql`and item is not null`}`;
}

/** Cuts a range up. Bounded steps cost the same whatever PostgreSQL's planner believes of the table. */
export async function* stepsOf([after, upTo]: SeqRange, size: number): AsyncGenerator<SeqRange> {
	for (let start = after; start < upTo; start += size) {
		if (start > after) await letOthersRun();
		yield [start, Math.min(start + size, upTo)];
	}
}

/** Deletes, or takes the end off, every revision that `filter` finds. */
export async function sweepRevisions(
	queries: Queries,
	companyId: string,
	action: "delete" | "reopen",
	filter: RevisionFilter,
): Promise<void> {
	const batch = queries
		.selectFrom("itemRevisions")
		.select("seq")
		.where("companyId", "=", companyId)
		.where(filter)
		.limit(BATCH_ROWS);
	for (let rows; (rows = await batch.execute()).length > 0; await letOthersRun()) {
		// With a subquery here, PostgreSQL may join the batch to every row of a company that is new to it.
		const isInBatch = sql<SqlBool>`company_id = ${companyId} and seq in (${sql.join(rows.map(({ seq }) => seq))})`;
		await (action === "delete"
			? queries.deleteFrom("itemRevisions").where(isInBatch).execute()
			: queries.updateTable("itemRevisions").set({ endsAt: null }).where(isInBatch).execute());
	}
}

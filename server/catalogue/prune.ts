import { sql } from "kysely";
import { atomically } from "@/server/database/database";
import { letOthersRun } from "@/server/turns";
import { searchTextOf, writeBlock } from "./blocks";
import {
	BLOCK_ROWS,
	type Catalogue,
	type ItemLog,
	readRevisions,
	type SeqRange,
} from "./revisions";
import { versionBefore } from "./versions";

/** How long a download may go on after a newer version has come. */
export const DOWNLOAD_MS = 3600_000;
export const CHANGES_ALWAYS_KEPT = 10_000;
/** A block is written again for each such part of it that has ended, so that this costs what changes do. */
const BLOCK_PARTS = sql.lit(4);

const rangeOf = (afterSeq: number, { lastSeq }: ItemLog): SeqRange => [
	afterSeq,
	Math.min(afterSeq + BLOCK_ROWS, lastSeq),
];

/** How many parts of each block had ended before this version. Those with none are left out. */
async function endedParts({ queries, companyId, lastSeq }: ItemLog): Promise<Map<number, number>> {
	const { rows } = await sql<{ start: number; parts: number }>`
		select after_seq as start, cast(sum(seq_count) as integer) * ${BLOCK_PARTS} / (select revision_count from item_blocks
			where company_id = ${companyId} and after_seq = item_ends.after_seq) as parts
		from item_ends where company_id = ${companyId} and ends_at < ${lastSeq}
		group by after_seq`.execute(queries);
	return new Map(rows.flatMap(({ start, parts }) => (parts > 0 ? [[start, parts]] : [])));
}

/** Takes out of the blocks what neither `oldest` nor a later version needs. */
async function thinBlocks(latest: ItemLog, oldest: ItemLog): Promise<void> {
	const { companyId } = latest;
	for (const afterSeq of (await endedParts(oldest)).keys()) {
		await letOthersRun();
		const left = await readRevisions(oldest, rangeOf(afterSeq, latest));
		const kept = left.filter(({ seq, item }) => item || seq > oldest.lastSeq);
		await atomically(latest.queries, async (queries) => {
			await writeBlock(queries, companyId, afterSeq, kept);
			await queries
				.deleteFrom("itemEnds")
				.where((where) => where.and({ companyId, afterSeq }))
				.where("endsAt", "<", oldest.lastSeq)
				.execute();
		});
		await retireBlock(latest, afterSeq);
	}
}

async function retireBlock(latest: ItemLog, afterSeq: number): Promise<void> {
	const { queries, companyId, lastSeq } = latest;
	const left = await readRevisions(latest, rangeOf(afterSeq, latest));
	await queries
		.updateTable("itemBlocks")
		.set({ searchText: searchTextOf(afterSeq, left), endsAt: left.length > 0 ? null : lastSeq - 1 })
		.where((where) => where.and({ companyId, afterSeq }))
		.execute();
}

/** So that lists and searches needn't wade through what has ended since `before`. */
export async function retireBlocks(latest: ItemLog, before: ItemLog): Promise<void> {
	const partsBefore = await endedParts(before);
	for (const [afterSeq, parts] of await endedParts(latest)) {
		if (parts === partsBefore.get(afterSeq)) continue;
		await letOthersRun();
		await retireBlock(latest, afterSeq);
	}
}

/** Keeps the history in proportion to the catalogue. */
export async function pruneHistory(latest: Catalogue): Promise<void> {
	const { queries, companyId } = latest;
	const maybeInUse = await versionBefore(queries, { companyId, version: Date.now() - DOWNLOAD_MS });
	const toGoBackTo = await versionBefore(queries, latest);
	if (!maybeInUse || !toGoBackTo) return;
	// After more changes than there are items, a delta saves nothing.
	const worthADelta = await queries
		.selectFrom("catalogueVersions")
		.selectAll()
		.where("companyId", "=", companyId)
		.where("lastSeq", ">=", latest.lastSeq - Math.max(latest.itemCount, CHANGES_ALWAYS_KEPT))
		.orderBy("version")
		.limit(1)
		.executeTakeFirstOrThrow();
	const [{ version, lastSeq }] = [maybeInUse, toGoBackTo, worthADelta].sort(
		(a, b) => a.version - b.version,
	);
	// The versions go first: whoever still finds one after reading its rows has read them all.
	await queries
		.deleteFrom("catalogueVersions")
		.where("companyId", "=", companyId)
		.where("version", "<", version)
		.execute();
	await thinBlocks(latest, { ...latest, lastSeq });
}

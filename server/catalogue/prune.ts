import { letOthersRun, stepsOf } from "@/server/turns";
import { BLOCK_ROWS, blockStart, searchTextOf, writeBlock } from "./blocks";
import { type Catalogue, inVersion, readRevisions, sweepRevisions } from "./revisions";
import { type Version, versionBefore } from "./versions";

/** How long a download may go on after a newer version has come. */
export const DOWNLOAD_MS = 3600_000;
export const CHANGES_ALWAYS_KEPT = 10_000;
/** Blocks are written again once they name this many revisions for each that is still read. */
const MAX_BLOCK_GROWTH = 1.25;

/** Leaves in the blocks only what `oldest` and the versions after it have. */
async function thinBlocks(latest: Catalogue, oldest: Version): Promise<void> {
	const { queries, companyId } = latest;
	const blocks = await queries
		.selectFrom("itemBlocks")
		.select(["afterSeq", "revisionCount"])
		.where("companyId", "=", companyId)
		.execute();
	const { removals } = await queries
		.selectFrom("itemRevisions")
		.select((select) => select.fn.countAll<number>().as("removals"))
		.where("companyId", "=", companyId)
		.where((where) => where("isRemoval", "=", where.lit(1)))
		.executeTakeFirstOrThrow();
	const named = blocks.reduce((sum, { revisionCount }) => sum + revisionCount, 0);
	const needed = oldest.itemCount + removals + latest.lastSeq - oldest.lastSeq;
	if (named <= needed * MAX_BLOCK_GROWTH + BLOCK_ROWS) return;
	for await (const [index] of stepsOf([0, blocks.length], 1)) {
		const { afterSeq } = blocks[index];
		const isKept = inVersion(oldest, [afterSeq, afterSeq + BLOCK_ROWS], true);
		const kept = await readRevisions(queries, isKept);
		if (kept.length > 0) await writeBlock(queries, companyId, afterSeq, kept);
		else
			await queries
				.deleteFrom("itemBlocks")
				.where((where) => where.and({ companyId, afterSeq }))
				.execute();
	}
}

/** After a publication that has ended much of a block, lists and searches needn't wade through that. */
export async function retireBlocks(latest: Catalogue, endedSeqs: number[]): Promise<void> {
	const { queries, companyId } = latest;
	const counts = new Map<number, number>();
	for (const seq of endedSeqs)
		counts.set(blockStart(seq - 1), (counts.get(blockStart(seq - 1)) ?? 0) + 1);
	for (const [afterSeq, ended] of counts) {
		if (ended < BLOCK_ROWS / 4) continue;
		await letOthersRun();
		const left = await readRevisions(
			queries,
			inVersion(latest, [afterSeq, afterSeq + BLOCK_ROWS], true),
		);
		await queries
			.updateTable("itemBlocks")
			.set({
				searchText: searchTextOf(afterSeq, left),
				endsAt: left.length > 0 ? null : latest.lastSeq - 1,
			})
			.where((where) => where.and({ companyId, afterSeq }))
			.execute();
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
	await sweepRevisions(latest, "delete", (where) => where("endsAt", "<", lastSeq));
	await sweepRevisions(latest, "delete", (where) =>
		where("isRemoval", "=", where.lit(1)).and("seq", "<=", lastSeq),
	);
	await thinBlocks(latest, maybeInUse.version < toGoBackTo.version ? maybeInUse : toGoBackTo);
}

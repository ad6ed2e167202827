import type { Queries } from "@/server/database/database";
import { sweepRevisions } from "./revisions";
import type { Version } from "./versions";

/** How long a download may go on after a newer version has come. */
export const DOWNLOAD_MS = 3600_000;
export const CHANGES_ALWAYS_KEPT = 10_000;

async function oldestToKeep(queries: Queries, latest: Version): Promise<Version | undefined> {
	const versions = queries
		.selectFrom("catalogueVersions")
		.selectAll()
		.where("companyId", "=", latest.companyId)
		.limit(1);
	const maybeInUse = await versions
		.where("version", "<=", Date.now() - DOWNLOAD_MS)
		.orderBy("version", "desc")
		.executeTakeFirst();
	// After more changes than there are items, a delta saves nothing.
	const worthADelta = await versions
		.where("lastSeq", ">=", latest.lastSeq - Math.max(latest.itemCount, CHANGES_ALWAYS_KEPT))
		.orderBy("version")
		.executeTakeFirstOrThrow();
	return maybeInUse && (maybeInUse.version < worthADelta.version ? maybeInUse : worthADelta);
}

/** Keeps the history in proportion to the catalogue. */
export async function pruneHistory(queries: Queries, latest: Version): Promise<void> {
	const oldest = await oldestToKeep(queries, latest);
	if (!oldest) return;
	const { companyId, version, lastSeq } = oldest;
	// The versions go first: whoever still finds one after reading its rows has read them all.
	await queries
		.deleteFrom("catalogueVersions")
		.where("companyId", "=", companyId)
		.where("version", "<", version)
		.execute();
	await sweepRevisions(queries, companyId, "delete", (where) => where("endsAt", "<", lastSeq));
	await sweepRevisions(queries, companyId, "delete", (where) =>
		where("item", "is", null).and("seq", "<=", lastSeq),
	);
}

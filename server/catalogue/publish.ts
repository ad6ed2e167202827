import { MAX_ITEMS } from "@/contract/limits";
import { formatCount } from "@/contract/wording";
import type { Database, Queries } from "@/server/database/database";
import { withNewVersion } from "@/server/database/versions";
import { ignore, refuse } from "@/server/errors";
import { letOthersRun } from "@/server/turns";
import { Draft, type ItemChange, type ItemFields } from "./draft";
import { pruneHistory } from "./prune";
import { BATCH_ROWS, inVersion, stepsOf } from "./revisions";
import { latestVersion, type Version } from "./versions";

/** Each code's item, or null to remove it. */
export type CatalogueChange = Map<string, ItemFields | null>;

export interface Publication {
	catalogueVersion: number;
	added: number;
	changed: number;
	removed: number;
}

async function* batchesOf(change: CatalogueChange): AsyncGenerator<ItemChange[]> {
	let batch: ItemChange[] = [];
	for (const entry of change) {
		if (batch.push(entry) < BATCH_ROWS) continue;
		yield batch;
		batch = [];
		await letOthersRun();
	}
	yield batch;
}

async function* removalsOfOthers(
	queries: Queries,
	base: Version,
	kept: CatalogueChange,
): AsyncGenerator<ItemChange[]> {
	for await (const range of stepsOf([0, base.lastSeq], BATCH_ROWS)) {
		const rows = await queries
			.selectFrom("itemRevisions")
			.select("code")
			.where(inVersion(base, range, false))
			.execute();
		yield rows.filter(({ code }) => !kept.has(code)).map(({ code }) => [code, null]);
	}
}

function checkSize({ itemCount }: Draft): void {
	if (itemCount <= MAX_ITEMS) return;
	const [count, limit] = [itemCount, MAX_ITEMS].map(formatCount);
	refuse(413, `The catalogue would have ${count} items; the limit is ${limit}`);
}

function commit(database: Queries, companyId: string, draft: Draft): Promise<number> {
	return withNewVersion(database, async (queries, version) => {
		await queries
			.insertInto("catalogueVersions")
			.values({ companyId, version, lastSeq: draft.lastSeq, itemCount: draft.itemCount })
			.execute();
		// Devices learn of a new catalogue through their settings.
		await queries
			.updateTable("companies")
			.set({ catalogueVersion: version, settingsVersion: version })
			.where("id", "=", companyId)
			.execute();
		return version;
	});
}

/**
 * Writes the change in small steps, between which phones are served, and then shows all of it at
 * once. One that changes nothing makes no version. To "replace" removes the items that it lacks.
 */
export function publishCatalogue(
	database: Database,
	companyId: string,
	change: CatalogueChange,
	mode: "update" | "replace" = "update",
): Promise<Publication> {
	return database.exclusively(`catalogue ${companyId}`, async (queries) => {
		const base = await latestVersion(queries, companyId);
		const draft = new Draft(queries, database.engine, base);
		await draft.clear();
		await pruneHistory(queries, base);
		try {
			if (mode === "replace")
				for await (const batch of removalsOfOthers(queries, base, change)) await draft.add(batch);
			for await (const batch of batchesOf(change)) await draft.add(batch);
			checkSize(draft);
		} catch (error) {
			// Uploads may need the space. If this fails too, the next publication does it.
			await draft.clear().catch(ignore);
			throw error;
		}
		const isSame = draft.lastSeq === base.lastSeq;
		const catalogueVersion = isSame ? base.version : await commit(queries, companyId, draft);
		return { catalogueVersion, ...draft.counts };
	});
}

import { MAX_ITEMS } from "@/contract/limits";
import { formatCount } from "@/contract/wording";
import { record } from "@/server/accounts/history";
import type { Database, Queries } from "@/server/database/database";
import { withNewVersion } from "@/server/database/versions";
import { ignore, refuse } from "@/server/errors";
import { type CatalogueChange, Draft } from "./draft";
import { pruneHistory, retireBlocks } from "./prune";
import { openCatalogue } from "./reading";
import type { Catalogue } from "./revisions";

export interface Publication {
	catalogueVersion: number;
	added: number;
	changed: number;
	removed: number;
}

export interface Publisher {
	companyId: string;
	by: string;
	/** What the change is, such as `Imported prices.csv`. */
	what: string;
	/** Gets how much of the change is written, from 0 to 1. */
	onShare?(share: number): unknown;
	/** It runs in the transaction that shows the change. */
	alongside?(queries: Queries, catalogueVersion: number): Promise<unknown>;
}

export function formatCounts(counts: Record<string, number>): string {
	const named = Object.entries(counts).filter(([, count]) => count > 0);
	return named.map(([name, count]) => `${formatCount(count)} ${name}`).join(", ") || "no change";
}

export function checkItemCount(itemCount: number): void {
	if (itemCount <= MAX_ITEMS) return;
	const [count, limit] = [itemCount, MAX_ITEMS].map(formatCount);
	refuse(413, `The catalogue would have ${count} items; the limit is ${limit}`);
}

function commit(database: Queries, publisher: Publisher, draft: Draft): Promise<number> {
	const { companyId, by, what, alongside } = publisher;
	const summary = `${what}: ${formatCounts(draft.counts)}`;
	return withNewVersion(database, async (queries, version) => {
		await queries
			.insertInto("catalogueVersions")
			.values({ companyId, version, lastSeq: draft.lastSeq, itemCount: draft.itemCount, summary })
			.execute();
		// Devices learn of a new catalogue through their settings.
		await queries
			.updateTable("companies")
			.set({ catalogueVersion: version, settingsVersion: version })
			.where("id", "=", companyId)
			.execute();
		await record(queries, by, companyId, summary);
		await alongside?.(queries, version);
		return version;
	});
}

/**
 * Writes the change in small steps, between which phones are served, and then shows all of it at
 * once. One that changes nothing makes no version. No other publication comes between `plan` and it.
 */
export function publishCatalogue(
	database: Database,
	publisher: Publisher,
	plan: (base: Catalogue) => CatalogueChange | Promise<CatalogueChange>,
): Promise<Publication> {
	return database.exclusively(`catalogue ${publisher.companyId}`, async (queries) => {
		const base = await openCatalogue(database, publisher.companyId, queries);
		const draft = new Draft(base, publisher.onShare);
		await draft.clear();
		await pruneHistory(base);
		try {
			await draft.write(await plan(base));
			checkItemCount(draft.itemCount);
		} catch (error) {
			// Uploads may need the space. If this fails too, the next publication does it.
			await draft.clear().catch(ignore);
			throw error;
		}
		const { lastSeq, counts } = draft;
		if (lastSeq === base.lastSeq) {
			await publisher.alongside?.(queries, base.version);
			return { catalogueVersion: base.version, ...counts };
		}
		const catalogueVersion = await commit(queries, publisher, draft);
		// It is published, and without this step only slower to search.
		await retireBlocks({ ...base, lastSeq }, base).catch(ignore);
		return { catalogueVersion, ...counts };
	});
}

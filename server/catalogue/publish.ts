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

type Planner = (base: Catalogue) => CatalogueChange | Promise<CatalogueChange>;

async function publishOn(
	base: Catalogue,
	publisher: Publisher,
	plan: Planner,
): Promise<Publication> {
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
	if (draft.lastSeq > base.lastSeq)
		return { catalogueVersion: await commit(base.queries, publisher, draft), ...draft.counts };
	await publisher.alongside?.(base.queries, base.version);
	return { catalogueVersion: base.version, ...draft.counts };
}

/**
 * Writes the change in small steps, between which phones are served, and then shows all of it at
 * once. One that changes nothing makes no version. No other publication comes between `plan` and it.
 */
export async function publishCatalogue(
	database: Database,
	publisher: Publisher,
	plan: Planner,
): Promise<Publication> {
	const { companyId } = publisher;
	const onLatest = <T>(job: (latest: Catalogue) => Promise<T>): Promise<T> =>
		database.exclusively(`catalogue ${companyId}`, (queries) =>
			openCatalogue(database, companyId, queries).then(job),
		);
	const [{ lastSeq }, publication] = await onLatest(
		async (base) => [base, await publishOn(base, publisher, plan)] as const,
	);
	// It is published, and without this step only slower to search.
	await onLatest((latest) => retireBlocks(latest, { ...latest, lastSeq })).catch(ignore);
	return publication;
}

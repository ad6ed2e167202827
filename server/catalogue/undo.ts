import type { Database } from "@/server/database/database";
import { refuse } from "@/server/errors";
import { stepsOf } from "@/server/turns";
import { type Publication, publishCatalogue } from "./publish";
import { hasItem, revisionsLike } from "./reading";
import { BATCH_ROWS, readRevisions } from "./revisions";
import type { StoredItem } from "./storedItem";
import { versionBefore } from "./versions";

/** Publishes the items of the version before `version`, which has to be the latest still. */
export function undoVersion(
	database: Database,
	companyId: string,
	version: number,
	by: string,
): Promise<Publication> {
	const what = "Went back one catalogue version";
	return publishCatalogue(database, { companyId, by, what }, async (latest) => {
		const before = latest.version === version && (await versionBefore(latest.queries, latest));
		if (!before) refuse(409, "The catalogue has changed again meanwhile, so nothing was undone.");
		const touched = new Set<string>();
		for await (const range of stepsOf([before.lastSeq, latest.lastSeq], BATCH_ROWS))
			for (const { code } of await readRevisions(latest, range)) touched.add(code);
		const items: StoredItem[] = [];
		for await (const revisions of revisionsLike({ ...latest, ...before }, [...touched]))
			for (const { code, item } of revisions.filter(hasItem))
				if (touched.delete(code)) items.push(item);
		return { items, removed: [...touched] };
	});
}

import { sql } from "kysely";
import { atomically, type Queries } from "./database";

/**
 * Runs `change` in a transaction, with a version that is higher than any before it and no lower
 * than the clock, so that a restored backup repeats none. Such changes run one at a time, over all
 * servers, so what one has read still holds when it writes.
 */
export function withNewVersion<T>(
	queries: Queries,
	change: (queries: Queries, version: number) => Promise<T>,
): Promise<T> {
	return atomically(queries, async (transaction) => {
		const now = Date.now();
		const { lastVersion } = await transaction
			.updateTable("installation")
			.set({
				lastVersion: sql`case when last_version < ${now} then ${now} else last_version + 1 end`,
			})
			.returning("lastVersion")
			.executeTakeFirstOrThrow();
		return change(transaction, lastVersion);
	});
}

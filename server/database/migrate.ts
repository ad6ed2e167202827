import { sql } from "kysely";
import { atomically, type Database, type Queries } from "./database";
import { firstTables } from "./migrations/001-first-tables";
import type { InstallationKind } from "./tables";

/**
 * A released migration never changes, and `testing/pinSchema.ts` pins it. The schema's version is the
 * number of those that have run.
 */
export const MIGRATIONS = [firstTables];

const WRONG_KIND = {
	demo: "it holds the demo, which has a public password. Real use needs a database of its own.",
	live: "it holds real data, which the demo must not touch. Start it with serve.",
};

/** Null for a database that we have not made. */
export async function readInstallation(
	{ engine }: Database,
	queries: Queries,
): Promise<{ kind: InstallationKind; schemaVersion: number } | null> {
	const { rows } = await engine.hasTable("installation").execute(queries);
	if (rows.length === 0) return null;
	const found = await queries
		.selectFrom("installation")
		.select(["kind", "schemaVersion"])
		.executeTakeFirstOrThrow();
	if (found.schemaVersion > MIGRATIONS.length) {
		throw new Error(
			`it is from a newer release (schema ${found.schemaVersion}; this one knows ${MIGRATIONS.length}). Update the server.`,
		);
	}
	return found;
}

/** Creates or upgrades the schema in one transaction, or refuses and changes nothing. */
export async function migrate(database: Database, kind: InstallationKind): Promise<void> {
	await database.exclusively("migration", (locked) =>
		atomically(locked, async (queries) => {
			const found = await readInstallation(database, queries);
			if (found && found.kind !== kind) throw new Error(WRONG_KIND[found.kind]);
			const pending = MIGRATIONS.slice(found?.schemaVersion ?? 0);
			for (const statement of pending.flatMap((migration) => migration(database.engine.ddl)))
				await sql.raw(statement).execute(queries);
			const schemaVersion = MIGRATIONS.length;
			if (!found)
				await queries.insertInto("installation").values({ kind, schemaVersion }).execute();
			else if (pending.length > 0)
				await queries.updateTable("installation").set({ schemaVersion }).execute();
		}),
	);
}

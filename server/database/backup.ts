import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { sql } from "kysely";
import { makeFolder, syncToDisk } from "@/server/disk";
import type { Database } from "./database";

/** Copies SQLite's database as it was at one moment. The file appears whole or not at all. */
export async function backUp(database: Database, file: string): Promise<void> {
	if (existsSync(file)) throw new Error(`${file} is there already, and a backup replaces nothing.`);
	await makeFolder(path.dirname(file));
	const partial = `${file}.${process.pid}.partial`;
	try {
		await fs.writeFile(partial, "", { mode: 0o600 });
		await sql`vacuum into ${partial}`.execute(database);
		await sql`attach ${partial} as backup`.execute(database);
		await sql`update backup.installation set backed_up_at = ${Date.now()}`.execute(database);
		await sql`detach backup`.execute(database);
		await syncToDisk(partial);
		await fs.rename(partial, file);
		await syncToDisk(path.dirname(file));
	} finally {
		await fs.rm(partial, { force: true });
	}
}

/** Served as it is, a backup would give back all the access that was revoked after it. */
export async function refuseBackup(database: Database): Promise<void> {
	const { backedUpAt } = await database
		.selectFrom("installation")
		.select("backedUpAt")
		.executeTakeFirstOrThrow();
	if (backedUpAt !== null)
		throw new Error(
			"it is a backup. Move it out of the folder, and give it to the command restore.",
		);
}

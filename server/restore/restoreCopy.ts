import { COMMAND_LINE, record } from "@/server/accounts/history";
import type { Database, Queries } from "@/server/database/database";
import { migrate, readInstallation } from "@/server/database/migrate";
import {
	nameOfDatabase,
	type OpenDatabase,
	openExisting,
	type Storage,
	withDatabase,
} from "@/server/database/open";
import { withNewVersion } from "@/server/database/versions";
import { causeOf } from "@/server/errors";
import { type Accounts, endAllAccess, readAccounts, replaceAccounts } from "./accounts";
import { carryFiles, type FileRecord, readFileRecords } from "./files";

const KEPT = "Accounts, devices, keys and files are as they were just before the restore.";
const ENDED = `So it is not known what was revoked after the backup, and all access has been ended.
Run reset-password for the reseller, and then make new passwords, QR codes and API keys.`;

/** The database that the backup replaces. */
interface Replaced extends OpenDatabase {
	accounts: Accounts;
	files: FileRecord[];
}

function historySpan(queries: Queries): Promise<{ first: number; last: number }> {
	return queries
		.selectFrom("history")
		.select(({ fn }) => [fn.min("madeAt").as("first"), fn.max("madeAt").as("last")])
		.executeTakeFirstOrThrow();
}

/** Fails unless it went on from the backup: a new, another or an older database knows of no revocation. */
async function openReplaced(storage: Storage, backup: Database): Promise<Replaced> {
	const ofBackup = await historySpan(backup);
	const { database, close } = await openExisting(storage);
	try {
		const { first, last } = await historySpan(database);
		if (first !== ofBackup.first || last < ofBackup.last)
			throw new Error(`The backup was not taken from the database ${nameOfDatabase(storage)}.`);
		const [accounts, files] = [await readAccounts(database), await readFileRecords(database)];
		return { database, close, accounts, files };
	} catch (error) {
		await close();
		throw error;
	}
}

async function carryOver(queries: Queries, replaced: Replaced, version: number): Promise<string[]> {
	await replaceAccounts(queries, replaced.accounts, version);
	const unreadable = await carryFiles(queries, replaced.database, replaced.files);
	return [
		KEPT,
		...unreadable.map((name) => `The later file ${name} is damaged, and was left out.`),
	];
}

/**
 * Makes a copy of a backup fit to serve in place of `old`. Catalogues and companies' settings go back,
 * but no access that has ended returns. Gives lines that say what it did.
 */
export function restoreCopy(copy: Storage, old: Storage): Promise<string[]> {
	return withDatabase(copy, async (database) => {
		await migrate(database, (await readInstallation(database, database))!.kind);
		const notes = ["The backup is restored."];
		const replaced = await openReplaced(old, database).catch(
			(error) => void notes.push(causeOf(error), ENDED),
		);
		await withNewVersion(database, async (queries, settingsVersion) => {
			if (replaced) notes.push(...(await carryOver(queries, replaced, settingsVersion)));
			else await endAllAccess(queries);
			await queries.updateTable("companies").set({ settingsVersion }).execute();
			await queries.updateTable("installation").set({ backedUpAt: null }).execute();
			await record(queries, COMMAND_LINE, null, "Restored a backup");
		}).finally(replaced?.close);
		await database.engine.beforeStop?.execute(database);
		return notes;
	});
}

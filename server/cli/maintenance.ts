import { resetPassword } from "@/server/accounts/administratorAccess";
import { backUp } from "@/server/database/backup";
import { nameOfDatabase, withDatabase } from "@/server/database/open";
import { restoreCopy } from "@/server/restore/restoreCopy";
import { restoreFile } from "@/server/restore/restoreFile";
import { checkDatabaseUrl } from "./environment";
import { LIVE_FOLDER, type Options, pathAsTyped, readStorage } from "./options";

export async function backUpTo(options: Options, file: string): Promise<void> {
	const storage = readStorage(options, LIVE_FOLDER);
	if (storage.databaseUrl)
		throw new Error("DATABASE_URL is set, and this copies only SQLite's database. Use pg_dump.");
	await withDatabase(storage, (database) => backUp(database, pathAsTyped(file)));
	console.log(`The backup is in ${pathAsTyped(file)}`);
}

/** `backup` is a file, or with PostgreSQL the URL of a database that pg_restore has filled. */
export async function restoreFrom(options: Options, backup: string): Promise<void> {
	const storage = readStorage(options, LIVE_FOLDER);
	if (!storage.folder) throw new Error("--data should name the folder to restore into");
	if (!storage.databaseUrl)
		return console.log((await restoreFile(pathAsTyped(backup), storage.folder)).join("\n"));
	const copy = { folder: null, databaseUrl: checkDatabaseUrl(backup, "With PostgreSQL, BACKUP") };
	if (nameOfDatabase(copy) === nameOfDatabase(storage))
		throw new Error("DATABASE_URL should still name the old database, even if that is lost.");
	const notes = await restoreCopy(copy, storage);
	console.log([...notes, `Now set DATABASE_URL to ${nameOfDatabase(copy)}`].join("\n"));
}

export async function resetPasswordOf(options: Options, email: string): Promise<void> {
	const password = await withDatabase(readStorage(options, LIVE_FOLDER), (database) =>
		resetPassword(database, email),
	);
	console.log(`The new password is ${password}`);
}

import { resetPassword } from "@/server/accounts/administratorAccess";
import { backUp } from "@/server/database/backup";
import type { Database } from "@/server/database/database";
import { openExisting, type Storage } from "@/server/database/open";
import { LIVE_FOLDER, type Options, pathAsTyped, readStorage } from "./options";

async function withDatabase<T>(
	storage: Storage,
	job: (database: Database) => Promise<T>,
): Promise<T> {
	const { database, close } = await openExisting(storage);
	return job(database).finally(close);
}

export async function backUpTo(options: Options, file: string): Promise<void> {
	const storage = readStorage(options, LIVE_FOLDER);
	if (storage.databaseUrl)
		throw new Error("DATABASE_URL is set, and this copies only SQLite's database. Use pg_dump.");
	await withDatabase(storage, (database) => backUp(database, pathAsTyped(file)));
	console.log(`The backup is in ${pathAsTyped(file)}`);
}

export async function resetPasswordOf(options: Options, email: string): Promise<void> {
	const password = await withDatabase(readStorage(options, LIVE_FOLDER), (database) =>
		resetPassword(database, email),
	);
	console.log(`The new password is ${password}`);
}

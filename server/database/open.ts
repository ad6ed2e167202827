import { existsSync } from "node:fs";
import { makeFolder } from "@/server/disk";
import { causeOf, ignore } from "@/server/errors";
import { refuseBackup } from "./backup";
import { Database } from "./database";
import { migrate, readInstallation } from "./migrate";
import { postgresEngine } from "./postgres";
import { lockFolder, sqliteEngine, sqliteFile } from "./sqlite";
import type { InstallationKind } from "./tables";

export interface Storage {
	/** Null keeps nothing. */
	folder: string | null;
	/** PostgreSQL's. Without it, the database is SQLite's, in the folder. */
	databaseUrl?: string;
}

export interface OpenDatabase {
	database: Database;
	close(): Promise<void>;
}

/** It leaves out a URL's password. */
export function nameOfDatabase({ folder, databaseUrl }: Storage): string {
	if (!databaseUrl) return folder ? sqliteFile(folder) : "in memory, and lost at the stop";
	const { host, pathname } = new URL(databaseUrl.replace("@/", "@localhost/"));
	return `postgres://${host}${pathname}`;
}

/** One step of closing. They run in the opposite order to opening. */
type Undo = () => unknown;

function connect({ folder, databaseUrl }: Storage, undo: Undo[]): Database {
	const database = new Database(
		databaseUrl ? postgresEngine(databaseUrl) : sqliteEngine(folder && sqliteFile(folder)),
	);
	undo.push(() => database.destroy());
	return database;
}

async function openOrExplain(
	storage: Storage,
	open: (undo: Undo[]) => Promise<Database>,
): Promise<OpenDatabase> {
	const undo: Undo[] = [];
	async function close(): Promise<void> {
		for (const step of undo.splice(0).reverse()) await step();
	}
	try {
		return { database: await open(undo), close };
	} catch (error) {
		await close().catch(ignore);
		throw new Error(`The database ${nameOfDatabase(storage)} can't be used: ${causeOf(error)}`);
	}
}

export function openForServing(storage: Storage, kind: InstallationKind): Promise<OpenDatabase> {
	const { folder, databaseUrl } = storage;
	return openOrExplain(storage, async (undo) => {
		if (folder && !databaseUrl) {
			await makeFolder(folder);
			undo.push(lockFolder(folder));
		}
		const database = connect(storage, undo);
		await migrate(database, kind);
		await refuseBackup(database);
		await database.engine.afterStart?.execute(database);
		undo.push(() => database.engine.beforeStop?.execute(database));
		return database;
	});
}

/** For a command that works beside a running server. It creates and upgrades nothing. */
export function openExisting(storage: Storage): Promise<OpenDatabase> {
	const { folder, databaseUrl } = storage;
	return openOrExplain(storage, async (undo) => {
		if (!databaseUrl && !(folder && existsSync(sqliteFile(folder))))
			throw new Error("it is not there. Name the server's folder with --data DIR.");
		const database = connect(storage, undo);
		if (!(await readInstallation(database, database))) throw new Error("no server has used it.");
		return database;
	});
}

export async function withDatabase<T>(
	storage: Storage,
	job: (database: Database) => Promise<T>,
): Promise<T> {
	const { database, close } = await openExisting(storage);
	return job(database).finally(close);
}

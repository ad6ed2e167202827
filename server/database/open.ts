import fs from "node:fs";
import { causeOf, ignore } from "@/server/errors";
import { Database, type Engine } from "./database";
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

function engineOf({ folder, databaseUrl }: Storage): Engine {
	return databaseUrl ? postgresEngine(databaseUrl) : sqliteEngine(folder && sqliteFile(folder));
}

async function open(
	storage: Storage,
	lock: () => (() => void) | void,
	check: (database: Database) => Promise<void>,
): Promise<OpenDatabase> {
	let unlock: ReturnType<typeof lock>;
	let database: Database | undefined;
	const close = async (): Promise<void> => {
		await database?.destroy();
		unlock?.();
	};
	try {
		unlock = lock();
		database = new Database(engineOf(storage));
		await check(database);
		return { database, close };
	} catch (error) {
		await close().catch(ignore);
		throw new Error(`The database ${nameOfDatabase(storage)} can't be used: ${causeOf(error)}`);
	}
}

export function openForServing(storage: Storage, kind: InstallationKind): Promise<OpenDatabase> {
	const { folder, databaseUrl } = storage;
	const lock = (): (() => void) | void => {
		if (!folder || databaseUrl) return;
		fs.mkdirSync(folder, { recursive: true });
		return lockFolder(folder);
	};
	return open(storage, lock, (database) => migrate(database, kind));
}

/** For a command that works beside a running server. It creates and upgrades nothing. */
export function openExisting(storage: Storage): Promise<OpenDatabase> {
	const { folder, databaseUrl } = storage;
	const checkFile = (): void => {
		if (!databaseUrl && !(folder && fs.existsSync(sqliteFile(folder))))
			throw new Error("it is not there. Name the server's folder with --data DIR.");
	};
	return open(storage, checkFile, async (database) => {
		if (!(await readInstallation(database, database))) throw new Error("no server has used it.");
	});
}

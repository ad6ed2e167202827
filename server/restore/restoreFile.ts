import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { lockFolder, sqliteFile } from "@/server/database/sqlite";
import { makeFolder, syncToDisk } from "@/server/disk";
import { causeOf } from "@/server/errors";
import { restoreCopy } from "./restoreCopy";

/** The database goes first, so that a kill never leaves it in place without its latest changes. */
const SQLITE_SUFFIXES = ["", "-wal", "-shm", "-journal"];

async function setAside(folder: string): Promise<string[]> {
	const suffixes = SQLITE_SUFFIXES.filter((suffix) => existsSync(sqliteFile(folder) + suffix));
	if (suffixes.length === 0) return [];
	const aside = await fs.mkdtemp(path.join(folder, "replaced-"));
	for (const suffix of suffixes)
		await fs.rename(sqliteFile(folder) + suffix, sqliteFile(aside) + suffix);
	await syncToDisk(aside);
	return [`The replaced database is in ${aside}`];
}

/** Puts a backup in the place of a folder's SQLite database. Gives lines that say what it did. */
export async function restoreFile(backup: string, folder: string): Promise<string[]> {
	if (!existsSync(backup)) throw new Error(`There is no file ${backup}`);
	await makeFolder(folder);
	const work = await fs.mkdtemp(path.join(folder, "restoring-"));
	let unlock: (() => void) | undefined;
	try {
		unlock = lockFolder(folder);
		await fs.copyFile(backup, sqliteFile(work));
		await fs.chmod(sqliteFile(work), 0o600);
		const notes = await restoreCopy({ folder: work }, { folder });
		await syncToDisk(sqliteFile(work));
		notes.push(...(await setAside(folder)));
		await fs.rename(sqliteFile(work), sqliteFile(folder));
		await syncToDisk(folder);
		return notes;
	} catch (error) {
		throw new Error(`${backup} can't be restored into ${folder}: ${causeOf(error)}`);
	} finally {
		await fs.rm(work, { recursive: true });
		unlock?.();
	}
}

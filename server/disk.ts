import fs from "node:fs/promises";
import path from "node:path";

/** For a file's bytes, or for the names in a folder. */
export async function syncToDisk(entry: string): Promise<void> {
	const isFolder = (await fs.stat(entry)).isDirectory();
	// Windows can't sync a folder, and journals its names instead.
	if (isFolder && process.platform === "win32") return;
	const handle = await fs.open(entry, isFolder ? "r" : "r+");
	await handle.sync().finally(() => handle.close());
}

/** Makes the folder and those above it, so that a power cut keeps them. */
export async function makeFolder(folder: string): Promise<void> {
	const first = await fs.mkdir(folder, { recursive: true });
	for (let made = folder; first && made.length >= first.length; made = path.dirname(made))
		await syncToDisk(path.dirname(made));
}

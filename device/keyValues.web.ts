import { type DBSchema, type IDBPDatabase, type IDBPTransaction, openDB } from "idb";
import type { KeyValueStore } from "@/core/ports";
import { explainFullStorage } from "./fullStorage";

/** What format 1 kept in localStorage. */
const FORMAT_1_KEY = /^(account$|preferences$|pin$|catalogue|session:|log:)/;

interface Tables extends DBSchema {
	values: { key: string; value: string };
	/** The keys that have come from localStorage. */
	moved: { key: string; value: true };
}

type Database = IDBPDatabase<Tables>;
type Writing = IDBPTransaction<Tables, ("values" | "moved")[], "readwrite">;

/** Resolves once the change is on disk. By default a browser says so before it is. */
async function write(
	database: Database,
	change: (writing: Writing) => Promise<unknown>,
): Promise<void> {
	const writing = database.transaction(["values", "moved"], "readwrite", { durability: "strict" });
	await Promise.all([change(writing), writing.done]).catch(explainFullStorage);
}

/** A kill can bring back what was removed from localStorage, so no key is moved twice. */
async function moveLocalStorage(database: Database): Promise<void> {
	const entries = Object.entries<string>(localStorage).filter(([key]) => FORMAT_1_KEY.test(key));
	if (entries.length === 0) return;
	await write(database, async (writing) => {
		const [values, moved] = [writing.objectStore("values"), writing.objectStore("moved")];
		const known = new Set([...(await values.getAllKeys()), ...(await moved.getAllKeys())]);
		await Promise.all(
			entries.flatMap(([key, value]) =>
				known.has(key) ? [] : [values.put(value, key), moved.put(true, key)],
			),
		);
	});
	for (const [key] of entries) localStorage.removeItem(key);
}

let connection: Promise<Database> | null = null;

async function connect(): Promise<Database> {
	try {
		const database = await openDB<Tables>("store-inventory", 1, {
			upgrade(created) {
				created.createObjectStore("values");
				created.createObjectStore("moved");
			},
			// Safari ends the connection of a page that has been in the background.
			terminated: () => (connection = null),
		});
		await moveLocalStorage(database);
		return database;
	} catch (error) {
		connection = null;
		throw error;
	}
}

const opened = (): Promise<Database> => (connection ??= connect());

export const keyValues: KeyValueStore = {
	get: async (key) => (await (await opened()).get("values", key)) ?? null,
	set: async (key, value) =>
		write(await opened(), async (writing) => writing.objectStore("values").put(value, key)),
	remove: async (key) =>
		write(await opened(), async (writing) => writing.objectStore("values").delete(key)),
	keys: async () => (await opened()).getAllKeys("values"),
};

export async function askForLastingStorage(): Promise<boolean> {
	return navigator.storage.persist();
}

import { logFailureOf } from "./failures";
import type { KeyValueStore } from "./ports";

/** The version of everything that the app stores. Raise it only together with a migration. */
export const STORED_FORMAT = 2;
export const READING_STORED_DATA = "Reading stored data";
const SET_ASIDE_PREFIX = "unreadable:";

export class NewerFormatError extends Error {
	constructor(format: number) {
		super(
			`This device holds data from a newer version of the app (format ${format}). Update the app.`,
		);
	}
}

/** Gives today's shape of a value of any format, and throws if it has none. */
export type StoredReader<T> = (value: unknown, format: number) => T;

export function wrapStoredJson(json: string): string {
	return `{"format":${STORED_FORMAT},"value":${json}}`;
}

export function wrapStored(value: unknown): string {
	return wrapStoredJson(JSON.stringify(value));
}

export function unwrapStored<T>(text: string, read: StoredReader<T>): T {
	const { format, value } = JSON.parse(text) as { format: number; value: unknown };
	if (format > STORED_FORMAT) throw new NewerFormatError(format);
	return read(value, format);
}

/** Keeps a copy that nothing overwrites or removes. Tells whether this damage is new. */
async function setAside(store: KeyValueStore, key: string, text: string): Promise<boolean> {
	for (let number = 1; ; number++) {
		const asideKey = `${SET_ASIDE_PREFIX}${number}:${key}`;
		const kept = await store.get(asideKey);
		if (kept === text) return false;
		if (kept === null) return store.set(asideKey, text).then(() => true);
	}
}

/** Null if there is no value, or none that can be read. That one is set aside and reported. */
export async function loadStored<T>(
	store: KeyValueStore,
	key: string,
	read: StoredReader<T>,
): Promise<T | null> {
	let text: string | null = null;
	try {
		// A fault that passes must not be taken for damage.
		text = await store.get(key).catch(() => store.get(key));
		return text === null ? null : unwrapStored(text, read);
	} catch (error) {
		if (error instanceof NewerFormatError) throw error;
		// The error itself may quote the value, and so a token.
		if (await setAside(store, key, text ?? "").catch(() => true))
			logFailureOf(READING_STORED_DATA)(`“${key}” is damaged, and was set aside`);
		return null;
	}
}

export function saveStored(store: KeyValueStore, key: string, value: unknown): Promise<void> {
	return store.set(key, wrapStored(value));
}

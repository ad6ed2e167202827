import type { KeyValueStore } from "./ports";

/** The version of everything that the app stores. Raise it only together with a migration. */
export const STORED_FORMAT = 2;

export class NewerFormatError extends Error {
	constructor(format: number) {
		super(
			`This device holds data from a newer version of the app (format ${format}). Update the app.`,
		);
	}
}

export function wrapStoredJson(json: string): string {
	return `{"format":${STORED_FORMAT},"value":${json}}`;
}

export function wrapStored(value: unknown): string {
	return wrapStoredJson(JSON.stringify(value));
}

export function unwrapStored<T>(text: string): T {
	const { format, value } = JSON.parse(text) as { format: number; value: T };
	if (format > STORED_FORMAT) throw new NewerFormatError(format);
	return value;
}

export async function loadStored<T>(store: KeyValueStore, key: string): Promise<T | null> {
	const text = await store.get(key);
	return text === null ? null : unwrapStored<T>(text);
}

export function saveStored(store: KeyValueStore, key: string, value: unknown): Promise<void> {
	return store.set(key, wrapStored(value));
}

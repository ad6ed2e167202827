import type { Item } from "./item";

export interface CatalogueInfo {
	companyId: string;
	version: number;
	itemCount: number;
	/** When the server last confirmed this version, in milliseconds since 1970. */
	refreshedAt: number;
}

/** Fetches the body of one catalogue page, as it came. Rejects with UnreachableError when offline. */
export type PageSource = (since: number, page: number) => Promise<Uint8Array>;

export interface RefreshProgress {
	pagesDone: number;
	pageCount: number;
}

export interface RefreshResult {
	/** The catalogue was replaced, not amended. */
	full: boolean;
	changed: number;
	removed: number;
	skipped: number;
	firstSkipCause: string | null;
}

/** A stored file is not what was written. The next refresh downloads everything again. */
export class CatalogueDamagedError extends Error {}

export interface Catalogue {
	/** Null until the first download is complete. */
	info(): CatalogueInfo | null;
	/** Every item with a primary, alternative or pack code that has the same `codeKey` as `code`. */
	lookUp(code: string): Promise<Item[]>;
	/** Items with every word of `query` in their description, or `query` in one of their codes. */
	search(query: string, limit: number, signal?: AbortSignal): Promise<Item[]>;
	/** Swaps in the server's catalogue, or rejects and leaves the old one whole. */
	refresh(
		companyId: string,
		source: PageSource,
		onProgress?: (progress: RefreshProgress) => void,
	): Promise<RefreshResult>;
	/** Forgets the catalogue, and makes a refresh that is under way reject. */
	wipe(): Promise<void>;
}

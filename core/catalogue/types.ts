import type { Clock, FileStore, KeyValueStore, Pause, Sha256 } from "@/core/ports";

export interface CataloguePorts {
	files: FileStore;
	keyValues: KeyValueStore;
	sha256: Sha256;
	clock: Clock;
	pause: Pause;
}

export interface CatalogueInfo {
	companyId: string;
	version: number;
	/** When the server last confirmed this version. */
	refreshedAt: number;
	/** A stored file failed its check, so the next refresh downloads everything. */
	damaged: boolean;
}

/** Fetches the body of one catalogue page. */
export type PageSource = (since: number, page: number) => Promise<string>;

export interface RefreshProgress {
	pagesDone: number;
	/** Null when the server doesn't say. */
	pageCount: number | null;
}

export interface RefreshResult {
	/** The catalogue was replaced, not amended. */
	full: boolean;
	changed: number;
	removed: number;
	skipped: number;
	firstSkipCause: string | null;
}

export class CatalogueDamagedError extends Error {
	constructor() {
		super("The catalogue on this device is damaged and will be downloaded again");
	}
}

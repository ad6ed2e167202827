import type { Clock, FileStore, KeyValueStore, Pause, Sha256, Sleep } from "@/core/ports";
import type { Flaws } from "./download/flaws";

export interface CataloguePorts {
	files: FileStore;
	keyValues: KeyValueStore;
	sha256: Sha256;
	clock: Clock;
	pause: Pause;
	sleep: Sleep;
}

export interface CatalogueInfo {
	companyId: string;
	version: number;
	/** When the server last confirmed this version. */
	refreshedAt: number;
	/** A stored file failed its check, so the next refresh downloads everything. */
	damaged: boolean;
	/** The server has gone back to an earlier version, or a supervisor has asked for it. */
	needsFullDownload?: boolean;
}

/** Fetches the body of one catalogue page, from the version `at` if the server can. */
export type PageSource = (since: number, page: number, at?: number) => Promise<string>;

export interface RefreshProgress {
	pagesDone: number;
	/** Null when the server doesn't say. */
	pageCount: number | null;
	/** Why the next page is being asked for again. */
	retryCause?: string;
}

export interface RefreshOptions {
	/** Ends the waits between tries. The source has to give up by itself. */
	signal?: AbortSignal;
	onProgress?(progress: RefreshProgress): void;
}

export interface RefreshResult {
	/** The catalogue was replaced, not amended. */
	full: boolean;
	added: number;
	changed: number;
	removed: number;
	flaws: Flaws;
}

export class CatalogueDamagedError extends Error {
	constructor() {
		super("The catalogue on this device is damaged and will be downloaded again");
	}
}

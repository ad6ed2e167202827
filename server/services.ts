import type { Authorise } from "./api/authorise";
import type { CataloguePages } from "./catalogue/pages";
import type { Database } from "./database/database";
import type { Call } from "./http";
import type { Log } from "./log";

/** What routes are given. */
export interface Services {
	database: Database;
	authorise: Authorise;
	pages: CataloguePages;
	log: Log;
	onUpload(): void;
	/** The caller's own, also behind a proxy. */
	addressOf(call: Call): string;
}

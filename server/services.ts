import type { Authorise } from "./api/authorise";
import type { CataloguePages } from "./catalogue/pages";
import type { Database } from "./database/database";
import type { Call } from "./http";
import type { AttendedImports } from "./import/attended";
import type { Log } from "./log";

/** What routes are given. */
export interface Services {
	database: Database;
	authorise: Authorise;
	pages: CataloguePages;
	imports: AttendedImports;
	log: Log;
	publicUrl: string | undefined;
	onUpload(): void;
	/** The caller's own, also behind a proxy. */
	addressOf(call: Call): string;
}

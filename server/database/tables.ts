import type { Generated } from "kysely";

export type InstallationKind = "demo" | "live";
export type ImportState = "working" | "waiting" | "published" | "refused" | "discarded";
export type Role = "reseller" | "company";

/** Times are milliseconds since 1970. A hash is of a secret that is stored nowhere. */
export interface Tables {
	/** One row. Every release reads `kind` and `schemaVersion` first, so those two never change. */
	installation: {
		kind: InstallationKind;
		schemaVersion: number;
		/** Set only in a backup, until it is restored. */
		backedUpAt: number | null;
		/** The highest settings or catalogue version given out. */
		lastVersion: Generated<number>;
		latestAppVersion: Generated<string>;
		minAppVersion: Generated<string>;
	};
	companies: {
		id: string;
		name: string;
		exportPath: string;
		/** JSON. */
		captureTypes: string;
		/** JSON. */
		weightRules: string;
		catalogueVersion: number;
		settingsVersion: number;
	};
	devices: {
		id: string;
		companyId: string;
		label: string;
		pinHash: string;
		licenceValidUntil: string;
		/** JSON, or null for all that the company has enabled. */
		captureTypeIds: string | null;
		email: string | null;
		passwordHash: string | null;
		qrHash: string | null;
		revokedAt: number | null;
		lastSeenAt: number | null;
		/** These two are what one of its phones last reported. */
		appVersion: string | null;
		heldCatalogueVersion: number | null;
		settingsVersion: number;
	};
	formerCompanies: { deviceId: string; companyId: string };
	/** One for each phone that is signed in. */
	signIns: {
		refreshHash: string;
		deviceId: string;
		method: "password" | "qr";
		/** The download under way, for a phone whose later pages don't name its version. */
		downloadSince: number | null;
		downloadAt: number | null;
	};
	accessTokens: { hash: string; refreshHash: string; expiresAt: number };
	administrators: { id: string; email: string; passwordHash: string; role: Role };
	administratorCompanies: { administratorId: string; companyId: string };
	administratorTokens: { hash: string; administratorId: string; expiresAt: number };
	setUpLinks: { hash: string; expiresAt: number };
	apiKeys: { id: string; companyId: string; label: string; hash: string; createdAt: number };
	passwordTries: { key: string; tries: number; expiresAt: number };
	/** A version is the revisions up to `lastSeq` that had not ended before it. */
	catalogueVersions: {
		companyId: string;
		version: number;
		lastSeq: number;
		itemCount: number;
		summary: string | null;
	};
	/** Each line is a revision (see `catalogue/storedItem.ts`), or empty once that is pruned. */
	itemRuns: { companyId: string; afterSeq: number; lines: string };
	/** What one publication did to one block. Those revisions can go once no earlier version is kept. */
	itemEnds: {
		companyId: string;
		afterSeq: number;
		/** The `lastSeq` of the version before it. */
		endsAt: number;
		/** Revisions that it ended, or its own removals, which only deltas need. */
		kind: "replaced" | "removals";
		seqCount: number;
		/** Between commas. */
		seqs: string;
	};
	/** See `catalogue/blocks.ts`. */
	itemBlocks: {
		companyId: string;
		afterSeq: number;
		/** No version with a higher `lastSeq` has any of its revisions. */
		endsAt: number | null;
		revisionCount: number;
		codeHashes: Uint8Array;
		searchText: string;
	};
	imports: {
		id: Generated<number>;
		companyId: string;
		fileName: string;
		fileSize: number;
		author: string;
		createdAt: number;
		state: ImportState;
		/** Counts the readings of its file, so that a page or a server that is behind changes nothing. */
		run: number;
		/** The server that works on it keeps raising this. */
		beatAt: number;
		/** These three are JSON. */
		progress: string;
		choices: string;
		outcome: string;
	};
	/** The uploaded file while it waits, and the rejected rows as JSON. */
	importParts: { importId: number; kind: "file" | "rejected"; part: number; bytes: Uint8Array };
	/** JSON: the columns of the files that the company has imported, the latest first. */
	importLayouts: { companyId: string; layouts: string };
	history: {
		id: Generated<number>;
		madeAt: number;
		author: string;
		companyId: string | null;
		what: string;
	};
	files: {
		id: Generated<number>;
		companyId: string;
		name: string;
		deviceId: string;
		size: number;
		checksum: string;
		receivedAt: number;
		sessionId: string | null;
		captureType: string | null;
		reference: string | null;
		notCounted: number | null;
		importedAt: number | null;
	};
	/** Apart from `files`, since SQLite rewrites a whole row to change one column. */
	fileContents: { fileId: number; bytes: Uint8Array };
	/** The devices that have sent these very bytes, and so may ask about them. */
	fileSenders: { fileId: number; deviceId: string };
	/** The files that are not yet at their export path. */
	handOvers: {
		fileId: number;
		dueAt: number;
		attempts: number;
		/** Names the staged copy, once there is one. */
		ticket: string | null;
	};
}

import type { Generated } from "kysely";

export type InstallationKind = "demo" | "live";
export type Role = "reseller" | "company";

/** Times are milliseconds since 1970. A hash is of a secret that is stored nowhere. */
export interface Tables {
	/** One row. Every release reads `kind` and `schemaVersion` first, so those two never change. */
	installation: {
		kind: InstallationKind;
		schemaVersion: number;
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
	catalogueVersions: { companyId: string; version: number; lastSeq: number; itemCount: number };
	itemRevisions: {
		companyId: string;
		seq: number;
		code: string;
		/** JSON as the phones get it, or null for a removal. */
		item: string | null;
		/** The `lastSeq` of the last version that has this revision; null while none has replaced it. */
		endsAt: number | null;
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

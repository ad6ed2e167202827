import DataLoader from "dataloader";
import { sql } from "kysely";
import type { Queries } from "@/server/database/database";
import type { Role } from "@/server/database/tables";
import { refuse } from "@/server/errors";
import { SECRET_PREFIXES, sha256 } from "./secrets";

const MAX_TOKENS_PER_QUERY = 16;

/** It has all that a poll or a catalogue page needs, so that either costs one query. */
export interface DeviceCaller {
	kind: "device";
	deviceId: string;
	companyId: string;
	refreshHash: string;
	settingsVersion: number;
	catalogueVersion: number;
	downloadSince: number | null;
	downloadAt: number | null;
	appVersion: string | null;
	heldCatalogueVersion: number | null;
}

export interface AdministratorCaller {
	kind: "administrator";
	id: string;
	email: string;
	role: Role;
	companyIds: string[];
	tokenHash: string;
}

export interface KeyCaller {
	kind: "apiKey";
	label: string;
	companyId: string;
}

export type Caller = DeviceCaller | AdministratorCaller | KeyCaller;

/** As the history names them. */
export const nameOf = (caller: AdministratorCaller | KeyCaller): string =>
	caller.kind === "apiKey" ? `the API key "${caller.label}"` : caller.email;

/** For a query that joins devices and companies. Both take their versions from one counter. */
export const DEVICE_SETTINGS_VERSION =
	sql<number>`case when devices.settings_version > companies.settings_version
	then devices.settings_version else companies.settings_version end`.as("settingsVersion");

async function findDevices(
	queries: Queries,
	hashes: readonly string[],
): Promise<(DeviceCaller | undefined)[]> {
	const rows = await queries
		.selectFrom("accessTokens")
		.innerJoin("signIns", "signIns.refreshHash", "accessTokens.refreshHash")
		.innerJoin("devices", "devices.id", "signIns.deviceId")
		.innerJoin("companies", "companies.id", "devices.companyId")
		.select(["hash", "deviceId", "companyId", "signIns.refreshHash", "downloadSince", "downloadAt"])
		.select(["appVersion", "heldCatalogueVersion", "catalogueVersion", DEVICE_SETTINGS_VERSION])
		.where("hash", "in", hashes)
		.where("expiresAt", ">", Date.now())
		.execute();
	const found = new Map(
		rows.map(({ hash, ...row }) => [hash, { kind: "device", ...row } as const]),
	);
	return hashes.map((hash) => found.get(hash));
}

async function findAdministrator(
	queries: Queries,
	hash: string,
): Promise<AdministratorCaller | undefined> {
	const rows = await queries
		.selectFrom("administratorTokens as tokens")
		.innerJoin("administrators", "administrators.id", "tokens.administratorId")
		.leftJoin("administratorCompanies as own", "own.administratorId", "administrators.id")
		.select(["id", "email", "role", "companyId"])
		.where("hash", "=", hash)
		.where("expiresAt", ">", Date.now())
		.execute();
	if (rows.length === 0) return undefined;
	const [{ id, email, role }] = rows;
	const companyIds = rows.flatMap(({ companyId }) => companyId ?? []);
	return { kind: "administrator", id, email, role, companyIds, tokenHash: hash };
}

async function findKey(queries: Queries, hash: string): Promise<KeyCaller | undefined> {
	const found = await queries
		.selectFrom("apiKeys")
		.select(["companyId", "label"])
		.where("hash", "=", hash)
		.executeTakeFirst();
	return found && { kind: "apiKey", ...found };
}

/**
 * Every call is checked by a query that starts after it came, so a revocation holds at once on every
 * server. The phones' calls that come together share that query.
 */
export function identifier(
	queries: Queries,
	waitForTurn: () => Promise<void>,
): (token: string) => Promise<Caller> {
	const devices = new DataLoader((hashes: readonly string[]) => findDevices(queries, hashes), {
		cache: false,
		maxBatchSize: MAX_TOKENS_PER_QUERY,
		batchScheduleFn: (run) => void waitForTurn().then(run),
	});
	const finders: [prefix: string, (hash: string) => Promise<Caller | undefined>][] = [
		[SECRET_PREFIXES.access, (hash) => devices.load(hash)],
		[SECRET_PREFIXES.administrator, (hash) => findAdministrator(queries, hash)],
		[SECRET_PREFIXES.apiKey, (hash) => findKey(queries, hash)],
	];
	return async (token) => {
		const find = finders.find(([prefix]) => token.startsWith(prefix))?.[1];
		const caller = await find?.(sha256(token));
		return caller ?? refuse(401, "The token is missing, has expired or was revoked");
	};
}

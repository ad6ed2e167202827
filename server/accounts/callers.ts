import { sql } from "kysely";
import type { Queries } from "@/server/database/database";
import type { Role } from "@/server/database/tables";
import { refuse } from "@/server/errors";
import { SECRET_PREFIXES, sha256 } from "./secrets";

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
	companyId: string;
}

export type Caller = DeviceCaller | AdministratorCaller | KeyCaller;

/** For a query that joins devices and companies. Both take their versions from one counter. */
export const DEVICE_SETTINGS_VERSION =
	sql<number>`case when devices.settings_version > companies.settings_version
	then devices.settings_version else companies.settings_version end`.as("settingsVersion");

async function findDevice(queries: Queries, hash: string): Promise<DeviceCaller | undefined> {
	const found = await queries
		.selectFrom("accessTokens")
		.innerJoin("signIns", "signIns.refreshHash", "accessTokens.refreshHash")
		.innerJoin("devices", "devices.id", "signIns.deviceId")
		.innerJoin("companies", "companies.id", "devices.companyId")
		.select(["deviceId", "companyId", "signIns.refreshHash", "downloadSince", "downloadAt"])
		.select(["catalogueVersion", DEVICE_SETTINGS_VERSION])
		.where("hash", "=", hash)
		.where("expiresAt", ">", Date.now())
		.executeTakeFirst();
	return found && { kind: "device", ...found };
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
		.select("companyId")
		.where("hash", "=", hash)
		.executeTakeFirst();
	return found && { kind: "apiKey", ...found };
}

const FINDERS = [
	[SECRET_PREFIXES.access, findDevice],
	[SECRET_PREFIXES.administrator, findAdministrator],
	[SECRET_PREFIXES.apiKey, findKey],
] as const;

/** It asks the database every time, so that a revocation holds at once on every server. */
export async function identify(queries: Queries, token: string): Promise<Caller> {
	const find = FINDERS.find(([prefix]) => token.startsWith(prefix))?.[1];
	const caller = await find?.(queries, sha256(token));
	return caller ?? refuse(401, "The token is missing, has expired or was revoked");
}

import { randomBytes } from "node:crypto";
import type { Selectable } from "kysely";
import { NO_CREDENTIALS } from "@/server/accounts/devices";
import { hashPassword } from "@/server/accounts/passwords";
import type { Queries } from "@/server/database/database";
import type { Tables } from "@/server/database/tables";

/** Each row gives someone access. A table stands after those that it refers to. */
const GRANTS = [
	"administrators",
	"administratorCompanies",
	"administratorTokens",
	"setUpLinks",
	"apiKeys",
	"formerCompanies",
	"signIns",
	"accessTokens",
] as const;
const TABLES = ["companies", "devices", "history", ...GRANTS] as const;

export type Accounts = { [Table in (typeof TABLES)[number]]: Selectable<Tables[Table]>[] };

export async function readAccounts(queries: Queries): Promise<Accounts> {
	const accounts: Record<string, unknown[]> = {};
	for (const table of TABLES)
		accounts[table] = await queries.selectFrom(table).selectAll().execute();
	return accounts as Accounts;
}

/** A company that is newer than the backup keeps its settings, and has no items. */
async function addCompany(
	queries: Queries,
	company: Tables["companies"],
	version: number,
): Promise<void> {
	const added = await queries
		.insertInto("companies")
		.values({ ...company, catalogueVersion: version })
		.onConflict((conflict) => conflict.doNothing())
		.returning("id")
		.executeTakeFirst();
	if (!added) return;
	await queries
		.insertInto("catalogueVersions")
		.values({ companyId: company.id, version, lastSeq: 0, itemCount: 0 })
		.execute();
}

export async function replaceAccounts(
	queries: Queries,
	accounts: Accounts,
	version: number,
): Promise<void> {
	for (const company of accounts.companies) await addCompany(queries, company, version);
	// An email may have passed from one device to another.
	await queries.updateTable("devices").set(NO_CREDENTIALS).execute();
	for (const device of accounts.devices)
		await queries
			.insertInto("devices")
			.values(device)
			.onConflict((conflict) => conflict.column("id").doUpdateSet(device))
			.execute();
	for (const table of GRANTS) {
		await queries.deleteFrom(table).execute();
		for (const row of accounts[table]) await queries.insertInto(table).values(row).execute();
	}
	await queries.deleteFrom("history").execute();
	for (const { id, ...entry } of accounts.history.sort((a, b) => a.id - b.id))
		await queries.insertInto("history").values(entry).execute();
}

/** Devices and administrators stay, so that each needs only a new QR code or password. */
export async function endAllAccess(queries: Queries): Promise<void> {
	const passwordHash = await hashPassword(randomBytes(20).toString("hex"));
	await queries.updateTable("administrators").set({ passwordHash }).execute();
	await queries.updateTable("devices").set(NO_CREDENTIALS).execute();
	for (const table of ["administratorTokens", "setUpLinks", "apiKeys", "signIns"] as const)
		await queries.deleteFrom(table).execute();
}

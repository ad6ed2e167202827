import type { Login } from "@/contract/accounts";
import type { Queries } from "@/server/database/database";
import { refuse } from "@/server/errors";
import { createAdministrator, hasReseller } from "./administrators";
import { newSecret, sha256 } from "./secrets";

export const SET_UP_LINK_MS = 24 * 3600_000;

/** Null once there is a reseller. Earlier links stay good, since another server may have printed one. */
export async function newSetUpToken(queries: Queries): Promise<string | null> {
	if (await hasReseller(queries)) return null;
	const { secret, hash } = newSecret("setUp");
	await queries
		.insertInto("setUpLinks")
		.values({ hash, expiresAt: Date.now() + SET_UP_LINK_MS })
		.execute();
	return secret;
}

export async function checkSetUpToken(queries: Queries, token: string): Promise<void> {
	if (await hasReseller(queries)) refuse(410, "This server is set up already.");
	const link = await queries
		.selectFrom("setUpLinks")
		.select("hash")
		.where("hash", "=", sha256(token))
		.where("expiresAt", ">", Date.now())
		.executeTakeFirst();
	if (!link)
		refuse(403, "This link is wrong or has expired. Restart the server, and it prints a new one.");
}

/** Makes the first reseller, and ends every link. */
export async function setUp(database: Queries, token: string, login: Login): Promise<void> {
	const reseller = { ...login, role: "reseller" as const, companyIds: [] };
	await createAdministrator(database, reseller, login.email, async (queries) => {
		await checkSetUpToken(queries, token);
		await queries.deleteFrom("setUpLinks").execute();
	});
}

import { z } from "zod";
import { atomically, type Queries } from "@/server/database/database";
import { refuse } from "@/server/errors";
import { isoTime, nameSchema } from "@/server/inputs";
import { record } from "./history";
import { newId, newSecret } from "./secrets";

export const newKeySchema = z.strictObject({ label: nameSchema });

export interface ApiKey {
	id: string;
	label: string;
	createdAt: string | null;
}

export async function listKeys(queries: Queries, companyId: string): Promise<ApiKey[]> {
	const rows = await queries
		.selectFrom("apiKeys")
		.select(["id", "label", "createdAt"])
		.where("companyId", "=", companyId)
		.orderBy("createdAt")
		.execute();
	return rows.map((row) => ({ ...row, createdAt: isoTime(row.createdAt) }));
}

/** The key itself is given only here. */
export function createKey(
	database: Queries,
	companyId: string,
	{ label }: z.infer<typeof newKeySchema>,
	by: string,
): Promise<ApiKey & { key: string }> {
	const { secret, hash } = newSecret("apiKey");
	const [id, createdAt] = [newId(), Date.now()];
	return atomically(database, async (queries) => {
		await queries.insertInto("apiKeys").values({ id, companyId, label, hash, createdAt }).execute();
		await record(queries, by, companyId, `Made the API key "${label}"`);
		return { id, label, createdAt: isoTime(createdAt), key: secret };
	});
}

export function revokeKey(
	database: Queries,
	companyId: string,
	id: string,
	by: string,
): Promise<void> {
	return atomically(database, async (queries) => {
		const revoked = await queries
			.deleteFrom("apiKeys")
			.where((where) => where.and({ id, companyId }))
			.returning("label")
			.executeTakeFirst();
		if (!revoked) refuse(404, "This company has no such key");
		await record(queries, by, companyId, `Revoked the API key "${revoked.label}"`);
	});
}

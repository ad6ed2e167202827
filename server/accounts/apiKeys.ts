import { z } from "zod";
import type { Queries } from "@/server/database/database";
import { refuse } from "@/server/errors";
import { isoTime, nameSchema } from "@/server/inputs";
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
export async function createKey(
	queries: Queries,
	companyId: string,
	{ label }: z.infer<typeof newKeySchema>,
): Promise<ApiKey & { key: string }> {
	const { secret, hash } = newSecret("apiKey");
	const [id, createdAt] = [newId(), Date.now()];
	await queries.insertInto("apiKeys").values({ id, companyId, label, hash, createdAt }).execute();
	return { id, label, createdAt: isoTime(createdAt), key: secret };
}

export async function revokeKey(queries: Queries, companyId: string, id: string): Promise<void> {
	const revoked = await queries
		.deleteFrom("apiKeys")
		.where((where) => where.and({ id, companyId }))
		.returning("id")
		.executeTakeFirst();
	if (!revoked) refuse(404, "This company has no such key");
}

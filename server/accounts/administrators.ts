import { z } from "zod";
import type { Queries } from "@/server/database/database";
import type { Role } from "@/server/database/tables";
import { withNewVersion } from "@/server/database/versions";
import { FieldError, refuse } from "@/server/errors";
import { emailSchema, idSchema, passwordSchema } from "@/server/inputs";
import { getCompany } from "./companies";
import { listChanges, record } from "./history";
import { hashPassword } from "./passwords";
import { newId } from "./secrets";

const roleSchema = z.enum(["reseller", "company"]);
const companyIdsSchema = z.array(idSchema).max(1000);

export const newAdministratorSchema = z.strictObject({
	email: emailSchema,
	password: passwordSchema,
	role: roleSchema.default("company"),
	companyIds: companyIdsSchema.default([]),
});

export const administratorChangeSchema = z
	.strictObject({ password: passwordSchema, role: roleSchema, companyIds: companyIdsSchema })
	.partial();

export interface Administrator {
	id: string;
	email: string;
	role: Role;
	companyIds: string[];
}

export async function listAdministrators(queries: Queries): Promise<Administrator[]> {
	const rows = await queries
		.selectFrom("administrators")
		.leftJoin("administratorCompanies", "administratorId", "id")
		.select(["id", "email", "role", "companyId"])
		.orderBy("email")
		.orderBy("companyId")
		.execute();
	const byId = new Map<string, Administrator>();
	for (const { companyId, ...row } of rows) {
		if (!byId.has(row.id)) byId.set(row.id, { ...row, companyIds: [] });
		if (companyId !== null) byId.get(row.id)!.companyIds.push(companyId);
	}
	return [...byId.values()];
}

export async function getAdministrator(queries: Queries, id: string): Promise<Administrator> {
	const found = (await listAdministrators(queries)).find((each) => each.id === id);
	return found ?? refuse(404, "There is no such administrator");
}

export async function hasReseller(queries: Queries): Promise<boolean> {
	const found = await queries
		.selectFrom("administrators")
		.select("id")
		.where("role", "=", "reseller")
		.limit(1)
		.execute();
	return found.length > 0;
}

async function checkResellerIsLeft(queries: Queries): Promise<void> {
	if (!(await hasReseller(queries))) refuse(409, "This is the only reseller. Add another first.");
}

async function setCompanies(queries: Queries, id: string, companyIds: string[]): Promise<void> {
	await queries.deleteFrom("administratorCompanies").where("administratorId", "=", id).execute();
	for (const companyId of new Set(companyIds)) {
		await getCompany(queries, companyId, 400);
		await queries
			.insertInto("administratorCompanies")
			.values({ administratorId: id, companyId })
			.execute();
	}
}

export function describeRights({ role, companyIds }: Administrator): string {
	return role === "reseller" ? role : `administrator of ${companyIds.join(", ") || "no company"}`;
}

/** `first` runs at the start of the transaction, and may refuse. */
export async function createAdministrator(
	database: Queries,
	{ email, password, role, companyIds }: z.infer<typeof newAdministratorSchema>,
	by: string,
	first?: (queries: Queries) => Promise<void>,
): Promise<Administrator> {
	const passwordHash = await hashPassword(password);
	return withNewVersion(database, async (queries) => {
		await first?.(queries);
		const row = await queries
			.insertInto("administrators")
			.values({ id: newId(), email, passwordHash, role })
			.onConflict((conflict) => conflict.column("email").doNothing())
			.returning("id")
			.executeTakeFirst();
		if (!row) throw new FieldError("email", `There is an administrator ${email} already`, 409);
		await setCompanies(queries, row.id, companyIds);
		const created = await getAdministrator(queries, row.id);
		await record(queries, by, null, `Added ${email} as ${describeRights(created)}`);
		return created;
	});
}

/** A new password signs the administrator out everywhere. */
export async function changeAdministrator(
	database: Queries,
	id: string,
	{ password, role, companyIds }: z.infer<typeof administratorChangeSchema>,
	by: string,
): Promise<Administrator> {
	const passwordHash = password && (await hashPassword(password));
	return withNewVersion(database, async (queries) => {
		const before = await getAdministrator(queries, id);
		await queries
			.updateTable("administrators")
			.set({ passwordHash, role: role ?? before.role })
			.where("id", "=", id)
			.execute();
		await checkResellerIsLeft(queries);
		if (companyIds) await setCompanies(queries, id, companyIds);
		if (password)
			await queries.deleteFrom("administratorTokens").where("administratorId", "=", id).execute();
		const after = await getAdministrator(queries, id);
		const rights = describeRights(after);
		const changes = listChanges(
			password && "a new password",
			rights !== describeRights(before) && `now ${rights}`,
		);
		if (changes) await record(queries, by, null, `Changed ${after.email}: ${changes}`);
		return after;
	});
}

export function removeAdministrator(database: Queries, id: string, by: string): Promise<void> {
	return withNewVersion(database, async (queries) => {
		const { email } = await getAdministrator(queries, id);
		await record(queries, by, null, `Removed the administrator ${email}`);
		await queries.deleteFrom("administrators").where("id", "=", id).execute();
		await checkResellerIsLeft(queries);
	});
}

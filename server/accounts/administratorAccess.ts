import { randomBytes } from "node:crypto";
import { z } from "zod";
import type { Login } from "@/contract/accounts";
import { atomically, type Queries } from "@/server/database/database";
import { refuse } from "@/server/errors";
import { emailSchema, isoTime, passwordSchema } from "@/server/inputs";
import { changeAdministrator, listAdministrators } from "./administrators";
import type { AdministratorCaller } from "./callers";
import { COMMAND_LINE } from "./history";
import { checkPassword, refuseLogin } from "./passwordCheck";
import { newSecret } from "./secrets";

export const ADMINISTRATOR_TOKEN_MS = 8 * 3600_000;

export const passwordChangeSchema = z.strictObject({
	password: z.string(),
	newPassword: passwordSchema,
});

export async function signInAdministrator(
	database: Queries,
	login: Login,
	address: string,
): Promise<{ accessToken: string; expiresAt: string | null }> {
	const account = await checkPassword(database, "administrators", login, address);
	const { secret, hash } = newSecret("administrator");
	const expiresAt = Date.now() + ADMINISTRATOR_TOKEN_MS;
	await atomically(database, async (queries) => {
		// The write makes a change of password wait for this transaction, or this one see the change.
		const unchanged = await queries
			.updateTable("administrators")
			.set({ passwordHash: account.passwordHash })
			.where((where) => where.and(account))
			.returning("id")
			.executeTakeFirst();
		if (!unchanged) refuseLogin();
		await queries
			.deleteFrom("administratorTokens")
			.where("administratorId", "=", account.id)
			.where("expiresAt", "<=", Date.now())
			.execute();
		await queries
			.insertInto("administratorTokens")
			.values({ hash, administratorId: account.id, expiresAt })
			.execute();
	});
	return { accessToken: secret, expiresAt: isoTime(expiresAt) };
}

export async function signOutAdministrator(
	queries: Queries,
	{ tokenHash }: Pick<AdministratorCaller, "tokenHash">,
): Promise<void> {
	await queries.deleteFrom("administratorTokens").where("hash", "=", tokenHash).execute();
}

export async function changeOwnPassword(
	database: Queries,
	{ id, email }: AdministratorCaller,
	{ password, newPassword }: z.infer<typeof passwordChangeSchema>,
	address: string,
): Promise<void> {
	await checkPassword(database, "administrators", { email, password }, address);
	await changeAdministrator(database, id, { password: newPassword }, email);
}

/** Gives the new password. It is for whoever has the server's own command line. */
export async function resetPassword(database: Queries, typedEmail: string): Promise<string> {
	const email = emailSchema.safeParse(typedEmail).data;
	const all = await listAdministrators(database);
	const found = all.find((each) => each.email === email);
	if (!found) {
		const resellers = all.filter(({ role }) => role === "reseller").map((each) => each.email);
		const hint =
			resellers.length > 0
				? `The reseller signs in as ${resellers.join(" or ")}.`
				: "Start the server, and open the set-up link that it prints.";
		refuse(404, `There is no administrator ${typedEmail}. ${hint}`);
	}
	const password = randomBytes(10).toString("hex");
	await changeAdministrator(database, found.id, { password }, COMMAND_LINE);
	return password;
}

import { Hono } from "hono";
import { createKey, listKeys, newKeySchema, revokeKey } from "@/server/accounts/apiKeys";
import {
	changeCompany,
	companyChangeSchema,
	createCompany,
	getCompany,
	listCompanies,
	newCompanySchema,
} from "@/server/accounts/companies";
import { type Env, readJson } from "@/server/http";
import type { Services } from "@/server/services";

export function companyRoutes({ database, authorise }: Services): Hono<Env> {
	return new Hono<Env>()
		.basePath("/companies")
		.get("/", async (call) => {
			const caller = await authorise(call, "administrator");
			return call.json(await listCompanies(database, caller));
		})
		.post("/", async (call) => {
			const { email } = await authorise(call, "reseller");
			return call.json(
				await createCompany(database, await readJson(call, newCompanySchema), email),
				201,
			);
		})
		.get("/:companyId", async (call) => {
			await authorise(call, "manageCompany");
			return call.json(await getCompany(database, call.req.param("companyId")));
		})
		.patch("/:companyId", async (call) => {
			const { email } = await authorise(call, "manageCompany");
			const change = await readJson(call, companyChangeSchema);
			return call.json(await changeCompany(database, call.req.param("companyId"), change, email));
		})
		.get("/:companyId/keys", async (call) => {
			await authorise(call, "manageCompany");
			return call.json(await listKeys(database, call.req.param("companyId")));
		})
		.post("/:companyId/keys", async (call) => {
			const { email } = await authorise(call, "manageCompany");
			const key = await readJson(call, newKeySchema);
			return call.json(await createKey(database, call.req.param("companyId"), key, email), 201);
		})
		.delete("/:companyId/keys/:keyId", async (call) => {
			const { email } = await authorise(call, "manageCompany");
			await revokeKey(database, call.req.param("companyId"), call.req.param("keyId"), email);
			return call.body(null, 204);
		});
}

import { Hono } from "hono";
import { loginSchema } from "@/contract/accounts";
import { PATHS } from "@/contract/paths";
import {
	changeOwnPassword,
	passwordChangeSchema,
	signInAdministrator,
	signOutAdministrator,
} from "@/server/accounts/administratorAccess";
import {
	administratorChangeSchema,
	changeAdministrator,
	createAdministrator,
	listAdministrators,
	newAdministratorSchema,
	removeAdministrator,
} from "@/server/accounts/administrators";
import { appInfoChangeSchema, changeAppInfo } from "@/server/accounts/settings";
import { type Env, readJson } from "@/server/http";
import type { Services } from "@/server/services";

export function administratorRoutes({ database, authorise, addressOf }: Services): Hono<Env> {
	return new Hono<Env>()
		.post("/admin/login", async (call) => {
			const login = await readJson(call, loginSchema);
			return call.json(await signInAdministrator(database, login, addressOf(call)));
		})
		.post("/admin/logout", async (call) => {
			await signOutAdministrator(database, await authorise(call, "administrator"));
			return call.body(null, 204);
		})
		.put("/admin/password", async (call) => {
			const caller = await authorise(call, "administrator");
			const change = await readJson(call, passwordChangeSchema);
			await changeOwnPassword(database, caller, change, addressOf(call));
			return call.body(null, 204);
		})
		.get("/administrators", async (call) => {
			await authorise(call, "reseller");
			return call.json(await listAdministrators(database));
		})
		.post("/administrators", async (call) => {
			const { email } = await authorise(call, "reseller");
			const administrator = await readJson(call, newAdministratorSchema);
			return call.json(await createAdministrator(database, administrator, email), 201);
		})
		.patch("/administrators/:id", async (call) => {
			const { email } = await authorise(call, "reseller");
			const change = await readJson(call, administratorChangeSchema);
			return call.json(await changeAdministrator(database, call.req.param("id"), change, email));
		})
		.delete("/administrators/:id", async (call) => {
			const { email } = await authorise(call, "reseller");
			await removeAdministrator(database, call.req.param("id"), email);
			return call.body(null, 204);
		})
		.patch(PATHS.appInfo, async (call) => {
			const { email } = await authorise(call, "reseller");
			return call.json(
				await changeAppInfo(database, await readJson(call, appInfoChangeSchema), email),
			);
		});
}

import { setImmediate } from "node:timers/promises";
import { identifier } from "@/server/accounts/callers";
import { getCompany } from "@/server/accounts/companies";
import { type Permission, permit, type Permitted } from "@/server/accounts/permissions";
import type { Queries } from "@/server/database/database";
import { refuse } from "@/server/errors";
import type { Call } from "@/server/http";

/** Every route that is not public starts with this, before it reads a body. Reading one checks again. */
export type Authorise = <Wanted extends Permission>(
	call: Call,
	permission: Wanted,
) => Promise<Permitted[Wanted]>;

const bearerToken = (call: Call): string | undefined =>
	/^Bearer +(\S+)$/i.exec(call.req.header("Authorization") ?? "")?.[1];

export function authoriser(
	queries: Queries,
	{ waitForTurn = setImmediate as () => Promise<void>, tokenOf = bearerToken } = {},
): Authorise {
	const identify = identifier(queries, waitForTurn);
	return async (call, permission) => {
		const token = tokenOf(call) ?? "";
		const companyId = call.req.param("companyId");
		const checkAccess = async (): Promise<Permitted[typeof permission]> =>
			permit(await identify(token), permission, companyId);
		call.set("checkAccess", checkAccess);
		const caller = await checkAccess();
		// PostgreSQL would fail on it.
		if (call.req.path.includes("\0")) refuse(400, "The path has a NUL in it");
		if (companyId !== undefined) await getCompany(queries, companyId);
		return caller;
	};
}

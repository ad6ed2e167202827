import { type Caller, identify } from "@/server/accounts/callers";
import { getCompany } from "@/server/accounts/companies";
import { type Permission, permit, type Permitted } from "@/server/accounts/permissions";
import type { Queries } from "@/server/database/database";
import { refuse } from "@/server/errors";
import type { Call } from "@/server/http";

export function callerOf(queries: Queries, call: Call): Promise<Caller> {
	const [, token = ""] = /^Bearer +(\S+)$/i.exec(call.req.header("Authorization") ?? "") ?? [];
	return identify(queries, token);
}

/** Every route that is not public starts with this, before it reads a body. */
export async function authorise<Wanted extends Permission>(
	queries: Queries,
	call: Call,
	permission: Wanted,
): Promise<Permitted[Wanted]> {
	const companyId = call.req.param("companyId");
	const caller = permit(await callerOf(queries, call), permission, companyId);
	// PostgreSQL would fail on it.
	if (call.req.path.includes("\0")) refuse(400, "The path has a NUL in it");
	if (companyId !== undefined) await getCompany(queries, companyId);
	return caller;
}

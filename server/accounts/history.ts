import type { Selectable } from "kysely";
import type { Queries } from "@/server/database/database";
import type { Tables } from "@/server/database/tables";
import type { AdministratorCaller } from "./callers";
import { isReseller } from "./permissions";

export const COMMAND_LINE = "the command line";

export type HistoryEntry = Selectable<Tables["history"]>;

/** Notes who changed what. Call it in the change's own transaction, and give it no secret. */
export async function record(
	queries: Queries,
	author: string,
	companyId: string | null,
	what: string,
): Promise<void> {
	await queries
		.insertInto("history")
		.values({ madeAt: Date.now(), author, companyId, what })
		.execute();
}

/** Joins the parts of a change that apply. */
export const listChanges = (...parts: (string | false | null | undefined)[]): string =>
	parts.filter(Boolean).join(", ");

/** Newest first. A company's administrator sees only their own companies'. */
export function listHistory(
	queries: Queries,
	caller: AdministratorCaller,
	before: number | undefined,
	count: number,
): Promise<HistoryEntry[]> {
	return queries
		.selectFrom("history")
		.selectAll()
		.$if(!isReseller(caller), (all) => all.where("companyId", "in", ["", ...caller.companyIds]))
		.$if(before !== undefined, (all) => all.where("id", "<", before!))
		.orderBy("id", "desc")
		.limit(count)
		.execute();
}

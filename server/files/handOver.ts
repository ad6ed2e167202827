import { sql } from "kysely";
import type { Queries } from "@/server/database/database";
import type { Tables } from "@/server/database/tables";
import type { Destination } from "./destination";
import { exportTargetOf } from "./names";
import { bytesOf } from "./received";

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 60_000;
/** Other servers leave a claimed file alone for this long. That saves work; the ticket keeps it right. */
const CLAIM_MS = 30_000;

export type Claim = Tables["handOvers"];

/** Takes up to `count` of the files that are due. */
export async function claimDue(queries: Queries, count: number): Promise<Claim[]> {
	const now = Date.now();
	const due = await queries
		.selectFrom("handOvers")
		.select("fileId")
		.where("dueAt", "<=", now)
		.orderBy("dueAt")
		.limit(count)
		.execute();
	const claims: Claim[] = [];
	for (const { fileId } of due) {
		const claimed = await queries
			.updateTable("handOvers")
			.set({ dueAt: now + CLAIM_MS, attempts: sql`attempts + 1` })
			.where("fileId", "=", fileId)
			.where("dueAt", "<=", now)
			.returningAll()
			.execute();
		claims.push(...claimed);
	}
	return claims;
}

export async function makeAllDue(queries: Queries): Promise<void> {
	await queries.updateTable("handOvers").set({ dueAt: 0 }).execute();
}

export async function postpone(queries: Queries, { fileId, attempts }: Claim): Promise<void> {
	const dueAt = Date.now() + Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), LAST_RETRY_MS);
	await queries.updateTable("handOvers").set({ dueAt }).where("fileId", "=", fileId).execute();
}

/** Null if another server has staged the file meanwhile: only the copy whose ticket is stored may appear. */
async function stage(
	queries: Queries,
	destination: Destination,
	{ fileId, ticket: lostTicket }: Claim,
): Promise<string | null> {
	const { name, ...company } = await queries
		.selectFrom("files")
		.innerJoin("companies", "companies.id", "companyId")
		.select(["files.name", "companies.id", "exportPath"])
		.where("files.id", "=", fileId)
		.executeTakeFirstOrThrow();
	const bytes = await bytesOf(queries, { companyId: company.id, name });
	const ticket = await destination.stage(fileId, `${exportTargetOf(company)}/${name}`, bytes);
	const stored = await queries
		.updateTable("handOvers")
		.set({ ticket })
		.where((where) => where.and({ fileId, ticket: lostTicket }))
		.returning("fileId")
		.executeTakeFirst();
	return stored ? ticket : null;
}

/** Makes the file appear once, whichever servers try it and wherever they are killed. */
export async function handOver(
	queries: Queries,
	destination: Destination,
	claim: Claim,
): Promise<void> {
	let { ticket } = claim;
	if (ticket === null || !(await destination.reveal(ticket))) {
		ticket = await stage(queries, destination, claim);
		if (ticket === null || !(await destination.reveal(ticket))) return;
	}
	await queries.deleteFrom("handOvers").where("fileId", "=", claim.fileId).execute();
	await destination.tidy(claim.fileId, ticket);
}

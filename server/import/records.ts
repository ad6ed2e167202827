import type { Selectable } from "kysely";
import type { Queries } from "@/server/database/database";
import type { Tables } from "@/server/database/tables";
import { refuse } from "@/server/errors";
import type { Choices, Question } from "./choices";
import type { KnownLayout } from "./columns/header";
import type { ImportFile } from "./file";
import { dropParts } from "./parts";
import type { Preview } from "./plan";
import type { Reading } from "./read";

/** Work that has given no sign for this long died with its server. */
const SILENCE_MS = 30_000;
const IMPORTS_KEPT = 50;
const WAITING_FILES_KEPT = 5;
const LAYOUTS_KEPT = 20;

export interface Outcome {
	reading?: Reading;
	question?: Question;
	problem?: string;
	preview?: Preview;
	catalogueVersion?: number;
}

export interface ImportRecord extends Omit<
	Selectable<Tables["imports"]>,
	"beatAt" | "progress" | "choices" | "outcome"
> {
	/** In words, and from 0 to 1 where that is known. */
	progress: { step: string; share?: number };
	choices: Choices;
	outcome: Outcome;
}

type Change = Partial<
	Pick<ImportRecord, "state" | "run" | "author" | "progress" | "choices" | "outcome">
>;

export const QUEUED: ImportRecord["progress"] = { step: "Waiting for its turn" };

export const refuseOutOfDate = (): never =>
	refuse(409, "That page was out of date. This is the import as it stands.");

function recordOf({
	beatAt,
	progress,
	choices,
	outcome,
	...row
}: Selectable<Tables["imports"]>): ImportRecord {
	const record = {
		...row,
		progress: JSON.parse(progress),
		choices: JSON.parse(choices),
		outcome: JSON.parse(outcome),
	};
	if (row.state !== "working" || Date.now() - beatAt < SILENCE_MS) return record;
	return {
		...record,
		state: "waiting",
		outcome: { problem: "The server stopped while it worked on this file" },
	};
}

/** Newest first. */
export async function listImports(
	queries: Queries,
	companyId: string,
	count = IMPORTS_KEPT,
): Promise<ImportRecord[]> {
	const rows = await queries
		.selectFrom("imports")
		.selectAll()
		.where("companyId", "=", companyId)
		.orderBy("id", "desc")
		.limit(count)
		.execute();
	return rows.map(recordOf);
}

export async function getImport(
	queries: Queries,
	companyId: string,
	id: number,
): Promise<ImportRecord> {
	const row = await queries
		.selectFrom("imports")
		.selectAll()
		.where((where) => where.and({ companyId, id }))
		.executeTakeFirst();
	return recordOf(row ?? refuse(404, "This company has no such import, or no longer keeps it"));
}

/** False, with nothing changed, if the import has ended or gone on to another run. */
export async function changeImport(
	queries: Queries,
	{ id, run }: Pick<ImportRecord, "id" | "run">,
	{ progress, choices, outcome, ...plain }: Change,
): Promise<boolean> {
	const [progressText, choicesText, outcomeText] = [progress, choices, outcome].map(
		(value) => value && JSON.stringify(value),
	);
	const changed = await queries
		.updateTable("imports")
		.set({
			...plain,
			beatAt: Date.now(),
			progress: progressText,
			choices: choicesText,
			outcome: outcomeText,
		})
		.where((where) => where.and({ id, run }))
		.where("state", "in", ["working", "waiting"])
		.returning("id")
		.execute();
	return changed.length > 0;
}

export async function discardImport(queries: Queries, record: ImportRecord): Promise<boolean> {
	const isDiscarded = await changeImport(queries, record, { state: "discarded" });
	if (isDiscarded) await dropParts(queries, { importId: record.id, kind: "file" });
	return isDiscarded;
}

async function makeRoom(queries: Queries, companyId: string): Promise<void> {
	const all = await listImports(queries, companyId, 2 * IMPORTS_KEPT);
	for (const record of all.filter(({ state }) => state === "waiting").slice(WAITING_FILES_KEPT - 1))
		await discardImport(queries, record);
	for (const { id } of all.slice(IMPORTS_KEPT - 1).filter(({ state }) => state !== "working")) {
		for (const kind of ["file", "rejected"] as const)
			await dropParts(queries, { importId: id, kind });
		await queries.deleteFrom("imports").where("id", "=", id).execute();
	}
}

export async function createImport(
	queries: Queries,
	{ name, size }: ImportFile,
	{ companyId, author, choices }: Pick<ImportRecord, "companyId" | "author" | "choices">,
): Promise<ImportRecord> {
	await makeRoom(queries, companyId);
	const row = await queries
		.insertInto("imports")
		.values({
			companyId,
			author,
			fileName: name,
			fileSize: size,
			createdAt: Date.now(),
			beatAt: Date.now(),
			state: "working",
			run: 1,
			progress: JSON.stringify(QUEUED),
			choices: JSON.stringify(choices),
			outcome: "{}",
		})
		.returningAll()
		.executeTakeFirstOrThrow();
	return recordOf(row);
}

export async function knownLayouts(queries: Queries, companyId: string): Promise<KnownLayout[]> {
	const row = await queries
		.selectFrom("importLayouts")
		.select("layouts")
		.where("companyId", "=", companyId)
		.executeTakeFirst();
	return JSON.parse(row?.layouts ?? "[]");
}

export async function rememberLayout(
	queries: Queries,
	companyId: string,
	layout: KnownLayout,
): Promise<void> {
	const others = (await knownLayouts(queries, companyId)).filter(
		({ names }) => String(names) !== String(layout.names),
	);
	const layouts = JSON.stringify([layout, ...others].slice(0, LAYOUTS_KEPT));
	await queries
		.insertInto("importLayouts")
		.values({ companyId, layouts })
		.onConflict((conflict) => conflict.column("companyId").doUpdateSet({ layouts }))
		.execute();
}

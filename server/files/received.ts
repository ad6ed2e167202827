import { sql } from "kysely";
import { CSV_CONTENT_TYPE } from "@/contract/csv";
import { CHECKSUM_HEADER } from "@/contract/exports";
import { sha256 } from "@/server/accounts/secrets";
import type { Queries } from "@/server/database/database";
import { refuse } from "@/server/errors";
import { isoTime } from "@/server/inputs";
import { type FileKey, isFile } from "./uploads";

export const FILES_PER_LIST = 1000;

export interface ReceivedFile {
	fileName: string;
	deviceId: string;
	size: number;
	checksum: string;
	receivedAt: string | null;
	importedAt: string | null;
	sessionId: string | null;
	captureType: string | null;
	reference: string | null;
	notCounted: number | null;
	/** The name of the first file from the same session, if this is a later one. */
	repeats: string | null;
	handedOver: boolean;
}

export const FIRST_OF_SESSION = sql<string | null>`(select earlier.name from files as earlier
	where earlier.session_id = files.session_id and earlier.company_id = files.company_id and earlier.id < files.id
	order by earlier.id limit 1)`.as("repeats");

const refuseUnknown = ({ name }: FileKey): never => refuse(404, `This company has no file ${name}`);

async function idOf(queries: Queries, key: FileKey): Promise<number> {
	const file = await queries.selectFrom("files").select("id").where(isFile(key)).executeTakeFirst();
	return file?.id ?? refuseUnknown(key);
}

/** Oldest first. `after` is the last name of the list before. */
export async function listFiles(
	queries: Queries,
	companyId: string,
	{ state, after }: { state: "new" | "all"; after?: string },
): Promise<ReceivedFile[]> {
	const rows = await queries
		.selectFrom("files")
		.leftJoin("handOvers", "fileId", "id")
		.select(["name as fileName", "deviceId", "size", "checksum", "receivedAt", "importedAt"])
		.select(["sessionId", "captureType", "reference", "notCounted", "dueAt"])
		.select(FIRST_OF_SESSION)
		.where("companyId", "=", companyId)
		.where("id", ">", after === undefined ? 0 : await idOf(queries, { companyId, name: after }))
		.$if(state === "new", (files) => files.where("importedAt", "is", null))
		.orderBy("id")
		.limit(FILES_PER_LIST)
		.execute();
	return rows.map(({ dueAt, ...file }) => ({
		...file,
		receivedAt: isoTime(file.receivedAt),
		importedAt: isoTime(file.importedAt),
		handedOver: dueAt === null,
	}));
}

export async function bytesOf(queries: Queries, key: FileKey): Promise<Uint8Array<ArrayBuffer>> {
	const file = await queries
		.selectFrom("files")
		.innerJoin("fileContents", "fileId", "id")
		.select("bytes")
		.where(isFile(key))
		.executeTakeFirst();
	// libsql gives an ArrayBuffer, and pg a Buffer.
	return new Uint8Array(file?.bytes ?? refuseUnknown(key));
}

export async function fileResponse(queries: Queries, key: FileKey): Promise<Response> {
	const bytes = await bytesOf(queries, key);
	return new Response(bytes, {
		headers: {
			"Content-Type": CSV_CONTENT_TYPE,
			"Content-Disposition": `attachment; filename="${key.name}"`,
			[CHECKSUM_HEADER]: sha256(bytes),
		},
	});
}

/** Marking it twice keeps the first time. */
export async function markImported(
	queries: Queries,
	key: FileKey,
	isImported: boolean,
): Promise<void> {
	await queries
		.updateTable("files")
		.set({ importedAt: isImported ? sql`coalesce(imported_at, ${Date.now()})` : null })
		.where("id", "=", await idOf(queries, key))
		.execute();
}

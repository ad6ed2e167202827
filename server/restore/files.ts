import type { Selectable } from "kysely";
import { sha256 } from "@/server/accounts/secrets";
import type { Queries } from "@/server/database/database";
import type { Tables } from "@/server/database/tables";
import { bytesOf } from "@/server/files/received";
import { isFile } from "@/server/files/uploads";

/** A file without its bytes, once for each device that has sent it. */
export interface FileRecord extends Selectable<Tables["files"]> {
	senderId: string;
	/** Null once it has been handed over. */
	dueAt: number | null;
	ticket: string | null;
}

export function readFileRecords(queries: Queries): Promise<FileRecord[]> {
	return queries
		.selectFrom("files")
		.innerJoin("fileSenders", "fileSenders.fileId", "id")
		.leftJoin("handOvers", "handOvers.fileId", "id")
		.selectAll("files")
		.select(["fileSenders.deviceId as senderId", "dueAt", "ticket"])
		.orderBy("id")
		.execute();
}

/** Gives the file's id, or null if the backup lacks it and its bytes in `old` are damaged. */
async function findOrCopy(
	queries: Queries,
	old: Queries,
	file: Omit<Selectable<Tables["files"]>, "id">,
): Promise<number | null> {
	const found = await queries
		.updateTable("files")
		.set({ importedAt: file.importedAt })
		.where(isFile(file))
		.returning("id")
		.executeTakeFirst();
	if (found) return found.id;
	const bytes = await bytesOf(old, file).catch(() => null);
	if (!bytes || sha256(bytes) !== file.checksum) return null;
	const { id } = await queries
		.insertInto("files")
		.values(file)
		.returning("id")
		.executeTakeFirstOrThrow();
	await queries.insertInto("fileContents").values({ fileId: id, bytes }).execute();
	return id;
}

/** So that a restore loses no file, and offers none a second time. Gives the paths of those it can't read. */
export async function carryFiles(
	queries: Queries,
	old: Queries,
	records: FileRecord[],
): Promise<string[]> {
	const unreadable = new Set<string>();
	for (const { id, senderId, dueAt, ticket, ...file } of records) {
		const fileId = await findOrCopy(queries, old, file);
		if (fileId === null) {
			unreadable.add(`${file.companyId}/${file.name}`);
			continue;
		}
		await queries
			.insertInto("fileSenders")
			.values({ fileId, deviceId: senderId })
			.onConflict((conflict) => conflict.doNothing())
			.execute();
		await queries.deleteFrom("handOvers").where("fileId", "=", fileId).execute();
		if (dueAt !== null)
			await queries
				.insertInto("handOvers")
				.values({ fileId, dueAt, ticket, attempts: 0 })
				.execute();
	}
	return [...unreadable];
}

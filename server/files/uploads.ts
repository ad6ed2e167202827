import { type Expression, sql, type SqlBool } from "kysely";
import { type ExportMeta, NAME_TAKEN } from "@/contract/exports";
import type { DeviceCaller } from "@/server/accounts/callers";
import { formerCompanyIdsOf } from "@/server/accounts/devices";
import { sha256 } from "@/server/accounts/secrets";
import { atomically, type Queries } from "@/server/database/database";
import type { Tables } from "@/server/database/tables";
import { refuse } from "@/server/errors";

export const MAX_FILE_BYTES = 64 * 2 ** 20;

export interface FileKey {
	companyId: string;
	name: string;
}

export interface Upload extends FileKey {
	deviceId: string;
	bytes: Uint8Array;
	checksum: string;
	session: Partial<Pick<Tables["files"], "sessionId" | "captureType" | "reference" | "notCounted">>;
}

export function isFile({ companyId, name }: FileKey): Expression<SqlBool> {
	// The index has names in lower case.
	return sql`files.company_id = ${companyId} and lower(name) = lower(${name}) and name = ${name}`;
}

export async function checkMaySendTo(
	queries: Queries,
	caller: DeviceCaller,
	companyId: string,
): Promise<void> {
	if (companyId === caller.companyId) return;
	if (!(await formerCompanyIdsOf(queries, caller.deviceId)).includes(companyId))
		refuse(403, "This device may not send files to that company");
}

/** Once this resolves, the file is on disk, and so is the duty to hand it over. */
export async function storeUpload(database: Queries, upload: Upload): Promise<void> {
	const { companyId, name, deviceId, bytes, checksum, session } = upload;
	if (sha256(bytes) !== checksum) refuse(400, "The file does not match its checksum");
	const receivedAt = Date.now();
	await atomically(database, async (queries) => {
		const created = await queries
			.insertInto("files")
			.values({ companyId, name, deviceId, size: bytes.length, checksum, receivedAt, ...session })
			.onConflict((conflict) => conflict.doNothing())
			.returning("id")
			.executeTakeFirst();
		if (created) {
			const fileId = created.id;
			await queries.insertInto("fileContents").values({ fileId, bytes }).execute();
			await queries
				.insertInto("handOvers")
				.values({ fileId, dueAt: receivedAt, attempts: 0 })
				.execute();
		}
		const file =
			created ??
			(await queries
				.selectFrom("files")
				.select("id")
				.where(isFile(upload))
				.where("checksum", "=", checksum)
				.executeTakeFirst());
		if (!file) refuse(NAME_TAKEN, "Another file has this name");
		// A phone that now signs in as another device repeats its upload; a refusal would double the file.
		await queries
			.insertInto("fileSenders")
			.values({ fileId: file.id, deviceId })
			.onConflict((conflict) => conflict.doNothing())
			.execute();
	});
}

export async function metaOf(
	queries: Queries,
	key: FileKey,
	deviceId: string,
): Promise<ExportMeta> {
	const meta = await queries
		.selectFrom("files")
		.innerJoin("fileSenders", "fileId", "id")
		.select(["size", "checksum"])
		.where(isFile(key))
		.where("fileSenders.deviceId", "=", deviceId)
		.executeTakeFirst();
	return meta ?? refuse(404, "The server has no such file from this device");
}

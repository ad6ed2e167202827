import type { Queries } from "@/server/database/database";
import type { Tables } from "@/server/database/tables";
import { parseJson } from "@/server/http";
import { letOthersRun, stepsOf } from "@/server/turns";
import type { Rejection } from "./rows/listing";

export const PART_BYTES = 2 ** 20;
const REJECTIONS_PER_PART = 2000;

/** What is large about an import lies in the database in parts, where any server finds it. */
type PartsKey = Pick<Tables["importParts"], "importId" | "kind">;

export async function* readParts(queries: Queries, key: PartsKey): AsyncGenerator<Uint8Array> {
	for (let part = 0; ; part++, await letOthersRun()) {
		const row = await queries
			.selectFrom("importParts")
			.select("bytes")
			.where((where) => where.and({ ...key, part }))
			.executeTakeFirst();
		if (!row) return;
		yield new Uint8Array(row.bytes);
	}
}

export async function dropParts(queries: Queries, key: PartsKey): Promise<void> {
	const parts = await queries
		.selectFrom("importParts")
		.select("part")
		.where((where) => where.and(key))
		.execute();
	for (const { part } of parts) {
		await queries
			.deleteFrom("importParts")
			.where((where) => where.and({ ...key, part }))
			.execute();
		await letOthersRun();
	}
}

export async function writeParts(
	queries: Queries,
	key: PartsKey,
	parts: AsyncIterable<Uint8Array>,
): Promise<void> {
	await dropParts(queries, key);
	let part = 0;
	for await (const bytes of parts)
		await queries
			.insertInto("importParts")
			.values({ ...key, part: part++, bytes })
			.execute();
}

export function writeRejections(
	queries: Queries,
	importId: number,
	rejections: Rejection[],
): Promise<void> {
	async function* parts(): AsyncGenerator<Uint8Array> {
		for await (const range of stepsOf([0, rejections.length], REJECTIONS_PER_PART))
			yield Buffer.from(JSON.stringify(rejections.slice(...range)));
	}
	return writeParts(queries, { importId, kind: "rejected" }, parts());
}

export async function* readRejections(
	queries: Queries,
	importId: number,
): AsyncGenerator<Rejection[]> {
	for await (const bytes of readParts(queries, { importId, kind: "rejected" }))
		yield parseJson(bytes) as Rejection[];
}

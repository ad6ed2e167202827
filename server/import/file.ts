import { randomUUID } from "node:crypto";
import fs, { type FileHandle } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { truncate } from "@/contract/wording";
import { letOthersRun } from "@/server/turns";
import { checkBytes, MAX_FILE_MEGABYTES } from "./limits";

/** Reading this much holds the thread for a few milliseconds. */
const CHUNK_BYTES = 2 ** 17;

/** It lies on disk, so that its size costs no memory. Whoever gets one closes its handle. */
export interface ImportFile {
	name: string;
	size: number;
	handle: FileHandle;
}

export const checkFileSize = (bytes: number): void =>
	checkBytes("The file", bytes, MAX_FILE_MEGABYTES);

export async function* chunksOf(
	{ handle }: ImportFile,
	bytes = CHUNK_BYTES,
): AsyncGenerator<Buffer> {
	for (let position = 0; ; await letOthersRun()) {
		const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(bytes), 0, bytes, position);
		if (bytesRead === 0) return;
		position += bytesRead;
		yield buffer.subarray(0, bytesRead);
	}
}

/** The copy has no name on disk, so not even a kill leaves it behind. */
export async function spool(name: string, chunks: AsyncIterable<Uint8Array>): Promise<ImportFile> {
	const place = path.join(tmpdir(), `import-${randomUUID()}`);
	const handle = await fs.open(place, "wx+", 0o600);
	let size = 0;
	try {
		await fs.unlink(place);
		for await (const chunk of chunks) {
			checkFileSize((size += chunk.length));
			await handle.writeFile(chunk);
		}
	} catch (error) {
		await handle.close();
		throw error;
	}
	const shown = truncate(name, 100).replace(/[\p{Cc}\p{Cs}]/gu, " ");
	return { name: shown.trim() || "a file", size, handle };
}

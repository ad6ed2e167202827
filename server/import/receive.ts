import { once } from "node:events";
import { finished } from "node:stream/promises";
import { Busboy } from "@fastify/busboy";
import { RefusedError } from "@/contract/refusal";
import { codeOf, FieldError, ignore, refuse } from "@/server/errors";
import type { Call } from "@/server/http";
import { checkFileSize, type ImportFile, spool } from "./file";

/** What a form adds to its file. */
const FORM_BYTES = 4096;

async function receive(
	call: Call,
	name: string,
	chunks: AsyncIterable<Uint8Array>,
): Promise<ImportFile> {
	const file = await spool(name, chunks).catch((error) => {
		if (error instanceof RefusedError || !["", "ECONNRESET"].includes(codeOf(error))) throw error;
		refuse(400, "The file did not arrive whole");
	});
	try {
		// A file can take long, and its sender may have been revoked meanwhile.
		await call.get("checkAccess")?.();
		return file;
	} catch (error) {
		await file.handle.close();
		throw error;
	}
}

/** The file that is the body, or the one in a multipart form, with the fields that stand before it. */
export async function receiveFile(
	call: Call,
): Promise<{ file: ImportFile; fields: Record<string, string> }> {
	const { incoming } = call.env;
	const [type = "", fields] = [call.req.header("Content-Type"), {} as Record<string, string>];
	checkFileSize(Number(call.req.header("Content-Length")) - FORM_BYTES);
	const name = call.req.query("name");
	if (!/^multipart\/form-data.*boundary=./i.test(type))
		return {
			fields,
			file: await receive(call, name ?? "", incoming.iterator({ destroyOnReturn: false })),
		};
	const form = new Busboy({
		headers: { "content-type": type },
		limits: { files: 1, fields: 10, fieldSize: 100 },
	});
	form.on("field", (field, value) => (fields[field] = value)).on("error", ignore);
	const cutShort = finished(incoming).then(
		() => new Promise<never>(ignore),
		() => new Error("cut short"),
	);
	const [, chunks, ownName] = await Promise.race([
		once(incoming.pipe(form), "file"),
		once(form, "finish"),
		cutShort.then(() => []),
	]).catch(() => []);
	if (!ownName) throw new FieldError("file", "Choose a file");
	chunks.on("error", (error: Error) => chunks.destroy(error));
	void cutShort.then((error) => chunks.destroy(error));
	return { fields, file: await receive(call, name ?? ownName, chunks) };
}

import { once } from "node:events";
import type { IncomingMessage } from "node:http";
import type { Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { Busboy, type BusboyHeaders } from "@fastify/busboy";
import { RefusedError } from "@/contract/refusal";
import { codeOf, FieldError, ignore, refuse } from "@/server/errors";
import { type Call, isMultipart } from "@/server/http";
import { checkFileSize, type ImportFile, spool } from "./file";

/** What a form adds to its file. */
const FORM_BYTES = 4096;

type Fields = Record<string, string>;

async function spoolForm(
	incoming: IncomingMessage,
	fields: Fields,
	name?: string,
): Promise<ImportFile> {
	const form = new Busboy({
		headers: incoming.headers as BusboyHeaders,
		limits: { files: 1, fields: 50, fieldSize: 500 },
	});
	let stream: Readable | undefined;
	let spooled: Promise<ImportFile> | undefined;
	const fail = (error: unknown): void => void form.emit("error", error);
	form
		.on("error", ignore)
		.on("field", (field, value) => (fields[field] = value))
		.on("filesLimit", () => fail(new FieldError("file", "Send one file at a time")))
		.on("file", (_field, chunks, ownName) => {
			stream = chunks.on("error", ignore);
			if (ownName) (spooled = spool(name ?? ownName, chunks)).catch(fail);
			else chunks.resume();
		});
	finished(incoming).catch(fail);
	try {
		await once(incoming.pipe(form), "finish");
	} catch (error) {
		stream?.destroy();
		await spooled?.then(({ handle }) => handle.close(), ignore);
		throw error;
	}
	if (!spooled) throw new FieldError("file", "Choose a file");
	return spooled;
}

/** The file that is the body, or the one in a multipart form. `readFields` gets the form's others, and may refuse. */
export async function receiveFile<T>(
	call: Call,
	readFields: (fields: Fields) => T,
): Promise<[ImportFile, T]> {
	const [{ incoming }, name, fields] = [call.env, call.req.query("name"), {}];
	checkFileSize(Number(call.req.header("Content-Length")) - FORM_BYTES);
	const spooled = isMultipart(call)
		? spoolForm(incoming, fields, name)
		: spool(name ?? "", incoming.iterator({ destroyOnReturn: false }));
	const file = await spooled.catch((error) => {
		if (error instanceof RefusedError || !["", "ECONNRESET"].includes(codeOf(error))) throw error;
		refuse(400, "The file did not arrive whole");
	});
	try {
		// A file can take long, and its sender may have been revoked meanwhile.
		await call.get("checkAccess")?.();
		return [file, readFields(fields)];
	} catch (error) {
		await file.handle.close();
		throw error;
	}
}

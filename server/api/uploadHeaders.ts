import { z } from "zod";
import { CHECKSUM_HEADER, SESSION_HEADERS } from "@/contract/exports";
import type { Upload } from "@/server/files/uploads";
import type { Call } from "@/server/http";
import { percentEncodedSchema, wholeNumberSchema } from "@/server/inputs";

const CHECKSUM = "Expected the file's SHA-256, in hex";

const wordSchema = z
	.string()
	.regex(/^[\w.:-]{1,100}$/, "Expected up to 100 letters, digits and hyphens");

const headersSchema = z.object({
	[CHECKSUM_HEADER]: z.hash("sha256", { error: CHECKSUM }).toLowerCase(),
	[SESSION_HEADERS.id]: wordSchema.optional(),
	// A newer app may have types that this server doesn't know.
	[SESSION_HEADERS.typeId]: wordSchema.optional(),
	[SESSION_HEADERS.reference]: percentEncodedSchema
		.pipe(z.string().max(500))
		// A scanner can type anything into it, which must not hold up the file.
		.transform((text) => text.replace(/\p{Cc}/gu, " "))
		.optional(),
	[SESSION_HEADERS.notCounted]: wholeNumberSchema.pipe(z.int32()).optional(),
});

export function readUploadHeaders(call: Call): Pick<Upload, "checksum" | "session"> {
	const names = Object.keys(headersSchema.shape);
	const headers = headersSchema.parse(
		Object.fromEntries(names.map((name) => [name, call.req.header(name) || undefined])),
	);
	return {
		checksum: headers[CHECKSUM_HEADER],
		session: {
			sessionId: headers[SESSION_HEADERS.id],
			captureType: headers[SESSION_HEADERS.typeId],
			reference: headers[SESSION_HEADERS.reference],
			notCounted: headers[SESSION_HEADERS.notCounted],
		},
	};
}

import { Hono } from "hono";
import { z } from "zod";
import { CSV_CONTENT_TYPE } from "@/contract/csv";
import { CHECKSUM_HEADER } from "@/contract/exports";
import { sha256 } from "@/server/accounts/secrets";
import { catalogueChangeSchema, MAX_CHANGE_BYTES, readChange } from "@/server/catalogue/changes";
import { publishCatalogue } from "@/server/catalogue/publish";
import { fileNameSchema } from "@/server/files/names";
import { bytesOf, listFiles, markImported } from "@/server/files/received";
import type { FileKey } from "@/server/files/uploads";
import { type Call, type Env, readJson } from "@/server/http";
import type { Services } from "@/server/services";

const listQuerySchema = z.strictObject({
	state: z.enum(["new", "all"]).default("new"),
	after: fileNameSchema.optional(),
});

/** For a company's business system. */
export function businessRoutes({ database, authorise }: Services): Hono<Env> {
	async function fileNamed(call: Call): Promise<FileKey> {
		await authorise(call, "companyData");
		const { companyId, fileName } = call.req.param() as Record<string, string>;
		return { companyId, name: fileNameSchema.parse(fileName) };
	}

	return new Hono<Env>()
		.basePath("/companies/:companyId")
		.post("/catalogue", async (call) => {
			await authorise(call, "companyData");
			const change = await readChange(
				await readJson(call, catalogueChangeSchema, MAX_CHANGE_BYTES),
			);
			return call.json(await publishCatalogue(database, call.req.param("companyId"), change));
		})
		.get("/files", async (call) => {
			await authorise(call, "companyData");
			const query = listQuerySchema.parse(call.req.query());
			return call.json(await listFiles(database, call.req.param("companyId"), query));
		})
		.get("/files/:fileName", async (call) => {
			const file = await fileNamed(call);
			const bytes = await bytesOf(database, file);
			return call.body(bytes, 200, {
				"Content-Type": CSV_CONTENT_TYPE,
				"Content-Disposition": `attachment; filename="${file.name}"`,
				[CHECKSUM_HEADER]: sha256(bytes),
			});
		})
		.on(["PUT", "DELETE"], "/files/:fileName/imported", async (call) => {
			await markImported(database, await fileNamed(call), call.req.method === "PUT");
			return call.body(null, 204);
		});
}

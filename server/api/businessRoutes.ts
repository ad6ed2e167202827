import { Hono } from "hono";
import { z } from "zod";
import { nameOf } from "@/server/accounts/callers";
import { catalogueChangeSchema, MAX_CHANGE_BYTES, readChange } from "@/server/catalogue/changes";
import { publishCatalogue } from "@/server/catalogue/publish";
import { fileNameSchema } from "@/server/files/names";
import { fileResponse, listFiles, markImported } from "@/server/files/received";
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
			const by = nameOf(await authorise(call, "companyData"));
			const change = await readChange(
				await readJson(call, catalogueChangeSchema, MAX_CHANGE_BYTES),
			);
			const publisher = { companyId: call.req.param("companyId"), by, what: "Sent changes" };
			return call.json(await publishCatalogue(database, publisher, () => change));
		})
		.get("/files", async (call) => {
			await authorise(call, "companyData");
			const query = listQuerySchema.parse(call.req.query());
			return call.json(await listFiles(database, call.req.param("companyId"), query));
		})
		.get("/files/:fileName", async (call) => fileResponse(database, await fileNamed(call)))
		.on(["PUT", "DELETE"], "/files/:fileName/imported", async (call) => {
			await markImported(database, await fileNamed(call), call.req.method === "PUT");
			return call.body(null, 204);
		});
}

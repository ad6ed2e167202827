import { Hono } from "hono";
import { z } from "zod";
import { formatCount } from "@/contract/wording";
import { nameOf } from "@/server/accounts/callers";
import { refuse } from "@/server/errors";
import { type Env, queryOf } from "@/server/http";
import { choicesSchema } from "@/server/import/choices";
import type { Preview } from "@/server/import/plan";
import { receiveFile } from "@/server/import/receive";
import { getImport, listImports } from "@/server/import/records";
import { rejectedRowsSheet } from "@/server/import/rejectedRows";
import { importFile } from "@/server/import/run";
import { isoTime, wholeNumberSchema } from "@/server/inputs";
import type { Services } from "@/server/services";
import { spreadsheetResponse } from "@/server/spreadsheet";

const optionsSchema = choicesSchema.extend({
	name: z.string().optional(),
	preview: z.stringbool().optional(),
	confirmRemovals: z.stringbool().optional(),
});

function checkFewAreRemoved({ removesMany, counts, itemsBefore }: Preview): void {
	if (!removesMany) return;
	const [removed, all] = [counts.removed, itemsBefore].map(formatCount);
	refuse(
		409,
		`This would remove ${removed} of the ${all} items, over a fifth. If that is meant, add confirmRemovals=true`,
	);
}

export function importRoutes({ database, authorise }: Services): Hono<Env> {
	return new Hono<Env>()
		.basePath("/companies/:companyId/imports")
		.post("/", async (call) => {
			const author = nameOf(await authorise(call, "companyData"));
			const [file, { name: _name, preview, confirmRemovals, ...choices }] = await receiveFile(
				call,
				(fields) => optionsSchema.parse({ ...queryOf(call), ...fields }),
			);
			const approve = preview
				? undefined
				: (planned: Preview) => void (confirmRemovals || checkFewAreRemoved(planned));
			const companyId = call.req.param("companyId");
			return call.json(await importFile(database, file, { companyId, author, choices, approve }));
		})
		.get("/", async (call) => {
			await authorise(call, "companyData");
			const records = await listImports(database, call.req.param("companyId"));
			return call.json(
				records.map(({ id, fileName, createdAt, state, progress, outcome }) => ({
					id,
					fileName,
					createdAt: isoTime(createdAt),
					state,
					progress: state === "working" ? progress : undefined,
					problem: outcome.problem,
					...outcome.preview?.counts,
				})),
			);
		})
		.get("/:id/rejected", async (call) => {
			await authorise(call, "companyData");
			const { companyId, id } = call.req.param();
			const record = await getImport(database, companyId, wholeNumberSchema.parse(id));
			return spreadsheetResponse(rejectedRowsSheet(database, record), "csv");
		});
}

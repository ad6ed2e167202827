import { pluralise } from "@/contract/wording";
import { atomically } from "@/server/database/database";
import { refuse } from "@/server/errors";
import { findFiles } from "@/server/files/browse";
import { markImported } from "@/server/files/received";
import { actionButton } from "@/server/office/form";
import type { Action, Page } from "@/server/office/page";
import { PAGE_SIZE } from "@/server/office/parts";
import { companyRoute } from "@/server/office/paths";
import { fileIdsSchema, fileList } from "./fileList";

function marker(state: "imported" | "new"): Action {
	return async ({ database, company, posted }) => {
		const ids = fileIdsSchema.max(PAGE_SIZE).parse(posted.getAll("file"));
		const files = await findFiles(database, company.id, { ids }, PAGE_SIZE);
		if (files.length === 0) refuse(400, "Tick the files first.");
		await atomically(database, async (queries) => {
			for (const file of files) await markImported(queries, file, state === "imported");
		});
		return { notice: `Marked ${pluralise(files.length, "file")} as ${state}.` };
	};
}

export const MARKING = { imported: marker("imported"), new: marker("new") };

export const filesPage: Page = {
	path: companyRoute("files"),
	section: "Files",
	permission: "manageCompany",
	async show(visit) {
		const buttons = Object.keys(MARKING).map((state) => actionButton(`Mark as ${state}`, state));
		return { title: "Files", content: await fileList(visit, buttons) };
	},
	actions: MARKING,
};

import { html } from "hono/html";
import { formatCount, pluralise } from "@/contract/wording";
import { formatCounts } from "@/server/catalogue/publish";
import { undoVersion } from "@/server/catalogue/undo";
import { latestVersion, versionBefore } from "@/server/catalogue/versions";
import { choicesSchema } from "@/server/import/choices";
import { MAX_FILE_MEGABYTES, MAX_ROWS } from "@/server/import/limits";
import { receiveFile } from "@/server/import/receive";
import { type ImportRecord, listImports } from "@/server/import/records";
import { buttonForm, mainButton } from "@/server/office/form";
import type { Page } from "@/server/office/page";
import { type Content, heading, link, paragraph, problem, table } from "@/server/office/parts";
import { companyRoute } from "@/server/office/paths";
import type { Visit } from "@/server/office/visit";
import { modeField } from "./importChoices";
import { catalogueTabs } from "./tabs";

function resultOf({ state, outcome }: ImportRecord): Content {
	if (state === "published") return formatCounts(outcome.preview!.counts);
	if (state === "refused") return problem(outcome.problem);
	return {
		working: "Under way",
		waiting: problem("Not published yet"),
		discarded: "Not published",
	}[state];
}

function uploadForm(visit: Visit): Content {
	const form = visit.form("upload");
	const hint = `CSV, Excel (.xlsx) or JSON, up to ${formatCount(MAX_ROWS)} rows and ${MAX_FILE_MEGABYTES} MB`;
	return html`<form method="post" enctype="multipart/form-data">
		${paragraph("Take the item list as your shop system exports it, or your own spreadsheet. You see what it would change before anything changes.")}
		${form.input("file", "File", { type: "file", required: true, hint })} ${modeField(form)}
		${mainButton("Preview")}
		<p class="while-busy">Sending the file…</p>
	</form>`;
}

async function wayBack({ database, company }: Visit): Promise<Content> {
	const latest = await latestVersion(database, company.id);
	return (
		(await versionBefore(database, latest)) && [
			heading("The last change"),
			paragraph(latest.summary),
			buttonForm("Go back to the version before", "undo", { version: latest.version }),
		]
	);
}

export const importsPage: Page = {
	path: companyRoute("imports"),
	section: "Catalogue",
	permission: "manageCompany",
	async show(visit) {
		const records = await listImports(visit.database, visit.company.id);
		const content = [
			uploadForm(visit),
			await wayBack(visit),
			records.length > 0 && heading("Past imports"),
			table(records, [
				["File", ({ id, fileName }) => link(fileName, visit.path("imports", id)), "lead"],
				["Result", resultOf],
				["Who", ({ author }) => author, "email"],
				["When", ({ createdAt }) => visit.time.format(createdAt), "brief"],
			]),
		];
		return { title: "Import", tabs: catalogueTabs(visit), content };
	},
	async upload(visit) {
		const [file, choices] = await receiveFile(visit.call, ({ mode }) =>
			choicesSchema.parse({ mode }),
		);
		const request = { companyId: visit.company.id, author: visit.caller.email, choices };
		return { to: visit.path("imports", await visit.services.imports.begin(file, request)) };
	},
	actions: {
		async undo(visit, values) {
			const { database, company, caller } = visit;
			const latest = await latestVersion(database, company.id);
			const before = await versionBefore(database, latest);
			if (before && values.version === String(latest.version)) {
				const consequence = `This undoes "${latest.summary}". The catalogue then has ${pluralise(before.itemCount, "item")}.`;
				visit.confirm("Go back to the version before?", consequence, "Go back");
			}
			const { catalogueVersion: _version, ...counts } = await undoVersion(
				database,
				company.id,
				Number(values.version),
				caller.email,
			);
			return { notice: `Went back: ${formatCounts(counts)}.` };
		},
	},
};

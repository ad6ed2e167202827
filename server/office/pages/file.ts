import { formatQuantity } from "@/contract/amounts";
import { RefusedError } from "@/contract/refusal";
import { findItems, openCatalogue } from "@/server/catalogue/reading";
import { refuse } from "@/server/errors";
import { findFiles, type FoundFile } from "@/server/files/browse";
import { type FileLine, linesOf } from "@/server/files/lines";
import { fileResponse } from "@/server/files/received";
import { buttonForm } from "@/server/office/form";
import { backLink } from "@/server/office/frame";
import type { Page } from "@/server/office/page";
import {
	type Content,
	facts,
	link,
	PAGE_SIZE,
	paragraph,
	problem,
	table,
	type TableColumn,
	wordRow,
} from "@/server/office/parts";
import { companyRoute, withQuery } from "@/server/office/paths";
import type { Visit } from "@/server/office/visit";
import { senderOf, typeOf, warningsOf } from "./fileList";
import { MARKING } from "./files";
import { itemName } from "./itemFacts";

const DETAILS: TableColumn<FileLine>[] = [
	["Note", ({ note }) => note],
	["Lot", ({ lot }) => lot],
	["Expiry", ({ expiry }) => expiry, "brief"],
];

async function lineTable(visit: Visit, file: FoundFile): Promise<Content> {
	const batches: FileLine[][] = [];
	let missing = (visit.position ?? 0) + PAGE_SIZE + 1;
	for await (const batch of linesOf(visit.database, file)) {
		batches.push(batch);
		if ((missing -= batch.length) <= 0) break;
	}
	const [lines, more] = visit.pageOf(batches.flat());
	const catalogue = await openCatalogue(visit.database, file.companyId);
	const items = await findItems(
		catalogue,
		lines.map(({ code }) => code),
	);
	const list = table(
		lines.map((line, at) => ({ ...line, item: items[at] })),
		[
			["Item", itemName, "lead"],
			...DETAILS.filter(([, of]) => lines.some(of)),
			["Quantity", ({ qty, item }) => formatQuantity(qty, item?.unit ?? "pc"), "number"],
			["Line", ({ seq }) => seq, "number"],
		],
		"The file has no lines.",
	);
	return [list, more];
}

function unreadable(error: unknown): Content {
	if (!(error instanceof RefusedError)) throw error;
	return paragraph(problem(`${error.message}. The file can still be downloaded.`));
}

export const filePage: Page = {
	path: companyRoute("files", ":id"),
	section: "Files",
	permission: "manageCompany",
	async show(visit) {
		const [file] = await findFiles(visit.database, visit.company.id, { ids: [visit.id] }, 1);
		if (!file) refuse(404, "This company has no such file");
		if (visit.query("download")) return fileResponse(visit.database, file);
		const other = file.importedAt ? "new" : "imported";
		const content = [
			warningsOf(file).map((warning) => paragraph(problem(`${warning}.`))),
			facts({
				Type: typeOf(file),
				Device: senderOf(file),
				Reference: file.reference || false,
				Received: visit.time.format(file.receivedAt),
				Imported: file.importedAt ? visit.time.format(file.importedAt) : "Not yet",
			}),
			wordRow(
				link("Download", visit.here({ download: "csv", after: undefined })),
				buttonForm(`Mark as ${other}`, other, { file: file.id }),
				link("Compare with stock", withQuery(visit.path("totals"), { file: file.id })),
			),
			await lineTable(visit, file).catch(unreadable),
		];
		return { title: file.name, tabs: backLink("Files", visit.path("files")), content };
	},
	actions: MARKING,
};

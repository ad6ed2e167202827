import { pluralise } from "@/contract/wording";
import { findItems, openCatalogue, searchItems, takeItems } from "@/server/catalogue/reading";
import { searchForm } from "@/server/office/form";
import type { Page } from "@/server/office/page";
import { type Content, mainLink, PAGE_SIZE, paragraph, table } from "@/server/office/parts";
import { companyRoute } from "@/server/office/paths";
import type { Visit } from "@/server/office/visit";
import { ITEM_FACTS } from "./itemFacts";
import { catalogueTabs } from "./tabs";

async function itemList(visit: Visit): Promise<Content> {
	const [catalogue, wanted] = [
		await openCatalogue(visit.database, visit.company.id),
		visit.query("q"),
	];
	if (catalogue.itemCount === 0)
		return [
			paragraph("There are no items yet."),
			mainLink("Import your item list", visit.path("imports")),
		];
	const [exact] = await findItems(catalogue, wanted ? [wanted] : []);
	const found = await takeItems(searchItems(catalogue, wanted, visit.position ?? 0), PAGE_SIZE + 1);
	const [revisions, more] = visit.paged(found, ({ seq }) => seq);
	const items = revisions.flatMap(({ item }) => (item.code === exact?.code ? [] : item));
	return [
		paragraph(
			`${pluralise(catalogue.itemCount, "item")}, in the version of ${visit.time.format(catalogue.version)}.`,
		),
		searchForm("Name, code or barcode", wanted),
		table(exact && !visit.position ? [exact, ...items] : items, ITEM_FACTS, "No item matches."),
		more,
	];
}

export const cataloguePage: Page = {
	path: companyRoute("catalogue"),
	section: "Catalogue",
	permission: "manageCompany",
	show: async (visit) => ({
		title: "Catalogue",
		tabs: catalogueTabs(visit),
		content: await itemList(visit),
	}),
};

import { formatPrice, formatQuantity } from "@/contract/amounts";
import { formatCount, pluralise } from "@/contract/wording";
import { openCatalogue, takeItems } from "@/server/catalogue/reading";
import type { Catalogue } from "@/server/catalogue/revisions";
import { refuse } from "@/server/errors";
import { findFiles, type FoundFile } from "@/server/files/browse";
import {
	addUp,
	MAX_TOTALLED_FILES,
	type Total,
	type Totals,
	uncountedItems,
	uncountedTotal,
} from "@/server/files/totals";
import { totalsSheet } from "@/server/files/totalsSheet";
import { backLink } from "@/server/office/frame";
import type { Page } from "@/server/office/page";
import {
	type Content,
	disclosure,
	facts,
	joined,
	link,
	PAGE_SIZE,
	paragraph,
	problem,
	small,
	table,
	tabs,
} from "@/server/office/parts";
import { companyRoute } from "@/server/office/paths";
import type { Visit } from "@/server/office/visit";
import { fileIdsSchema, fileList, filterOf, senderOf, typeOf } from "./fileList";
import { itemName } from "./itemFacts";

const SHARES_SHOWN = 4;
const UNCOUNTED = "uncounted";
const VIEWS: [key: string, name: string, has: (total: Total) => unknown][] = [
	["", "Counted", () => true],
	["different", "Differ from stock", ({ difference }) => difference],
	["several", "In several files", ({ shares }) => shares.length > 1],
	["unknown", "Not in the catalogue", ({ item }) => !item],
];

const plus = (value: number | null): string => (value !== null && value > 0 ? "+" : "");
const signedPrice = (cents: number | null): string => plus(cents) + formatPrice(cents);
const inUnits = ({ item }: Total, qty: number | null = null): string =>
	formatQuantity(qty, item?.unit ?? "pc");

function overlap(total: Total): Content {
	const { shares } = total;
	const named = shares
		.slice(0, SHARES_SHOWN)
		.map(({ file, qty }) => `${inUnits(total, qty)} by ${joined(senderOf(file), file.reference)}`);
	const rest = shares.length > SHARES_SHOWN ? ", …" : "";
	return (
		shares.length > 1 && small(problem(`In ${shares.length} files: ${named.join(", ")}${rest}`))
	);
}

function warnings({ files, leftOut }: Totals): Content {
	const types = [...new Set(files.map(typeOf))];
	const notCounted = files.reduce((sum, file) => sum + (file.notCounted ?? 0), 0);
	return [
		types.length > 1 && `These files are of different types: ${types.join(", ")}.`,
		notCounted > 0 && `The phones report ${pluralise(notCounted, "read")} that they did not count.`,
		...leftOut.map(({ name }) => `${name} is left out, since a later file has the same session.`),
	].map((warning) => warning && paragraph(problem(warning)));
}

function summary(visit: Visit, { files, totals }: Totals): Content {
	const sumOf = (side: typeof Math.max): number =>
		totals.reduce((sum, { atCost }) => sum + side(0, atCost ?? 0), 0);
	const [short, over] = [sumOf(Math.min), sumOf(Math.max)];
	const unvalued = totals.filter(
		({ atCost, difference }) => atCost === null && difference !== 0,
	).length;
	return [
		facts({
			"Difference at cost": signedPrice(short + over),
			Short: signedPrice(short),
			Over: signedPrice(over),
		}),
		small([
			"Of the counted items, against the catalogue's stock as it is now.",
			unvalued > 0 && ` That leaves out ${pluralise(unvalued, "item")} with no stock or no cost.`,
		]),
		disclosure(
			{ title: pluralise(files.length, "file") },
			table(files, [
				["File", ({ id, name }) => link(name, visit.path("files", id)), "lead"],
				["Device", senderOf],
				["Reference", ({ reference }) => reference],
			]),
		),
	];
}

async function uncountedPage(
	visit: Visit,
	catalogue: Catalogue,
	all: Totals,
): Promise<[Total[], Content]> {
	const found = await takeItems(uncountedItems(catalogue, all, visit.position), PAGE_SIZE + 1);
	const [revisions, more] = visit.paged(found, ({ seq }) => seq);
	return [revisions.map(({ item }) => uncountedTotal(item)), more];
}

async function totalList(visit: Visit, catalogue: Catalogue, all: Totals): Promise<Content> {
	const shown = visit.query("view");
	const views = VIEWS.map(([key, name, has]) => ({ key, name, totals: all.totals.filter(has) }));
	const tab = (key: string, name: string): [string, string, boolean] => [
		name,
		visit.here({ view: key, after: undefined }),
		key === shown,
	];
	const [rows, more] =
		shown === UNCOUNTED
			? await uncountedPage(visit, catalogue, all)
			: visit.pageOf((views.find(({ key }) => key === shown) ?? all).totals);
	return [
		tabs("Which items", [
			...views.map(({ key, name, totals }) => tab(key, `${name} (${formatCount(totals.length)})`)),
			tab(UNCOUNTED, "In stock but not counted"),
		]),
		table(
			rows,
			[
				["Item", (total) => [itemName(total), overlap(total)], "lead"],
				[
					"Counted",
					(total) => inUnits(total, total.shares.length > 0 ? total.counted : null),
					"number",
				],
				["Stock", (total) => inUnits(total, total.item?.stock), "number"],
				[
					"Difference",
					(total) => plus(total.difference) + inUnits(total, total.difference),
					"number",
				],
				["At cost", ({ atCost }) => signedPrice(atCost), "number"],
			],
			"There is no such item.",
		),
		more,
	];
}

async function chosenFiles(visit: Visit): Promise<FoundFile[]> {
	const ids = [...new Set(fileIdsSchema.parse(visit.call.req.queries("file") ?? []))];
	const filter = visit.query("all") ? filterOf(visit) : { ids };
	const files = await findFiles(visit.database, visit.company.id, filter, MAX_TOTALLED_FILES + 1);
	return files.length < Math.min(ids.length, MAX_TOTALLED_FILES)
		? refuse(404, "This company has no such file")
		: files;
}

export const totalsPage: Page = {
	path: companyRoute("totals"),
	section: "Totals",
	permission: "manageCompany",
	async show(visit) {
		const files = await chosenFiles(visit);
		if (files.length === 0) {
			const intro = paragraph(
				"Tick the files of one count, to add them up and compare them with stock.",
			);
			return { title: "Totals", content: [intro, await fileList(visit)] };
		}
		const catalogue = await openCatalogue(visit.database, visit.company.id);
		const all = await addUp(catalogue, files);
		return (
			visit.download(() => totalsSheet(catalogue, all)) ?? {
				title: "Totals",
				tabs: backLink("Choose other files", visit.path("totals")),
				content: [
					warnings(all),
					summary(visit, all),
					visit.downloadLinks(catalogue.itemCount + all.totals.filter(({ item }) => !item).length),
					await totalList(visit, catalogue, all),
				],
			}
		);
	},
};

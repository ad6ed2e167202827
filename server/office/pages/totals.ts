import { formatPrice, formatQuantity } from "@/contract/amounts";
import { formatCount, pluralise } from "@/contract/wording";
import { openCatalogue, takeItems } from "@/server/catalogue/reading";
import { refuse } from "@/server/errors";
import { findFiles, type FoundFile } from "@/server/files/browse";
import {
	atCost,
	largestFirst,
	MAX_TOTALLED_FILES,
	type Sum,
	type Total,
	Totals,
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
const VIEWS: [key: string, name: string, has: (sum: Sum) => unknown][] = [
	["", "Counted", () => true],
	["different", "Differ from stock", ({ difference }) => difference],
	["several", "In several files", ({ fileCount }) => fileCount > 1],
	["unknown", "Not in the catalogue", ({ seq }) => seq === 0],
];

const plus = (value: number | null): string => (value !== null && value > 0 ? "+" : "");
const signedPrice = (cents: number | null): string => plus(cents) + formatPrice(cents);
const inUnits = ({ item }: Total, qty: number | null = null): string =>
	formatQuantity(qty, item?.unit ?? "pc");

function overlap(total: Total): Content {
	const { shares } = total;
	const named = shares
		.slice(0, SHARES_SHOWN)
		.map(([file, qty]) => `${inUnits(total, qty)} by ${joined(senderOf(file), file.reference)}`);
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

function summary(visit: Visit, { files, sums }: Totals): Content {
	const sumOf = (side: typeof Math.max): number =>
		sums.reduce((all, sum) => all + side(0, atCost(sum) ?? 0), 0);
	const [short, over] = [sumOf(Math.min), sumOf(Math.max)];
	const unvalued = sums.filter((sum) => atCost(sum) === null && sum.difference !== 0).length;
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

async function countedPage(visit: Visit, all: Totals, sums: Sum[]): Promise<[Total[], Content]> {
	const [shown, more] = visit.pageOf(largestFirst(sums, (visit.position ?? 0) + PAGE_SIZE + 1));
	return [await all.withDetails(shown), more];
}

async function uncountedPage(visit: Visit, all: Totals): Promise<[Total[], Content]> {
	const found = await takeItems(all.uncounted(visit.position), PAGE_SIZE + 1);
	const [revisions, more] = visit.paged(found, ({ seq }) => seq);
	return [revisions.map(uncountedTotal), more];
}

async function totalList(visit: Visit, all: Totals): Promise<Content> {
	const shown = visit.query("view");
	const views = VIEWS.map(([key, name, has]) => ({ key, name, sums: all.sums.filter(has) }));
	const tab = (key: string, name: string): [string, string, boolean] => [
		name,
		visit.here({ view: key, after: undefined }),
		key === shown,
	];
	const [rows, more] =
		shown === UNCOUNTED
			? await uncountedPage(visit, all)
			: await countedPage(visit, all, (views.find(({ key }) => key === shown) ?? all).sums);
	return [
		tabs("Which items", [
			...views.map(({ key, name, sums }) => tab(key, `${name} (${formatCount(sums.length)})`)),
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
				["At cost", (total) => signedPrice(atCost(total)), "number"],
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
		const all = await Totals.of(catalogue, files);
		return (
			visit.download(() => totalsSheet(all)) ?? {
				title: "Totals",
				tabs: backLink("Choose other files", visit.path("totals")),
				content: [
					warnings(all),
					summary(visit, all),
					visit.downloadLinks(catalogue.itemCount + all.sums.filter(({ seq }) => seq === 0).length),
					await totalList(visit, all),
				],
			}
		);
	},
};

import type { Item } from "@/contract/item";
import { formatCount } from "@/contract/wording";
import type { Preview } from "@/server/import/plan";
import { type Content, facts, heading, joined, problem, small, table } from "@/server/office/parts";
import type { Visit } from "@/server/office/visit";
import { ITEM_FACTS } from "./itemFacts";

const EFFECTS = { added: "Added", changed: "Changed", renamed: "Code changed", removed: "Removed" };

const describe = (item: Item): string =>
	joined(...ITEM_FACTS.slice(2).map(([name, of]) => of(item) !== "–" && `${name} ${of(item)}`));

const describeChange = (before: Item, after: Item): string =>
	joined(
		...ITEM_FACTS.map(
			([name, of]) => of(before) !== of(after) && `${name} ${of(before)} → ${of(after)}`,
		),
	);

export function previewCounts({ counts }: Preview): Content {
	const alarming = (count: number): Content => (count > 0 ? problem(formatCount(count)) : "0");
	return facts({
		Added: formatCount(counts.added),
		Changed: formatCount(counts.changed),
		[EFFECTS.renamed]: counts.renamed > 0 && formatCount(counts.renamed),
		Removed: alarming(counts.removed),
		Unchanged: formatCount(counts.unchanged),
		"Rejected rows": alarming(counts.rejected),
	});
}

export function previewDetails(visit: Visit, { counts, examples, rejections }: Preview): Content {
	const rows = examples.map((example) => ({
		...example,
		item: (example.after ?? example.before)!,
	}));
	return [
		rejections.length > 0 && [
			heading("Rejected rows"),
			table(rejections, [
				["Cause", ({ cause }) => cause, "lead"],
				["Item", ({ codes, description }) => joined(codes[0], description)],
				["Row", ({ row }) => row, "number"],
			]),
			visit.downloadLinks(counts.rejected),
		],
		rows.length > 0 && heading("Examples"),
		table(rows, [
			["Item", ({ item }) => [item.description, small(item.code)], "lead"],
			["Effect", ({ effect }) => EFFECTS[effect], "brief"],
			[
				"Details",
				({ item, before, after }) =>
					before && after ? describeChange(before, after) : describe(item),
			],
		]),
	];
}

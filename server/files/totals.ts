import { type Cents, divideRounded, ONE, type Thousandths } from "@/contract/decimal";
import type { Item } from "@/contract/item";
import { allItems, findItems, type ItemRevision } from "@/server/catalogue/reading";
import type { Catalogue } from "@/server/catalogue/revisions";
import { refuse } from "@/server/errors";
import { forEachInTurns, letOthersRun } from "@/server/turns";
import type { FoundFile } from "./browse";
import { linesOf } from "./lines";

export const MAX_TOTALLED_FILES = 500;
const MAX_TOTALLED_MEGABYTES = 100;

export interface Total {
	code: string;
	/** Undefined for a code that is not in the catalogue. */
	item: Item | undefined;
	counted: Thousandths;
	shares: { file: FoundFile; qty: Thousandths }[];
	/** These two are null where the stock, or the cost, is not known. */
	difference: Thousandths | null;
	atCost: Cents | null;
}

export interface Totals {
	files: FoundFile[];
	/** Earlier files of a session that was sent again, which would count its lines twice. */
	leftOut: FoundFile[];
	/** The largest difference at cost comes first. */
	totals: Total[];
}

function compareWithStock(total: Total): Total {
	const { stock = null, costPrice = null } = total.item ?? {};
	if (stock === null) return total;
	const difference = (total.difference = total.counted - stock);
	if (costPrice !== null)
		total.atCost = Math.sign(difference) * divideRounded(Math.abs(difference) * costPrice, ONE);
	return total;
}

const emptyTotal = (code: string, item?: Item): Total => ({
	code,
	item,
	counted: 0,
	shares: [],
	difference: null,
	atCost: null,
});

export const uncountedTotal = (item: Item): Total => compareWithStock(emptyTotal(item.code, item));

function addShare(total: Total, file: FoundFile, qty: Thousandths): void {
	const share = total.shares.findLast((each) => each.file === file);
	total.counted += qty;
	if (share) share.qty += qty;
	else total.shares = total.shares.concat({ file, qty });
}

/** `found` is newest first. */
export async function addUp(catalogue: Catalogue, found: FoundFile[]): Promise<Totals> {
	if (
		found.length > MAX_TOTALLED_FILES ||
		found.reduce((sum, { size }) => sum + size, 0) > MAX_TOTALLED_MEGABYTES * 1e6
	)
		refuse(
			413,
			`Totals take up to ${MAX_TOTALLED_FILES} files, of ${MAX_TOTALLED_MEGABYTES} MB together. Choose fewer.`,
		);
	const leftOut = found.filter(
		(file) =>
			file.sessionId !== null &&
			file !== found.find(({ sessionId }) => sessionId === file.sessionId),
	);
	const files = found.filter((file) => !leftOut.includes(file)).reverse();
	const byCode = new Map<string, Total>();
	for (const file of files) {
		await letOthersRun();
		for await (const lines of linesOf(catalogue.queries, file)) {
			for (const { code, qty } of lines) {
				let total = byCode.get(code);
				if (!total) byCode.set(code, (total = emptyTotal(code)));
				addShare(total, file, qty);
			}
		}
	}
	const items = await findItems(catalogue, [...byCode.keys()]);
	// A phone writes the barcode of an item that it doesn't know yet, or whose code has changed since.
	await forEachInTurns([...byCode.values()], (total, at) => {
		const item = (total.item = items[at]);
		if (!item || item.code === total.code) return;
		byCode.delete(total.code);
		if (!byCode.has(item.code)) byCode.set(item.code, emptyTotal(item.code, item));
		for (const { file, qty } of total.shares) addShare(byCode.get(item.code)!, file, qty);
	});
	const size = (value: number | null): number => Math.abs(value ?? 0);
	const totals = Array.from(byCode.values(), compareWithStock).sort(
		(a, b) => size(b.atCost) - size(a.atCost) || size(b.difference) - size(a.difference),
	);
	return { files, leftOut, totals };
}

/** The items in stock that none of the files has, in the catalogue's order. */
export async function* uncountedItems(
	catalogue: Catalogue,
	{ totals }: Totals,
	after = 0,
): AsyncGenerator<ItemRevision[]> {
	const counted = new Set(totals.map(({ code }) => code));
	for await (const revisions of allItems(catalogue, after))
		yield revisions.filter(({ code, item }) => (item.stock ?? 0) > 0 && !counted.has(code));
}

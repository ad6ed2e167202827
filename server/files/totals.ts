import { type Cents, divideRounded, ONE, type Thousandths } from "@/contract/decimal";
import type { Item } from "@/contract/item";
import { CodeIndex } from "@/server/catalogue/codeIndex";
import { allItems, findEach, type ItemRevision } from "@/server/catalogue/reading";
import { type Catalogue, revisionsAt } from "@/server/catalogue/revisions";
import { refuse } from "@/server/errors";
import { letOthersRun, stepsOf } from "@/server/turns";
import type { FoundFile } from "./browse";
import { linesOf } from "./lines";

export const MAX_TOTALLED_FILES = 500;
const MAX_TOTALLED_MEGABYTES = 100;
const LINES_PER_TURN = 50_000;

/** One code's figures. Its item is read again only if it is shown. */
export interface Sum {
	code: string;
	/** Its item's revision, or 0 for a code that is not in the catalogue. */
	seq: number;
	counted: Thousandths;
	fileCount: number;
	/** These two are null where the stock, or the cost, is not known. */
	difference: Thousandths | null;
	cost: Cents | null;
}

export interface Total extends Sum {
	item: Item | undefined;
	shares: [FoundFile, Thousandths][];
}

function emptySum(code: string, { seq = 0, item }: Partial<ItemRevision> = {}): Sum {
	const stock = item?.stock ?? null;
	return {
		code,
		seq,
		counted: 0,
		fileCount: 0,
		difference: stock && -stock,
		cost: item?.costPrice ?? null,
	};
}

export const uncountedTotal = (revision: ItemRevision): Total =>
	Object.assign(emptySum(revision.code, revision), { item: revision.item, shares: [] });

export function atCost({ difference, cost }: Sum): Cents | null {
	if (difference === null || cost === null) return null;
	return Math.sign(difference) * divideRounded(Math.abs(difference) * cost, ONE);
}

/** The first `count`, by the size of their difference at cost, and then in units. */
export function largestFirst(sums: Sum[], count = sums.length): Sum[] {
	const sizeOf = (sum: Sum): number => Math.abs(atCost(sum) ?? 0);
	const least = new Float64Array(sums.map(sizeOf)).sort().at(-count) ?? 0;
	return sums
		.filter((sum) => sizeOf(sum) >= least)
		.sort(
			(a, b) => sizeOf(b) - sizeOf(a) || Math.abs(b.difference ?? 0) - Math.abs(a.difference ?? 0),
		)
		.slice(0, count);
}

/** The lines of some files, added up by item. */
export class Totals {
	readonly sums: Sum[] = [];
	private readonly index = new CodeIndex();
	/** By line. `earlier` is the line before it with the same item, or -1. */
	private readonly lines: Record<"code" | "qty" | "file" | "earlier", number[]> = {
		code: [],
		qty: [],
		file: [],
		earlier: [],
	};
	/** By the code's number. */
	private lastLines = new Int32Array();

	private constructor(
		readonly catalogue: Catalogue,
		readonly files: FoundFile[],
		/** Earlier files of a session that was sent again, which would count its lines twice. */
		readonly leftOut: FoundFile[],
	) {}

	/** `found` is newest first. */
	static async of(catalogue: Catalogue, found: FoundFile[]): Promise<Totals> {
		const bytes = found.reduce((sum, { size }) => sum + size, 0);
		if (found.length > MAX_TOTALLED_FILES || bytes > MAX_TOTALLED_MEGABYTES * 1e6)
			refuse(
				413,
				`Totals take up to ${MAX_TOTALLED_FILES} files, of ${MAX_TOTALLED_MEGABYTES} MB together. Choose fewer.`,
			);
		const leftOut = found.filter(
			(file) =>
				file.sessionId !== null &&
				file !== found.find(({ sessionId }) => sessionId === file.sessionId),
		);
		const totals = new Totals(
			catalogue,
			found.filter((file) => !leftOut.includes(file)).reverse(),
			leftOut,
		);
		await totals.readLines();
		await totals.addUp();
		return totals;
	}

	/** For a page's or a batch's worth. */
	async withDetails(sums: Sum[]): Promise<Total[]> {
		const revisions = await revisionsAt(
			this.catalogue,
			sums.map(({ seq }) => seq),
		);
		const items = new Map(revisions.map(({ seq, item }) => [seq, item!]));
		return sums.map((sum) => ({
			...sum,
			item: items.get(sum.seq),
			shares: this.sharesOf(sum.code),
		}));
	}

	/** The items in stock that none of the files has, in the catalogue's order. */
	async *uncounted(after = 0): AsyncGenerator<ItemRevision[]> {
		for await (const revisions of allItems(this.catalogue, after))
			yield revisions.filter(
				({ code, item }) => (item.stock ?? 0) > 0 && this.index.numberOf(code) < 0,
			);
	}

	private async readLines(): Promise<void> {
		const { lines, index } = this;
		for (const [at, file] of this.files.entries()) {
			await letOthersRun();
			for await (const batch of linesOf(this.catalogue.queries, file)) {
				for (const { code, qty } of batch) {
					lines.code.push(index.add(code));
					lines.qty.push(qty);
					lines.file.push(at);
				}
			}
		}
	}

	private async addUp(): Promise<void> {
		const { lines, index, sums } = this;
		// A phone writes the barcode of an item that it doesn't know yet, or whose code has changed since.
		const owners = Int32Array.from(index.codes.keys());
		// Each code may bring its item's own. 0 is no sum yet.
		const places = new Int32Array(2 * owners.length);
		await findEach(this.catalogue, index, (number, revision) => {
			if (revision.code !== index.codes[number]) owners[number] = index.add(revision.code);
			places[owners[number]] ||= sums.push(emptySum(index.codes[owners[number]], revision));
		});
		const lastLines = (this.lastLines = new Int32Array(index.codes.length).fill(-1));
		for await (const [start, end] of stepsOf([0, lines.code.length], LINES_PER_TURN)) {
			for (let line = start; line < end; line++) {
				const owner = owners[lines.code[line]];
				const sum = sums[(places[owner] ||= sums.push(emptySum(index.codes[owner]))) - 1];
				const earlier = (lines.earlier[line] = lastLines[owner]);
				lastLines[owner] = line;
				sum.counted += lines.qty[line];
				if (sum.difference !== null) sum.difference += lines.qty[line];
				if (earlier < 0 || lines.file[earlier] !== lines.file[line]) sum.fileCount++;
			}
		}
	}

	private sharesOf(code: string): Total["shares"] {
		const [{ file, qty, earlier }, shares] = [this.lines, new Map<FoundFile, Thousandths>()];
		for (let line = this.lastLines[this.index.numberOf(code)]; line >= 0; line = earlier[line])
			shares.set(this.files[file[line]], (shares.get(this.files[file[line]]) ?? 0) + qty[line]);
		return [...shares].reverse();
	}
}

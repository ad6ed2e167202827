import { pluralise, truncate } from "@/contract/wording";
import { codeKey } from "@/core/codes/codeKey";
import type { CatalogueChange } from "@/server/catalogue/draft";
import { checkItemCount } from "@/server/catalogue/publish";
import { allItems, hasItem, itemsCovering, revisionsLike } from "@/server/catalogue/reading";
import type { Catalogue } from "@/server/catalogue/revisions";
import { isSameItem, type StoredItem } from "@/server/catalogue/storedItem";
import { forEachInTurns } from "@/server/turns";
import {
	codesOf,
	complete,
	joinedCodes,
	keysOf,
	proofOf,
	renames,
	rulesOut,
	spellsCodeOf,
	withoutZeros,
	withZeros,
} from "./matching";
import type { ListedItem, Listing, Rejection } from "./rows/listing";
import { sparedBy } from "./spared";

const EXAMPLES = 5;
/** A replace that removes more needs a second yes. */
const MANY_REMOVED = 1 / 5;
// prettier-ignore
const BLANK: StoredItem = { code: "", altCodes: [], description: "", salePrice: null, costPrice: null, promoPrice: null, stock: null, unit: "pc", packs: [] };

type Effect = "added" | "changed" | "renamed" | "removed";

export interface Preview {
	counts: Record<Effect | "unchanged" | "rejected", number>;
	itemsBefore: number;
	removesMany: boolean;
	examples: { effect: Effect; before?: StoredItem; after?: StoredItem }[];
	rejections: Rejection[];
}

export interface Plan {
	/** The catalogue's, to which the change applies. */
	version: number;
	change: CatalogueChange;
	preview: Preview;
}

const mayHaveLostZeros = ({ code }: StoredItem): string =>
	`It may be the catalogue's ${code}, whose code or barcode has lost its zeros in a spreadsheet`;

/** Works out what a file changes in a catalogue. It uses the listing up. */
class Planner {
	readonly change: CatalogueChange = { items: [], removed: [] };
	readonly counts = { added: 0, changed: 0, renamed: 0, removed: 0, unchanged: 0 };
	examples: Preview["examples"] = [];
	/** The rows that have found an item by another code than its own, under that item's. */
	private readonly claims = new Map<string, ListedItem>();
	/** Rows whose code is also what a spreadsheet makes of another item's. */
	private readonly lookalikes: [ListedItem, padded: StoredItem][] = [];

	constructor(
		private readonly catalogue: Catalogue,
		private readonly listing: Listing,
	) {}

	async plan(isReplace: boolean): Promise<void> {
		const { catalogue, listing } = this;
		const unlisted: StoredItem[] = [];
		for await (const revisions of isReplace
			? allItems(catalogue)
			: itemsCovering(catalogue, listing.index.codes)) {
			for (const { seq, code, item } of revisions) {
				if (!item) continue;
				const listed = listing.find(code);
				if (listed) this.match(listed, item, seq);
				else this.noteLookalikes(item);
				if (!listed && isReplace) unlisted.push(item);
			}
		}
		const unmatched: ListedItem[] = [];
		await forEachInTurns(listing.items, (listed) => listed.replaces || unmatched.push(listed));
		const [owners, twins] = [
			await this.ownersOfCodes(unmatched),
			await this.rowsWithBarcodes(unmatched),
		];
		await forEachInTurns(unmatched, (listed) => this.place(listed, owners, twins));
		this.rejectLookalikes();
		if (unlisted.length === 0) return;
		const isSpared = await sparedBy(listing.rejections);
		await forEachInTurns(unlisted, (item) => {
			if (!this.claims.has(item.code) && !isSpared(item)) this.note("removed", item);
		});
	}

	private note(effect: Effect, before?: StoredItem, after?: StoredItem): void {
		if (++this.counts[effect] <= EXAMPLES) this.examples.push({ effect, before, after });
		if (after) this.change.items.push(after);
		if (before && before.code !== after?.code) this.change.removed.push(before.code);
	}

	private match(listed: ListedItem, before: StoredItem, seq = 0): void {
		listed.replaces = seq;
		listed.proof = proofOf(listed, before);
		const after = complete(listed, before);
		if (isSameItem(before, after)) this.counts.unchanged++;
		else this.note(before.code === after.code ? "changed" : "renamed", before, after);
	}

	private rowOf({ code }: StoredItem): ListedItem | undefined {
		return this.listing.find(code) ?? this.claims.get(code);
	}

	private noteLookalikes(item: StoredItem): void {
		for (const bare of codesOf(item).map(withoutZeros)) {
			const listed = bare && this.listing.find(bare);
			if (listed) this.lookalikes.push([listed, item]);
		}
	}

	/** Their matches are taken back, since waiting for the other item would hold the whole catalogue in memory. */
	private rejectLookalikes(): void {
		const { change, counts } = this;
		const rejected = new Set<unknown>();
		for (const [listed, padded] of this.lookalikes) {
			const isSettled = !listed.replaces || this.rowOf(padded) || rulesOut(listed, padded);
			if (isSettled || rejected.has(listed)) continue;
			rejected.add(listed);
			this.listing.rejectItem(listed, mayHaveLostZeros(padded));
		}
		if (rejected.size === 0) return;
		const kept = change.items.filter((item) => !rejected.has(item));
		const changed = change.items.length - kept.length;
		counts.changed -= changed;
		counts.unchanged -= rejected.size - changed;
		change.items = kept;
		this.examples = this.examples.filter(({ after }) => !rejected.has(after));
	}

	/** The catalogue's items that share a code or barcode with these rows, under each of their codes' keys. */
	private async ownersOfCodes(rows: ListedItem[]): Promise<Map<string, StoredItem[]>> {
		const [owners, codes] = [new Map<string, StoredItem[]>(), [] as string[]];
		if (this.catalogue.itemCount === 0) return owners;
		await forEachInTurns(rows, (listed) => codes.push(...codesOf(listed)));
		for await (const revisions of revisionsLike(this.catalogue, codes)) {
			for (const { item } of revisions.filter(hasItem))
				for (const key of new Set(keysOf(item)))
					if (!owners.get(key)?.push(item)) owners.set(key, [item]);
		}
		return owners;
	}

	/** For each of these rows that has only a barcode, a row that has that barcode beside a code of its own. */
	private async rowsWithBarcodes(rows: ListedItem[]): Promise<Map<string, ListedItem>> {
		const [wanted, found] = [new Set<string>(), new Map<string, ListedItem>()];
		await forEachInTurns(rows, ({ code, hasOwnCode }) => hasOwnCode || wanted.add(codeKey(code)));
		if (wanted.size === 0) return found;
		await forEachInTurns(this.listing.items, (listed) => {
			if (!listed.hasOwnCode) return;
			for (const key of keysOf(listed)) if (wanted.has(key)) found.set(key, listed);
		});
		return found;
	}

	private place(
		listed: ListedItem,
		owners: Map<string, StoredItem[]>,
		twins: Map<string, ListedItem>,
	): void {
		const add = (): void => this.note("added", undefined, complete(listed, BLANK));
		if (owners.size + twins.size === 0) return add();
		const reject = (cause: string): void => this.listing.rejectItem(listed, cause);
		const rowOf = (item: StoredItem): ListedItem | undefined => this.rowOf(item);
		const ownersOf = (code: string): StoredItem[] => owners.get(codeKey(code)) ?? [];
		const sharers = codesOf(listed).map(ownersOf);
		const padded = codesOf(listed).map((code) =>
			[code, ...withZeros(code)]
				.flatMap(ownersOf)
				.filter((item) => !rowOf(item) && codesOf(item).map(withoutZeros).includes(code)),
		);
		const isSole = (items: StoredItem[], at: number): boolean =>
			new Set([...items, ...padded[at]]).size === 1;
		const sole = [...new Set(sharers.filter(isSole).flat())];
		const free = sole.filter((item) => !rowOf(item));
		// An item's own row may have taken the barcode from it.
		const stillShares = (row?: ListedItem): boolean =>
			row !== undefined && keysOf(row).some((key) => keysOf(listed).includes(key));
		const twin = listed.hasOwnCode
			? undefined
			: (twins.get(codeKey(listed.code)) ?? sole.map(rowOf).find(stillShares));
		if (twin) return reject(`Row ${twin.row} is of the same item`);
		if (free.length > 1)
			return reject(
				`Its barcodes belong to different items: ${truncate(free.map(({ code }) => code).join(", "), 100)}`,
			);
		if (free.length === 1) return this.claim(listed, free[0]);
		const [lookalike] = padded.flat();
		if (lookalike) return reject(mayHaveLostZeros(lookalike));
		const shared = listed.hasOwnCode ? undefined : sharers.find(({ length }) => length > 1);
		if (shared)
			reject(
				`${pluralise(shared.length, "item")} have its barcode, and it has no code to tell which`,
			);
		else add();
	}

	private claim(listed: ListedItem, item: StoredItem): void {
		this.claims.set(item.code, listed);
		if (!renames(listed, item)) {
			const isByOwnCode = listed.hasOwnCode && spellsCodeOf(listed, item);
			if (!isByOwnCode) listed.altCodes = joinedCodes(item, listed);
			listed.code = item.code;
		}
		this.match(listed, item);
	}
}

export async function planImport(
	catalogue: Catalogue,
	listing: Listing,
	mode: "update" | "replace" = "update",
): Promise<Plan> {
	const planner = new Planner(catalogue, listing);
	await planner.plan(mode === "replace");
	const { change, counts, examples } = planner;
	const { itemCount } = catalogue;
	checkItemCount(itemCount + counts.added - counts.removed);
	const rejections = listing.rejections.sort((a, b) => a.row - b.row);
	const preview = {
		counts: { ...counts, rejected: rejections.length },
		itemsBefore: itemCount,
		removesMany: counts.removed > itemCount * MANY_REMOVED,
		examples,
		rejections: rejections.slice(0, EXAMPLES),
	};
	return { version: catalogue.version, change, preview };
}

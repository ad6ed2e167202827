import type { ItemRow } from "@/contract/catalogue";
import { type Item, itemOf } from "@/contract/item";
import { MAX_DESCRIPTION_LENGTH } from "@/contract/limits";
import { isReplaced, type Layers, lookUp } from "@/core/catalogue/lookup";
import { isItemRow } from "@/core/catalogue/row";
import { plainSpelling } from "@/core/codes/codeKey";
import type { Pause } from "@/core/ports";
import { candidatesOf } from "./candidates";
import { createItemFilter } from "./itemFilter";
import { orderKey, parseQuery, type Query, type Tier, tierOf, TIERS } from "./ranking";
import type { SearchPart } from "./searchPart";
import type { Sieve } from "./sieve";
import { foldCodes, foldToWords } from "./words";

export interface SearchRequest {
	query: string;
	limit: number;
	/** An aborted search rejects. */
	signal?: { readonly aborted: boolean };
	/** Gets the items so far before a step that may be slow: loading the index, or looking inside words and codes. */
	onFirstItems?(items: Item[], nextTier: Tier): void;
}

/** A part's next match. */
interface Head {
	part: SearchPart;
	sieve: Sieve;
	rank: number;
	rowNumber: number;
	row: ItemRow;
	key: string;
}

/** Gives `take` the tier's rows from all parts in their order, until it wants no more. */
async function mergeTier(
	parts: SearchPart[],
	tier: Tier,
	query: Query,
	pace: Pause,
	take: (head: Head) => Promise<boolean>,
): Promise<void> {
	/** The best is last. */
	const heads: Head[] = [];

	async function advance(part: SearchPart, sieve: Sieve, from: number): Promise<void> {
		const { rows } = await part.index();
		for (let rank = sieve.next(from); rank >= 0; rank = sieve.next(rank + 1)) {
			await pace();
			const rowNumber = part.firstRow + rows[rank];
			const row = await part.reader.row(rowNumber);
			if (!isItemRow(row)) continue;
			const [name] = foldToWords([row[1]]);
			if (tierOf(query, name, () => foldCodes([row]).lines[0]) !== tier) continue;
			const key = orderKey(name, row[0]);
			let place = heads.length;
			while (place > 0 && heads[place - 1].key < key) place--;
			heads.splice(place, 0, { part, sieve, rank, rowNumber, row, key });
			return;
		}
	}

	for (const part of parts) {
		await pace();
		await advance(part, await candidatesOf(part, tier, query, pace), 0);
	}
	for (let head = heads.pop(); head && (await take(head)); head = heads.pop())
		await advance(head.part, head.sieve, head.rank + 1);
}

/** The item whose primary code is spelled just so comes first. */
async function itemsWithCode(layers: Layers, code: string, pace: Pause): Promise<Item[]> {
	const items = await lookUp(layers, plainSpelling(code), pace);
	const isExact = (item: Item): boolean => item.code === code;
	const others = items.filter((item) => !isExact(item));
	return [...items.filter(isExact), ...(others.length > 1 ? createItemFilter(others)("") : others)];
}

/** Items with that very code come first, and then those of each tier. */
export async function search(
	layers: Layers,
	parts: SearchPart[],
	{ query: typed, limit, onFirstItems }: SearchRequest,
	pace: Pause,
): Promise<Item[]> {
	if (typed.trim() === "" || typed.trim().length > MAX_DESCRIPTION_LENGTH) return [];
	const query = parseQuery(typed);
	const items = (await itemsWithCode(layers, typed.trim(), pace)).slice(0, limit);
	const listedByCode = new Set(items.map((item) => item.code));
	for (const tier of query.words.length > 0 ? TIERS : []) {
		if (items.length >= limit) break;
		if (tier !== "wordStarts") onFirstItems?.([...items], tier);
		await mergeTier(parts, tier, query, pace, async ({ part, rowNumber, row }) => {
			const isLeftOut =
				listedByCode.has(row[0]) ||
				(await isReplaced(layers, layers.indexOf(part.reader), rowNumber, row[0]));
			return isLeftOut || items.push(itemOf(row)) < limit;
		});
	}
	return items;
}

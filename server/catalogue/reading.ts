import { fold } from "@/contract/fold";
import { codeKey } from "@/core/codes/codeKey";
import type { Database, Queries } from "@/server/database/database";
import { forEachInTurns, stepsOf } from "@/server/turns";
import { blockSteps, seqsWithCodes, seqsWithWords } from "./blockScans";
import { CodeIndex } from "./codeIndex";
import {
	BATCH_ROWS,
	type Catalogue,
	readRevisions,
	type Revision,
	revisionsAt,
	SCATTERED_ROWS,
} from "./revisions";
import type { StoredItem } from "./storedItem";
import { latestVersion } from "./versions";

const MAX_SEARCH_WORDS = 10;

export type ItemRevision = Revision & { item: StoredItem };

export const hasItem = (revision: Revision): revision is ItemRevision => revision.item !== null;

export async function openCatalogue(
	database: Database,
	companyId: string,
	queries: Queries = database,
): Promise<Catalogue> {
	return { ...(await latestVersion(queries, companyId)), queries, engine: database.engine };
}

export async function* allItems(catalogue: Catalogue, after = 0): AsyncGenerator<ItemRevision[]> {
	for await (const [start, end] of blockSteps(catalogue, after, BATCH_ROWS)) {
		yield (await readRevisions(catalogue, [Math.max(start, after), end])).filter(hasItem);
	}
}

/** All that have one of these codes in any spelling or with any zeros in front, removals too, and now and then one that doesn't. */
export async function* revisionsLike(
	catalogue: Catalogue,
	codes: string[],
): AsyncGenerator<Revision[]> {
	const seqs = await seqsWithCodes(catalogue, codes);
	for await (const range of stepsOf([0, seqs.length], SCATTERED_ROWS))
		yield revisionsAt(catalogue, seqs.slice(...range));
}

/** At least the items with just these codes. Reading on is quicker than looking up, unless they are few. */
export function itemsCovering(catalogue: Catalogue, codes: string[]): AsyncGenerator<Revision[]> {
	return codes.length > catalogue.itemCount / 2
		? allItems(catalogue)
		: revisionsLike(catalogue, codes);
}

/** For each code, the item that has just that code, or else the only one with its like as a code or barcode. */
export async function findEach(
	catalogue: Catalogue,
	index: CodeIndex,
	take: (number: number, revision: ItemRevision) => unknown,
): Promise<void> {
	const isFound = new Uint8Array(index.codes.length);
	let hasLikes = false;
	for await (const revisions of itemsCovering(catalogue, index.codes)) {
		hasLikes = true;
		for (const revision of revisions.filter(hasItem)) {
			const number = index.numberOf(revision.code);
			if (number < 0) continue;
			isFound[number] = 1;
			take(number, revision);
		}
	}
	const others = index.codes.filter((_code, number) => hasLikes && !isFound[number]);
	const byKey = new Map(others.map((code) => [codeKey(code), new Set<ItemRevision>()]));
	for await (const revisions of revisionsLike(catalogue, others))
		for (const revision of revisions.filter(hasItem))
			for (const code of [revision.code, ...revision.item.altCodes])
				byKey.get(codeKey(code))?.add(revision);
	await forEachInTurns(others, (code) => {
		const [first, second] = byKey.get(codeKey(code))!;
		if (first && !second) take(index.numberOf(code), first);
	});
}

export async function findItems(
	catalogue: Catalogue,
	codes: string[],
): Promise<(StoredItem | undefined)[]> {
	const [index, items] = [new CodeIndex(), [] as StoredItem[]];
	const numbers = codes.map((code) => index.add(code));
	await findEach(catalogue, index, (number, { item }) => (items[number] = item));
	return numbers.map((number) => items[number]);
}

/** Items whose name and codes hold every word, in stored order. */
export async function* searchItems(
	catalogue: Catalogue,
	query: string,
	after: number,
): AsyncGenerator<ItemRevision[]> {
	const words = fold(query)
		.match(/[^\s\0]+/g)
		?.slice(0, MAX_SEARCH_WORDS);
	if (!words) return yield* allItems(catalogue, after);
	for await (const seqs of seqsWithWords(catalogue, words, after))
		yield (await revisionsAt(catalogue, seqs)).filter(hasItem);
}

/** Stops reading once it has enough. */
export async function takeItems(
	batches: AsyncIterable<ItemRevision[]>,
	count: number,
): Promise<ItemRevision[]> {
	const taken: ItemRevision[] = [];
	for await (const batch of batches) if (taken.push(...batch) >= count) break;
	return taken.slice(0, count);
}

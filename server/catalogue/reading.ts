import { fold } from "@/contract/fold";
import { codeKey } from "@/core/codes/codeKey";
import type { Database, Queries } from "@/server/database/database";
import { stepsOf } from "@/server/turns";
import { seqsWithCodes, seqsWithWords } from "./blocks";
import {
	BATCH_ROWS,
	type Catalogue,
	hasSeq,
	inVersion,
	readRevisions,
	type Revision,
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
	for await (const range of stepsOf([after, catalogue.lastSeq], BATCH_ROWS))
		yield (await readRevisions(catalogue.queries, inVersion(catalogue, range, false))).filter(
			hasItem,
		);
}

async function revisionsAt(catalogue: Catalogue, seqs: number[]): Promise<Revision[]> {
	const published = seqs.filter((seq) => seq <= catalogue.lastSeq);
	if (published.length === 0) return [];
	return readRevisions(catalogue.queries, (where) =>
		where.and([
			hasSeq(catalogue, published),
			where("endsAt", "is", null).or("endsAt", ">=", catalogue.lastSeq),
		]),
	);
}

/** All that have one of these codes in any spelling, removals too, and now and then one that doesn't. */
export async function* revisionsLike(
	catalogue: Catalogue,
	codes: string[],
): AsyncGenerator<Revision[]> {
	const seqs = await seqsWithCodes(catalogue, codes);
	for await (const range of stepsOf([0, seqs.length], BATCH_ROWS))
		yield revisionsAt(catalogue, seqs.slice(...range));
}

/** For each code, the item that has just that code, or else the only one with its like as a code or barcode. */
export async function findItems(
	catalogue: Catalogue,
	codes: string[],
): Promise<(StoredItem | undefined)[]> {
	const byCode = new Map<string, StoredItem>();
	for await (const revisions of revisionsLike(catalogue, codes))
		for (const { code, item } of revisions) if (item) byCode.set(code, item);
	const found = codes.map((code) => byCode.get(code));
	const others = codes.filter((_code, at) => !found[at]);
	const byKey = new Map(others.map((code) => [codeKey(code), new Set<StoredItem>()]));
	for await (const revisions of revisionsLike(catalogue, others))
		for (const { item } of revisions.filter(hasItem))
			for (const code of [item.code, ...item.altCodes])
				byKey.get(codeKey(code))?.add(byCode.get(item.code)!);
	return found.map((item, at) => {
		const alike = item ? null : byKey.get(codeKey(codes[at]));
		return alike?.size === 1 ? [...alike][0] : item;
	});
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

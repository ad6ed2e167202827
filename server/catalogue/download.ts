import { sql } from "kysely";
import type { CataloguePage } from "@/contract/catalogue";
import { MAX_PAGE_CHARACTERS, MAX_PAGE_ITEMS } from "@/contract/limits";
import type { Queries } from "@/server/database/database";
import { letOthersRun } from "@/server/turns";
import { inVersion, readRevisions, selectAsList, type SeqRange } from "./revisions";
import { wireItemsOf } from "./storedItem";
import { findVersion, latestVersion, type Version } from "./versions";

const PLANNING_ROWS = 5000;
/** A stored item lacks the names of its fields. */
const SENT_BYTES = sql`(octet_length(content) + 200)`;
/** The rest of a page is left for what that estimate misses. */
const MAX_ITEM_BYTES_PER_PAGE = MAX_PAGE_CHARACTERS * 0.75;

/** How the changes from one version to another are cut into pages. */
export interface Download {
	/** Undefined for the whole catalogue. */
	from: Version | undefined;
	to: Version;
	/** Page n has the revisions after `bounds[n - 1]`, up to `bounds[n]`. */
	bounds: number[];
}

export const pageCountOf = ({ bounds }: Download): number => bounds.length - 1;

/** They leap over what has been pruned, which in time is most of the log. */
async function* keptRanges(
	queries: Queries,
	{ companyId, lastSeq }: Version,
	after: number,
): AsyncGenerator<SeqRange> {
	const seqs = queries
		.selectFrom("itemRevisions")
		.select("seq")
		.where("companyId", "=", companyId)
		.orderBy("seq")
		.limit(1);
	for (let upTo = after; upTo < lastSeq; await letOthersRun()) {
		const next = await seqs.where("seq", ">", upTo).executeTakeFirst();
		if (!next) return;
		yield [next.seq - 1, (upTo = Math.min(next.seq + PLANNING_ROWS, lastSeq))];
	}
}

/** An `at` that is not kept gives the latest version, and such a `since` the whole of it. */
export async function planDownload(
	queries: Queries,
	companyId: string,
	since: number,
	at: number,
): Promise<Download> {
	const to =
		(await findVersion(queries, companyId, at)) ?? (await latestVersion(queries, companyId));
	const from = since <= to.version ? await findVersion(queries, companyId, since) : undefined;
	const bounds = [from?.lastSeq ?? 0];
	let [rows, bytes] = [0, 0];
	for await (const range of keptRanges(queries, to, bounds[0])) {
		const isSent = inVersion(to, range, from !== undefined);
		for (const [seq, size] of await selectAsList<number>(queries, SENT_BYTES, isSent)) {
			if (rows === MAX_PAGE_ITEMS || (rows > 0 && bytes + size > MAX_ITEM_BYTES_PER_PAGE)) {
				bounds.push(seq - 1);
				rows = bytes = 0;
			}
			rows++;
			bytes += size;
		}
	}
	return { from, to, bounds: [...bounds, to.lastSeq] };
}

/** Null if the download's versions are no longer kept. A page after the last is empty. */
export async function pageText(
	queries: Queries,
	download: Download,
	page: number,
): Promise<string | null> {
	const { from, to, bounds } = download;
	const pageCount = pageCountOf(download);
	const range: SeqRange = page <= pageCount ? [bounds[page - 1], bounds[page]] : [0, 0];
	const revisions = await readRevisions(queries, inVersion(to, range, from !== undefined));
	if (!(await findVersion(queries, to.companyId, (from ?? to).version))) return null;
	const body: Required<CataloguePage> = {
		companyId: to.companyId,
		catalogueVersion: to.version,
		page,
		pageCount,
		full: !from,
		removed: revisions.flatMap(({ code, item }) => (item ? [] : code)),
		items: wireItemsOf(revisions.flatMap(({ item }) => item ?? [])),
	};
	return JSON.stringify(body);
}

import type { CataloguePage } from "@/contract/catalogue";
import { MAX_PAGE_CHARACTERS, MAX_PAGE_ITEMS } from "@/contract/limits";
import type { Queries } from "@/server/database/database";
import { blockSteps } from "./blockScans";
import { readLines, readRevisions, type Revision, type SeqRange } from "./revisions";
import { isRemoval, wireItemsOf } from "./storedItem";
import { findVersion, latestVersion, type Version } from "./versions";

const PLANNING_ROWS = 5000;
/** A stored item lacks the names of its fields. */
const FIELD_NAMES_LENGTH = 200;
/** The rest of a page is left for what that estimate misses. */
const MAX_ITEMS_LENGTH = MAX_PAGE_CHARACTERS * 0.75;

/** How the changes from one version to another are cut into pages. */
export interface Download {
	/** Undefined for the whole catalogue. */
	from: Version | undefined;
	to: Version;
	/** Each page's ranges, which leap over long stretches that have ended. */
	pages: SeqRange[][];
}

export const pageCountOf = ({ pages }: Download): number => pages.length;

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
	const [log, after, pages] = [{ ...to, queries }, from?.lastSeq ?? 0, [[]] as SeqRange[][]];
	let [rows, length] = [0, 0];
	for await (const [start, end] of blockSteps(log, after, PLANNING_ROWS)) {
		for (const [seq, line] of await readLines(log, [Math.max(start, after), end])) {
			if (!from && isRemoval(line)) continue;
			const size = line.length + FIELD_NAMES_LENGTH;
			if (rows === MAX_PAGE_ITEMS || (rows > 0 && length + size > MAX_ITEMS_LENGTH)) {
				pages.push([]);
				rows = length = 0;
			}
			const range = pages.at(-1)!.at(-1);
			if (range && seq - range[0] <= PLANNING_ROWS) range[1] = seq;
			else pages.at(-1)!.push([seq - 1, seq]);
			rows++;
			length += size;
		}
	}
	return { from, to, pages };
}

/** Null if the download's versions are no longer kept. A page after the last is empty. */
export async function pageText(
	queries: Queries,
	download: Download,
	page: number,
): Promise<string | null> {
	const { from, to, pages } = download;
	const pageCount = pageCountOf(download);
	const [log, revisions] = [{ ...to, queries }, [] as Revision[]];
	for (const range of pages[page - 1] ?? []) revisions.push(...(await readRevisions(log, range)));
	if (!(await findVersion(queries, to.companyId, (from ?? to).version))) return null;
	const body: Required<CataloguePage> = {
		companyId: to.companyId,
		catalogueVersion: to.version,
		page,
		pageCount,
		full: !from,
		removed: revisions.flatMap(({ code, item }) => (item || !from ? [] : code)),
		items: wireItemsOf(revisions.flatMap(({ item }) => item ?? [])),
	};
	return JSON.stringify(body);
}

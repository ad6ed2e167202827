import { sql } from "kysely";
import type { CataloguePage } from "@/contract/catalogue";
import { MAX_PAGE_CHARACTERS, MAX_PAGE_ITEMS } from "@/contract/limits";
import type { Queries } from "@/server/database/database";
import { inVersion, type SeqRange, stepsOf } from "./revisions";
import { findVersion, latestVersion, type Version } from "./versions";

const PLANNING_ROWS = 5000;
/** The rest of a page is left for its removed codes. */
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

/** One text, since either driver takes far longer to hand over rows than the database to find them. */
async function seqsAndSizes(
	queries: Queries,
	{ from, to }: Omit<Download, "bounds">,
	range: SeqRange,
): Promise<number[]> {
	const list = sql<
		string | null
	>`string_agg(seq || ',' || coalesce(octet_length(item), 0), ',' order by seq)`;
	const row = await queries
		.selectFrom("itemRevisions")
		.select(list.as("list"))
		.where(inVersion(to, range, from !== undefined))
		.executeTakeFirstOrThrow();
	return JSON.parse(`[${row.list ?? ""}]`);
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
	for await (const range of stepsOf([bounds[0], to.lastSeq], PLANNING_ROWS)) {
		const pairs = await seqsAndSizes(queries, { from, to }, range);
		for (let index = 0; index < pairs.length; index += 2) {
			const size = pairs[index + 1];
			if (rows === MAX_PAGE_ITEMS || (rows > 0 && bytes + size > MAX_ITEM_BYTES_PER_PAGE)) {
				bounds.push(pairs[index] - 1);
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
	const revisions = queries.selectFrom("itemRevisions").where(inVersion(to, range, true));
	const { items } = await revisions
		.select(sql<string | null>`string_agg(item, ',' order by seq)`.as("items"))
		.executeTakeFirstOrThrow();
	const removals = from ? await revisions.select("code").where("item", "is", null).execute() : [];
	if (!(await findVersion(queries, to.companyId, (from ?? to).version))) return null;
	const head: Required<Omit<CataloguePage, "items">> = {
		companyId: to.companyId,
		catalogueVersion: to.version,
		page,
		pageCount,
		full: !from,
		removed: removals.map(({ code }) => code),
	};
	return `${JSON.stringify(head).slice(0, -1)},"items":[${items ?? ""}]}`;
}

import { MAX_ITEMS } from "@/contract/limits";
import { formatCount, pluralise } from "@/contract/wording";
import { ignore, UnreachableError } from "@/core/errors";
import type { Pause } from "@/core/ports";
import { type Page, PageLimitError, parsePage } from "./page";
import type { Row } from "./row";
import type { PageSource, RefreshProgress, RefreshResult } from "./types";

const PAGES_AT_ONCE = 4;
const TRIES_PER_PAGE = 3;
const SKIPS_ALWAYS_ALLOWED = 10;
const SKIP_SHARE_ALLOWED = 0.01;

export interface Download {
	companyId: string;
	since: number;
	source: PageSource;
	pace: Pause;
	/** Gets the rows in order. */
	keep(rows: Row[]): Promise<void>;
	onProgress(progress: RefreshProgress): void;
}

export class CatalogueMovedError extends Error {}

async function readPage(download: Download, number: number, body: Promise<string>): Promise<Page> {
	for (let tries = 1; ; tries++) {
		try {
			const text = await body;
			await download.pace();
			return parsePage(text, number);
		} catch (error) {
			const offline = number === 1 && error instanceof UnreachableError;
			if (offline || error instanceof PageLimitError || tries === TRIES_PER_PAGE) throw error;
			body = download.source(download.since, number);
		}
	}
}

async function* pagesInOrder(download: Download): AsyncGenerator<Page> {
	const bodies = [download.source(download.since, 1)];
	for (let number = 1, asked = 1; bodies.length > 0; number++) {
		const page = await readPage(download, number, bodies.shift()!);
		const empty = page.items.length + page.removed.length + page.skipCauses.length === 0;
		const lastKnown = page.pageCount ?? (empty ? number : number + 1);
		while (asked < lastKnown && bodies.length < PAGES_AT_ONCE) {
			const body = download.source(download.since, ++asked);
			// Its failure is handled when its turn comes.
			body.catch(ignore);
			bodies.push(body);
		}
		yield page;
	}
}

function checkSkips({ changed, skipped, firstSkipCause }: RefreshResult): void {
	if (skipped > SKIPS_ALWAYS_ALLOWED && skipped > (changed + skipped) * SKIP_SHARE_ALLOWED) {
		throw new Error(`${pluralise(skipped, "item")} can't be read. The first is ${firstSkipCause}`);
	}
}

export async function downloadPages(
	download: Download,
): Promise<RefreshResult & { version: number }> {
	const totals = { changed: 0, removed: 0, skipped: 0, firstSkipCause: null as string | null };
	let first: Pick<Page, "version" | "pageCount"> | undefined;
	let full = download.since === 0;
	let pagesDone = 0;
	for await (const page of pagesInOrder(download)) {
		const { version, pageCount } = page;
		first ??= { version, pageCount };
		if ((page.companyId ?? download.companyId) !== download.companyId) {
			throw new CatalogueMovedError("The server sent another company's catalogue");
		}
		if (version !== first.version || pageCount !== first.pageCount) {
			throw new CatalogueMovedError("The catalogue kept changing during the download");
		}
		full ||= page.full;
		totals.changed += page.items.length;
		totals.skipped += page.skipCauses.length;
		totals.firstSkipCause ??= page.skipCauses[0] ?? null;
		if (totals.changed > MAX_ITEMS) {
			throw new Error(`The catalogue has more than ${formatCount(MAX_ITEMS)} items, the limit`);
		}
		if (!full && page.removed.length > 0) {
			totals.removed += page.removed.length;
			await download.keep(page.removed.map((code) => [code]));
		}
		await download.keep(page.items);
		download.onProgress({ pagesDone: ++pagesDone, pageCount });
	}
	const result = { ...totals, full, version: first!.version };
	checkSkips(result);
	return result;
}

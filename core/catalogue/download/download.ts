import { messageOf } from "@/contract/wording";
import type { SegmentStore } from "@/core/catalogue/segment/store";
import type { CataloguePorts, PageSource, RefreshOptions } from "@/core/catalogue/types";
import { UnreachableError } from "@/core/errors";
import type { Pause } from "@/core/ports";
import { checkSkips, type Draft, DraftWriter } from "./draft";
import type { Page } from "./page";
import { isFirmRefusal, PageFetcher, statusOf } from "./pageFetcher";

const NOT_FOUND = 404;
const SERVER_FAULT = 500;

export interface DownloadRequest extends RefreshOptions {
	companyId: string;
	since: number;
	source: PageSource;
	pace: Pause;
}

/** The pages don't belong together, so the download has to start again. */
export class CatalogueMovedError extends Error {}

/** The server has been restored from a backup, and its changes since our version mean nothing. */
export class VersionFellError extends CatalogueMovedError {}

/** One try at all the pages of one version. It goes on from the stored draft where it can. */
export class Download {
	/** A failure that left the stored draft fit to go on from. */
	wasInterrupted = false;
	/** It went on with an earlier version than the server's latest. */
	isBehind = false;
	private readonly fetcher: PageFetcher;
	private writer: DraftWriter | undefined;

	constructor(
		private readonly ports: Pick<CataloguePorts, "clock" | "sleep">,
		private readonly store: SegmentStore,
		private readonly request: DownloadRequest,
	) {
		const { source, since, pace, signal } = request;
		this.fetcher = new PageFetcher({
			ask: (number) => source(since, number, number === 1 ? undefined : this.writer?.draft.version),
			waitToRetry: async (ms, cause) => {
				if (signal?.aborted) throw cause;
				this.report(messageOf(cause));
				await ports.sleep(ms, signal);
			},
			pace,
		});
	}

	async run(): Promise<Draft> {
		this.report();
		const first = await this.fetching(() => this.firstPage());
		const { since, companyId, pace } = this.request;
		if ((first.companyId ?? companyId) !== companyId) throw anotherCompany();
		if (first.version < since && !first.full) throw new VersionFellError();
		const draft = this.draftFor(first);
		const writer = (this.writer = new DraftWriter(draft, this.store, this.ports.clock, pace));
		this.isBehind = draft.version !== first.version;
		this.report();

		let page = draft.pagesDone === 0 ? first : await this.nextPage(draft);
		for (; page; page = await this.nextPage(draft)) {
			this.checkBelongs(page, draft);
			if (isRepeated(page, draft)) {
				const number = draft.pagesDone + 1;
				throw new Error(
					`Catalogue page ${number} repeats an earlier one. Does the server ignore "page"?`,
				);
			}
			this.fetcher.fetchAhead(draft.pagesDone + 2, draft.pageCount ?? 0);
			await writer.append(page);
			this.report();
		}
		const zeroth = await this.pageZero(draft);
		await (zeroth ? writer.prepend(zeroth) : writer.close());
		checkSkips(draft);
		return draft;
	}

	private draftFor({ version, pageCount }: Page): Draft {
		const { companyId, since } = this.request;
		const stored = this.store.draft;
		const fits =
			stored?.companyId === companyId &&
			stored.since === since &&
			(stored.version === version ? stored.pageCount === pageCount : stored.version < version);
		if (fits) return { ...stored };
		return {
			...{ companyId, since, version, pageCount, startedAt: this.ports.clock(), pagesDone: 0 },
			...{ full: since === 0, added: 0, changed: 0, removed: 0, flaws: {} },
			...{ firstSample: null, lastSample: null, segments: [] },
		};
	}

	/** A server that counts from 0 has no page 1 while all fits on one page. */
	private firstPage(): Promise<Page> {
		return this.fetcher.page(1).catch(async (error) => {
			const only = statusOf(error) === NOT_FOUND && (await this.fetcher.page(0).catch(() => null));
			if (!only || (only.pageCount ?? 1) > 1) throw error;
			return { ...only, pageCount: only.pageCount === null ? null : 1 };
		});
	}

	/** Null after the last. */
	private async nextPage({ pagesDone, pageCount, lastSample }: Draft): Promise<Page | null> {
		if (pageCount === null ? lastSample === null : pagesDone >= pageCount) return null;
		const number = pagesDone + 1;
		const isFirstOfOldVersion = this.isBehind && pagesDone === this.store.draft?.pagesDone;
		return this.fetching(() =>
			this.fetcher.page(number).catch((error) => {
				if (isFirstOfOldVersion && !(error instanceof UnreachableError)) throw keptChanging();
				if (statusOf(error) === NOT_FOUND && number >= (pageCount ?? 0)) return null;
				throw error;
			}),
		);
	}

	/** Unless all the promised pages have come, the server may count from 0, and have one more. */
	private async pageZero(draft: Draft): Promise<Page | null> {
		const { pageCount, pagesDone, lastSample, version, since } = draft;
		const isShort = pagesDone < (pageCount ?? 0);
		if (!isShort && (version === since || (pageCount !== null && lastSample !== null))) return null;
		const page = await this.fetching(() =>
			this.fetcher.page(0).catch((error) => {
				// A server that counts from 1 refuses it, or trips over a negative offset.
				if (isFirmRefusal(error) || statusOf(error) === SERVER_FAULT) return null;
				throw error;
			}),
		);
		if (page?.sample && !isRepeated(page, draft)) {
			this.checkBelongs(page, draft);
			return page;
		}
		if (isShort)
			throw new Error(`The server has no catalogue page ${pageCount}, the last that it promised`);
		return null;
	}

	private checkBelongs(page: Page, { companyId, version, pageCount }: Draft): void {
		if ((page.companyId ?? companyId) !== companyId) throw anotherCompany();
		if (page.version !== version || page.pageCount !== pageCount) throw keptChanging();
	}

	private async fetching<T>(fetch: () => Promise<T>): Promise<T> {
		try {
			return await fetch();
		} catch (error) {
			if (error instanceof CatalogueMovedError) throw error;
			await this.writer?.save();
			this.wasInterrupted = true;
			throw error;
		}
	}

	private report(retryCause?: string): void {
		const { pagesDone = 0, pageCount = null } = this.writer?.draft ?? {};
		this.request.onProgress?.({ pagesDone, pageCount, retryCause });
	}
}

const isRepeated = ({ sample }: Page, { firstSample, lastSample }: Draft): boolean =>
	sample !== null && (sample === firstSample || sample === lastSample);

const anotherCompany = (): Error =>
	new CatalogueMovedError("The server sent another company's catalogue");

const keptChanging = (): Error =>
	new CatalogueMovedError("The catalogue kept changing during the download");

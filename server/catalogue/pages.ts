import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import type { DeviceCaller } from "@/server/accounts/callers";
import type { Queries } from "@/server/database/database";
import type { Log } from "@/server/log";
import { letOthersRun } from "@/server/turns";
import { type Download, pageCountOf, pageText, planDownload } from "./download";

/** The pages of a million items take about 35 MB. */
const MAX_CACHED_BYTES = 80e6;
/** zlib hands a small result over in a buffer of this size. */
const BYTES_PER_ENTRY = 16 * 1024;
const MAX_CACHED_DOWNLOADS = 1000;
/** This bounds the memory of unpacked pages, and leaves a worker thread for files. */
const PAGES_BUILT_AT_ONCE = 3;

const compress = promisify(gzip);

export interface PageRequest {
	since: number;
	page: number;
	at?: number;
}

class PrunedError extends Error {}

/** Published versions never change, so each server may keep their pages without asking the others. */
export class CataloguePages {
	private readonly inTurn = pLimit(PAGES_BUILT_AT_ONCE);
	private readonly downloads = new LRUCache<string, Download, Parameters<typeof planDownload>>({
		max: MAX_CACHED_DOWNLOADS,
		ignoreFetchAbort: true,
		fetchMethod: (_key, _stale, { context }) => planDownload(...context),
	});
	private readonly pages = new LRUCache<string, Buffer<ArrayBuffer>, [Download, number]>({
		maxSize: MAX_CACHED_BYTES,
		sizeCalculation: (page) => Math.max(page.length, BYTES_PER_ENTRY),
		ignoreFetchAbort: true,
		fetchMethod: (_key, _stale, { context }) => this.inTurn(() => this.build(...context)),
	});

	constructor(
		private readonly queries: Queries,
		private readonly log: Log,
	) {}

	/** Gzipped JSON. */
	async pageFor(caller: DeviceCaller, request: PageRequest): Promise<Buffer<ArrayBuffer>> {
		const { companyId, catalogueVersion, downloadSince, downloadAt } = caller;
		const { since, page } = request;
		const remembered = page > 1 && since === downloadSince ? downloadAt : null;
		const at = Math.min(request.at ?? remembered ?? catalogueVersion, catalogueVersion);
		const key = `${companyId} ${since} ${at}`;
		const download = await this.downloads.forceFetch(key, {
			context: [this.queries, companyId, since, at],
		});
		if (page === 1) await this.remember(caller, since, download);
		try {
			const { from, to } = download;
			return await this.pages.forceFetch(`${companyId} ${from?.version} ${to.version} ${page}`, {
				context: [download, page],
			});
		} catch (error) {
			if (!(error instanceof PrunedError)) throw error;
			this.downloads.delete(key);
			return this.pageFor(caller, request);
		}
	}

	private async build(download: Download, page: number): Promise<Buffer<ArrayBuffer>> {
		await letOthersRun();
		const text = await pageText(this.queries, download, page);
		if (text === null) throw new PrunedError();
		return compress(text, { chunkSize: BYTES_PER_ENTRY });
	}

	/** The later pages may not name their version, and may reach another server. */
	private async remember(caller: DeviceCaller, since: number, download: Download): Promise<void> {
		const { refreshHash, downloadSince, downloadAt } = caller;
		const { version } = download.to;
		if (since === downloadSince ? version === downloadAt : pageCountOf(download) === 1) return;
		await this.queries
			.updateTable("signIns")
			.set({ downloadSince: since, downloadAt: version })
			.where("refreshHash", "=", refreshHash)
			.execute()
			// A full disk need not stop a download: each page names its version, and the phone checks.
			.catch((err) => this.log.warn({ err }, "A download's version could not be noted"));
	}
}

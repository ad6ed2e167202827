import type { SegmentStore } from "@/core/catalogue/segment/store";
import {
	CatalogueDamagedError,
	type CataloguePorts,
	type RefreshResult,
} from "@/core/catalogue/types";
import { logFailureOf } from "@/core/failures";
import { CatalogueMovedError, Download, type DownloadRequest, VersionFellError } from "./download";
import type { Draft } from "./draft";
import { sumFlaws } from "./flaws";

const MAX_RESTARTS = 3;

function sumResults(earlier: RefreshResult, later: RefreshResult): RefreshResult {
	if (later.full) return later;
	return {
		full: earlier.full,
		added: earlier.added + later.added - (earlier.full ? later.removed : 0),
		changed: earlier.full ? earlier.changed : earlier.changed + later.changed,
		removed: earlier.full ? 0 : earlier.removed + later.removed,
		flaws: sumFlaws(earlier.flaws, later.flaws),
	};
}

async function commitDraft(store: SegmentStore, draft: Draft): Promise<void> {
	const { companyId, version, full, startedAt, segments } = draft;
	const base = full ? null : store.manifest;
	await store.saveDraft(null);
	await store.commit({
		companyId,
		version,
		refreshedAt: startedAt,
		damaged: base?.damaged ?? false,
		needsFullDownload: base?.needsFullDownload,
		segments: [...(base?.segments ?? []), ...segments],
	});
}

/** Swaps in the server's catalogue, or rejects and leaves the old one whole. */
export async function refresh(
	ports: CataloguePorts,
	store: SegmentStore,
	request: Omit<DownloadRequest, "since">,
): Promise<RefreshResult> {
	for (let restarts = 0; ; restarts++) {
		const held = store.manifest;
		const canAmend =
			held?.companyId === request.companyId && !(held.damaged || held.needsFullDownload);
		const download = new Download(ports, store, { ...request, since: canAmend ? held.version : 0 });
		let draft: Draft;
		try {
			draft = await download.run();
		} catch (error) {
			// Pages that lead nowhere must not fill the disk.
			if (!download.wasInterrupted)
				await store.saveDraft(null).catch(logFailureOf("Removing an unfinished download"));
			const isDamaged = error instanceof CatalogueDamagedError;
			if (isDamaged) await store.commit({ ...held!, damaged: true });
			else if (error instanceof VersionFellError)
				await store.commit({ ...held!, needsFullDownload: true });
			else if (!(error instanceof CatalogueMovedError) || restarts >= MAX_RESTARTS) throw error;
			continue;
		}
		await commitDraft(store, draft);
		if (!download.isBehind) return draft;
		return sumResults(draft, await refresh(ports, store, request));
	}
}

import { create } from "zustand";
import { Catalogue } from "@/core/catalogue/catalogue";
import type { RefreshOutcome } from "@/core/catalogue/status";
import type { CatalogueInfo, RefreshProgress } from "@/core/catalogue/types";
import { logFailureOf } from "@/core/failures";
import { privateFiles } from "@/device/files";
import { clock, pause, sha256, sleep } from "@/device/system";
import { api, useAccount } from "./account";
import { storage } from "./storage";

/** While the old catalogue serves, a download whose pages were of no use waits this long, to spare a data plan. */
const AUTOMATIC_RETRY_MS = 5 * 60_000;
const STALLED_AFTER_MS = 3000;

interface CatalogueState {
	info: CatalogueInfo | null;
	/** Set while a refresh is under way. */
	progress: RefreshProgress | null;
	/** The refresh is waiting for a page that is late or has failed. */
	isStalled: boolean;
	outcome: RefreshOutcome | null;
}

interface Refresh {
	companyId: string;
	full: boolean;
	stop: AbortController;
}

const IDLE = { progress: null, isStalled: false, outcome: null };

export const useCatalogue = create<CatalogueState>(() => ({ info: null, ...IDLE }));

export let catalogue: Catalogue;
let running: (Refresh & { done: Promise<void> }) | null = null;
let automaticAfter = 0;

/** Neither step changes an answer, and both are tried again after the next launch or refresh. */
export function tidyCatalogue(): void {
	const own = catalogue;
	own
		.compact()
		.catch(logFailureOf("Compacting the catalogue"))
		.then(() => own.buildSearchIndex())
		.catch(logFailureOf("Building the search index"));
}

export async function openCatalogue(): Promise<void> {
	catalogue = await Catalogue.open({
		files: privateFiles,
		keyValues: storage,
		sha256,
		clock,
		pause,
		sleep,
	});
	catalogue.onDamage = () => void refreshCatalogue({ full: true });
	useCatalogue.setState({ info: catalogue.info() });
}

async function download({ companyId, stop }: Refresh): Promise<void> {
	const { signal } = stop;
	let stallTimer: ReturnType<typeof setTimeout> | undefined;
	signal.addEventListener("abort", () => clearTimeout(stallTimer));
	function onProgress(progress: RefreshProgress): void {
		if (signal.aborted) return;
		useCatalogue.setState({ progress, isStalled: !!progress.retryCause });
		clearTimeout(stallTimer);
		stallTimer = setTimeout(() => useCatalogue.setState({ isStalled: true }), STALLED_AFTER_MS);
	}
	useCatalogue.setState({ progress: { pagesDone: 0, pageCount: null } });
	const ending = await catalogue
		.refresh(
			companyId,
			(since, page, at) => api.cataloguePage(companyId, { since, page, at }, signal),
			{ signal, onProgress },
		)
		.then(
			(result) => ({ result }),
			(error) => ({ error }),
		);
	useCatalogue.setState({ info: catalogue.info() });
	if (signal.aborted) return;
	const wastedPages =
		"error" in ending && !catalogue.canResume() && useCatalogue.getState().progress?.pagesDone;
	stopRefresh();
	if (wastedPages && catalogue.info()?.damaged === false)
		automaticAfter = clock() + AUTOMATIC_RETRY_MS;
	useCatalogue.setState({ outcome: { ...ending, at: clock() } });
	tidyCatalogue();
}

/** Ends the calls of any refresh, and forgets how the last one went. Its pages are kept. */
export function stopRefresh(): void {
	running?.stop.abort();
	[running, automaticAfter] = [null, 0];
	useCatalogue.setState(IDLE);
}

/** Joins a refresh that is under way, unless that one is stalled, or does less than is asked for. */
export function refreshCatalogue({ full = false } = {}): Promise<void> {
	const companyId = useAccount.getState().settings?.company.id;
	if (!companyId) return Promise.resolve();
	if (running && (running.full || !full) && !useCatalogue.getState().isStalled) return running.done;
	if (full) catalogue.requireFullDownload();
	const refresh = { companyId, full: full || !!running?.full, stop: new AbortController() };
	stopRefresh();
	running = { ...refresh, done: download(refresh) };
	return running.done;
}

/** The other company's items are out of reach at once. Their files go afterwards. */
export function dropOtherCatalogue(companyId: string): void {
	if ([running, catalogue.info()].every((each) => !each || each.companyId === companyId)) return;
	stopRefresh();
	// What can't be removed now is replaced by the new catalogue, or wiped after the next launch.
	catalogue.wipe().catch(logFailureOf("Removing another company's catalogue"));
	useCatalogue.setState({ info: null });
}

/**
 * Refreshes a catalogue that is missing, damaged or of another version than the settings name.
 * `earlier` is the outcome that stood when they were asked for: a failure then is over now.
 */
export async function followSettings(earlier: RefreshOutcome | null): Promise<void> {
	while (running) await running.done;
	const { outcome } = useCatalogue.getState();
	const hasFailed = outcome && "error" in outcome;
	const isSinceSettings = outcome && outcome !== earlier;
	if (hasFailed && isSinceSettings) return;
	const info = catalogue.info();
	const announced = useAccount.getState().settings?.company.catalogueVersion ?? 0;
	const isOther = info && (isSinceSettings ? announced > info.version : announced !== info.version);
	if (!info || info.damaged || info.needsFullDownload || isOther) {
		if (clock() >= automaticAfter) await refreshCatalogue();
	} else if (hasFailed) useCatalogue.setState({ outcome: null });
}

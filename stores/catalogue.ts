import { create } from "zustand";
import { Catalogue } from "@/core/catalogue/catalogue";
import { formatRefreshFailure, formatRefresh } from "@/core/catalogue/report";
import type { CatalogueInfo, RefreshProgress } from "@/core/catalogue/types";
import { ignore } from "@/core/errors";
import { privateFiles } from "@/device/files";
import { keyValues } from "@/device/keyValues";
import { clock, pause, sha256 } from "@/device/system";
import { api, useAccount } from "./account";

/** While the old catalogue serves, a download that failed midway waits this long, to spare a data plan. */
const AUTOMATIC_RETRY_MS = 5 * 60_000;

interface CatalogueState {
	info: CatalogueInfo | null;
	/** Set while a refresh is under way. */
	progress: RefreshProgress | null;
	result: { text: string; failed: boolean } | null;
}

export const useCatalogue = create<CatalogueState>(() => ({
	info: null,
	progress: null,
	result: null,
}));

export let catalogue: Catalogue;
let refreshing: Promise<void> | null = null;
let refreshingFor: string | null = null;
let automaticAfter = 0;

/** Compaction loses no answer, and is tried again after the next launch or refresh. */
export function compactCatalogue(): void {
	catalogue.compact().catch(ignore);
}

export async function openCatalogue(): Promise<void> {
	catalogue = await Catalogue.open({ files: privateFiles, keyValues, sha256, clock, pause });
	catalogue.onDamage = () => void Promise.resolve(refreshing).then(refreshCatalogue);
	useCatalogue.setState({ info: catalogue.info() });
}

async function download(companyId: string): Promise<void> {
	refreshingFor = companyId;
	useCatalogue.setState({ progress: { pagesDone: 0, pageCount: null }, result: null });
	let result: CatalogueState["result"];
	let gotPages = false;
	try {
		const outcome = await catalogue.refresh(
			companyId,
			(since, page) => api.cataloguePage(companyId, since, page),
			(progress) => {
				gotPages = true;
				useCatalogue.setState({ progress });
			},
		);
		result = { text: formatRefresh(outcome), failed: false };
	} catch (error) {
		result = { text: formatRefreshFailure(error, catalogue.info()), failed: true };
	}
	refreshingFor = null;
	const canWait = catalogue.info()?.damaged === false;
	automaticAfter = result.failed && gotPages && canWait ? clock() + AUTOMATIC_RETRY_MS : 0;
	useCatalogue.setState({ info: catalogue.info(), progress: null, result });
	compactCatalogue();
}

/** While one refresh is under way, another call joins it. */
export function refreshCatalogue(): Promise<void> {
	const companyId = useAccount.getState().settings?.company.id;
	if (companyId) refreshing ??= download(companyId).finally(() => (refreshing = null));
	return refreshing ?? Promise.resolve();
}

/** Wipes another company's catalogue, and refreshes one that is missing, damaged or of another version. */
export async function followSettings(): Promise<void> {
	const company = useAccount.getState().settings?.company;
	if (!company) return;
	const holder = refreshingFor ?? catalogue.info()?.companyId ?? company.id;
	if (holder !== company.id) {
		useCatalogue.setState({ info: null, result: null });
		await catalogue.wipe();
		await refreshing;
		automaticAfter = 0;
	}
	const info = catalogue.info();
	// A lower version is new too: the server has been restored from a backup.
	const isBehind = !info || info.damaged || info.version !== company.catalogueVersion;
	if (isBehind && clock() >= automaticAfter) await refreshCatalogue();
}

import { create } from "zustand";
import { messageOf } from "@/contract/wording";
import { formatRefreshFailure } from "@/core/catalogue/report";
import { ignore } from "@/core/errors";
import { appVersion } from "@/device/system";
import { api, updateAccount, useAccount } from "./account";
import { catalogue, followSettings, refreshCatalogue } from "./catalogue";
import { sessions } from "./sessions";

interface SyncState {
	isOnline: boolean;
	/** Why the last pull of settings failed. */
	failure: string | null;
}

export const useSync = create<SyncState>(() => ({ isOnline: true, failure: null }));

let pulling: Promise<void> | null = null;

/** Brings sessions and catalogue in line with the settings. It is safe to repeat, and after a kill. */
export async function obeySettings(): Promise<void> {
	const company = useAccount.getState().settings?.company;
	if (!company) return;
	await sessions.closeOthersThan(company.id);
	await followSettings();
	await notePrepared();
}

async function notePrepared(): Promise<void> {
	const { settings, isPrepared } = useAccount.getState();
	if (!isPrepared && settings && catalogue.info()?.companyId === settings.company.id) {
		await updateAccount({ isPrepared: true });
	}
}

const heldVersions = (): { app: string; catalogue?: number } => ({
	app: appVersion,
	catalogue: catalogue.info()?.version,
});

/** The phone may be put away before its next pull, and the back office would go on calling its catalogue old. */
function reportCatalogue(reported: number | undefined): void {
	const [company, held] = [useAccount.getState().settings?.company, heldVersions()];
	if (company && held.catalogue !== reported)
		api.settings(company.id, company.settingsVersion, held).catch(ignore);
}

async function pull(): Promise<void> {
	const { grant, settings } = useAccount.getState();
	if (!grant) return;
	const isSameSignIn = (): boolean => useAccount.getState().grant?.deviceId === grant.deviceId;
	const companyId = settings?.company.id ?? grant.companyId;
	const pullAppInfo = async (): Promise<void> => {
		const appInfo = await api.appInfo(companyId);
		const isNew = JSON.stringify(appInfo) !== JSON.stringify(useAccount.getState().appInfo);
		if (isNew && isSameSignIn()) await updateAccount({ appInfo });
	};
	// Without an answer the last known versions hold.
	pullAppInfo().catch(ignore);
	try {
		const held = heldVersions();
		const latest = await api.settings(companyId, settings?.company.settingsVersion ?? 0, held);
		if (latest && isSameSignIn()) await updateAccount({ settings: latest });
		useSync.setState({ failure: null });
		obeySettings().then(() => reportCatalogue(held.catalogue), noteFailure);
	} catch (error) {
		noteFailure(error);
		throw error;
	}
}

function noteFailure(error: unknown): void {
	useSync.setState({ failure: messageOf(error) });
}

/** Rejects with the cause of a failure, which keeps the last settings. */
export function pullSettings(): Promise<void> {
	return (pulling ??= pull().finally(() => (pulling = null)));
}

export async function refreshSettings(): Promise<void> {
	await pullSettings().catch((error) => {
		throw new Error(formatRefreshFailure(error, catalogue.info()));
	});
}

/** The one-tap refresh. Settings come along, since they may name another company. */
export async function refreshAll(): Promise<void> {
	await Promise.allSettled([refreshCatalogue(), pullSettings()]);
	await notePrepared();
}

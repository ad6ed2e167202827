import { create } from "zustand";
import { singleFlight } from "@/contract/singleFlight";
import { formatFailure, type RefreshOutcome, type SettingsCheck } from "@/core/catalogue/status";
import { UnreachableError } from "@/core/errors";
import { logFailureOf } from "@/core/failures";
import { appVersion, clock } from "@/device/system";
import { api, updateAccount, useAccount } from "./account";
import {
	catalogue,
	dropOtherCatalogue,
	followSettings,
	refreshCatalogue,
	stopRefresh,
	useCatalogue,
} from "./catalogue";

interface SyncState {
	isOnline: boolean;
	check: SettingsCheck | null;
}

export const useSync = create<SyncState>(() => ({ isOnline: true, check: null }));

export function noteConnection(isOnline: boolean): void {
	useSync.setState({ isOnline });
	if (!isOnline) useSync.setState({ check: { askedAt: clock(), error: new UnreachableError() } });
}

/** What the server said under one sign-in tells nothing about the next. */
export function forgetAnswers(): void {
	stopRefresh();
	useSync.setState({ check: null });
}

/** Brings the catalogue in line with the settings. It is safe to repeat, and after a kill. */
export async function applySettings(earlier: RefreshOutcome | null = null): Promise<void> {
	const company = useAccount.getState().settings?.company;
	if (!company) return;
	dropOtherCatalogue(company.id);
	await followSettings(earlier);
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
		api
			.settings(company.id, company.settingsVersion, held)
			.catch(logFailureOf("Reporting the catalogue's version"));
}

async function pull({ isWhole = false } = {}): Promise<void> {
	const { grant, settings } = useAccount.getState();
	if (!grant) return;
	const isSameSignIn = (): boolean => useAccount.getState().grant?.deviceId === grant.deviceId;
	const company = settings?.company;
	const companyId = company?.id ?? grant.companyId;
	const pullAppInfo = async (): Promise<void> => {
		const appInfo = await api.appInfo(companyId);
		const isNew = JSON.stringify(appInfo) !== JSON.stringify(useAccount.getState().appInfo);
		if (isNew && isSameSignIn()) await updateAccount({ appInfo });
	};
	// Without an answer the last known versions hold.
	pullAppInfo().catch(logFailureOf("Asking for the latest app version"));
	const [askedAt, held, { outcome }] = [clock(), heldVersions(), useCatalogue.getState()];
	const note = (error: unknown): void => {
		if (isSameSignIn()) useSync.setState({ check: { askedAt, error } });
	};
	try {
		const latest = await api.settings(
			companyId,
			isWhole ? 0 : (company?.settingsVersion ?? 0),
			held,
		);
		if (latest && isSameSignIn()) {
			const { id, catalogueVersion } = latest.company;
			const hasFallen = id === company?.id && catalogueVersion < company.catalogueVersion;
			if (hasFallen && catalogueVersion !== catalogue.info()?.version)
				catalogue.requireFullDownload();
			await updateAccount({ settings: latest });
		}
		note(null);
		applySettings(outcome).then(() => reportCatalogue(held.catalogue), note);
	} catch (error) {
		note(error);
		throw error;
	}
}

/**
 * Rejects with the cause of a failure, which keeps the last settings. When a person asks, they are
 * fetched whole: a server that was restored from a backup may find nothing new since our version.
 */
export const pullSettings = singleFlight(pull);

export function pullSettingsUnasked(): Promise<void> {
	return pullSettings().catch(logFailureOf("Fetching the settings"));
}

export async function refreshSettings(): Promise<void> {
	await pullSettings({ isWhole: true }).catch((error) => {
		throw new Error(formatFailure(error, catalogue.info()));
	});
}

/** The one-tap refresh. Settings come along, since they may name another company. */
export async function refreshAll({ full = false } = {}): Promise<void> {
	useSync.setState({ check: null });
	await Promise.allSettled([refreshCatalogue({ full }), pullSettings({ isWhole: true })]);
	await notePrepared();
}

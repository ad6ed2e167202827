import { create } from "zustand";
import type { Signal } from "@/core/capture/machine/state";
import type { ScannerAffixes } from "@/core/codes/rawRead";
import { loadStored, saveStored } from "@/core/stored";
import { keyValues } from "@/device/keyValues";
import { giveSignal, giveTapHaptic } from "@/device/signals";

const KEY = "preferences";

export interface Preferences extends ScannerAffixes {
	beep: boolean;
	vibrate: boolean;
	inverted: boolean;
	/** Android: the folder that a computer can see. */
	cableFolder: string | null;
	/** The newer version whose banner was dismissed. */
	dismissedVersion: string | null;
}

export const usePreferences = create<Preferences>(() => ({
	beep: true,
	vibrate: true,
	inverted: false,
	scannerPrefix: "",
	scannerSuffix: "",
	cableFolder: null,
	dismissedVersion: null,
}));

export async function loadPreferences(): Promise<void> {
	usePreferences.setState((await loadStored<Preferences>(keyValues, KEY)) ?? {});
}

export function setPreferences(change: Partial<Preferences>): Promise<void> {
	usePreferences.setState(change);
	return saveStored(keyValues, KEY, usePreferences.getState());
}

export function signal(kind: Signal): void {
	giveSignal(kind, usePreferences.getState());
}

export function tapHaptic(): void {
	if (usePreferences.getState().vibrate) giveTapHaptic();
}

import { z } from "zod";
import { create } from "zustand";
import type { Signal } from "@/core/capture/machine/state";
import type { ScannerAffixes } from "@/core/codes/rawRead";
import { loadStored, wrapStored } from "@/core/stored";
import { giveSignal, giveTapHaptic } from "@/device/signals";
import { storage } from "./storage";

const KEY = "preferences";

export interface Preferences extends ScannerAffixes {
	beep: boolean;
	vibrate: boolean;
	inverted: boolean;
	/** Android: the folder that a computer can see. */
	sharedFolder: string | null;
	/** The newer version whose banner was dismissed. */
	dismissedVersion: string | null;
}

export const usePreferences = create<Preferences>(() => ({
	beep: true,
	vibrate: true,
	inverted: false,
	scannerPrefix: "",
	scannerSuffix: "",
	sharedFolder: null,
	dismissedVersion: null,
}));

const storedSchema: z.ZodType<Preferences> = z
	.object({
		beep: z.boolean(),
		vibrate: z.boolean(),
		inverted: z.boolean(),
		scannerPrefix: z.string().default(""),
		scannerSuffix: z.string(),
		sharedFolder: z.string().nullable().default(null),
		/** Format 1's name for it. */
		cableFolder: z.string().nullish(),
		dismissedVersion: z.string().nullable(),
	})
	.transform(({ cableFolder, ...rest }) => ({
		...rest,
		sharedFolder: cableFolder ?? rest.sharedFolder,
	}));

export async function loadPreferences(): Promise<void> {
	usePreferences.setState(
		(await loadStored(storage, KEY, (value) => storedSchema.parse(value))) ?? {},
	);
}

export function setPreferences(change: Partial<Preferences>): Promise<void> {
	usePreferences.setState(change);
	return storage.insist(KEY, wrapStored(usePreferences.getState()));
}

export function signal(kind: Signal): void {
	giveSignal(kind, usePreferences.getState());
}

export function tapHaptic(): void {
	if (usePreferences.getState().vibrate) giveTapHaptic();
}

import { create } from "zustand";
import { captureBlockedBecause } from "@/core/account/gates";
import { type VersionStatus, versionStatus } from "@/core/account/version";
import { appVersion, clock } from "@/device/system";
import { useAccount } from "./account";
import { useCatalogue } from "./catalogue";

/** The time, as of the last few seconds, for what ages on screen. */
export const useNow = create<number>(() => clock());

export function useVersionStatus(): VersionStatus {
	return useAccount(({ appInfo }) => versionStatus(appVersion, appInfo));
}

export function captureBlock(companyId?: string): string | null {
	const { settings, appInfo } = useAccount.getState();
	const version = versionStatus(appVersion, appInfo);
	return captureBlockedBecause({
		settings,
		companyId,
		version,
		catalogue: useCatalogue.getState().info,
		now: clock(),
	});
}

export function useCaptureBlock(companyId?: string): string | null {
	const block = (): string | null => captureBlock(companyId);
	useAccount(block);
	useCatalogue(block);
	return useNow(block);
}

import type { ReactElement } from "react";
import { useAccount } from "@/stores/account";
import { useVersionStatus } from "@/stores/gates";
import { setPreferences, usePreferences } from "@/stores/preferences";
import { Banner } from "./Banner";

export function UpdateBanner(): ReactElement | null {
	const latest = useAccount(({ appInfo }) => appInfo?.latestVersion);
	const isDismissed = usePreferences(({ dismissedVersion }) => dismissedVersion === latest);
	if (useVersionStatus() !== "outdated" || isDismissed) return null;
	return (
		<Banner tone="ink" onDismiss={() => setPreferences({ dismissedVersion: latest })}>
			{`Version ${latest} is available`}
		</Banner>
	);
}

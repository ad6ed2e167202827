import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { useAccount } from "@/stores/account";
import { setPreferences, usePreferences } from "@/stores/preferences";
import { useVersionStatus } from "@/stores/gates";

export function UpdateBanner(): ReactElement | null {
	const latest = useAccount(({ appInfo }) => appInfo?.latestVersion);
	const isDismissed = usePreferences(({ dismissedVersion }) => dismissedVersion === latest);
	if (useVersionStatus() !== "outdated" || isDismissed) return null;
	return (
		<View style={styles.row}>
			<Notice tone="ink" style={styles.words}>{`Version ${latest} is available`}</Notice>
			<IconButton
				icon="close"
				size={24}
				label="Dismiss"
				onPress={() => setPreferences({ dismissedVersion: latest })}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	words: { flex: 1 },
});

import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { RefreshStatus } from "@/components/RefreshStatus";
import { Screen } from "@/components/Screen";
import { Words } from "@/components/Words";
import { catalogueAgeInWords } from "@/core/catalogue/report";
import { counted } from "@/core/words";
import { useSideMargin } from "@/hooks/useMargin";
import { useSessions } from "@/hooks/useSessions";
import { useAccount } from "@/stores/account";
import { useCatalogue } from "@/stores/catalogue";
import { useCaptureBlock, useNow } from "@/stores/standing";
import { refreshAll } from "@/stores/sync";
import { TypeGrid } from "./TypeGrid";
import { UpdateBanner } from "./UpdateBanner";

export function HomeScreen(): ReactElement | null {
	const settings = useAccount((account) => account.settings);
	const info = useCatalogue((state) => state.info);
	const age = useNow((now) => catalogueAgeInWords(info, now));
	const blocked = useCaptureBlock();
	const all = useSessions();
	const margin = useSideMargin();
	if (!settings) return null;
	const queued = all.filter(({ state }) => state === "queued").length;
	const closed = all.filter(({ state }) => state === "closed").length;
	const open = all.filter(
		({ state, companyId }) => state === "open" && companyId === settings.company.id,
	);
	return (
		<Screen
			isTab
			title={settings.company.name}
			leading={
				<IconButton
					testID="open-search"
					icon="search"
					label="Look up an item"
					onPress={() => router.navigate("/look-up")}
				/>
			}
			action={
				<IconButton
					testID="refresh-catalogue"
					icon="refresh"
					label="Refresh the catalogue"
					onPress={refreshAll}
				/>
			}
		>
			<View style={[styles.status, { paddingHorizontal: margin }]}>
				<Words testID="home-status" size="label" tone="muted">
					{age} · {counted(queued, "file")} to send
				</Words>
				<View style={styles.refresh}>
					<RefreshStatus testID="refresh-result" />
				</View>
				<Notice>{blocked}</Notice>
				<Notice tone="ink">
					{closed > 0
						? `Sessions has ${counted(closed, "unsent session")} of another company`
						: null}
				</Notice>
				<UpdateBanner />
			</View>
			<TypeGrid settings={settings} openSessions={open} margin={margin} />
		</Screen>
	);
}

const styles = StyleSheet.create({
	status: { gap: 4 },
	// Always this tall, so that the grid does not move under a thumb when a refresh starts.
	refresh: { minHeight: 30 },
});

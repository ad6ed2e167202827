import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { BacklogNotice } from "@/components/BacklogNotice";
import { Notice } from "@/components/Notice";
import { RefreshStatus } from "@/components/RefreshStatus";
import type { Settings } from "@/contract/settings";
import { pluralise } from "@/contract/wording";
import { formatCatalogueAge } from "@/core/catalogue/report";
import type { Session } from "@/core/sessions/session";
import { useIsLow } from "@/hooks/useMargin";
import { useSessions } from "@/hooks/useSessions";
import { useCatalogue } from "@/stores/catalogue";
import { dismissDamage, useFailures } from "@/stores/failures";
import { useCaptureBlock, useNow } from "@/stores/gates";
import { stateOf } from "@/stores/sessions";
import { Banner } from "./Banner";
import { UpdateBanner } from "./UpdateBanner";

interface HomeStatusProps {
	settings: Settings;
	margin: number;
}

function pointTo({ length }: Session[], which: string): string | null {
	return length > 0 ? `Sessions has ${pluralise(length, "unsent session")} ${which}` : null;
}

export function HomeStatus({ settings, margin }: HomeStatusProps): ReactElement {
	const info = useCatalogue((state) => state.info);
	const age = useNow((now) => formatCatalogueAge(info, now));
	const hasNewDamage = useFailures((log) => log.hasNewDamage);
	const [all, blocked, isLow] = [useSessions(), useCaptureBlock(), useIsLow()];
	const queued = all.filter(({ state }) => state === "queued").length;
	const rebuilt = all.filter(({ state, isRebuilt }) => state === "open" && isRebuilt);
	const closed = all.filter((each) => stateOf(each, settings) === "closed" && !each.isRebuilt);
	const areOthers = closed.every(({ companyId }) => companyId !== settings.company.id);
	return (
		<View style={[styles.status, { paddingHorizontal: margin, paddingBottom: 4 }]}>
			<View style={isLow && styles.row}>
				<View style={[styles.status, styles.facts]}>
					<AppText testID="home-status" size="label" tone="muted">
						{age} · {pluralise(queued, "file")} to send
					</AppText>
					<View style={styles.refresh}>
						<RefreshStatus testID="refresh-result" />
					</View>
				</View>
				<UpdateBanner />
			</View>
			<Notice>{blocked}</Notice>
			<BacklogNotice />
			{hasNewDamage && (
				<Banner tone="problem" onDismiss={dismissDamage}>
					{"Some stored data can't be read, and was set aside. Settings has the log."}
				</Banner>
			)}
			<Notice tone="ink">{pointTo(rebuilt, "rebuilt from stored lines")}</Notice>
			<Notice tone="ink">{pointTo(closed, areOthers ? "of another company" : "to review")}</Notice>
		</View>
	);
}

const styles = StyleSheet.create({
	status: { gap: 4 },
	row: { flexDirection: "row", columnGap: 16 },
	facts: { flexGrow: 1, flexShrink: 1 },
	// Always this tall, so that the grid does not move under a thumb when a refresh starts.
	refresh: { minHeight: 30 },
});

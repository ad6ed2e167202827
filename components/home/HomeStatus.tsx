import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Notice } from "@/components/Notice";
import { RefreshStatus } from "@/components/RefreshStatus";
import { pluralise } from "@/contract/wording";
import { formatCatalogueAge } from "@/core/catalogue/report";
import type { Session } from "@/core/sessions/session";
import { useCatalogue } from "@/stores/catalogue";
import { useCaptureBlock, useNow } from "@/stores/gates";
import { UpdateBanner } from "./UpdateBanner";

interface HomeStatusProps {
	sessions: Session[];
	margin: number;
}

export function HomeStatus({ sessions, margin }: HomeStatusProps): ReactElement {
	const info = useCatalogue((state) => state.info);
	const age = useNow((now) => formatCatalogueAge(info, now));
	const blocked = useCaptureBlock();
	const queued = sessions.filter(({ state }) => state === "queued").length;
	const closed = sessions.filter(({ state }) => state === "closed").length;
	return (
		<View style={[styles.status, { paddingHorizontal: margin }]}>
			<AppText testID="home-status" size="label" tone="muted">
				{age} · {pluralise(queued, "file")} to send
			</AppText>
			<View style={styles.refresh}>
				<RefreshStatus testID="refresh-result" />
			</View>
			<Notice>{blocked}</Notice>
			<Notice tone="ink">
				{closed > 0
					? `Sessions has ${pluralise(closed, "unsent session")} of another company`
					: null}
			</Notice>
			<UpdateBanner />
		</View>
	);
}

const styles = StyleSheet.create({
	status: { gap: 4 },
	// Always this tall, so that the grid does not move under a thumb when a refresh starts.
	refresh: { minHeight: 30 },
});

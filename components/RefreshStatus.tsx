import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatWait } from "@/core/catalogue/report";
import { usePalette } from "@/hooks/usePalette";
import { useRefreshStatus } from "@/hooks/useRefreshStatus";
import { useCatalogue } from "@/stores/catalogue";
import { AppText } from "./AppText";
import { Notice } from "./Notice";

interface RefreshStatusProps {
	testID?: string;
}

/** A longer one is set small, so that it leaves Home's room to the capture types. */
const LONG_TEXT = 80;
const TONES = { good: "saved", warning: "ink", failure: "problem" } as const;

/** The progress of a refresh, or else how catalogue and settings stand. */
export function RefreshStatus({ testID }: RefreshStatusProps): ReactElement {
	const { progress, isStalled } = useCatalogue();
	const status = useRefreshStatus();
	const { ink, muted } = usePalette();
	if (!progress) {
		const isLong = (status?.text.length ?? 0) > LONG_TEXT;
		return (
			<Notice
				testID={testID}
				size={isLong ? "label" : "body"}
				tone={status ? TONES[status.kind] : undefined}
			>
				{status?.text}
			</Notice>
		);
	}
	const { pagesDone, pageCount } = progress;
	const percent = Math.min(100, Math.round((100 * pagesDone) / (pageCount || pagesDone + 10)));
	return (
		<View
			role="progressbar"
			aria-label="Catalogue download"
			aria-valuenow={percent}
			aria-valuemin={0}
			aria-valuemax={100}
		>
			<AppText>Downloading the catalogue, {percent}%</AppText>
			<View style={[styles.track, { backgroundColor: muted }]}>
				<View style={[styles.done, { backgroundColor: ink, width: `${percent}%` }]} />
			</View>
			<Notice tone="ink">{isStalled ? formatWait(progress) : null}</Notice>
		</View>
	);
}

const styles = StyleSheet.create({
	track: { height: 1, marginVertical: 4, justifyContent: "center" },
	done: { height: 5 },
});

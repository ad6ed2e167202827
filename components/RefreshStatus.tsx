import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/hooks/usePalette";
import { useCatalogue } from "@/stores/catalogue";
import { AppText } from "./AppText";
import { Notice } from "./Notice";

interface RefreshStatusProps {
	testID?: string;
}

/** The catalogue refresh: its progress, and then its result. */
export function RefreshStatus({ testID }: RefreshStatusProps): ReactElement {
	const { progress, result } = useCatalogue();
	const { ink, muted } = usePalette();
	if (!progress) {
		return (
			<Notice testID={testID} tone={result?.failed ? "problem" : "saved"}>
				{result?.text}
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
		</View>
	);
}

const styles = StyleSheet.create({
	track: { height: 1, marginVertical: 4, justifyContent: "center" },
	done: { height: 5 },
});

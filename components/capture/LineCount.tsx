import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { FIXED_ROW_SCALE } from "@/components/theme";
import { formatCount, pluralise } from "@/contract/wording";
import { formatEntryCounts } from "@/core/sessions/listEntry";
import { useView } from "@/hooks/useSessionScreen";
import type { Capture } from "@/stores/capture";

interface LineCountProps {
	capture: Capture;
}

export function LineCount({ capture }: LineCountProps): ReactElement {
	const { lineCount, ...counts } = useView(capture, (view) => ({
		lineCount: view.lineCount,
		...view.entryCounts,
	}));
	const { uncounted, unapplied } = counts;
	const toCheck =
		uncounted > 0 && unapplied > 0
			? `${formatCount(uncounted + unapplied)} to check`
			: formatEntryCounts(counts);
	return (
		<View style={styles.row}>
			<AppText testID="line-count" size="label" maxFontSizeMultiplier={FIXED_ROW_SCALE}>
				{pluralise(lineCount, "line")}
			</AppText>
			{toCheck !== "" && (
				<AppText
					testID="not-counted"
					size="label"
					tone="problem"
					maxFontSizeMultiplier={FIXED_ROW_SCALE}
				>
					{toCheck}
				</AppText>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: 12 },
});

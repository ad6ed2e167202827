import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { FIXED_ROW_SCALE } from "@/components/theme";
import type { Sheet } from "@/core/capture/sheet";
import { pluralise, formatCount } from "@/core/format";
import { useSessionsRevision } from "@/stores/sessions";

interface LineCountProps {
	sheet: Sheet;
}

export function LineCount({ sheet }: LineCountProps): ReactElement {
	const lines = useSessionsRevision(() => sheet.lineCount);
	const misses = useSessionsRevision(() => sheet.settledMissCount);
	return (
		<View style={styles.row}>
			<AppText testID="line-count" size="label" maxFontSizeMultiplier={FIXED_ROW_SCALE}>
				{pluralise(lines, "line")}
			</AppText>
			{misses > 0 && (
				<AppText
					testID="not-counted"
					size="label"
					tone="problem"
					maxFontSizeMultiplier={FIXED_ROW_SCALE}
				>
					{formatCount(misses)} not counted
				</AppText>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: 12 },
});

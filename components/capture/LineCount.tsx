import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FIXED_ROW_SCALE } from "@/components/theme";
import { Words } from "@/components/Words";
import type { Sheet } from "@/core/capture/sheet";
import { counted, wholeNumber } from "@/core/words";
import { useSessionsRevision } from "@/stores/sessions";

interface LineCountProps {
	sheet: Sheet;
}

export function LineCount({ sheet }: LineCountProps): ReactElement {
	const lines = useSessionsRevision(() => sheet.lineCount);
	const misses = useSessionsRevision(() => sheet.settledMissCount);
	return (
		<View style={styles.row}>
			<Words testID="line-count" size="label" maxFontSizeMultiplier={FIXED_ROW_SCALE}>
				{counted(lines, "line")}
			</Words>
			{misses > 0 && (
				<Words
					testID="not-counted"
					size="label"
					tone="problem"
					maxFontSizeMultiplier={FIXED_ROW_SCALE}
				>
					{wholeNumber(misses)} not counted
				</Words>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: 12 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FIXED_ROW_SCALE } from "@/components/theme";
import { Words } from "@/components/Words";

interface TallyProps {
	added: string | null;
	lineTotal: string | null;
	isCompact: boolean;
}

/** What this read added, and what its line now holds. */
export function Tally({ added, lineTotal, isCompact }: TallyProps): ReactElement | null {
	if (!added) return null;
	const isLong = added.length + (lineTotal?.length ?? 0) > 12;
	const size = isCompact ? (isLong ? "input" : "action") : isLong ? "action" : "total";
	const tone = lineTotal ? "saved" : "ink";
	return (
		<View accessible aria-live="polite" style={styles.row}>
			<View>
				<Words size="label" tone={tone}>
					{lineTotal ? "Saved" : "Not saved yet"}
				</Words>
				<Words testID="read-added" size={size} tone={tone} maxFontSizeMultiplier={FIXED_ROW_SCALE}>
					{added}
				</Words>
			</View>
			{lineTotal && (
				<View style={styles.total}>
					<Words size="label" tone="muted">
						Line total
					</Words>
					<Words testID="line-total" size={size} maxFontSizeMultiplier={FIXED_ROW_SCALE}>
						{lineTotal}
					</Words>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", columnGap: 12 },
	total: { flexGrow: 1, alignItems: "flex-end" },
});

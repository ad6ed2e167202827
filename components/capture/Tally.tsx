import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FIXED_ROW_SCALE } from "@/components/theme";
import { Words } from "@/components/Words";
import type { Card } from "@/core/capture/view";
import type { CardSizes } from "./cardSizes";

interface TallyProps {
	card: Card;
	sizes: CardSizes;
}

/** What this read added, and what its line now holds. */
export function Tally({
	card: { added, lineTotal, isChanging },
	sizes,
}: TallyProps): ReactElement | null {
	if (!added) return null;
	const size = added.length + (lineTotal?.length ?? 0) > 12 ? sizes.longTally : sizes.tally;
	const tone = lineTotal && !isChanging ? "saved" : "ink";
	return (
		<View accessible aria-live="polite" style={styles.row}>
			<View>
				<Words size="label" tone={tone}>
					{isChanging ? "Saves at the next read" : lineTotal ? "Saved" : "Not saved yet"}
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

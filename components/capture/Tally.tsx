import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { FIXED_ROW_SCALE } from "@/components/theme";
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
				<AppText size="label" tone={tone}>
					{isChanging ? "Saves at the next read" : lineTotal ? "Saved" : "Not saved yet"}
				</AppText>
				<AppText
					testID="read-added"
					size={size}
					tone={tone}
					maxFontSizeMultiplier={FIXED_ROW_SCALE}
				>
					{added}
				</AppText>
			</View>
			{lineTotal && (
				<View style={styles.total}>
					<AppText size="label" tone="muted">
						Line total
					</AppText>
					<AppText testID="line-total" size={size} maxFontSizeMultiplier={FIXED_ROW_SCALE}>
						{lineTotal}
					</AppText>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", columnGap: 12 },
	total: { flexGrow: 1, alignItems: "flex-end" },
});

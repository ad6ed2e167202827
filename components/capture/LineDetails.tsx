import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { ExpiryEcho } from "@/components/fields/ExpiryEcho";
import { PressTarget } from "@/components/PressTarget";
import type { FieldTexts } from "@/core/capture/fields/fields";
import type { ItemView } from "@/core/capture/view/card";
import type { Choice } from "@/core/capture/view/question";

interface LineDetailsProps {
	itemView: ItemView;
	texts: FieldTexts;
	onChoose(choice: Choice): unknown;
}

/** The lot and expiry in full, which their fields are too narrow for, and the item's other lines. */
export function LineDetails({
	itemView: { lastLot, tally },
	texts,
	onChoose,
}: LineDetailsProps): ReactElement | null {
	if (!texts.lot && !texts.expiry && !lastLot && !tally.itemTotal) return null;
	return (
		<View style={styles.row}>
			{texts.lot ? <AppText style={styles.lot}>Lot&nbsp;{texts.lot}</AppText> : null}
			<ExpiryEcho text={texts.expiry ?? ""} />
			{lastLot && (
				<PressTarget testID="last-lot" onPress={() => onChoose(lastLot)} style={styles.offer}>
					<AppText numberOfLines={2} isUnderlined>
						{lastLot.label}
					</AppText>
				</PressTarget>
			)}
			{tally.itemTotal && <AppText testID="item-total">Item total {tally.itemTotal}</AppText>}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 12,
	},
	lot: { maxWidth: "100%" },
	offer: { flex: 1, minWidth: 120 },
});

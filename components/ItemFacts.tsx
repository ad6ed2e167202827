import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatNumber, formatQuantity } from "@/core/capture/line";
import type { Item } from "@/core/catalogue/item";
import { formatDecimal } from "@/core/decimal";
import { AppText } from "./AppText";

interface ItemFactsProps {
	item: Item;
	isCompact?: boolean;
}

/** An item's codes, prices and stock. */
export function ItemFacts({ item, isCompact }: ItemFactsProps): ReactElement {
	const price = (cents: number | null): string => (cents === null ? "–" : formatDecimal(cents, 2));
	const packs = item.packs.map(({ code, qty }) => `${code} (×${formatNumber(qty)})`);
	const facts = {
		[item.unit === "kg" ? "Sale per kg" : "Sale"]: price(item.salePrice),
		Cost: price(item.costPrice),
		Promo: price(item.promoPrice),
		Stock: formatQuantity(item.stock, item.unit),
	};
	return (
		<View style={!isCompact && styles.roomy}>
			<AppText size={isCompact ? "label" : "body"} tone="muted">
				{[item.code, ...item.altCodes, ...packs].join(" · ")}
			</AppText>
			<View style={styles.facts}>
				{Object.entries(facts).map(([label, value]) => (
					<View key={label} accessible>
						<AppText size="label" tone="muted">
							{label}
						</AppText>
						<AppText size={isCompact ? "body" : "title"}>{value}</AppText>
					</View>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	roomy: { gap: 10 },
	facts: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 12 },
});

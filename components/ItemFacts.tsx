import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatNumber, formatPrice, formatQuantity } from "@/contract/amounts";
import type { Item } from "@/contract/item";
import type { CaptureType } from "@/contract/settings";
import { AppText } from "./AppText";
import { NO_TAB_STOP } from "./tabStops";

interface ItemFactsProps {
	item: Item;
	isCompact?: boolean;
	type?: Pick<CaptureType, "showCost" | "showStock">;
}

/** An item's codes, prices and stock. */
export function ItemFacts({ item, isCompact, type }: ItemFactsProps): ReactElement {
	const packs = item.packs.map(({ code, qty }) => `${code} (×${formatNumber(qty)})`);
	const facts = {
		[item.unit === "kg" ? "Sale per kg" : "Sale"]: formatPrice(item.salePrice),
		...(type?.showCost !== false && { Cost: formatPrice(item.costPrice) }),
		Promo: formatPrice(item.promoPrice),
		...(type?.showStock !== false && { Stock: formatQuantity(item.stock, item.unit) }),
	};
	return (
		<View style={!isCompact && styles.roomy}>
			<AppText size="label" tone="muted" numberOfLines={isCompact ? 1 : undefined}>
				{[item.code, ...item.altCodes, ...packs].join(" · ")}
			</AppText>
			<View style={styles.facts}>
				{Object.entries(facts).map(([label, value]) => (
					<View key={label} {...NO_TAB_STOP}>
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
	roomy: { gap: 6 },
	facts: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 12 },
});

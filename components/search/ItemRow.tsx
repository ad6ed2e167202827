import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { ItemFacts } from "@/components/ItemFacts";
import { PressTarget } from "@/components/PressTarget";
import type { Item } from "@/core/catalogue/item";
import { formatDecimal } from "@/core/decimal";

interface ItemRowProps {
	item: Item;
	onPress(): unknown;
	showsFacts?: boolean;
}

export function ItemRow({ item, onPress, showsFacts }: ItemRowProps): ReactElement {
	return (
		<PressTarget testID="item-row" onPress={onPress} style={styles.row}>
			<AppText size="input" numberOfLines={showsFacts ? undefined : 2}>
				{item.description}
			</AppText>
			{showsFacts ? (
				<ItemFacts item={item} />
			) : (
				<AppText tone="muted">
					{item.code} · {formatDecimal(item.salePrice, 2)}
					{item.unit === "kg" && " per kg"}
				</AppText>
			)}
		</PressTarget>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: 10 },
});

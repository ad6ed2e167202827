import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ItemFacts } from "@/components/ItemFacts";
import { Tap } from "@/components/Tap";
import { Words } from "@/components/Words";
import type { Item } from "@/core/catalogue/item";
import { formatDecimal } from "@/core/decimal";

interface ItemRowProps {
	item: Item;
	onPress(): unknown;
	showsFacts?: boolean;
}

export function ItemRow({ item, onPress, showsFacts }: ItemRowProps): ReactElement {
	return (
		<Tap testID="item-row" onPress={onPress} style={styles.row}>
			<Words size="input" numberOfLines={showsFacts ? undefined : 2}>
				{item.description}
			</Words>
			{showsFacts ? (
				<ItemFacts item={item} />
			) : (
				<Words tone="muted">
					{item.code} · {formatDecimal(item.salePrice, 2)}
					{item.unit === "kg" && " per kg"}
				</Words>
			)}
		</Tap>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: 10 },
});

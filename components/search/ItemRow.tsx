import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { ItemFacts } from "@/components/ItemFacts";
import { PressTarget } from "@/components/PressTarget";
import { formatPrice } from "@/contract/amounts";
import type { Item } from "@/contract/item";

interface ItemRowProps {
	item: Item;
	onPress(): unknown;
	showsFacts?: boolean;
	children?: ReactNode;
}

export function ItemRow({ item, onPress, showsFacts, children }: ItemRowProps): ReactElement {
	return (
		<PressTarget testID="item-row" onPress={onPress} style={styles.row}>
			<AppText size="input" numberOfLines={showsFacts ? undefined : 2}>
				{item.description || item.code}
			</AppText>
			{showsFacts ? (
				<ItemFacts item={item} />
			) : (
				<AppText tone="muted">
					{item.code} · {formatPrice(item.salePrice)}
					{item.unit === "kg" && " per kg"}
				</AppText>
			)}
			{children}
		</PressTarget>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: 10 },
});

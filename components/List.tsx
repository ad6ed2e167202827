import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useMargin } from "@/hooks/useMargin";
import { AppText } from "./AppText";

interface ListProps<Row> extends FlashListProps<Row> {
	/** What to do next, for when there are no rows. */
	empty: string;
}

export function List<Row>({ empty, ...rest }: ListProps<Row>): ReactElement {
	const paddingHorizontal = useMargin();
	return (
		<FlashList
			keyboardShouldPersistTaps="always"
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={{ paddingHorizontal }}
			ListEmptyComponent={
				<AppText tone="muted" style={styles.empty}>
					{empty}
				</AppText>
			}
			{...rest}
		/>
	);
}

const styles = StyleSheet.create({
	empty: { paddingVertical: 14 },
});

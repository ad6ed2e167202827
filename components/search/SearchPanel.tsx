import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { List } from "@/components/List";
import { Notice } from "@/components/Notice";
import type { UnderlinedInputProps } from "@/components/UnderlinedInput";
import type { Item } from "@/contract/item";
import { useMargin } from "@/hooks/useMargin";
import { SEARCH_LIMIT, useSearch } from "@/hooks/useSearch";

interface SearchPanelProps {
	query: string;
	/** Said in place of "No item matches". */
	problem?: string | null;
	renderInput(props: UnderlinedInputProps & { value: string }): ReactElement;
	renderItem(item: Item, isOnly: boolean): ReactElement;
}

export function SearchPanel({
	query,
	problem,
	renderInput,
	renderItem,
}: SearchPanelProps): ReactElement {
	const { items, failure, answered } = useSearch(query);
	const hint = "Type words of the description, in any order, or part of a code.";
	return (
		<>
			<View style={[styles.head, { paddingHorizontal: useMargin() }]}>
				{renderInput({
					testID: "search-query",
					label: "Words or code",
					value: query,
					autoFocus: true,
					enterKeyHint: "search",
				})}
				<Notice>{failure ?? problem}</Notice>
			</View>
			<List
				key={answered}
				data={items}
				keyExtractor={({ code }) => code}
				renderItem={({ item }) => renderItem(item, items.length === 1)}
				empty={
					(failure ?? problem) ? "" : answered.trim() ? "No item matches. Try fewer words." : hint
				}
				ListFooterComponent={
					<Notice tone="muted" style={styles.foot}>
						{items.length === SEARCH_LIMIT
							? `These are the first ${SEARCH_LIMIT}. Add a word to narrow them.`
							: null}
					</Notice>
				}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	head: { paddingVertical: 8, gap: 8 },
	foot: { paddingVertical: 14 },
});

import { type ReactElement, useEffect, useMemo } from "react";
import { List } from "@/components/List";
import { ScannerSafeField } from "@/components/scanner/ScannerSafeField";
import { Screen } from "@/components/Screen";
import { ItemRow } from "@/components/search/ItemRow";
import { SearchHead } from "@/components/search/SearchHead";
import { createItemFilter } from "@/core/catalogue/search/itemFilter";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { type SessionScreen, useView } from "@/hooks/useSessionScreen";

interface SharedCodeListProps {
	screen: SessionScreen;
	onClose(): void;
}

/** All the items that share the code on the card, where they are too many for the card itself. */
export function SharedCodeList({ screen, onClose }: SharedCodeListProps): ReactElement {
	useHardwareBack(onClose);
	const [cardId, items, query] = useView(
		screen,
		(view) => [view.cardId, view.question?.allMatches, view.texts.search] as const,
	);
	const filter = useMemo(() => createItemFilter(items?.map(({ item }) => item) ?? []), [items]);
	useEffect(() => {
		if (!items) onClose();
	}, [items, onClose]);
	return (
		<Screen covers title="Choose the item" onBack={onClose}>
			<SearchHead>
				<ScannerSafeField
					testID="search-query"
					label="Words or code"
					name="search"
					value={query}
					onEdit={(name, text) => screen.flow.edit(name, text)}
				/>
			</SearchHead>
			<List
				key={query}
				data={filter(query)}
				keyExtractor={({ code }) => code}
				renderItem={({ item }) => (
					<ItemRow
						item={item}
						onPress={() =>
							screen.press({ kind: "answer", cardId, answer: { kind: "item", code: item.code } })
						}
					/>
				)}
				empty="None of them matches. Try fewer words."
			/>
		</Screen>
	);
}

import type { ReactElement } from "react";
import { List } from "@/components/List";
import { Notice } from "@/components/Notice";
import type { UnderlinedInputProps } from "@/components/UnderlinedInput";
import type { Item } from "@/contract/item";
import { NO_CATALOGUE } from "@/core/catalogue/report";
import { type Search, useSearch } from "@/hooks/useSearch";
import { SearchHead } from "./SearchHead";

interface SearchPanelProps {
	query: string;
	/** Said in place of "No item matches". */
	problem?: string | null;
	renderInput(props: UnderlinedInputProps & { value: string }): ReactElement;
	renderItem(item: Item, isOnly: boolean): ReactElement;
}

function emptyText({ hasCatalogue, isSearching, answered }: Search): string {
	if (!hasCatalogue) return `${NO_CATALOGUE}. Home shows how its download stands.`;
	if (isSearching) return "Searching…";
	return answered.trim()
		? "No item matches. Try fewer words."
		: "Type words of the description, in any order, or part of a code.";
}

export function SearchPanel({
	query,
	problem,
	renderInput,
	renderItem,
}: SearchPanelProps): ReactElement {
	const search = useSearch(query);
	const { items, answered } = search;
	const notice = search.hasCatalogue ? (search.failure ?? problem) : null;
	return (
		<>
			<SearchHead>
				{renderInput({
					testID: "search-query",
					label: "Words or code",
					value: query,
					autoFocus: true,
					enterKeyHint: "search",
				})}
				<Notice>{notice}</Notice>
			</SearchHead>
			<List
				key={answered}
				data={items}
				keyExtractor={({ code }) => code}
				renderItem={({ item }) => renderItem(item, items.length === 1)}
				onEndReached={search.showMore}
				empty={notice ? "" : emptyText(search)}
			/>
		</>
	);
}

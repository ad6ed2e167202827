import type { Item } from "@/contract/item";
import { orderKey, parseQuery, tierOf, TIERS } from "./ranking";
import { foldToWords } from "./words";

/** Search among items that are in memory, by name and primary code. An empty query gives them all. */
export function createItemFilter(items: Item[]): (query: string) => Item[] {
	const names = foldToWords(items.map((item) => item.description));
	const entries = items
		.map((item, at) => ({ item, name: names[at], key: orderKey(names[at], item.code) }))
		.sort((a, b) => (a.key < b.key ? -1 : 1));
	return (typed) => {
		const query = parseQuery(typed);
		const tiers = entries.map(({ item, name }) =>
			tierOf(query, name, () => foldToWords([item.code])[0]),
		);
		return TIERS.flatMap((tier) => entries.filter((_, at) => tiers[at] === tier)).map(
			({ item }) => item,
		);
	};
}

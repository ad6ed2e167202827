import { useEffect, useState } from "react";
import type { Item } from "@/contract/item";
import { messageOf } from "@/contract/wording";
import { catalogue, useCatalogue } from "@/stores/catalogue";
import { findItems } from "@/stores/reading";

export const SEARCH_LIMIT = 50;

interface SearchResult {
	/** The query that these items answer. */
	answered: string;
	items: Item[];
	failure: string | null;
}

export function useSearch(query: string): SearchResult {
	const [result, setResult] = useState<SearchResult>({ answered: "", items: [], failure: null });
	const info = useCatalogue((state) => state.info);
	useEffect(() => {
		const abort = new AbortController();
		const answer = (items: Item[], failure: string | null): void => {
			if (!abort.signal.aborted) setResult({ answered: query, items, failure });
		};
		findItems({ query, limit: SEARCH_LIMIT, signal: abort.signal }).then(
			(items) => answer(items, null),
			(error) => answer([], messageOf(error)),
		);
		return () => abort.abort();
	}, [query, info]);
	useEffect(() => () => catalogue.endSearch(), []);
	return result;
}

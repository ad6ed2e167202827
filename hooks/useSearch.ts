import { useEffect, useState } from "react";
import type { Item } from "@/contract/item";
import { messageOf } from "@/contract/wording";
import { catalogue, useCatalogue } from "@/stores/catalogue";
import { findItems } from "@/stores/reading";

const FIRST_LIMIT = 50;
/** Until then the last list stays, which spares each key a flicker. */
const SLOW_AFTER_MS = 300;

interface Answer {
	/** The query that these items answer. */
	answered: string;
	companyId: string | undefined;
	items: Item[];
	/** More items may yet be found. */
	isSearching: boolean;
	failure: string | null;
}

export interface Search extends Answer {
	hasCatalogue: boolean;
	/** For the end of the list. */
	showMore(): void;
}

const NO_ANSWER: Answer = {
	answered: "",
	companyId: undefined,
	items: [],
	isSearching: false,
	failure: null,
};

export function useSearch(query: string): Search {
	const [answer, setAnswer] = useState(NO_ANSWER);
	const [raised, setRaised] = useState({ query, limit: FIRST_LIMIT });
	const limit = raised.query === query ? raised.limit : FIRST_LIMIT;
	const info = useCatalogue((state) => state.info);

	useEffect(() => {
		const abort = new AbortController();
		const companyId = info?.companyId;
		function show(news: Partial<Answer>): void {
			if (abort.signal.aborted) return;
			clearTimeout(slowTimer);
			setAnswer((shown) =>
				// A list that is being read must not shrink while it is extended or renewed.
				news.isSearching &&
				shown.answered === query &&
				shown.companyId === companyId &&
				shown.items.length > 0
					? shown
					: { ...NO_ANSWER, answered: query, companyId, ...news },
			);
		}
		const slowTimer = setTimeout(() => show({ isSearching: true }), SLOW_AFTER_MS);
		findItems({
			query,
			limit,
			signal: abort.signal,
			onFirstItems: (items) => items.length > 0 && show({ items, isSearching: true }),
		}).then(
			(items) => show({ items }),
			(error) => show({ failure: messageOf(error) }),
		);
		return () => {
			clearTimeout(slowTimer);
			abort.abort();
		};
	}, [query, limit, info]);
	useEffect(() => catalogue.beginSearching(), []);

	return {
		...(answer.companyId === info?.companyId ? answer : NO_ANSWER),
		hasCatalogue: info !== null,
		showMore() {
			// Doubling keeps the work for a long list in proportion to it.
			if (answer.answered === query && answer.items.length === limit)
				setRaised({ query, limit: 2 * limit });
		},
	};
}

import type { Item } from "@/contract/item";
import type { Match } from "./match";
import { type ItemResolution, namesCatalogueItem, type Resolution } from "./resolution";

/** The case whose code the query is part of, unless it is part of the item's own codes or name too. */
export function packSearchedFor(item: Item, query: string): Item["packs"][number] | null {
	const has = (text: string): boolean => text.toLowerCase().includes(query.trim().toLowerCase());
	const packs = item.packs.filter(({ code }) => has(code));
	return packs.length === 1 && ![item.code, item.description, ...item.altCodes].some(has)
		? packs[0]
		: null;
}

/** A chosen search result counts what a read of the query would, so a case's code counts the case. */
export function resolvePick(
	item: Item,
	query: string,
	asRead: Resolution,
): { text: string; resolution: ItemResolution } {
	const isChosen = (match: Match): boolean => match.item.code === item.code;
	if (namesCatalogueItem(asRead) && asRead.matches.some(isChosen))
		return { text: query, resolution: { ...asRead, matches: asRead.matches.filter(isChosen) } };
	const pack = packSearchedFor(item, query);
	const code = pack?.code ?? item.code;
	return {
		text: code,
		resolution: { kind: "item", code, matches: [{ item, pack: pack?.qty ?? null }] },
	};
}

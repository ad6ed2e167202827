import type { Item } from "@/contract/item";
import { namesCatalogueItem, type Resolution } from "@/core/capture/resolution";
import { type ReadingRules, resolveRead } from "@/core/capture/resolve";
import type { SearchRequest } from "@/core/catalogue/search/search";
import type { RawRead } from "@/core/codes/rawRead";
import { clock } from "@/device/system";
import { useAccount } from "./account";
import { catalogue } from "./catalogue";
import { usePreferences } from "./preferences";

export const lookUp = (code: string): Promise<Item[]> => catalogue.lookUp(code);

export function readingRules(): ReadingRules {
	const { scannerPrefix, scannerSuffix } = usePreferences.getState();
	return {
		weightRules: useAccount.getState().settings?.weightRules ?? [],
		scannerPrefix: scannerPrefix.trim(),
		scannerSuffix: scannerSuffix.trim(),
	};
}

/** What a read means outside any session. */
export function resolve(raw: RawRead): Promise<Resolution> {
	return resolveRead(raw, { rules: readingRules, lookUp, clock, layout: () => undefined });
}

/** The items that a read of this text would count. */
export async function itemsWithCode(text: string): Promise<Item[]> {
	if (text.trim() === "") return [];
	const read = await resolve({ text, source: "manual" });
	return namesCatalogueItem(read) ? read.matches.map(({ item }) => item) : [];
}

/** What a read of the query would count comes first, so any form of a code or label can be looked up. */
export async function findItems(request: SearchRequest): Promise<Item[]> {
	const found = await catalogue.search(request);
	const read = await itemsWithCode(request.query);
	const codes = new Set(read.map(({ code }) => code));
	if (codes.has(found[0]?.code)) return found;
	return [...read, ...found.filter(({ code }) => !codes.has(code))].slice(0, request.limit);
}

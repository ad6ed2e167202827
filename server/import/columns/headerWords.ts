import { fold } from "@/contract/fold";
import { type Field, FIELDS } from "@/server/import/fields";
import { CODE_OR_NAME, PLAIN_HEADERS, SIDE_WORDS } from "./plainHeaders";
import { SYSTEMS } from "./systems";

export const MAX_HEADER_LENGTH = 100;

/** `?` and `%` count, since "In stock?" is no stock and "Cost %" no cost. */
export function wordsOf(header: string): string[] {
	const spelled = fold(header.slice(0, MAX_HEADER_LENGTH)).replace(/#|№|\bn[°º]/g, " no ");
	return spelled.match(/\p{L}+|\d+|[?%]/gu) ?? [];
}

export const keyOf = (header: string): string => wordsOf(header).join("");

const knownLists = new Map<string, Set<string>>();

/** For one of our own texts of headers between commas. */
export function keysOf(list: string): Set<string> {
	if (!knownLists.has(list)) knownLists.set(list, new Set(list.split(",").map(keyOf)));
	return knownLists.get(list)!;
}

/** The header's key as it stands, and without side words and numbers. */
export function spellingsOf(header: string): [exact: string, bare: string] {
	const words = wordsOf(header);
	const bare = words.filter((word) => !/\d/.test(word) && !keysOf(SIDE_WORDS).has(word));
	return [words.join(""), bare.join("")];
}

const MEANINGS = new Map<string, Field>(
	[{ code: [CODE_OR_NAME] }, ...SYSTEMS.map(({ headers }) => headers), PLAIN_HEADERS].flatMap(
		(headers: typeof PLAIN_HEADERS) =>
			FIELDS.flatMap((field) =>
				(headers[field] ?? []).flatMap((list) =>
					[...keysOf(list)].map((key) => [key, field] as const),
				),
			),
	),
);

/** The fields that these headers stand for in any list that we know. */
export function meaningsOf(headers: string[]): Set<Field> {
	return new Set(
		headers
			.map(spellingsOf)
			.flatMap(([exact, bare]) => MEANINGS.get(exact) ?? MEANINGS.get(bare) ?? []),
	);
}

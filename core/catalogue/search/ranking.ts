import { foldToWords, withoutApostrophes } from "./words";

/** How well a name matches, best first. The whole name is the shortest of those that start so. */
export const TIERS = ["nameStart", "wordStarts", "anywhere"] as const;
export type Tier = (typeof TIERS)[number];

/** The work of finding a word that runs over several grows with the square of its length. */
export const mayRunOn = (word: string): boolean => word.length <= 32;

export interface Query {
	text: string;
	/** Each once, the longest first. */
	words: string[];
}

export function parseQuery(typed: string): Query {
	const text = withoutApostrophes(foldToWords([typed])[0]);
	const words = text === "" ? [] : [...new Set(text.split(" "))];
	return { text, words: words.sort((a, b) => b.length - a.length) };
}

/** Whether `word` stands at the start of one of the folded `words`, skipping any of the characters in `gaps`. */
function startsWord(words: string, word: string, gaps: string): boolean {
	for (let start = words.indexOf(word[0]); start >= 0; start = words.indexOf(word[0], start + 1)) {
		if (start > 0 && words[start - 1] !== " " && words[start - 1] !== "'") continue;
		let matched = 1;
		for (let at = start + 1; matched < word.length && at < words.length; at++) {
			if (words[at] === word[matched]) matched++;
			else if (!gaps.includes(words[at])) break;
		}
		if (matched === word.length) return true;
	}
	return false;
}

/** Null for an item that doesn't match. `name` and `codes` are folded. */
export function tierOf({ text, words }: Query, name: string, codes: () => string): Tier | null {
	const plain = withoutApostrophes(name);
	if (plain.startsWith(text)) return "nameStart";
	if (words.every((word) => startsWord(name, word, "'"))) return "wordStarts";
	// Inside a word or a code, or running over several words, as `500g` does over `500 g`.
	const isAnywhere = (word: string): boolean =>
		plain.includes(word) ||
		(mayRunOn(word) && startsWord(name, word, "' ")) ||
		codes().includes(word);
	return words.every(isAnywhere) ? "anywhere" : null;
}

/** Sorts shorter names first, then by name and code, so that no price change moves an item. */
export function orderKey(name: string, code: string): string {
	const plain = withoutApostrophes(name);
	return `${String.fromCharCode(plain.length)}${plain}${code}`;
}

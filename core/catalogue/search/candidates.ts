import type { Pause } from "@/core/ports";
import { mayRunOn, type Query, type Tier } from "./ranking";
import type { SearchPart } from "./searchPart";
import { Sieve } from "./sieve";
import {
	bandsOf,
	ranksInsideWords,
	ranksWithWord,
	ranksWithWordStart,
	type WordIndex,
} from "./wordIndex";

/** So few rows are read sooner than another word is looked for inside all words and codes. */
const FEW_ROWS = 16;
/** As a multiple of the ranks that are left. */
const LONG_LIST = 8;

function listsOfNameStart(index: WordIndex, { text }: Query): Uint16Array[] {
	return text.split(" ").map((word, at, all) => {
		const ranksWith = at === all.length - 1 ? ranksWithWordStart : ranksWithWord;
		return ranksWith(index, at === 0 ? index.byFirstWord : index.byAnyWord, word);
	});
}

/** The names whose words can be put together to `word`, in whatever order they stand. */
function ranksRunningOn(index: WordIndex, word: string): Uint16Array[] {
	if (!mayRunOn(word)) return [];
	const { byAnyWord, rows } = index;
	const found: Uint16Array[] = [];
	/** By length: the names whose words spell so much of it. */
	const spelling: (Uint8Array | undefined)[] = [];
	for (let from = 0; from < word.length; from++) {
		const soFar = spelling[from];
		if (from > 0 && !soFar) continue;
		const among = (ranks: Uint16Array): Uint16Array =>
			soFar ? ranks.filter((rank) => soFar[rank]) : ranks;
		for (let to = from + 1; to <= word.length; to++) {
			const piece = word.slice(from, to);
			const starting = ranksWithWordStart(index, byAnyWord, piece);
			if (starting.length === 0) break;
			if (to === word.length && soFar) found.push(among(starting));
			const ranks = to < word.length ? among(ranksWithWord(index, byAnyWord, piece)) : [];
			if (ranks.length === 0) continue;
			const marks = (spelling[to] ??= new Uint8Array(rows.length));
			for (let at = 0; at < ranks.length; at++) marks[ranks[at]] = 1;
		}
	}
	return found;
}

async function ranksInsideCodes(part: SearchPart, word: string): Promise<number[]> {
	const { rows, codeLetters } = await part.index();
	if (![...word].every((letter) => /\d/.test(letter) || codeLetters.includes(letter))) return [];
	const codes = await part.codes();
	let found = codes.indexOf(word);
	if (found < 0) return [];
	const hasIt = new Uint8Array(rows.length);
	for (let row = 0, lineEnd = -1; found >= 0; row++) {
		lineEnd = codes.indexOf("\n", lineEnd + 1);
		if (lineEnd < found) continue;
		hasIt[row] = 1;
		found = codes.indexOf(word, lineEnd);
	}
	const ranks: number[] = [];
	for (let rank = rows.length - 1; rank >= 0; rank--) if (hasIt[rows[rank]]) ranks.push(rank);
	return ranks;
}

/** At least the ranks of the tier. Their rows decide. */
export async function candidatesOf(
	part: SearchPart,
	tier: Tier,
	query: Query,
	pace: Pause,
): Promise<Sieve> {
	const index = await part.index();
	const sieve = new Sieve(index.rows.length);
	if (tier === "anywhere") {
		for (const word of query.words) {
			const inNames = [...ranksInsideWords(index, word), ...ranksRunningOn(index, word)];
			await pace();
			sieve.keep([...inNames, await ranksInsideCodes(part, word)]);
			await pace();
			if (sieve.left <= FEW_ROWS) break;
		}
		return sieve;
	}
	const lists =
		tier === "nameStart"
			? listsOfNameStart(index, query)
			: query.words.map((word) => ranksWithWordStart(index, index.byAnyWord, word));
	const firstWord = tier === "nameStart" && lists[0];
	for (const ranks of lists.sort((a, b) => a.length - b.length)) {
		// A word's first letters have a long list, for which its bands are a close and quick stand-in.
		if (ranks !== firstWord && ranks.length > LONG_LIST * sieve.left)
			sieve.keepByBits(index.bands, bandsOf(index, ranks));
		sieve.keep([ranks]);
	}
	return sieve;
}

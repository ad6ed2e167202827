/** So many words are passed over at a time on the way to a match. */
const LEAP = 64;

/** For each word in alphabetical order, a rising run of `ranks` that begins at `starts[word]`. */
export interface Lists {
	starts: Uint32Array;
	ranks: Uint16Array;
}

/**
 * The names of one part of a segment. An item's rank is its place in the order of search results.
 * Words that begin alike are neighbours, so the ranks for any start of a word are one stretch.
 */
export interface WordIndex {
	/** Each word once, in alphabetical order, with a space after it. */
	words: string;
	wordOffsets: Uint32Array;
	/** What its codes have besides digits. A word with another letter is in none of them. */
	codeLetters: string;
	/** For each rank, its row within the part. */
	rows: Uint16Array;
	byFirstWord: Lists;
	byAnyWord: Lists;
	/** For each rank, a bit for each of the equal bands of `byAnyWord.ranks` in which it stands. */
	bands: Int32Array;
}

export const BAND_COUNT = 32;
export const bandSize = (allRanks: Uint16Array): number => Math.ceil(allRanks.length / BAND_COUNT);

/** The bits of the bands that a stretch of `byAnyWord.ranks` touches. */
export function bandsOf({ byAnyWord: { ranks } }: WordIndex, stretch: Uint16Array): number {
	const start = (stretch.byteOffset - ranks.byteOffset) / ranks.BYTES_PER_ELEMENT;
	const [first, last] = [start, start + stretch.length - 1].map((at) =>
		Math.floor(at / bandSize(ranks)),
	);
	return (-1 << first) & (-1 >>> (BAND_COUNT - 1 - last));
}

/** The first word from `low` on that is not before what is wanted. */
function bisect(index: WordIndex, low: number, isBefore: (word: number) => boolean): number {
	for (let high = index.wordOffsets.length - 1; low < high;) {
		const middle = (low + high) >> 1;
		if (isBefore(middle)) low = middle + 1;
		else high = middle;
	}
	return low;
}

export function ranksWithWordStart(index: WordIndex, lists: Lists, start: string): Uint16Array {
	const { words, wordOffsets } = index;
	const first = bisect(
		index,
		0,
		(word) => words.slice(wordOffsets[word], wordOffsets[word + 1]) < start,
	);
	const startsSo = (word: number): boolean => words.startsWith(start, wordOffsets[word]);
	const end = startsSo(first) ? bisect(index, first, startsSo) : first;
	return lists.ranks.subarray(lists.starts[first], lists.starts[end]);
}

export function ranksWithWord(index: WordIndex, lists: Lists, word: string): Uint16Array {
	return ranksWithWordStart(index, lists, `${word} `);
}

/** The lists of the words that have `text` anywhere in them. Those of neighbours come as one. */
export function ranksInsideWords(index: WordIndex, text: string): Uint16Array[] {
	const { words, wordOffsets } = index;
	const { starts, ranks } = index.byAnyWord;
	const lists: Uint16Array[] = [];
	let found = words.indexOf(text);
	for (let end = 0; found >= 0;) {
		while (wordOffsets[end + LEAP] <= found) end += LEAP;
		while (wordOffsets[end + 1] <= found) end++;
		const first = end;
		while (found >= 0 && found < wordOffsets[end + 1])
			found = words.indexOf(text, wordOffsets[++end]);
		lists.push(ranks.subarray(starts[first], starts[end]));
	}
	return lists;
}

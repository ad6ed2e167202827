import type { Row } from "@/core/catalogue/row";
import type { Pause } from "@/core/ports";
import { orderKey } from "./ranking";
import { sortTexts } from "./sortTexts";
import { BAND_COUNT, bandSize, type Lists, type WordIndex } from "./wordIndex";
import { foldCodes, foldToWords, spellingsOf } from "./words";

const STEP = 256;
const NAME_BREAK = "\n";

export interface BuiltPart {
	index: WordIndex;
	/** A line of folded codes for each row. */
	codes: string;
}

type RanksByWord = Map<string, number[]>;

/** Whole stretches of names are split at once, since each call is dear without a JIT. */
async function collectRanks(
	names: string[],
	rows: number[],
	pace: Pause,
): Promise<[first: RanksByWord, any: RanksByWord]> {
	const [first, any]: RanksByWord[] = [new Map(), new Map()];
	for (let rank = 0; rank < names.length; rank++) {
		await pace();
		const words = rows
			.slice(rank, rank + STEP)
			.map((row) => names[row])
			.join(` ${NAME_BREAK} `)
			.split(" ");
		for (let at = 0, count = words.length, nameStart = 0; at < count; at++) {
			const word = words[at];
			if (word === NAME_BREAK) {
				rank++;
				nameStart = at + 1;
				continue;
			}
			if (at === nameStart && !first.get(word)?.push(rank)) first.set(word, [rank]);
			if (!any.get(word)?.push(rank)) any.set(word, [rank]);
		}
	}
	return [first, any];
}

async function packLists(words: string[], ranksByWord: RanksByWord, pace: Pause): Promise<Lists> {
	const starts = new Uint32Array(words.length + 1);
	const stretches: number[][] = [];
	for (let word = 0, end = 0; word < words.length;) {
		await pace();
		const lists = words.slice(word, word + STEP).map((each) => ranksByWord.get(each) ?? []);
		for (let at = 0; at < lists.length; at++) starts[++word] = end += lists[at].length;
		stretches.push(([] as number[]).concat(...lists));
	}
	const ranks = new Uint16Array(starts[words.length]);
	stretches.forEach((stretch, at) => ranks.set(stretch, starts[at * STEP]));
	return { starts, ranks };
}

async function markBands(rowCount: number, { ranks }: Lists, pace: Pause): Promise<Int32Array> {
	const bands = new Int32Array(rowCount);
	for (let band = 0, at = 0; band < BAND_COUNT; band++) {
		await pace();
		const [bit, end] = [1 << band, Math.min(at + bandSize(ranks), ranks.length)];
		while (at < end) bands[ranks[at++]] |= bit;
	}
	return bands;
}

export async function buildPart(runs: AsyncIterable<Row[]>, pace: Pause): Promise<BuiltPart> {
	const names: string[] = [];
	// Each key ends in its row's number.
	const keys: string[] = [];
	let [codes, codeLetters] = ["", ""];
	for await (const run of runs) {
		const folded = foldToWords(run.map((row) => row[1] ?? ""));
		const first = names.length;
		keys.push(
			...folded.map((name, at) => orderKey(name, run[at][0]) + String.fromCharCode(0, first + at)),
		);
		names.push(...folded.map(spellingsOf));
		const { lines, letters } = foldCodes(run);
		codeLetters = [...new Set(codeLetters + letters)].join("");
		codes += `${lines.join("\n")}\n`;
	}

	const ranked = await sortTexts(keys, pace);
	const rows: number[] = [];
	while (rows.length < ranked.length) {
		await pace();
		rows.push(
			...ranked.slice(rows.length, rows.length + STEP).map((key) => key.charCodeAt(key.length - 1)),
		);
	}
	const [first, any] = await collectRanks(names, rows, pace);
	const words = await sortTexts([...any.keys()], pace);
	const wordOffsets = new Uint32Array(words.length + 1);
	for (let at = 0, end = 0; at < words.length; at++)
		wordOffsets[at + 1] = end += words[at].length + 1;
	const byAnyWord = await packLists(words, any, pace);
	const index = {
		words: `${words.join(" ")} `,
		wordOffsets,
		codeLetters,
		rows: new Uint16Array(rows),
		byFirstWord: await packLists(words, first, pace),
		byAnyWord,
		bands: await markBands(rows.length, byAnyWord, pace),
	};
	return { index, codes };
}

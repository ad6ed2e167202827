import { fold } from "@/contract/fold";
import { otherCodesOf, type Row } from "@/core/catalogue/row";

/**
 * Punctuation, odd spaces and control characters. Of these, only the apostrophe and the line break
 * stay. A NUL must not: Android's file reader would hand it back as another text.
 */
const SEPARATORS =
	/[\0-\t\v-\x1f!-&(-/:-@[-`{-\xbf×÷\u05be\u05f3\u05f4\u060c\u061b\u061f\u066a-\u066d\u2000-\u206f\u20a0-\u20cf\u2212\u3001-\u3003\u3008-\u301f\u30fb\ufeff\ufffd]/g;

const isInWord = (character: string): boolean => character > "'";

/** An apostrophe stands inside a word. Anywhere else it is punctuation like any other. */
function withoutQuotes(text: string): string {
	return text.replaceAll("'", (mark, at: number) =>
		isInWord(text[at - 1]) && isInWord(text[at + 1]) ? mark : " ",
	);
}

/** Each text folded, as words with one space between them. All are done at once, which is far quicker without a JIT. */
export function foldToWords(texts: readonly string[]): string[] {
	if (texts.length === 0) return [];
	let joined = withoutQuotes(fold(`\n${texts.join("\n")}\n`).replace(SEPARATORS, " "));
	while (joined.includes("  ")) joined = joined.replaceAll("  ", " ");
	const lines = joined.replaceAll("\n ", "\n").replaceAll(" \n", "\n").split("\n");
	if (lines.length === texts.length + 2) return lines.slice(1, -1);
	return foldToWords(texts.map((text) => text.replaceAll("\n", " ")));
}

/** `Kellogg's` is one word, `kelloggs`. */
export const withoutApostrophes = (words: string): string =>
	words.includes("'") ? words.replaceAll("'", "") : words;

/** The words under which a folded name is indexed: `d'olive` stands under `dolive` and `olive`. */
export function spellingsOf(name: string): string {
	if (!name.includes("'")) return name;
	const afterApostrophes = name
		.split("'")
		.map((_, at, pieces) => pieces.slice(at).join("").split(" ", 1)[0]);
	return [withoutApostrophes(name), ...afterApostrophes.slice(1)].join(" ");
}

/** Each row's folded codes, with a space between them and no punctuation inside, and all their letters. */
export function foldCodes(rows: Row[]): { lines: string[]; letters: string } {
	const primaries = rows.map((row) => row[0]);
	// Most primary codes are numbers, which folding would leave as they are.
	const areNumbers = !/\D/.test(primaries.join(""));
	const [unfolded, owners]: [string[], number[]] = areNumbers
		? [[], []]
		: [primaries, [...rows.keys()]];
	const lines = areNumbers ? primaries : rows.map(() => "");
	for (let at = 0; at < rows.length; at++) {
		const others = otherCodesOf(rows[at]);
		if (others) for (const code of others) owners[unfolded.push(code) - 1] = at;
	}
	const folded = withoutApostrophes(foldToWords(unfolded).join("\n")).replaceAll(" ", "");
	folded.split("\n", owners.length).forEach((code, at) => (lines[owners[at]] += ` ${code}`));
	return { lines, letters: folded.replace(/[\d\n]+/g, "") };
}

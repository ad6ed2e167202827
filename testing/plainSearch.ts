const plain = (text: string) =>
	text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase().replaceAll("ß", "ss");
const wordsOf = (text: string) => plain(text).match(/[a-z0-9]+(?:'[a-z0-9]+)*/g) ?? [];
const joined = (words: string[], space: string) => words.join(space).replaceAll("'", "");

export const codesOf = (wire) => [
	wire.code,
	...wire.altCodes,
	...(wire.packs ?? []).map((pack) => pack.code),
];

export const isSameCode = (a: string, b: string) =>
	/^\d{8,}$/.test(a) && /^\d{8,}$/.test(b) ? +a === +b : a.toLowerCase() === b.toLowerCase();

function tierOf(wire, query: string) {
	const [words, typed] = [wordsOf(wire.description), joined(wordsOf(query), " ")];
	const name = joined(words, " ");
	const tails = (pieces: string[]) => pieces.map((_, at) => pieces.slice(at).join(""));
	const startsOne = (texts: string[], word: string) => texts.some((text) => text.startsWith(word));
	const wordStarts = words.flatMap((word) => tails(word.split("'")));
	const runOns = tails(words.flatMap((word) => word.split("'")));
	const texts = [name, ...codesOf(wire).map((code) => joined(wordsOf(code), ""))];
	const each = (fits: (word: string) => boolean) => typed !== "" && typed.split(" ").every(fits);
	return [
		wire.code === query.trim(),
		codesOf(wire).some((code) => isSameCode(code, query.trim())),
		typed !== "" && name === typed,
		typed !== "" && name.startsWith(typed),
		each((word) => startsOne(wordStarts, word)),
		each((word) => texts.some((text) => text.includes(word)) || startsOne(runOns, word)),
	].indexOf(true);
}

/** The rules of search as a filter and a sort, for Latin text. It shares no code with the app. */
export function plainSearch(items, query: string) {
	const compare = (a: string, b: string) => (a < b ? -1 : Number(a > b));
	return items
		.map((wire) => ({
			wire,
			tier: tierOf(wire, query),
			name: joined(wordsOf(wire.description), " "),
		}))
		.filter(({ tier }) => tier >= 0)
		.sort(
			(a, b) =>
				a.tier - b.tier ||
				a.name.length - b.name.length ||
				compare(a.name, b.name) ||
				compare(a.wire.code, b.wire.code),
		)
		.map(({ wire }) => wire);
}

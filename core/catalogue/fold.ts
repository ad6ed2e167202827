/** Letters that have no decomposition, and marks that keyboards type in several ways. */
const PLAIN_SPELLING: Record<string, string> = {
	ß: "ss",
	æ: "ae",
	œ: "oe",
	ø: "o",
	ł: "l",
	đ: "d",
	ı: "i",
	ς: "σ",
	"’": "'",
	"\u00a0": " ",
};
const ACCENTS = /[\u0300-\u036f]/g;
const SPELLINGS = Object.entries(PLAIN_SPELLING);

/** Lower case without accents, so that `Crème` and `CREME` compare equal. */
export function fold(text: string): string {
	let folded = text.normalize("NFD").replace(ACCENTS, "").toLowerCase();
	for (const [letter, plain] of SPELLINGS) {
		if (folded.includes(letter)) folded = folded.split(letter).join(plain);
	}
	return folded;
}

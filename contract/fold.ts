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
const ACCENT_OR_SPECIAL = new RegExp(`[\u0300-\u036f${Object.keys(PLAIN_SPELLING).join("")}]`, "g");

/** Lower case without accents, so that `Crème` and `CREME` compare equal. */
export function fold(text: string): string {
	return text
		.toLowerCase()
		.normalize("NFD")
		.replace(ACCENT_OR_SPECIAL, (found) => PLAIN_SPELLING[found] ?? "");
}

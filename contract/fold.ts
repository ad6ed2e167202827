/** Letters that have no decomposition, or that keyboards type in several ways. */
const PLAIN_SPELLING: Record<string, string> = {
	ß: "ss",
	æ: "ae",
	œ: "oe",
	ø: "o",
	ł: "l",
	đ: "d",
	ı: "i",
	ς: "σ",
	ٱ: "ا",
	ى: "ي",
	ی: "ي",
	ة: "ه",
	ک: "ك",
};
for (const apostrophe of "’‘`ʼʻ′") PLAIN_SPELLING[apostrophe] = "'";
for (const [first, last, plainFirst] of ["ァヶぁ", "٠٩0", "۰۹0"]) {
	const shift = plainFirst.charCodeAt(0) - first.charCodeAt(0);
	for (let unit = first.charCodeAt(0); unit <= last.charCodeAt(0); unit++)
		PLAIN_SPELLING[String.fromCharCode(unit)] = String.fromCharCode(unit + shift);
}

/** Accents, Hebrew points, hamza, Arabic vowel marks, the soft hyphen and variation selectors. */
const IGNORED =
	"\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0621\u0640\u064b-\u065f\u0670\u00ad\ufe00-\ufe0f";
const IGNORED_OR_RESPELLED = new RegExp(`[${IGNORED}${Object.keys(PLAIN_SPELLING).join("")}]`, "g");

/** Without case, accents, character width, kana or hamza, so that `Crème` and `ＣＲＥＭＥ` compare equal. */
export function fold(text: string): string {
	// Decomposed, these two would be a space and the letters "TM".
	return text
		.replaceAll("´", "'")
		.replaceAll("™", " ")
		.normalize("NFKD")
		.toLowerCase()
		.replace(IGNORED_OR_RESPELLED, (found) => PLAIN_SPELLING[found] ?? "");
}

import { fold } from "@/contract/fold";
import type { Line } from "./line";

/** Folding every line again for each key would make a long session's search lag. */
const searchTexts = new WeakMap<Line, string>();

function searchTextOf(line: Line): string {
	let text = searchTexts.get(line);
	if (text === undefined) {
		text = fold([line.description, line.code, line.lot, line.note].join(" "));
		searchTexts.set(line, text);
	}
	return text;
}

/** The lines of the items with these codes, and those whose name, code, lot or note has every word. */
export function findLines(lines: Line[], query: string, codes: readonly string[]): Line[] {
	const words = fold(query).split(/\s+/).filter(Boolean);
	if (words.length + codes.length === 0) return lines;
	const hasWords = (line: Line): boolean =>
		words.length > 0 && words.every((word) => searchTextOf(line).includes(word));
	return lines.filter((line) => codes.includes(line.code) || hasWords(line));
}

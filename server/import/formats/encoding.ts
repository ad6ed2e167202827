import { isUtf8 } from "node:buffer";
import { decode } from "iconv-lite";
import { type Encoding, ENCODINGS, type Question } from "@/server/import/choices";
import { chunksOf, type ImportFile } from "@/server/import/file";

const SAMPLE_WORDS = 3;
const MAX_CHARACTER_BYTES = 4;

/** A few words that are not UTF-8, or null if all of the file is. */
export async function wordsNotInUtf8(file: ImportFile): Promise<Buffer | null> {
	let held = Buffer.alloc(0);
	for await (const chunk of chunksOf(file, 2 ** 19)) {
		held = Buffer.concat([held, chunk]);
		const lastCharacter = held.findLastIndex((byte) => byte >> 6 !== 0b10);
		const whole = Math.max(lastCharacter, held.length - MAX_CHARACTER_BYTES, 0);
		if (!isUtf8(held.subarray(0, whole))) break;
		held = held.subarray(whole);
	}
	if (isUtf8(held)) return null;
	const words = [...new Set(held.toString("latin1").split(/[ \t\r\n,;"]+/))]
		.filter((word) => !isUtf8(Buffer.from(word, "latin1")))
		.map((word) => word.slice(0, 30));
	return Buffer.from(words.slice(0, SAMPLE_WORDS).join(", "), "latin1");
}

/** The bytes fit many encodings, and only a reader can tell which gives the right letters. */
export function encodingQuestion(words: Buffer): Question {
	const all = Object.entries(ENCODINGS).map(([value, name]) => ({
		value,
		label: `${decode(words, value as Encoding)} (${name})`,
	}));
	// A sample may be cut within a character, so no encoding is ruled out.
	const flaws = ({ label }: { label: string }): number => Number(label.includes("\ufffd"));
	return {
		choice: "encoding",
		text: "The file is not in UTF-8. In which encoding are its words right?",
		options: all.sort((a, b) => flaws(a) - flaws(b)),
	};
}

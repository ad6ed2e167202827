import { z } from "zod";
import { RefusedError } from "@/contract/refusal";
import { wholeNumberSchema } from "@/server/inputs";
import { type Field, FIELDS } from "./fields";

export const ENCODINGS = {
	"windows-1252": "Western European",
	"windows-1250": "Central European",
	"windows-1251": "Cyrillic",
	"windows-1253": "Greek",
	"windows-1254": "Turkish",
	"windows-1255": "Hebrew",
	"windows-1256": "Arabic",
	"windows-1257": "Baltic",
	macintosh: "Mac",
	cp850: "DOS",
	shift_jis: "Japanese",
	gb18030: "Simplified Chinese",
	big5: "Traditional Chinese",
	"euc-kr": "Korean",
} as const;

export type Encoding = keyof typeof ENCODINGS;

const wordOf = <const Words extends readonly string[]>(
	words: Words,
): z.ZodType<Words[number], string> =>
	z
		.string()
		.trim()
		.toLowerCase()
		.pipe(z.enum(words as readonly string[]));

const columnsSchema = z
	.union([z.string(), z.array(z.string())])
	.transform((names) => [names].flat().filter((name) => name !== ""));

/** All that a person or a program can say of a file. Whatever they don't say is guessed, or asked. */
export const choicesSchema = z
	.strictObject({
		mode: wordOf(["update", "replace"]),
		encoding: wordOf(Object.keys(ENCODINGS) as Encoding[]),
		sheet: z.string(),
		/** 0 says that there is none. */
		headerRow: z.string().trim().pipe(wholeNumberSchema),
		location: z.string(),
		decimalMark: wordOf(["point", "comma"]),
		...(Object.fromEntries(FIELDS.map((field) => [field, columnsSchema])) as Record<
			Field,
			typeof columnsSchema
		>),
	})
	.partial();

export type Choices = z.infer<typeof choicesSchema>;
export type DecimalMark = NonNullable<Choices["decimalMark"]>;

export interface Question {
	choice: keyof Choices;
	text: string;
	options: { value: string; label: string }[];
}

/** The file can be read in more than one way. */
export class QuestionError extends RefusedError {
	constructor(readonly question: Question) {
		const answers = question.options.map(({ value }) => `"${value}"`).join(", ");
		super(`${question.text} Answer with ${question.choice}, as one of ${answers}`, 400);
	}
}

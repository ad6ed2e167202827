import { refuse } from "@/server/errors";
import { chunksOf, type ImportFile } from "@/server/import/file";

export const SAVE_AGAIN = "Save it as .xlsx or CSV.";

export type TextKind = "utf-16le" | "utf-16be" | "text";

const REFUSED: [firstBytes: RegExp, what: string][] = [
	[/^\xd0\xcf\x11\xe0/, "an old Excel file (.xls), or one with a password"],
	[/^%PDF/, "a PDF"],
	[/^\W{0,9}<(\?xml|!doctype|html|table)/i, "a web page or XML, though its name may say .xls"],
	[/^(?!\xff\xfe|\xfe\xff)[^]*\0/, "not a CSV, XLSX or JSON file"],
];

/** By its first bytes, since a file's name often says something else. */
export async function kindOf(file: ImportFile): Promise<"xlsx" | "json" | TextKind> {
	if (file.size === 0) refuse(400, "The file is empty, so it has no rows");
	const start: string = (await chunksOf(file, 256).next()).value.toString("latin1");
	if (/^PK[\x03\x05]/.test(start)) return "xlsx";
	const refused = REFUSED.find(([firstBytes]) => firstBytes.test(start));
	if (refused) refuse(400, `This is ${refused[1]}. ${SAVE_AGAIN}`);
	if (/^(\xef\xbb\xbf)?\s*(\{|\[\s*([-\d"{[\]]|null))/.test(start)) return "json";
	return start.startsWith("\xff\xfe")
		? "utf-16le"
		: start.startsWith("\xfe\xff")
			? "utf-16be"
			: "text";
}

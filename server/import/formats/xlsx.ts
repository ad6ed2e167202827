import { posix } from "node:path";
import { decodeXML } from "entities/decode";
import { formatCount } from "@/contract/wording";
import { refuse } from "@/server/errors";
import type { ImportFile } from "@/server/import/file";
import { checkRowCount, MAX_SHEET_MEGABYTES, MAX_TEXTS } from "@/server/import/limits";
import { SAVE_AGAIN } from "./kind";
import { type NumberStyle, SheetReader, TextReader } from "./sheetReader";
import type { Table } from "./table";
import { ZippedXml } from "./zippedXml";

const WORKBOOK = "xl/workbook.xml";
const ROW_END = /[/]row>|[/]\w{1,9}:row>/g;
const MAX_SHEETS = 100;
/** Excel itself has 65,490 styles at most. */
const MAX_ELEMENTS = 100_000;

type Attributes = Record<string, string>;

/** The attributes of each `name` that stands within a `parent`. */
async function elementsOf(
	zip: ZippedXml,
	part: string | undefined,
	parent: string,
	name: string,
): Promise<Attributes[]> {
	const found: Attributes[] = [];
	let isWithin = false;
	if (!part || !zip.has(part)) return found;
	await zip.read(part, {
		open(tag, attributes) {
			if (tag === parent) isWithin = true;
			if (tag !== name || !isWithin || found.length === MAX_ELEMENTS) return;
			const plain = Object.entries(attributes()).map(([key, value]) => [
				key.replace(/^\w*:/, ""),
				decodeXML(value!),
			]);
			found.push(Object.fromEntries(plain));
		},
		close: (tag) => void (isWithin &&= tag !== parent),
	});
	return found;
}

async function readStrings(zip: ZippedXml, part: string | undefined): Promise<string[]> {
	const [strings, content] = [[] as string[], new TextReader()];
	if (!part) return strings;
	await zip.read(part, {
		open: (name) => content.open(name),
		text: (text) => content.text(text),
		close: (name) => {
			if (name !== "si") content.close(name);
			else if (strings.push(content.take()) > MAX_TEXTS)
				refuse(
					413,
					`The workbook has over ${formatCount(MAX_TEXTS)} texts, the limit. Save it as CSV.`,
				);
		},
	});
	return strings;
}

function numberStyleOf(id: number, format: string | undefined): NumberStyle {
	// The numbers of the standard's own formats for dates and times.
	if (format === undefined)
		return (id >= 14 && id <= 22) || (id >= 45 && id <= 47) ? "date" : undefined;
	if (/^0{2,128}$/.test(format)) return format.length;
	const symbols = format.slice(0, 255).replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, "");
	return /[dmyh]/i.test(symbols) && !/[0#]/.test(symbols) ? "date" : undefined;
}

async function readStyles(zip: ZippedXml, part: string | undefined): Promise<NumberStyle[]> {
	const own = await elementsOf(zip, part, "numFmts", "numFmt");
	const formats = new Map(own.map(({ numFmtId, formatCode }) => [numFmtId, formatCode]));
	const styles = await elementsOf(zip, part, "cellXfs", "xf");
	return styles.map(({ numFmtId }) => numberStyleOf(Number(numFmtId), formats.get(numFmtId)));
}

/** The sheets that are not hidden. Their rows are read as they are unpacked. */
export async function xlsxTables(file: ImportFile): Promise<Table[]> {
	const zip = await ZippedXml.open(file);
	if (!zip.has(WORKBOOK))
		refuse(400, `This is a ZIP archive or another kind of workbook, such as .ods. ${SAVE_AGAIN}`);
	const links = await elementsOf(
		zip,
		"xl/_rels/workbook.xml.rels",
		"Relationships",
		"Relationship",
	);
	function partOf(type: string, id?: string): string | undefined {
		const link = links.find(({ Type, Id }) => Type?.endsWith(`/${type}`) && (!id || Id === id));
		return link?.Target && posix.resolve("/xl", link.Target).slice(1);
	}
	const sheets = (await elementsOf(zip, WORKBOOK, "sheets", "sheet"))
		.filter(({ state = "visible" }) => state === "visible")
		.slice(0, MAX_SHEETS);
	const strings = await readStrings(zip, partOf("sharedStrings"));
	const styles = await readStyles(zip, partOf("styles"));
	return sheets.flatMap(({ name = "", id }): Table[] => {
		const part = partOf("worksheet", id);
		if (!part) return [];
		const table: Table = {
			sheet: name,
			async *rows(onShare) {
				const reader = new SheetReader(strings, styles);
				for await (const share of zip.stream(part, reader, MAX_SHEET_MEGABYTES)) {
					yield reader.rows.splice(0);
					onShare?.(share);
				}
			},
			async checkLength(leadingRows) {
				let [rows, openTag] = [0, ""];
				for await (const [chunk] of zip.bytesOf(part, MAX_SHEET_MEGABYTES)) {
					const xml = openTag + chunk.toString("latin1");
					checkRowCount((rows += xml.match(ROW_END)?.length ?? 0) - leadingRows);
					openTag = xml.slice(-20).replace(/^.*>/s, "");
				}
			},
		};
		return [table];
	});
}

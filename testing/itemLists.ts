import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import Papa from "papaparse";
import { ZipFile } from "yazl";

/** `xml` is what follows a cell's reference: its other attributes, and its content. */
export type ListCell = string | number | null | undefined | { xml: string };

const [MAIN, LINKS] = ["spreadsheetml/2006/main", "officeDocument/2006/relationships"].map(
	(path) => `http://schemas.openxmlformats.org/${path}`,
);
/** Style 1 shows a date, and style 2 pads to 13 digits. */
const STYLES = `<styleSheet xmlns="${MAIN}"><numFmts><numFmt numFmtId="164" formatCode="0000000000000"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="16"/><xf numFmtId="164"/></cellXfs></styleSheet>`;

const escaped = (text: string) => text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");

export const csvText = (rows: ListCell[][], options: Papa.UnparseConfig = {}) =>
	Papa.unparse(rows, options);

export function zipOf(parts: Record<string, Iterable<string | Buffer>>): Promise<Buffer> {
	const zip = new ZipFile();
	for (const [name, pieces] of Object.entries(parts))
		zip.addReadStream(Readable.from(pieces, { objectMode: false }), name, {
			mtime: new Date(18e11),
		});
	zip.end();
	return buffer(zip.outputStream);
}

/** The parts of a workbook as Excel writes them: texts in a table of their own, and no empty cells. */
export function workbookParts(sheets: Record<string, ListCell[][]>): Record<string, string> {
	const strings = new Map<string, number>();
	function cellXml(cell: ListCell, reference: string) {
		if (cell === null || cell === undefined || cell === "") return "";
		if (typeof cell === "object") return `<c r="${reference}" ${cell.xml}</c>`;
		if (typeof cell === "number") return `<c r="${reference}"><v>${cell}</v></c>`;
		if (!strings.has(cell)) strings.set(cell, strings.size);
		return `<c r="${reference}" t="s"><v>${strings.get(cell)}</v></c>`;
	}
	const rowXml = (cells: ListCell[], at: number) =>
		`<row r="${at + 1}" spans="1:${cells.length}">${cells.map((cell, column) => cellXml(cell, String.fromCharCode(65 + column) + (at + 1))).join("")}</row>`;
	const names = Object.keys(sheets);
	const link = (id: string, type: string, target: string) =>
		`<Relationship Id="${id}" Type="${LINKS}/${type}" Target="${target}"/>`;
	const worksheets = Object.values(sheets).map((rows, at) => [
		`xl/worksheets/sheet${at + 1}.xml`,
		`<worksheet xmlns="${MAIN}"><sheetData>${rows.map(rowXml).join("")}</sheetData></worksheet>`,
	]);
	return {
		"xl/workbook.xml": `<workbook xmlns="${MAIN}" xmlns:r="${LINKS}"><sheets>${names.map((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="rId${at}"/>`).join("")}</sheets></workbook>`,
		"xl/_rels/workbook.xml.rels": `<Relationships>${names.map((_name, at) => link(`rId${at}`, "worksheet", `worksheets/sheet${at + 1}.xml`)).join("")}${link("a", "sharedStrings", "sharedStrings.xml")}${link("b", "styles", "styles.xml")}</Relationships>`,
		...Object.fromEntries(worksheets),
		"xl/styles.xml": STYLES,
		"xl/sharedStrings.xml": `<sst xmlns="${MAIN}">${Array.from(strings.keys(), (text) => `<si><t>${escaped(text)}</t></si>`).join("")}</sst>`,
	};
}

export const workbookOf = (sheets: Record<string, ListCell[][]>) => zipOf(workbookParts(sheets));

import { Readable } from "node:stream";
import { ReadableStream } from "node:stream/web";
import { escapeUTF8 } from "entities/escape";
import { ZipFile } from "yazl";
import { formatNumber, formatPrice } from "@/contract/amounts";
import { CSV_CONTENT_TYPE, textCell } from "@/contract/csv";

/** Excel's, less the header. */
export const MAX_XLSX_ROWS = 1_048_575;

/** A number is given in its decimal places: cents or thousandths. */
export type SheetCell = string | [value: number | null, places: 0 | 2 | 3];

export interface Spreadsheet {
	/** Without its ending, and safe as a file's name. */
	name: string;
	header: string[];
	rows: AsyncIterable<SheetCell[][]>;
}

const OPEN_XML = "http://schemas.openxmlformats.org";
const OFFICE = "application/vnd.openxmlformats-officedocument.spreadsheetml";
const MAIN = `xmlns="${OPEN_XML}/spreadsheetml/2006/main"`;
const linkTo = (type: string, target: string): string =>
	`<Relationships xmlns="${OPEN_XML}/package/2006/relationships"><Relationship Id="r1" Type="${OPEN_XML}/officeDocument/2006/relationships/${type}" Target="${target}"/></Relationships>`;
const FIXED_PARTS = {
	"[Content_Types].xml": `<Types xmlns="${OPEN_XML}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Override PartName="/xl/workbook.xml" ContentType="${OFFICE}.sheet.main+xml"/><Override PartName="/xl/worksheets/sheet1.xml" ContentType="${OFFICE}.worksheet+xml"/></Types>`,
	"_rels/.rels": linkTo("officeDocument", "xl/workbook.xml"),
	"xl/_rels/workbook.xml.rels": linkTo("worksheet", "worksheets/sheet1.xml"),
	"xl/workbook.xml": `<workbook ${MAIN} xmlns:r="${OPEN_XML}/officeDocument/2006/relationships"><sheets><sheet name="Sheet1" sheetId="1" r:id="r1"/></sheets></workbook>`,
};

/** Where the decimal mark is a comma, a spreadsheet would read `6.000` as six thousand. */
function numberText([value, places]: Exclude<SheetCell, string>): string {
	return value === null ? "" : { 0: String, 2: formatPrice, 3: formatNumber }[places](value);
}

function csvRow(cells: SheetCell[]): string {
	return `${cells.map((cell) => (typeof cell === "string" ? textCell(cell) : numberText(cell))).join(";")}\r\n`;
}

function xlsxCell(cell: SheetCell): string {
	if (typeof cell !== "string")
		return cell[0] === null ? "<c/>" : `<c><v>${numberText(cell)}</v></c>`;
	// XML can't hold control characters, so the format spells them _x0000_.
	const text = cell.replace(
		/[\0-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[\da-f]{4}_)/gi,
		(character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`,
	);
	return `<c t="inlineStr"><is><t xml:space="preserve">${escapeUTF8(text)}</t></is></c>`;
}

const xlsxRow = (cells: SheetCell[]): string => `<row>${cells.map(xlsxCell).join("")}</row>`;

function streamOf(
	{ header, rows }: Spreadsheet,
	write: (cells: SheetCell[]) => string,
	start: string,
	end = "",
): Readable {
	async function* texts(): AsyncGenerator<string> {
		yield start + write(header);
		for await (const batch of rows) yield batch.map(write).join("");
		yield end;
	}
	return Readable.from(texts(), { objectMode: false });
}

function xlsxOf(sheet: Spreadsheet): Readable {
	const zip = new ZipFile();
	const output = zip.outputStream as Readable;
	for (const [name, xml] of Object.entries(FIXED_PARTS)) zip.addBuffer(Buffer.from(xml), name);
	const columns = `<cols><col min="1" max="${sheet.header.length}" width="20" customWidth="1"/></cols>`;
	const cells = streamOf(
		sheet,
		xlsxRow,
		`<worksheet ${MAIN}>${columns}<sheetData>`,
		"</sheetData></worksheet>",
	);
	zip.addReadStream(
		cells.on("error", (error) => output.destroy(error)),
		"xl/worksheets/sheet1.xml",
	);
	zip.end();
	return output;
}

/** In either format no text runs as a formula. Only in XLSX does Excel also leave a code's digits alone. */
export function spreadsheetResponse(sheet: Spreadsheet, format: "csv" | "xlsx"): Response {
	// Without the byte order mark, Excel takes a CSV for its machine's old encoding.
	const stream = format === "csv" ? streamOf(sheet, csvRow, "\ufeff") : xlsxOf(sheet);
	return new Response(ReadableStream.from(stream) as unknown as BodyInit, {
		headers: {
			"Content-Type": format === "csv" ? CSV_CONTENT_TYPE : `${OFFICE}.sheet`,
			"Content-Disposition": `attachment; filename="${sheet.name}.${format}"`,
		},
	});
}

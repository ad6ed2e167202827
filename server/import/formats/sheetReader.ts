import { formatCount } from "@/contract/wording";
import { refuse } from "@/server/errors";
import { MAX_COLUMNS, MAX_ROW_CHARACTERS } from "@/server/import/limits";
import type { Cell, TableRow } from "./table";
import type { XmlReader } from "./zippedXml";

/** How a style shows a number: as a date, with this many digits at least, or otherwise. */
export type NumberStyle = "date" | number | undefined;

/** Gathers the text of a string or a cell, which may come in runs, and with a guide to its sound. */
export class TextReader implements XmlReader {
	private value = "";
	private isInText = false;
	private isInPhonetics = false;

	open(name: string): void {
		if (name === "rPh") this.isInPhonetics = true;
		this.isInText = (name === "v" || name === "t") && !this.isInPhonetics;
	}

	close(name: string): void {
		if (name === "rPh") this.isInPhonetics = false;
		this.isInText = false;
	}

	text(text: string): void {
		if (this.isInText && this.value.length < MAX_ROW_CHARACTERS) this.value += text;
	}

	take(): string {
		const { value } = this;
		this.value = "";
		return value.includes("_x")
			? value.replace(/_x([\dA-F]{4})_/gi, (_all, hex) => String.fromCharCode(parseInt(hex, 16)))
			: value;
	}
}

function columnOf(reference: string): number {
	let column = 0;
	for (let at = 0; reference.charCodeAt(at) >= 65; at++)
		column = column * 26 + (reference.charCodeAt(at) & 31);
	return column - 1;
}

export class SheetReader implements XmlReader {
	/** Those that are complete, for the caller to take out. */
	readonly rows: TableRow[] = [];
	private row: TableRow = { number: 0, cells: [] };
	private column = -1;
	private cell: Record<string, string | undefined> = {};
	private formula: string | null = null;
	private isInFormula = false;
	private readonly content = new TextReader();

	constructor(
		private readonly strings: string[],
		private readonly styles: NumberStyle[],
	) {}

	open(name: string, attributes: () => Record<string, string | undefined>): void {
		if (name === "c") {
			this.cell = attributes();
			this.column = this.cell.r ? columnOf(this.cell.r) : this.column + 1;
			this.formula = null;
		} else if (name === "row") {
			this.row = { number: Number(attributes().r) || this.row.number + 1, cells: [] };
			this.column = -1;
		} else this.content.open(name);
		this.isInFormula = name === "f";
		if (this.isInFormula) this.formula = "=";
	}

	text(text: string): void {
		if (this.isInFormula) this.formula = `=${text}`;
		else this.content.text(text);
	}

	close(name: string): void {
		this.isInFormula = false;
		if (name === "c") this.keep(this.valueOf(this.content.take()));
		else if (name === "row") this.rows.push(this.row);
		else this.content.close(name);
	}

	private keep(cell: Cell): void {
		if (cell === "") return;
		if (this.column >= MAX_COLUMNS)
			refuse(413, `Row ${this.row.number} has over ${formatCount(MAX_COLUMNS)} columns, the limit`);
		this.row.cells[this.column] = cell;
	}

	private valueOf(text: string): Cell {
		const { t: type = "n", s: styleIndex } = this.cell;
		// A formula that no spreadsheet has worked out yet is not a blank.
		if (text === "") return type === "str" ? "" : (this.formula ?? "");
		if (type === "s") return this.strings[Number(text)];
		if (type === "b") return text === "1" ? "TRUE" : "FALSE";
		const number = Number(text);
		if (type !== "n" || !Number.isFinite(number)) return text;
		const style = this.styles[Number(styleIndex ?? 0)];
		// Excel turns 1.5 into the first of May, whose number is no price.
		if (style === "date") return "#DATE!";
		const isPadded =
			style !== undefined && Number.isInteger(number) && number >= 0 && number < 1e15;
		return isPadded ? String(number).padStart(style, "0") : number;
	}
}

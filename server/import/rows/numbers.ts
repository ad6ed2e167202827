import { parseDecimal } from "@/contract/decimal";
import type { DecimalMark } from "@/server/import/choices";
import { type Cell, textOf } from "@/server/import/formats/table";
import { rejectCell } from "./listing";
import { meansNoFigure, meansNothing } from "./words";

/** The data model's decimal(10,2) and decimal(12,3). */
const LIMITS = { 2: 1e10, 3: 1e12 };
const MAX_LENGTH = 60;
/** Such a number is within both limits. */
const MAX_PLAIN_LENGTH = 8;
const POWERS_OF_TEN = [1, 10, 100, 1000];
const MAX_REMEMBERED = 50_000;

const WITH_EXPONENT = /^-?\d([.,]\d+)?E[+-]\d+$/i;
const MONEY = String.raw`[a-z]{0,3}\p{Sc}|euros?|eur|usd|gbp|chf|cad|aud|nzd|mxn|brl|sek|nok|dkk|pln|czk|huf|ron|inr|zar|s?fr|kr|zł|kč|ft|lei|rs`;
const UNITS = "kg|pcs?|pieces?|ea|units?|stk|stück|st|pz|uds?|unités?";
const LABELS = {
	2: new RegExp(`(?:${MONEY})(?:(?<=\\p{L})\\.)?| ?/ ?kg$`, "giu"),
	3: new RegExp(`(?:${UNITS})\\.?$`, "iu"),
};

/** Thousands may be grouped in threes, or as in India. */
const FORMS: Record<DecimalMark, RegExp> = {
	point: /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/,
	comma: /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d*))?$/,
};

/** Null if it is no number under that mark. */
function readUnder(mark: DecimalMark, written: string, places: 2 | 3): number | null {
	const bare = written
		.normalize("NFKC")
		.replace(/^'/, "")
		.replace(LABELS[places], "")
		.replace(/(?<=\d)[.,][-–]+/, "")
		.trim();
	const size = bare.replace(/^[-−–](.*)|^\((.*)\)$|^(.*)-$/, "$1$2$3");
	const [, whole, fraction = ""] = FORMS[mark].exec(size.replace(/^\+/, "").trim()) ?? [];
	if (whole === undefined) return null;
	const digits = whole.replace(/\D/g, "");
	if (digits.length > 12) return Infinity;
	return parseDecimal(`${size === bare ? "" : "-"}${digits}.${fraction}`, places);
}

/** Reads a column's prices or quantities, and learns its decimal mark from them. */
export class NumberColumn {
	/** The first cell that can be read in two ways, such as `1.234`. */
	doubtful: string | undefined;
	private readonly marksSeen = new Set<DecimalMark>();
	private readonly known = new Map<Cell, number | null>();

	constructor(
		readonly name: string,
		private readonly places: 2 | 3,
		/** By which doubtful cells are read. Without one, the first of them takes the mark seen so far. */
		public assumed?: DecimalMark,
	) {}

	/** The mark of the cells that can be read in only one way, if they agree. */
	get provenMark(): DecimalMark | undefined {
		return this.marksSeen.size === 1 ? [...this.marksSeen][0] : undefined;
	}

	read(cell: Cell): number | null {
		const known = this.readPlain(textOf(cell), typeof cell === "string") ?? this.known.get(cell);
		if (known !== undefined) return known;
		const value = typeof cell === "number" ? this.readFloat(cell) : this.readText(textOf(cell));
		if (value !== null && Math.abs(value) >= LIMITS[this.places])
			rejectCell(this.name, textOf(cell), "is too large");
		if (value !== null && value < 0 && this.places === 2)
			rejectCell(this.name, textOf(cell), "is below zero");
		if (this.known.size < MAX_REMEMBERED) this.known.set(cell, value);
		return value;
	}

	/** Nearly every cell is a few digits with up to two decimals, which needs no pattern. */
	private readPlain(text: string, showsMark: boolean): number | undefined {
		if (text === "" || text.length > MAX_PLAIN_LENGTH) return undefined;
		let [digits, decimals] = [0, 0];
		for (let at = 0; at < text.length; at++) {
			const digit = text.charCodeAt(at) - 48;
			if (digit >= 0 && digit <= 9) digits = digits * 10 + digit;
			else if (decimals > 0 || (text[at] !== "." && text[at] !== ",")) return undefined;
			else if ((decimals = text.length - at - 1) < 1 || decimals > 2) return undefined;
		}
		if (decimals > 0 && showsMark)
			this.marksSeen.add(text[text.length - decimals - 1] === "." ? "point" : "comma");
		return digits * POWERS_OF_TEN[this.places - decimals];
	}

	private readFloat(value: number): number {
		return parseDecimal(value.toFixed(6), this.places) ?? Infinity;
	}

	private readText(text: string): number | null {
		if (text === "" || meansNothing(text) || meansNoFigure(text)) return null;
		// Programs write a zero as 0E-8, and what is left of a sum as 1.1e-16.
		if (WITH_EXPONENT.test(text)) return this.readFloat(Number(text.replace(",", ".")));
		const [point, comma] = (["point", "comma"] as const).map((mark) =>
			text.length > MAX_LENGTH ? null : readUnder(mark, text, this.places),
		);
		if (point === comma) return point ?? rejectCell(this.name, text, "is not a number");
		if (point === null || comma === null) {
			this.marksSeen.add(point === null ? "comma" : "point");
			return point ?? comma;
		}
		this.doubtful ??= text;
		this.assumed ??= this.provenMark ?? (text.includes(",") ? "comma" : "point");
		return this.assumed === "point" ? point : comma;
	}
}

export function readingsOf(doubtful: string): Record<DecimalMark, number> {
	const [number] = /\d+[.,]\d+/.exec(doubtful)!;
	return {
		point: readUnder("point", number, 3)! / 1000,
		comma: readUnder("comma", number, 3)! / 1000,
	};
}

import type { Pack, Unit } from "@/contract/catalogue";
import { textOfCell } from "@/contract/csv";
import { MAX_OTHER_CODES } from "@/contract/limits";
import type { DecimalMark } from "@/server/import/choices";
import type { Column } from "@/server/import/columns/guess";
import type { System } from "@/server/import/columns/systems";
import { type Field, FIELDS } from "@/server/import/fields";
import { type Cell, isBlank, type TableRow, textOf } from "@/server/import/formats/table";
import { readCodes } from "./codes";
import { type ListedItem, Listing, rejectCell, RowFault } from "./listing";
import { NumberColumn } from "./numbers";
import { Families, type Parent, variantName } from "./variants";
import { isNoVariant, meansKilograms, meansYes } from "./words";

export const NO_CODE = "It has no code or barcode";
const SLIPPED =
	"It has more cells than the header. A separator within a cell needs quote marks around the cell";
const SUM_ROW = /^((grand |sub)?totale?s?|summe|gesamt):?$/i;
const MAX_UNITS = 1000;
const NO_CODES: string[] = [];

const nameOf = (cell: Cell): string => textOfCell(textOf(cell)).replace(/[\0-\x1f]+/g, " ");

/** Turns a table's rows into items, by the fields of its columns. */
export class RowReader {
	readonly listing = new Listing("first");
	readonly numbers: NumberColumn[];
	private readonly places = {} as Record<Field, number[]>;
	private readonly valuePlaces: number[];
	private readonly families = new Families();
	private readonly units = new Map<Cell, boolean>();
	private last: ListedItem | undefined;
	private lastName: string | undefined;

	constructor(
		private readonly columns: Column[],
		private readonly system: System | undefined,
		/** A row with more cells has slipped. */
		private readonly maxCells: number,
		marks: (DecimalMark | undefined)[] = [],
	) {
		for (const field of FIELDS)
			this.places[field] = columns.flatMap((column, at) => (column.field === field ? at : []));
		this.valuePlaces = FIELDS.flatMap((field) => (field === "handle" ? [] : this.places[field]));
		this.numbers = columns.map(
			({ name, field }, at) => new NumberColumn(name, field?.endsWith("Price") ? 2 : 3, marks[at]),
		);
	}

	read({ number, cells }: TableRow): void {
		if (this.saysNothing(cells)) return;
		const name = nameOf(cells[this.places.description[0]]);
		try {
			this.readItem(number, cells, name);
		} catch (fault) {
			if (!(fault instanceof RowFault)) throw fault;
			const named = [...this.places.code, ...this.places.barcode].map((at) => cells[at]);
			const codes = [...named, ...(fault.cause === SLIPPED ? cells : [])]
				.map(textOf)
				.filter(Boolean);
			this.listing.rejections.push({ row: number, cause: fault.cause, description: name, codes });
			this.last = undefined;
		}
	}

	async finish(): Promise<Listing> {
		await this.families.handDown();
		return this.listing;
	}

	/** An empty row, one with only a further picture, or the header again on a new page. */
	private saysNothing(cells: Cell[]): boolean {
		for (const at of this.valuePlaces) {
			const text = textOf(cells[at]);
			if (text !== "" && text !== this.columns[at].header) return false;
		}
		return true;
	}

	private readItem(row: number, cells: Cell[], ownName: string): void {
		const { places } = this;
		if (this.hasSlipped(cells)) throw new RowFault(SLIPPED);
		const [handle, parent] = [this.text(cells, places.handle), this.text(cells, places.parent)];
		const product: Parent = { description: ownName || undefined, unit: this.unit(cells) };
		this.families.addParent(handle, product);
		const variant = this.variant(cells);
		// With nothing that names its product, a variant stands below it.
		const name = product.description ?? (variant && !handle && !parent ? this.lastName : undefined);
		this.lastName = name;
		const own = this.codes(cells, places.code, "own");
		const barcodes = this.codes(cells, places.barcode, "barcodes");
		const code = own[0] ?? barcodes[0];
		if (code === undefined) throw new RowFault(NO_CODE);
		if (own.length === 0 && !name && this.system?.hasBarcodeRows) return this.addToLast(barcodes);
		if (!name && SUM_ROW.test(code)) throw new RowFault("It is a sum, and no item");
		if (!name && this.isHeading(cells, code))
			throw new RowFault("It is a heading or a note, and no item");
		const item: ListedItem = {
			row,
			hasOwnCode: own.length > 0,
			replaces: 0,
			proof: undefined,
			code,
			altCodes:
				places.barcode.length > 0 || own.length > 1 ? othersThan(code, own, barcodes) : undefined,
			description: variantName(name, variant),
			salePrice: this.price(cells, places.salePrice),
			costPrice: this.price(cells, places.costPrice),
			promoPrice: this.price(cells, places.promoPrice, true),
			stock: this.number(cells, places.stock[0]),
			unit: product.unit,
			packs: places.packCode.length > 0 ? this.packs(cells) : undefined,
		};
		this.applyOtherPrices(item, cells);
		if (places.parent.length > 0)
			this.families.addParent(
				code,
				Object.assign(product, { salePrice: item.salePrice, costPrice: item.costPrice }),
			);
		if (parent || (handle && !name))
			this.families.addMember(item, parent || handle, variant, parent !== "");
		this.listing.add((this.last = item));
	}

	/** Words that stand alone in a row, in a list whose items have names. */
	private isHeading(cells: Cell[], code: string): boolean {
		return (
			this.places.description.length > 0 &&
			/^\D*$|\s/.test(code) &&
			cells.filter((cell) => !isBlank(cell)).length === 1
		);
	}

	private hasSlipped(cells: Cell[]): boolean {
		const width = this.columns.length;
		if (cells.length <= width || this.maxCells === Infinity) return false;
		return cells.length > this.maxCells || !cells.slice(width).every(isBlank);
	}

	private addToLast(barcodes: string[]): void {
		if (!this.last) throw new RowFault("It goes with the row above, which was rejected");
		this.last.altCodes = othersThan(
			this.last.code,
			[this.last.code, ...this.last.altCodes!],
			barcodes,
		);
	}

	private applyOtherPrices(item: ListedItem, cells: Cell[]): void {
		const local = this.price(cells, this.places.localPrice);
		if (local !== undefined) item.salePrice = local ?? item.salePrice ?? null;
		const regular = this.price(cells, this.places.regularPrice, true);
		if (regular === undefined) return;
		const charged = item.salePrice ?? Infinity;
		if (regular !== null && regular > charged)
			[item.salePrice, item.promoPrice] = [regular, charged];
		else item.promoPrice ??= null;
	}

	private text(cells: Cell[], places: number[]): string {
		return places.length > 0 ? textOf(cells[places[0]]) : "";
	}

	private variant(cells: Cell[]): string {
		if (this.places.variant.length === 0) return "";
		const options = this.places.variant.map((at) => nameOf(cells[at]));
		return options.filter((option) => option && !isNoVariant(option)).join(", ");
	}

	private codes(cells: Cell[], places: number[], kind: "own" | "barcodes"): string[] {
		let codes = NO_CODES;
		for (const at of places) {
			const more = readCodes(this.columns[at].name, cells[at], kind);
			codes = codes.length === 0 ? more : codes.concat(more);
		}
		return codes;
	}

	private number(cells: Cell[], at: number | undefined): number | null | undefined {
		return at === undefined ? undefined : this.numbers[at].read(cells[at]);
	}

	private price(
		cells: Cell[],
		places: number[],
		zeroIsNone = this.system?.zeroIsNone,
	): number | null | undefined {
		const cents = this.number(cells, places[0]);
		return cents === 0 && zeroIsNone ? null : cents;
	}

	private unit(cells: Cell[]): Unit | undefined {
		const { unit, byWeight } = this.places;
		if (unit.length + byWeight.length === 0) return undefined;
		const text = this.text(cells, unit);
		let isKg = this.units.get(text);
		if (isKg === undefined) {
			isKg = meansKilograms(text);
			if (this.units.size < MAX_UNITS) this.units.set(text, isKg);
		}
		return isKg || (byWeight.length > 0 && meansYes(this.text(cells, byWeight))) ? "kg" : "pc";
	}

	/** The first pack code goes with the first pack quantity, and so on. */
	private packs(cells: Cell[]): Pack[] {
		const packs = this.places.packCode.flatMap((at, index) =>
			this.codes(cells, [at], "barcodes").map((code) => {
				const qty = this.number(cells, this.places.packQty[index]) ?? 0;
				return qty > 0
					? { code, qty }
					: rejectCell(this.columns[at].name, code, "has no pack quantity");
			}),
		);
		if (packs.length > MAX_OTHER_CODES) throw new RowFault(`It has over ${MAX_OTHER_CODES} packs`);
		return packs;
	}
}

function othersThan(code: string, own: string[], barcodes: string[]): string[] {
	if (own.length + barcodes.length === 1) return NO_CODES;
	const others = new Set([...own, ...barcodes]);
	others.delete(code);
	if (others.size > MAX_OTHER_CODES) throw new RowFault(`It has over ${MAX_OTHER_CODES} barcodes`);
	return [...others];
}

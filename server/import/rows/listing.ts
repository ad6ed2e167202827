import { truncate } from "@/contract/wording";
import { CodeIndex } from "@/server/catalogue/codeIndex";
import type { StoredItem } from "@/server/catalogue/storedItem";
import { checkRowCount } from "@/server/import/limits";

/** What a file says of one item. A field that is undefined stays as it is. */
export interface ListedItem extends Partial<StoredItem> {
	row: number;
	code: string;
	/** False where a barcode stands in for the system's own code. */
	hasOwnCode: boolean;
	/** The catalogue's revision with its code, once that is found. */
	replaces?: number;
	/** What else it has in common with that revision. */
	proof?: "barcode" | "name";
}

export interface Rejection {
	row: number;
	cause: string;
	description: string;
	/** All that may name its item, the likeliest first. */
	codes: string[];
}

/** It is thrown to reject a row. An Error's stack would cost more than reading the row. */
export class RowFault {
	constructor(readonly cause: string) {}
}

export function rejectCell(column: string, text: string, fault: string): never {
	throw new RowFault(`${column} "${truncate(text, 40)}" ${fault}`);
}

/** A whole file, once it is read. */
export class Listing {
	readonly items: ListedItem[] = [];
	readonly index = new CodeIndex();
	readonly rejections: Rejection[] = [];

	/** Of two rows with one code, a table means the first, as with prices by quantity, and JSON the later. */
	constructor(private readonly keeps: "first" | "last") {}

	add(item: ListedItem): void {
		const number = this.index.add(item.code);
		const earlier = this.items.at(number);
		const kept = (this.items[number] = earlier && this.keeps === "first" ? earlier : item);
		if (earlier)
			this.rejectItem(kept === item ? earlier : item, `Row ${kept.row} has the same code`);
	}

	/** By the code that the file gives it. */
	find(code: string): ListedItem | undefined {
		return this.items[this.index.numberOf(code)];
	}

	rejectItem({ row, code, altCodes = [], description = "" }: ListedItem, cause: string): void {
		this.rejections.push({ row, cause, description, codes: [code, ...altCodes] });
	}

	checkLength(): void {
		checkRowCount(this.items.length + this.rejections.length);
	}
}

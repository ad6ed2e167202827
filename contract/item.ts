import type { ItemRow, Pack, Unit } from "./catalogue";
import type { Cents, Thousandths } from "./decimal";

export interface Item {
	code: string;
	altCodes: string[];
	description: string;
	salePrice: Cents | null;
	costPrice: Cents | null;
	promoPrice: Cents | null;
	stock: Thousandths | null;
	unit: Unit;
	packs: Pack[];
}

export function itemOf(row: ItemRow): Item {
	return {
		code: row[0],
		description: row[1],
		salePrice: row[2],
		costPrice: row[3],
		promoPrice: row[4],
		stock: row[5],
		unit: row[6],
		altCodes: row[7] ?? [],
		packs: row[8] ?? [],
	};
}

import type { Cents, Thousandths } from "@/core/decimal";

export type Unit = "pc" | "kg";

/** A case or tray: one read of `code` counts `qty` of the item. */
export interface Pack {
	code: string;
	qty: Thousandths;
}

export interface Item {
	code: string;
	altCodes: string[];
	description: string;
	salePrice: Cents;
	costPrice: Cents | null;
	promoPrice: Cents | null;
	stock: Thousandths;
	unit: Unit;
	packs: Pack[];
}

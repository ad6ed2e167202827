import type { Cents, Thousandths } from "./decimal";

export type Unit = "pc" | "kg";

export interface WireItem {
	code: string;
	altCodes?: string[];
	description?: string;
	salePrice?: string | number | null;
	costPrice?: string | number | null;
	promoPrice?: string | number | null;
	stock?: string | number | null;
	unit?: Unit;
	updatedAt?: string;
	packs?: { code: string; qty: string | number }[];
}

/** The phone checks this with plain code, which is many times faster than a schema on Hermes. */
export interface CataloguePage {
	companyId?: string;
	catalogueVersion: number;
	page?: number;
	pageCount?: number;
	full?: boolean;
	items: WireItem[];
	removed?: string[];
}

/** A case or tray: one read of `code` counts `qty` of the item. */
export interface Pack {
	code: string;
	qty: Thousandths;
}

/** An item once it is read. The phone stores it so, since field names would be most of its bytes. */
export type ItemRow = [
	code: string,
	description: string,
	salePrice: Cents | null,
	costPrice: Cents | null,
	promoPrice: Cents | null,
	stock: Thousandths | null,
	unit: Unit,
	altCodes?: string[],
	packs?: Pack[],
];

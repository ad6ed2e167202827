import type { Pack, Unit } from "@/contract/catalogue";
import type { Cents, Thousandths } from "@/contract/decimal";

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

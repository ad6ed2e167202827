import { formatNumber, formatPrice, formatQuantity } from "@/contract/amounts";
import type { Item } from "@/contract/item";
import { type Content, problem, small } from "@/server/office/parts";

type ItemFact = [name: string, (item: Item) => string, kind?: "lead" | "wide" | "number"];

export const ITEM_FACTS: ItemFact[] = [
	["Name", ({ description }) => description || "–", "lead"],
	["Code", ({ code }) => code, "wide"],
	[
		"Barcodes",
		({ altCodes, packs }) =>
			[...altCodes, ...packs.map(({ code, qty }) => `${code} (pack of ${formatNumber(qty)})`)].join(
				", ",
			) || "–",
		"wide",
	],
	["Price", ({ salePrice }) => formatPrice(salePrice), "number"],
	["Promo", ({ promoPrice }) => formatPrice(promoPrice), "number"],
	["Cost", ({ costPrice }) => formatPrice(costPrice), "number"],
	["Stock", ({ stock }) => formatQuantity(stock, "pc"), "number"],
	["Unit", ({ unit }) => unit, "number"],
];

export const itemName = ({ code, item }: { code: string; item?: Item }): Content => [
	item ? item.description : problem("Not in the catalogue"),
	small(code),
];

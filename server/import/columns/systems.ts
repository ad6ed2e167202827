import type { Headers, LocationHeaders } from "./plainHeaders";

export interface System {
	name: string;
	/** A file is this system's if it has all the headers of one of these texts. */
	marks: string[];
	/** A field that is not named here goes by the plain headers. */
	headers: Headers;
	locations?: LocationHeaders;
	/** It writes 0 for a price or cost that it doesn't have. */
	zeroIsNone?: boolean;
	/** An item's further barcodes stand in rows of their own, below it. */
	hasBarcodeRows?: boolean;
	/** Its template has notes between the header and the row that starts with this. */
	dataAfter?: string;
}

export const SYSTEMS: System[] = [
	{
		name: "Shopify",
		marks: ["handle, variant sku", "handle, variant price", "handle, title", "url handle"],
		headers: {
			code: ["variant sku, sku"],
			barcode: ["variant barcode, variant barcodes, barcode, barcodes"],
			description: ["title"],
			variant: ["option value"],
			salePrice: ["variant price, price"],
			regularPrice: ["variant compare at price, compare at price"],
			stock: [
				"variant inventory qty, variant inventory quantity, inventory quantity, on hand, on hand current",
			],
			handle: ["handle, url handle"],
		},
	},
	{
		name: "WooCommerce",
		marks: [
			"is featured?",
			"visibility in catalog",
			"date sale price starts",
			"regular price, parent",
		],
		headers: {
			code: ["sku"],
			description: ["name"],
			// A variation's name has its attributes already.
			variant: [],
			salePrice: ["regular price"],
			promoPrice: ["sale price"],
			handle: ["id"],
			parent: ["parent"],
		},
	},
	{
		name: "Square",
		marks: ["token, item name", "item name, variation name"],
		headers: {
			description: ["item name"],
			variant: ["variation name"],
			promoPrice: ["online sale price"],
			costPrice: ["default unit cost"],
		},
		locations: { stock: "current quantity", localPrice: "price" },
	},
	{
		name: "Lightspeed X-Series",
		marks: ["handle, supply price", "handle, retail price"],
		headers: {
			description: ["name"],
			variant: ["variant option one value, variant option two value, variant option three value"],
			handle: ["handle"],
		},
		locations: { stock: "inventory" },
	},
	{
		name: "Lightspeed R-Series",
		marks: ["system id, manufact sku", "system id, custom sku"],
		headers: {
			code: ["system id"],
			barcode: ["upc, ean, custom sku"],
			description: ["item", "description"],
			costPrice: ["default cost"],
		},
	},
	{
		name: "Loyverse",
		marks: ["handle, sold by weight"],
		headers: {
			description: ["name"],
			variant: ["option value"],
			salePrice: ["default price, price"],
			handle: ["handle"],
		},
		locations: { stock: "in stock", localPrice: "price" },
	},
	{
		name: "Odoo",
		marks: ["default code", "uom id", "categ id", "internal reference, sales price"],
		headers: {
			code: ["default code, internal reference"],
			description: ["name", "display name"],
			variant: ["variant values"],
			salePrice: ["lst price", "list price, sales price"],
			costPrice: ["standard price, cost"],
			stock: ["qty available, quantity on hand"],
			unit: ["uom id, uom id name, unit of measure, unit"],
		},
	},
	{
		name: "ERPNext",
		marks: ["default unit of measure", "stock uom"],
		headers: {
			code: ["item code", "id"],
			barcode: ["barcode, barcode barcodes"],
			description: ["item name"],
			salePrice: ["standard selling rate, standard rate"],
			costPrice: ["valuation rate"],
			stock: ["opening stock"],
			unit: ["default unit of measure, stock uom"],
		},
		zeroIsNone: true,
		hasBarcodeRows: true,
		dataAfter: "Start entering data below this line",
	},
	{
		name: "PrestaShop",
		marks: [
			"product id, price tax excluded",
			"product id, price tax included",
			"product id, price tax excl",
		],
		headers: {
			code: ["reference #, reference"],
			description: ["name"],
			salePrice: ["price tax included, price tax incl", "price tax excluded, price tax excl"],
			costPrice: ["wholesale price, cost price"],
		},
	},
	{
		name: "Shopware 5",
		marks: ["ordernumber, additionaltext", "ordernumber, mainnumber", "ordernumber, pseudoprice"],
		headers: {
			code: ["ordernumber"],
			description: ["name"],
			variant: ["additionaltext"],
			// EK is its group of end customers, and no purchase price.
			salePrice: ["price, price ek"],
			regularPrice: ["pseudoprice, pseudoprice ek"],
			costPrice: ["purchaseprice"],
			// It is that of the price per litre or kilogram on a pack.
			unit: [],
		},
		zeroIsNone: true,
	},
	{
		name: "Shopware 6",
		marks: ["product number, parent id"],
		headers: {
			description: ["name"],
			salePrice: ["price gross", "price net"],
			costPrice: ["purchase prices net"],
			handle: ["id"],
			parent: ["parent id"],
		},
		zeroIsNone: true,
	},
];

import fs from "node:fs";
import { parseDecimal } from "@/contract/decimal";
import { csvText } from "@/testing/itemLists";
import { readList } from "@/testing/readList";
import { hasTestData, testDataPath } from "@/testing/testData";

const [EAN, OTHER, CASE] = ["4006381333931", "5449000000996", "14006381333938"];

/** A file with all of a system's headers, and rows that fill some of them. */
function exportOf(header, ...rows) {
	const names = header.split(/,\s*/);
	return csvText([names, ...rows.map((row) => names.map((name) => row[name] ?? ""))]);
}

(hasTestData ? describe : describe.skip)("files of real systems", () => {
	const manifest =
		hasTestData && JSON.parse(fs.readFileSync(testDataPath("imports/manifest.json"), "utf8"));
	const WITHOUT_CODES = ["shopify-packt.csv", "gasdotto-listino-it.csv"];
	const PLACES = { salePrice: 2, costPrice: 2, promoPrice: 2, stock: 3 };

	test.each(manifest.files ?? [{}])(
		"$file gives its spot checks, or has no codes",
		async ({ file, spotChecks }) => {
			const reading = readList(fs.readFileSync(testDataPath("imports", file)));
			if (WITHOUT_CODES.includes(file))
				return expect(reading).rejects.toThrow("The file has no code");
			const { items } = await reading;
			for (const check of spotChecks.filter(({ code }) => code)) {
				const fields = Object.entries(check).filter(([, value]) => value !== null);
				const expected = fields.map(([name, value]) => [
					name,
					name in PLACES ? parseDecimal(value, PLACES[name]) : value,
				]);
				expect(items.find(({ code }) => code === check.code)).toMatchObject(
					Object.fromEntries(expected),
				);
			}
		},
	);
});

test.each([
	"Item code;Barcode;Description;Retail price;Cost price;Offer price;On hand;Unit;Case barcode;Case qty",
	"Art.-Nr.;EAN-Code;Artikelbezeichnung;VK brutto (€);EK netto;Aktionspreis;Lagerbestand;ME;Karton-EAN;VPE",
	"Référence;Code-barres;Désignation;Prix de vente TTC;Prix d’achat HT;Prix promo;Quantité;Unité;EAN colis;PCB",
	"Cod. articolo;Codice a barre;Descrizione;Prezzo di vendita;Costo;Prezzo offerta;Giacenza;U.M.;EAN collo;Pezzi per collo",
	"Código;Código de barras;Descripción;P.V.P.;Precio de coste;Precio oferta;Existencias;Unidad;EAN caja;Unidades por caja",
	"code;altCodes;description;salePrice;costPrice;promoPrice;stock;unit;pack_code;pack_qty",
])("a plain list headed %s", async (header) => {
	const { items } = await readList(`${header}\nA-1;${EAN};Tea;2,50;1,10;1,99;7;kg;${CASE};12`);
	// prettier-ignore
	expect(items).toEqual([{ code: "A-1", altCodes: [EAN], description: "Tea", salePrice: 250, costPrice: 110, promoPrice: 199, stock: 7000, unit: "kg", packs: [{ code: CASE, qty: 12_000 }] }]);
});

test.each([
	["SKU;Description;Name\nA;A long text;Tea", { description: "Tea" }],
	["SKU;Sale price\nA;2", { salePrice: 200 }],
	["SKU;Sale price;Price\nA;2;3", { salePrice: 300, promoPrice: 200 }],
	["SKU;In stock?;Min stock;Stock value;Supplier code\nA;1;5;99;X1", {}],
	["Item;Description\nA1;Tea", { code: "A1", description: "Tea" }],
	["SKU;Item\nA;Green tea", { description: "Green tea" }],
	[`SKU;EAN 1;EAN 2\nA;${EAN};${OTHER}`, { altCodes: [EAN, OTHER] }],
])("headers are told apart in %j", async (text, item) => {
	expect((await readList(text)).items).toEqual([{ code: "A", ...item }]);
});

test("Shopify: a variant takes its product's title, and a price below the compare-at price is the promotion", async () => {
	const header =
		"Handle,Title,Body (HTML),Option1 Value,Option2 Value,Variant SKU,Variant Inventory Qty,Variant Price,Variant Compare At Price,Variant Barcode,Image Src,Variant Weight Unit,Cost per item";
	const rows = [
		`hat,Hat,"<p>Warm\nwool</p>",Red,S,H1,3,15.00,20.00,'0012345678905,,kg,8.00`,
		"hat,,,Blue,M,H2,4,20.00,,,,kg,",
		"hat,,,,,,,,,,b.jpg,,",
		"mug,Mug,,Default Title,,M1,0,5.00,0.00,,,g,",
	];
	expect(await readList([header, ...rows].join("\n"))).toEqual({
		system: "Shopify",
		rejected: [],
		// prettier-ignore
		items: [
			{ code: "H1", altCodes: ["0012345678905"], description: "Hat, Red, S", salePrice: 2000, promoPrice: 1500, costPrice: 800, stock: 3000 },
			{ code: "H2", altCodes: [], description: "Hat, Blue, M", salePrice: 2000, promoPrice: null, costPrice: null, stock: 4000 },
			{ code: "M1", altCodes: [], description: "Mug", salePrice: 500, promoPrice: null, costPrice: null, stock: 0 },
		],
	});
});

test("WooCommerce: Sale price is the promotion, and In stock? no quantity", async () => {
	const text = `ID,Type,SKU,"GTIN, UPC, EAN, or ISBN",Name,Is featured?,Description,In stock?,Stock,Low stock amount,Sale price,Regular price,Parent\n7,simple,cap,${EAN},Cap,0,A long text,1,,2,16,18,`;
	expect((await readList(text)).items).toEqual([
		{
			code: "cap",
			altCodes: [EAN],
			description: "Cap",
			salePrice: 1800,
			promoPrice: 1600,
			stock: null,
		},
	]);
});

test("Square: the administrator picks a location, whose own price wins", async () => {
	const at = (place) =>
		[
			"Enabled",
			"Current Quantity",
			"New Quantity",
			"Stock Alert Enabled",
			"Stock Alert Count",
			"Price",
		].map((name) => `${name} ${place}`);
	const text = exportOf(
		`Token,Item Name,Variation Name,SKU,Description,SEO Title,GTIN,Item Type,Weight (lb),Price,Online Sale Price,Stockable,Option Name 1,Option Value 1,Default Unit Cost,Default Vendor Code,${at("Main St")},${at("Harbour")}`,
		{
			"Item Name": "Tea",
			"Variation Name": "Large",
			SKU: "T1",
			GTIN: EAN,
			Price: "3.00",
			"Default Unit Cost": "1.00",
			"Current Quantity Main St": 5,
			"Current Quantity Harbour": 9,
			"Price Harbour": "3.50",
		},
		{ "Item Name": "Gift", "Variation Name": "Regular", SKU: "G1", Price: "variable" },
	);
	await expect(readList(text)).rejects.toMatchObject({
		question: {
			choice: "location",
			options: [{ value: "main st" }, { value: "harbour" }, { value: "" }],
		},
	});
	expect((await readList(text, { location: "Harbour" })).items).toMatchObject([
		{
			code: "T1",
			altCodes: [EAN],
			description: "Tea, Large",
			salePrice: 350,
			costPrice: 100,
			stock: 9000,
		},
		{ description: "Gift", salePrice: null, stock: null },
	]);
	expect((await readList(text, { location: "Main St" })).items[0]).toMatchObject({
		salePrice: 300,
		stock: 5000,
	});
});

// prettier-ignore
test.each([
	["Lightspeed X-Series", `id,handle,sku,composite_sku,composite_quantity,name,description,variant_option_one_name,variant_option_one_value,supply_price,retail_price,supplier_code,track_inventory,inventory_Main_Outlet,reorder_point_Main_Outlet\n9f,tea,T1,,,Tea,Long,Size,L,1,2.5,S9,1,7,2`,
		{ code: "T1", description: "Tea, L", salePrice: 250, costPrice: 100, stock: 7000 }],
	["Lightspeed R-Series", `System ID,UPC,EAN,Custom SKU,Manufact. SKU,Item,Qty.,Price,MSRP,Default Cost\n210000000001,,${EAN},T1,M9,Tea,7,$2.50,3,1.000000000`,
		{ code: "210000000001", altCodes: [EAN, "T1"], description: "Tea", salePrice: 250, costPrice: 100, stock: 7000 }],
	["Loyverse", `Handle,SKU,Name,Description,Sold by weight,Option 1 name,Option 1 value,Cost,Barcode,SKU of included item,Quantity of included item,Track stock,Price [Shop],In stock [Shop],Low stock [Shop]\ntea,T1,Tea,Long,Y,,,1.00,${EAN},,,Y,2.50,7,2`,
		{ code: "T1", altCodes: [EAN], description: "Tea", salePrice: 250, costPrice: 100, stock: 7000, unit: "kg" }],
	["Odoo", `Internal Reference,Name,Barcode,Sales Price,Cost,Quantity On Hand,Forecasted Quantity,Unit of Measure\nT1,Tea,${EAN},2.5,1.0,7.0,9.0,Units`,
		{ code: "T1", altCodes: [EAN], description: "Tea", salePrice: 250, costPrice: 100, stock: 7000, unit: "pc" }],
	["ERPNext", `ID,Item Name,Default Unit of Measure,Description,Maintain Stock,Opening Stock,Standard Selling Rate,Valuation Rate,Barcode (Barcodes),UOM (Barcodes)\nT1,Tea,Nos,Long,1,7,2.5,0,${EAN},\n,,,,,,,,${OTHER},`,
		{ code: "T1", altCodes: [EAN, OTHER], description: "Tea", salePrice: 250, costPrice: null, stock: 7000, unit: "pc" }],
	["ERPNext", `Data Import Template\nTable:,Item\nColumn Labels:,ID,Item Code,Item Name,Default Unit of Measure\nColumn Name:,name,item_code,item_name,stock_uom\nMandatory:,Yes,Yes,No,Yes\nStart entering data below this line\n,"""T1""",T1,Tea,Kg`,
		{ code: "T1", description: "Tea", unit: "kg" }],
	["PrestaShop", `Product ID;Name *;Price tax excluded;Wholesale price;Discount amount;Reference #;Supplier reference #;EAN13;UPC;Quantity;Minimal quantity;Unity;Unit price;Description\n1;Tea;2.5;1;;T1;S9;${EAN};;7;1;kg;25;Long`,
		{ code: "T1", altCodes: [EAN], description: "Tea", salePrice: 250, costPrice: 100, stock: 7000 }],
	["Shopware 5", "ordernumber;price;pricegroup;pseudoprice;purchaseprice;_name;_additionaltext\nSW1.1;2,5;EK;0;0;Tea;1 Liter",
		{ code: "SW1.1", description: "Tea, 1 Liter", salePrice: 250, costPrice: null, promoPrice: null }],
	["Shopware 6", "id;parent_id;product_number;stock;name;description;price_net;price_gross\nb2;a1;T1.1;7;;;;\na1;;T1;0;Tea;Long;2.1;2.5",
		{ code: "T1.1", description: "Tea", salePrice: 250, stock: 7000 }],
])("an export of %s", async (system, text, first) => {
	const { items, ...rest } = await readList(text);
	expect([rest, items[0]]).toEqual([{ system, rejected: [] }, first]);
});

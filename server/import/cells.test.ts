import { csvText, workbookOf } from "@/testing/itemLists";
import { readList } from "@/testing/readList";

const [EAN, OTHER] = ["4006381333931", "5449000000996"];
const listOf = (header, cells) => [["SKU", header], ...cells.map((cell, at) => [`A${at}`, cell])];
const readColumn = (header, cells, choices) => readList(csvText(listOf(header, cells)), choices);

test.each([
	["0012345678905", ["0012345678905"]],
	["'00123", ["00123"]],
	['="00123"', ["00123"]],
	[`${EAN}.0`, [EAN]],
	["4.006381333931E+12", [EAN]],
	["4,006,381,333,931", [EAN]],
	...[",", "; ", "|", " ", " / ", "\n"].map((joint) => [EAN + joint + OTHER, [EAN, OTHER]]),
	["4 006381 333931", ["4 006381 333931"]],
	["12E45", ["12E45"]],
	...["0", "n/a", "-", "NULL", " "].map((nothing) => [nothing, []]),
])("the barcode cell %j holds %j", async (cell, codes) => {
	expect((await readColumn("Barcode", [cell])).items[0].altCodes).toEqual(codes);
});

// prettier-ignore
test.each([
	[["1.234,50", "€ 2,4", "3,-", "1.234"], [123450, 240, 300, 123400]],
	[["1.234", "1,234.50", "$2.4", "CHF 1'200.05"], [123, 123450, 240, 120005]],
	[["1.234", "2,50 EUR", "1\u00a0000,5"], [123400, 250, 100050]],
	[["", "variable", "0", "35.949999999999"], [null, null, 0, 3595]],
	[["0E-8", "1.2345E+03", "１２．５"], [0, 123450, 1250]],
	[["2,50", "2.50"], [250, 250]],
])("the prices %j are %j cents", async (cells, cents) => {
	expect((await readColumn("Price", cells)).items.map(({ salePrice }) => salePrice)).toEqual(cents);
});

test.each([[["1.234", "5"]], [["1.234", "2,5", "2.5"]]])(
	"the column %j doesn't settle its decimal mark, so that is asked",
	async (cells) => {
		await expect(readColumn("Stock", cells)).rejects.toMatchObject({
			question: { choice: "decimalMark" },
		});
		expect((await readColumn("Stock", cells, { decimalMark: "comma" })).items[0].stock).toBe(
			1_234_000,
		);
		expect((await readColumn("Stock", cells, { decimalMark: "point" })).items[0].stock).toBe(1234);
	},
);

test("only a unit that means kilograms is kg", async () => {
	const [kilos, others] = [
		["kg", "KG", "Kilogramm", "€/kg", "per kilo"],
		["1 kg", "100g", "l", "Nos", "box of kg"],
	];
	const { items } = await readColumn("Unit", [...kilos, ...others]);
	expect(items.map(({ unit }) => unit)).toEqual([
		...kilos.map(() => "kg"),
		...others.map(() => "pc"),
	]);
});

test.each([
	["Barcode", "8.00123E+12", "has lost its digits"],
	["Barcode", "8,00123E+12", "has lost its digits"],
	["Barcode", "8E+12", "has lost its digits"],
	["Barcode", "#REF!", "is a spreadsheet's error"],
	["Barcode", "x".repeat(129), "has over 128 characters"],
	["Price", "ask", "is not a number"],
	["Price", "1.2.3", "is not a number"],
	["Price", "01. Mai", "is not a number"],
	["Price", "-2", "is below zero"],
	["Stock", EAN, "is too large"],
	["Pack code", EAN, "has no pack quantity"],
])("a row whose %s is %j is rejected with its number: it %s", async (header, cell, cause) => {
	const { items, rejected } = await readColumn(header, ["", cell]);
	expect([items.length, rejected]).toEqual([
		1,
		[expect.stringMatching(`^3: ${header} ".+" ${cause}`)],
	]);
});

test("rows with one code, with none, or with a stray separator are reported", async () => {
	expect(
		await readList(
			"SKU,Name,Price\nA,Tea,2\n\nA,Tea again,3\n,Cake,4\nB,Salt,1,5\nTotal,,9\nPage 1 of 3",
		),
	).toMatchObject({
		items: [{ code: "A", salePrice: 200 }],
		rejected: [
			"4: Row 2 has the same code",
			"5: It has no code or barcode",
			expect.stringMatching(/^6: It has more cells/),
			"7: It is a sum, and no item",
			"8: It is a heading or a note, and no item",
		],
	});
});

test("a workbook's cells are read as the spreadsheet shows them", async () => {
	const cell = (xml) => ({ xml });
	const rows = [
		["Barcode", "Name", "Price"],
		[
			Number(EAN),
			cell(
				't="inlineStr"><is><r><t>Salt &amp; </t></r><r><t>&#x1F345;</t></r><rPh><t>x</t></rPh></is>',
			),
			1.005,
		],
		[cell('s="2"><v>12345678905</v>'), "Two_x000D_\nlines", cell("><f>1+1</f><v>2</v>")],
		["A", "A price that became a date", cell('s="1"><v>46143</v>')],
		["B", "A formula with no value", cell("><f>1+1</f>")],
		[1234567890123456800, "Too long for a number", 1],
	];
	expect(await readList(await workbookOf({ Notes: [["Read me"]], Items: rows }))).toEqual({
		items: [
			{ code: EAN, altCodes: [], description: "Salt & 🍅", salePrice: 101 },
			{ code: "0012345678905", altCodes: [], description: "Two lines", salePrice: 200 },
		],
		rejected: [/^4: Price .*not a number/, /^5: Price "=1\+1"/, /^6: .*has lost its digits/].map(
			(cause) => expect.stringMatching(cause),
		),
	});
});

test("where two sheets, or two columns, could be meant, that is asked", async () => {
	const book = await workbookOf({ North: listOf("Price", [1]), South: listOf("Price", [2]) });
	await expect(readList(book)).rejects.toThrow('Answer with sheet, as one of "North", "South"');
	expect((await readList(book, { sheet: "south" })).items).toEqual([
		{ code: "A0", salePrice: 200 },
	]);
	const text = "SKU;Price net;Price gross\nA;1;2";
	await expect(readList(text)).rejects.toThrow("Which column has the sale price?");
	expect((await readList(text, { salePrice: ["Price gross"] })).items).toEqual([
		{ code: "A", salePrice: 200 },
	]);
});

test("a JSON array is read in pieces, and a bad item is a rejected row", async () => {
	const items = Array.from({ length: 6000 }, (_, at) => ({
		code: `A${at}`,
		description: `é"],{\\ ${at}`,
	}));
	const read = await readList(
		`\ufeff${JSON.stringify([...items, { code: "B", salePrice: "free" }], null, 1)}`,
	);
	expect(read).toEqual({ items, rejected: [expect.stringMatching(/^6001: salePrice/)] });
});

test("a field that only some JSON items have stays in an update, and is emptied in a replace", async () => {
	const text = JSON.stringify([{ code: "A" }, { code: "B", promoPrice: 1 }]);
	expect((await readList(text)).items[0]).toEqual({ code: "A" });
	expect((await readList(text, { mode: "replace" })).items[0]).toEqual({
		code: "A",
		promoPrice: null,
	});
});

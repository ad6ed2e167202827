import fs from "node:fs";
import * as fc from "fast-check";
import { findItems, openCatalogue, searchItems, takeItems } from "@/server/catalogue/reading";
import { undoVersion } from "@/server/catalogue/undo";
import { download } from "@/testing/apiCaller";
import { workbookOf, zipOf } from "@/testing/itemLists";
import { liveServer, onEachDatabase } from "@/testing/liveServer";
import { hasTestData, testDataPath } from "@/testing/testData";

const [TEA, COLA, UPC] = ["4006381333931", "5449000000996", "012345678905"];
const LIST = `SKU;Barcode;Name;Price;Stock\nT;${TEA};Tea;2,50;7\nC;${COLA};Cola;1,20;3\n;${UPC};Gum;0,50;9`;
const NONE = { added: 0, changed: 0, renamed: 0, removed: 0, rejected: 0 };
const manyRows = (count, price = () => 1) =>
	[
		"SKU;Name;Price",
		...Array.from({ length: count }, (_, at) => `A${at};Item ${at};${price(at)}`),
	].join("\n");

onEachDatabase((engine) => {
	let live, shop;
	beforeAll(async () => (live = await liveServer(engine)));
	beforeEach(async () => (shop = await live.addCompany()));
	afterAll(() => live.close());

	const send = (body, query = "") =>
		live.get(`POST ${shop.path}/imports?${query}`, { token: shop.key, body });
	const replace = (body) => send(body, "mode=replace&confirmRemovals=true");
	const fetchAll = (since) => download([live], shop.device.token, { since });
	const catalogue = async () =>
		(await fetchAll()).items
			.map(
				({ code, altCodes, description, salePrice, stock }) =>
					`${code} [${altCodes}] ${description} ${salePrice} ${stock}`,
			)
			.sort();

	test("a column that the file lacks stays, a blank is no price, and the same file makes no version", async () => {
		const { catalogueVersion } = await send(LIST);
		expect(await replace(LIST)).toMatchObject({ ...NONE, unchanged: 3, catalogueVersion });
		expect(await send("SKU;Price\nT;\nC;1,30\nN;4")).toMatchObject({
			...NONE,
			added: 1,
			changed: 2,
		});
		expect(await catalogue()).toEqual([
			`${UPC} [] Gum 0.50 9.000`,
			`C [${COLA}] Cola 1.30 3.000`,
			"N []  4.00 null",
			`T [${TEA}] Tea null 7.000`,
		]);
	});

	test("a preview changes nothing", async () => {
		expect(await send(LIST, "preview=true")).toMatchObject({ added: 3 });
		expect(await catalogue()).toEqual([]);
	});

	test("the delta holds only the rows that changed", async () => {
		const { catalogueVersion } = await send(manyRows(5000));
		expect(await replace(manyRows(5000, (at) => (at % 100 ? 1 : 2)))).toMatchObject({
			...NONE,
			changed: 50,
		});
		const { items, removed, full } = await fetchAll(catalogueVersion);
		expect([full, removed, items.map(({ salePrice }) => salePrice)]).toEqual([
			false,
			[],
			Array(50).fill("2.00"),
		]);
	});

	test.each([
		[
			"a new code is a rename",
			`SKU;Barcode\nT2;${TEA}`,
			{ renamed: 1 },
			`T2 [${TEA}] Tea 2.50 7.000`,
		],
		[
			"a barcode alone renames nothing",
			`Barcode;Stock\n${TEA};1`,
			{ changed: 1 },
			`T [${TEA}] Tea 2.50 1.000`,
		],
		[
			"nor does one under Code",
			`Code;Stock\n${TEA};1`,
			{ changed: 1 },
			`T [${TEA}] Tea 2.50 1.000`,
		],
		[
			"lost zeros make no twin",
			`Barcode;Stock\n${Number(UPC)};1`,
			{ changed: 1 },
			`${UPC} [] Gum 0.50 1.000`,
		],
		[
			"an item gets its first SKU",
			`SKU;Barcode\nG;${UPC}`,
			{ renamed: 1 },
			`G [${UPC}] Gum 0.50 9.000`,
		],
		[
			"a second item may share a barcode",
			`SKU;Barcode\nT2;${TEA}\nT;${TEA}`,
			{ added: 1 },
			`T [${TEA}] Tea 2.50 7.000`,
		],
		[
			"the barcodes of two items are no match",
			`SKU;Barcode\nX;${TEA},${COLA}`,
			{ rejected: 1 },
			`T [${TEA}] Tea 2.50 7.000`,
		],
		[
			"a row by code and one by barcode are one item",
			`SKU;Barcode;Stock\nT;${TEA};1\n;${TEA};2`,
			{ changed: 1, rejected: 1 },
			`T [${TEA}] Tea 2.50 1.000`,
		],
	])("matching: %s", async (_what, text, counts, item) => {
		await send(LIST);
		expect(await send(text)).toMatchObject({ ...NONE, ...counts });
		const items = await catalogue();
		expect(items).toContain(item);
		expect(items).toHaveLength(3 + (counts.added ?? 0));
	});

	test("a replace keeps an item whose row was rejected, also where its code has lost its digits", async () => {
		await send(LIST);
		const report = await replace(
			"SKU;Barcode;Name;Price\nT;;=1+1;ask\n;1,23457E+10;Chewing gum;1\nN;;New;1",
		);
		expect(report).toMatchObject({ added: 1, removed: 1, rejected: 2 });
		expect((await fetchAll()).items.map(({ code }) => code)).toEqual(["T", UPC, "N"]);
		const rejected = await live.get(`GET ${shop.path}/imports/${report.id}/rejected`, {
			token: shop.key,
		});
		expect(rejected.split("\r\n")).toEqual([
			"row;code;description;cause",
			`2;T;'=1+1;"Price ""ask"" is not a number"`,
			expect.stringMatching(/^3;.*lost its digits/),
			"",
		]);
		const other = await live.addCompany();
		expect(
			(await live.ask(`GET ${other.path}/imports/${report.id}/rejected`, { token: other.key }))
				.status,
		).toBe(404);
	});

	test("short codes that a spreadsheet has stripped of their zeros make no twin, and remove nothing", async () => {
		await send(`SKU;Barcode;Stock\n007;${TEA};1\n0000000001427;;1`);
		const { rejections } = await replace(`SKU;Barcode;Stock\n7;${TEA};2\n1427;;2`);
		expect(rejections).toMatchObject([
			{ row: 3, cause: expect.stringContaining("lost its zeros") },
		]);
		expect(await catalogue()).toEqual(["0000000001427 []  null 1.000", `007 [${TEA}]  null 2.000`]);
		expect(await send("SKU\n007\n7")).toMatchObject({ ...NONE, added: 1 });
	});

	describe.each(["update", "replace"])(
		"where a code without its zeros is another item's, an %s",
		(mode) => {
			const PAIR = `00123;${TEA};Bolt;1\n123;${COLA};Nut;1`;
			async function changesOf(items, text) {
				const others = Array.from({ length: 9 }, (_, at) => `A${at};;Other;1`);
				const { catalogueVersion } = await send(
					["SKU;Barcode;Name;Stock", items, ...others].join("\n"),
				);
				const report = await send(text, `mode=${mode}&confirmRemovals=true`);
				const delta = await fetchAll(catalogueVersion);
				return {
					...report,
					items: delta.items.map(({ code, altCodes }) => `${code} [${altCodes}]`),
					gone: delta.removed.filter((code) => !code.startsWith("A")),
				};
			}

			test.each([
				["nothing else", PAIR, "SKU;Stock\n123;5\nA0;1"],
				["nothing new", PAIR, "SKU;Stock\n123;1\nA0;1"],
				["the other's name", PAIR, "SKU;Name\n123;Bolt\nA0;Other"],
				["the other's barcode", PAIR, `SKU;Barcode\n123;${TEA}\nA0;`],
				["the name of both", "123;;Nut;1\n0123;;Nut;1", "SKU;Name;Stock\n123;Nut;5\nA0;Other;1"],
				["a long code", "0012345678;;Bolt;1\n12345678;;Nut;1", "SKU;Stock\n12345678;5\nA0;1"],
				[
					"a long code of two",
					"0012345678;;Bolt;1\n012345678;;Nut;1",
					"SKU;Stock\n12345678;5\nA0;1",
				],
				["what is a barcode there", "00123;;Bolt;1\nN;123;Nut;1", "SKU;Stock\n123;5\nA0;1"],
				["a barcode", "B;01234565;Bolt;1\n1234565;;Nut;1", "SKU;Barcode;Stock\n;1234565;5\nA0;;1"],
				["a new code", "B;01234565;Bolt;1\n1234565;;Nut;1", "SKU;Barcode\nB2;1234565\nA0;"],
			])("rejects a row that has %s, and keeps both items", async (_what, items, text) => {
				expect(await changesOf(items, text)).toMatchObject({
					...{ added: 0, changed: 0, unchanged: 1, items: [], gone: [] },
					rejections: [{ row: 2, cause: expect.stringContaining("lost its zeros") }],
				});
			});

			test.each([
				["its name", "SKU;Name;Stock\n123;Nut;5"],
				["its barcode", `SKU;Barcode;Stock\n123;${COLA};5`],
				["the other's own row", "SKU;Stock\n123;5\n00123;1"],
			])("takes a row that %s settles", async (_what, text) => {
				expect(await changesOf(PAIR, text)).toMatchObject({
					rejected: 0,
					items: [`123 [${COLA}]`],
				});
			});
		},
	);

	test("an item's short barcode keeps the zeros that a spreadsheet has taken", async () => {
		await send("SKU;Barcode;Stock\nG;01234565;1");
		await send("SKU;Barcode;Stock\nG;1234565;2");
		expect(await catalogue()).toEqual(["G [01234565]  null 2.000"]);
	});

	test("a replace that removes over a fifth needs a second yes", async () => {
		await send(manyRows(10));
		await expect(send(manyRows(7), "mode=replace")).rejects.toThrow(
			/409.*remove 3 of the 10 items/,
		);
		expect(await send(manyRows(8), "mode=Replace")).toMatchObject({ removed: 2, unchanged: 8 });
	});

	test.each([
		["no code column", "Name;Price\nTea;2"],
		["no rows", ""],
		["no rows", "SKU;Name\n\n"],
		["no codes", "SKU;Name\n;Tea"],
		[
			"None of the file's 2 rows can be imported. Row 2: .*lost its digits",
			"Barcode\n8.00123E+12\n8.00124E+12",
		],
		["Row 3 has a cell that starts with a quote mark", 'SKU;Name\nA;Tea\nB;"Pipe\nC;Cola'],
		["an old Excel file", Buffer.from("d0cf11e0a1b11ae1", "hex")],
		["a PDF", "%PDF-1.7"],
		["a web page", "<html><table>"],
		["such as .ods", zipOf({ "content.xml": "<x/>" })],
		[
			"The workbook is damaged",
			workbookOf({ Items: [["SKU"], ["A"]] }).then((bytes) => bytes.subarray(0, 500)),
		],
		["not valid JSON", '[{"code": "A"},'],
	])("a file is refused with its cause, and changes nothing: %s", async (cause, body) => {
		const { catalogueVersion } = await send(LIST);
		await expect(replace(await body)).rejects.toThrow(new RegExp(`answered 400.*${cause}`));
		expect((await fetchAll()).version).toBe(catalogueVersion);
		const [last] = await live.get(`GET ${shop.path}/imports`, { token: shop.key });
		expect(last).toMatchObject({ state: "refused", problem: expect.stringMatching(cause) });
	});

	test("a program names columns, and a wrong name or option is refused", async () => {
		const text = "Nummer;Waar;Geld\nA;Thee;2";
		await expect(send(text, "code=Numer")).rejects.toThrow("It has: Nummer, Waar, Geld");
		await expect(send(text, "mod=replace")).rejects.toThrow(/400.*mod/);
		await send(text, "code=nummer&description=Waar&salePrice=Geld");
		expect(await catalogue()).toEqual(["A [] Thee 2.00 null"]);
	});

	(hasTestData ? test : test.skip)(
		"Shopware's stock file keeps the names from its price file",
		async () => {
			for (const name of ["prices", "stock"])
				await send(fs.readFileSync(testDataPath(`imports/shopware5-${name}-de.csv`)));
			expect(await catalogue()).toContain("SW10003 [] Münsterländer Aperitif 16% 14.95 25.000");
		},
	);

	test("after any imports there is no twin, the last file changes nothing more, and going back restores the version before", async () => {
		const row = fc.tuple(
			fc.constantFrom("A", "B", "C", "D", ""),
			fc.constantFrom(TEA, COLA, UPC),
			fc.nat(2),
		);
		const rows = fc.uniqueArray(row, {
			minLength: 1,
			comparator: (a, b) => a[1] === b[1] || (a[0] && a[0] === b[0]),
		});
		const property = fc.asyncProperty(rows, async (list) => {
			const [before, text] = [await catalogue(), ["SKU,Barcode,Price", ...list].join("\n")];
			const { catalogueVersion, unchanged, removed } = await replace(text);
			const after = await catalogue();
			expect(
				[TEA, COLA, UPC].map((code) => after.filter((item) => item.includes(code)).length),
			).toEqual([TEA, COLA, UPC].map((code) => Number(text.includes(code))));
			expect(await replace(text)).toMatchObject({ ...NONE, catalogueVersion });
			if (unchanged === list.length && removed === 0) return;
			const undone = await undoVersion(live.database, shop.id, catalogueVersion, "a test");
			expect(await catalogue()).toEqual(before);
			await expect(undoVersion(live.database, shop.id, catalogueVersion, "a test")).rejects.toThrow(
				"changed again",
			);
			await undoVersion(live.database, shop.id, undone.catalogueVersion, "a test");
			expect(await catalogue()).toEqual(after);
		});
		await fc.assert(property, { seed: 4, numRuns: 60, endOnFailure: true });
	});

	test("lookup and search find just the present items, across blocks and versions", async () => {
		await send(manyRows(2500));
		await replace(`${manyRows(2400).replace("A1999;Item", "A1999;Crème")}\nZ;Item 1999 b;1`);
		const opened = await openCatalogue(live.database, shop.id);
		const search = async (words) =>
			(await takeItems(searchItems(opened, words, 0), 50)).map(({ code }) => code);
		expect(await Promise.all(["1999 item", "CREME", "a2450", "a*[1]", "a0"].map(search))).toEqual([
			["Z"],
			["A1999"],
			[],
			[],
			["A0"],
		]);
		const found = await findItems(opened, ["a1999", "A2450", "A999", "A1000"]);
		expect(found.map((item) => item?.description)).toEqual([
			"Crème 1999",
			undefined,
			"Item 999",
			"Item 1000",
		]);
	});
});

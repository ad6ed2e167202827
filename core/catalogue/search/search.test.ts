import { Catalogue } from "@/core/catalogue/catalogue";
import { cataloguePorts, catalogueWith, pagesOf, wireItem } from "@/testing/catalogueServer";
import { plainSearch } from "@/testing/plainSearch";
import { sampleCatalogue, seededRandom } from "@/testing/products";
import { hasTestData, realProductsJson } from "@/testing/testData";
import { parseQuery } from "./ranking";

const named = (names) => names.map((description, at) => wireItem(`#${at}`, { description }));
const namesFound = async (catalogue, query, limit = 50) =>
	(await catalogue.search({ query, limit })).map((item) => item.description);

test("ranks the code, the whole name, its start, word starts and the rest, each by length", async () => {
	const ranked = [
		"Ham",
		"Hamper",
		"Ham, smoked",
		"Raw ham",
		"Smoked ham",
		"Shampoo",
		"Champignons",
	];
	const catalogue = await catalogueWith([
		...named([...ranked].reverse()),
		wireItem("HAM", { description: "Prosciutto di Parma" }),
		wireItem("X", { description: "Fresh amaranth" }),
	]);
	expect(await namesFound(catalogue, " ham ")).toEqual(["Prosciutto di Parma", ...ranked]);
	expect(await namesFound(catalogue, "ham", 2)).toEqual(["Prosciutto di Parma", "Ham"]);
});

test.each([
	["Coca-Cola Zero", "coca cola  zero"],
	["Crème BRÛLÉE", "CREME brulee"],
	["Kellogg's", "kelloggs"],
	["Kellogg´s", "kellogg’s"],
	["'Nduja (hot)", "nduja hot"],
	["Nutella™ & GO!®", "nutella go"],
	["Milk 1,5\u00a0l", "milk 1.5 l"],
	["ＣＯＬＡ　５００", "cola 500"],
	["ﾎﾟｯｷｰ", "ぽっきー"],
	["ポッキー", "ぽっきー"],
	["أَرُزّ إيطالي ٥", "ارز ايطالي 5"],
	["İSOT Işık", "isot isik"],
	["Ёлка", "елка"],
	["Two\nlines\0and a NUL", "two lines and a nul"],
])("%j and %j are one name", async (one, other) => {
	for (const [name, query] of [
		[one, other],
		[other, one],
	]) {
		const catalogue = await catalogueWith(named([`${query} x`, name, "Other"]));
		expect(await namesFound(catalogue, query)).toEqual([name, `${query} x`]);
	}
});

test.each([
	["Coca-Cola", "cocacola"],
	["KitKat", "kit kat"],
	["M&M's", "mms"],
	["Flour 500 g", "500g flour"],
	["Huile d'olive", "olive"],
	["Huile d'olive", "huile d olive"],
	["Huile d olive", "huile d'olive"],
	["雲間烏龍茶", "烏龍"],
	["★★★★★", "★★"],
])("%j is found by %j", async (name, query) => {
	expect(await namesFound(await catalogueWith(named([name, "Other"])), query)).toEqual([name]);
});

test("part of any code is found, however it is spaced, and no empty or endless query finds anything", async () => {
	const catalogue = await catalogueWith([
		wireItem("8001234567895", {
			description: "Oil",
			altCodes: ["SKU-77/b"],
			packs: [{ code: "T-12", qty: 6 }],
		}),
	]);
	for (const query of ["34567", "oil 7895", "sku77", "U-77 B", "t1", "８００１２３４５６７８９５"])
		expect([query, await namesFound(catalogue, query)]).toEqual([query, ["Oil"]]);
	for (const query of ["", " ", "-", "'", "95sku", "oil ".repeat(300)])
		expect([query, await namesFound(catalogue, query)]).toEqual([query, []]);
});

test("a price change moves no item", async () => {
	const items = named(Array(60).fill("Sugar"));
	const catalogue = await catalogueWith(items);
	const codes = async () =>
		(await catalogue.search({ query: "sugar", limit: 50 })).map((item) => item.code);
	const before = await codes();
	await catalogue.refresh("acme", pagesOf([{ ...items[1], salePrice: 9 }], { version: 2 }));
	expect(await codes()).toEqual(before);
});

test("a catalogue of several index parts agrees with a plain sort, before its index is stored and after", async () => {
	const { items } = sampleCatalogue(70_000);
	const ports = cataloguePorts();
	const catalogue = await catalogueWith(items, ports);
	const random = seededRandom(5);
	const queries = [2, 9, 11, 12, 14, 30].map((length) =>
		items[random(70_000)].description.slice(0, length),
	);
	queries.push("1 g b", "ocho 9g", "tupain 777", "sku-6999");
	const expected = queries.map((query) =>
		plainSearch(items, query)
			.slice(0, 120)
			.map(({ code }) => code),
	);
	const found = (from) =>
		Promise.all(
			queries.map(async (query) =>
				(await from.search({ query, limit: 120 })).map(({ code }) => code),
			),
		);
	expect(await Promise.all([found(catalogue), catalogue.buildSearchIndex()])).toEqual([
		expected,
		undefined,
	]);
	const write = jest.spyOn(ports.files, "write");
	const reopened = await Catalogue.open(ports);
	await reopened.buildSearchIndex();
	expect(await found(reopened)).toEqual(expected);
	expect(write).not.toHaveBeenCalled();
});

test("long descriptions are indexed in smaller parts, and none is missed", async () => {
	const ports = cataloguePorts();
	const names = Array.from({ length: 9000 }, (_, at) => `${"x".repeat(990)} n${at}`);
	const catalogue = await catalogueWith(named(names), ports);
	expect(await namesFound(catalogue, "n", 10_000)).toEqual(names);
	expect([...ports.files.contents.keys()].filter((path) => path.endsWith(".words"))).toHaveLength(
		2,
	);
});

test("a full disk stops no search, and the index is built only once", async () => {
	const ports = cataloguePorts();
	const catalogue = await catalogueWith(named(["Tea", "Steam"]), ports);
	const write = jest.spyOn(ports.files, "write").mockRejectedValue(new Error("Full"));
	expect([await namesFound(catalogue, "tea"), await namesFound(catalogue, "ea 1")]).toEqual([
		["Tea", "Steam"],
		["Steam"],
	]);
	expect(write).toHaveBeenCalledTimes(1);
});

test("a search that is stopped marks nothing as damaged", async () => {
	const catalogue = await catalogueWith(named(["Tea"]));
	await expect(
		catalogue.search({ query: "tea", limit: 5, signal: { aborted: true } }),
	).rejects.toThrow("stopped");
	expect(catalogue.info().damaged).toBe(false);
});

(hasTestData ? test : test.skip)("real products come first for their whole names", async () => {
	const products = JSON.parse(realProductsJson());
	const catalogue = await catalogueWith(products);
	const names = products.filter((_, at) => at % 20 === 0).map((product) => product.description);
	const missed = [];
	for (const name of ["olive oil", "sugar", "honey", ...names]) {
		const [first = ""] = await namesFound(catalogue, name, 1);
		if (parseQuery(first).text !== parseQuery(name).text) missed.push(name);
	}
	expect(missed).toEqual([]);
	expect(await namesFound(catalogue, "coca-cola zero")).toEqual(
		await namesFound(catalogue, "coca cola zero"),
	);
});

import { UnreachableError } from "@/core/errors";
import { cataloguePorts, catalogueWith, pagesOf, wireItem } from "@/testing/catalogueServer";
import format1 from "@/testing/format1Catalogue.json";
import { Catalogue } from "./catalogue";
import { formatRefreshFailure, formatRefresh } from "./report";

const numbered = (count, fields = {}) =>
	Array.from({ length: count }, (_, at) => wireItem(`C${at}`, fields));
const descriptions = async (catalogue, code) =>
	(await catalogue.lookUp(code)).map((item) => item.description);

test("says in words what a refresh did", async () => {
	const catalogue = await Catalogue.open(cataloguePorts());
	const words = async (source) => formatRefresh(await catalogue.refresh("acme", source));
	expect(await words(pagesOf(numbered(1200)))).toBe("1,200 items downloaded");
	expect(await words(pagesOf(numbered(312), { version: 2, removed: ["a", "b", "c", "d"] }))).toBe(
		"312 changed, 4 removed",
	);
	expect(await words(pagesOf([], { version: 2 }))).toBe("Up to date");
	expect(await words(pagesOf([wireItem("X", { salePrice: "free" })], { version: 3 }))).toBe(
		'1 skipped (item X: salePrice should be a number, but is "free")',
	);
	expect(formatRefreshFailure(new UnreachableError(), catalogue.info())).toBe(
		"Offline – using catalogue from 4 Jan 2027",
	);
});

test("reads items as business systems write them", async () => {
	const catalogue = await catalogueWith([
		{
			code: 4006381,
			description: ' a}{"\nb  ',
			salePrice: 1.005,
			stock: -2,
			unit: " KG",
			extra: [],
		},
		wireItem(" B ", {
			description: null,
			salePrice: "6,9",
			costPrice: "",
			altCodes: ["", 77],
			packs: [{ code: "T", qty: 6 }],
		}),
	]);
	expect(await catalogue.lookUp("4006381")).toMatchObject([
		{ description: 'a}{"\nb', salePrice: 101, costPrice: null, stock: -2000, unit: "kg" },
	]);
	expect(await catalogue.lookUp("t")).toMatchObject([
		{
			code: "B",
			description: "",
			salePrice: 690,
			costPrice: null,
			altCodes: ["77"],
			packs: [{ code: "T", qty: 6000 }],
		},
	]);
});

test("an item without a price, stock or unit is kept, with none and not with zero", async () => {
	const catalogue = await catalogueWith([
		{ code: "A" },
		wireItem("B", { salePrice: null, stock: "" }),
	]);
	for (const code of ["A", "B"])
		expect(await catalogue.lookUp(code)).toMatchObject([
			{ salePrice: null, stock: null, unit: "pc" },
		]);
});

test("a server with only the basic fields is read up to its first empty page", async () => {
	const catalogue = await Catalogue.open(cataloguePorts());
	const result = await catalogue.refresh("acme", async (_since, page) =>
		JSON.stringify({ catalogueVersion: 7, items: page < 4 ? [wireItem(`P${page}`)] : [] }, null, 2),
	);
	expect([result.changed, catalogue.info().version]).toEqual([3, 7]);
});

test("asks for a few pages at a time, and again for one that fails", async () => {
	const source = pagesOf(numbered(20), { perPage: 1 });
	let [inFlight, most, failures] = [0, 0, 2];
	const catalogue = await Catalogue.open(cataloguePorts());
	const result = await catalogue.refresh("acme", async (since, page) => {
		most = Math.max(most, ++inFlight);
		await new Promise(setImmediate);
		inFlight--;
		if (page === 9 && failures-- > 0) throw new Error("503");
		return source(since, page);
	});
	expect([result.changed, most]).toEqual([20, 4]);
});

test("starts again when the version changes in mid-download", async () => {
	const catalogue = await Catalogue.open(cataloguePorts());
	let calls = 0;
	await catalogue.refresh("acme", (since, page) => {
		const version = ++calls > 1 ? 2 : 1;
		return pagesOf(numbered(2, { description: `v${version}` }), { perPage: 1, version })(
			since,
			page,
		);
	});
	expect([catalogue.info().version, await descriptions(catalogue, "C0")]).toEqual([2, ["v2"]]);
});

const changed = numbered(3000, { description: "new" });
const failingAt = (number, body) => (since, page) =>
	page === number ? body() : pagesOf(changed, { version: 2 })(since, page);

test.each([
	[
		"an HTML page",
		failingAt(3, async () => "<html>Sign in</html>"),
		"page 3 can't be read: it is not JSON",
	],
	[
		"a refused page",
		failingAt(3, () => Promise.reject(new Error("Database down"))),
		"Database down",
	],
	[
		"another page",
		failingAt(3, () => pagesOf(changed, { version: 2 })(0, 2)),
		"page 2 came in its place",
	],
	[
		"a version that keeps changing",
		(s, p) => pagesOf(changed, { version: p })(s, p),
		"kept changing",
	],
	["another company", pagesOf(changed, { companyId: "other" }), "another company"],
	[
		"too many items on a page",
		pagesOf(changed, { perPage: 1001 }),
		"1,001 items; the limit is 1,000",
	],
	["too many pages", pagesOf(changed, { pageCount: 20_001 }), "the limit is 20,000"],
	["a huge page", async () => " ".repeat(4_000_001), "the limit is 4,000,000"],
	[
		"too many unreadable items",
		pagesOf([...changed, ...numbered(31, { description: "x".repeat(1001) })]),
		"31 items can't be read. The first is item C0: description should be a text of at most 1000",
	],
])("%s fails the refresh and leaves the old catalogue", async (_name, source, cause) => {
	const ports = cataloguePorts();
	const catalogue = await catalogueWith(numbered(1), ports);
	const files = [...ports.files.contents.keys()];
	await expect(catalogue.refresh("acme", source)).rejects.toThrow(cause);
	expect(await descriptions(catalogue, "C0")).toEqual(["Item C0"]);
	expect([...ports.files.contents.keys()]).toEqual(files);
});

test("lookups go on, on the old catalogue, during a refresh", async () => {
	const catalogue = await catalogueWith(numbered(1));
	const seen = [];
	await catalogue.refresh("acme", pagesOf(changed, { version: 2, full: true }), () =>
		seen.push(descriptions(catalogue, "C0")),
	);
	expect((await Promise.all(seen)).slice(0, 2)).toEqual([["Item C0"], ["Item C0"]]);
	expect(await descriptions(catalogue, "C0")).toEqual(["new"]);
});

test("a wipe cuts a refresh short and leaves nothing", async () => {
	const ports = cataloguePorts();
	const catalogue = await catalogueWith(numbered(1), ports);
	const refresh = catalogue.refresh("acme", pagesOf(changed, { version: 2 }));
	const wipe = catalogue.wipe();
	await expect(refresh).rejects.toThrow("wiped");
	await wipe;
	expect([catalogue.info(), ports.files.contents.size, ports.keyValues.values.size]).toEqual([
		null,
		0,
		0,
	]);
});

test("disk use and the count of files stay level over 300 deltas", async () => {
	const ports = cataloguePorts();
	const items = numbered(2000);
	const catalogue = await catalogueWith(items, ports);
	const bytes = () =>
		[...ports.files.contents.values()].reduce((sum, file) => sum + file.length, 0);
	const atFirst = bytes();
	for (let delta = 0; delta < 300; delta++) {
		const from = (delta * 20) % 2000;
		await catalogue.refresh("acme", pagesOf(items.slice(from, from + 20), { version: delta + 2 }));
		await catalogue.compact();
		expect(bytes()).toBeLessThan(atFirst * 1.3);
		expect(ports.files.contents.size).toBeLessThanOrEqual(12);
	}
});

test("a catalogue in format 1 is indexed anew, so that its printed numbers are found", async () => {
	const ports = cataloguePorts();
	for (const [key, value] of Object.entries(format1.values)) await ports.keyValues.set(key, value);
	for (const [path, base64] of Object.entries(format1.files))
		await ports.files.write(path, Buffer.from(base64, "base64"));
	const catalogue = await Catalogue.open(ports);
	const found = () =>
		Promise.all(
			["978-0-932633-39-2", "9780932633392"].map((code) => descriptions(catalogue, code)),
		);
	expect(await found()).toEqual([["Book"], []]);
	await catalogue.compact();
	expect(await found()).toEqual([["Book"], ["Book"]]);
	await catalogue.refresh("acme", pagesOf([], { version: 2, removed: ["978-0-932633-39-2"] }));
	expect(await found()).toEqual([[], []]);
});

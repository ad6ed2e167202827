import { Catalogue } from "@/core/catalogue/catalogue";
import { formatChanges, formatFlaws } from "@/core/catalogue/report";
import {
	cataloguePorts,
	catalogueWith,
	descriptions,
	numbered,
	pagesOf,
	wireItem,
} from "@/testing/catalogueServer";

test("says in words what a refresh did", async () => {
	const catalogue = await Catalogue.open(cataloguePorts());
	const words = async (source) => formatChanges(await catalogue.refresh("acme", source));
	expect(await words(pagesOf(numbered(1200)))).toBe("1,200 items downloaded");
	const removed = ["C900", "never there", "C1", "", " ", null];
	expect(await words(pagesOf([...numbered(312), wireItem("NEW")], { version: 2, removed }))).toBe(
		"1 added, 312 changed, 1 removed",
	);
	expect(await words(pagesOf([], { version: 2 }))).toBe("");
});

test.each([
	[{ salePrice: undefined }, { salePrice: null }, "40 with no price"],
	[{ stock: null }, { stock: null }, "40 with no stock figure"],
	[
		{ salePrice: "free", costPrice: -1 },
		{ salePrice: null, costPrice: null },
		'40 with an unreadable price (item C0: salePrice should be a number, but is "free")',
	],
	[{ stock: "n/a" }, { stock: null }, "40 with unreadable stock (item C0"],
	[
		{ unit: "l" },
		{ unit: "pc" },
		'40 with an unknown unit, counted in pieces (item C0: unit should be pc or kg, but is "l")',
	],
	[
		{ description: "x".repeat(1001) },
		{ description: `${"x".repeat(999)}…` },
		"40 with an unreadable description",
	],
	[{ altCodes: [{}, "A"] }, { altCodes: ["A"] }, "40 with unreadable other codes"],
	[{ packs: [{ code: "T", qty: 0 }] }, { packs: [] }, "40 with unreadable other codes"],
])("items with flaw %# are kept, and counted", async (fields, kept, words) => {
	const catalogue = await catalogueWith(numbered(40));
	const result = await catalogue.refresh(
		"acme",
		pagesOf(numbered(40, { ...fields, promoPrice: 1 }), { version: 2 }),
	);
	expect(await catalogue.lookUp("C39")).toMatchObject([{ ...kept, promoPrice: 100 }]);
	expect(formatFlaws(result.flaws)).toContain(words);
	expect(Object.keys(result.flaws)).toHaveLength(1);
});

test("only an item without a code is skipped", async () => {
	const catalogue = await Catalogue.open(cataloguePorts());
	const result = await catalogue.refresh("acme", pagesOf([wireItem("A"), wireItem(" "), null]));
	expect(formatChanges(result)).toBe("1 item downloaded");
	expect(formatFlaws(result.flaws)).toContain("2 skipped for having no code (item 2 of page 1");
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
	expect([result.added, most]).toEqual([20, 4]);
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
		"Does this network need a sign-in?",
	],
	["half a page", failingAt(3, async () => '{"items": ['), "page 3 did not arrive whole"],
	["a removal that is no code", pagesOf([], { removed: [{ code: "C0" }] }), "a list of codes"],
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
		pagesOf([...changed, ...numbered(31, { code: null })]),
		"31 items have no code. The first is item 1 of page 4",
	],
])("%s fails the refresh and leaves the old catalogue", async (_name, source, cause) => {
	const ports = cataloguePorts();
	const catalogue = await catalogueWith(numbered(1), ports);
	const files = [...ports.files.contents.keys()];
	await expect(catalogue.refresh("acme", source)).rejects.toThrow(cause);
	expect(await descriptions(catalogue, "C0")).toEqual(["Item C0"]);
	await catalogue.refresh("acme", pagesOf([]));
	expect([...ports.files.contents.keys()]).toEqual(files);
});

test("lookups go on, on the old catalogue, during a refresh", async () => {
	const catalogue = await catalogueWith(numbered(1));
	const seen = [];
	await catalogue.refresh("acme", pagesOf(changed, { version: 2, full: true }), {
		onProgress: () => seen.push(descriptions(catalogue, "C0")),
	});
	expect((await Promise.all(seen)).slice(0, 2)).toEqual([["Item C0"], ["Item C0"]]);
	expect(await descriptions(catalogue, "C0")).toEqual(["new"]);
});

test("a wipe hides every item at once, cuts a refresh short and leaves nothing", async () => {
	const ports = cataloguePorts();
	const catalogue = await catalogueWith(numbered(1), ports);
	const refresh = catalogue.refresh("acme", pagesOf(changed, { version: 2 }));
	const reads = [catalogue.lookUp("C0"), catalogue.search({ query: "item", limit: 5 })];
	const wipe = catalogue.wipe();
	expect(catalogue.info()).toBeNull();
	refresh.catch(() => undefined);
	expect(await Promise.all(reads)).toEqual([[], []]);
	await expect(refresh).rejects.toThrow("wiped");
	await wipe;
	expect([catalogue.info(), ports.files.contents.size, ports.keyValues.values.size]).toEqual([
		null,
		0,
		0,
	]);
});

import { RefusedError } from "@/contract/refusal";
import { Catalogue } from "@/core/catalogue/catalogue";
import { formatChanges, formatWait } from "@/core/catalogue/report";
import { UnreachableError } from "@/core/errors";
import {
	cataloguePorts,
	catalogueWith,
	descriptions,
	numbered,
	pagesOf,
	portsHolding,
	wireItem,
} from "@/testing/catalogueServer";
import draft from "@/testing/format2Draft.json";

const refusal = (status) => Promise.reject(new RefusedError(`Error ${status}`, status));
const onePerPage = (version, count = 12) =>
	pagesOf(numbered(count, { description: `v${version}` }), { perPage: 1, version });
const failingFrom =
	(number, source, failure = () => refusal(503)) =>
	(since, page) =>
		page >= number ? failure() : source(since, page);
const pagesAsked = (source) => source.mock.calls.map(([, page]) => page);

const OUTSIDE = {
	nothing: (answer) => answer([]),
	"a 404": () => refusal(404),
};
const BEFORE_FIRST = {
	...OUTSIDE,
	"a 400": () => refusal(400),
	"a 500": () => refusal(500),
	"its first page": (answer, pages) => answer(pages[0]),
	"its last page": (answer, pages) => answer(pages.at(-1)),
};
const BACKENDS = [1, 2, 5].flatMap((count) =>
	[true, false].flatMap((saysCount) =>
		Object.keys(OUTSIDE).flatMap((after) => [
			{ count, saysCount, after, base: 0, before: "nothing" },
			...Object.keys(BEFORE_FIRST).map((before) => ({ count, saysCount, after, base: 1, before })),
		]),
	),
);

test("pages arrive whole and in order, counted from 0 or 1, whatever lies before and after them", async () => {
	for (const backend of BACKENDS) {
		const { count, saysCount, base, before, after } = backend;
		const pages = numbered(count).map((item, at) => [
			item,
			wireItem("TWICE", { description: `${at + 1}` }),
		]);
		const catalogue = await Catalogue.open(cataloguePorts());
		await catalogue.refresh("acme", async (_since, page) => {
			const answer = (items) =>
				JSON.stringify({
					catalogueVersion: 7,
					page,
					items,
					...(saysCount && { pageCount: count }),
				});
			if (page < base) return BEFORE_FIRST[before](answer, pages);
			return page - base < count ? answer(pages[page - base]) : OUTSIDE[after](answer);
		});
		const found = await catalogue.search({ query: "item", limit: 50 });
		expect([backend, found.length, await descriptions(catalogue, "TWICE")]).toEqual([
			backend,
			count,
			[`${count}`],
		]);
	}
});

test.each([undefined, 9])(
	"a backend that ignores page, with the count %s, is soon found out",
	async (pageCount) => {
		const source = jest.fn(async () =>
			JSON.stringify({ catalogueVersion: 1, pageCount, items: numbered(3) }),
		);
		const catalogue = await Catalogue.open(cataloguePorts());
		await expect(catalogue.refresh("acme", source)).rejects.toThrow(
			"page 2 repeats an earlier one",
		);
		expect(pagesAsked(source).length).toBeLessThanOrEqual(5);
	},
);

test.each([
	[12, "no catalogue page 12, the last that it promised"],
	[5, "Error 404"],
])("a 404 for the promised page %i is an error", async (number, cause) => {
	const catalogue = await Catalogue.open(cataloguePorts());
	await expect(
		catalogue.refresh(
			"acme",
			failingFrom(number, onePerPage(1), () => refusal(404)),
		),
	).rejects.toThrow(cause);
	expect(catalogue.info()).toBeNull();
});

test("a catalogue that changes with every request arrives, as of its first page", async () => {
	let latest = 0;
	const catalogue = await Catalogue.open(cataloguePorts());
	await catalogue.refresh(
		"acme",
		(since, page, at) => (latest++, onePerPage(at ?? latest)(since, page)),
	);
	expect([catalogue.info().version, await descriptions(catalogue, "C11")]).toEqual([1, ["v1"]]);
});

test("a failed page is asked for again after growing waits, and says so", async () => {
	const ports = { ...cataloguePorts(), sleep: jest.fn() };
	const said = [];
	const hang = () => Promise.reject(new UnreachableError("No answer"));
	await expect(
		(await Catalogue.open(ports)).refresh("acme", failingFrom(3, onePerPage(1), hang), {
			onProgress: (progress) => said.push(formatWait(progress)),
		}),
	).rejects.toThrow("No answer");
	expect(ports.sleep.mock.calls.map(([ms]) => ms)).toEqual([1000, 3000]);
	expect(said.slice(-3, -1)).toEqual([
		"Waiting for the server to send page 3 of 12",
		"Asking for page 3 of 12 again: No answer",
	]);
});

test("a download that format 2 left at page 9 goes on from there", async () => {
	const ports = await portsHolding(draft);
	const [catalogue, source] = [await Catalogue.open(ports), jest.fn(onePerPage(5))];
	await catalogue.refresh("acme", source);
	expect(pagesAsked(source)).toEqual([1, 9, 10, 11, 12]);
	expect(await descriptions(catalogue, "C7")).toEqual(["v5"]);
});

describe("after a failure at page 9, and a restart", () => {
	let ports, catalogue;
	beforeEach(async () => {
		ports = cataloguePorts();
		await expect(
			(await Catalogue.open(ports)).refresh("acme", failingFrom(9, onePerPage(5))),
		).rejects.toThrow();
		catalogue = await Catalogue.open(ports);
		await catalogue.compact();
	});
	const ends = async () => [
		...(await descriptions(catalogue, "C0")),
		...(await descriptions(catalogue, "C11")),
	];

	test("the download goes on from there, also after a try offline", async () => {
		expect(await ends()).toEqual([]);
		await expect(
			catalogue.refresh("acme", () => Promise.reject(new UnreachableError())),
		).rejects.toThrow();
		const source = jest.fn(onePerPage(5));
		expect(formatChanges(await catalogue.refresh("acme", source))).toBe("12 items downloaded");
		expect([pagesAsked(source), await ends()]).toEqual([
			[1, 9, 10, 11, 12],
			["v5", "v5"],
		]);
		expect([...ports.keyValues.values.keys()]).toEqual(["catalogue"]);
	});

	test("it finishes a version that is still served, and then catches up", async () => {
		const delta = pagesOf([wireItem("C0", { description: "v6" })], { version: 6, removed: ["C1"] });
		const source = jest.fn((since, page, at) =>
			(since === 5 ? delta : onePerPage(at ?? 6))(since, page),
		);
		expect(formatChanges(await catalogue.refresh("acme", source))).toBe("11 items downloaded");
		expect([pagesAsked(source), await ends()]).toEqual([
			[1, 9, 10, 11, 12, 1],
			["v6", "v5"],
		]);
	});

	test.each([
		["ignores at", 6, "acme", onePerPage(6)],
		[
			"refuses that version",
			6,
			"acme",
			(since, page, at) => (at === 5 ? refusal(404) : onePerPage(6)(since, page)),
		],
		["has gone back", 4, "acme", (since, page, at) => onePerPage(at ?? 4)(since, page)],
		[
			"is another company's",
			5,
			"other",
			pagesOf(numbered(12, { description: "v5" }), { perPage: 1, version: 5, companyId: "other" }),
		],
	])("it starts again where the backend %s", async (_name, version, company, answer) => {
		const source = jest.fn(answer);
		await catalogue.refresh(company, source);
		expect(await ends()).toEqual([`v${version}`, `v${version}`]);
		expect(pagesAsked(source)).toContain(2);
	});
});

test("a kill in a slow download loses only its last seconds", async () => {
	let now = 0;
	const ports = { ...cataloguePorts(), clock: () => now };
	await new Promise(async (killed) =>
		(await Catalogue.open(ports)).refresh(
			"acme",
			failingFrom(11, onePerPage(1), () => new Promise(() => {})),
			{
				onProgress: ({ pagesDone }) => ((now += 3000), pagesDone === 10 && killed()),
			},
		),
	);
	const [catalogue, source] = [await Catalogue.open(ports), jest.fn(onePerPage(1))];
	await catalogue.refresh("acme", source);
	expect(pagesAsked(source)).toEqual([1, 10, 11, 12]);
	expect(await catalogue.search({ query: "v1", limit: 50 })).toHaveLength(12);
});

describe("a backend that is restored from version 9 to 7", () => {
	let ports, catalogue;
	const backend = (version) => (since, page) =>
		(since === 0 ? onePerPage(version, 3) : pagesOf([], { version }))(since, page);
	beforeEach(async () => {
		catalogue = await catalogueWith([], (ports = cataloguePorts()));
		await catalogue.refresh("acme", onePerPage(9));
	});

	test("is downloaded in full", async () => {
		expect(formatChanges(await catalogue.refresh("acme", backend(7)))).toBe("3 items downloaded");
		expect([await descriptions(catalogue, "C0"), await descriptions(catalogue, "C5")]).toEqual([
			["v7"],
			[],
		]);
	});

	test("is so also when that first fails, and the version has risen again", async () => {
		await expect(catalogue.refresh("acme", failingFrom(2, backend(7)))).rejects.toThrow();
		catalogue = await Catalogue.open(ports);
		await catalogue.refresh("acme", backend(10));
		expect([await descriptions(catalogue, "C0"), catalogue.info().needsFullDownload]).toEqual([
			["v10"],
			undefined,
		]);
	});

	test("unnoticed, is mended by asking for everything", async () => {
		catalogue.requireFullDownload();
		await expect(catalogue.refresh("acme", failingFrom(2, backend(10)))).rejects.toThrow();
		await catalogue.refresh("acme", backend(10));
		expect(await descriptions(catalogue, "C0")).toEqual(["v10"]);
	});
});

import * as fc from "fast-check";
import {
	cataloguePorts,
	catalogueWith,
	numbered,
	pagesOf,
	wireItem,
} from "@/testing/catalogueServer";
import { codesOf, isSameCode, plainSearch } from "@/testing/plainSearch";
import { hasTestData, realProductsJson } from "@/testing/testData";
import { Catalogue } from "./catalogue";

const CODES = [
	"1",
	"01",
	"00000001",
	"0000000000001",
	"ab",
	"AB",
	"1e3",
	"1000",
	"Ü-7",
	"900",
	"X9",
];
const WORDS = [
	"Crème",
	"BRÛLÉE",
	"Straße",
	"tea",
	"Te",
	"a",
	"steam",
	"l'eau",
	"eau-de-vie",
	"{\n}",
	"900",
	"],[",
];

const phrase = fc
	.array(fc.constantFrom(...WORDS), { maxLength: 3 })
	.map((words) => words.join(" "));
const query = fc.oneof(
	fc.constantFrom("00", "u-7 tea", "leau", "eaude", ...CODES),
	phrase,
	fc.tuple(phrase, fc.nat(1), fc.nat(9)).map(([text, from, to]) => text.slice(from, to)),
);
const code = fc.constantFrom(...CODES);
const item = fc
	.tuple(code, phrase, fc.array(code, { maxLength: 2 }), fc.option(code), fc.nat(999))
	.map(([primary, description, altCodes, pack, stock]) =>
		wireItem(primary, {
			description,
			altCodes,
			stock,
			packs: pack ? [{ code: pack, qty: 6 }] : [],
		}),
	);
const step = fc.record({
	full: fc.constantFrom(false, false, false, true),
	items: fc.array(item, { maxLength: 20 }),
	removed: fc.array(code, { maxLength: 3 }),
	compact: fc.constantFrom("no", "awaited", "beside the reads", "beside the next refresh"),
	reopen: fc.boolean(),
	queries: fc.array(query, { minLength: 6, maxLength: 6 }),
	limit: fc.constantFrom(2, 50),
});

const stored = (items) => items.map(({ code, stock }) => `${code} ${stock / 1000}`);
const modelled = (items) => items.map(({ code, stock }) => `${code} ${stock}`);
const expectOvertaken = (error) => expect(error.message).toMatch("no longer in use");

test("agrees with a plain Map and a plain sort through loads, deltas, removals, compactions and reopenings", async () => {
	const property = fc.asyncProperty(
		fc.array(step, { minLength: 1, maxLength: 10 }),
		async (steps) => {
			const ports = cataloguePorts();
			let catalogue = await catalogueWith([], ports);
			const model = new Map();
			let compaction;
			for (const [
				at,
				{ full, items, removed, compact, reopen, queries, limit },
			] of steps.entries()) {
				const result = await catalogue.refresh(
					"acme",
					pagesOf(items, { full, removed, version: at + 2, perPage: 7 }),
				);
				if (full) model.clear();
				expect(result.changed).toBe(items.filter((wire) => model.has(wire.code)).length);
				for (const gone of removed) model.delete(gone);
				for (const wire of items) model.set(wire.code, wire);
				if (compact !== "no") compaction = catalogue.compact().catch(expectOvertaken);
				if (compact === "awaited" || reopen) await compaction;
				if (reopen) catalogue = await Catalogue.open(ports);
				if (compact === "beside the next refresh") continue;

				const all = [...model.values()];
				for (const asked of CODES) {
					const expected = all.filter((wire) =>
						codesOf(wire).some((own) => isSameCode(own, asked)),
					);
					expect(stored(await catalogue.lookUp(asked)).sort()).toEqual(modelled(expected).sort());
				}
				for (const query of queries) {
					const expected = modelled(plainSearch(all, query)).slice(0, limit);
					expect(stored(await catalogue.search({ query, limit }))).toEqual(expected);
				}
			}
		},
	);
	await fc.assert(property, { seed: 3, numRuns: 200 });
});

test("2,000 items on one code are all found", async () => {
	const catalogue = await catalogueWith(numbered(2000, { altCodes: ["0"] }));
	expect(await catalogue.lookUp("0")).toHaveLength(2000);
	expect(await catalogue.lookUp("0")).toHaveLength(2000);
});

test("of 5,000 items with one primary code, search finds only the last", async () => {
	const catalogue = await catalogueWith(numbered(5000, { code: "-" }));
	expect(await catalogue.search({ query: "item", limit: 50 })).toMatchObject([
		{ description: "Item C4999" },
	]);
});

(hasTestData ? test : test.skip)("each real product is found by its own code", async () => {
	const products = JSON.parse(realProductsJson());
	const catalogue = await catalogueWith(products);
	const latest = new Map(products.map((product) => [product.code, product.description.trim()]));
	const missed = [];
	for (const { code: own } of products) {
		const found = (await catalogue.lookUp(own)).find((each) => each.code === own);
		if (found?.description !== latest.get(own)) missed.push(own);
	}
	expect([products.length, missed]).toEqual([102_027, []]);
});

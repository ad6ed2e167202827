import * as fc from "fast-check";
import { cataloguePorts, catalogueWith, pagesOf, wireItem } from "@/testing/catalogueServer";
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
const WORDS = {
	Crème: "creme",
	BRÛLÉE: "brulee",
	Straße: "strasse",
	tea: "tea",
	steam: "steam",
	"{\n}": "}",
};
const QUERIES = ["creme", "BRULÉE crè", "STRASSE", "tea", "00", "u-7 tea", "}"];

const code = fc.constantFrom(...CODES);
const item = fc
	.tuple(
		code,
		fc.subarray(Object.keys(WORDS)),
		fc.array(code, { maxLength: 2 }),
		fc.option(code),
		fc.nat(999),
	)
	.map(([primary, words, altCodes, pack, stock]) =>
		wireItem(primary, {
			description: words.join(" "),
			altCodes,
			stock,
			packs: pack ? [{ code: pack, qty: 6 }] : [],
		}),
	);
const step = fc.record({
	full: fc.constantFrom(false, false, false, true),
	items: fc.array(item, { maxLength: 20 }),
	removed: fc.array(code, { maxLength: 3 }),
	compact: fc.boolean(),
	reopen: fc.boolean(),
});

const codesOf = (wire) => [wire.code, ...wire.altCodes, ...wire.packs.map((pack) => pack.code)];
const sameCode = (a, b) =>
	/^\d{8,}$/.test(a) && /^\d{8,}$/.test(b) ? +a === +b : a.toLowerCase() === b.toLowerCase();
const plain = (text) =>
	text.toLowerCase().replace(/[èé]/g, "e").replace(/[ûü]/g, "u").replace("ß", "ss");
const stored = (items) => items.map(({ code, stock }) => `${code} ${stock / 1000}`).sort();
const modelled = (items) => items.map(({ code, stock }) => `${code} ${stock}`).sort();

test("agrees with a plain Map through loads, deltas, removals, compactions and reopenings", async () => {
	const property = fc.asyncProperty(
		fc.array(step, { minLength: 1, maxLength: 10 }),
		async (steps) => {
			const ports = cataloguePorts();
			let catalogue = await catalogueWith([], ports);
			const model = new Map();
			for (const [at, { full, items, removed, compact, reopen }] of steps.entries()) {
				await catalogue.refresh(
					"acme",
					pagesOf(items, { full, removed, version: at + 2, perPage: 7 }),
				);
				if (full) model.clear();
				for (const gone of removed) model.delete(gone);
				for (const wire of items) model.set(wire.code, wire);
				if (compact) await catalogue.compact();
				if (reopen) catalogue = await Catalogue.open(ports);

				const all = [...model.values()];
				for (const asked of CODES) {
					const expected = all.filter((wire) => codesOf(wire).some((own) => sameCode(own, asked)));
					expect(stored(await catalogue.lookUp(asked))).toEqual(modelled(expected));
				}
				for (const query of QUERIES) {
					const expected = all.filter((wire) =>
						plain(query)
							.split(" ")
							.every((word) =>
								plain([wire.description, ...codesOf(wire)].join(" ")).includes(word),
							),
					);
					expect(stored(await catalogue.search({ query, limit: 50 }))).toEqual(modelled(expected));
				}
			}
		},
	);
	await fc.assert(property, { seed: 3, numRuns: 150 });
});

test("search puts the very code first, then word starts, and stops at the limit", async () => {
	const catalogue = await catalogueWith([
		wireItem("1", { description: "Champignons" }),
		wireItem("2", { description: "Shampoo" }),
		wireItem("3", { description: "Smoked ham" }),
		wireItem("HAM", { description: "Prosciutto" }),
	]);
	const found = await catalogue.search({ query: " ham ", limit: 3 });
	expect(found.map((each) => each.code)).toEqual(["HAM", "3", "1"]);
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

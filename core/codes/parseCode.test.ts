import { readFileSync } from "node:fs";
import * as fc from "fast-check";
import { NOW } from "@/testing/captureRig";
import { hasTestData, testDataPath } from "@/testing/testData";
import { createFrameLatch } from "./cameraFrames";
import { parseCode } from "./parseCode";
import { cleanRead } from "./rawRead";
import { expandUpcE, upcEFormsOf } from "./upcE";

const read = (text, rules = [], symbology) =>
	parseCode(cleanRead({ text, source: "scanner", symbology }, "#"), rules, NOW);
const GTIN = "05901111222334";

test.each([
	[
		`]C101${GTIN}10AB\u001d17280400#`,
		{ gtin: GTIN, lot: "AB", expiry: "2028-04-30", runsOn: false },
	],
	[`01${GTIN}10AB~17280229`, { lot: "AB", expiry: "2028-02-29", runsOn: false }],
	[`\u001d01${GTIN}1527010117270202`, { expiry: "2027-02-02" }],
	[`(01) ${GTIN} (3104)012345`, { weight: 1235 }],
	[`02${GTIN}3712`, { gtin: GTIN, count: 12_000, runsOn: false }],
	[`HTTPS://EXAMPLE.COM/01/${GTIN}/10/A%2FB?17=770101`, { lot: "A/B", expiry: "2077-01-01" }],
	[`01${GTIN}17780101`, { expiry: "1978-01-01" }],
	[`01${GTIN}10AB17280430`, { lot: "AB17280430", runsOn: true }],
	[`01${GTIN}10AB17281399`, { lot: "AB17281399", runsOn: false }],
	[`01${GTIN}21X3103001500`, { weight: undefined, runsOn: true }],
	[`02${GTIN}10AB3712`, { runsOn: true }],
	[`01${GTIN}10AB3712`, { runsOn: false }],
	[`02${GTIN}371210AB`, { count: undefined, runsOn: true }],
])("%j is GS1 data", (text, label) => {
	expect(read(text)).toMatchObject({ kind: "gs1", label });
});

test.each([
	[`01${GTIN}172801`, 'field (17) should have 6 digits, but is "2801"'],
	[`01${GTIN}05123`, 'no GS1 field starts with "0512"'],
	[`(01)${GTIN}(10)A(10)B`, "field (10) has two values"],
	[`https://example.com/01/${GTIN}/10/%E0`, 'the link has a broken escape in "%E0"'],
	["5901111222335", "its check digit is wrong"],
])("%j is invalid", (text, cause) => {
	expect(read(text)).toMatchObject({ kind: "invalid", cause });
});

test.each(["10ABC123", "1728043", "https://example.com/2027/01/06/news", "40055666776"])(
	"%j is plain text",
	(text) => {
		expect(read(text)).toEqual({ kind: "text" });
	},
);

test("eight digits are EAN-8 or UPC-E, or both until the symbology says which", () => {
	const [ean8, upcE] = ["00000002345673", "00023456000073"];
	expect(
		[read("02345673"), read("]E402345673"), read("02345673", [], "upcE")].map(({ gtins }) => gtins),
	).toEqual([[ean8, upcE], [ean8], [upcE]]);
});

test("every UPC-E is among the forms of its UPC-A", () => {
	const property = fc.property(fc.stringMatching(/^[01]\d{6}$/), (body) => {
		const valid = [..."0123456789"].map((digit) => body + digit).filter(expandUpcE);
		expect(valid).toHaveLength(1);
		expect(upcEFormsOf(`00${expandUpcE(valid[0])}`)).toContain(valid[0]);
	});
	fc.assert(property, { seed: 1, numRuns: 500 });
});

test("the longest scale prefix wins", () => {
	const rules = [{ valueKind: "weight" }, { prefixes: ["201"], itemDigits: 4, valueKind: "price" }];
	expect(read("2012345015005", rules).scale).toEqual({
		itemCodes: ["2012345", "2012345000001", "201234500000"],
		kind: "price",
		value: 1500,
		decimals: 2,
	});
});

test("no text makes the reader throw or hang", () => {
	const piece = fc.oneof(
		fc.constantFrom(
			"]C1",
			"]d2",
			"(",
			")",
			"\u001d",
			"01",
			"10",
			"17",
			"37",
			"3103",
			GTIN,
			"https://a/",
			"/01/",
			"?",
			"&",
			"=",
			"%",
		),
		fc.stringMatching(/^\d{1,14}$/),
		fc.string({ unit: "binary", maxLength: 5 }),
	);
	const property = fc.property(
		fc.array(piece, { maxLength: 12 }),
		fc.constantFrom(1, 1, 400),
		(pieces, times) => {
			expect(["gs1", "gtin", "invalid", "text"]).toContain(
				read(pieces.join("").repeat(times).slice(0, 4096)).kind,
			);
		},
	);
	fc.assert(property, { seed: 2, numRuns: 5000 });
});

test.each([
	["a catalogue code counts at once, and once", ["A", "A", "A"], ["A"]],
	["another code needs two frames that agree", ["B", "C", "C", "B"], ["C"]],
	["a code seen once is no read", ["B", "C"], []],
	[
		"a partial ITF is no read",
		[
			{ type: "itf14", data: "11222331" },
			{ type: "itf14", data: "11222331" },
		],
		[],
	],
	["Android's raw value is the read", [{ type: "qr", data: "null", raw: "A" }], ["A"]],
	[
		"iOS's EAN-13 gets its zero back",
		Array(2).fill({ type: "ean13", data: "036000291452" }),
		["0036000291452"],
	],
])("camera: %s", async (_name, frames, expected) => {
	const reads = [];
	const latch = createFrameLatch(
		async ({ text }) => text === "A",
		({ text }) => reads.push(text),
	);
	await Promise.all(
		frames.map((frame) => latch(typeof frame === "string" ? { type: "qr", data: frame } : frame)),
	);
	expect(reads).toEqual(expected);
});

(hasTestData ? test : test.skip)("the public vectors give their meaning", () => {
	const rules = [
		{ prefixes: ["26", "27"], valueKind: "weight" },
		{ prefixes: ["23"], itemDigits: 6, valueDigits: 4, valueKind: "weight" },
		{ prefixes: ["24"], itemDigits: 6, valueDigits: 4, decimals: 2, valueKind: "weight" },
		{ prefixes: ["258"], itemDigits: 5, valueDigits: 4, decimals: 1, valueKind: "weight" },
		{ prefixes: ["28"], itemDigits: 4, valueKind: "weight" },
		{ prefixes: ["251"], itemDigits: 3, valueKind: "count" },
	];
	const differing = [];
	for (const { input, expect: expected, note } of JSON.parse(
		readFileSync(testDataPath("code-vectors.json"), "utf8"),
	)) {
		const {
			kind,
			label = {},
			gtins = [],
			scale,
		} = read(input, rules, note.includes("[upce]") ? "upcE" : undefined);
		const amount = note.includes("[instore]") ? scale.value / 10 ** scale.decimals : undefined;
		const got = {
			invalid: kind === "invalid" || undefined,
			gtin: amount ? undefined : (label.gtin ?? gtins[0]),
			lot: label.lot,
			expiry: label.expiry,
			qty: scale?.kind === "count" ? amount : label.count && label.count / 1000,
			weightKg: scale?.kind === "weight" ? amount : label.weight && label.weight / 1000,
		};
		if (Object.keys(got).some((key) => got[key] !== expected[key])) differing.push(input);
	}
	// Both are marked [policy]: a lot in a link's query is accepted, and no inner check digit is verified.
	expect(differing).toEqual(["https://example.com/01/09520123456788?10=ABC123", "2511118000120"]);
});

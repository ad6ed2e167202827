import { readFileSync } from "node:fs";
import * as fc from "fast-check";
import { NOW } from "@/testing/captureRig";
import { hasTestData, testDataPath } from "@/testing/testData";
import { asReceived, asScanned, LAYOUT_NAMES } from "./keyboardLayouts";
import { parseCode } from "./parseCode";
import { cleanRead } from "./rawRead";
import { expandUpcE, upcEFormsOf } from "./upcE";

const read = (text, rules = [], symbology) =>
	parseCode(
		cleanRead({ text, source: "scanner", symbology }, { scannerPrefix: "~~", scannerSuffix: "#" }),
		rules,
		NOW,
	);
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
	[`~~]C101${GTIN}10AB#`, { gtin: GTIN, lot: "AB" }],
	[`01${GTIN}3202004410`, { weight: 20_003 }],
	[`01${GTIN}3200999999`, { weight: 453_591_916 }],
	[`01${GTIN}32020044103103020000`, { weight: 20_000 }],
	[`01${GTIN}10AB3202004410`, { runsOn: true }],
	...["0100", "0108", "1100", "2100"].map((count) => [
		`02${GTIN}37${count}`,
		{ count: count * 1000, runsOn: false },
	]),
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

const FIXED_LENGTHS = {
	1: "4321 4322 4323 7252",
	2: "4307 4317 7241",
	3: "422 424 426 7258",
	4: "3940 3941 3942 3943 7040 8111",
	6: "3950 3951 3952 3953 3954 3955 4326 7006 8005",
	8: "7250",
	10: "4324 4325 7003",
	12: "7251",
	13: "7001",
	14: "8001",
	15: "8040 8041",
	17: "402",
	18: "8006 8017 8018 8026",
	20: "4309",
	32: "8042",
};

test.each(
	Object.entries(FIXED_LENGTHS).flatMap(([length, ais]) =>
		ais.split(" ").map((ai) => [ai, length]),
	),
)(
	"(%s) has %s characters, so the fields after it are read with or without a separator",
	(ai, length) => {
		for (const separator of ["", "\u001d"]) {
			const { label } = read(`01${GTIN}${ai}${"1".repeat(length)}${separator}1728043010AB`);
			expect(label).toMatchObject({ expiry: "2028-04-30", lot: "AB", runsOn: false });
		}
	},
);

test.each(LAYOUT_NAMES)(
	"the %s layout gives back every character that a code can hold",
	(layout) => {
		const text = Array.from({ length: 94 }, (_, at) => String.fromCharCode(32 + at)).join("");
		expect(asReceived(text, layout)).not.toBe(text);
		expect(asScanned(asReceived(text, layout), layout)).toBe(text);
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
		itemNumber: "2345",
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

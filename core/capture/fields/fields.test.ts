import * as fc from "fast-check";
import { formatField, parseField } from "./fields";

const RULES = { typeId: "goodsIn", monthFirst: false, unit: "pc", pack: null, salePrice: null };
const NO_PRICE = "Price must be a number with at most two decimals, such as 2.49";

/** The value, the readings that the operator is offered, or the refusal. */
const parse = (name, text, rules = {}) => {
	const { value, readings, why } = parseField(name, text.trim(), { ...RULES, ...rules });
	return value ?? readings ?? why;
};

test.each([
	["qty", " 1,5 ", 1500],
	["qty", "1 200", 1_200_000],
	["qty", "99999.999", 99_999_999],
	["qty", "100000", "Quantity can be at most 99999.999"],
	["qty", "1,200", [1_200_000, 1200]],
	["qty", "2 × 1.200", [2_400_000, 2400]],
	["qty", "100,000", [100_000]],
	["qty", "0.250", 250],
	["qty", "1,200.5", 1_200_500],
	["qty", "1.200,5", 1_200_500],
	["qty", "3 × 12", 36_000],
	["qty", "2x3*1,5", 9000],
	["qty", "-2 × -3", "Quantity must be above 0"],
	["qty", "999 × 999", "Quantity can be at most 99999.999"],
	["qty", "0", "Quantity must be above 0"],
	["qty", "0.0004", "Quantity must be above 0"],
	["qty", "1 5", "Quantity must be a number, such as 12 or 1.5"],
	["lot", "🍅".repeat(30), "🍅".repeat(30)],
	["lot", "x".repeat(31), "Lot can have at most 30 characters, not 31"],
	["note", "x".repeat(201), "Note can have at most 200 characters, not 201"],
	["note", "1,5", "1,5"],
	...[
		"2027-03-31",
		"31/03/2027",
		"31.3.27",
		" 31 MAR 2027",
		"31-mar-27",
		"March 31, 2027",
		"03/2027",
		"2027.3.31",
		"31. 3. 2027.",
		"310327",
		"31032027",
		"20270331",
	].map((text) => ["expiry", text, "2027-03-31"]),
	...["31/02/2027", "3/31/27", "310227", "3103277", "1.2", "31.3.202", "soon"].map((text) => [
		"expiry",
		text,
		"Expiry must be a real date, such as 31.3.27",
	]),
])("%s %j gives %j", (name, text, expected) => {
	expect(parse(name, text)).toEqual(expected);
});

test("the locale decides whether the month comes first", () => {
	const dates = ["3/4/27", "4 Mar 27", "2027-03-04"].map((text) =>
		parse("expiry", text, { monthFirst: true }),
	);
	expect([...dates, parse("expiry", "3/4/27")]).toEqual([
		"2027-03-04",
		"2027-03-04",
		"2027-03-04",
		"2027-04-03",
	]);
});

test("only check and inventory take zero", () => {
	expect(["check", "inventory", "sale"].map((typeId) => parse("qty", "0", { typeId }))).toEqual([
		0,
		0,
		"Quantity must be above 0",
	]);
});

test("1,200 of a kg item is a weight, but of its cases a doubt", () => {
	expect([null, 5000].map((pack) => parse("qty", "1,200", { unit: "kg", pack }))).toEqual([
		1200,
		[1_200_000, 1200],
	]);
});

test("a printed quantity is never read back as another", () => {
	const property = fc.property(
		fc.integer({ min: 1, max: 99_999_999 }),
		fc.boolean(),
		fc.constantFrom("pc", "kg"),
		(drawn, isWhole, unit) => {
			const qty = isWhole ? Math.max(1000, drawn - (drawn % 1000)) : drawn;
			expect([parse("qty", formatField(qty), { unit })].flat()).toContain(qty);
		},
	);
	fc.assert(property, { seed: 9, numRuns: 500 });
	expect(parse("qty", formatField(1_200_000))).toBe(1_200_000);
});

test.each([
	["11,5", "11.50"],
	["12.", "12.00"],
	["€ 11,99", "11.99"],
	["11,99€", "11.99"],
	["11.49 own brand", "11.49 own brand"],
	["11.49 500 g", "11.49 500 g"],
	["2.52", "2.52"],
	["62.85", "62.85"],
	["2.51", ["2.51"]],
	["62.86", ["62.86"]],
	["0", ["0.00"]],
	["1199", ["11.99", "1199.00"]],
	["1 199 tray", ["11.99 tray", "1199.00 tray"]],
	["1.199,50", ["1199.50"]],
	...["1..99", "abc", "-2", "11.999", "11 99", "11. 99", "1e1", ".", "about 12"].map((text) => [
		text,
		NO_PRICE,
	]),
])("against a sale price of 12.57, the price %j gives %j", (text, expected) => {
	expect(parse("note", text, { typeId: "promotion", salePrice: 1257 })).toEqual(expected);
});

test("without a sale price, any price is taken", () => {
	expect(
		[null, 0].map((salePrice) => parse("note", "1199", { typeId: "competitorPrice", salePrice })),
	).toEqual(["1199.00", "1199.00"]);
});

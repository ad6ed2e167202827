import { NO_TEXTS } from "./draft";
import { parseFields } from "./fields";

const parse = (name, text, rules = {}) => {
	const { values, errors } = parseFields(
		{ ...NO_TEXTS, [name]: text },
		{ typeId: "goodsIn", monthFirst: false, ...rules },
	);
	return errors[name] ?? values[name];
};

test.each([
	["qty", " 1,5 ", 1500],
	["qty", "1 200", 1_200_000],
	["qty", "99999.999", 99_999_999],
	["qty", "100000", "Quantity can be at most 99,999.999"],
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
	].map((text) => ["expiry", text, "2027-03-31"]),
	...["31/02/2027", "3/31/27", "310327", "1.2", "31.3.202", "soon"].map((text) => [
		"expiry",
		text,
		"Expiry must be a real date, such as 31.3.27",
	]),
])("%s %j gives %j", (name, text, expected) => {
	expect(parse(name, text)).toBe(expected);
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

test("a price is written one way, and other notes stay as typed", () => {
	expect(
		["2,5", "2.50", "3 for 5"].map((text) => parse("note", text, { typeId: "promotion" })),
	).toEqual(["2.50", "2.50", "3 for 5"]);
});

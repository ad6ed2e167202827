import { divideRounded, formatDecimal, parseDecimal } from "./decimal";

test.each([
	["1.5", 1500],
	[" 1,5 ", 1500],
	[",25", 250],
	["3.", 3000],
	["0.0005", 1],
	["1.0044", 1004],
	["-2.5", -2500],
	["-0", 0],
	["", null],
	[".", null],
	["1.2.3", null],
	["1e3", null],
])("%j is %j thousandths", (text, thousandths) => {
	expect(parseDecimal(text, 3)).toBe(thousandths);
});

test("formats with a fixed count of decimals", () => {
	expect([formatDecimal(5, 3), formatDecimal(690, 2), formatDecimal(-1500, 3)]).toEqual([
		"0.005",
		"6.90",
		"-1.500",
	]);
});

test("halves round up", () => {
	expect([divideRounded(5, 2), divideRounded(4, 3), divideRounded(265_000, 150)]).toEqual([
		3, 1, 1767,
	]);
});

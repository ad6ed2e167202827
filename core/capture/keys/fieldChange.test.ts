import { SelectionWatch } from "./fieldChange";

test.each([
	["12", [], "125", "5"],
	["12", [], "1x2", "x"],
	["11", [], "111", "1"],
	["12", [], "1", null],
	["12", [], "345", null],
	["56", [[0, 2]], "5", "5"],
	["56", [[0, 2]], "", null],
	["abcd", [[1, 3]], "axd", "x"],
	["abcd", [[1, 3]], "ad", null],
	[
		"56",
		[
			[0, 2],
			[1, 1],
		],
		"5",
		"5",
	],
	[
		"56",
		[
			[0, 2],
			[2, 2],
		],
		"564",
		"4",
	],
	[
		"abc",
		[
			[0, 3],
			[1, 1],
		],
		"axbc",
		"x",
	],
])(
	"from %j, with the selections %j, to %j, %j was put in",
	(before, selections, after, inserted) => {
		const watch = new SelectionWatch();
		for (const [start, end] of selections) watch.select({ start, end }, 0);
		expect(watch.change(before, after)).toEqual({ inserted, retyped: null });
	},
);

test("a key that replaced itself is found with the next one", () => {
	const watch = new SelectionWatch();
	watch.select({ start: 0, end: 1 }, 100);
	watch.select({ start: 1, end: 1 }, 900);
	expect(watch.change("5", "59")).toEqual({ inserted: "9", retyped: { text: "5", at: 900 } });
});

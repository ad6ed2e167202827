import { sendWarnings } from "@/core/sessions/sendWarnings";
import { captureRig, CASE, CHEESE, CRACKERS, PASSATA } from "@/testing/captureRig";

jest.useFakeTimers();

const [UNKNOWN, INVALID] = ["8710000999885", "5901111222335"];
const CODES = { A: PASSATA, B: CRACKERS, U: UNKNOWN, X: INVALID, CASE, CHEESE };
const LETTERS = Object.fromEntries(Object.entries(CODES).map(([letter, code]) => [code, letter]));

/** Plays steps such as "scan A; pad 5; save", without waiting for one to be stored before the next. */
async function play(script, options) {
	const rig = await captureRig(options);
	const lineOf = (letter) => rig.stored.lines().findLast(({ code }) => code === CODES[letter]).seq;
	const queued = {
		scan: (text) => rig.scan(CODES[text] ?? text),
		pad: rig.pad,
		save: rig.save,
		undo: rig.undo,
		leave: rig.leave,
		enter: (name) => rig.flow.enter(name),
		focus: (name) => rig.send("focus", { name }),
		...Object.fromEntries(
			["code", "qty", "lot", "expiry", "note"].map((name) => [
				name,
				(text) => rig.type({ [name]: CODES[text] ?? text }),
			]),
		),
	};
	const afterLooking = {
		pause: () => rig.wait(2000),
		kill: rig.launch,
		choose: rig.choose,
		total: () => rig.flow.recall(rig.view().itemView.line.seq, "recount"),
		line: (letter) => rig.flow.recall(lineOf(letter), "recall"),
		edit: (letter) => rig.flow.recall(lineOf(letter), "edit"),
		close: () => rig.send("close"),
		cancel: () => rig.send("cancelEdit"),
		delete: (letter) => rig.send("delete", { seq: lineOf(letter) }),
		dismiss: () => rig.send("dismiss", { ids: [rig.stored.entries()[0].id] }),
		back: () => rig.flow.putBack(rig.stored.entries()[0].id),
	};
	for (const step of script.split("; ")) {
		const [, action, value] = /^(\w+) ?(.*)$/.exec(step);
		if (action in queued) void queued[action](value);
		else await rig.wait().then(() => afterLooking[action](value));
	}
	await rig.wait(1000);
	return rig;
}

const short = (text) =>
	text.replace(/^#\d+ /, "").replace(/\d{7,}/g, (code) => LETTERS[code] ?? code);

/** Each row: the steps, the lines that Send would export, and how many warnings it would give first. */
function table(rows, options) {
	test.each(rows)("%s gives %s", async (script, lines, warnings = 0) => {
		const rig = await play(script, options);
		await rig.leave();
		const outcome = () => [
			rig.lines().map(short).join(", "),
			sendWarnings(rig.stored, rig.rules.type).length,
		];
		expect(outcome()).toEqual([lines, warnings]);
		await rig.launch();
		expect(outcome()).toEqual([lines, warnings]);
	});
}

describe("typed codes", () =>
	table([
		["code A; qty 5; save; code B; qty 3; save; code 2054321; qty 8; save", "A 5, B 3, 2054321 8"],
		["scan A; code B; lot N; save", "A 1, B 1 N"],
		["code A; enter code; pad 5", "A 5"],
		["code A; qty 5; scan B", "B 1", 1],
		["code 5901; qty 5; scan A", "A 5"],
		["code U; qty 5; save", "", 1],
		["code U; qty 5; save; save", "U 5"],
		["code X; qty 5; save; scan B", "", 1],
		["scan A; code 4", "A 1", 1],
		["scan A; code B; line A; pad 3×; scan CASE", "A 37", 1],
		["scan A; code B; enter code; undo; pad 4", "A 4"],
	]));

describe("what is typed ahead", () =>
	table([
		["pad 5; scan A; scan B", "A 5, B 1"],
		["pad 5; scan A; pad 3", "A 3"],
		["pad 3; scan X; scan A", "A 3", 1],
		["pad 3; scan X; pad 3; scan A", "A 3", 1],
		["scan A; scan X; pad 7; scan B", "A 1", 1],
		["scan X; pad 7; scan A; choose Yes", "A 7", 1],
		["scan X; pad 7×; scan A", "A 7", 1],
		["scan X; code A; qty 7; save", "A 7", 1],
		["scan A; leave; pad 5; save", "A 1", 1],
		["scan A; leave; pad 5; save; scan B", "A 1", 1],
		["scan A; leave; pad 5; save; scan B; choose Yes", "A 1, B 5"],
		["scan A; leave; pad 5; save; scan B; choose No", "A 1, B 1"],
		["scan A; leave; pad 5; save; scan B; pad 2", "A 1, B 2"],
		["scan A; leave; pad 5; save; line A; choose Yes; scan B", "A 5, B 1"],
		["scan A; leave; pad 5; save; line A; choose No, clear it; scan B", "A 1, B 1"],
		["scan A; leave; pad 5; save; line A; scan B", "A 1", 1],
		["pad 5; save; pad 6; scan B", "B 6"],
		["pad 5; leave; scan B", "", 1],
		["pad 5; kill; scan B; choose Yes", "B 5"],
		["lot K; pause; kill; scan B; save", "B 1 K"],
		["expiry 31.2.27; scan A", "", 1],
		["qty x; scan A", "", 1],
		["pad 2; scan 777; choose Item P-2", "P-2 2"],
	]));

describe("times", () =>
	table([
		["scan A; pad 3×12; scan B", "A 36, B 1"],
		["scan A; pad 5×; scan B; scan A", "A 2, B 5"],
		["pad 5×; scan A; pad 3×; scan B", "A 5, B 3"],
		["pad 3×12; scan A", "A 36"],
		["scan CASE; pad 2×3", "A 72"],
		["scan A; pad 5×; code B; save", "A 1, B 5"],
		["scan A; pad 5×; save", "A 1", 1],
		["scan A; pad 5×; kill; scan B; choose Yes", "A 1, B 5"],
		["scan A; pad 24; enter qty; pad 5×; scan B", "A 24, B 5"],
		["scan A; pad 24; pause; pad 5×; pause; choose 24, then 5×; scan B", "A 24, B 5"],
		["scan A; pad 24; pause; pad 5×; pause; choose 24, then 5×; pad 2; scan B", "A 24, B 10"],
		["scan A; pad 24; pause; pad 5×; pause; choose 245×; scan B", "A 1, B 245"],
		["scan A; pad 24; pause; pad 5×; scan B", "A 1", 2],
		["scan A; pad 24; pause; pad 5×; scan B; choose Yes; back", "A 24, B 5"],
		["scan A; pad 24; pause; pad ×2", "A 48"],
		["pad 24; pause; pad 5×; scan B", "", 1],
		["scan U; pad 5×; scan B", "B 5", 1],
	]));

describe("recounts and lines brought back", () =>
	table([
		["scan A; pad 24; scan B; scan A; total; pad 22; save", "A 22, B 1"],
		["scan A; pad 24; scan A; pad 22; total; pad 22", "A 22"],
		["scan CASE; total; pad 10", "A 10"],
		["scan A; pad 24; scan A; total; pad 22; save; undo", "A 25"],
		["scan A; total; pad 5×; scan B", "A 1, B 5"],
		["scan A; total; pad 0", "A 0"],
		["scan A; scan A; scan B; line A; lot K; scan B", "A 2 K, B 2"],
		["scan A; scan B; line A; pad 7; scan A", "A 8, B 1"],
	]));

describe("unknown items", () =>
	table([
		["scan U; pad 7; scan B", "U 7, B 1"],
		["scan U; qty 7; scan U", "U 8"],
		["scan U; pad 7; kill; scan U", "U 8"],
		["scan U; save; undo; undo; scan U", "", 1],
		["pad 7; scan U; scan B", "B 1", 1],
		["scan U; lot K; scan B; back; pad 7", "B 1, U 7 K"],
		["pad 7; scan U; kill; back; save", "U 7"],
	]));

describe("labels without an item", () =>
	table([
		[`scan (01)0${PASSATA}(10)A1; scan (10)B2; scan B`, "A 1 A1, B 1 B2"],
		["scan A; scan (10)K; scan (17)290131; scan (37)6", "A 6 K 2029-01-31"],
		["scan A; lot K; scan (17)290131(10)K", "A 1 K 2029-01-31"],
		["scan A; pad 5; scan (37)6; scan B", "A 5, B 6"],
		["scan A; scan (3103)002500; scan CHEESE", "A 1, CHEESE 2.5"],
		["scan A; pad 5×; scan (10)K; scan B", "A 1, B 5 K"],
		["scan (10)K; scan (10)L; scan B", "B 1 L", 1],
		[`scan (10)K; scan (01)0${PASSATA}(10)L`, "", 1],
		[
			`scan (01)0${PASSATA}(17)290131(10)K; scan A; choose Use lot K, 31 Jan 2029`,
			"A 2 K 2029-01-31",
		],
	]));

describe("Undo", () => {
	table([
		[`scan (01)0${PASSATA}(10)A1; scan (10)B2; undo; scan B`, "A 1 A1, B 1"],
		["scan A; scan (10)K; undo", "A 1"],
		["scan A; pad 5×; undo; scan B", "A 1, B 1"],
		["scan A; pad 24; undo", "A 1"],
		["scan A; pad 24; lot K; undo", "A 24"],
		["scan A; qty 5; scan B; undo", "A 5"],
		["scan A; pad 24; scan B; undo; pad 5×; scan B", "A 24, B 5"],
		["pad 5×; scan B; undo; pad 5×; scan A", "A 5"],
		["scan A; pad 5×; scan B; undo; scan CASE", "A 61"],
		["scan A; save; undo", ""],
		["scan X; dismiss; undo", "", 1],
		["scan A; leave; edit A; qty 9; save; undo", "A 1"],
		["scan A; scan B; leave; delete A; undo", "A 1, B 1"],
		["scan A; leave; edit A; qty 9; delete A; undo; undo", ""],
		["scan A; leave; edit A; save; undo", ""],
		["scan A; leave; close; undo", "A 1"],
		["scan A; kill; undo", "A 1"],
	]);

	test.each([
		["scan A", "Passata"],
		["scan A; pad 12", "quantity 12 for Passata"],
		["scan A; pad 5×", "5× for the next item"],
		["scan A; save; scan (10)K", "lot K for the next item"],
		["scan A; total; pad 3", "total 3 for Passata"],
		["scan X; dismiss", `dismissing ${INVALID}`],
	])("after %s, it says so", async (script, what) => {
		expect((await play(`${script}; undo`)).view().remark).toBe(`Undone: ${what}`);
	});
});

describe("doubtful and invalid fields", () => {
	table([
		["scan A; qty 1,200; save", "A 1", 1],
		["scan A; pad 1.200; scan B", "A 1, B 1", 1],
		["scan A; qty 1,200; save; choose 1200; save", "A 1200"],
		["scan A; qty 1,200; pause; choose 1.2; lot K; save", "A 1.2 K"],
		["qty 1,200; scan A; choose 1200", "A 1200"],
		["qty 1,200; scan CHEESE", "CHEESE 1.2"],
		["scan A; pad 24; scan A; qty 1,200; scan B; back; choose 1200", "A 1224, B 1"],
		["scan A; pad 4711; scan A", "A 2", 1],
		["scan A; pad 4711; pause; choose Quantity", "A 4711"],
		["scan A; pad 4711; pause; choose Code", "A 1, B 1"],
		["scan A; pad 4711; kill; back", "A 1", 1],
		["scan A; pad 4712", "A 4712"],
		["scan A; qty 12; expiry 31.2.27; scan B", "A 12, B 1", 1],
		["scan A; expiry 31.2.27; save; pad 310327", "A 1 2027-03-31"],
		["scan A; pad 6; scan A; expiry 31.2.27; pause; kill; back; pad 310327", "A 6, A 1 2027-03-31"],
		["scan A; expiry 31.2.27; leave; edit A; expiry 31.3.27; save", "A 1 2027-03-31"],
		["scan A; expiry 31.2.27; leave; delete A", ""],
		["scan A; qty 5; pause; kill", "A 5"],
	]);

	test("a counted line with a bad expiry is never called not counted", async () => {
		const rig = await play("scan A; expiry 31.2.27; pause; kill");
		expect(rig.view()).toMatchObject({
			problem: expect.stringMatching(/^Passata .*: The expiry was not applied/),
			entryCounts: { uncounted: 0, unapplied: 1 },
		});
	});

	test("an answer that a read has overtaken changes nothing", async () => {
		const rig = await play("scan A; qty 1,200");
		await Promise.all([rig.scan(CRACKERS), rig.choose("1200")]);
		expect(rig.lines().map(short)).toEqual(["A 1", "B 1"]);
	});
});

describe("Summary's editor", () =>
	table([
		["scan A; leave; edit A; qty 9; pause", "A 1"],
		["scan A; leave; edit A; qty 9; cancel", "A 1"],
		["scan A; leave; edit A; edit A; cancel; pad 4; scan B", "A 1, B 4"],
		["scan A; leave; edit A; qty 3x4; enter qty", "A 12"],
		["scan A; leave; edit A; qty 1,200; save", "A 1"],
		["scan A; leave; edit A; qty 1,200; save; choose 1200; save", "A 1200"],
		["scan A; leave; edit A; qty ; lot K; save", "A 1"],
		["scan A; lot K; leave; edit A; lot ; save", "A 1"],
		["scan A; save; pad 5; leave; edit A; qty 2; save", "A 2", 1],
	]));

describe("prices", () => {
	const options = { type: { id: "priceChange", fields: { qty: false } } };
	table(
		[
			["scan A; pad 2.5", "A 1 2.50"],
			["pad 2; scan A; pad 3", "A 1 3.00"],
			["code A; note 3; save; code B; note 4; save", "A 1 3.00, B 1 4.00"],
			["scan A; pad 2.5; scan A", "A 2 2.50"],
			["scan A", "A 1", 1],
			...["1..99", "abc", "-2", "1199"].map((price) => [`scan A; note ${price}; save`, "A 1", 2]),
			["scan A; pad 199; save; choose 1.99", "A 1 1.99"],
			["pad 199; scan A", "", 1],
			["scan U; pad 1.99; scan B; pad 2", "U 1 1.99, B 1 2.00"],
		],
		options,
	);

	test("the card leads with the price, also at a rescan", async () => {
		const rig = await play("scan A; pad 1.8; scan B; scan A", options);
		expect(rig.view().itemView.price.text).toBe("2.00 → 1.80");
	});
});

test("the card shows what was counted before, the item's total over its lots, and the latest lines", async () => {
	const rig = await play("scan A; pad 4; lot K; scan B; scan A; pad 24; scan A; pad 2");
	expect(rig.view().itemView.tally).toEqual({
		before: "24",
		added: "+2",
		total: "26",
		itemTotal: "30",
	});
	await rig.launch();
	expect(rig.view()).toMatchObject({
		title: "Next item",
		latest: [{ seq: 3 }, { seq: 2 }, { seq: 1 }],
	});
});

import { Wedge } from "@/bench/keys/wedge";
import { captureRig, CRACKERS, ITEMS, PASSATA } from "@/testing/captureRig";
import { wireItem } from "@/testing/catalogueServer";

jest.useFakeTimers({ now: Date.parse("2027-01-06T10:00:00Z") });

const [ZERO_LED, MISREAD, UNLISTED] = ["0012345678905", "5901111222335", "8710000999885"];
const items = [
	...ITEMS,
	...[ZERO_LED, "24", "4711", "20280121", "BOLT-M8"].map((code) => wireItem(code)),
];
const SELECT_ALL = "select all";

/** With Passata on the card, taps a field and types each [keys, ms before them, ms between them]. */
async function play(field, pieces, options = {}) {
	const rig = await captureRig({ items, ...options });
	const wedge = new Wedge(rig.flow, jest.advanceTimersByTime);
	const type = (keys, pause, gap) => wedge.type(keys, (index) => (index === 0 ? pause : gap));
	await rig.scan(PASSATA);
	await wedge.tap(field);
	for (const piece of pieces) await (piece === SELECT_ALL ? wedge.selectAll() : type(...piece));
	await wedge.wait(1000);
	const outcome = () => [
		...rig.lines().map((line) => line.replace(/^#\d+ /, "")),
		...rig.entries(),
	];
	const choices = () =>
		rig.view().question.choices.map(({ label, detail }) => `${label} ${detail}`);
	return { ...rig, wedge, keys: type, outcome, choices };
}

const typed = (keys) => [keys, 0, 200];
const scan = (code, pause = 600, gap = 5) => [`${code}\n`, pause, gap];
const then = (first, second = CRACKERS) => [`${PASSATA} ${first}`, `${second} 1`];
const invalid = (code) => `${code}: Invalid code, scan again: its check digit is wrong`;
const unknown = (code) => `${code}: Item not in catalogue`;

// prettier-ignore
test.each([
	["a burst is a read", "qty", [scan(CRACKERS)], then(1)],
	["what was typed before it stays", "qty", [typed("10"), scan(CRACKERS, 300, 30)], then(10)],
	["a hiccup after a leading zero", "qty", [typed("2"), ["0", 600], scan(ZERO_LED.slice(1), 100)], then(2, ZERO_LED)],
	["a stall after the third key", "qty", [typed("2"), ["400", 600, 5], scan(CRACKERS.slice(3), 450)], then(2)],
	["two stalls", "qty", [["4", 0], ["0055556", 250, 5], scan("66776", 900)], then(1)],
	["a stall before the Enter", "note", [[CRACKERS, 0, 5], ["\n", 900]], then(1)],
	["a slow scanner in the note", "note", [typed("wet"), scan(CRACKERS, 400, 150)], then("1 wet")],
	["a slow scanner in the lot, with a Tab", "lot", [typed("L1"), [`${CRACKERS}\t`, 400, 100]], then("1 L1")],
	["a slow scanner's GS1 label", "note", [scan(`010${CRACKERS}10K7`, 0, 120)], [`${PASSATA} 1`, `${CRACKERS} 1 K7`]],
	["a code at the end of even typing", "note", [[`wet${CRACKERS}\n`, 0, 120]], then("1 wet")],
	["a code that is copied by hand", "qty", [["4005", 0, 300], scan(CRACKERS.slice(4), 3000, 300)], then(1)],
	["a lot whose last keys come quickly", "lot", [typed("AB5"), ["678\n", 200, 70]], [`${PASSATA} 1 AB5678`]],
	["a quick quantity that is also a code", "qty", [["24\n", 0, 70]], [`${PASSATA} 24`]],
	["the same from a scanner", "qty", [scan("24")], then(1, "24")],
	["two quick digits that are no code", "qty", [["12\n", 0, 20]], [`${PASSATA} 12`]],
	["a short code with a stall", "qty", [["BOL", 0, 20], scan("T-M8", 700, 20)], then(1, "BOLT-M8")],
	["a misread after a typed lot", "lot", [typed("L1"), scan(MISREAD)], [`${PASSATA} 1 L1`, invalid(MISREAD)]],
	["a slow misread in an empty lot", "lot", [scan(MISREAD, 0, 100)], [`${PASSATA} 1`, invalid(MISREAD)]],
	["a misread after a typed quantity", "qty", [typed("2"), scan(MISREAD)], [`${PASSATA} 2`, invalid(MISREAD)]],
	["a misread whose tail is an item", "qty", [scan("5012345678905")], [`${PASSATA} 1`, invalid("5012345678905")]],
	["a long number with a wrong check digit is no lot", "lot", [scan("590111122233511")], [`${PASSATA} 1`, unknown("590111122233511")]],
	["an unlisted GTIN after a quantity", "qty", [typed("2"), scan(UNLISTED)], [`${PASSATA} 2`, unknown(UNLISTED)]],
	["an unlisted GTIN at the end of a typed note", "note", [[`no ${UNLISTED}\n`, 0, 150]], [`${PASSATA} 1 no ${UNLISTED}`]],
	["a typed date that is a valid EAN-8", "expiry", [typed("20270117\n")], [`${PASSATA} 1 2027-01-17`]],
	["a slowly typed date that is an item's code", "expiry", [["20280121\n", 0, 300]], [`${PASSATA} 1 2028-01-21`]],
	["a slowly typed lot of twelve digits", "lot", [["202701170001\n", 0, 300]], [`${PASSATA} 1 202701170001`]],
	["plain text in an empty lot", "lot", [scan("B-778")], [`${PASSATA} 1 B-778`]],
	["plain text in a selected lot", "lot", [typed("old"), SELECT_ALL, scan("B-778")], [`${PASSATA} 1 B-778`]],
	["plain text in a filled lot", "lot", [typed("old"), scan("B-778")], [`${PASSATA} 1 old`, unknown("B-778")]],
	["GS1 data in the lot", "lot", [scan("(10)K7")], [`${PASSATA} 1 K7`]],
	["a scan over selected text", "note", [typed("wet"), SELECT_ALL, scan(CRACKERS)], then("1 wet")],
	["over text that starts as the code does", "qty", [typed("48"), SELECT_ALL, scan(CRACKERS)], then(48)],
	["over the code's very first digit", "qty", [typed("4"), SELECT_ALL, scan(CRACKERS)], then(4)],
	["a scan after half of its own code", "code", [typed("40"), scan(CRACKERS)], then(1)],
	["a scan after half of another code", "code", [typed("59"), scan(CRACKERS)], [...then(1), "59: Typed, but not saved"]],
	["a lot label in the code field", "code", [scan("(10)K7")], [`${PASSATA} 1 K7`]],
	["a typed code with a pause after its first digit", "code", [typed("8"), scan(UNLISTED.slice(1), 700, 200)], [`${PASSATA} 1`, unknown(UNLISTED)]],
	["a scan into a search", "search", [typed("rye"), scan(CRACKERS, 600, 100)], then(1)],
	["a code that is typed into a search", "search", [[`${CRACKERS}\n`, 0, 300]], [`${PASSATA} 1`]],
	["a keypad's number", null, [typed("12\n")], [`${PASSATA} 12`]],
	["a keypad's number that is a code", null, [["24\n", 0, 90]], [`${PASSATA} 24`]],
	["a keypad's number with no Enter", null, [typed("1,5")], [`${PASSATA} 1.5`]],
	["a keypad's number and then a scan", null, [typed("10"), scan(CRACKERS, 300, 100)], then(10)],
	["a keypad's product", null, [typed("3*12\n")], [`${PASSATA} 36`]],
	["a keypad's number for the next read", null, [typed("5*"), scan(CRACKERS)], [`${PASSATA} 1`, `${CRACKERS} 5`]],
	["a keypad in Arabic", null, [typed("١٢\n")], [`${PASSATA} 12`]],
	["a code that is typed with no field tapped", null, [["4005", 0, 300], scan(CRACKERS.slice(4), 1800, 300)], then(1)],
	["a slow scanner's short text with no field tapped", null, [scan("BOLT-M8", 0, 150)], then(1, "BOLT-M8")],
	["a stall that made a keypad's number of a scan", null, [["4", 0], scan(CRACKERS.slice(1), 1000)], then(1)],
])("%s", async (_name, field, pieces, expected) => {
	expect((await play(field, pieces)).outcome()).toEqual(expected);
});

test.each([
	["a slow scanner's short code", "qty", [typed("2"), scan("#24", 400, 150)], then(2, "24")],
	["a stall after the prefix", "note", [["#", 0], scan(CRACKERS, 800)], then(1)],
	["no pause before it", "qty", [[`10#${CRACKERS}\n`, 0, 120]], then(10)],
	["a slow scanner's lot", "lot", [scan("#B-778", 0, 150)], [`${PASSATA} 1 B-778`]],
	["a lot that is a short code", "lot", [scan("4711", 0, 150)], [`${PASSATA} 1 4711`]],
	["a note that has the prefix in it", "note", [["box #4\n", 0, 300]], [`${PASSATA} 1 box #4`]],
])("with a prefix: %s", async (_name, field, pieces, expected) => {
	expect((await play(field, pieces, { scannerPrefix: "#" })).outcome()).toEqual(expected);
});

test.each([
	["lot", "Lot 4711", `${PASSATA} 1 4711`],
	[null, "Quantity 4711", `${PASSATA} 4711`],
])("in %s, a short code at a slow scanner's pace asks, and once", async (field, typing, line) => {
	const rig = await play(field, [scan("4711", 0, 150)]);
	expect(rig.choices()).toEqual([`${typing} and no scan`, "Nothing typed and a scan of Item 4711"]);
	await rig.choose(typing);
	expect([rig.outcome(), rig.view().question]).toEqual([[line], null]);
});

test("a keypad's number never joins the pad's digits", async () => {
	const rig = await play(null, []);
	await rig.pad("5");
	await rig.keys("12\n", 300, 200);
	expect(rig.outcome()).toEqual([`${PASSATA} 12`]);
});

test("a keypad's number is the price in a price walk, and the code where there is no number", async () => {
	const walk = await play(null, [typed("2.49\n")], { type: { id: "priceChange" } });
	expect(walk.outcome()).toEqual([`${PASSATA} 1 2.49`]);
	const labels = await play(null, [typed("77\n")], { type: { fields: { qty: false } } });
	expect(labels.outcome()).toEqual(then(1));
});

describe("when the gaps can't tell two splits apart", () => {
	const even = () => play("qty", [[`10${CRACKERS}\n`, 0, 120]]);

	test("the read waits and shows both, and the card's line is as it was", async () => {
		const rig = await even();
		expect(rig.choices()).toEqual([
			"Quantity 10 and a scan of Crackers",
			"Quantity 1 and a scan of Crackers",
		]);
		expect([rig.lines(), rig.signals.at(-1), rig.view().entryCounts.uncounted]).toEqual([
			[`#1 ${PASSATA} 1`],
			"waiting",
			0,
		]);
	});

	test("an answer applies one, and Undo asks again", async () => {
		const rig = await even();
		await rig.choose("Quantity 1");
		expect(rig.outcome()).toEqual(then(1));
		await rig.undo();
		await rig.choose("Quantity 10");
		expect([rig.outcome(), rig.signals.at(-1)]).toEqual([then(10), "saved"]);
	});

	test.each([
		["the next read", (rig) => rig.scan(ZERO_LED)],
		["a number", (rig) => rig.pad("5")],
		["a kill", (rig) => rig.launch()],
	])("%s leaves it on the list, with the problem sound", async (_name, moveOn) => {
		const rig = await even();
		await moveOn(rig);
		expect(rig.lines()[0]).toBe(`#1 ${PASSATA} 1`);
		expect(rig.entries()).toEqual([
			expect.stringMatching(/^Crackers.*Typing for Passata.*quantity 10 and.*, or quantity 1 and/),
		]);
		expect([rig.signals.includes("problem"), rig.view().question]).toEqual([true, null]);
	});

	test("an answer that can't be stored changes nothing", async () => {
		const rig = await even();
		rig.faults.failAt = rig.faults.operations;
		await rig.choose("Quantity 10");
		expect([rig.lines(), rig.view().problem]).toEqual([
			[`#1 ${PASSATA} 1`],
			expect.stringContaining("Not saved"),
		]);
		await rig.choose("Quantity 10");
		expect(rig.outcome()).toEqual(then(10));
	});

	test("a date at a slow scanner's pace that is also an item's code is asked about", async () => {
		const rig = await play("expiry", [["20280121\n", 0, 120]]);
		await rig.choose("Expiry 20280121");
		expect(rig.outcome()).toEqual([`${PASSATA} 1 2028-01-21`]);
	});

	test("so is a misread with a hiccup just where an item's code starts", async () => {
		const rig = await play("qty", [["5", 0], scan("036000291452", 100)], {
			items: [...items, wireItem("036000291452")],
		});
		expect([rig.lines(), rig.choices()[1]]).toEqual([
			[`#1 ${PASSATA} 1`],
			"Nothing typed and a scan of 5036000291452, which is invalid",
		]);
	});

	test("so is a typed note that looks like a lot label", async () => {
		const rig = await play("note", [typed("(10) dented\n")]);
		await rig.choose("Note (10) dented");
		expect(rig.outcome()).toEqual([`${PASSATA} 1 (10) dented`]);
	});

	test("a scanner that has been seen to send twelve digits is not asked about a 20 before them", async () => {
		const upcA = ZERO_LED.slice(1);
		const twenty = [["20", 3000, 350], scan(upcA)];
		expect((await play(null, twenty)).choices()).toHaveLength(2);
		const known = await play(null, [scan(upcA), scan(upcA), ...twenty]);
		expect(known.outcome()).toEqual([`${PASSATA} 1`, `${ZERO_LED} 22`]);
	});

	test("typing that Save line has ended is no part of the next scan", async () => {
		const rig = await play("qty", []);
		await rig.keys("20", 0, 350);
		await rig.save();
		await rig.wedge.tap(null);
		await rig.keys(...scan(ZERO_LED.slice(1)));
		expect(rig.outcome()).toEqual(then(20, ZERO_LED));
	});
});

test.each([null, "note"])(
	"a scan with no Enter or Tab, in %s, is refused and leaves nothing behind",
	async (field) => {
		const rig = await play(field, [[CRACKERS, 0, 5]]);
		await rig.wedge.wait(1500);
		expect(rig.outcome()).toEqual([
			`${PASSATA} 1`,
			`${CRACKERS}: The scanner sent no Enter or Tab after the code`,
		]);
	},
);

test("a lost Enter loses neither of two scans", async () => {
	const rig = await play(null, [[ZERO_LED, 0, 5], scan(CRACKERS)]);
	expect(rig.outcome()).toEqual([
		...then(1),
		`${ZERO_LED}: The scanner sent no Enter or Tab after the code`,
	]);
});

test("a search gets its text back", async () => {
	const rig = await play("search", [typed("rye"), scan(CRACKERS)]);
	expect(rig.view().texts.search).toBe("rye");
});

test("a scanner's keys that were stored during a stall leave nothing behind, not even for Undo", async () => {
	const rig = await play("qty", [["400", 0, 5]]);
	expect(rig.outcome()).toEqual([`${PASSATA} 400`]);
	await rig.keys(...scan(CRACKERS.slice(3), 0));
	expect(rig.outcome()).toEqual(then(1));
	await Promise.all([rig.undo(), rig.undo()]);
	expect(rig.lines()).toEqual([]);
});

test("a press in mid-scan that keeps the scanner's keys from being taken back is a problem", async () => {
	const rig = await play("qty", []);
	await rig.keys("400", 0, 5);
	await rig.save();
	await rig.wedge.tap(null);
	await rig.keys(...scan(CRACKERS.slice(3), 5));
	expect([rig.view().problem, rig.signals.slice(-2)]).toEqual([
		expect.stringContaining("A scan ran into what you typed"),
		["problem", "saved"],
	]);
});

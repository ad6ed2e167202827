import { captureRig, CRACKERS, PASSATA } from "@/testing/captureRig";
import { insertedText, KeyStream } from "./keyStream";

jest.useFakeTimers();

/** Types each [text, ms before it, ms between its keys] into a field, and then Enter. */
async function typeInto(name, pieces, enterAfterMs = 10) {
	const rig = await captureRig();
	await rig.scan(PASSATA);
	const stream = new KeyStream();
	let [text, at] = ["", 0];
	for (const [keys, pause, gap] of pieces) {
		at += pause;
		await rig.wait(pause);
		for (const key of keys) stream.press(key, (at += gap), rig.flow.edit(name, (text += key)));
	}
	await rig.flow.enter(name, stream.end(at + enterAfterMs));
	return [...rig.lines(), ...rig.entries()];
}

const both = (first) => [`#1 ${PASSATA} ${first}`, `#2 ${CRACKERS} 1`];

test.each([
	["a burst is a read", "qty", [[CRACKERS, 0, 5]], both(1)],
	[
		"what was typed before it stays",
		"qty",
		[
			["10", 0, 150],
			[CRACKERS, 200, 30],
		],
		both(10),
	],
	[
		"a burst that stalls is still one read",
		"qty",
		[
			["4", 0, 5],
			["0055556", 250, 5],
			["66776", 150, 5],
		],
		both(1),
	],
	[
		"a burst in the note leaves the note",
		"note",
		[
			["wet", 0, 200],
			[CRACKERS, 900, 5],
		],
		both("1 wet"),
	],
	["a short catalogue code is a read", "qty", [["77", 0, 5]], both(1)],
	["two quick digits are a quantity", "qty", [["12", 0, 20]], [`#1 ${PASSATA} 12`]],
	["a person's digits are a quantity", "qty", [["777", 0, 140]], [`#1 ${PASSATA} 777`]],
	[
		"a plain burst in the lot field is the lot",
		"lot",
		[
			["old", 0, 200],
			["20270331", 900, 5],
		],
		[`#1 ${PASSATA} 1 20270331`],
	],
	["GS1 data in the lot field is not", "lot", [["(10)K7", 0, 5]], [`#1 ${PASSATA} 1 K7`]],
	[
		"a burst after half a typed code is a read",
		"code",
		[
			["40", 0, 200],
			[CRACKERS, 900, 5],
		],
		both(1),
	],
	[
		"another item's typed code is listed",
		"code",
		[
			["59", 0, 200],
			[CRACKERS, 900, 5],
		],
		[...both(1), "59: Typed, but not saved"],
	],
	[
		"a lot label in the code field fills the card",
		"code",
		[["(10)K7", 0, 5]],
		[`#1 ${PASSATA} 1 K7`],
	],
	[
		"a misread in the lot field is no lot",
		"lot",
		[["5901111222335", 0, 5]],
		[`#1 ${PASSATA} 1`, "5901111222335: Invalid code, scan again: its check digit is wrong"],
	],
])("%s", async (_name, field, pieces, lines) => {
	expect(await typeInto(field, pieces)).toEqual(lines);
});

test("a burst that began in the search box is a read, and spoils no field", async () => {
	const rig = await captureRig();
	rig.type({ search: "rye" });
	const edits = [rig.flow.edit("search", "rye4")];
	await rig.flow.enter(null, { bursts: [{ text: CRACKERS, edits }], isSure: true });
	expect([rig.lines(), rig.view().texts]).toEqual([
		[`#1 ${CRACKERS} 1`],
		expect.objectContaining({ search: "rye", code: "" }),
	]);
});

test("a scanner's keys that were stored during a stall leave nothing behind, not even for Undo", async () => {
	const rig = await captureRig();
	await rig.scan(PASSATA);
	const edits = [rig.flow.edit("qty", "400")];
	await rig.wait(1000);
	expect(rig.lines()).toEqual([`#1 ${PASSATA} 400`]);
	edits.push(rig.flow.edit("qty", CRACKERS));
	await rig.flow.enter("qty", { bursts: [{ text: CRACKERS, edits }], isSure: true });
	expect(rig.lines()).toEqual(both(1));
	await Promise.all([rig.undo(), rig.undo()]);
	expect(rig.lines()).toEqual([]);
});

test("a press in mid-scan that keeps the scanner's keys from being taken back is a problem", async () => {
	const rig = await captureRig();
	await rig.scan(PASSATA);
	const edits = [rig.flow.edit("qty", "400")];
	await rig.save();
	await rig.flow.enter(null, { bursts: [{ text: CRACKERS, edits }], isSure: true });
	expect([rig.view().problem, rig.signals.slice(-2)]).toEqual([
		expect.stringContaining("A scan ran into what you typed"),
		["problem", "saved"],
	]);
});

test("an Enter long after quick keys is a person's", async () => {
	expect(await typeInto("qty", [["777", 0, 5]], 600)).toEqual([`#1 ${PASSATA} 777`]);
});

test.each([
	["12", "125", "5"],
	["12", "1x2", "x"],
	["11", "111", "1"],
	["12", "1", null],
	["12", "345", null],
])("from %j to %j, %j was put in", (before, after, inserted) => {
	expect(insertedText(before, after)).toBe(inserted);
});

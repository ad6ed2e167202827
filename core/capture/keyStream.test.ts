import { captureRig, CRACKERS, PASSATA } from "@/testing/captureRig";
import { insertedText, KeyStream } from "./keyStream";

/** Types each [text, ms before it, ms between its keys] into a field, and then Enter. */
async function typeInto(name, pieces, enterAfterMs = 10) {
	const rig = await captureRig();
	await rig.scan(PASSATA);
	const stream = new KeyStream();
	let [text, at] = ["", 0];
	for (const [keys, pause, gap] of pieces) {
		at += pause;
		for (const key of keys) stream.press(key, (at += gap), rig.flow.edit(name, (text += key)));
	}
	await rig.flow.enter(name, stream.end(at + enterAfterMs));
	return rig.lines();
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
			["59", 0, 200],
			[CRACKERS, 900, 5],
		],
		both(1),
	],
])("%s", async (_name, field, pieces, lines) => {
	expect(await typeInto(field, pieces)).toEqual(lines);
});

test("a burst that began in the search box is a read, and spoils no field", async () => {
	const rig = await captureRig();
	const edits = [{ name: "code", text: "4" }];
	await rig.flow.enter(null, { bursts: [{ text: CRACKERS, edits }], isSure: true });
	expect([rig.lines(), rig.view().texts.code]).toEqual([[`#1 ${CRACKERS} 1`], ""]);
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

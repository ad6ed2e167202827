import { captureRig, CASE, CHEESE, CRACKERS, PASSATA } from "@/testing/captureRig";
import { wireItem } from "@/testing/catalogueServer";

jest.useFakeTimers();

const GS1 = `010${PASSATA}`;

test("a read is in storage before its sound", async () => {
	const rig = await captureRig();
	rig.signals.push = (signal) =>
		expect([signal, [...rig.keyValues.values.values()].join()]).toEqual([
			"saved",
			expect.stringContaining(PASSATA),
		]);
	await rig.scan(PASSATA);
	expect(rig.view()).toMatchObject({
		problem: null,
		itemView: { tally: { before: "0", added: "+1", total: "1" } },
	});
	expect.assertions(2);
});

test("a write that fails says so and counts nothing", async () => {
	const rig = await captureRig();
	await rig.scan(PASSATA);
	rig.faults.killAt = 0;
	await rig.scan(CRACKERS);
	expect(rig.view()).toMatchObject({
		question: { text: "Not saved: No space left on device." },
		itemView: { line: null },
	});
	expect(rig.signals).toEqual(["saved", "problem"]);
	await rig.scan(PASSATA);
	rig.faults.heal();
	await rig.undo();
	await rig.launch();
	expect([rig.lines(), rig.entries()]).toEqual([
		[`#1 ${PASSATA} 1`],
		[`Crackers (${CRACKERS}): Not saved: No space left on device`],
	]);
});

test.each([
	["an unknown item", "8710000999885", "Item not in catalogue", {}],
	["a shared code", "777", "2 items share this code", {}],
	["a wrong scale check digit", "2012345015008", "Invalid code, scan again", {}],
	["a zero weight", "2012345000001", "The label's value is zero", {}],
	[
		"a weight for a piece item",
		"2054321015005",
		"The label gives a weight, but the item is counted in pieces",
		{},
	],
	["a kg item without a weight", CHEESE, "This item is counted by weight", {}],
	["a dropped separator", `${GS1}10AB17280430`, "The label's fields seem to have run together", {}],
	["a count that ran on", `020${PASSATA}371210AB`, "The label's count can't be read", {}],
	["a count past the limit", `020${PASSATA}3799999999`, "The label's quantity is too large", {}],
	[
		"a label that contradicts the typed quantity",
		"2012345015005",
		"The label gives quantity 1.5, not 5",
		{ qty: "5" },
	],
])("%s waits, and is listed after a kill", async (_name, code, why, typed) => {
	const rig = await captureRig();
	rig.type(typed);
	await rig.scan(code);
	expect([rig.view().question.text, rig.view().entryCounts.uncounted]).toEqual([
		expect.stringContaining(why),
		0,
	]);
	await rig.launch();
	expect([rig.lines(), rig.entries(), rig.signals]).toEqual([
		[],
		[expect.stringContaining(why)],
		["waiting", "problem"],
	]);
});

test("a typed weight settles a kg item at the next read", async () => {
	const rig = await captureRig();
	await rig.scan(CHEESE);
	await rig.save();
	expect(rig.lines()).toEqual([]);
	rig.type({ qty: "0,25" });
	await rig.scan(PASSATA);
	expect([rig.lines(), rig.entries()]).toEqual([[`#1 ${CHEESE} 0.25`, `#2 ${PASSATA} 1`], []]);
});

test("choosing among items that share a code counts the chosen one", async () => {
	const rig = await captureRig();
	await rig.scan("777");
	await rig.choose("Item P-2");
	expect([rig.lines(), rig.entries()]).toEqual([["#1 P-2 1"], []]);
});

test("an unknown item is saved only where the type allows it, and GS1 data under its GTIN", async () => {
	const lines = [];
	for (const allowUnknown of [true, false]) {
		const rig = await captureRig({ type: { allowUnknown } });
		await rig.scan("(01)08710000999885(10)K");
		await rig.save();
		lines.push(rig.lines());
	}
	expect(lines).toEqual([["#1 08710000999885 1 K"], []]);
});

test("a quantity counts packs, but a net weight is the weight", async () => {
	const rig = await captureRig();
	await rig.scan(CASE);
	await rig.pad("2");
	rig.type({ note: "!" });
	expect(rig.view().itemView.tally).toMatchObject({ added: "2 × 12 = 24", total: "24" });
	await rig.scan(`02${CASE}373`, "(01)09520123456788(3103)001250(30)4");
	expect(rig.lines()).toEqual([`#1 ${PASSATA} 60 !`, `#2 ${CHEESE} 1.25`]);
});

test("a type without those fields drops a label's lot and expiry, but not its quantity", async () => {
	const rig = await captureRig({ type: { fields: { qty: false, lot: false, expiry: false } } });
	await rig.scan(`${GS1}17280430306\u001d10K`, CHEESE, "2054321015005");
	expect(rig.lines()).toEqual([`#1 ${PASSATA} 6`, `#2 ${CHEESE} 1`, "#3 2054321 1"]);
});

test("a second label gives the read on screen its weight, and one before the item goes with it", async () => {
	const rig = await captureRig();
	await rig.scan("(10)K1", CHEESE, "(3103)002500(17)280430", "(00)952012345678912345");
	expect(rig.lines()).toEqual([`#1 ${CHEESE} 2.5 K1 2028-04-30`]);
	expect(rig.entries()).toEqual(["(00)952012345678912345: The label names no item"]);
});

test.each([
	["notes are joined once", {}, ["a", "b", "a"], [`#1 ${PASSATA} 3 a / b`]],
	[
		"a price replaces the earlier one",
		{ id: "priceChange" },
		["1,5", "", "2"],
		[`#1 ${PASSATA} 3 2.00`],
	],
	[
		"too much note starts a line",
		{},
		["a".repeat(197), "b"],
		[`#1 ${PASSATA} 1 ${"a".repeat(197)}`, `#2 ${PASSATA} 1 b`],
	],
	[
		"nothing merges without repeatAdds",
		{ repeatAdds: false },
		["", ""],
		[`#1 ${PASSATA} 1`, `#2 ${PASSATA} 1`],
	],
])("%s", async (_name, type, notes, lines) => {
	const rig = await captureRig({ type });
	for (const note of notes) {
		await rig.scan(PASSATA);
		rig.type({ note });
	}
	await rig.leave();
	expect(rig.lines()).toEqual(lines);
});

test("a merge past 99,999.999 starts a line, and a seq is never used twice", async () => {
	const rig = await captureRig();
	rig.type({ qty: "99999" });
	await rig.scan(PASSATA, PASSATA, PASSATA, CRACKERS);
	await rig.undo();
	await rig.launch();
	await rig.scan(CRACKERS);
	expect(rig.lines()).toEqual([`#1 ${PASSATA} 99999`, `#2 ${PASSATA} 2`, `#4 ${CRACKERS} 1`]);
});

test("undo takes back a refused read, not the good one before it", async () => {
	const rig = await captureRig();
	await rig.scan(PASSATA, "5901111222335");
	await rig.undo();
	expect([rig.lines(), rig.entries()]).toEqual([[`#1 ${PASSATA} 1`], []]);
});

test.each([
	["abc", "ABC"],
	["Xy", "Xy"],
	["xY", "other"],
	["0049000006346", "04963406"],
	[" ]E00036000291452# ", "036000291452"],
	["555", "555"],
])("%j is the item %s", async (text, code) => {
	const items = [
		...["ABC", "Xy", "04963406", "036000291452", "555"].map((own) => wireItem(own)),
		wireItem("other", { altCodes: ["xY", "555"] }),
	];
	const rig = await captureRig({ items, scannerSuffix: "#" });
	await rig.scan(text);
	expect(rig.lines()).toEqual([`#1 ${code} 1`]);
});

test("reads that are too long, or come while capture is blocked, are listed", async () => {
	const rig = await captureRig();
	await rig.scan("1".repeat(4097));
	rig.rules.blocked = "Licence expired";
	await rig.scan(PASSATA);
	expect([rig.lines(), rig.entries()]).toEqual([
		[],
		[expect.stringContaining("more than 4,096 characters"), `${PASSATA}: Licence expired`],
	]);
});

test.each([
	[`020${PASSATA}370100`, 100],
	[`020${PASSATA}371371`, 1371],
	[`${GS1}302100`, 2100],
])("the count that ends %s is a count", async (label, count) => {
	const rig = await captureRig();
	await rig.scan(label);
	expect(rig.lines()).toEqual([`#1 ${PASSATA} ${count}`]);
});

test.each([
	["a count that ran on", `020${PASSATA}371210AB`, {}],
	["a count inside the lot", `020${PASSATA}10AB3712`, {}],
	["such a count in a type without quantity", `020${PASSATA}371210AB`, { qty: false }],
])("after %s, Save line asks for the quantity and never counts 1", async (_name, label, fields) => {
	const rig = await captureRig({ type: { fields } });
	await rig.scan(label);
	await rig.save();
	expect([rig.lines(), rig.view().fields[0], rig.view().padTarget]).toEqual([[], "qty", "qty"]);
	await rig.pad("12");
	expect(rig.stored.lines()).toMatchObject([{ qty: 12_000 }]);
});

test("a serial number counts once in a session, over a restart, unless it is undone or confirmed", async () => {
	const rig = await captureRig();
	const [first, second] = [`(01)0${PASSATA}(21)S1`, `(01)0${PASSATA}(21)S2`];
	await rig.scan(first, second);
	await rig.undo();
	await rig.launch();
	await rig.scan(second, first);
	expect([rig.lines(), rig.view().question.text]).toEqual([
		[`#1 ${PASSATA} 2`],
		"Serial number S1 is already counted.",
	]);
	await rig.save();
	expect(rig.lines()).toEqual([`#1 ${PASSATA} 3`]);
});

test("a change that storage refuses is said to be so, and Save line tries it again", async () => {
	const rig = await captureRig();
	await rig.scan(PASSATA);
	rig.faults.killAt = 0;
	await rig.pad("5");
	await rig.wait(1000);
	expect(rig.view()).toMatchObject({
		errors: { qty: "Not saved: No space left on device" },
		itemView: { tally: { total: "1" } },
	});
	await rig.undo();
	expect([rig.view().problem, rig.view().texts.qty]).toEqual([
		"Not saved: No space left on device",
		"5",
	]);
	rig.faults.heal();
	await rig.save();
	await rig.launch();
	expect([rig.lines(), rig.entries()]).toEqual([[`#1 ${PASSATA} 5`], []]);
});

test("after a kill at any write, exactly the reads that sounded as saved are in the lines", async () => {
	const codes = [PASSATA, CRACKERS, "8710000999885", PASSATA, "5901111222335", CRACKERS];
	for (let write = 0; write < 10; write++) {
		const rig = await captureRig();
		rig.faults.killAt = rig.faults.operations + write;
		await rig.scan(...codes);
		const sounded = rig.signals.filter((signal) => signal === "saved").length;
		await rig.launch();
		expect(rig.stored.lines().reduce((sum, { qty }) => sum + qty / 1000, 0)).toBe(sounded);
	}
});

test.each([
	["a case's code", CASE, 12],
	["part of a case's code", "222331", 12],
	["part of both codes", "90111122233", 1],
	["a label", `(01)0${PASSATA}(30)7`, 7],
	["its name", "pass", 1],
])("an item that was found by %s counts what that stands for", async (_name, query, qty) => {
	const rig = await captureRig();
	await rig.scan(PASSATA);
	const { item } = rig.view().itemView;
	await rig.undo();
	await rig.flow.pick(item, query);
	expect(rig.lines()).toEqual([`#2 ${PASSATA} ${qty}`]);
});

test("a lot that ran on past a lot's length is not saved until it is mended", async () => {
	const rig = await captureRig();
	await rig.scan(`${GS1}10${"L".repeat(20)}21SERIAL17280430`);
	await rig.save();
	expect([rig.lines(), rig.view().errors]).toEqual([
		[],
		{ lot: "Lot can have at most 30 characters, not 36" },
	]);
	rig.type({ lot: "L" });
	await rig.save();
	expect(rig.lines()).toEqual([`#1 ${PASSATA} 1 L`]);
});

test("a session of 50,000 lines takes no new one, but still merges, and reopens whole", async () => {
	const rig = await captureRig();
	await rig.scan(PASSATA);
	const [first] = rig.stored.lines();
	for (let seq = 2; seq <= 50_000; seq += 100) {
		const seqs = Array.from({ length: Math.min(100, 50_001 - seq) }, (_, at) => seq + at);
		await rig.stored.commit(
			seqs.map((key) => ({ kind: "line", key, value: { ...first, seq: key, lot: `${key}` } })),
		);
	}
	await rig.scan(CRACKERS, PASSATA);
	await rig.launch();
	expect([rig.stored.lineCount, rig.lines()[0], rig.entries()]).toEqual([
		50_000,
		`#1 ${PASSATA} 2`,
		[expect.stringContaining("A session holds 50,000 lines")],
	]);
});

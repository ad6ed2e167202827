import { captureRig, CASE, CHEESE, CRACKERS, PASSATA } from "@/testing/captureRig";
import { wireItem } from "@/testing/catalogueServer";

const GS1 = `010${PASSATA}`;

test("a read is in storage before its sound", async () => {
	const rig = await captureRig();
	rig.signals.push = (signal) =>
		expect([signal, [...rig.keyValues.values.values()].join()]).toEqual([
			"saved",
			expect.stringContaining(PASSATA),
		]);
	await rig.scan(PASSATA);
	expect(rig.view()).toMatchObject({ problem: null, card: { added: "+1", lineTotal: "1" } });
	expect.assertions(2);
});

test("a write that fails says so and counts nothing", async () => {
	const rig = await captureRig();
	await rig.scan(PASSATA);
	rig.faults.killAt = 0;
	await rig.scan(CRACKERS);
	expect(rig.view()).toMatchObject({
		problem: "Not saved: No space left on device",
		card: { lineTotal: null },
	});
	expect(rig.signals).toEqual(["saved", "problem"]);
	await rig.scan(PASSATA);
	rig.faults.heal();
	await rig.flow.undo();
	await rig.launch();
	expect([rig.lines(), rig.misses()]).toEqual([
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
	["a count past the limit", `020${PASSATA}3799999999`, "The label's quantity is too large", {}],
	[
		"a label that contradicts the typed quantity",
		"2012345015005",
		"The label gives a quantity of 1.5",
		{ qty: "5" },
	],
])("%s waits, and is listed after a kill", async (_name, code, why, typed) => {
	const rig = await captureRig();
	rig.type(typed);
	await rig.scan(code);
	expect([rig.view().waiting, rig.sheet.settledMissCount]).toEqual([
		expect.stringContaining(why),
		0,
	]);
	await rig.launch();
	expect([rig.lines(), rig.misses(), rig.signals]).toEqual([
		[],
		[expect.stringContaining(why)],
		["waiting", "problem"],
	]);
});

test("a typed weight settles a kg item at the next read", async () => {
	const rig = await captureRig();
	await rig.scan(CHEESE);
	await rig.flow.saveLine();
	expect(rig.lines()).toEqual([]);
	rig.type({ qty: "0,25" });
	await rig.scan(PASSATA);
	expect([rig.lines(), rig.misses()]).toEqual([[`#1 ${CHEESE} 0.25`, `#2 ${PASSATA} 1`], []]);
});

test("choosing among items that share a code counts the chosen one", async () => {
	const rig = await captureRig();
	await rig.scan("777");
	await rig.flow.choose(rig.view().card.choices.find(({ code }) => code === "P-2"));
	expect([rig.lines(), rig.misses()]).toEqual([["#1 P-2 1"], []]);
});

test("an unknown item is saved only where the type allows it, and GS1 data under its GTIN", async () => {
	const lines = [];
	for (const allowUnknown of [true, false]) {
		const rig = await captureRig({ type: { allowUnknown } });
		await rig.scan("(01)08710000999885(10)K");
		await rig.flow.saveLine();
		lines.push(rig.lines());
	}
	expect(lines).toEqual([["#1 08710000999885 1 K"], []]);
});

test("a quantity counts packs, but a net weight is the weight", async () => {
	const rig = await captureRig();
	await rig.scan(CASE);
	rig.type({ qty: "2" });
	await rig.flow.pressKey("note", "!");
	expect(rig.view().card).toMatchObject({
		added: "2 × 12 = 24",
		lineTotal: "24",
		isChanging: true,
	});
	await rig.scan(`02${CASE}373`, "(01)09520123456788(3103)001250(30)4");
	expect(rig.lines()).toEqual([`#1 ${PASSATA} 60 !`, `#2 ${CHEESE} 1.25`]);
});

test("5 × goes with the next read only, and leaves the read on screen as it was", async () => {
	const rig = await captureRig();
	await rig.scan(PASSATA);
	void rig.flow.pressKey("qty", "5");
	void rig.flow.times();
	await rig.scan(CRACKERS);
	void rig.flow.pressKey("qty", "3");
	void rig.flow.times();
	await rig.scan("5901111222335", PASSATA);
	expect(rig.lines()).toEqual([`#1 ${PASSATA} 2`, `#2 ${CRACKERS} 5`]);
	expect(rig.misses()).toEqual([
		"3 × 5901111222335: Invalid code, scan again: its check digit is wrong",
	]);
});

test("an invalid field is neither applied nor dropped in silence", async () => {
	const rig = await captureRig();
	await rig.scan(PASSATA);
	rig.type({ qty: "12", expiry: "31.2.27" });
	await rig.flow.saveLine();
	expect([rig.lines(), rig.view().errors]).toEqual([
		[`#1 ${PASSATA} 1`],
		{ expiry: expect.stringContaining("real date") },
	]);
	await rig.scan(CRACKERS);
	expect(rig.lines()).toEqual([`#1 ${PASSATA} 12`, `#2 ${CRACKERS} 1`]);
	expect(rig.misses()).toEqual([
		expect.stringContaining("A change was not applied. Expiry must be"),
	]);
	expect([rig.view().problem, rig.signals]).toEqual([
		expect.stringContaining("Passata"),
		["saved", "problem", "problem", "saved"],
	]);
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
	expect(rig.misses()).toEqual(["(00)952012345678912345: The label names no item"]);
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
	await rig.flow.leave();
	expect(rig.lines()).toEqual(lines);
});

test("a merge past 99,999.999 starts a line, and a seq is never used twice", async () => {
	const rig = await captureRig();
	rig.type({ qty: "99999" });
	await rig.scan(PASSATA, PASSATA, PASSATA, CRACKERS);
	await rig.flow.undo();
	await rig.launch();
	await rig.scan(CRACKERS);
	expect(rig.lines()).toEqual([`#1 ${PASSATA} 99999`, `#2 ${PASSATA} 2`, `#4 ${CRACKERS} 1`]);
});

test("undo takes back a refused read, not the good one before it", async () => {
	const rig = await captureRig();
	await rig.scan(PASSATA, "5901111222335");
	await rig.flow.undo();
	expect([rig.lines(), rig.misses()]).toEqual([[`#1 ${PASSATA} 1`], []]);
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
	expect([rig.lines(), rig.misses()]).toEqual([
		[],
		[expect.stringContaining("more than 4,096 characters"), `${PASSATA}: Licence expired`],
	]);
});

test("10,000 lines reopen in order, from values that suit AsyncStorage, and a damaged one is reported", async () => {
	const rig = await captureRig({ type: { repeatAdds: false } });
	await rig.scan(...Array(10_000).fill(PASSATA));
	await rig.launch();
	expect(rig.sheet.lines().map(({ seq }) => seq)).toEqual(
		Array.from({ length: 10_000 }, (_, at) => at + 1),
	);
	const buckets = [...rig.keyValues.values].filter(([key]) => key.startsWith("log:"));
	expect(buckets.filter(([, value]) => value.length <= 1024 || value.length > 8000)).toEqual([]);

	rig.keyValues.values.set(buckets[3][0], '{"format":1,"val');
	await rig.launch();
	expect(rig.misses()).toEqual([expect.stringContaining("1 stored part can't be read")]);
	expect(rig.sheet.lineCount).toBeGreaterThan(9900);
});

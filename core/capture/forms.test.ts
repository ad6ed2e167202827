import { captureRig, CRACKERS, ITEMS, PASSATA } from "@/testing/captureRig";
import { wireItem } from "@/testing/catalogueServer";

jest.useFakeTimers();

const rigWith = (codes, options = {}) =>
	captureRig({
		items: [...ITEMS, ...codes.map((code) => (code.code ? code : wireItem(code)))],
		...options,
	});
const asked = (rig) => rig.view().question?.text;
const BOLT = wireItem("BOLT-M8", { description: "Bolt M8" });
const GRAPES = wireItem("4712", { unit: "kg" });

test.each([
	["9788417751813", "978841775181300001"],
	["9788417751813", "9788417751813 51299"],
	["9770317847001", "977031784700103"],
	["761941349190", "76194134919000211"],
	["012345678905", "01234567890500211"],
	["0123456789012", "012345678901200211"],
	["8074477762", "9788074477768"],
	["8074477762", "(01)09788074477768"],
	["8074477762", "978807447776890000"],
	["080442957X", "9780804429573"],
	["0-8044-2957-x", "9780804429573"],
	["932633390", "9780932633392"],
	["9780804429573", "0-8044-2957-X"],
	["978-0-932633-39-2", "9780932633392"],
	["978-0-932633-39-2", "978-0932633392"],
	["0 36000 29145 2", "0036000291452"],
	["9780932633392", "978‑0‑932633‑39‑2"],
	["8001234567895", "8 001234 567895"],
	["123-456-78901", "12345678901"],
	["12345678901", "123-456-78901"],
	["426326", "٤٢٦٣٢٦"],
	["426326", "۴۲۶۳۲۶"],
	["４９０１２３４５６７８９４", "4901234567894"],
	["٤٢٦", "٤٢٦"],
	["04753127", "-04753127"],
	["4753127", "-04753127"],
	["04753127", "PZN -4753127"],
	["034567899", "10YXQV"],
	["34567899", "10yxqv"],
	["041234562", "A041234562"],
	["A041234562", "17BD42"],
])("a catalogue's %s counts at once when read as %s", async (listed, read) => {
	const rig = await rigWith([listed]);
	await rig.scan(read);
	expect([rig.lines(), rig.signals]).toEqual([[`#1 ${listed} 1`], ["saved"]]);
});

test.each([
	["a wrong check digit before an add-on", "09788417751813", "978841775181300001"],
	["a wrong ISBN-10", "9788074477768", "8074477763"],
	["a book whose ISBN-10 ends in an EAN-8", "20004095", "9780020004097"],
	["a book that has no ISBN-10", "8074477762", "9798074477767"],
	["another grouping of a shop's own code", "1234-5679", "123-45679"],
	["a short code with a hyphen", "123456", "123-456"],
	["a wrong PZN", "04753128", "-04753128"],
	["a wrong Code 32", "041234563", "A041234563"],
	["a pharmacy number with more zeros", "0000034567899", "10YXQV"],
])("%s matches nothing", async (_name, listed, read) => {
	const rig = await rigWith([listed]);
	await rig.scan(read);
	expect([rig.lines(), rig.view().itemView?.item ?? null]).toEqual([[], null]);
});

test("an exact code beats a printed one, and a typed GTIN with spaces is that GTIN", async () => {
	const rig = await rigWith(["1234-5670", "12345670"]);
	await rig.scan("12345670", "1234-5670", "8 710000 999885");
	await rig.save();
	await rig.scan("5 901111 222335");
	expect(rig.lines()).toEqual(["#1 12345670 1", "#2 1234-5670 1", "#3 8710000999885 1"]);
	expect(rig.view().problem).toContain("Invalid code");
});

test("other scripts' digits are digits in every number field", async () => {
	const rig = await captureRig({ type: { id: "priceChange" } });
	await rig.scan(PASSATA);
	rig.type({ qty: "۱٫۵", expiry: "３１.３.２９", note: "٢٫٤٩" });
	await rig.save();
	expect(rig.lines()).toEqual([`#1 ${PASSATA} 1.5 2029-03-31 2.49`]);
});

describe.each([
	["no check digit", "12345678901", "123456789012", "1", "without the check digit"],
	["no check digit, padded", "0004900001234", "049000012347", "1", "without the check digit"],
	["no check digit, EAN-8", "9638507", "96385074", "1", "without the check digit"],
	["a bare item number", GRAPES, "2104712012509", "1.25", "without its prefix"],
	["two more digits", "761941349190", "76194134919003", "1", "Two more digits"],
	["a PZN that is also an EAN-8", "04753162", "-04753162", "1", "pharmacy number"],
	["a French layout", "5000112637922", '(ààà&&é-"èçéé', "1", "keyboard layout"],
	["Apple's French layout", "5000112637922", '(ààà&&é§"èçéé', "1", "keyboard layout"],
	["a German layout", "XY-12", "XZß12", "1", "keyboard layout"],
	["a Russian layout", BOLT, "ИЩДЕ-Ь8", "1", "keyboard layout"],
])("%s", (_name, listed, read, qty, reason) => {
	const code = listed.code ?? listed;

	test("is offered, and after a yes counts at once, also after a restart", async () => {
		const rig = await rigWith([listed]);
		await rig.scan(read);
		expect([rig.lines(), rig.signals]).toEqual([[], ["waiting"]]);
		expect(asked(rig)).toMatch(new RegExp(`^Is this .+\\? .*${reason}`));
		await rig.save();
		expect(rig.lines()).toEqual([`#1 ${code} ${qty}`]);
		await rig.launch();
		await rig.scan(read);
		expect(rig.lines()).toEqual([`#1 ${code} ${qty * 2}`]);
	});

	test("is offered again once the yes is undone, and is listed if it is passed by", async () => {
		const rig = await rigWith([listed]);
		await rig.scan(read);
		await rig.choose("Yes");
		expect(rig.lines()).toHaveLength(1);
		await rig.undo();
		await rig.scan(read);
		expect([rig.lines(), rig.entries().length, rig.view().cardKind]).toEqual([[], 2, "waiting"]);
	});
});

test("a yes holds for that item alone", async () => {
	const rig = await rigWith(["12345678901", "03600029145"]);
	await rig.scan("123456789012");
	await rig.save();
	await rig.scan("036000291452");
	expect([rig.lines(), rig.view().cardKind]).toEqual([["#1 12345678901 1"], "waiting"]);
});

test("a no makes the read an unknown item, which then is not offered again, or an invalid one", async () => {
	const rig = await rigWith(["12345678901", "761941349190"]);
	await rig.scan("123456789012");
	await rig.pad("3");
	await rig.choose("No");
	expect(asked(rig)).toBe("Item not in catalogue.");
	await rig.save();
	await rig.scan("123456789012", "76194134919003");
	await rig.choose("No");
	expect(rig.lines()).toEqual(["#1 123456789012 4"]);
	expect(rig.entries()).toEqual([expect.stringContaining("76194134919003: Invalid code")]);
});

test("a keyboard layout holds for all items, their lots too, until the scanner is set right", async () => {
	const rig = await rigWith(["XY-12", "AY1", "AZ1"]);
	await rig.scan("XZß12");
	await rig.save();
	await rig.scan("AZ1", `+C1010${PASSATA}10ZßY`, "XY-12");
	await rig.flow.read({ text: "AZ1", source: "manual" });
	expect(rig.lines()).toEqual(["#1 XY-12 2", "#2 AY1 1", `#3 ${PASSATA} 1 Y-Z`, "#4 AZ1 1"]);
});

test("a misread under an agreed layout is invalid, and the camera has no layout", async () => {
	const rig = await rigWith([BOLT]);
	await rig.scan('(çà&&&&ééé""\'');
	await rig.save();
	await rig.scan('(çà&&&&ééé""(');
	expect(rig.view().problem).toContain("Invalid code");
	await rig.flow.read({ text: "ИЩДЕ-Ь8", source: "camera" });
	expect(asked(rig)).toBe("Item not in catalogue.");
});

describe("an unlisted case code", () => {
	const CASE = "14005555666773";

	test("asks for the pieces each time, and Save line alone counts nothing", async () => {
		const rig = await captureRig();
		await rig.scan(CASE);
		await rig.save();
		expect([rig.lines(), asked(rig)]).toEqual([
			[],
			"This seems to be a case of Crackers. Type the number of pieces.",
		]);
		await rig.pad("24");
		await rig.scan(`(02)${CASE}(37)5`);
		expect([rig.lines(), rig.view().cardKind]).toEqual([[`#1 ${CRACKERS} 24`], "waiting"]);
	});

	test("does not take a number that was typed before it for pieces", async () => {
		const rig = await captureRig();
		await rig.pad("5×");
		await rig.scan(CASE);
		expect([rig.lines(), asked(rig)]).toEqual([[], "Use 5 for Crackers?"]);
		await rig.choose("No");
		await rig.pad("60");
		expect(rig.lines()).toEqual([`#1 ${CRACKERS} 60`]);
	});

	test("is only offered in a type without a quantity", async () => {
		const rig = await captureRig({ type: { fields: { qty: false } } });
		await rig.scan(CASE);
		await rig.choose("Yes");
		expect(rig.lines()).toEqual([`#1 ${CRACKERS} 1`]);
	});
});

test("a scale rule takes the value digits that are left, and says so when there are too few", async () => {
	const weightRules = [
		{ prefixes: ["23"], itemDigits: 6, valueKind: "weight" },
		{ prefixes: ["24"], itemDigits: 6, valueDigits: 5, valueKind: "weight" },
	];
	const items = ["23445566", "24445566"].map((code) => wireItem(code, { unit: "kg" }));
	const rig = await captureRig({ items, weightRules });
	await rig.scan("2344556615003", "2444556615000");
	expect(rig.lines()).toEqual(["#1 23445566 1.5"]);
	expect(rig.view().problem).toContain(
		"The scale rule for prefix 24 can't be used: its 6 item and 5 value digits don't fit into 10",
	);
});

test("an item without a price or stock is counted, but not by a label that gives a price", async () => {
	const items = [
		wireItem("2012345", { unit: "kg", salePrice: null, stock: null }),
		{ code: PASSATA },
	];
	const rig = await captureRig({ items, weightRules: [{ valueKind: "price" }] });
	await rig.scan(PASSATA, "2012345015005");
	expect(rig.lines()).toEqual([`#1 ${PASSATA} 1`]);
	expect(JSON.stringify(rig.view())).toContain("the item has no sale price");
});

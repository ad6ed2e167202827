import { csvOf } from "@/contract/csv";
import { captureRig } from "@/testing/captureRig";
import { wireItem } from "@/testing/catalogueServer";
import { MAX_LINES } from "./machine/placement";

jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick", "performance"] });

test("a session takes 50,000 lines with typed quantities, opens again whole, and refuses one more", async () => {
	const description = "Chocolate digestive biscuits, milk, twin pack 2 × 266 g";
	const items = Array.from({ length: 50_001 }, (_, at) => wireItem(`ITEM-${at}`, { description }));
	const rig = await captureRig({ items });
	const quantityAt = (at) => 2 + (at % 8);
	for (let at = 0; at < MAX_LINES; at++) {
		await rig.scan(items[at].code);
		await rig.pad(String(quantityAt(at)));
	}
	await rig.save();
	// Android's AsyncStorage is given room by plugins/withHandheldSetup.js.
	expect(rig.keyValues.size()).toBeLessThan(16e6);
	await rig.launch();
	const rows = Buffer.from(csvOf(rig.stored.lines())).toString().trim().split("\r\n").slice(1);
	const wrong = rows.filter(
		(row, at) => !row.startsWith(`${at + 1};ITEM-${at};${quantityAt(at)}.000;`),
	);
	expect([rows.length, wrong, rig.entries()]).toEqual([50_000, [], []]);
	await rig.scan("ITEM-0", "ITEM-50000");
	expect([rig.stored.lineCount, rig.signals.slice(-2), rig.view().question.text]).toEqual([
		50_000,
		["saved", "problem"],
		expect.stringContaining("50,000 lines"),
	]);
}, 240_000);

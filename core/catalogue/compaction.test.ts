import {
	cataloguePorts,
	catalogueWith,
	descriptions,
	numbered,
	pagesOf,
	portsHolding,
	wireItem,
} from "@/testing/catalogueServer";
import format1 from "@/testing/format1Catalogue.json";
import { Catalogue } from "./catalogue";

test("disk use and the count of files stay level over 300 deltas", async () => {
	const ports = cataloguePorts();
	const items = numbered(2000);
	const catalogue = await catalogueWith(items, ports);
	const bytes = () =>
		[...ports.files.contents.values()].reduce((sum, file) => sum + file.length, 0);
	const atFirst = bytes();
	for (let delta = 0; delta < 300; delta++) {
		const from = (delta * 20) % 2000;
		await catalogue.refresh("acme", pagesOf(items.slice(from, from + 20), { version: delta + 2 }));
		await catalogue.compact();
		expect(bytes()).toBeLessThan(atFirst * 1.3);
		expect(ports.files.contents.size).toBeLessThanOrEqual(20);
	}
});

describe("while a compaction is under way", () => {
	async function heldCompaction() {
		const ports = cataloguePorts();
		const catalogue = await catalogueWith(numbered(9000), ports);
		await catalogue.refresh("acme", pagesOf(numbered(3000), { version: 2 }));
		const { readRange } = ports.files;
		let compaction;
		const goOn = await new Promise((held) => {
			ports.files.readRange = async (...range) => {
				ports.files.readRange = readRange;
				await new Promise(held);
				// A read of a file that has been removed may give anything.
				return readRange(...range).catch(() => new Uint8Array());
			};
			compaction = catalogue.compact();
		});
		return { ports, catalogue, finish: () => (goOn(), compaction) };
	}

	test("a delta applies at once, and outlasts it", async () => {
		const { ports, catalogue, finish } = await heldCompaction();
		const items = [wireItem("C1", { description: "New" })];
		await catalogue.refresh("acme", pagesOf(items, { version: 3, removed: ["C2"] }));
		await finish();
		const reopened = await Catalogue.open(ports);
		expect(reopened.info()).toMatchObject({
			version: 3,
			segments: [{ rowCount: 9000 }, { rowCount: 2 }],
		});
		expect(
			await Promise.all(["C1", "C2", "C8999"].map((code) => descriptions(reopened, code))),
		).toEqual([["New"], [], ["Item C8999"]]);
	});

	test("it builds the search index too, so that no search waits for one afterwards", async () => {
		const { ports, catalogue, finish } = await heldCompaction();
		await finish();
		const write = jest.spyOn(ports.files, "write");
		expect(await catalogue.search({ query: "item c8999", limit: 5 })).toHaveLength(1);
		expect(write).not.toHaveBeenCalled();
	});

	test("a full download ends it, and is not taken for damage", async () => {
		const { ports, catalogue, finish } = await heldCompaction();
		await catalogue.refresh("acme", pagesOf(numbered(1), { version: 3, full: true }));
		await expect(finish()).rejects.toThrow("no longer in use");
		expect(catalogue.info()).toMatchObject({ damaged: false, segments: [{ rowCount: 1 }] });
		expect(ports.files.contents.size).toBe(2);
	});

	test("a wipe ends it, and nothing is left", async () => {
		const { ports, catalogue, finish } = await heldCompaction();
		await catalogue.wipe();
		await expect(finish()).rejects.toThrow("no longer in use");
		expect([(await Catalogue.open(ports)).info(), ports.files.contents.size]).toEqual([null, 0]);
	});
});

test("a catalogue in format 1 works at once, and is written anew with no download", async () => {
	const ports = await portsHolding(format1);
	const catalogue = await Catalogue.open(ports);
	const found = () =>
		Promise.all(
			["978-0-932633-39-2", "9780932633392"].map((code) => descriptions(catalogue, code)),
		);
	expect(await found()).toEqual([["Book"], []]);
	expect(await catalogue.search({ query: "boo 2633", limit: 5 })).toHaveLength(1);
	await catalogue.compact();
	expect([...ports.files.contents.keys()]).toEqual(["catalogue/2/0.json", "catalogue/2/index.bin"]);
	expect(await catalogue.search({ query: "boo 2633", limit: 5 })).toHaveLength(1);
	expect(await found()).toEqual([["Book"], ["Book"]]);
	await catalogue.refresh("acme", pagesOf([], { version: 2, removed: ["978-0-932633-39-2"] }));
	expect(await found()).toEqual([[], []]);
});

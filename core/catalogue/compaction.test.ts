import {
	cataloguePorts,
	catalogueWith,
	descriptions,
	numbered,
	pagesOf,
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

test("a catalogue in format 1 works at once, and is written anew with no download", async () => {
	const ports = cataloguePorts();
	for (const [key, value] of Object.entries(format1.values)) await ports.keyValues.set(key, value);
	for (const [path, base64] of Object.entries(format1.files))
		await ports.files.write(path, Buffer.from(base64, "base64"));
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

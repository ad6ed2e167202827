import { cataloguePorts, catalogueWith, pagesOf, wireItem } from "@/testing/catalogueServer";
import { Faults } from "@/testing/memoryStores";
import { Catalogue } from "./catalogue";
import { CatalogueDamagedError } from "./types";

const itemsCalled = (description, count) =>
	Array.from({ length: count }, (_, at) =>
		wireItem(`${1000 + at}`, { description, altCodes: [`A${at}`] }),
	);

async function sample(catalogue) {
	const found = [];
	for (const code of ["1000", "A1", "1002", "3099"]) found.push(await catalogue.lookUp(code));
	const search = (query) => catalogue.search({ query, limit: 5 });
	found.push(
		await search("3098"),
		[...(await search("new")), ...(await search("old 3098"))].reverse(),
	);
	return found.map((items) => items[0]?.description ?? "none").join(" ");
}

describe.each(["killAt", "failAt"])("%s every operation", (cut) => {
	test.each([
		["a full load", { full: true }, "new new new new new new"],
		["a delta and its compaction", { removed: ["1002"] }, "new new none new new new"],
	])("%s, resumed and then indexed, reopens whole", async (_name, fields, whenNew) => {
		const items = itemsCalled("new", 2100).filter((item) => !fields.removed?.includes(item.code));
		const source = pagesOf(items, { version: 2, ...fields });
		const failing = (since, page) =>
			page === 3 ? Promise.reject(new Error("Busy")) : source(since, page);
		const outcomes = new Set();
		for (let step = 0, finished = false; !finished; step++) {
			const faults = new Faults();
			const ports = cataloguePorts(faults);
			const catalogue = await catalogueWith(itemsCalled("old", 2100), ports);
			faults[cut] = faults.operations + step;
			for (const job of [
				() => sample(catalogue),
				() => catalogue.refresh("acme", failing),
				() => catalogue.refresh("acme", source),
				() => catalogue.compact(),
				() => sample(catalogue),
			])
				await job().catch(() => undefined);
			finished = faults.operations <= faults[cut];
			faults.heal();

			const reopened = await Catalogue.open(ports);
			const { version, damaged } = reopened.info();
			expect([await sample(reopened), damaged]).toEqual([
				version === 1 ? "old old old old old old" : whenNew,
				false,
			]);
			const asked = jest.fn(source);
			await reopened.refresh("acme", asked);
			outcomes.add(`version ${version}, then ${asked.mock.calls.length} pages`);
			await reopened.compact();
			expect(await sample(reopened)).toBe(whenNew);
			expect(ports.files.contents.size).toBe(5 * reopened.info().segments.length);
		}
		expect([...outcomes].sort()).toEqual([
			"version 1, then 2 pages",
			"version 1, then 3 pages",
			"version 2, then 3 pages",
		]);
	});
});

test.each([
	["fails", () => Promise.reject(new Error("Busy"))],
	["gives wrong bytes", async (_path, _offset, length) => new Uint8Array(length)],
])("one read that %s loses no scan, and is no damage", async (_name, fault) => {
	const ports = cataloguePorts();
	await catalogueWith(itemsCalled("Tea", 3), ports);
	const { readRange } = ports.files;
	for (const bad of [0, 1, 2]) {
		let reads = 0;
		ports.files.readRange = (...range) => (reads++ === bad ? fault : readRange)(...range);
		const catalogue = await Catalogue.open(ports);
		expect([(await catalogue.lookUp("1000")).length, catalogue.info().damaged]).toEqual([1, false]);
	}
});

test("reads that go on failing say why, and cost no download", async () => {
	const ports = cataloguePorts();
	const catalogue = await catalogueWith(itemsCalled("Tea", 3), ports);
	const reads = jest
		.spyOn(ports.files, "readRange")
		.mockRejectedValue(new Error("Too many open files"));
	await expect(catalogue.lookUp("1000")).rejects.toThrow(
		"could not be read just now (Too many open files)",
	);
	reads.mockRestore();
	expect([(await catalogue.lookUp("1000")).length, catalogue.info().damaged]).toEqual([1, false]);
});

test("a damaged byte, a cut or a lost file gives the right answer or says so", async () => {
	const ports = cataloguePorts();
	const items = itemsCalled("Pâté", 20);
	await catalogueWith(items, ports);
	const manifest = ports.keyValues.values.get("catalogue");
	const answers = async () => {
		ports.keyValues.values.set("catalogue", manifest);
		const catalogue = await Catalogue.open(ports);
		const found = [await catalogue.search({ query: "pate", limit: 50 })];
		found.push(await catalogue.search({ query: "01", limit: 50 }));
		for (const item of items) found.push(await catalogue.lookUp(item.altCodes[0]));
		return JSON.stringify(found);
	};
	const right = await answers();
	const whole = [...ports.files.contents];
	for (const [path, bytes] of whole) {
		const damages = [undefined, new Uint8Array(bytes.length), bytes.slice(0, bytes.length >> 1)];
		bytes.forEach((byte, at) => damages.push(bytes.with(at, byte ^ (1 << (at % 8)))));
		let noticed = 0;
		for (const damaged of damages) {
			for (const file of whole) ports.files.contents.set(...file);
			if (damaged) ports.files.contents.set(path, damaged);
			else ports.files.contents.delete(path);
			const answer = await answers().catch((error) => error);
			if (answer instanceof CatalogueDamagedError) noticed++;
			else expect(answer).toBe(right);
		}
		// The search index is built anew. Of the rest, only the padding at the end of a file is never read.
		if (path.includes("search")) expect(noticed).toBe(0);
		else expect(noticed).toBeGreaterThan(damages.length - 8);
	}
});

test("a digit that changes on the disk while the app runs is noticed", async () => {
	let now = 0;
	const ports = { ...cataloguePorts(), clock: () => now };
	const catalogue = await catalogueWith(itemsCalled("Tea", 3), ports);
	await catalogue.lookUp("A0");
	const rows = ports.files.contents.get("catalogue/1/0.json");
	rows[rows.indexOf("1".charCodeAt(0))]++;
	now += 5000;
	await expect(catalogue.lookUp("A0")).rejects.toThrow("damaged");
});

test("after damage the next refresh downloads everything, over a restart too", async () => {
	const ports = cataloguePorts();
	const items = itemsCalled("Tea", 3);
	const catalogue = await catalogueWith(items, ports);
	catalogue.onDamage = jest.fn();
	ports.files.contents.delete("catalogue/1/0.json");
	await expect(catalogue.lookUp("1000")).rejects.toThrow("damaged");
	expect(catalogue.onDamage).toHaveBeenCalledTimes(1);
	await catalogue.compact();

	const reopened = await Catalogue.open(ports);
	const source = jest.fn(pagesOf(items));
	await reopened.refresh("acme", source);
	expect(source).toHaveBeenCalledWith(0, 1, undefined);
	expect([reopened.info().damaged, (await reopened.lookUp("1000")).length]).toEqual([false, 1]);
});

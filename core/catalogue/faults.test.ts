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
	found.push(await catalogue.search({ query: "3098", limit: 5 }));
	return found.map((items) => items[0]?.description ?? "none").join(" ");
}

describe.each(["killAt", "failAt"])("%s every operation", (cut) => {
	test.each([
		["a full load", { full: true }, "new new new new new"],
		["a delta and its compaction", { removed: ["1002"] }, "new new none new new"],
	])("%s reopens whole", async (_name, fields, whenNew) => {
		const items = itemsCalled("new", 2100).filter((item) => !fields.removed?.includes(item.code));
		const source = pagesOf(items, { version: 2, ...fields });
		const outcomes = new Set();
		for (let step = 0, finished = false; !finished; step++) {
			const faults = new Faults();
			const ports = cataloguePorts(faults);
			const catalogue = await catalogueWith(itemsCalled("old", 2100), ports);
			faults[cut] = faults.operations + step;
			await catalogue
				.refresh("acme", source)
				.then(() => catalogue.compact())
				.catch(() => undefined);
			finished = faults.operations <= faults[cut];
			faults.heal();

			const reopened = await Catalogue.open(ports);
			const { version } = reopened.info();
			expect(await sample(reopened)).toBe(version === 1 ? "old old old old old" : whenNew);
			outcomes.add(version);
			await reopened.refresh("acme", source);
			await reopened.compact();
			expect(await sample(reopened)).toBe(whenNew);
			expect(ports.files.contents.size).toBe(4);
		}
		expect([...outcomes]).toEqual([1, 2]);
	});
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
		for (const item of items) found.push(await catalogue.lookUp(item.altCodes[0]));
		return JSON.stringify(found);
	};
	const right = await answers();
	for (const [path, bytes] of [...ports.files.contents]) {
		const damages = [undefined, new Uint8Array(bytes.length), bytes.slice(0, bytes.length >> 1)];
		bytes.forEach((byte, at) => damages.push(bytes.with(at, byte ^ (1 << (at % 8)))));
		let noticed = 0;
		for (const damaged of damages) {
			ports.files.contents.set(path, damaged);
			const answer = await answers().catch((error) => error);
			if (answer instanceof CatalogueDamagedError) noticed++;
			else expect(answer).toBe(right);
		}
		// Only the padding at the end of a file is never read.
		expect(noticed).toBeGreaterThan(damages.length - 8);
		ports.files.contents.set(path, bytes);
	}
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
	expect(source).toHaveBeenCalledWith(0, 1);
	expect([reopened.info().damaged, (await reopened.lookUp("1000")).length]).toEqual([false, 1]);
});

import { BrowserRanges } from "./browserRanges";

test("files are read from memory as far as there is room, and anew once they have changed", async () => {
	const contents = { "a/1": 1, "b/1": 2 };
	const trips = [];
	const ranges = new BrowserRanges(async (path) => {
		const bytes = new Uint8Array(30e6).fill(contents[path]);
		return {
			size: bytes.length,
			arrayBuffer: async () => bytes.buffer,
			slice: (start, end) => (trips.push(path), new Blob([bytes.slice(start, end)])),
		};
	});
	/** The last bytes of the file, and whether a second read of them went to the file. */
	async function readTwice(path) {
		await ranges.read(path, 0, 1);
		await new Promise(setImmediate);
		trips.length = 0;
		return [[...(await ranges.read(path, 30e6 - 2, 8))], trips.length];
	}
	expect([await readTwice("a/1"), await readTwice("b/1")]).toEqual([
		[[1, 1], 0],
		[[2, 2], 1],
	]);
	ranges.closeUnder("a");
	contents["a/1"] = 3;
	expect(await readTwice("a/1")).toEqual([[3, 3], 0]);
});

test("a file that failed to open once is opened again", async () => {
	const open = jest
		.fn(async () => new Blob([Uint8Array.of(7)]))
		.mockRejectedValueOnce(new Error("Busy"));
	const ranges = new BrowserRanges(open);
	await expect(ranges.read("a", 0, 1)).rejects.toThrow("Busy");
	expect([...(await ranges.read("a", 0, 1))]).toEqual([7]);
});

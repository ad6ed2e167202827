import * as fc from "fast-check";
import { offAimOf } from "./aim";
import { readOf } from "./cameraCode";
import { createFrameJudge } from "./cameraFrames";

const RING = { centre: { x: 200, y: 100 }, radius: 50 };
const cornersOf = (...points) => points.map(([x, y]) => ({ x: 200 + x, y: 100 + y }));
const box = (top, height = 20) =>
	cornersOf([-60, top], [60, top], [60, top + height], [-60, top + height]);

test.each([
	["on the centre", box(-10), 0],
	["around the whole ring", box(-90, 180), 0],
	["with its corners the other way round", box(-10).reverse(), 0],
	["with an edge in the ring, and no corner", box(25), 0.5],
	["as a line", box(-25, 0), 0.5],
	["as a line beside the centre", cornersOf([100, 0], [200, 0], [200, 0], [100, 0]), 2],
	[
		"aslant, with the centre in its bounding box",
		cornersOf([-5, 130], [160, 6.25], [170, 20], [5, 140]),
		2.02,
	],
	["without corners", [], null],
])("a code's distance from the aim: %s", (_name, corners, expected) => {
	const offAim = offAimOf(corners, RING);
	expect(offAim && Number(offAim.toFixed(2))).toBe(expected);
});

test.each([
	["a partial ITF", { type: "itf14", data: "11222331" }, null],
	["a whole ITF", { type: "itf14", data: "18009990000013" }, { text: "18009990000013" }],
	["Android's raw value", { type: "qr", data: "null", raw: "A" }, { text: "A" }],
	["Android's missing value", { type: "qr", data: "null", raw: "null" }, null],
	["iOS's EAN-13", { type: "ean13", data: "036000291452" }, { text: "0036000291452" }],
	["EAN-8", { type: "ean8", data: "04252610" }, { text: "04252610", symbology: "ean8" }],
	["UPC-E", { type: "upc_e", data: "04252614" }, { text: "04252614", symbology: "upcE" }],
])("what the decoder reports: %s", (_name, code, expected) => {
	expect(readOf(code)).toEqual(expected && { ...expected, source: "camera" });
});

/**
 * The first read, and its frame. `A20` is code A, 20 below the centre of a ring of 50, and `A?` has
 * no corners. Capitals are in the catalogue.
 */
async function firstRead(frames: string[], frameMs = 100) {
	let now = 0;
	const judge = createFrameJudge({ isTrusted: async ({ text }) => text < "a", now: () => now });
	for (const [at, frame] of frames.entries()) {
		now = at * frameMs;
		for (const [data, ...place] of frame.split(" ").filter(Boolean)) {
			const below = Number(place.join(""));
			const cornerPoints = place[0] === "?" ? undefined : box(below || -10);
			const read = await judge({ type: "qr", data, cornerPoints }, RING);
			if (read) return `${read.text} in ${at + 1}`;
			now++;
		}
	}
	return null;
}

const times = (count, frame) => Array(count).fill(frame);

test.each([
	["a catalogue code on the centre counts at once", ["B30 A0"], "A in 1"],
	["one elsewhere in the ring counts in the next frame", ["A30", "A30"], "A in 2"],
	["one beside the ring never counts", times(20, "A51"), null],
	["another code needs two frames that agree", ["b0", "c0", "c0"], "c in 3"],
	["two labels in one frame are not two frames", ["a0 a30"], null],
	["a frame beside the ring is not one of the two", ["a60", "a0"], null],
	["the nearest of three counts", times(2, "C60 B30 A10"), "A in 2"],
	["a known neighbour does not beat an unknown aim", times(2, "B30 a0"), "a in 2"],
	["nor while the aimed code is missed now and then", ["B30 a0", "B30", "B30", "a0"], "a in 4"],
	["a nearer code that has left holds nothing up", ["a0", ...times(9, "B30")], "B in 9"],
	["without corners, even a catalogue code needs two frames", ["A?", "A?"], "A in 2"],
	["and no other code, aimed or not", times(20, "A? B200"), null],
	["nor another without corners", times(10, ["A?", "B?"]).flat(), null],
	["one without corners stops a neighbour at the ring's edge", times(20, "A? B40"), null],
	["but not a code that is well aimed", times(2, "A? B5"), "B in 2"],
])("%s", async (_name, frames, expected) => {
	expect(await firstRead(frames)).toBe(expected);
});

test("of any codes, in any order and at any frame rate, the nearest in the ring counts", async () => {
	const codes = fc.uniqueArray(fc.tuple(fc.constantFrom(..."ABCabc"), fc.nat(120)), {
		minLength: 1,
		comparator: (a, b) => a[0] === b[0] || a[1] === b[1],
	});
	const scenes = codes.chain((all) =>
		fc.array(fc.shuffledSubarray(all, { minLength: all.length }), { minLength: 9, maxLength: 9 }),
	);
	const property = fc.asyncProperty(
		scenes,
		fc.integer({ min: 16, max: 2000 }),
		async (scene, ms) => {
			const [[nearest, below]] = [...scene[0]].sort((a, b) => a[1] - b[1]);
			const frames = scene.map((frame) => frame.map((code) => code.join("")).join(" "));
			expect((await firstRead(frames, ms))?.[0]).toBe(below <= 50 ? nearest : undefined);
		},
	);
	await fc.assert(property, { seed: 1, numRuns: 2000 });
});

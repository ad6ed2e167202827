import { digits } from "@/bench/keys/episodes";
import { keySimulation } from "@/bench/keys/simulation";
import { withCheckDigit } from "@/core/codes/gtin";
import { wireItem } from "@/testing/catalogueServer";
import { seededRandom } from "@/testing/products";

jest.useFakeTimers({ now: Date.parse("2027-01-06T10:00:00Z") });

const random = seededRandom(7);
// As among real products, a quarter are UPC-As with a 0 before them, and a few are EAN-8s.
const bodies = [
	() => `0${digits(random, 11)}`,
	() => `3${digits(random, 11)}`,
	() => `8${digits(random, 11)}`,
	() => `4${digits(random, random(5) === 0 ? 6 : 11)}`,
];
const products = Array.from({ length: 2000 }, (_, at) =>
	wireItem(withCheckDigit(bodies[at % 4]()), { altCodes: at % 5 === 0 ? [`SKU-${at}`] : [] }),
);

test.each([
	["scanners of 1 to 150 ms a key", { episodes: 3000, seed: 1 }],
	[
		"short codes from scanners of up to 40 ms",
		{ episodes: 500, seed: 2, isShort: true, paceMs: [1, 40] },
	],
	[
		"short codes from slow scanners with a prefix",
		{ episodes: 500, seed: 3, isShort: true, paceMs: [40, 150], prefix: "#" },
	],
])(
	"%s are never silently wrong, and seldom wait",
	async (_name, plan) => {
		const simulate = await keySimulation(products, jest.advanceTimersByTime);
		const { episodes, waited, silentlyWrong, unanswerable } = await simulate(plan);
		expect([silentlyWrong, unanswerable]).toEqual([[], []]);
		expect(waited.length).toBeLessThanOrEqual(episodes / 1000);
	},
	120_000,
);

const SLOW_AND_SHORT = { episodes: 300, seed: 4, isShort: true, paceMs: [40, 150] };

test("without a prefix, a slow scanner's short codes are asked about", async () => {
	const simulate = await keySimulation(products, jest.advanceTimersByTime);
	const { silentlyWrong, unanswerable } = await simulate(SLOW_AND_SHORT);
	expect([silentlyWrong, unanswerable]).toEqual([[], []]);
});

test("the simulation does see a wrong line: its codes of two digits pass for typing", async () => {
	const withTwoDigits = products
		.slice(0, 90)
		.map((item, at) => ({ ...item, altCodes: [`${10 + at}`] }));
	const simulate = await keySimulation(withTwoDigits, jest.advanceTimersByTime);
	expect((await simulate(SLOW_AND_SHORT)).silentlyWrong.length).toBeGreaterThan(0);
});

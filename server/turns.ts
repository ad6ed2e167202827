import { setImmediate } from "node:timers/promises";
import pLimit from "p-limit";

/** Node accepts one connection in each turn of its loop, so one turn between long steps is not enough. */
const FREE_TURNS = 16;
const VALUES_PER_TURN = 2000;

const oneAtATime = pLimit(1);

/** Long work calls this before each of its steps. Those steps then queue, and short requests go between them. */
export function letOthersRun(): Promise<void> {
	return oneAtATime(async () => {
		for (let turn = 0; turn < FREE_TURNS; turn++) await setImmediate();
	});
}

/** Cuts a range up, and lets others run between its steps. */
export async function* stepsOf(
	[after, upTo]: [number, number],
	size: number,
): AsyncGenerator<[after: number, upTo: number]> {
	for (let start = after; start < upTo; start += size) {
		if (start > after) await letOthersRun();
		yield [start, Math.min(start + size, upTo)];
	}
}

/** For a job of a few microseconds on each of very many values. */
export async function forEachInTurns<T>(
	values: Iterable<T>,
	job: (value: T, index: number) => unknown,
): Promise<void> {
	let index = 0;
	for (const value of values) {
		job(value, index);
		if (++index % VALUES_PER_TURN === 0) await letOthersRun();
	}
}

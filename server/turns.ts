import { setImmediate } from "node:timers/promises";
import pLimit from "p-limit";

/** Node accepts one connection in each turn of its loop, so one turn between long steps is not enough. */
const FREE_TURNS = 16;

const oneAtATime = pLimit(1);

/** Long work calls this before each of its steps. Those steps then queue, and short requests go between them. */
export function letOthersRun(): Promise<void> {
	return oneAtATime(async () => {
		for (let turn = 0; turn < FREE_TURNS; turn++) await setImmediate();
	});
}

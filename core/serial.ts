import { handledElsewhere } from "./errors";

export type Serial = <T>(job: () => T | Promise<T>) => Promise<T>;

/** Runs jobs one at a time, in the order given. A job that fails holds up no later one. */
export function createSerial(): Serial {
	let last: Promise<unknown> = Promise.resolve();
	return (job) => {
		const result = last.then(job);
		last = result.catch(handledElsewhere);
		return result;
	};
}

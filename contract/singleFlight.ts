/** A call that comes while the job is under way gets that run's result, whatever its own arguments. */
export function singleFlight<Arguments extends unknown[], Result>(
	job: (...args: Arguments) => Promise<Result>,
): (...args: Arguments) => Promise<Result> {
	let underWay: Promise<Result> | null = null;
	return (...args) => (underWay ??= job(...args).finally(() => (underWay = null)));
}

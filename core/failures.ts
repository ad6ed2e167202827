import { messageOf, truncate } from "@/contract/wording";

export const MAX_FAILURES = 50;
const MAX_CAUSE_LENGTH = 200;

export interface Failure {
	/** The job that failed. */
	job: string;
	cause: string;
	lastAt: number;
	count: number;
}

let listener: ((job: string, cause: string) => void) | undefined;

export function setFailureListener(next: typeof listener): void {
	listener = next;
}

/** For the `catch` of a job that nobody waits for, and that the app can go on without. */
export function logFailureOf(job: string): (error: unknown) => void {
	return (error) => listener?.(job, messageOf(error));
}

/** The latest first. One that repeats keeps a single entry, so that it crowds out no other. */
export function withFailure(
	failures: readonly Failure[],
	failure: Failure,
	secrets: Iterable<string> = [],
): Failure[] {
	const told = [...secrets].reduce((text, secret) => text.replaceAll(secret, "…"), failure.cause);
	const cause = truncate(told, MAX_CAUSE_LENGTH);
	const same = failures.find((each) => each.job === failure.job && each.cause === cause);
	return [
		{ ...failure, cause, count: failure.count + (same?.count ?? 0) },
		...failures.filter((each) => each !== same),
	].slice(0, MAX_FAILURES);
}

import { MAX_FAILURES, withFailure } from "./failures";

const failure = (cause, lastAt = 0) => ({ job: "Job", cause, lastAt, count: 1 });

test("the log stays small, and a repeat crowds nothing out", () => {
	let log = [];
	for (let at = 0; at < 500; at++)
		log = withFailure(log, failure(at < 60 ? `cause ${at}` : "offline", at));
	expect([log.length, log[0], log[1].cause]).toEqual([
		MAX_FAILURES,
		{ ...failure("offline", 499), count: 440 },
		"cause 59",
	]);
});

test("no part of a secret is kept, also where the cause is cut short", () => {
	const token = "t0ken".repeat(100);
	expect(withFailure([], failure(`Bad token ${token} given`), [token])[0].cause).toBe(
		"Bad token … given",
	);
});

import { z } from "zod";
import { create } from "zustand";
import { handledElsewhere } from "@/core/errors";
import { type Failure, setFailureListener, withFailure } from "@/core/failures";
import { loadStored, READING_STORED_DATA, saveStored } from "@/core/stored";
import { clock } from "@/device/system";
import { useAccount } from "./account";
import { storage } from "./storage";

const KEY = "failures";

interface FailureLog {
	failures: Failure[];
	/** Stored data was set aside, and nobody has dismissed the notice of that. */
	hasNewDamage: boolean;
}

const storedSchema: z.ZodType<FailureLog> = z.object({
	failures: z.array(
		z.object({ job: z.string(), cause: z.string(), lastAt: z.int(), count: z.int() }),
	),
	hasNewDamage: z.boolean(),
});

export const useFailures = create<FailureLog>(() => ({ failures: [], hasNewDamage: false }));

/** Null until the stored log has been read. */
let saved: FailureLog | null = null;

/** A server's refusal may quote a token, also one that has since been replaced. */
const secrets = new Set<string>();
useAccount.subscribe(({ grant, settings }) => {
	for (const secret of [grant?.accessToken, grant?.refreshToken, settings?.device.pinHash])
		if (secret) secrets.add(secret);
});

/** What can't be stored now is stored by a later call. */
export function saveFailures(): void {
	const log = useFailures.getState();
	if (saved && saved !== log)
		saveStored(storage, KEY, log).then(() => (saved = log), handledElsewhere);
}

/** Comes before anything is read, since reading may fail too. */
export function collectFailures(): void {
	saved = null;
	setFailureListener((job, cause) => {
		useFailures.setState(({ failures, hasNewDamage }) => ({
			failures: withFailure(failures, { job, cause, lastAt: clock(), count: 1 }, secrets),
			hasNewDamage: hasNewDamage || job === READING_STORED_DATA,
		}));
		// A repeat may come with every read, and waits for the next check-in.
		if (useFailures.getState().failures[0].count === 1) saveFailures();
	});
}

export async function loadFailures(): Promise<void> {
	const stored = await loadStored(storage, KEY, (value) => storedSchema.parse(value));
	saved = stored ?? useFailures.getInitialState();
	if (stored)
		useFailures.setState(({ failures, hasNewDamage }) => ({
			failures: failures.reduceRight((all, each) => withFailure(all, each), stored.failures),
			hasNewDamage: hasNewDamage || stored.hasNewDamage,
		}));
	saveFailures();
}

export function dismissDamage(): void {
	useFailures.setState({ hasNewDamage: false });
	saveFailures();
}

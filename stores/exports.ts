import { create } from "zustand";
import { uploadHeldBecause } from "@/core/account/gates";
import { ExportQueue } from "@/core/exports/queue";
import { logFailureOf } from "@/core/failures";
import { clock, sha256, sleep } from "@/device/system";
import { api, presentOwner, useAccount } from "./account";
import { archive, tidyArchive } from "./archive";
import { sessions } from "./sessions";
import { catchUpStorage, storage } from "./storage";
import { pullSettingsUnasked, useSync } from "./sync";

/** Long enough to be seen, and to outlast a double tap. */
const RETRY_SHOWN_MS = 700;

/** The sessions whose Retry is under way. */
export const useRetries = create<readonly string[]>(() => []);

let queue: ExportQueue;
let isOpen = false;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

export async function openQueue(): Promise<void> {
	isOpen = true;
	queue = new ExportQueue({
		sessions,
		archive,
		storage,
		sha256,
		clock,
		server: api,
		pullSettings: pullSettingsUnasked,
		isOnline: () => useSync.getState().isOnline,
		heldBecause: (session) => uploadHeldBecause(session, useAccount.getState().settings),
	});
	// A run takes a file in any state.
	await queue.recover().catch(logFailureOf("Checking the queue at launch"));
}

export function closeQueue(): void {
	isOpen = false;
	clearTimeout(retryTimer);
}

async function followUp(attempts: Promise<void>): Promise<void> {
	// The chosen folder does not wait for a server that hangs.
	void tidyArchive();
	await attempts;
	clearTimeout(retryTimer);
	if (!isOpen) return;
	const retryAt = queue.nextRetryAt();
	if (retryAt !== null && retryAt > clock())
		retryTimer = setTimeout(() => void runQueue(), retryAt - clock());
	catchUpStorage();
	void tidyArchive();
}

/** Tries the files that are due, or all of them. */
export function runQueue(options?: { all: boolean }): Promise<void> {
	return followUp(queue.run(options));
}

export async function retryFile(id: string): Promise<void> {
	if (useRetries.getState().includes(id)) return;
	useRetries.setState((ids) => [...ids, id], true);
	await Promise.all([followUp(queue.retry(id)), sleep(RETRY_SHOWN_MS)]);
	useRetries.setState((ids) => ids.filter((each) => each !== id), true);
}

export async function sendSession(id: string): Promise<void> {
	await queue.send(id, presentOwner());
	void runQueue();
}

import { uploadHeldBecause } from "@/core/account/gates";
import { ignore } from "@/core/errors";
import { companyFolder } from "@/core/exports/fileName";
import { ExportQueue } from "@/core/exports/queue";
import { type ExportedSession, isExported, type Session } from "@/core/sessions/session";
import { computerAccess, chooseFolder, handOver } from "@/device/sharedFolder";
import { documents, privateFiles } from "@/device/files";
import { clock, sha256 } from "@/device/system";
import { api, useAccount } from "./account";
import { setPreferences, usePreferences } from "./preferences";
import { sessions } from "./sessions";
import { pullSettings, useSync } from "./sync";

let queue: ExportQueue;
let isOpen = false;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

function handOverBytes({ companyId, file }: ExportedSession, bytes: Uint8Array): Promise<void> {
	return handOver(
		{ folder: companyFolder(companyId), name: file.name, bytes },
		usePreferences.getState().cableFolder,
	);
}

export async function openQueue(): Promise<void> {
	isOpen = true;
	queue = new ExportQueue({
		sessions,
		documents,
		privateFiles,
		sha256,
		clock,
		server: api,
		pullSettings,
		isOnline: () => useSync.getState().isOnline,
		heldBecause: (session) => uploadHeldBecause(session, useAccount.getState().settings),
		onCopied(session, bytes) {
			// The app's own two copies are whole, so trouble with the chosen folder holds nothing up.
			if (computerAccess === "chosenFolder") handOverBytes(session, bytes).catch(ignore);
		},
	});
	// A full disk must not keep the app from starting; a run takes a file in any state.
	await queue.recover().catch(ignore);
}

export function closeQueue(): void {
	isOpen = false;
	clearTimeout(retryTimer);
}

/** Tries the files that are due, and those that `isWanted` picks. */
export async function runQueue(isWanted?: (session: Session) => boolean): Promise<void> {
	await queue.run(isWanted);
	clearTimeout(retryTimer);
	const retryAt = queue.nextRetryAt();
	if (isOpen && retryAt !== null && retryAt > clock())
		retryTimer = setTimeout(() => void runQueue(), retryAt - clock());
}

export async function sendSession(id: string): Promise<void> {
	await queue.send(id);
	void runQueue();
}

export function deleteSession(id: string): Promise<void> {
	return queue.deleteSession(id);
}

/** Downloads the file in a browser, or copies it to the folder chosen on Android. */
export async function handOverFile(session: ExportedSession): Promise<void> {
	const bytes = await queue.copies.read(session);
	if (!bytes) throw new Error(`${session.file.name} is no longer on this device`);
	await handOverBytes(session, bytes);
}

export async function chooseSharedFolder(): Promise<void> {
	const cableFolder = await chooseFolder();
	if (!cableFolder) return;
	await setPreferences({ cableFolder });
	for (const session of sessions.all().filter(isExported)) await handOverFile(session);
}

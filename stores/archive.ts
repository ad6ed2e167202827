import { create } from "zustand";
import { messageOf, withCause } from "@/contract/wording";
import { Archive } from "@/core/exports/archive";
import type { Backup } from "@/core/exports/copies";
import { companyFolder } from "@/core/exports/fileName";
import { logFailureOf } from "@/core/failures";
import { createSerial } from "@/core/serial";
import type { ExportedSession } from "@/core/sessions/session";
import { documents, privateFiles } from "@/device/files";
import { chooseFolder, handOver } from "@/device/sharedFolder";
import { sha256 } from "@/device/system";
import { setPreferences, usePreferences } from "./preferences";
import { sessions } from "./sessions";

/** Why the folder that was chosen on Android lacks some files. */
export const useSharingError = create<string | null>(() => null);

export let archive: Archive;

const inTurn = createSerial();

export function openArchive(): void {
	archive = new Archive({ sessions, documents, privateFiles, sha256 });
}

export function awaitsSharing({ file }: ExportedSession): boolean {
	return usePreferences.getState().sharedFolder !== null && file.sharedAs !== file.name;
}

async function shareFiles(): Promise<void> {
	const chosenFolder = usePreferences.getState().sharedFolder!;
	for (const session of sessions.exported().filter(awaitsSharing)) {
		const { name, sharedAs: formerName } = session.file;
		const bytes = await archive.bytesOf(session);
		if (!bytes) continue;
		const subfolder = companyFolder(session.companyId);
		await handOver({ name, bytes }, { chosenFolder, subfolder, formerName });
		await sessions.updateFile(session.id, { sharedAs: name });
	}
}

/** Makes the copies that are missing, and drops the oldest sent sessions. */
export function tidyArchive(): Promise<void> {
	return inTurn(async () => {
		const error = await shareFiles().then(() => null, messageOf);
		if (error) logFailureOf("Copying to the chosen folder")(error);
		useSharingError.setState(error && withCause("Not in the chosen folder yet", error), true);
		await archive
			.tidy((session) => !awaitsSharing(session))
			.catch(logFailureOf("Removing old sent sessions"));
	});
}

export async function chooseSharedFolder(): Promise<void> {
	const sharedFolder = await chooseFolder();
	if (!sharedFolder) return;
	await inTurn(async () => {
		if (sharedFolder === usePreferences.getState().sharedFolder) return;
		await setPreferences({ sharedFolder });
		for (const { id, file } of sessions.exported())
			if (file.sharedAs) await sessions.updateFile(id, { sharedAs: undefined });
	});
	await tidyArchive();
}

export async function downloadFile(session: ExportedSession): Promise<void> {
	const [{ name }, bytes] = [session.file, await archive.bytesOf(session)];
	if (!bytes) throw new Error(`${name} is no longer on this device`);
	await handOver({ name, bytes });
}

export async function downloadBackup({ name, path }: Backup): Promise<void> {
	await handOver({ name, bytes: await documents.read(path) });
}

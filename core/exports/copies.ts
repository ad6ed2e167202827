import { logFailureOf } from "@/core/failures";
import type { FileStore, Sha256 } from "@/core/ports";
import { readSession } from "@/core/sessions/record";
import { type ExportedSession, isExported, type Session } from "@/core/sessions/session";
import { unwrapStored, wrapStored } from "@/core/stored";
import { companyFolder } from "./fileName";

export const LOCAL_FOLDER = "exports";
export const BACKUP_FOLDER = "backup";
const OUTBOX_FOLDER = "outbox";

export interface CopyPorts {
	/** What a computer may see. */
	documents: FileStore;
	privateFiles: FileStore;
	sha256: Sha256;
}

export interface Backup {
	name: string;
	path: string;
}

export function copyPath(folder: string, { companyId, file }: ExportedSession): string {
	return `${folder}/${companyFolder(companyId)}/${file.name}`;
}

/**
 * The local and backup copy of each file. Beside them, an undelivered file has a note in the
 * outbox, from which the queue is rebuilt if the key-value store loses it.
 */
export class Copies {
	constructor(private readonly ports: CopyPorts) {}

	/** The bytes of whichever copy is whole. */
	async read(session: ExportedSession): Promise<Uint8Array | null> {
		return (await this.readWhole(LOCAL_FOLDER, session)) ?? this.readWhole(BACKUP_FOLDER, session);
	}

	/** Writes each copy that is missing or damaged, and reads it back. */
	async ensure(session: ExportedSession, bytes: Uint8Array): Promise<void> {
		for (const folder of [LOCAL_FOLDER, BACKUP_FOLDER]) {
			if (!(await this.readWhole(folder, session))) await this.write(folder, session, bytes);
		}
		if (session.state !== "queued") return;
		await this.ports.privateFiles.write(
			`${OUTBOX_FOLDER}/${session.id}`,
			new TextEncoder().encode(wrapStored(session)),
		);
	}

	remove(folder: string, session: ExportedSession): Promise<void> {
		return this.ports.documents.remove(copyPath(folder, session));
	}

	backupNames({ companyId }: Session): Promise<string[]> {
		return this.ports.documents.list(`${BACKUP_FOLDER}/${companyFolder(companyId)}`);
	}

	async backups(): Promise<Backup[]> {
		const { documents } = this.ports;
		const backups: Backup[] = [];
		for (const company of await documents.list(BACKUP_FOLDER)) {
			const folder = `${BACKUP_FOLDER}/${company}`;
			for (const name of await documents.list(folder))
				backups.push({ name, path: `${folder}/${name}` });
		}
		return backups;
	}

	outboxIds(): Promise<string[]> {
		return this.ports.privateFiles.list(OUTBOX_FOLDER);
	}

	async outboxNote(id: string): Promise<ExportedSession | null> {
		const note = await this.ports.privateFiles
			.readText(`${OUTBOX_FOLDER}/${id}`)
			.then((text) => unwrapStored(text, readSession))
			.catch(logFailureOf("Reading the outbox"));
		return note && isExported(note) ? note : null;
	}

	leaveOutbox(id: string): Promise<void> {
		return this.ports.privateFiles.remove(`${OUTBOX_FOLDER}/${id}`);
	}

	private async write(folder: string, session: ExportedSession, bytes: Uint8Array): Promise<void> {
		try {
			await this.ports.documents.write(copyPath(folder, session), bytes);
			if (!(await this.readWhole(folder, session)))
				throw new Error(`The copy in ${folder} came out damaged`);
		} catch (error) {
			// Half a file would pass for a short count.
			await this.remove(folder, session);
			throw error;
		}
	}

	private async readWhole(folder: string, session: ExportedSession): Promise<Uint8Array | null> {
		const bytes = await this.ports.documents.read(copyPath(folder, session)).catch(() => null);
		return bytes && (await this.ports.sha256(bytes)) === session.file.checksum ? bytes : null;
	}
}

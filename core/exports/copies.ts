import type { FileStore, Sha256 } from "@/core/ports";
import type { ExportedSession, Session } from "@/core/sessions/session";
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

export function copyPath(folder: string, { companyId, file }: ExportedSession): string {
	return `${folder}/${companyFolder(companyId)}/${file.name}`;
}

/**
 * The local and backup copy of each file. Beside them, an undelivered file has a note in the
 * outbox, from which the queue is rebuilt if the key-value store is ever reset.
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
			if (await this.readWhole(folder, session)) continue;
			await this.ports.documents.write(copyPath(folder, session), bytes);
			if (!(await this.readWhole(folder, session)))
				throw new Error(`The copy in ${folder} came out damaged`);
		}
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

	leaveOutbox({ id }: Session): Promise<void> {
		return this.ports.privateFiles.remove(`${OUTBOX_FOLDER}/${id}`);
	}

	async outbox(isWanted: (id: string) => boolean): Promise<ExportedSession[]> {
		const { privateFiles } = this.ports;
		const ids = (await privateFiles.list(OUTBOX_FOLDER)).filter(isWanted);
		const notes = await Promise.allSettled(
			ids.map(async (id) =>
				unwrapStored<ExportedSession>(await privateFiles.readText(`${OUTBOX_FOLDER}/${id}`)),
			),
		);
		return notes.flatMap((note) => (note.status === "fulfilled" ? [note.value] : []));
	}

	private async readWhole(folder: string, session: ExportedSession): Promise<Uint8Array | null> {
		const bytes = await this.ports.documents.read(copyPath(folder, session)).catch(() => null);
		return bytes && (await this.ports.sha256(bytes)) === session.file.checksum ? bytes : null;
	}
}

import { csvOf } from "@/contract/csv";
import { messageOf } from "@/contract/wording";
import { logFailureOf } from "@/core/failures";
import { createSerial } from "@/core/serial";
import { type ExportedSession, isExported } from "@/core/sessions/session";
import type { Sessions } from "@/core/sessions/sessions";
import {
	type Backup,
	BACKUP_FOLDER,
	Copies,
	copyPath,
	type CopyPorts,
	LOCAL_FOLDER,
} from "./copies";

export const MAX_SENT_SESSIONS = 200;

export interface ArchivePorts extends CopyPorts {
	sessions: Sessions;
}

const timeIn = ({ name }: Backup): string => name.slice(name.lastIndexOf("_"));

/** What the device keeps of each file. No trouble here holds up an upload. */
export class Archive {
	readonly copies: Copies;
	/** Two writes of one copy would each take the other's half for damage. */
	private readonly inTurn = createSerial();

	constructor(private readonly ports: ArchivePorts) {
		this.copies = new Copies(ports);
	}

	/** The lines stand in when no copy is whole. Null if they aren't either. */
	async bytesOf(session: ExportedSession): Promise<Uint8Array | null> {
		const { sessions, sha256 } = this.ports;
		const lines = sessions.linesOf(session.id);
		const copy = await this.copies.read(session);
		if (copy || !lines) return copy;
		const bytes = csvOf(lines.lines());
		return (await sha256(bytes)) === session.file.checksum ? bytes : null;
	}

	/** Makes both copies, or records why not. A sent session's lines go once they are made. */
	keep(id: string, bytes: Uint8Array): Promise<void> {
		const { sessions } = this.ports;
		return this.inTurn(async () => {
			const session = sessions.get(id);
			if (!session || !isExported(session)) return;
			const copyError = await this.copies.ensure(session, bytes).then(() => undefined, messageOf);
			if (copyError) logFailureOf("Keeping a copy of a file")(copyError);
			if (copyError !== session.file.copyError) await sessions.updateFile(id, { copyError });
			if (!copyError && session.state === "sent") await sessions.freeLines(id);
		});
	}

	/** Makes the copies that sent files lack, and drops the sessions past the limit that `isDone` with. */
	async tidy(isDone: (session: ExportedSession) => boolean): Promise<void> {
		const sent = this.ports.sessions.exported().filter(({ state }) => state === "sent");
		for (const [age, session] of sent.entries()) {
			const isSurplus = age >= MAX_SENT_SESSIONS && isDone(session);
			if (!isSurplus && !session.file.copyError) continue;
			const bytes = await this.bytesOf(session);
			if (bytes) await this.keep(session.id, bytes);
			const lacksBackup = bytes && this.ports.sessions.get(session.id)?.file?.copyError;
			if (isSurplus && !lacksBackup) await this.deleteSession(session.id);
		}
	}

	/** A delivered file keeps its backup copy. */
	async deleteSession(id: string): Promise<void> {
		const session = this.ports.sessions.get(id);
		await this.ports.sessions.remove(id);
		if (session && isExported(session)) await this.copies.remove(LOCAL_FOLDER, session);
	}

	/** Those whose session is gone, the latest first. */
	async loneBackups(): Promise<Backup[]> {
		const backups = await this.copies.backups();
		const owned = new Set(
			this.ports.sessions.exported().map((each) => copyPath(BACKUP_FOLDER, each)),
		);
		return backups
			.filter(({ path }) => !owned.has(path))
			.sort((a, b) => (timeIn(a) < timeIn(b) ? 1 : -1));
	}
}

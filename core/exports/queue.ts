import { csvOf } from "@/contract/csv";
import { type ExportMeta, NAME_TAKEN } from "@/contract/exports";
import { RefusedError } from "@/contract/refusal";
import { messageOf } from "@/contract/wording";
import { UnreachableError } from "@/core/errors";
import { logFailureOf } from "@/core/failures";
import type { Clock, Sha256 } from "@/core/ports";
import type { ReservedStore } from "@/core/reservedStore";
import { createSerial } from "@/core/serial";
import type { ExportedSession, ExportFile, Owner, Session } from "@/core/sessions/session";
import type { Sessions } from "@/core/sessions/sessions";
import type { Archive } from "./archive";
import { BACKUP_FOLDER, LOCAL_FOLDER } from "./copies";
import { freeFileName } from "./fileName";
import { isDue, retryDelay } from "./retry";
import { asQueued, asReopened, asSentBy, lastReadAt } from "./sending";

const MAX_RENAMES_PER_ATTEMPT = 5;
const NOT_FOUND = 404;

export interface ExportServer {
	upload(session: ExportedSession, bytes: Uint8Array): Promise<void>;
	storedMeta(companyId: string, name: string): Promise<ExportMeta>;
}

export interface QueuePorts {
	sessions: Sessions;
	archive: Archive;
	storage: Pick<ReservedStore, "hasBacklog">;
	server: ExportServer;
	clock: Clock;
	sha256: Sha256;
	isOnline(): boolean;
	/** This must not reject. */
	pullSettings(): Promise<unknown>;
	/** Why this session's file can't be uploaded just now. */
	heldBecause(session: Session): string | null;
}

export class ExportQueue {
	/** Each tells whether it came as far as calling the server. */
	private readonly underWay = new Map<string, Promise<boolean>>();
	/** Choosing a name and recording it is one step. */
	private readonly naming = createSerial();

	constructor(private readonly ports: QueuePorts) {}

	/** At launch: nothing is being uploaded, and a file whose Send was lost is queued again. */
	async recover(): Promise<void> {
		const { sessions, archive } = this.ports;
		for (const id of await archive.copies.outboxIds()) {
			const state = sessions.get(id)?.state;
			if (state === "sent") await archive.copies.leaveOutbox(id);
			if (state && state !== "open") continue;
			const note = await archive.copies.outboxNote(id);
			// Reads that came after the note are not in its file.
			if (note && lastReadAt(sessions.linesOf(id)) <= note.file.stampedAt)
				await sessions.adopt(note);
		}
		for (const { id, file } of this.queued()) {
			if (file.status === "uploading" || file.status === "verifying")
				await sessions.updateFile(id, { status: "pending" });
		}
	}

	/** Queues the session with one write, or discards it if it has no lines. */
	async send(id: string, sender: Owner): Promise<void> {
		const { sessions, storage, sha256, clock } = this.ports;
		const lines = sessions.linesOf(id);
		await lines?.inTurn(() =>
			this.naming(async () => {
				if (sessions.get(id)?.state !== "open") return;
				if (lines.lineCount === 0) return sessions.remove(id);
				const session = asSentBy(sessions.get(id)!, sender);
				const bytes = csvOf(lines.lines());
				const content = { size: bytes.length, checksum: await sha256(bytes) };
				const name = await this.freeName(session, clock());
				await sessions.update(id, () => asQueued(session, lines, { ...name, ...content }));
				// A kill would undo this Send. The next then gives the same name, and so no second file.
				if (storage.hasBacklog)
					await sessions.updateFile(id, await this.freeName(session, lastReadAt(lines)));
			}),
		);
	}

	/** Tries each file that is due, or every one, all at once, so that none holds up another. */
	async run({ all = false } = {}): Promise<void> {
		let settings: Promise<unknown> | undefined;
		const pullSettings = (): Promise<unknown> => (settings ??= this.ports.pullSettings());
		const attemptIfDue = async (id: string): Promise<void> => {
			// An attempt that is under way may have decided to wait on what has changed since.
			await this.underWay.get(id);
			const file = this.ports.sessions.get(id)?.file;
			if (file && (all || isDue(file, this.ports.clock())))
				await this.start(id, pullSettings, false);
		};
		await Promise.all(this.queued().map(({ id }) => attemptIfDue(id)));
	}

	/** An attempt that is under way serves. Android calls a network of unknown type offline, so it tries regardless. */
	async retry(id: string): Promise<void> {
		if (!(await this.underWay.get(id))) await this.start(id, this.ports.pullSettings, true);
	}

	/** When the first failed file is due, if there is one. */
	nextRetryAt(): number | null {
		const times = this.queued().flatMap(({ id, file }) =>
			this.underWay.has(id) ? [] : (file.retryAt ?? []),
		);
		return times.length > 0 ? Math.min(...times) : null;
	}

	private async start(...request: Parameters<ExportQueue["attempt"]>): Promise<void> {
		const [id] = request;
		if (!this.underWay.has(id) && this.ports.sessions.get(id)?.state === "queued")
			this.underWay.set(
				id,
				this.attempt(...request).finally(() => this.underWay.delete(id)),
			);
		await this.underWay.get(id);
	}

	private async attempt(
		id: string,
		pullSettings: () => Promise<unknown>,
		evenIfOffline: boolean,
	): Promise<boolean> {
		const { sessions, archive, isOnline, heldBecause, clock } = this.ports;
		const { status, attempts, lastError, retryAt } = this.session(id).file;
		try {
			const bytes = await archive.bytesOf(this.session(id));
			if (bytes) await archive.keep(id, bytes);
			if (evenIfOffline || isOnline()) await pullSettings();
			const held = heldBecause(this.session(id));
			if (held !== lastError && (held || status === "pending"))
				await sessions.updateFile(id, { status: "pending", lastError: held, retryAt: null });
			if (held || !(evenIfOffline || isOnline())) return false;
			await sessions.updateFile(id, { status: "uploading", attempts: attempts + 1, retryAt: null });
			await (bytes ? this.deliver(id, bytes) : this.settleDamaged(id));
		} catch (error) {
			const failure = {
				status: "failed",
				attempts: attempts + 1,
				lastError: messageOf(error),
				retryAt: clock() + retryDelay(attempts + 1),
			} as const;
			// That a device without a network can't send is no news, and must not hide the server's reason.
			const wasInVain = evenIfOffline && !isOnline() && error instanceof UnreachableError;
			await sessions.updateFile(id, wasInVain ? { status, attempts, lastError, retryAt } : failure);
		}
		return true;
	}

	private async deliver(id: string, bytes: Uint8Array): Promise<void> {
		await this.upload(id, bytes);
		await this.confirm(id);
	}

	/** With no whole copy left, the server has the file already, or what remains of the lines is open again. */
	private async settleDamaged(id: string): Promise<void> {
		const { sessions } = this.ports;
		await this.confirm(id).catch(async (error) => {
			if (!(error instanceof RefusedError && error.status === NOT_FOUND)) throw error;
			if (!sessions.linesOf(id)?.lineCount) throw new Error("Both copies of the file are damaged");
			await this.ports.archive.copies.leaveOutbox(id);
			await sessions.update(id, asReopened);
		});
	}

	private async upload(id: string, bytes: Uint8Array): Promise<void> {
		for (let renames = 0; ; renames++) {
			try {
				return await this.ports.server.upload(this.session(id), bytes);
			} catch (error) {
				const isTaken = error instanceof RefusedError && error.status === NAME_TAKEN;
				if (!isTaken || renames === MAX_RENAMES_PER_ATTEMPT) throw error;
				await this.naming(() => this.rename(this.session(id), bytes));
			}
		}
	}

	private async rename(session: ExportedSession, bytes: Uint8Array): Promise<void> {
		const { sessions, archive } = this.ports;
		await sessions.updateFile(
			session.id,
			await this.freeName(session, session.file.stampedAt + 1000),
		);
		await archive.keep(session.id, bytes);
		if (this.session(session.id).file.copyError) return;
		for (const folder of [LOCAL_FOLDER, BACKUP_FOLDER])
			await archive.copies.remove(folder, session);
	}

	private async confirm(id: string): Promise<void> {
		const { sessions, archive, storage, server } = this.ports;
		await sessions.updateFile(id, { status: "verifying" });
		const { companyId, file } = this.session(id);
		const { size, checksum } = await server.storedMeta(companyId, file.name);
		if (size !== file.size)
			throw new Error(`The server holds ${size} bytes of the file, not ${file.size}`);
		if (checksum.toLowerCase() !== file.checksum)
			throw new Error("The server's copy has another checksum");
		await sessions.updateFile(id, { status: "delivered", lastError: null });
		// While the delivery is not on disk, stored lines would be open again after a kill.
		if (!file.copyError || storage.hasBacklog)
			await sessions.freeLines(id, { keepsInMemory: Boolean(file.copyError) });
		await archive.copies.leaveOutbox(id).catch(logFailureOf("Clearing the outbox"));
	}

	private async freeName(
		session: Session,
		time: number,
	): Promise<Pick<ExportFile, "name" | "stampedAt">> {
		const { sessions, archive } = this.ports;
		const others = sessions
			.exported()
			.flatMap(({ id, file }) => (id === session.id ? [] : file.name));
		const taken = new Set([...others, ...(await archive.copies.backupNames(session))]);
		return freeFileName(session, time, (name) => taken.has(name));
	}

	private session(id: string): ExportedSession {
		return this.ports.sessions.get(id) as ExportedSession;
	}

	private queued(): ExportedSession[] {
		return this.ports.sessions
			.exported()
			.filter(({ state }) => state === "queued")
			.reverse();
	}
}

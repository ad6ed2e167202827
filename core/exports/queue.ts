import { csvOf } from "@/contract/csv";
import { type ExportMeta, NAME_TAKEN } from "@/contract/exports";
import { RefusedError } from "@/contract/refusal";
import { messageOf } from "@/contract/wording";
import { ignore } from "@/core/errors";
import type { Clock } from "@/core/ports";
import { createSerial } from "@/core/serial";
import { entryText } from "@/core/sessions/listEntry";
import {
	type ExportedSession,
	type ExportFile,
	isExported,
	MAX_KEPT_ENTRIES,
	type Session,
} from "@/core/sessions/session";
import type { SessionLines } from "@/core/sessions/sessionLines";
import type { Sessions } from "@/core/sessions/sessions";
import { totalsOfLines } from "@/core/sessions/totals";
import { BACKUP_FOLDER, Copies, type CopyPorts, LOCAL_FOLDER } from "./copies";
import { freeFileName } from "./fileName";
import { isDue, retryDelay } from "./retry";

const MAX_RENAMES_PER_ATTEMPT = 5;

export interface ExportServer {
	upload(session: ExportedSession, bytes: Uint8Array): Promise<void>;
	storedMeta(companyId: string, name: string): Promise<ExportMeta>;
}

export interface QueuePorts extends CopyPorts {
	sessions: Sessions;
	server: ExportServer;
	clock: Clock;
	isOnline(): boolean;
	pullSettings(): Promise<unknown>;
	/** Why this session's file can't be uploaded just now. */
	heldBecause(session: Session): string | null;
	/** The copies are whole. This must not throw. */
	onCopied(session: ExportedSession, bytes: Uint8Array): void;
}

function leftOverOf(lines: SessionLines, { typeId }: Session): Session["leftOver"] {
	const entries = lines.entries().slice(-MAX_KEPT_ENTRIES);
	if (entries.length === 0) return undefined;
	return {
		counts: { ...lines.entryCounts },
		entries: entries.map((entry) => entryText(entry, typeId)),
	};
}

export class ExportQueue {
	readonly copies: Copies;
	private readonly underWay = new Map<string, Promise<void>>();
	/** Choosing a name and recording it is one step. */
	private readonly naming = createSerial();

	constructor(private readonly ports: QueuePorts) {
		this.copies = new Copies(ports);
	}

	/** At launch: nothing is being uploaded, and a file whose record was lost is queued again. */
	async recover(): Promise<void> {
		const { sessions } = this.ports;
		for (const lost of await this.copies.outbox((id) => !sessions.get(id)))
			await sessions.adopt(lost);
		for (const { id, file } of this.queued()) {
			if (file.status === "uploading" || file.status === "verifying")
				await this.note(id, { status: "pending" });
		}
	}

	/** Queues the session with one write, or discards it if it has no lines. */
	async send(id: string): Promise<void> {
		const { sessions, sha256, clock } = this.ports;
		const lines = sessions.linesOf(id);
		await lines?.inTurn(() =>
			this.naming(async () => {
				const session = sessions.get(id);
				if (!session || isExported(session)) return;
				if (lines.lineCount === 0) return sessions.remove(id);
				const bytes = csvOf(lines.lines());
				const file: ExportFile = {
					...(await this.freeName(session, clock())),
					size: bytes.length,
					checksum: await sha256(bytes),
					status: "pending",
					attempts: 0,
					lastError: null,
					retryAt: null,
				};
				const closedAt = session.closedAt ?? clock();
				await sessions.update(id, (latest) => ({
					...latest,
					state: "queued",
					closedAt,
					totals: totalsOfLines(lines.index.all()),
					leftOver: leftOverOf(lines, session),
					file,
				}));
			}),
		);
	}

	/** Tries each file that is due or `isWanted`, all at once, so that none holds up another. */
	async run(isWanted: (session: Session) => boolean = () => false): Promise<void> {
		const now = this.ports.clock();
		let settings: Promise<unknown> | undefined;
		const pullSettings = (): Promise<unknown> =>
			(settings ??= this.ports.pullSettings().catch(ignore));
		const attemptIfDue = async (id: string): Promise<void> => {
			// An attempt that is under way may have decided to wait on what has changed since.
			await this.underWay.get(id);
			const session = this.session(id);
			const isTaken = this.underWay.has(id) || session?.state !== "queued";
			if (isTaken || !(isWanted(session) || isDue(session.file, now))) return;
			const attempt = this.attempt(id, pullSettings).finally(() => this.underWay.delete(id));
			this.underWay.set(id, attempt);
			await attempt;
		};
		await Promise.all(this.queued().map(({ id }) => attemptIfDue(id)));
	}

	/** When the first failed file is due, if there is one. */
	nextRetryAt(): number | null {
		const times = this.queued().flatMap(({ id, file }) =>
			this.underWay.has(id) ? [] : (file.retryAt ?? []),
		);
		return times.length > 0 ? Math.min(...times) : null;
	}

	/** A delivered file keeps its backup copy. */
	async deleteSession(id: string): Promise<void> {
		const session = this.ports.sessions.get(id);
		await this.ports.sessions.remove(id);
		if (session && isExported(session)) await this.copies.remove(LOCAL_FOLDER, session);
	}

	private async attempt(id: string, pullSettings: () => Promise<unknown>): Promise<void> {
		const { isOnline, heldBecause, clock } = this.ports;
		const attempts = this.session(id).file.attempts + 1;
		try {
			const bytes = await this.wholeBytes(this.session(id));
			if (isOnline()) await pullSettings();
			const held = heldBecause(this.session(id));
			if (held || !isOnline()) {
				const { status, lastError } = this.session(id).file;
				if (status !== "pending" || lastError !== held)
					await this.note(id, { status: "pending", lastError: held, retryAt: null });
				return;
			}
			await this.note(id, { status: "uploading", attempts, retryAt: null });
			await this.upload(id, bytes);
			await this.note(id, { status: "verifying" });
			await this.verify(this.session(id));
			await this.markDelivered(id);
		} catch (error) {
			const failure = {
				status: "failed",
				attempts,
				lastError: messageOf(error),
				retryAt: clock() + retryDelay(attempts),
			} as const;
			// If even this can't be stored, the file stays queued and is tried at the next run.
			await this.note(id, failure).catch(ignore);
		}
	}

	/** The lines are kept until delivery, so they stand in when no copy is whole. */
	private async wholeBytes(session: ExportedSession): Promise<Uint8Array> {
		const { sessions, sha256, onCopied } = this.ports;
		const bytes =
			(await this.copies.read(session)) ?? csvOf(sessions.linesOf(session.id)?.lines() ?? []);
		if ((await sha256(bytes)) !== session.file.checksum)
			throw new Error("Both copies of the file are damaged");
		await this.copies.ensure(session, bytes);
		onCopied(session, bytes);
		return bytes;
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
		const name = await this.freeName(session, session.file.stampedAt);
		const renamed = { ...session, file: { ...session.file, ...name } };
		await this.copies.ensure(renamed, bytes);
		await this.note(session.id, name);
		this.ports.onCopied(renamed, bytes);
		for (const folder of [LOCAL_FOLDER, BACKUP_FOLDER]) await this.copies.remove(folder, session);
	}

	private async verify({ companyId, file }: ExportedSession): Promise<void> {
		const { size, checksum } = await this.ports.server.storedMeta(companyId, file.name);
		if (size !== file.size)
			throw new Error(`The server holds ${size} bytes of the file, not ${file.size}`);
		if (checksum.toLowerCase() !== file.checksum)
			throw new Error("The server's copy has another checksum");
	}

	private async markDelivered(id: string): Promise<void> {
		const { sessions } = this.ports;
		await this.copies.leaveOutbox(this.session(id));
		await this.note(id, { status: "delivered", lastError: null });
		// Lines that stay behind are freed at the next launch.
		await sessions.freeLines(id).catch(ignore);
	}

	private async freeName(
		session: Session,
		time: number,
	): Promise<Pick<ExportFile, "name" | "stampedAt">> {
		const recorded = this.ports.sessions.all().map(({ file }) => file?.name);
		const taken = new Set([...recorded, ...(await this.copies.backupNames(session))]);
		return freeFileName(session, time, (name) => taken.has(name));
	}

	private note(id: string, change: Partial<ExportFile>): Promise<void> {
		const state = change.status === "delivered" ? "sent" : "queued";
		return this.ports.sessions.update(id, (session) => ({
			...session,
			state,
			file: { ...session.file!, ...change },
		}));
	}

	private session(id: string): ExportedSession {
		return this.ports.sessions.get(id) as ExportedSession;
	}

	private queued(): ExportedSession[] {
		return this.ports.sessions
			.all()
			.filter(isExported)
			.filter(({ state }) => state === "queued")
			.reverse();
	}
}

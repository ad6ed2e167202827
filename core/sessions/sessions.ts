import type { CaptureType, CaptureTypeId } from "@/contract/settings";
import { logFailureOf } from "@/core/failures";
import type { Clock } from "@/core/ports";
import type { ReservedStore } from "@/core/reservedStore";
import { createSerial } from "@/core/serial";
import { loadStored, saveStored, wrapStored } from "@/core/stored";
import { logKeysBySession } from "./log";
import { rebuildSession } from "./rebuild";
import { DELETED, readRecord } from "./record";
import {
	type ExportedSession,
	type ExportFile,
	isExported,
	type Owner,
	type Session,
} from "./session";
import { SessionLines } from "./sessionLines";

const KEY_PREFIX = "session:";
const logUntidy = logFailureOf("Removing a sent or deleted session's lines");

export interface SessionPorts {
	storage: ReservedStore;
	clock: Clock;
	newId(): string;
	/** A session, or a line in one, has changed. */
	onChange(): void;
}

/** Every session on the device, with the lines of those that are not yet sent. */
export class Sessions {
	private readonly sessions = new Map<string, Session>();
	private readonly linesById = new Map<string, SessionLines>();
	/** A new session is stored together with its first read. */
	private readonly unstored = new Set<string>();
	private readonly inTurn = createSerial();

	private constructor(private readonly ports: SessionPorts) {}

	static async open(ports: SessionPorts): Promise<Sessions> {
		const sessions = new Sessions(ports);
		await sessions.load();
		return sessions;
	}

	/** Those with something in them, the newest first. */
	all(): Session[] {
		return this.newestFirst().filter(
			(session) => isExported(session) || !this.linesOf(session.id)!.isEmpty,
		);
	}

	/** Those with a file, the latest file first. */
	exported(): ExportedSession[] {
		return this.newestFirst()
			.filter(isExported)
			.sort((a, b) => b.file.stampedAt - a.file.stampedAt);
	}

	get(id: string): Session | undefined {
		return this.sessions.get(id);
	}

	linesOf(id: string): SessionLines | undefined {
		return this.linesById.get(id);
	}

	/** What a tap on this type resumes, while the device works for this company. */
	resumable(typeId: CaptureTypeId, companyId: string): Session | undefined {
		return this.newestFirst().find(
			(each) => each.state === "open" && each.typeId === typeId && each.companyId === companyId,
		);
	}

	/** The type's open session, or a new one. */
	openFor({ id: typeId, filePrefix }: CaptureType, owner: Owner): Session {
		const open = this.resumable(typeId, owner.companyId);
		if (open && !this.unstored.has(open.id)) return open;
		const [id, startedAt] = [open?.id ?? this.ports.newId(), this.ports.clock()];
		const session: Session = { id, typeId, filePrefix, ...owner, state: "open", startedAt };
		this.sessions.set(id, session);
		this.unstored.add(id);
		if (!open) this.addLines(id);
		return session;
	}

	/** Does nothing to a session that has been deleted meanwhile. */
	update(id: string, change: (session: Session) => Session): Promise<void> {
		return this.inTurn(() => {
			const session = this.sessions.get(id);
			return session && this.store(change(session));
		});
	}

	updateFile(id: string, change: Partial<ExportFile>): Promise<void> {
		return this.update(id, (session) => {
			if (!session.file) return session;
			const file = { ...session.file, ...change };
			return { ...session, state: file.status === "delivered" ? "sent" : "queued", file };
		});
	}

	/** Takes in a session whose Send was lost, but whose file was not. */
	adopt(session: Session): Promise<void> {
		return this.inTurn(() => this.store(session));
	}

	remove(id: string): Promise<void> {
		return this.inTurn(async () => {
			if (this.sessions.get(id)?.state === "queued") {
				throw new Error("This session's file has not been delivered yet, so it can't be deleted");
			}
			await this.ports.storage.insist(KEY_PREFIX + id, wrapStored(DELETED));
			this.sessions.delete(id);
			this.unstored.delete(id);
			this.ports.onChange();
			await this.erase(id).catch(logUntidy);
		});
	}

	/** Lines that stay behind in storage are freed at the next launch. */
	freeLines(id: string, { keepsInMemory = false } = {}): Promise<void> {
		if (!keepsInMemory) this.linesById.delete(id);
		return this.eraseLog(id).catch(logUntidy);
	}

	private newestFirst(): Session[] {
		return [...this.sessions.values()].sort((a, b) => b.startedAt - a.startedAt);
	}

	private async erase(id: string): Promise<void> {
		this.linesById.delete(id);
		await this.eraseLog(id);
		await this.ports.storage.remove(KEY_PREFIX + id);
	}

	private async eraseLog(id: string): Promise<void> {
		const { storage } = this.ports;
		for (const key of logKeysBySession(await storage.keys()).get(id) ?? [])
			await storage.remove(key);
	}

	private async load(): Promise<void> {
		const { storage, clock } = this.ports;
		const keys = await storage.keys();
		const logs = logKeysBySession(keys);
		const recorded = keys.filter((key) => key.startsWith(KEY_PREFIX));
		const ids = [
			...new Set([...recorded.map((key) => key.slice(KEY_PREFIX.length)), ...logs.keys()]),
		];
		const records = await Promise.all(
			ids.map((id) => loadStored(storage, KEY_PREFIX + id, readRecord)),
		);
		/** They wait until all is read, since data of a newer format must stay as it is. */
		const chores: (() => Promise<void>)[] = [];
		for (const [at, id] of ids.entries()) {
			const record = records[at];
			if (record === DELETED) chores.push(() => this.erase(id).catch(logUntidy));
			else if (record?.state === "sent" && !record.file!.copyError) {
				this.sessions.set(id, { ...record, id });
				if (logs.has(id)) chores.push(() => this.freeLines(id));
			} else if (record || logs.has(id)) {
				const lines = this.addLines(id);
				await lines.load(logs.get(id) ?? []);
				// A rebuilt one is stored only with its next change, since its record may yet be read.
				this.sessions.set(id, record ? { ...record, id } : rebuildSession(id, lines, clock()));
				if (lines.isEmpty && !record?.file) chores.push(() => this.remove(id));
			}
		}
		for (const chore of chores) await chore();
	}

	private addLines(id: string): SessionLines {
		const { storage, onChange } = this.ports;
		const beforeWrite = (): Promise<void> | void => {
			const session = this.sessions.get(id);
			if (!session || isExported(session)) throw new Error("this session has been sent or deleted");
			if (!this.unstored.has(id)) return;
			return this.inTurn(async () => {
				await saveStored(storage, KEY_PREFIX + id, this.sessions.get(id));
				this.unstored.delete(id);
			});
		};
		const origin = (): Session => this.sessions.get(id)!;
		const lines = new SessionLines(storage, id, { beforeWrite, origin, onChange });
		this.linesById.set(id, lines);
		return lines;
	}

	private async store(session: Session): Promise<void> {
		await this.ports.storage.insist(KEY_PREFIX + session.id, wrapStored(session));
		this.sessions.set(session.id, session);
		this.unstored.delete(session.id);
		this.ports.onChange();
	}
}

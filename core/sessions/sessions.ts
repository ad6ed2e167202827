import type { CaptureType } from "@/contract/settings";
import { ignore } from "@/core/errors";
import type { Clock, KeyValueStore } from "@/core/ports";
import { createSerial } from "@/core/serial";
import { loadStored, saveStored } from "@/core/stored";
import { LOG_KEY_PREFIX, logKeyPrefix } from "./log";
import { isExported, type Owner, type Session } from "./session";
import { SessionLines } from "./sessionLines";

const KEY_PREFIX = "session:";

export interface SessionPorts {
	keyValues: KeyValueStore;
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
		return [...this.sessions.values()]
			.filter((session) => isExported(session) || !this.linesOf(session.id)!.isEmpty)
			.sort((a, b) => b.startedAt - a.startedAt);
	}

	get(id: string): Session | undefined {
		return this.sessions.get(id);
	}

	linesOf(id: string): SessionLines | undefined {
		return this.linesById.get(id);
	}

	/** The type's open session, or a new one. */
	openFor({ id: typeId, filePrefix }: CaptureType, owner: Owner): Session {
		const open = [...this.sessions.values()].find(
			(each) =>
				each.state === "open" && each.typeId === typeId && each.companyId === owner.companyId,
		);
		if (open && !this.unstored.has(open.id)) return open;
		const id = open?.id ?? this.ports.newId();
		const session: Session = {
			id,
			typeId,
			filePrefix,
			...owner,
			state: "open",
			startedAt: this.ports.clock(),
			closedAt: null,
		};
		this.sessions.set(id, session);
		this.unstored.add(id);
		if (!open) this.addLines(id);
		return session;
	}

	update(id: string, change: (session: Session) => Session): Promise<void> {
		return this.inTurn(() => this.store(change(this.sessions.get(id)!)));
	}

	/** Takes in a session whose record was lost, but whose file was not. */
	adopt(session: Session): Promise<void> {
		return this.inTurn(() => this.store(session));
	}

	async closeOthersThan(companyId: string): Promise<void> {
		for (const session of [...this.sessions.values()]) {
			if (
				session.state !== "open" ||
				session.companyId === companyId ||
				this.unstored.has(session.id)
			)
				continue;
			await this.update(session.id, (latest) =>
				latest.state === "open"
					? { ...latest, state: "closed", closedAt: this.ports.clock() }
					: latest,
			);
		}
	}

	remove(id: string): Promise<void> {
		return this.inTurn(async () => {
			if (this.sessions.get(id)?.state === "queued") {
				throw new Error("This session's file has not been delivered yet, so it can't be deleted");
			}
			await this.ports.keyValues.remove(KEY_PREFIX + id);
			this.sessions.delete(id);
			this.unstored.delete(id);
			this.ports.onChange();
			await this.freeLines(id);
		});
	}

	async freeLines(id: string): Promise<void> {
		this.linesById.delete(id);
		const { keyValues } = this.ports;
		for (const key of await keyValues.keys()) {
			if (key.startsWith(logKeyPrefix(id))) await keyValues.remove(key);
		}
	}

	private async load(): Promise<void> {
		const { keyValues } = this.ports;
		const keys = await keyValues.keys();
		const stored = await Promise.all(
			keys
				.filter((key) => key.startsWith(KEY_PREFIX))
				.map((key) => loadStored<Session>(keyValues, key)),
		);
		for (const session of stored as Session[]) {
			this.sessions.set(session.id, session);
			if (session.state !== "sent") await this.addLines(session.id).load(keys);
		}
		// Tidying must not keep the app from starting on a full disk; it is tried at each launch.
		await this.tidy(keys).catch(ignore);
	}

	private async tidy(keys: readonly string[]): Promise<void> {
		for (const key of keys) {
			const id = key.startsWith(LOG_KEY_PREFIX) && key.split(":")[1];
			if (id && !this.linesById.has(id)) await this.ports.keyValues.remove(key);
		}
		for (const [id, lines] of [...this.linesById]) {
			if (lines.isEmpty && !isExported(this.sessions.get(id)!)) await this.remove(id);
		}
	}

	private addLines(id: string): SessionLines {
		const beforeWrite = (): Promise<void> | void => {
			const session = this.sessions.get(id);
			if (!session || isExported(session)) throw new Error("this session has been sent or deleted");
			if (this.unstored.has(id)) return this.update(id, (latest) => latest);
		};
		const lines = new SessionLines(this.ports.keyValues, id, {
			beforeWrite,
			onChange: this.ports.onChange,
		});
		this.linesById.set(id, lines);
		return lines;
	}

	private async store(session: Session): Promise<void> {
		await saveStored(this.ports.keyValues, KEY_PREFIX + session.id, session);
		this.sessions.set(session.id, session);
		this.unstored.delete(session.id);
		this.ports.onChange();
	}
}

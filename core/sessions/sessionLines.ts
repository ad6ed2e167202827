import { pluralise } from "@/contract/wording";
import { NOTHING_TYPED } from "@/core/capture/fields/typed";
import type { ReservedStore } from "@/core/reservedStore";
import { createSerial } from "@/core/serial";
import type { Change } from "./change";
import { isEarlier, type Line } from "./line";
import { LineIndex } from "./lineIndex";
import { type EntryCounts, type ListEntry, remarkEntry } from "./listEntry";
import { Log } from "./log";
import type { Origin } from "./session";

export interface WriteHooks {
	/** Runs before each write, and may refuse it. */
	beforeWrite(): Promise<void> | void;
	origin(): Origin;
	onChange(): void;
}

/** A session's lines, its list to check, and what waits for the next item. Memory follows storage. */
export class SessionLines {
	readonly index = new LineIndex();
	readonly entryCounts: EntryCounts = { uncounted: 0, unapplied: 0 };
	nextItem = NOTHING_TYPED;
	highestEntryId = 0;
	/** As the stored lines named it when they were loaded. */
	origin: Origin | undefined;
	/** Runs a job between writes. */
	readonly inTurn = createSerial();
	private readonly entriesById = new Map<number, ListEntry>();
	private readonly seqsBySerial = new Map<string, number>();
	private readonly acceptedForms = new Set<string>();
	private unwritten: Change[] = [];
	private readonly log: Log;

	constructor(
		storage: ReservedStore,
		sessionId: string,
		private readonly hooks: WriteHooks,
	) {
		this.log = new Log(storage, sessionId);
	}

	async load(logKeys: readonly string[]): Promise<void> {
		const { records, origin, unreadable } = await this.log.load(logKeys);
		this.origin = origin;
		const lines: Line[] = [];
		for (const record of records) {
			if (record.kind === "line") lines.push(record.value!);
			else this.apply(record);
		}
		// The index takes lines in this order by appending them.
		for (const line of lines.sort((a, b) => (isEarlier(a, b) ? -1 : 1)))
			this.index.set(line.seq, line);
		if (unreadable === 0) return;
		const why = `${pluralise(unreadable, "stored part")} can't be read. Check the lines before you send them.`;
		const value = remarkEntry(this.highestEntryId + 1, "Part of this session", why);
		this.apply({ kind: "entry", key: value.id, value });
	}

	get lineCount(): number {
		return this.index.size;
	}

	get highestSeq(): number {
		return this.log.highestSeq;
	}

	get isEmpty(): boolean {
		return this.lineCount + this.entriesById.size === 0 && this.nextItem === NOTHING_TYPED;
	}

	/** In the order of capture. */
	lines(): Line[] {
		return this.index.all().sort((a, b) => a.seq - b.seq);
	}

	entry(id: number): ListEntry | null {
		return this.entriesById.get(id) ?? null;
	}

	entries(): ListEntry[] {
		return [...this.entriesById.values()].sort((a, b) => a.id - b.id);
	}

	seqOfSerial(key: string): number | null {
		return this.seqsBySerial.get(key) ?? null;
	}

	hasAccepted(key: string): boolean {
		return this.acceptedForms.has(key);
	}

	/** Stores all of the changes, or rejects and makes none. `write` is as in ReservedStore. */
	commit(changes: Change[], write: "set" | "insist" = "set"): Promise<void> {
		return this.inTurn(async () => {
			const storing = this.hooks.beforeWrite();
			if (storing) await storing;
			const all = this.unwritten.length > 0 ? this.unwritten.concat(changes) : changes;
			await this.log.append(all, this.hooks.origin(), write);
			this.unwritten = [];
			this.applyAll(changes);
		});
	}

	/** For when storage refuses: these are listed all the same, and go with the next write. */
	defer(changes: Change[]): void {
		this.unwritten.push(...changes);
		this.applyAll(changes);
	}

	private applyAll(changes: Change[]): void {
		for (const change of changes) this.apply(change);
		this.hooks.onChange();
	}

	private apply({ kind, key, value }: Change): void {
		switch (kind) {
			case "line":
				return this.index.set(key, value);
			case "entry":
				return this.setEntry(key, value);
			case "serial":
				return void (value === null
					? this.seqsBySerial.delete(key)
					: this.seqsBySerial.set(key, value));
			case "accepted":
				return void (value ? this.acceptedForms.add(key) : this.acceptedForms.delete(key));
			case "nextItem":
				this.nextItem = value ?? NOTHING_TYPED;
		}
	}

	private setEntry(id: number, entry: ListEntry | null): void {
		const old = this.entriesById.get(id);
		if (old) this.entryCounts[old.kind]--;
		if (!entry) return void this.entriesById.delete(id);
		this.entryCounts[entry.kind]++;
		this.entriesById.set(id, entry);
		this.highestEntryId = Math.max(this.highestEntryId, id);
	}
}

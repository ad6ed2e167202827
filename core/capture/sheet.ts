import { pluralise } from "@/core/format";
import type { KeyValueStore } from "@/core/ports";
import { createSerial } from "@/core/serial";
import { type Line, type Miss, NO_TOTALS, type Totals } from "./line";
import { type Change, Log } from "./log";

export interface SheetHooks {
	/** Runs before each write, and may refuse it. */
	beforeWrite(): Promise<void> | void;
	onChange(): void;
}

type MergeFields = Pick<Line, "code" | "lot" | "expiry">;

const mergeKey = ({ code, lot, expiry }: MergeFields): string =>
	`${code}\0${lot ?? ""}\0${expiry ?? ""}`;

/** A session's lines and its "not counted" list. Memory changes only after storage has. */
export class Sheet {
	private readonly linesBySeq = new Map<number, Line>();
	private readonly seqsByKey = new Map<string, number[]>();
	private readonly missesById = new Map<number, Miss>();
	private highestSeq = 0;
	private highestMissId = 0;
	private unwritten: Change[] = [];
	private readonly log: Log;
	/** Runs a job between writes. */
	readonly inTurn = createSerial();

	constructor(
		keyValues: KeyValueStore,
		sessionId: string,
		private readonly hooks: SheetHooks,
	) {
		this.log = new Log(keyValues, sessionId);
	}

	async load(allKeys: readonly string[]): Promise<void> {
		const unreadable = await this.log.replay(allKeys, (change) => this.apply(change));
		if (unreadable === 0) return;
		const why = `${pluralise(unreadable, "stored part")} can't be read. Check the lines before you send them.`;
		this.apply({
			kind: "miss",
			miss: { id: this.newMissId(), what: "Part of this session", why, waiting: false },
		});
	}

	get lineCount(): number {
		return this.linesBySeq.size;
	}

	get missCount(): number {
		return this.missesById.size;
	}

	/** Without the read that is still waiting on screen. */
	get settledMissCount(): number {
		return this.missCount - Number(this.missesById.get(this.highestMissId)?.waiting ?? false);
	}

	get isEmpty(): boolean {
		return this.lineCount + this.missCount === 0;
	}

	get nextSeq(): number {
		return this.highestSeq + 1;
	}

	line(seq: number): Line | undefined {
		return this.linesBySeq.get(seq);
	}

	lines(): Line[] {
		return [...this.linesBySeq.values()].sort((a, b) => a.seq - b.seq);
	}

	/** The seqs of the lines with this code, lot and expiry, in the order in which they got them. */
	seqsLike(fields: MergeFields): readonly number[] {
		return this.seqsByKey.get(mergeKey(fields)) ?? [];
	}

	misses(): Miss[] {
		return [...this.missesById.values()];
	}

	totals(): Totals {
		const totals = { ...NO_TOTALS, lines: this.lineCount, notCounted: this.missCount };
		for (const { unit, qty } of this.linesBySeq.values())
			totals[unit === "kg" ? "kilograms" : "pieces"] += qty;
		return totals;
	}

	newMissId(): number {
		return ++this.highestMissId;
	}

	/** Stores all of the changes, or rejects and makes none. */
	commit(changes: Change[]): Promise<void> {
		return this.inTurn(async () => {
			if (changes.length === 0) return;
			await this.write(changes);
			for (const change of changes) this.apply(change);
			this.hooks.onChange();
		});
	}

	/** Never fails: if storage refuses, the miss is listed all the same and goes with the next write. */
	recordMiss(miss: Miss): Promise<void> {
		return this.inTurn(async () => {
			const change: Change = { kind: "miss", miss };
			await this.write([change]).catch(() => this.unwritten.push(change));
			this.apply(change);
			this.hooks.onChange();
		});
	}

	private async write(changes: Change[]): Promise<void> {
		await this.hooks.beforeWrite();
		await this.log.append(this.unwritten.concat(changes));
		this.unwritten = [];
	}

	private apply(change: Change): void {
		switch (change.kind) {
			case "line":
				return this.replaceLine(change.line.seq, change.line);
			case "dropLine":
				return this.replaceLine(change.seq, null);
			case "miss":
				this.highestMissId = Math.max(this.highestMissId, change.miss.id);
				return void this.missesById.set(change.miss.id, change.miss);
			case "dropMiss":
				return void this.missesById.delete(change.id);
		}
	}

	private replaceLine(seq: number, line: Line | null): void {
		const old = this.linesBySeq.get(seq);
		const oldKey = old && mergeKey(old);
		const key = line && mergeKey(line);
		if (oldKey && oldKey !== key) {
			const seqs = this.seqsByKey.get(oldKey)!;
			seqs.splice(seqs.lastIndexOf(seq), 1);
		}
		if (key && oldKey !== key && !this.seqsByKey.get(key)?.push(seq))
			this.seqsByKey.set(key, [seq]);
		if (line) this.linesBySeq.set(seq, line);
		else this.linesBySeq.delete(seq);
		if (seq > this.highestSeq) this.highestSeq = seq;
	}
}

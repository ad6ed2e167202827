import { NOTHING_TYPED } from "@/core/capture/fields/typed";
import { type Change, type RecordId, recordIdOf } from "@/core/sessions/change";
import { isEarlier, type Line, type MergeFields, mergeKey } from "@/core/sessions/line";
import type { ListEntry } from "@/core/sessions/listEntry";
import type { SessionLines } from "@/core/sessions/sessionLines";

/** All that a step may see of a session. */
export type StoredLines = Omit<SessionLines, "commit" | "defer" | "load" | "inTurn">;

type ChangeOf<Kind extends Change["kind"]> = Extract<Change, { kind: Kind }>;

function isSame(value: Change["value"], other: Change["value"]): boolean {
	if (value === other || value === null || other === null) return value === other;
	const differs = (value as Line).qty !== (other as Line).qty;
	return !differs && JSON.stringify(value) === JSON.stringify(other);
}

/** The stored lines as a step's changes so far will leave them. It stores nothing itself. */
export class PendingLines {
	private readonly pending = new Map<RecordId, Change>();
	/** What was pending when the step went back to an earlier state. */
	private base: ReadonlyMap<RecordId, Change> | null = null;
	private seqsTaken = 0;
	private idsTaken = 0;

	constructor(readonly stored: StoredLines) {}

	put(change: Change): void {
		this.pending.set(recordIdOf(change), change);
	}

	putLine(seq: number, line: Line | null): void {
		this.put({ kind: "line", key: seq, value: line });
	}

	putEntry(id: number, entry: ListEntry | null): void {
		this.put({ kind: "entry", key: id, value: entry });
	}

	line(seq: number): Line | null {
		const change = this.find("line", seq);
		return change ? change.value : this.stored.index.get(seq);
	}

	entry(id: number): ListEntry | null {
		const change = this.find("entry", id);
		return change ? change.value : this.stored.entry(id);
	}

	/** The last line that was read with this code, lot and expiry. */
	lastLike(fields: MergeFields): Line | null {
		return this.last(this.stored.index.like(fields), (line) => mergeKey(line) === mergeKey(fields));
	}

	countsAsUnknown(code: string): boolean {
		return (
			this.last(this.stored.index.holding(code).lines, (line) => line.code === code)?.itemKnown ===
			false
		);
	}

	countsSerial(key: string): boolean {
		const change = this.find("serial", key);
		const seq = change ? change.value : this.stored.seqOfSerial(key);
		return seq !== null && this.line(seq) !== null;
	}

	newSeq(): number {
		return this.stored.highestSeq + ++this.seqsTaken;
	}

	newEntryId(): number {
		return this.stored.highestEntryId + ++this.idsTaken;
	}

	/** The inverse leads back to how the lines stand now. */
	rebase(): void {
		this.base = new Map(this.pending);
	}

	/** Those that change anything, and those that would take them back. */
	outcome(): { changes: Change[]; inverse: Change[] } {
		const changes: Change[] = [];
		const inverse: Change[] = [];
		for (const change of this.pending.values()) {
			const { kind, key } = change;
			const stored = this.storedValue(change);
			const isChange = !isSame(stored, change.value);
			if (isChange) changes.push(change);
			const rebased = this.base?.get(recordIdOf(change));
			if (rebased) inverse.push(rebased);
			else if (isChange) inverse.push({ kind, key, value: stored } as Change);
		}
		return { changes, inverse };
	}

	private find<Kind extends Change["kind"]>(
		kind: Kind,
		key: Change["key"],
	): ChangeOf<Kind> | undefined {
		return this.pending.get(recordIdOf({ kind, key })) as ChangeOf<Kind> | undefined;
	}

	private storedValue({ kind, key }: Change): Change["value"] {
		const { stored } = this;
		if (kind === "line") return stored.index.get(key);
		if (kind === "entry") return stored.entry(key);
		if (kind === "serial") return stored.seqOfSerial(key);
		if (kind === "accepted") return stored.hasAccepted(key) || null;
		return stored.nextItem === NOTHING_TYPED ? null : stored.nextItem;
	}

	private last(stored: readonly Line[], fits: (line: Line) => boolean): Line | null {
		let at = stored.length - 1;
		while (at >= 0 && this.find("line", stored[at].seq)) at--;
		let last = at < 0 ? null : stored[at];
		for (const { kind, value } of this.pending.values()) {
			if (kind === "line" && value && fits(value) && (!last || isEarlier(last, value)))
				last = value;
		}
		return last;
	}
}

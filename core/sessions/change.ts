import type { Unit } from "@/contract/catalogue";
import type { Typed } from "@/core/capture/fields/typed";
import type { Source } from "@/core/codes/rawRead";
import type { Line } from "./line";
import { type ListEntry, remarkEntry } from "./listEntry";

/** Sets one record of a session, or (null) drops it. So replaying needs none of the capture rules. */
export type Change =
	| { kind: "line"; key: number; value: Line | null }
	| { kind: "entry"; key: number; value: ListEntry | null }
	/** An item's serial number, and the seq of the line that counts it. */
	| { kind: "serial"; key: string; value: number | null }
	/** A likely form that the operator has said yes to. */
	| { kind: "accepted"; key: string; value: true | null }
	| { kind: "nextItem"; key: 0; value: Typed | null };

/** Equal for two changes of one record. */
export type RecordId = string | number;

export function recordIdOf({ kind, key }: Pick<Change, "kind" | "key">): RecordId {
	return kind === "line" ? key : `${kind} ${key}`;
}

type Text = string | null;
type StoredLine = [
	seq: number,
	code: string,
	description: string,
	unit: Unit,
	itemKnown: 0 | 1,
	qty: number,
	note: Text,
	lot: Text,
	expiry: Text,
	scannedAt: number,
	source: Source,
	salePrice?: number | null,
];

type Format1Change =
	| { kind: "dropLine"; seq: number }
	| { kind: "miss"; miss: { id: number; what: string; why: string; waiting: boolean } }
	| { kind: "dropMiss"; id: number };

export type StoredChange = StoredLine | Change | Format1Change;

export function encodeChange(change: Change): StoredChange {
	if (change.kind !== "line" || change.value === null) return change;
	const line = change.value;
	return [
		line.seq,
		line.code,
		line.description,
		line.unit,
		line.itemKnown ? 1 : 0,
		line.qty,
		line.note,
		line.lot,
		line.expiry,
		line.scannedAt,
		line.source,
		line.salePrice,
	];
}

function decodeLine(stored: StoredLine): Line {
	const isWhole = Number.isInteger(stored[0] + stored[5] + stored[9]) && stored[5] !== null;
	if (!isWhole || typeof stored[1] !== "string") throw new Error("Not a line");
	return {
		seq: stored[0],
		code: stored[1],
		description: stored[2],
		unit: stored[3],
		itemKnown: stored[4] === 1,
		salePrice: stored[11] ?? null,
		qty: stored[5],
		note: stored[6],
		lot: stored[7],
		expiry: stored[8],
		scannedAt: stored[9],
		source: stored[10],
	};
}

export function decodeChange(stored: StoredChange): Change {
	if (Array.isArray(stored)) return { kind: "line", key: stored[0], value: decodeLine(stored) };
	switch (stored.kind) {
		case "dropLine":
			return { kind: "line", key: stored.seq, value: null };
		case "dropMiss":
			return { kind: "entry", key: stored.id, value: null };
		case "miss": {
			const { id, what, why, waiting } = stored.miss;
			const entry = { ...remarkEntry(id, what, why), isOnCard: waiting };
			const value: ListEntry = why.startsWith("A change was not applied")
				? { ...entry, kind: "unapplied", seq: null, contribution: null }
				: entry;
			return { kind: "entry", key: id, value };
		}
		default:
			if (stored.key === undefined || stored.value === undefined) throw new Error("Not a change");
			return stored;
	}
}

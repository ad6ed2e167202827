import type { Unit } from "@/core/catalogue/item";
import type { Source } from "@/core/codes/rawRead";
import type { KeyValueStore } from "@/core/ports";
import { unwrapStored, wrapStoredJson } from "@/core/stored";
import type { Line, Miss } from "./line";

export type Change =
	| { kind: "line"; line: Line }
	| { kind: "dropLine"; seq: number }
	| { kind: "miss"; miss: Miss }
	| { kind: "dropMiss"; id: number };

type Text = string | null;
type StoredLine = [number, string, string, Unit, 0 | 1, number, Text, Text, Text, number, Source];
type StoredChange = StoredLine | Exclude<Change, { kind: "line" }>;

/** Each write stores a whole bucket again, so buckets are small. */
const BUCKET_LENGTH = 4000;
/** iOS keeps all shorter values in one file, which it writes whole each time one of them changes. */
const MIN_VALUE_LENGTH = 1025;

export const LOG_KEY_PREFIX = "log:";
export const logKeyPrefix = (sessionId: string): string => `${LOG_KEY_PREFIX}${sessionId}:`;

function encode(change: Change): StoredChange {
	if (change.kind !== "line") return change;
	const { seq, code, description, unit, itemKnown, qty, note, lot, expiry, scannedAt, source } =
		change.line;
	return [
		seq,
		code,
		description,
		unit,
		itemKnown ? 1 : 0,
		qty,
		note,
		lot,
		expiry,
		scannedAt,
		source,
	];
}

function decode(stored: StoredChange): Change {
	if (!Array.isArray(stored)) return stored;
	const line: Line = {
		seq: stored[0],
		code: stored[1],
		description: stored[2],
		unit: stored[3],
		itemKnown: stored[4] === 1,
		qty: stored[5],
		note: stored[6],
		lot: stored[7],
		expiry: stored[8],
		scannedAt: stored[9],
		source: stored[10],
	};
	return { kind: "line", line };
}

/** A session's changes, in numbered buckets. Appending is one write, whatever the log's length. */
export class Log {
	private bucket = 0;
	private bucketJson = "";

	constructor(
		private readonly keyValues: KeyValueStore,
		private readonly sessionId: string,
	) {}

	/** Replays the stored changes, and gives the count of buckets that can't be read. */
	async replay(allKeys: readonly string[], apply: (change: Change) => void): Promise<number> {
		const prefix = logKeyPrefix(this.sessionId);
		const numbers = allKeys
			.filter((key) => key.startsWith(prefix))
			.map((key) => Number(key.slice(prefix.length)));
		this.bucket = Math.max(-1, ...numbers) + 1;
		const texts = await Promise.all(
			Array.from({ length: this.bucket }, (_, at) => this.keyValues.get(prefix + at)),
		);
		let unreadable = 0;
		for (const text of texts) {
			try {
				for (const stored of unwrapStored<StoredChange[]>(text ?? "")) apply(decode(stored));
			} catch (error) {
				if (!(error instanceof SyntaxError)) throw error;
				unreadable++;
			}
		}
		return unreadable;
	}

	/** Stores all of the changes or none. Calls must not overlap. */
	async append(changes: Change[]): Promise<void> {
		const added = JSON.stringify(changes.map(encode)).slice(1, -1);
		const json = this.bucketJson === "" ? added : `${this.bucketJson},${added}`;
		const value = wrapStoredJson(`[${json}]`).padEnd(MIN_VALUE_LENGTH);
		await this.keyValues.set(logKeyPrefix(this.sessionId) + this.bucket, value);
		const isFull = json.length >= BUCKET_LENGTH;
		this.bucket += isFull ? 1 : 0;
		this.bucketJson = isFull ? "" : json;
	}
}

import { ignore } from "@/core/errors";
import type { KeyValueStore } from "@/core/ports";
import { unwrapStored, wrapStoredJson } from "@/core/stored";
import {
	type Change,
	decodeChange,
	encodeChange,
	type RecordId,
	recordIdOf,
	type StoredChange,
} from "./change";

/** Each write stores a whole bucket again, so buckets are small. */
export const BUCKET_LENGTH = 4000;
/** iOS keeps all shorter values in one file, which it writes whole each time one of them changes. */
const MIN_VALUE_LENGTH = 1025;
/** Old buckets are retired once the log has this many changes for each record that still holds. */
const MAX_CHANGES_PER_RECORD = 2;

export const LOG_KEY_PREFIX = "log:";
export const logKeyPrefix = (sessionId: string): string => `${LOG_KEY_PREFIX}${sessionId}:`;

interface Bucket {
	/** The buckets below this number are retired. */
	first: number;
	/** It outlives the retired changes, so that no seq is used twice. */
	highestSeq: number;
	changes: StoredChange[];
}

function parseBucket(text: string | null): Bucket | null {
	try {
		const stored = unwrapStored<Bucket | StoredChange[]>(text ?? "");
		// Format 1 has only the changes.
		return Array.isArray(stored) ? { first: 0, highestSeq: 0, changes: stored } : stored;
	} catch (error) {
		if (error instanceof SyntaxError) return null;
		throw error;
	}
}

const jsonOf = (changes: Change[]): string =>
	JSON.stringify(changes.map(encodeChange)).slice(1, -1);

/**
 * A session's changes, in numbered buckets. Appending is one write, whatever the log's length. That
 * same write retires old buckets and repeats what still holds in them, so no kill can come between.
 */
export class Log {
	highestSeq = 0;
	private readonly prefix: string;
	private first = 0;
	private head = 0;
	private headJson = "";
	private changeCount = 0;
	private hasDamage = false;
	private readonly changesByBucket = new Map<number, Change[]>();
	/** The last change of each record that has not been dropped. */
	private readonly current = new Map<RecordId, Change>();

	constructor(
		private readonly keyValues: KeyValueStore,
		sessionId: string,
	) {
		this.prefix = logKeyPrefix(sessionId);
	}

	/** Gives the records that hold, and the count of buckets that can't be read. */
	async load(allKeys: readonly string[]): Promise<{ records: Change[]; unreadable: number }> {
		const numbers = allKeys
			.filter((key) => key.startsWith(this.prefix))
			.map((key) => Number(key.slice(this.prefix.length)))
			.sort((a, b) => a - b);
		const texts = await Promise.all(numbers.map((at) => this.keyValues.get(this.prefix + at)));
		const buckets = texts.map(parseBucket);
		this.first = buckets.reduce((first, bucket) => Math.max(first, bucket?.first ?? 0), 0);
		this.head = (numbers.at(-1) ?? -1) + 1;
		buckets.forEach((bucket, at) => {
			if (numbers[at] < this.first) return this.remove(numbers[at]);
			if (!bucket) return;
			this.highestSeq = Math.max(this.highestSeq, bucket.highestSeq);
			this.remember(numbers[at], bucket.changes.map(decodeChange));
		});
		const unreadable = this.head - this.first - this.changesByBucket.size;
		this.hasDamage = unreadable > 0;
		return { records: [...this.current.values()], unreadable };
	}

	/** Stores all of the changes or none. Calls must not overlap. */
	async append(changes: Change[]): Promise<void> {
		const retiring = this.headJson === "" ? this.planRetirement() : null;
		const added = retiring ? retiring.carried.concat(changes) : changes;
		const json = this.headJson === "" ? jsonOf(added) : `${this.headJson},${jsonOf(added)}`;
		const first = retiring ? retiring.first : this.first;
		const value = `{"first":${first},"highestSeq":${this.highestSeq},"changes":[${json}]}`;
		await this.keyValues.set(
			this.prefix + this.head,
			wrapStoredJson(value).padEnd(MIN_VALUE_LENGTH),
		);
		for (; this.first < first; this.first++) this.remove(this.first);
		this.remember(this.head, added);
		const isFull = json.length >= BUCKET_LENGTH;
		if (isFull) this.head++;
		this.headJson = isFull ? "" : json;
	}

	/** Carries about a bucket at most, so that no write is much dearer than another. */
	private planRetirement(): { first: number; carried: Change[] } | null {
		// What can't be read is kept, and so is the message about it.
		if (this.hasDamage) return null;
		const carried: Change[] = [];
		let surplus = this.changeCount - MAX_CHANGES_PER_RECORD * this.current.size;
		let first = this.first;
		for (let length = 0; surplus > 0 && first < this.head && length < BUCKET_LENGTH; first++) {
			const changes = this.changesByBucket.get(first)!;
			const holding = changes.filter((change) => this.current.get(recordIdOf(change)) === change);
			carried.push(...holding);
			surplus -= changes.length - holding.length;
			length += jsonOf(holding).length;
		}
		return { first, carried };
	}

	private remember(bucket: number, changes: Change[]): void {
		let inBucket = this.changesByBucket.get(bucket);
		if (!inBucket) this.changesByBucket.set(bucket, (inBucket = []));
		for (const change of changes) {
			inBucket.push(change);
			if (change.value === null) this.current.delete(recordIdOf(change));
			else this.current.set(recordIdOf(change), change);
			if (change.kind === "line" && change.key > this.highestSeq) this.highestSeq = change.key;
		}
		this.changeCount += changes.length;
	}

	/** A retired bucket that stays behind is never read, and is removed at the next launch. */
	private remove(bucket: number): void {
		this.changeCount -= this.changesByBucket.get(bucket)?.length ?? 0;
		this.changesByBucket.delete(bucket);
		this.keyValues.remove(this.prefix + bucket).catch(ignore);
	}
}

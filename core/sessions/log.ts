import { logFailureOf } from "@/core/failures";
import type { ReservedStore } from "@/core/reservedStore";
import { loadStored } from "@/core/stored";
import { bucketText, changesJson, readBucket } from "./bucket";
import { type Change, type RecordId, recordIdOf } from "./change";
import { originSchema } from "./record";
import type { Origin } from "./session";

/** Each write stores a whole bucket again, so buckets are small. */
export const BUCKET_LENGTH = 4000;
/** More new lines than fit into a bucket. */
const SEQS_PER_BUCKET = 100;
/** Old buckets are retired once the log has this many changes for each record that still holds. */
const MAX_CHANGES_PER_RECORD = 2;
const KEY_PREFIX = "log:";

const numberOf = (key: string): number => Number(key.split(":")[2]);

/** The keys of each session's buckets, the oldest first. */
export function logKeysBySession(keys: readonly string[]): Map<string, string[]> {
	const logs = new Map<string, string[]>();
	for (const key of keys.filter((each) => each.startsWith(KEY_PREFIX))) {
		const id = key.split(":")[1];
		if (!logs.has(id)) logs.set(id, []);
		logs.get(id)!.push(key);
	}
	for (const own of logs.values()) own.sort((a, b) => numberOf(a) - numberOf(b));
	return logs;
}

interface LoadedLog {
	/** Those that hold. */
	records: Change[];
	origin: Origin | undefined;
	/** The count of buckets that can't be read. */
	unreadable: number;
}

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
		private readonly storage: ReservedStore,
		sessionId: string,
	) {
		this.prefix = `${KEY_PREFIX}${sessionId}:`;
	}

	/** Takes this session's share of `logKeysBySession`. */
	async load(keys: readonly string[]): Promise<LoadedLog> {
		const numbers = keys.map(numberOf);
		const buckets = await Promise.all(keys.map((key) => loadStored(this.storage, key, readBucket)));
		this.first = buckets.reduce((first, bucket) => Math.max(first, bucket?.first ?? 0), 0);
		this.head = (numbers.at(-1) ?? -1) + 1;
		let origin: unknown;
		let unreadableSince = 0;
		buckets.forEach((bucket, at) => {
			if (numbers[at] < this.first) return this.remove(numbers[at]);
			if (!bucket) return unreadableSince++;
			[origin, unreadableSince] = [bucket.origin, 0];
			this.highestSeq = Math.max(this.highestSeq, bucket.highestSeq);
			this.remember(numbers[at], bucket.changes);
		});
		// Should those be read again one day, no later line may have taken the seq of one of theirs.
		this.highestSeq += unreadableSince * SEQS_PER_BUCKET;
		const unreadable = this.head - this.first - this.changesByBucket.size;
		this.hasDamage = unreadable > 0;
		const records = [...this.current.values()];
		return { records, origin: originSchema.safeParse(origin).data, unreadable };
	}

	/** Stores all of the changes or none. Calls must not overlap. */
	async append(changes: Change[], origin: Origin, write: "set" | "insist"): Promise<void> {
		// A write that may end in memory must not stand in for buckets that are on disk.
		const retiring = this.headJson === "" && write === "set" ? this.planRetirement() : null;
		const added = retiring ? retiring.carried.concat(changes) : changes;
		const json = (this.headJson && `${this.headJson},`) + changesJson(added);
		const first = retiring ? retiring.first : this.first;
		const text = bucketText({ first, highestSeq: this.highestSeq }, origin, json);
		await this.storage[write](this.prefix + this.head, text);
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
			length += changesJson(holding).length;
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
		this.storage.remove(this.prefix + bucket).catch(logFailureOf("Compacting a session"));
	}
}

import { wrapStoredJson } from "@/core/stored";
import { type Change, decodeChange, encodeChange, type StoredChange } from "./change";
import type { Origin } from "./session";

/** iOS keeps all shorter values in one file, which it writes whole each time one of them changes. */
const MIN_VALUE_LENGTH = 1025;

interface BucketHead {
	/** The buckets below this number are retired. */
	first: number;
	/** It outlives the retired changes, so that no seq is used twice. */
	highestSeq: number;
}

/** One stored value of a session's log. */
export interface Bucket extends BucketHead {
	/** It is checked only when it is needed. */
	origin?: unknown;
	changes: Change[];
}

type StoredBucket = Omit<Bucket, "changes"> & { changes: StoredChange[] };

/** Changes as they stand between a JSON array's brackets, so that more can be added to the text. */
export const changesJson = (changes: Change[]): string =>
	JSON.stringify(changes.map(encodeChange)).slice(1, -1);

export function bucketText(head: BucketHead, session: Origin, json: string): string {
	const { typeId, filePrefix, companyId, companyName, deviceId, userId } = session;
	const { startedAt, reference } = session;
	const origin = {
		typeId,
		filePrefix,
		companyId,
		companyName,
		deviceId,
		userId,
		startedAt,
		reference,
	};
	const start = JSON.stringify({ ...head, origin }).slice(0, -1);
	return wrapStoredJson(`${start},"changes":[${json}]}`).padEnd(MIN_VALUE_LENGTH);
}

export function readBucket(value: unknown): Bucket {
	// Format 1 has only the changes.
	const { first, highestSeq, origin, changes } = (
		Array.isArray(value) ? { first: 0, highestSeq: 0, changes: value } : value
	) as StoredBucket;
	if (!Number.isInteger(first) || !Number.isInteger(highestSeq)) throw new Error("Not a bucket");
	return { first, highestSeq, origin, changes: changes.map(decodeChange) };
}

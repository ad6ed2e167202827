import { S3mini } from "s3mini";
import { CSV_CONTENT_TYPE } from "@/contract/csv";
import type { Destination } from "./destination";

const TIMEOUT_MS = 120_000;

export interface Bucket {
	/** With the bucket's name, as its host or as its path. */
	endpoint: string;
	/** Empty, or ending in a slash. */
	prefix: string;
	region: string;
	accessKeyId: string;
	secretAccessKey: string;
}

/** A multipart upload is S3's own staging: nothing shows until it is completed, and that works once. */
export function bucketDestination({ prefix, ...bucket }: Bucket): Destination {
	const { endpoint } = bucket;
	const client = new S3mini({ ...bucket, requestAbortTimeout: TIMEOUT_MS });
	return {
		name: `${endpoint}/${prefix}`,
		async stage(_fileId, path, bytes) {
			const key = prefix + path;
			const uploadId = await client.getMultipartUploadId(key, CSV_CONTENT_TYPE);
			const part = await client.uploadPart(key, uploadId, bytes, 1);
			return JSON.stringify({ endpoint, key, uploadId, part });
		},
		async reveal(ticket) {
			const staged = JSON.parse(ticket);
			if (staged.endpoint !== endpoint) return false;
			try {
				const answer = await client.completeMultipartUpload(staged.key, staged.uploadId, [
					staged.part,
				]);
				// S3 may answer 200 and then report an error in the body.
				if (!answer.etag) throw new Error(`S3 did not complete: ${JSON.stringify(answer)}`);
			} catch (error) {
				if (!(error as { body?: string }).body?.includes("NoSuchUpload")) throw error;
			}
			return true;
		},
	};
}

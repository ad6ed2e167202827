import { S3mini, S3ServiceError, type UploadPart } from "s3mini";
import { CSV_CONTENT_TYPE } from "@/contract/csv";
import type { Destination } from "./destination";

const TIMEOUT_MS = 120_000;
const GONE = "NoSuchUpload";

export interface Bucket {
	/** With the bucket's name, as its host or as its path. */
	endpoint: string;
	/** Empty, or ending in a slash. */
	prefix: string;
	region: string;
	accessKeyId: string;
	secretAccessKey: string;
}

interface Ticket {
	endpoint: string;
	key: string;
	uploadId: string;
	part: UploadPart;
	witnessId: string;
}

const witnessKey = (key: string): string => `${key}.witness`;

/** False if S3 answers with one of these error codes. */
async function succeeds(request: Promise<unknown>, ...codes: string[]): Promise<boolean> {
	try {
		await request;
		return true;
	} catch (error) {
		if (error instanceof S3ServiceError && codes.some((code) => error.body?.includes(code)))
			return false;
		throw error;
	}
}

/**
 * A multipart upload is S3's own staging: nothing shows until it is completed, and that works once.
 * S3 forgets a completed upload just as it does an aborted one, so a witness upload is begun before
 * it and never completed. What clears unfinished uploads away takes the witness too.
 */
export function bucketDestination({ prefix, ...bucket }: Bucket): Destination {
	const { endpoint } = bucket;
	const client = new S3mini({ ...bucket, requestAbortTimeout: TIMEOUT_MS });

	async function complete({ key, uploadId, part }: Ticket): Promise<void> {
		const answer = await client.completeMultipartUpload(key, uploadId, [part]);
		// S3 may answer 200 and then report an error in the body.
		if (!answer.etag) throw new Error(`S3 did not complete: ${JSON.stringify(answer)}`);
	}

	return {
		name: `${endpoint}/${prefix}`,
		async stage(_fileId, path, bytes) {
			const key = prefix + path;
			const witnessId = await client.getMultipartUploadId(witnessKey(key));
			const uploadId = await client.getMultipartUploadId(key, CSV_CONTENT_TYPE);
			const part = await client.uploadPart(key, uploadId, bytes, 1);
			return JSON.stringify({ endpoint, key, uploadId, part, witnessId } satisfies Ticket);
		},
		async reveal(text) {
			const ticket: Ticket = JSON.parse(text);
			if (ticket.endpoint !== endpoint) return false;
			if (await succeeds(complete(ticket), GONE)) return true;
			// Unlike listing its parts, adding one needs only the right to put objects.
			return succeeds(client.uploadPart(witnessKey(ticket.key), ticket.witnessId, ".", 1), GONE);
		},
		async tidy(_fileId, text) {
			const { key, witnessId }: Ticket = JSON.parse(text);
			// With a key that may only put objects, the witness stays. It holds none of the file.
			await succeeds(client.abortMultipartUpload(witnessKey(key), witnessId), GONE, "AccessDenied");
		},
	};
}

import { unescape } from "node:querystring";
import type { Bucket } from "@/server/files/bucket";

const BUCKET_FORM = "https://KEY:SECRET@HOST/BUCKET[/PREFIX]?region=REGION";

/** No message repeats a URL, since it has a password in it. */
export function checkDatabaseUrl(text: string, name: string): string {
	// A socket's URL has no host.
	if (!/^postgres(ql)?:\/\//.test(text) || !URL.canParse(text.replace("@/", "@localhost/")))
		throw new Error(`${name} should have the form postgres://USER:PASSWORD@HOST/DATABASE`);
	return text;
}

export function readDatabaseUrl(): string | undefined {
	const text = process.env.DATABASE_URL?.trim();
	return text ? checkDatabaseUrl(text, "DATABASE_URL") : undefined;
}

export function readBucket(): Bucket | undefined {
	const text = process.env.S3_URL?.trim();
	return text ? parseBucket(text) : undefined;
}

export function parseBucket(text: string): Bucket {
	const url = URL.canParse(text) ? new URL(text) : null;
	const [bucket, ...folders] = url?.pathname.split("/").filter(Boolean) ?? [];
	if (!url || !/^https?:$/.test(url.protocol) || !bucket || !url.username || !url.password) {
		throw new Error(`S3_URL should have the form ${BUCKET_FORM}. Write a / in the secret as %2F.`);
	}
	return {
		endpoint: `${url.origin}/${bucket}`,
		prefix: folders.map((folder) => `${unescape(folder)}/`).join(""),
		region: url.searchParams.get("region") ?? "us-east-1",
		accessKeyId: unescape(url.username),
		secretAccessKey: unescape(url.password),
	};
}

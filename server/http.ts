import type { HttpBindings } from "@hono/node-server";
import type { Context } from "hono";
import { bodyLimit } from "hono/body-limit";
import type { ZodType } from "zod";
import { messageOf } from "@/contract/wording";
import { refuse } from "./errors";
import { releaseMemory } from "./memory";

export type Env = { Bindings: HttpBindings; Variables: { checkAccess?(): Promise<unknown> } };
export type Call = Context<Env>;

const SMALL_BODY_BYTES = 2 ** 16;
const LARGE_BODY_BYTES = 2 ** 23;

/** For a host's name or address. */
export function isLoopback(host: string): boolean {
	return /^(localhost|(::ffff:)?127\.[\d.]+|::1|\[::1\])$/.test(host);
}

function formatSize(bytes: number): string {
	return bytes < 2 ** 20 ? `${bytes / 2 ** 10} kB` : `${bytes / 2 ** 20} MB`;
}

export async function readBytes(call: Call, maxSize = SMALL_BODY_BYTES): Promise<Uint8Array> {
	let bytes: ArrayBuffer | undefined;
	await bodyLimit({ maxSize, onError: () => new Response() })(call, async () => {
		bytes = await call.req.arrayBuffer();
	}).catch(() => refuse(400, "The body did not arrive whole"));
	if (!bytes) refuse(413, `The body is over ${formatSize(maxSize)}, the limit`);
	if (bytes.byteLength > LARGE_BODY_BYTES) call.env.outgoing.once("close", releaseMemory);
	// A body can take long, and its sender may have been revoked meanwhile.
	await call.get("checkAccess")?.();
	return new Uint8Array(bytes);
}

export const isMultipart = (call: Call): boolean =>
	/^multipart\//i.test(call.req.header("Content-Type") ?? "");

/** A name that comes more than once gives a list. */
export function queryOf(call: Call): Record<string, string | string[]> {
	const entries = Object.entries(call.req.queries());
	return Object.fromEntries(
		entries.map(([name, values]) => [name, values.length > 1 ? values : values[0]]),
	);
}

/** It takes a byte order mark, and refuses what is not UTF-8 instead of guessing. */
export function parseJson(bytes: Uint8Array): unknown {
	return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
}

export async function readJson<T>(call: Call, schema: ZodType<T>, maxSize?: number): Promise<T> {
	const bytes = await readBytes(call, maxSize);
	let body: unknown;
	try {
		body = parseJson(bytes);
	} catch (error) {
		refuse(400, `The body should be JSON in UTF-8: ${messageOf(error)}`);
	}
	return schema.parse(body);
}

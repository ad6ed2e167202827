import path from "node:path";
import type { Storage } from "@/server/database/open";
import { isLoopback } from "@/server/http";
import { readDatabaseUrl } from "./environment";

export const DEFAULT_PORT = 8080;
export const LOOPBACK = "127.0.0.1";
export const LIVE_FOLDER = "live";
const IN_MEMORY = ":memory:";

export type Options = Partial<Record<"port" | "host" | "url" | "data" | "catalogue", string>>;

/** npm runs scripts in the package's folder, and notes where it was called from. */
export const pathAsTyped = (typed: string): string =>
	path.resolve(process.env.INIT_CWD ?? "", typed);

export function readPort({ port }: Options): number {
	if (port === undefined) return DEFAULT_PORT;
	if (!/^\d{1,5}$/.test(port) || Number(port) > 65_535)
		throw new Error(`--port should be a number from 0 to 65535, not "${port}"`);
	return Number(port);
}

/** `defaultName` is a folder in ./data, or null to keep nothing. */
export function readStorage({ data }: Options, defaultName: string | null): Storage {
	if (data?.trim() === "") throw new Error("--data should name a folder");
	const named = data ?? process.env.DATA_DIR;
	if (named === IN_MEMORY) {
		if (defaultName === LIVE_FOLDER && readDatabaseUrl())
			throw new Error(`${IN_MEMORY} keeps nothing, but DATABASE_URL is set. Use only one of them.`);
		return { folder: null };
	}
	const folder = named ? pathAsTyped(named) : defaultName && path.resolve("data", defaultName);
	return { folder, databaseUrl: readDatabaseUrl() };
}

/** The address under which the proxy serves us. Tokens and passwords cross a network only in HTTPS. */
export function readPublicUrl({ url, host = LOOPBACK }: Options): string | undefined {
	if (url === undefined) {
		if (isLoopback(host)) return undefined;
		throw new Error(`--host ${host} needs an HTTPS proxy in front. Name its address with --url.`);
	}
	const parsed = URL.canParse(url) ? new URL(url) : null;
	const isSafe =
		parsed?.protocol === "https:" || (parsed?.protocol === "http:" && isLoopback(parsed.hostname));
	if (!parsed || !isSafe || parsed.href !== `${parsed.origin}/`)
		throw new Error(
			`--url should be an HTTPS address with no path, such as https://stock.example.com`,
		);
	return parsed.origin;
}

import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { every, except } from "hono/combine";
import { SERVER_ROOTS } from "@/contract/paths";
import type { Env } from "./http";

/** Their names hold a hash of the content. */
const BUILT_FILES = ["/_expo/*", "/assets/*"];
const SERVER_PATHS = SERVER_ROOTS.map((root) => `${root}/*`);

export const hasHashInName = (file: string): boolean => /[.-][0-9a-f]{32}(@\dx)?\./.test(file);

/** The web build. Any address that is not a file or the server's own is one of the app's screens. */
export function webAppRoutes(root: string): Hono<Env> {
	const onFound = (file: string, call: { env: Env["Bindings"] }): void => {
		if (hasHashInName(file))
			call.env.outgoing.setHeader("Cache-Control", "max-age=31536000, immutable");
	};
	const files = serveStatic<Env>({ root, onFound });
	const screens = except(BUILT_FILES, serveStatic<Env>({ root, path: "index.html" }));
	return new Hono<Env>().get("*", except(SERVER_PATHS, every(files, screens)));
}

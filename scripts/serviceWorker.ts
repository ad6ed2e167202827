import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { buildSync } from "esbuild";
import { WORKER_PATH } from "@/device/serviceWorker/protocol";
import { hasHashInName } from "@/server/webApp";

/** Adds the worker that keeps the web build in `folder` for use offline. */
export function buildServiceWorker(folder: string): void {
	const files = fs
		.readdirSync(folder, { recursive: true, encoding: "utf8" })
		.map((name) => `/${name.replaceAll(path.sep, "/")}`)
		.filter((url) => fs.statSync(folder + url).isFile())
		.sort()
		.map((url) => ({
			url,
			// Without a revision, the worker takes what the page has just fetched from the browser's cache.
			revision: hasHashInName(url)
				? null
				: createHash("sha256")
						.update(fs.readFileSync(folder + url))
						.digest("hex"),
		}));
	buildSync({
		entryPoints: ["device/serviceWorker/worker.ts"],
		outfile: folder + WORKER_PATH,
		bundle: true,
		minify: true,
		define: { APP_FILES: JSON.stringify(files), "process.env.NODE_ENV": '"production"' },
	});
}

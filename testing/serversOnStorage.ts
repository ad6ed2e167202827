import { execFile } from "node:child_process";
import path from "node:path";
import { apiAt } from "./apiCaller";
import { createStorage } from "./liveServer";
import { environment, spawnServer } from "./serverProcess";

export const ABSOLUTE_COMMAND = [process.execPath, path.resolve("dist/server.cjs")];

/** A new folder and database, on which a test starts real processes. */
export async function serversOnStorage(engine) {
	const storage = await createStorage(engine);
	const servers = [];
	return {
		...storage,
		async start(args, env = {}) {
			const server = await spawnServer(args, {
				command: ABSOLUTE_COMMAND,
				cwd: storage.folder,
				env: { DATABASE_URL: storage.databaseUrl, ...env },
			});
			servers.push(server);
			return { ...server, ...apiAt(server.url) };
		},
		/** For a command that ends by itself. */
		run(args, env = {}) {
			const [node, script] = ABSOLUTE_COMMAND;
			const options = {
				cwd: storage.folder,
				env: environment({ DATABASE_URL: storage.databaseUrl, ...env }),
				timeout: 30_000,
			};
			return new Promise((resolve) =>
				execFile(node, [script, ...args], options, (error, stdout, stderr) =>
					resolve({ code: error ? (error.code ?? error.signal) : 0, stdout, stderr }),
				),
			);
		},
		async remove() {
			await Promise.all(servers.map((server) => server.stop("SIGKILL")));
			await storage.remove();
		},
	};
}

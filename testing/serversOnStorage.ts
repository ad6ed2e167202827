import path from "node:path";
import { apiAt } from "./apiCaller";
import { createStorage } from "./liveServer";
import { spawnServer } from "./serverProcess";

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
		async remove() {
			await Promise.all(servers.map((server) => server.stop("SIGKILL")));
			await storage.remove();
		},
	};
}

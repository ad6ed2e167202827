import { spawn } from "node:child_process";
import { once } from "node:events";

export const SERVER_COMMAND = [process.execPath, "dist/server.cjs"];

/** A test must never reach a database or a bucket that the machine's own settings name. */
export function environment(settings: Record<string, string | undefined> = {}) {
	return { ...process.env, DATA_DIR: "", DATABASE_URL: "", S3_URL: "", INIT_CWD: "", ...settings };
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

/** Starts the built server, and waits until it has said where it is. */
export async function spawnServer(
	args: string[],
	{
		env = {} as Record<string, string | undefined>,
		command = SERVER_COMMAND,
		cwd = undefined as string | undefined,
	} = {},
) {
	const child = spawn(command[0], [...command.slice(1), ...args], { cwd, env: environment(env) });
	let log = "";
	child.stderr.on("data", (text) => (log += text));
	const exited = once(child, "close");
	const banner = await Promise.race([
		once(child.stdout, "data").then(String),
		exited.then(() => Promise.reject(new Error(`The server did not start: ${log}`))),
	]);
	return {
		banner,
		pid: child.pid!,
		url: /http:\/\/[\d.:]+/.exec(banner)![0],
		log: () => log,
		/** Gives the exit code. */
		async stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
			child.kill(signal);
			return (await exited)[0];
		},
	};
}

import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { environment } from "@/testing/serverProcess";

/** `npm run serve` on a data folder. After a kill it starts again at the same address. */
export class KillableServer {
	url = "http://127.0.0.1:0";
	banner = "";
	private npm: ChildProcess | null = null;

	constructor(readonly folder: string) {}

	async start() {
		// Its first step, the build, must not run under other tests' feet.
		const command = ["run", "--silent", "--ignore-scripts", "serve", "--"];
		const args = [...command, "--port", new URL(this.url).port, "--data", this.folder];
		// A group of its own, so that one signal reaches npm and the server below it.
		const npm = spawn("npm", args, { detached: true, env: environment() });
		let log = "";
		npm.stderr.on("data", (text) => (log += text));
		this.banner = await Promise.race([
			once(npm.stdout, "data").then(String),
			once(npm, "close").then(() => Promise.reject(new Error(`The server did not start: ${log}`))),
		]);
		[this.npm, this.url] = [npm, /http:\/\/[\d.:]+/.exec(this.banner)![0]];
	}

	async kill() {
		if (!this.npm) return;
		process.kill(-this.npm.pid!, "SIGKILL");
		await once(this.npm, "close");
		this.npm = null;
	}
}

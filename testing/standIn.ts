import { spawn } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import axios from "axios";
import { parse } from "csv-parse/sync";

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

/** Starts the built stand-in as `npm start` does, with the demo catalogue or with this JSON. */
export async function startStandIn(
	catalogueJson?: string,
	command = [process.execPath, "dist/stand-in.cjs"],
) {
	const folder = mkdtempSync(path.join(tmpdir(), "stand-in-"));
	const file = path.join(folder, "items.json");
	if (catalogueJson) writeFileSync(file, catalogueJson);
	const options = ["--port", "0", ...(catalogueJson ? ["--catalogue", file] : [])];
	const child = spawn(command[0], [...command.slice(1), ...options], {
		stdio: ["ignore", "pipe", "inherit"],
	});
	const url = await new Promise<string>((resolve, reject) => {
		child.stdout.once("data", (text) => resolve(/http:\/\/[\d.:]+/.exec(String(text))![0]));
		child.once("exit", () => reject(new Error("The stand-in did not start")));
	}).finally(() => rmSync(folder, { recursive: true }));

	async function control(method: string, route: string, body?: object) {
		return (
			await axios.request({ method, url: `${url}/control/${route}`, data: body, proxy: false })
		).data;
	}

	return {
		url,
		stop: () => void child.kill(),
		settings: (change: object) => control("PATCH", "settings", change),
		faults: (change: object) => control("PATCH", "faults", change),
		catalogue: (change: object) => control("POST", "catalogue", change),
		exports: (): Promise<{ fileName: string; companyId: string; text: string }[]> =>
			control("GET", "exports"),
	};
}

export function rowsOf(csv: string): Record<string, string>[] {
	return parse(csv, { delimiter: ";", columns: true, record_delimiter: "\r\n" });
}

import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import axios from "axios";
import { parse } from "csv-parse/sync";
import { spawnServer } from "./serverProcess";

export type DemoServer = Awaited<ReturnType<typeof startDemo>>;

/** Starts the built demo as `npm start` does, with its own catalogue or with this JSON. */
export async function startDemo(catalogueJson?: string, command?: string[]) {
	const folder = mkdtempSync(path.join(tmpdir(), "demo-"));
	const file = path.join(folder, "items.json");
	if (catalogueJson) writeFileSync(file, catalogueJson);
	const options = ["--port", "0", ...(catalogueJson ? ["--catalogue", file] : [])];
	const { url, stop, log } = await spawnServer(options, { command }).finally(() =>
		rmSync(folder, { recursive: true }),
	);

	async function control(method: string, route: string, body?: object) {
		return (
			await axios.request({ method, url: `${url}/control/${route}`, data: body, proxy: false })
		).data;
	}

	await control("PATCH", "faults", { companyRequired: true });
	return {
		url,
		log,
		stop: () => stop("SIGKILL"),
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

import { readFileSync, statSync } from "node:fs";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { parseArgs } from "node:util";
import type { WireItem } from "@/contract/catalogue";
import { messageOf } from "@/contract/wording";
import { Backend } from "./backend";
import { DEMO_ACCOUNT } from "./demo/companies";
import { type ServerOptions, startServer } from "./server";

const DEFAULT_PORT = "8080";
const MAX_CATALOGUE_BYTES = 500e6;
const USAGE = `Options:
  --port N          the port to listen on (default ${DEFAULT_PORT}; 0 takes a free one)
  --catalogue FILE  a JSON array of items, in place of the demo catalogue`;

function readCatalogue(file: string): WireItem[] {
	// npm runs scripts in the package's folder, and notes where it was called from.
	const found = path.resolve(process.env.INIT_CWD ?? "", file);
	try {
		if (statSync(found).size > MAX_CATALOGUE_BYTES) throw new Error("it is larger than 500 MB");
		const items: unknown = JSON.parse(
			new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(found)),
		);
		if (!Array.isArray(items)) throw new Error("it should hold a JSON array of items");
		return items;
	} catch (error) {
		throw new Error(`The catalogue file ${file} can't be read: ${messageOf(error)}`);
	}
}

function readOptions(): { port: number; backend: Backend } {
	const { values } = parseArgs({
		options: {
			port: { type: "string", default: DEFAULT_PORT },
			catalogue: { type: "string" },
			help: { type: "boolean" },
		},
	});
	if (values.help) {
		console.log(USAGE);
		process.exit();
	}
	if (!/^\d{1,5}$/.test(values.port) || Number(values.port) > 65_535) {
		throw new Error(`--port should be a number from 0 to 65535, not "${values.port}"`);
	}
	const items = values.catalogue === undefined ? undefined : readCatalogue(values.catalogue);
	return { port: Number(values.port), backend: new Backend(items) };
}

function explain(error: unknown): string {
	const { code = "", port } = error as { code?: string; port?: number };
	if (code === "EADDRINUSE") return `Port ${port} is in use. Choose another with --port N.`;
	return code.startsWith("ERR_PARSE_ARGS") ? `${messageOf(error)}\n${USAGE}` : messageOf(error);
}

/** Starts the stand-in as the command line says and gives its port, or exits with the cause. */
export async function serveFromCommandLine(
	where: Pick<ServerOptions, "host" | "webFolder">,
): Promise<number> {
	try {
		const { port } = (await startServer({ ...where, ...readOptions() })).address() as AddressInfo;
		const { email, password, pin } = DEMO_ACCOUNT;
		if (where.webFolder) console.log(`App:      http://127.0.0.1:${port}`);
		console.log(
			`Control:  http://127.0.0.1:${port}/control\nSign in:  ${email}, password ${password}, PIN ${pin}`,
		);
		return port;
	} catch (error) {
		console.error(explain(error));
		process.exit(1);
	}
}

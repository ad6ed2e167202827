import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import type { Hono } from "hono";
import { authoriser } from "./api/authorise";
import { createApp, listenerOf } from "./app";
import { CataloguePages } from "./catalogue/pages";
import type { Database } from "./database/database";
import { openForServing, type Storage } from "./database/open";
import type { InstallationKind } from "./database/tables";
import { causeOf, codeOf } from "./errors";
import { type Bucket, bucketDestination } from "./files/bucket";
import { Courier } from "./files/courier";
import type { Destination } from "./files/destination";
import { folderDestination } from "./files/folder";
import type { Call, Env } from "./http";
import { AttendedImports } from "./import/attended";
import type { Log } from "./log";
import type { Services } from "./services";

const STOP_GRACE_MS = 10_000;
/** Longer than proxies keep an idle connection, so that none reuses one that is just closing. */
const KEEP_ALIVE_MS = 125_000;
/** The largest upload on the slowest link that the app waits for. */
const REQUEST_MS = 3600_000;

export interface ServerOptions extends Storage {
	kind: InstallationKind;
	host: string;
	port: number;
	log: Log;
	bucket?: Bucket;
	/** The address of the proxy in front, if there is one. */
	publicUrl?: string;
	webFolder?: string;
	/** Runs before the first request, and may give what stands in front of the routes. */
	prepare?(database: Database): Promise<Hono<Env>>;
}

export interface RunningServer {
	port: number;
	http: Server;
	app: Hono<Env>;
	database: Database;
	destination: Destination | null;
	/** Lets the work under way finish, for a while. */
	stop(graceMs?: number): Promise<void>;
}

function addressOf(call: Call, isBehindProxy: boolean): string {
	// Only the last entry is the proxy's own word. The caller can write the others.
	const forwarded = isBehindProxy && call.req.header("X-Forwarded-For")?.split(",").at(-1)?.trim();
	return forwarded || (call.env.incoming.socket.remoteAddress ?? "");
}

function destinationOf({ bucket, folder }: ServerOptions): Destination | null {
	if (bucket) return bucketDestination(bucket);
	return folder ? folderDestination(path.join(folder, "exports")) : null;
}

async function listen({ host, port }: ServerOptions): Promise<Server> {
	const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_MS });
	await once(http.listen(port, host), "listening").catch((error) => {
		throw new Error(
			codeOf(error) === "EADDRINUSE"
				? `Port ${port} is in use. Choose another with --port N.`
				: `The server can't listen on ${host}, port ${port}: ${causeOf(error)}`,
		);
	});
	return http;
}

async function finishRequests(http: Server, deadline: Promise<unknown>): Promise<void> {
	const closed = new Promise((resolve) => http.close(resolve));
	// Node closes only the connections that are idle now, and not those that finish later.
	const sweep = setInterval(() => http.closeIdleConnections(), 50);
	await Promise.race([closed, deadline]);
	clearInterval(sweep);
	http.closeAllConnections();
}

/** The port is taken first, so that a start that fails on it has changed nothing. Early requests wait. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
	const { log, webFolder, publicUrl } = options;
	const early: Parameters<RequestListener>[] = [];
	const http = (await listen(options)).on("request", (...call) => early.push(call));
	let opened: Awaited<ReturnType<typeof openForServing>> | undefined;
	let courier: Courier | null = null;
	let imports: AttendedImports | undefined;
	async function stop(graceMs = STOP_GRACE_MS): Promise<void> {
		const deadline = sleep(graceMs, null, { ref: false });
		await finishRequests(http, deadline);
		await Promise.race([Promise.all([courier?.stop(), imports?.stop()]), deadline]);
		await opened?.close();
	}
	try {
		const { database } = (opened = await openForServing(options, options.kind));
		const front = await options.prepare?.(database);
		const destination = destinationOf(options);
		courier = destination && new Courier(database, destination, log);
		imports = new AttendedImports(database, log);
		const services: Services = {
			database,
			log,
			imports,
			publicUrl,
			authorise: authoriser(database),
			pages: new CataloguePages(database, log),
			onUpload: () => courier?.wake(),
			addressOf: (call) => addressOf(call, publicUrl !== undefined),
		};
		const app = createApp(services, { front, webFolder });
		const answer = listenerOf(app);
		http.removeAllListeners("request").on("request", answer);
		for (const call of early.splice(0)) answer(...call);
		return { port: (http.address() as AddressInfo).port, http, app, database, destination, stop };
	} catch (error) {
		await stop(0);
		throw error;
	}
}

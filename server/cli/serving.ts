import { newSetUpToken } from "@/server/accounts/setUp";
import { nameOfDatabase, type Storage } from "@/server/database/open";
import { prepareDemo } from "@/server/demo/prepare";
import { DEMO_ACCOUNT, DEMO_RESELLER } from "@/server/demo/seed";
import { causeOf } from "@/server/errors";
import { createLog } from "@/server/log";
import { OFFICE, SET_UP_PATH } from "@/server/office/paths";
import { type RunningServer, type ServerOptions, startServer } from "@/server/start";
import { readBucket } from "./environment";
import {
	LIVE_FOLDER,
	LOOPBACK,
	type Options,
	pathAsTyped,
	readPort,
	readPublicUrl,
	readStorage,
} from "./options";
import { onStopRequest } from "./stopRequests";

async function startUntilSignal(options: Omit<ServerOptions, "log">): Promise<RunningServer> {
	const log = createLog();
	const server = await startServer({ ...options, log });
	onStopRequest(async () => {
		try {
			await server.stop();
			process.exit(0);
		} catch (error) {
			console.error(`The server did not stop cleanly: ${causeOf(error)}`);
			process.exit(1);
		}
	});
	return server;
}

function announce(lines: Record<string, string | null | undefined>): void {
	const given = Object.entries(lines).filter(([, value]) => value);
	console.log(given.map(([name, value]) => `${`${name}:`.padEnd(10)}${value}`).join("\n"));
}

function storageLines(storage: Storage, server: RunningServer): Parameters<typeof announce>[0] {
	return { Database: nameOfDatabase(storage), Files: server.destination?.name };
}

export async function serveDemo(
	options: Options,
	where: Pick<ServerOptions, "host" | "webFolder">,
): Promise<number> {
	const port = readPort(options);
	const folderName = options.port === undefined ? "demo" : port === 0 ? null : `demo-${port}`;
	const storage = readStorage(options, folderName);
	const file = options.catalogue;
	const server = await startUntilSignal({
		...where,
		...storage,
		kind: "demo",
		port,
		prepare: prepareDemo(file === undefined ? undefined : pathAsTyped(file)),
	});
	const { email, password, pin } = DEMO_ACCOUNT;
	const url = `http://${LOOPBACK}:${server.port}`;
	announce({
		App: where.webFolder && url,
		Control: `${url}/control`,
		"Sign in": `${email}, password ${password}, PIN ${pin}`,
		Office: `${url}${OFFICE} as ${DEMO_RESELLER}, password ${password}`,
		...storageLines(storage, server),
	});
	return server.port;
}

export async function serveLive(options: Options, webFolder: string): Promise<void> {
	const { host = LOOPBACK } = options;
	const [publicUrl, storage] = [readPublicUrl(options), readStorage(options, LIVE_FOLDER)];
	const server = await startUntilSignal({
		...storage,
		kind: "live",
		host,
		port: readPort(options),
		bucket: readBucket(),
		publicUrl,
		webFolder,
	});
	const ownUrl = `http://${host.includes(":") ? `[${host}]` : host}:${server.port}`;
	const url = publicUrl ?? ownUrl;
	const token = await newSetUpToken(server.database);
	announce({
		Listens: publicUrl && ownUrl,
		App: url,
		Office: url + OFFICE,
		...storageLines(storage, server),
		"Set up": token && `${url}${SET_UP_PATH}?token=${token}`,
	});
}

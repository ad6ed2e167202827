import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { newSetUpToken } from "@/server/accounts/setUp";
import { createLog } from "@/server/log";
import { startServer } from "@/server/start";
import { addCompany, apiAt, setUpReseller } from "./apiCaller";
import { createPostgresDatabase, postgresUrl } from "./postgres";

/** Runs the same tests on SQLite and, where there is one, on PostgreSQL. */
export function onEachDatabase(tests) {
	describe("on SQLite", () => void tests("sqlite"));
	(postgresUrl ? describe : describe.skip)("on PostgreSQL", () => void tests("postgres"));
}

export async function createStorage(engine = "sqlite") {
	const folder = mkdtempSync(path.join(tmpdir(), "server-"));
	const postgres = engine === "postgres" ? await createPostgresDatabase() : null;
	return {
		folder,
		databaseUrl: postgres?.url,
		async remove() {
			await postgres?.drop();
			rmSync(folder, { recursive: true });
		},
	};
}

/** The server for real use, in this process, set up and with a reseller who is signed in. */
export async function liveServer(engine, options = {}) {
	const storage = await createStorage(engine);
	const logged = [];
	const log = createLog({ write: (line) => logged.push(line) });
	const server = await startServer({
		...storage,
		kind: "live",
		host: "127.0.0.1",
		port: 0,
		log,
		...options,
	});
	const api = apiAt(`http://127.0.0.1:${server.port}`);
	const link = `/office/set-up?token=${await newSetUpToken(server.database)}`;
	const reseller = await setUpReseller(api, link);
	let companies = 0;
	return {
		...server,
		...api,
		storage,
		logged,
		reseller,
		addCompany: (id = `shop-${++companies}`) => addCompany(api, reseller, id),
		close: () => server.stop(1000).then(storage.remove),
	};
}

/** Every row, as text. The counts of wrong passwords and the files that wait change by themselves. */
export async function contentsOf(database, except = ["password_tries", "hand_overs"]) {
	const names = (await database.introspection.getTables()).map(({ name }) => name);
	const tables = {};
	for (const name of names.filter((each) => !except.includes(each))) {
		const rows = await database.selectFrom(name).selectAll().execute();
		tables[name] = rows.map((row) => JSON.stringify(row)).sort();
	}
	return tables;
}

export async function eventually(check, patienceMs = 20_000) {
	for (const end = performance.now() + patienceMs; ; await sleep(25)) {
		try {
			return await check();
		} catch (error) {
			if (performance.now() > end) throw error;
		}
	}
}

/** Moves the clock on, until the mocks are restored. */
export function skipTime(ms) {
	const later = Date.now() + ms - performance.now();
	jest.spyOn(Date, "now").mockImplementation(() => Math.round(later + performance.now()));
}

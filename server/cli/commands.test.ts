import { once } from "node:events";
import fs from "node:fs";
import { request } from "node:http";
import path from "node:path";
import Sqlite from "libsql";
import {
	addCompany,
	apiAt,
	checksumOf,
	download,
	RESELLER,
	setUpReseller,
} from "@/testing/apiCaller";
import { wireItem } from "@/testing/catalogueServer";
import { eventually, onEachDatabase } from "@/testing/liveServer";
import { postgresUrl, runSql } from "@/testing/postgres";
import { spawnServer } from "@/testing/serverProcess";
import { serversOnStorage } from "@/testing/serversOnStorage";

const DEMO_LOGIN = { email: "demo@example.com", password: "demo" };

let storage;
function useStorage(engine) {
	beforeEach(async () => (storage = await serversOnStorage(engine)));
	afterEach(() => storage.remove());
}

const start = (line, env) => storage.start(line.split(" "), env);

const run = (line, env) => storage.run(line.split(" "), env);

async function failureOf(line, env) {
	const { code, stderr } = await run(line, env);
	expect([code, stderr]).toEqual([1, expect.not.stringMatching(/^\s+at /m)]);
	return stderr;
}

const signInToDemo = async (server) =>
	(await server.get("POST /api/auth/login", { body: DEMO_LOGIN })).accessToken;
const inFolder = (name) => path.join(storage.folder, name);

onEachDatabase((engine) => {
	useStorage(engine);

	test("the demo keeps its files, settings, catalogue and sign-ins over a restart, but not its faults", async () => {
		fs.writeFileSync(
			inFolder("items.json"),
			`\ufeff${JSON.stringify([wireItem("é")], null, 2).replaceAll("\n", "\r\n")}`,
		);
		const first = await start("--port 0 --data kept --catalogue items.json", { S3_URL: "ignored" });
		const token = await signInToDemo(first);
		await first.upload(token, "a.csv", "é");
		const settings = await first.get("PATCH /control/settings", {
			body: { captureTypes: [{ id: "sale" }] },
		});
		await first.get("PATCH /control/faults", { body: { settings: true } });
		expect(await first.stop()).toBe(0);

		const second = await start("--port 0", { DATA_DIR: "kept" });
		expect(await second.get("GET /api/settings", { token })).toEqual(settings);
		expect((await download([second], token)).items).toEqual([wireItem("é")]);
		expect(await second.get("GET /control/exports")).toEqual([
			{ fileName: "a.csv", companyId: "grocer", text: "é" },
		]);
		await eventually(() =>
			expect(fs.readFileSync(inFolder("kept/exports/grocer/incoming/a.csv"), "utf8")).toBe("é"),
		);
		expect(first.log() + second.log()).toBe("");
	});

	test("each start prints a set-up link until one has been used, and only one of them works", async () => {
		const first = await start("serve --port 0");
		await first.stop();
		const second = await start("serve --port 0 --url https://stock.example.com/");
		expect(second.banner).toMatch(/Set up: +https:\/\/stock\.example\.com\/office\/set-up\?token=/);
		const body = String(new URLSearchParams(RESELLER));
		expect((await second.ask("POST /office/set-up?token=guess", { body })).status).toBe(403);
		const answers = await Promise.all(
			[first, second].map(({ banner }, at) =>
				second.ask(`POST ${/\/office\S+/.exec(banner)[0]}`, {
					body: body.replace("reseller", `r${at}`),
				}),
			),
		);
		expect(answers.map(({ status }) => status).sort()).toEqual([303, 410]);
		await second.stop();
		expect((await start("serve --port 0")).banner).not.toContain("Set up");
	});

	test.each([
		["--port 0 --data d", "serve --port 0 --data d", "it holds the demo"],
		["serve --port 0 --data d", "--port 0 --data d", "it holds real data"],
	])("a database made by %j is refused by %j", async (maker, other, cause) => {
		await (await start(maker)).stop();
		const contents = () =>
			storage.databaseUrl
				? runSql(storage.databaseUrl, "select *, (select count(*) from devices) from installation")
				: checksumOf(fs.readFileSync(inFolder("d/database.sqlite")));
		const before = await contents();
		expect(await failureOf(other)).toContain(cause);
		expect(await contents()).toEqual(before);
	});

	test("a database from a newer release is refused", async () => {
		await (await start("serve --port 0")).stop();
		const statement = "update installation set schema_version = 99";
		if (storage.databaseUrl) await runSql(storage.databaseUrl, statement);
		else new Sqlite(inFolder("data/live/database.sqlite")).exec(statement);
		for (const line of ["serve --port 0", "reset-password a@example.com"])
			expect(await failureOf(line)).toMatch(/from a newer release \(schema 99.*Update the server/);
	});

	test("a lost password is reset beside the running server, and the old one ends", async () => {
		const server = await start("serve --port 0");
		const token = await setUpReseller(server, server.banner);
		expect(await failureOf("reset-password who@example.com")).toContain(
			`signs in as ${RESELLER.email}`,
		);
		const [password] = /\w+$/m.exec((await run("reset-password Reseller@Example.com")).stdout);
		const answers = [
			await server.ask("GET /api/companies", { token }),
			await server.ask("POST /api/admin/login", { body: RESELLER }),
			await server.ask("POST /api/admin/login", { body: { ...RESELLER, password } }),
		];
		expect(answers.map(({ status }) => status)).toEqual([401, 401, 200]);
	});

	test("a stop lets an upload that is under way finish", async () => {
		const server = await start("serve --port 0");
		const shop = await addCompany(server, await setUpReseller(server, server.banner), "shop");
		const headers = {
			Authorization: `Bearer ${shop.device.token}`,
			"X-Checksum": checksumOf("first half, second half"),
			Expect: "100-continue",
		};
		const upload = request(`${server.url}/api/exports/a.csv`, { method: "PUT", headers });
		await once(upload, "continue");
		upload.write("first half, ");
		const stopped = [server.stop("SIGINT"), server.stop("SIGTERM")];
		await eventually(() => expect(server.ask("GET /health")).rejects.toThrow());
		const [answer] = await once(upload.end("second half"), "response");
		expect([answer.statusCode, await stopped[1], server.log()]).toEqual([204, 0, ""]);
		await start("serve --port 0");
		await eventually(() => fs.statSync(inFolder("data/live/exports/shop/incoming/a.csv")));
	});
});

describe("the command line", () => {
	useStorage("sqlite");

	test("the demo's folder follows its port, and with port 0 or :memory: there is none", async () => {
		const free = await start("--port 0");
		const { port } = new URL(free.url);
		expect(await failureOf(`--port ${port}`)).toBe(
			`Port ${port} is in use. Choose another with --port N.\n`,
		);
		await free.stop();
		await (await start(`--port ${port} --data :memory:`)).stop();
		expect(fs.readdirSync(storage.folder)).toEqual([]);
		await start(`--port ${port}`);
		expect(fs.statSync(inFolder(`data/demo-${port}/database.sqlite`)).mode & 0o777).toBe(0o600);
	});

	test("stopping npm stops its server", async () => {
		const command = ["npm", "run", "-s", "--ignore-scripts", "serve", "--"];
		const server = await spawnServer(["--port", "0", "--data", storage.folder], { command });
		// This waits for all that share its output.
		await server.stop();
		await expect(apiAt(server.url).ask("GET /health")).rejects.toThrow("ECONNREFUSED");
		expect(server.log()).toBe("");
	});

	test("a second server on one folder is refused, until the first is gone in any way", async () => {
		const first = await start("serve --port 0");
		expect(await failureOf("serve --port 0")).toMatch(/data.live.*another server is using it/);
		await first.get("GET /health");
		await first.stop("SIGKILL");
		expect(await (await start("serve --port 0")).get("GET /health")).toEqual({ status: "ok" });
	});

	test.each([
		["--port http", {}, '--port should be a number from 0 to 65535, not "http"'],
		["--prot", {}, /Unknown option '--prot'[^]*--catalogue FILE/],
		["server", {}, /"server" is not expected here[^]*serve /],
		["serve --catalogue items.json", {}, "Unknown option '--catalogue'"],
		["--host 0.0.0.0", {}, "Unknown option '--host'"],
		["serve --host 0.0.0.0", {}, "needs an HTTPS proxy in front"],
		["serve --url http://stock.example.com", {}, "--url should be an HTTPS address"],
		["serve --url https://example.com/stock", {}, "with no path"],
		[
			"serve --port 0",
			{ DATABASE_URL: "mysql://user:secret@localhost/db" },
			"DATABASE_URL should have the form",
		],
		["serve --port 0", { S3_URL: "s3://bucket" }, "S3_URL should have the form"],
		[
			"serve --port 0",
			{ S3_URL: "https://key:a/secret@localhost/bucket" },
			"S3_URL should have the form",
		],
		["serve --data :memory:", { DATABASE_URL: "postgres://localhost/db" }, "Use only one of them"],
		["backup", {}, "FILE is missing"],
		["backup copy.sqlite", {}, "it is not there"],
		["backup copy.sqlite", { DATABASE_URL: "postgres://localhost/db" }, "Use pg_dump"],
		["restore copy.sqlite", {}, "There is no file"],
		[
			"restore copy.sqlite",
			{ DATABASE_URL: "postgres://localhost/db" },
			"BACKUP should have the form",
		],
		[
			"restore postgres://localhost/db",
			{ DATABASE_URL: "postgres://localhost/db" },
			"still name the old database",
		],
	])("%j with %j is refused with its cause, and makes nothing", async (line, env, cause) => {
		const failure = await failureOf(line, env);
		expect(failure).toMatch(cause);
		expect([failure.includes("secret@"), fs.readdirSync(storage.folder)]).toEqual([false, []]);
	});

	test("an unreachable database is named without its password", async () => {
		const gone = await start("--port 0");
		await gone.stop();
		const { host } = new URL(gone.url);
		expect(
			await failureOf("serve --port 0", { DATABASE_URL: `postgres://user:secret@${host}/stock` }),
		).toBe(`The database postgres://${host}/stock can't be used: connect ECONNREFUSED ${host}\n`);
	});

	test("a file that is no database, or another program's, is refused and left as it is", async () => {
		fs.mkdirSync(inFolder("text"));
		fs.writeFileSync(inFolder("text/database.sqlite"), "notes");
		fs.mkdirSync(inFolder("other"));
		new Sqlite(inFolder("other/database.sqlite")).exec("create table files (name)");
		for (const [name, cause] of [
			["text", "not a database"],
			["other", "table files already exists"],
		]) {
			const before = fs.readFileSync(inFolder(`${name}/database.sqlite`));
			expect(await failureOf(`serve --port 0 --data ${name}`)).toContain(cause);
			expect(fs.readFileSync(inFolder(`${name}/database.sqlite`))).toEqual(before);
		}
	});

	test("a backup is private, and replaces no file", async () => {
		await start("serve --port 0");
		expect((await run("backup backups/first.sqlite")).code).toBe(0);
		expect(await failureOf("backup backups/first.sqlite")).toContain("is there already");
		expect(fs.readdirSync(inFolder("backups"))).toEqual(["first.sqlite"]);
		expect(fs.statSync(inFolder("backups/first.sqlite")).mode & 0o777).toBe(0o600);
	});

	test.each([
		[null, "no such file"],
		["code;description", "has no rows"],
		["Name;Price\nTea;2", "has no code column"],
		["SKU;Price\nA;1.234", "What is 1.234.*import it in the back office"],
		['{"items": []}', "should hold a JSON array of items"],
		[Buffer.from('["cr\xe8me"]', "latin1"), "not valid for encoding utf-8"],
	])("a catalogue file that holds %j is refused with the cause", async (content, cause) => {
		if (content !== null) fs.writeFileSync(inFolder("items.json"), content);
		expect(await failureOf("--port 0 --catalogue items.json")).toMatch(
			new RegExp(`^The catalogue file .*json can't be read: .*${cause}`),
		);
	});
});

(postgresUrl ? describe : describe.skip)("a server whose PostgreSQL goes away", () => {
	useStorage("postgres");

	test("says so, acknowledges nothing, and goes on when it is back", async () => {
		const server = await start("serve --port 0");
		const { device } = await addCompany(server, await setUpReseller(server, server.banner), "shop");
		const name = new URL(storage.databaseUrl).pathname.slice(1);
		await runSql(postgresUrl, `alter database ${name} allow_connections false`);
		await runSql(
			postgresUrl,
			`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
		);
		const answers = [
			await server.ask("GET /health"),
			await server.upload(device.token, "a.csv", "x"),
		];
		expect(answers.map(({ status, data }) => [status, data.message])).toEqual(
			Array(2).fill([503, expect.stringContaining("can't reach its database")]),
		);
		await runSql(postgresUrl, `alter database ${name} allow_connections true`);
		expect((await server.upload(device.token, "a.csv", "x")).status).toBe(204);
	});
});

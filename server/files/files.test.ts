import fs from "node:fs";
import { sql } from "kysely";
import { addDevice, checksumOf } from "@/testing/apiCaller";
import { eventually, liveServer, onEachDatabase } from "@/testing/liveServer";

const EVERY_BYTE = Buffer.from(Array.from({ length: 256 }, (_, at) => at));

onEachDatabase((engine) => {
	let live, shop, token;
	beforeAll(async () => (live = await liveServer(engine)));
	beforeEach(async () => {
		shop = await live.addCompany();
		token = shop.device.token;
	});
	afterAll(() => live.close());

	const list = (query = "") => live.get(`GET ${shop.path}/files${query}`, { token: shop.key });
	const names = async (query) => (await list(query)).map(({ fileName }) => fileName);
	const exported = (name) => `${live.storage.folder}/exports/${shop.id}/incoming/${name}`;

	test("a file is listed with its session, and a second file of that session says so", async () => {
		const session = { "X-Session-Id": "s-1", "X-Capture-Type": "inventory", "X-Not-Counted": "2" };
		await live.upload(token, "a.csv", "é", {
			...session,
			"X-Reference": encodeURIComponent("Gang 7 – süd\0"),
		});
		await live.upload(token, "plain.csv", "1");
		await live.upload(token, "b.csv", "again", session);
		await live.upload(token, "plain2.csv", "2");
		await eventually(async () =>
			expect((await list()).map(({ handedOver }) => handedOver)).toEqual([true, true, true, true]),
		);
		const files = await list();
		expect(files[0]).toEqual({
			fileName: "a.csv",
			deviceId: shop.device.id,
			size: 2,
			checksum: checksumOf("é"),
			receivedAt: expect.stringMatching(/^\d{4}-.*Z$/),
			importedAt: null,
			sessionId: "s-1",
			captureType: "inventory",
			reference: "Gang 7 – süd ",
			notCounted: 2,
			repeats: null,
			handedOver: true,
		});
		expect(files.map(({ repeats }) => repeats)).toEqual([null, null, "a.csv", null]);
	});

	test.each([
		["every byte", EVERY_BYTE],
		["no byte", Buffer.alloc(0)],
		["20 MB", Buffer.alloc(20e6, "é;")],
	])("a file of %s comes back byte for byte", async (_name, bytes) => {
		await live.upload(token, "a.csv", bytes, { "X-Checksum": checksumOf(bytes).toUpperCase() });
		expect(await live.get("GET /api/exports/a.csv/meta", { token })).toEqual({
			size: bytes.length,
			checksum: checksumOf(bytes),
		});
		const answer = await fetch(`${live.url}${shop.path}/files/a.csv`, {
			headers: { Authorization: `Bearer ${shop.key}` },
		});
		expect(checksumOf(Buffer.from(await answer.arrayBuffer()))).toBe(checksumOf(bytes));
		expect(answer.headers.get("X-Checksum")).toBe(checksumOf(bytes));
		await eventually(() =>
			expect(checksumOf(fs.readFileSync(exported("a.csv")))).toBe(checksumOf(bytes)),
		);
	});

	test("a marked file is no longer new, and a repeated upload neither revives nor rewrites it", async () => {
		for (const name of ["a.csv", "b.csv", "c.csv"]) await live.upload(token, name, name);
		await eventually(() => fs.rmSync(exported("a.csv")));
		await live.get(`PUT ${shop.path}/files/a.csv/imported`, { token: shop.key });
		const [{ importedAt }] = await list("?state=all");
		await live.get(`PUT ${shop.path}/files/a.csv/imported`, { token: shop.key });
		const sameButRenamedDevice = await addDevice(live, live.reseller, shop.id);
		for (const sender of [token, sameButRenamedDevice.token]) {
			expect((await live.upload(sender, "a.csv", "a.csv")).status).toBe(204);
			expect((await live.get("GET /api/exports/a.csv/meta", { token: sender })).size).toBe(5);
		}
		await live.upload(token, "d.csv", "later");
		await eventually(() =>
			expect(fs.readdirSync(exported(""))).toEqual(["b.csv", "c.csv", "d.csv"]),
		);
		expect([
			await names(),
			await names("?after=b.csv"),
			(await list("?state=all"))[0].importedAt,
		]).toEqual([["b.csv", "c.csv", "d.csv"], ["c.csv", "d.csv"], importedAt]);
		await live.get(`DELETE ${shop.path}/files/a.csv/imported`, { token: shop.key });
		expect(await names()).toHaveLength(4);
	});

	test("a file that can't be handed over holds up no other, and follows once it can", async () => {
		const blocked = `${live.storage.folder}/exports/${shop.id}`;
		fs.mkdirSync(`${live.storage.folder}/exports`, { recursive: true });
		fs.writeFileSync(blocked, "a file where the folder should be");
		expect((await live.upload(token, "a.csv", "waits")).status).toBe(204);
		await eventually(() => expect(live.logged.join()).toContain("A file was not handed over"));
		const other = await live.addCompany();
		await live.upload(other.device.token, "b.csv", "goes");
		await eventually(() =>
			fs.statSync(`${live.storage.folder}/exports/${other.id}/incoming/b.csv`),
		);
		expect(await list()).toMatchObject([{ handedOver: false }]);
		fs.rmSync(blocked);
		await eventually(() => expect(fs.readFileSync(exported("a.csv"), "utf8")).toBe("waits"));
	});

	test("a commit waits for the disk", async () => {
		const asked = {
			sqlite: [sql`pragma synchronous`, { synchronous: 2 }],
			postgres: [sql`show synchronous_commit`, { synchronousCommit: "on" }],
		};
		const [query, expected] = asked[engine];
		expect((await query.execute(live.database)).rows).toEqual([expected]);
	});
});

test("a full disk refuses an upload, and the same upload works once there is room", async () => {
	const live = await liveServer("sqlite");
	try {
		const { device, path, key } = await live.addCompany();
		const content = "x".repeat(1e6);
		// SQLite takes this to mean as many pages as it has, and then fails as it does on a full disk.
		await sql`pragma max_page_count = 1`.execute(live.database);
		const { status, data } = await live.upload(device.token, "a.csv", content);
		expect([status, data.message]).toEqual([
			507,
			"The server's disk is full, so nothing was stored",
		]);
		expect((await live.ask("GET /api/exports/a.csv/meta", device)).status).toBe(404);
		expect(await live.get(`GET ${path}/files`, { token: key })).toEqual([]);
		await sql`pragma max_page_count = 100000`.execute(live.database);
		expect((await live.upload(device.token, "a.csv", content)).status).toBe(204);
	} finally {
		await live.close();
	}
});

import fs from "node:fs";
import { compareSync } from "bcryptjs";
import { findItems, openCatalogue, searchItems, takeItems } from "@/server/catalogue/reading";
import { createLog } from "@/server/log";
import { startServer } from "@/server/start";
import { apiAt, checksumOf, download } from "@/testing/apiCaller";
import { dumpRows, loadDump } from "@/testing/databaseDump";
import { createStorage, eventually, onEachDatabase, skipTime } from "@/testing/liveServer";
import { signInToOffice } from "@/testing/officeCaller";
import released from "@/testing/schema1.json";
import { Database } from "./database";
import { MIGRATIONS } from "./migrate";
import { openForServing } from "./open";
import { postgresEngine } from "./postgres";
import { sqliteEngine, sqliteFile } from "./sqlite";

const SHOP = "/api/companies/shop";
const { given } = released;

test("the pinned database has rows in every table", () => {
	expect(Object.keys(released.tables).filter((name) => !released.tables[name][0])).toEqual([]);
});

onEachDatabase((engine) => {
	let storage, server, ddl;
	beforeEach(async () => {
		const { folder, databaseUrl } = (storage = await createStorage(engine));
		const database = new Database(
			databaseUrl ? postgresEngine(databaseUrl) : sqliteEngine(sqliteFile(folder)),
		);
		await loadDump(database, engine, released).finally(() => database.destroy());
		[server, ddl] = [null, database.engine.ddl];
		skipTime(released.writtenAt - Date.now());
	});
	afterEach(async () => {
		jest.restoreAllMocks();
		await server?.stop();
		await storage.remove();
	});

	async function serve() {
		const log = createLog();
		server = await startServer({ ...storage, kind: "live", host: "127.0.0.1", port: 0, log });
		return apiAt(`http://127.0.0.1:${server.port}`);
	}

	test("the released migration is as it was: a change of the schema needs a new one", () => {
		expect(MIGRATIONS[0](ddl)).toEqual(released.statements[engine]);
	});

	test("a database of schema 1 keeps every row when it is opened", async () => {
		const { database, close } = await openForServing(storage, "live");
		const rows = await dumpRows(database, released.statements[engine]).finally(close);
		expect(rows).toMatchObject(released.tables);
	});

	test("its passwords, tokens, QR code, PIN and settings hold", async () => {
		const api = await serve();
		const grants = [
			await api.get("POST /api/auth/login", { body: given.till }),
			await api.get("POST /api/auth/device", { body: given.qr }),
			await api.get("POST /api/auth/refresh", { body: { refreshToken: given.refreshToken } }),
		];
		expect(grants).toMatchObject(Array(3).fill({ companyId: "shop", deviceId: "till-1" }));
		const settings = await api.get("GET /api/settings", { token: given.accessToken });
		expect(compareSync("4321", settings.device.pinHash)).toBe(true);
		expect(settings.weightRules).toMatchObject([{ prefixes: ["21"], valueKind: "price" }]);
		expect(settings.captureTypes.filter(({ enabled }) => enabled)).toMatchObject([
			{ id: "inventory" },
			{ id: "goodsIn", filePrefix: "WE" },
		]);
		const { accessToken: token } = await api.get("POST /api/admin/login", { body: given.manager });
		expect(await api.get("GET /api/companies", { token })).toMatchObject([{ id: "shop" }]);
		expect(await api.get(`GET ${SHOP}/former-devices`, { token: given.reseller })).toHaveLength(1);
	});

	test("its catalogue is downloaded whole and as a delta, looked up and searched", async () => {
		const api = await serve();
		expect((await download([api], given.accessToken)).items).toMatchObject([
			{ code: "2012345", description: "Äpfel, lose", stock: "12.500", unit: "kg" },
			{ code: "BOLT-8", altCodes: ["5449000000996"], salePrice: null, stock: "-3.000" },
			{ code: "007", salePrice: "1.35", costPrice: "0.80", packs: [{ code: "14006381333938" }] },
		]);
		expect(await download([api], given.accessToken, { since: given.firstVersion })).toMatchObject({
			full: false,
			items: [{ code: "007" }],
			removed: ["OLD"],
		});
		const catalogue = await openCatalogue(server.database, "shop");
		const found = [
			...(await findItems(catalogue, ["4006381333931", "bolt-8", "OLD"])),
			...(await takeItems(searchItems(catalogue, "CREME 200", 0), 9)),
		];
		expect(found.map((item) => item?.code)).toEqual(["007", "BOLT-8", undefined, "007"]);
	});

	test("its imports and history are shown, and the one that waited is published", async () => {
		const api = await serve();
		const rejected = await api.get(`GET ${SHOP}/imports/2/rejected`, { token: given.key });
		expect(rejected).toContain("5;BAD;Bad;");
		const office = await signInToOffice(api, given.manager);
		expect((await office.open("/office/administration/history")).text).toContain("second.csv");
		const preview = await office.open("/office/companies/shop/imports/3");
		expect(preview.text).toMatch(/Added 1.*As the last file with these columns/);
		await preview.press("Publish");
		await eventually(async () =>
			expect((await download([api], given.accessToken)).items).toHaveLength(4),
		);
	});

	test("its files keep their bytes and marks, and only the one that waited is handed over", async () => {
		const api = await serve();
		const files = await eventually(async () => {
			const all = await api.get(`GET ${SHOP}/files?state=all`, { token: given.key });
			expect(all).toMatchObject([
				{ reference: "Gang 7 – Süd", notCounted: 1, importedAt: expect.any(String) },
				{ fileName: "INV_2.csv", importedAt: null, handedOver: true },
			]);
			return all;
		});
		const incoming = `${storage.folder}/exports/shop/Lager Süd/in`;
		expect(fs.readdirSync(incoming)).toEqual(["INV_2.csv"]);
		const contents = [
			await api.get(`GET ${SHOP}/files/INV_1.csv`, { token: given.key }),
			fs.readFileSync(`${incoming}/INV_2.csv`),
		];
		expect(contents.map(checksumOf)).toEqual(files.map(({ checksum }) => checksum));
		const meta = await api.get("GET /api/exports/INV_1.csv/meta", { token: given.accessToken });
		expect(meta.checksum).toBe(files[0].checksum);
	});
});

import fs from "node:fs";
import path from "node:path";
import Sqlite from "libsql";
import { addCompany, addDevice, download, RESELLER, setUpReseller } from "@/testing/apiCaller";
import { wireItem } from "@/testing/catalogueServer";
import { eventually, onEachDatabase } from "@/testing/liveServer";
import { postgresUrl, runSql } from "@/testing/postgres";
import { serversOnStorage } from "@/testing/serversOnStorage";

const loginOf = (name) => ({ email: `${name}@example.com`, password: "the first password" });
const [LEAVER, MANAGER, TILL] = ["leaver", "manager", "till"].map(loginOf);
const NEW_PASSWORD = { password: "the second password" };

onEachDatabase((engine) => {
	let storage, server, token, shop, stolen, leakedKey, later, backup;
	const inFolder = (name) => path.join(storage.folder, name);
	const start = async () => (server = await storage.start(["serve", "--port", "0"]));
	const manage = (request, body) => server.get(request, { token, body });
	const publish = (code) => manage(`POST ${shop.path}/catalogue`, { items: [wireItem(code)] });
	const listFiles = () => manage(`GET ${shop.path}/files?state=all`);
	const nameIn = (url) => new URL(url).pathname.slice(1);

	async function backUp() {
		await server.stop();
		backup = engine === "sqlite" ? "copy.sqlite" : `${storage.databaseUrl}_copy`;
		if (engine === "sqlite") await storage.run(["backup", backup]);
		else
			await runSql(
				postgresUrl,
				`create database ${nameIn(backup)} template ${nameIn(storage.databaseUrl)}`,
			);
		fs.rmSync(inFolder("data/live/exports"));
		await start();
	}

	async function restore(env) {
		const { code, stdout, stderr } = await storage.run(["restore", backup], env);
		expect([code, stderr]).toEqual([0, ""]);
		server = await storage.start(
			["serve", "--port", "0"],
			engine === "sqlite" ? {} : { DATABASE_URL: backup },
		);
		return stdout;
	}

	async function whoGetsIn() {
		const tries = {
			reseller: ["POST /api/admin/login", { body: RESELLER }],
			"reseller's token": ["GET /api/companies", { token }],
			phone: ["POST /api/auth/refresh", { body: shop.device }],
			"QR code": ["POST /api/auth/device", { body: shop.device.qr }],
			key: [`GET ${shop.path}/files`, { token: shop.key }],
			"later phone": ["GET /api/catalogue", later.device],
			"new password": ["POST /api/admin/login", { body: { ...MANAGER, ...NEW_PASSWORD } }],
			"old password": ["POST /api/admin/login", { body: MANAGER }],
			leaver: ["POST /api/admin/login", { body: LEAVER }],
			"leaked key": [`GET ${shop.path}/files`, { token: leakedKey.key }],
			"stolen phone": ["POST /api/auth/refresh", { body: stolen }],
			"stolen token": ["GET /api/settings", stolen],
			"stolen QR code": ["POST /api/auth/device", { body: stolen.qr }],
			"stolen login": ["POST /api/auth/login", { body: TILL }],
		};
		const admitted = [];
		for (const [who, call] of Object.entries(tries))
			if ((await server.ask(...call)).status === 200) admitted.push(who);
		return admitted;
	}

	beforeEach(async () => {
		storage = await serversOnStorage(engine);
		await start();
		token = await setUpReseller(server, server.banner);
		shop = await addCompany(server, token, "shop");
		stolen = await addDevice(server, token, "shop", { login: TILL });
		leakedKey = await manage(`POST ${shop.path}/keys`, { label: "Leaked" });
		const leaver = await manage("POST /api/administrators", LEAVER);
		const manager = await manage("POST /api/administrators", MANAGER);
		await publish("EARLIER");
		// This keeps the file waiting until the backup has been taken.
		fs.mkdirSync(inFolder("data/live"), { recursive: true });
		fs.writeFileSync(inFolder("data/live/exports"), "");
		await server.upload(shop.device.token, "earlier.csv", "1");

		await backUp();
		await manage(`POST ${stolen.path}/revoke`);
		await manage(`DELETE ${shop.path}/keys/${leakedKey.id}`);
		await manage(`DELETE /api/administrators/${leaver.id}`);
		await manage(`PATCH /api/administrators/${manager.id}`, NEW_PASSWORD);
		later = await addCompany(server, token, "later");
		await publish("LATER");
		await server.upload(shop.device.token, "later.csv", "é");
		await manage(`PUT ${shop.path}/files/earlier.csv/imported`);
		await eventually(async () =>
			expect(await listFiles()).toMatchObject(Array(2).fill({ handedOver: true })),
		);
	});

	afterEach(async () => {
		await storage.remove();
		if (engine === "postgres")
			await runSql(postgresUrl, `drop database ${nameIn(backup)} with (force)`);
	});

	test("a restore takes the catalogue back, but no revocation, file, mark or hand-over", async () => {
		const files = await listFiles();
		await server.stop("SIGKILL");
		fs.rmSync(inFolder("data/live/exports"), { recursive: true });
		await restore();
		expect(await whoGetsIn()).toEqual([
			...["reseller", "reseller's token", "phone", "QR code", "key"],
			...["later phone", "new password"],
		]);
		expect((await download([server], shop.device.token)).items).toMatchObject([
			{ code: "EARLIER" },
		]);
		expect(await listFiles()).toEqual(files);
		expect(await manage(`GET ${shop.path}/files/later.csv`)).toBe("é");
		expect(await server.get("GET /api/exports/later.csv/meta", shop.device)).toMatchObject({
			size: 2,
		});
		await server.stop();
		expect(fs.existsSync(inFolder("data/live/exports"))).toBe(false);
	});

	const FATES = {
		async lost() {
			fs.rmSync(inFolder("data"), { recursive: true });
			return engine === "sqlite" ? {} : { DATABASE_URL: `${storage.databaseUrl}_lost` };
		},
		...(engine === "sqlite" && {
			damaged: async () => fs.truncateSync(inFolder("data/live/database.sqlite"), 20_000),
			async "a new one"() {
				await FATES.lost();
				await setUpReseller(await start(), server.banner);
				await server.stop();
			},
		}),
	};

	test.each(Object.keys(FATES))(
		"where the old database is %s, all access ends until it is given again",
		async (fate) => {
			await server.stop();
			expect(await restore(await FATES[fate]())).toContain("all access has been ended");
			expect(await whoGetsIn()).toEqual([]);

			const env = engine === "sqlite" ? {} : { DATABASE_URL: backup };
			const { stdout } = await storage.run(["reset-password", RESELLER.email], env);
			const [password] = /\w+$/m.exec(stdout);
			token = (await manage("POST /api/admin/login", { ...RESELLER, password })).accessToken;
			const { accessToken } = await manage(
				"POST /api/auth/device",
				await manage(`POST ${shop.device.path}/qr`),
			);
			expect((await download([server], accessToken)).items).toMatchObject([{ code: "EARLIER" }]);
			expect(await listFiles()).toMatchObject([{ fileName: "earlier.csv" }]);
		},
	);

	if (engine !== "sqlite") return;

	test("a restore beside a server or of another file changes nothing, and a backup is not served as it is", async () => {
		expect((await storage.run(["restore", backup])).stderr).toContain("another server is using it");
		await server.stop();
		fs.writeFileSync(inFolder("notes.txt"), "notes");
		expect((await storage.run(["restore", "notes.txt"])).stderr).toContain("not a database");
		expect((await download([await start()], shop.device.token)).items).toHaveLength(2);

		fs.cpSync(inFolder(backup), inFolder("by-hand/database.sqlite"));
		const { stderr } = await storage.run(["serve", "--port", "0", "--data", "by-hand"]);
		expect(stderr).toContain("it is a backup");
	});

	test("a later file that is damaged is named, and the replaced database is kept", async () => {
		await server.stop();
		new Sqlite(inFolder("data/live/database.sqlite")).exec(
			"update file_contents set bytes = x'00'",
		);
		const said = await restore();
		expect(said).toContain("shop/later.csv is damaged");
		expect(await manage(`GET ${shop.path}/files/earlier.csv`)).toBe(1);
		expect(fs.readdirSync(/is in (.*)/.exec(said)[1])).toContain("database.sqlite");
	});
});

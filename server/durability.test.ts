import fs from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import Sqlite from "libsql";
import { addCompany, addDevice, checksumOf, download, setUpReseller } from "@/testing/apiCaller";
import { wireItem } from "@/testing/catalogueServer";
import { eventually, onEachDatabase } from "@/testing/liveServer";
import { postgresUrl } from "@/testing/postgres";
import { seededRandom } from "@/testing/products";
import { serversOnStorage } from "@/testing/serversOnStorage";

jest.setTimeout(180_000);

const ITEMS = 3500;
const KILLS = 12;

let storage;
function useStorage(engine) {
	beforeEach(async () => (storage = await serversOnStorage(engine)));
	afterEach(() => storage.remove());
}

const start = (folder = storage.folder) =>
	storage.start(["serve", "--port", "0", "--data", folder]);

const contentOf = (name) => `${name};é\r\n`.repeat(20_000);

/** Every item of a round has the round's name, so a mix of two rounds shows. */
function publishRound(server, shop, round, count = ITEMS) {
	const items = Array.from({ length: count }, (_, at) =>
		wireItem(`C${at}`, { description: `${round}` }),
	);
	return server.get(`POST ${shop.path}/catalogue`, { token: shop.key, body: { items } });
}

function roundOf({ items }) {
	expect(new Set(items.map(({ code }) => code)).size).toBe(items.length);
	const rounds = [...new Set(items.map(({ description }) => description))];
	expect([items.length, rounds.length]).toEqual([ITEMS, 1]);
	return Number(rounds[0]);
}

/** Uploads and publishes without pause, until it is stopped or the server has gone. */
function loadOn(server, shop, state) {
	let isOn = true;
	async function repeat(job) {
		try {
			while (isOn) await job();
		} catch (error) {
			if (!error.isAxiosError) throw error;
		}
	}
	async function upload() {
		const name = `${state.sent++}.csv`;
		expect((await server.upload(shop.device.token, name, contentOf(name))).status).toBe(204);
		state.accepted.push(name);
		await sleep(20);
	}
	async function publish() {
		const round = ++state.tried;
		await publishRound(server, shop, round);
		state.published = round;
	}
	const jobs = Promise.all([upload, upload, publish].map(repeat));
	return () => {
		isOn = false;
		return jobs;
	};
}

async function openShop(server) {
	const token = await setUpReseller(server, server.banner);
	const shop = await addCompany(server, token, "shop");
	await publishRound(server, shop, 0);
	return { ...shop, token, state: { sent: 0, accepted: [], tried: 0, published: 0 } };
}

/** Takes each file away as soon as it shows, and notes what it held. */
function businessSystem() {
	const folder = path.join(storage.folder, "exports/shop/incoming");
	const taken = [];
	function take() {
		for (const name of fs.existsSync(folder) ? fs.readdirSync(folder) : []) {
			const isWhole = fs.readFileSync(path.join(folder, name), "utf8") === contentOf(name);
			taken.push(isWhole ? name : `half of ${name}`);
			fs.rmSync(path.join(folder, name));
		}
	}
	const timer = setInterval(take, 2).unref();
	return () => {
		clearInterval(timer);
		take();
		return taken.sort();
	};
}

async function handedOverFiles(server, shop) {
	return eventually(async () => {
		const files = await server.get(`GET ${shop.path}/files`, { token: shop.key });
		expect(files.filter(({ handedOver }) => !handedOver)).toEqual([]);
		expect(files.map(({ checksum }) => checksum)).toEqual(
			files.map(({ fileName }) => checksumOf(contentOf(fileName))),
		);
		return files.map(({ fileName }) => fileName).sort();
	}, 60_000);
}

onEachDatabase((engine) => {
	useStorage(engine);

	test("kills at random lose no accepted file, and leave no half version, half file or second copy", async () => {
		const random = seededRandom(11);
		let server = await start();
		const shop = await openShop(server);
		const { state, device } = shop;
		const takenFiles = businessSystem();
		let phone = await download([server], device.token);
		for (let kill = 0; kill < KILLS; kill++) {
			const stopLoad = loadOn(server, shop, state);
			await sleep(150 + random(600));
			await server.stop("SIGKILL");
			await stopLoad();
			server = await start();
			const whole = await download([server], device.token);
			expect(roundOf(whole)).toBeGreaterThanOrEqual(state.published);
			const delta = await download([server], device.token, { since: phone.version });
			if (delta.version !== phone.version)
				expect(roundOf(delta)).toBeGreaterThanOrEqual(roundOf(whole));
			else expect(delta.items).toEqual([]);
			phone = whole;
		}
		const stored = await handedOverFiles(server, shop);
		expect(state.accepted.length).toBeGreaterThan(KILLS);
		expect(stored).toEqual(expect.arrayContaining(state.accepted));
		expect(takenFiles()).toEqual(stored);
		await server.stop();
		const left = fs.readdirSync(storage.folder + "/exports", {
			recursive: true,
			withFileTypes: true,
		});
		expect(left.filter((entry) => entry.isFile())).toEqual([]);
	});
});

describe("with SQLite", () => {
	useStorage("sqlite");

	test("a backup taken under load restores, and a phone that went on meanwhile catches up", async () => {
		const server = await start();
		const shop = await openShop(server);
		const { state, device } = shop;
		const stopLoad = loadOn(server, shop, state);
		await eventually(() => expect(state.published).toBeGreaterThan(0));
		const before = { ...state, accepted: [...state.accepted] };
		expect(await storage.run(["backup", "copy.sqlite", "--data", "."])).toMatchObject({ code: 0 });
		await stopLoad();
		await publishRound(server, shop, 9999);
		const renewed = await server.get("POST /api/auth/refresh", { body: device });
		const { company } = await server.get("GET /api/settings", { token: renewed.accessToken });
		await server.stop();

		expect(await storage.run(["restore", "copy.sqlite", "--data", "."])).toMatchObject({ code: 0 });
		const again = await start();
		const { accessToken: token } = await again.get("POST /api/auth/refresh", { body: renewed });
		const settings = await again.get(`GET /api/settings?since=${company.settingsVersion}`, {
			token,
		});
		const catalogue = await download([again], token, { since: company.catalogueVersion });
		expect([catalogue.full, catalogue.version]).toEqual([true, settings.company.catalogueVersion]);
		expect(roundOf(catalogue)).toBeGreaterThanOrEqual(before.published);
		expect(await handedOverFiles(again, shop)).toEqual([...state.accepted].sort());
		const inBackup = new Sqlite(path.join(storage.folder, "copy.sqlite"))
			.prepare("select name from files join file_contents on file_id = id")
			.all();
		expect(inBackup.map(({ name }) => name)).toEqual(expect.arrayContaining(before.accepted));
		const { catalogueVersion } = await publishRound(again, shop, 10_000);
		expect(catalogueVersion).toBeGreaterThan(company.catalogueVersion);
		expect(roundOf(await download([again], token))).toBe(10_000);
	});
});

(postgresUrl ? describe : describe.skip)("two servers on one PostgreSQL", () => {
	useStorage("postgres");
	let pair, shop;
	beforeEach(async () => {
		pair = await Promise.all([start(), start()]);
		shop = await openShop(pair[0]);
	});

	test("a raced file name is taken once, and handed over once", async () => {
		const takenFiles = businessSystem();
		const phones = [shop.device, await addDevice(pair[1], shop.token, shop.id)];
		for (let race = 0; race < 30; race++) {
			const name = `${race}.csv`;
			const answers = await Promise.all(
				pair.map((server, at) => server.upload(phones[at].token, name, `from ${at}`)),
			);
			const statuses = answers.map(({ status }) => status);
			expect([...statuses].sort()).toEqual([204, 409]);
			expect(await pair[race % 2].get(`GET ${shop.path}/files/${name}`, { token: shop.key })).toBe(
				`from ${statuses.indexOf(204)}`,
			);
			const repeats = await Promise.all(
				pair.map((server) => server.upload(phones[0].token, `same${name}`, "same")),
			);
			expect(repeats.map(({ status }) => status)).toEqual([204, 204]);
		}
		await eventually(async () => {
			const files = await pair[0].get(`GET ${shop.path}/files`, { token: shop.key });
			expect(files.map(({ handedOver }) => handedOver)).toEqual(Array(60).fill(true));
		});
		const taken = takenFiles();
		expect([taken.length, new Set(taken).size]).toEqual([60, 60]);
	});

	test.each([true, false])(
		"a download finishes while the catalogue changes five times a second (it names its version: %s)",
		async (namesVersion) => {
			const changes = [];
			const timer = setInterval(
				() => changes.push(publishRound(pair[changes.length % 2], shop, changes.length + 1)),
				200,
			);
			try {
				await sleep(500);
				const result = await download(pair, shop.device.token, {
					namesVersion,
					betweenPages: () => sleep(500),
				});
				expect(roundOf(result)).toBeLessThan(changes.length - 3);
			} finally {
				clearInterval(timer);
			}
			const versions = (await Promise.all(changes)).map(({ catalogueVersion }) => catalogueVersion);
			expect(roundOf(await download(pair, shop.device.token))).toBe(
				versions.indexOf(Math.max(...versions)) + 1,
			);
		},
	);

	test("a revocation and a run of wrong passwords on one hold on the other", async () => {
		await pair[1].get("GET /api/catalogue", shop.device);
		await pair[0].get(`POST ${shop.device.path}/revoke`, shop);
		expect((await pair[1].ask("GET /api/catalogue", shop.device)).status).toBe(401);
		const body = { email: "till@example.com", password: "guess" };
		const answers = await Promise.all(
			Array.from({ length: 16 }, (_, at) => pair[at % 2].ask("POST /api/auth/login", { body })),
		);
		expect(answers.filter(({ status }) => status === 429)).toHaveLength(6);
	});
});

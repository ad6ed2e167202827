import fs from "node:fs";
import path from "node:path";
import { S3mini } from "s3mini";
import { parseBucket } from "@/server/cli/environment";
import { createStorage, eventually, liveServer, onEachDatabase } from "@/testing/liveServer";
import { bucketDestination } from "./bucket";
import { folderDestination } from "./folder";
import { claimDue, handOver, makeAllDue } from "./handOver";

const TEST_S3_URL = process.env.TEST_S3_URL;
const CONTENT = "seq;code\r\n1;é\r\n";
let places = 0;

/** Each gives a destination, and the business system's way to take all that it can see there. */
const PLACES = {
	async folder() {
		const { folder, remove } = await createStorage();
		async function takeAll() {
			const entries = fs.readdirSync(folder, { recursive: true, withFileTypes: true });
			const files = entries
				.filter((entry) => entry.isFile())
				.map((entry) => path.join(entry.parentPath, entry.name));
			return files
				.filter((file) => !file.includes("/.staging/"))
				.map((file) => {
					const taken = [path.relative(folder, file), fs.readFileSync(file, "utf8")];
					fs.rmSync(file);
					return taken;
				});
		}
		const staged = async () => fs.readdirSync(`${folder}/.staging`);
		const clearStaging = async () => fs.rmSync(`${folder}/.staging`, { recursive: true });
		return { destination: folderDestination(folder), takeAll, staged, clearStaging, remove };
	},
	async bucket() {
		const url = new URL(TEST_S3_URL);
		url.pathname += `/run ${process.pid}-${Date.now()}-${++places}`;
		const bucket = parseBucket(url.href);
		const client = new S3mini(bucket);
		if (!(await client.bucketExists())) await client.createBucket();
		async function takeAll() {
			const taken = [];
			for (const { Key } of (await client.listObjects("/", bucket.prefix)) ?? []) {
				taken.push([Key.slice(bucket.prefix.length), await client.getObject(Key)]);
				await client.deleteObject(Key);
			}
			return taken;
		}
		async function staged() {
			const { ListMultipartUploadsResult: list } = await client.listMultipartUploads();
			return [list.Upload ?? []].flat().filter(({ Key }) => Key.startsWith(bucket.prefix));
		}
		async function clearStaging() {
			for (const { Key, UploadId } of await staged())
				await client.abortMultipartUpload(Key, UploadId);
		}
		const destination = bucketDestination(bucket);
		return { destination, takeAll, staged, clearStaging, remove: takeAll, bucket };
	},
};

/** Dies before or after one of its steps, and does nothing from then on. */
function dyingAt(destination, lastPoint) {
	let point = 0;
	const pass = () => {
		if (point++ >= lastPoint) throw new Error("Killed");
	};
	const step =
		(name) =>
		async (...args) => {
			pass();
			const result = await destination[name](...args);
			pass();
			return result;
		};
	return { stage: step("stage"), reveal: step("reveal"), tidy: step("tidy") };
}

onEachDatabase((engine) => {
	let live, shop;
	// With no destination of its own, it leaves every file waiting.
	beforeAll(async () => (live = await liveServer(engine, { folder: null })));
	beforeEach(async () => {
		shop = await live.addCompany();
		await live.get(`PATCH ${shop.path}`, {
			token: live.reseller,
			body: { exportPath: "Lager Süd/in" },
		});
		await live.upload(shop.device.token, "a.csv", CONTENT);
	});
	afterAll(() => live.close());

	const theFile = () => [`${shop.id}/Lager Süd/in/a.csv`, CONTENT];
	async function claim() {
		await makeAllDue(live.database);
		return claimDue(live.database, 9);
	}
	async function run(destination) {
		for (const each of await claim()) await handOver(live.database, destination, each);
	}

	for (const kind of Object.keys(PLACES)) {
		(kind === "folder" || TEST_S3_URL ? describe : describe.skip)(`to a ${kind}`, () => {
			let place;
			beforeEach(async () => (place = await PLACES[kind]()));
			afterEach(() => place.remove());

			test.each([0, 1, 2, 3, 4, 5])(
				"killed at point %i, with the file taken at once, it appears once",
				async (point) => {
					await expect(run(dyingAt(place.destination, point))).rejects.toThrow("Killed");
					const taken = await place.takeAll();
					expect(taken).toHaveLength(point < 3 ? 0 : 1);
					await run(place.destination);
					expect([...taken, ...(await place.takeAll())]).toEqual([theFile()]);
					expect(await claim()).toEqual([]);
				},
			);

			test.each([0, 2])(
				"a server that stalled at point %i doesn't write it again",
				async (point) => {
					await expect(run(dyingAt(place.destination, point))).rejects.toThrow("Killed");
					const [stalled] = await claim();
					await run(place.destination);
					expect(await place.takeAll()).toEqual([theFile()]);
					await handOver(live.database, place.destination, stalled);
					expect(await place.takeAll()).toEqual([]);
				},
			);

			test("if what is unfinished is cleared away, it is staged again, and leaves nothing behind", async () => {
				await expect(run(dyingAt(place.destination, 2))).rejects.toThrow("Killed");
				expect(await place.staged()).not.toEqual([]);
				await place.clearStaging();
				await run(place.destination);
				expect(await place.takeAll()).toEqual([theFile()]);
				expect([await place.staged(), await claim()]).toEqual([[], []]);
			});

			test("staged somewhere else, it is staged again", async () => {
				const elsewhere = await PLACES.folder();
				await expect(run(dyingAt(elsewhere.destination, 2))).rejects.toThrow("Killed");
				await run(place.destination);
				expect([await place.takeAll(), await elsewhere.takeAll()]).toEqual([[theFile()], []]);
				await elsewhere.remove();
			});
		});
	}

	test("what a kill left in a folder's staging is removed", async () => {
		const { destination, staged, remove } = await PLACES.folder();
		await expect(run(dyingAt(destination, 1))).rejects.toThrow("Killed");
		expect(await staged()).toHaveLength(1);
		await run(destination);
		expect(await staged()).toEqual([]);
		await remove();
	});
});

(TEST_S3_URL ? describe : describe.skip)("a server with a bucket", () => {
	async function withServer(change, check) {
		const place = await PLACES.bucket();
		const live = await liveServer("sqlite", { bucket: { ...place.bucket, ...change } });
		try {
			await check(live, await live.addCompany("shop"), place);
		} finally {
			await live.close();
		}
	}

	test("hands its files over there, an empty one too", () =>
		withServer({}, async (live, shop, place) => {
			await live.upload(shop.device.token, "a.csv", CONTENT);
			await live.upload(shop.device.token, "b.csv", "");
			await eventually(async () =>
				expect(await live.get(`GET ${shop.path}/files`, { token: shop.key })).toMatchObject([
					{ handedOver: true },
					{ handedOver: true },
				]),
			);
			expect(await place.takeAll()).toEqual([
				["shop/incoming/a.csv", CONTENT],
				["shop/incoming/b.csv", ""],
			]);
			expect(fs.existsSync(`${live.storage.folder}/exports`)).toBe(false);
		}));

	test("keeps a file that the bucket refuses, and logs why without the secret", () =>
		withServer({ secretAccessKey: "wrong-secret" }, async (live, shop) => {
			expect((await live.upload(shop.device.token, "a.csv", CONTENT)).status).toBe(204);
			await eventually(() =>
				expect(live.logged.join()).toMatch(/SignatureDoesNotMatch.*"attempts":2/),
			);
			expect(live.logged.join()).not.toContain("wrong-secret");
			expect(await live.get(`GET ${shop.path}/files`, { token: shop.key })).toMatchObject([
				{ handedOver: false },
			]);
		}));
});

import * as fc from "fast-check";
import { sql } from "kysely";
import { itemOf } from "@/contract/item";
import { parsePage } from "@/core/catalogue/download/page";
import { addDevice, download } from "@/testing/apiCaller";
import { wireItem } from "@/testing/catalogueServer";
import { liveServer, onEachDatabase, skipTime } from "@/testing/liveServer";
import * as downloads from "./download";
import { Draft } from "./draft";
import { publishCatalogue } from "./publish";
import { findItems, openCatalogue, searchItems, takeItems } from "./reading";
import { BLOCK_ROWS } from "./revisions";
import { undoVersion } from "./undo";

const HOUR = 3600_000;
const itemsOf = (count, fields = {}) =>
	Array.from({ length: count }, (_, at) => wireItem(`C${at}`, fields));
const stored = (code, description) => itemOf([code, description, 100, null, null, 0, "pc"]);
const byCode = (items) =>
	Object.fromEntries(items.map(({ code, description }) => [code, description]));

onEachDatabase((engine) => {
	let live, shop;
	beforeAll(async () => (live = await liveServer(engine)));
	beforeEach(async () => {
		// Statistics that know nothing of the new company lead a planner to its worst choices.
		await sql`analyze`.execute(live.database);
		shop = await live.addCompany();
	});
	afterEach(() => jest.restoreAllMocks());
	afterAll(() => live.close());

	const publish = (items, removed = []) =>
		live.get(`POST ${shop.path}/catalogue`, { token: shop.key, body: { items, removed } });
	const publishChange = (change) =>
		publishCatalogue(
			live.database,
			{ companyId: shop.id, by: "a test", what: "Changed" },
			() => change,
		);
	const fetchAll = (options) => download([live], shop.device.token, options);
	const page = (query, headers) =>
		live.ask(`GET /api/catalogue?${query}`, { token: shop.device.token, headers });
	async function passHours(hours) {
		skipTime(hours * HOUR);
		const { refreshToken } = shop.device;
		shop.device.token = (
			await live.get("POST /api/auth/refresh", { body: { refreshToken } })
		).accessToken;
	}

	test("any delta takes a phone from its version to the later one, and holds only codes that changed", async () => {
		const code = fc.constantFrom("1", "01", "a", "A", "é", '"', "a b", "🍅", "\\");
		const item = fc.tuple(code, fc.constantFrom("x", "y", "\0", "\ud83c", "'); --"));
		const step = fc.record({
			items: fc.array(item, { maxLength: 5 }),
			removed: fc.array(code, { maxLength: 3 }),
			replace: fc.boolean(),
		});
		const property = fc.asyncProperty(
			fc.array(step, { minLength: 1, maxLength: 6 }),
			async (steps) => {
				shop = await live.addCompany();
				const history = [{ version: (await fetchAll()).version, items: {}, touched: [] }];
				for (const { items, removed, replace } of steps) {
					const before = history.at(-1);
					const kept = Object.entries(before.items).filter(
						([each]) => !replace && !removed.includes(each),
					);
					const after = Object.fromEntries([...kept, ...items]);
					const touched = Object.keys({ ...before.items, ...after }).filter(
						(each) => before.items[each] !== after[each],
					);
					const change = {
						items: [...new Map(items)].map((each) => stored(...each)),
						removed: [...new Set([...removed, ...touched])].filter((each) => !(each in after)),
					};
					const { catalogueVersion, added, changed, removed: gone } = await publishChange(change);
					expect([added + changed + gone, catalogueVersion > before.version]).toEqual([
						touched.length,
						touched.length > 0,
					]);
					history.push({ version: catalogueVersion, items: after, touched });
				}
				for (const [end, to] of history.entries()) {
					expect(byCode((await page(`at=${to.version}`)).data.items)).toEqual(to.items);
					for (const [start, from] of history.slice(0, end + 1).entries()) {
						const { data } = await page(`since=${from.version}&at=${to.version}`);
						const kept = Object.entries(from.items).filter(
							([each]) => !data.removed.includes(each),
						);
						expect([data.full, { ...Object.fromEntries(kept), ...byCode(data.items) }]).toEqual([
							false,
							to.items,
						]);
						const touched = new Set(
							history.slice(start + 1, end + 1).flatMap((each) => each.touched),
						);
						expect([...data.removed, ...data.items.map((each) => each.code)].sort()).toEqual(
							[...touched].sort(),
						);
					}
				}
			},
		);
		await fc.assert(property, { seed: 11, numRuns: 25 });
	});

	test("an item as people write it is the same item, and makes no version", async () => {
		const first = await publish([
			wireItem("7", { salePrice: "2.50", packs: [{ code: "P", qty: "6" }] }),
		]);
		const careless = {
			code: 7,
			description: " Item 7 ",
			salePrice: "2,5",
			costPrice: "",
			stock: 10,
			unit: "PC",
			altCodes: [""],
			packs: [{ code: "P", qty: 6 }],
			colour: "red",
			updatedAt: "today",
		};
		const body = `\ufeff${JSON.stringify({ items: [careless], removed: ["never there"] })}`;
		expect(await live.get(`POST ${shop.path}/catalogue`, { token: shop.key, body })).toEqual({
			...first,
			added: 0,
		});
		expect((await fetchAll()).items).toEqual([
			wireItem("7", { salePrice: "2.50", packs: [{ code: "P", qty: "6.000" }] }),
		]);
	});

	test("pages are full, in the order given, and empty after the last", async () => {
		await publish(itemsOf(6500));
		await publish(
			[],
			itemsOf(500).map(({ code }) => code),
		);
		expect(await fetchAll()).toMatchObject({
			full: true,
			pageCount: 6,
			items: itemsOf(6500).slice(500),
			removed: [],
		});
		expect((await page("page=7")).data).toMatchObject({ page: 7, pageCount: 6, items: [] });
	});

	test("very large items get pages that the phone takes", async () => {
		const altCodes = Array.from({ length: 200 }, (_, at) => String(at).padEnd(128, "x"));
		await publish(itemsOf(300, { altCodes }));
		const { pageCount, items } = await fetchAll();
		expect([pageCount, items.length]).toEqual([3, 300]);
		expect(parsePage(JSON.stringify((await page("page=1")).data), 1).flaws).toEqual({});
	});

	test.each([true, false])(
		"a download stays on its version while newer ones come (it names it: %s)",
		async (namesVersion) => {
			await publish(itemsOf(3500));
			const other = await live.get("POST /api/auth/device", { body: shop.device.qr });
			let round = 0;
			const betweenPages = async () => {
				await publish(itemsOf(3000, { description: `Round ${++round}` }), ["C3400"]);
				await live.get("GET /api/catalogue", { token: other.accessToken });
			};
			const first = await fetchAll({ namesVersion, betweenPages });
			expect(first.items).toEqual(itemsOf(3500));
			const delta = await fetchAll({ since: first.version, namesVersion, betweenPages });
			expect(delta).toMatchObject({
				full: false,
				items: itemsOf(3000, { description: "Round 3" }),
				removed: ["C3400"],
			});
		},
	);

	test("a version that was never published, or is another company's, gets everything", async () => {
		const { catalogueVersion } = await publish(itemsOf(2));
		const elsewhere = (await live.get("GET /api/settings", (await live.addCompany()).device))
			.company.catalogueVersion;
		for (const [query, headers] of [
			["since=7"],
			[`since=${catalogueVersion + 1}`],
			[`since=${elsewhere}`],
			["since=0&at=7"],
			[`at=${elsewhere}`],
			[`since=${catalogueVersion}`, { "X-Company-Id": "former" }],
		])
			expect((await page(query, headers)).data).toMatchObject({
				catalogueVersion,
				full: true,
				items: itemsOf(2),
			});
	});

	test("history stays in proportion, and a version that is too old gets everything", async () => {
		const versions = [];
		for (let night = 0; night < 8; night++) {
			const items = itemsOf(4000, { stock: `${night}.000` });
			versions.push(
				(await publish([...items, wireItem(`N${night}`)], [`N${night - 1}`])).catalogueVersion,
			);
			await passHours(24);
			// This plans a download whose later pages are asked for only once it is pruned.
			await page(`since=${versions[0]}&at=${versions[1] ?? versions[0]}`);
		}
		const runs = await live.database
			.selectFrom("itemRuns")
			.select("lines")
			.where("companyId", "=", shop.id)
			.execute();
		expect(runs.flatMap(({ lines }) => lines.match(/.+/g)).length).toBeLessThan(
			4 * 4002 + BLOCK_ROWS / 4,
		);
		const latest = [...itemsOf(4000, { stock: "7.000" }), wireItem("N7")];
		expect(await fetchAll({ since: versions[0] })).toMatchObject({ full: true, items: latest });
		expect(await fetchAll({ since: versions[5] })).toMatchObject({
			full: false,
			items: latest,
			removed: ["N5", "N6"],
		});
		expect((await page(`since=${versions[0]}&at=${versions[1]}&page=2`)).data).toMatchObject({
			catalogueVersion: versions[7],
			full: true,
		});
	});

	test("over days of changes, with pruning, every kept version stays whole, and lookups find the latest", async () => {
		const codes = fc
			.tuple(fc.nat(2500), fc.nat(2500), fc.constantFrom(1, 1, 2, 7))
			.map(([start, count, step]) =>
				Array.from(
					{ length: Math.ceil(count / step) },
					(_, at) => `C${(start + at * step) % 2500}`,
				),
			);
		const days = fc.sample(fc.noBias(fc.tuple(codes, codes)), { seed: 5, numRuns: 40 });
		const [model, history] = [{}, []];
		for (const [day, [changed, removed]] of days.entries()) {
			const gone = day % 3 === 2 ? removed : [];
			for (const code of gone) delete model[code];
			for (const code of changed) model[code] = `Day ${day}`;
			const { catalogueVersion } = await publish(
				changed.map((code) => wireItem(code, { description: model[code] })),
				gone,
			);
			history.push({ version: catalogueVersion, items: { ...model } });
			await passHours(24);
			const from = history[Math.max(0, day - 1 - (day % 9))];
			const delta = await fetchAll({ since: from.version });
			const kept = Object.entries(delta.full ? {} : from.items).filter(
				([code]) => !delta.removed.includes(code),
			);
			expect({ ...Object.fromEntries(kept), ...byCode(delta.items) }).toEqual(model);
			const catalogue = await openCatalogue(live.database, shop.id);
			const searched = (await takeItems(searchItems(catalogue, "day", 0), Infinity)).map(
				({ item }) => item,
			);
			const found = (
				await findItems(
					catalogue,
					itemsOf(2500).map(({ code }) => code),
				)
			).filter(Boolean);
			for (const items of [searched, found, (await fetchAll()).items])
				expect([byCode(items), items.length]).toEqual([model, catalogue.itemCount]);
		}
		expect((await fetchAll({ since: history[10].version })).full).toBe(true);
	});

	test("days after every item has changed, the way back still has them all", async () => {
		let last;
		for (const description of ["First", "Second", "Third", "Wrong"]) {
			last = await publish(itemsOf(4000, { description }));
			await passHours(24);
		}
		await undoVersion(live.database, shop.id, last.catalogueVersion, "a test");
		expect((await fetchAll()).items).toEqual(itemsOf(4000, { description: "Third" }));
		const catalogue = await openCatalogue(live.database, shop.id);
		const countOf = async (words) =>
			(await takeItems(searchItems(catalogue, words, 0), Infinity)).length;
		expect(await Promise.all(["", "third", "wrong"].map(countOf))).toEqual([4000, 4000, 0]);
	});

	test("a publication that fails part of the way shows nothing, and leaves nothing in the next", async () => {
		const { catalogueVersion } = await publish(itemsOf(2500));
		const broken = stored("X", { toJSON: () => JSON.parse("{") });
		const items = [
			...itemsOf(5000)
				.slice(100)
				.map(({ code }) => stored(code, "Half")),
			broken,
		];
		await expect(publishChange({ items, removed: ["C1"] })).rejects.toThrow("JSON");
		expect(await fetchAll()).toMatchObject({ version: catalogueVersion, items: itemsOf(2500) });
		expect(await publish([wireItem("C200"), wireItem("new")])).toMatchObject({
			added: 1,
			changed: 0,
		});
		expect((await fetchAll()).items).toEqual([...itemsOf(2500), wireItem("new")]);
		expect((await fetchAll({ since: catalogueVersion })).items).toEqual([wireItem("new")]);
	});

	test("what a killed publication left shows nowhere, and is not in the next", async () => {
		const { catalogueVersion } = await publish(itemsOf(3));
		const draft = new Draft(await openCatalogue(live.database, shop.id));
		await draft.write({ items: [stored("C1", "Half"), stored("X", "Half")], removed: ["C0"] });
		expect((await fetchAll()).items).toEqual(itemsOf(3));
		await publish([wireItem("new")]);
		expect((await fetchAll()).items).toEqual([...itemsOf(3), wireItem("new")]);
		expect(await fetchAll({ since: catalogueVersion })).toMatchObject({
			items: [wireItem("new")],
			removed: [],
		});
	});

	test("a catalogue can't grow past what a phone takes", async () => {
		await live.database
			.updateTable("catalogueVersions")
			.set({ itemCount: 1_999_999 })
			.where("companyId", "=", shop.id)
			.execute();
		await expect(publish(itemsOf(2))).rejects.toThrow(
			"would have 2,000,001 items; the limit is 2,000,000",
		);
		expect(await publish(itemsOf(1))).toMatchObject({ added: 1 });
	});

	test("publications at once each get a version of their own", async () => {
		const all = await Promise.all(itemsOf(12).map((item) => publish([item])));
		expect(new Set(all.map(({ catalogueVersion }) => catalogueVersion)).size).toBe(12);
		expect(byCode((await fetchAll()).items)).toEqual(byCode(itemsOf(12)));
	});

	test("a page is built once for all devices, and goes compressed to those that take it", async () => {
		await publish(itemsOf(2000));
		const phones = [
			shop.device,
			await addDevice(live, live.reseller, shop.id),
			await addDevice(live, live.reseller, shop.id),
		];
		const built = jest.spyOn(downloads, "pageText");
		await Promise.all(phones.map(({ token }) => download([live], token)));
		const sizes = [];
		for (const encoding of ["br, gzip", "identity", "gzip;q=0"]) {
			const { headers, data } = await page("page=1", { "Accept-Encoding": encoding });
			expect(data.items).toEqual(itemsOf(1000));
			sizes.push(Number(headers["content-length"]));
		}
		expect([built.mock.calls.length, sizes[0] * 6 < sizes[1], sizes[2]]).toEqual([
			2,
			true,
			sizes[1],
		]);
	});
});

import fs from "node:fs";
import { expect } from "@playwright/test";
import { parse } from "csv-parse/sync";
import { withCheckDigit } from "@/core/codes/gtin";
import { addCompany, addDevice, apiAt, RESELLER } from "@/testing/apiCaller";
import { wireItem } from "@/testing/catalogueServer";
import { rowsOf } from "@/testing/demoServer";
import { sampleCatalogue, seededRandom } from "@/testing/products";
import { isReadyForOffline, test as phoneTest } from "./support/killablePhone";
import { KillableServer } from "./support/killableServer";
import { Office } from "./support/office";

const DELI = [
	wireItem("2199901", { description: "Comté", unit: "kg", salePrice: "24.90" }),
	wireItem(withCheckDigit("289990200000"), {
		description: "Jambon",
		unit: "kg",
		salePrice: "18.00",
	}),
];
const WEIGHT_RULES = [
	{ prefixes: ["21"], valueKind: "weight" },
	{ prefixes: ["28"], valueKind: "price" },
];

const test = phoneTest.extend({
	async server({}, provide, { outputDir }) {
		const server = new KillableServer(`${outputDir}/data`);
		await server.start();
		await provide(server);
		await server.kill();
	},
});

function add(sums, code, qty) {
	sums[code] = (sums[code] ?? 0) + Number(qty);
	return sums;
}

test("a day's work on two phones, with offline spells and kills: the totals equal what was scanned", async ({
	server,
	newPhone,
	page,
}) => {
	test.setTimeout(900_000);
	// The real products where the public test data is here, and as many generated ones otherwise.
	const products = sampleCatalogue(100_000).items;
	const codes = [...new Set(products.map(({ code }) => code))];
	const random = seededRandom(6);
	const office = new Office(page, server);
	const [front, back] = [newPhone(server), newPhone(server)];
	const scanned = {};

	function handedOver(prefix) {
		const folder = `${server.folder}/exports`;
		return (fs.existsSync(folder) ? fs.readdirSync(folder, { recursive: true }) : [])
			.filter((path) => path.includes(`${prefix}_`) && path.endsWith(".csv"))
			.map((path) => rowsOf(fs.readFileSync(`${folder}/${path}`, "utf8")));
	}

	async function sendRows({ app }, prefix, ...columns) {
		await app.send();
		await expect.poll(() => handedOver(prefix).length).toBe(1);
		return handedOver(prefix)[0].map((row) => columns.map((name) => row[name]));
	}

	async function startCount(phone) {
		phone.counted = new Set();
		await phone.app.lookFirst();
		await phone.app.open("inventory");
	}

	/** 300 more lines. Some items come twice, some are on both phones, and the last gets a typed quantity. */
	async function countShelf({ app, counted }) {
		const [reads, target] = [[], counted.size + 300];
		while (counted.size < target) {
			const among = random(6) === 0 && reads.length > 0 ? reads : codes;
			reads.push(among[random(random(10) === 0 ? Math.min(100, among.length) : among.length)]);
			counted.add(reads.at(-1));
			add(scanned, reads.at(-1), 1);
		}
		await app.scanWithoutPause(reads);
		await app.hasLines(counted.size);
		await app.pad("12");
		await app.by("save-line").click();
		add(scanned, reads.at(-1), 11);
		await expect(app.by("card-title")).toHaveText("Next item");
	}

	const api = apiAt(server.url);
	const shop = await test.step("the shop is set up, and both phones sign in", async () => {
		await office.setUp();
		const { accessToken: token } = await api.get("POST /api/admin/login", { body: RESELLER });
		const company = await addCompany(api, token, "shop");
		await api.get(`PATCH ${company.path}`, { token, body: { weightRules: WEIGHT_RULES } });
		await api.get(`POST ${company.path}/catalogue`, {
			token,
			body: { items: [...products, ...DELI] },
		});
		const devices = [company.device, await addDevice(api, token, "shop", { label: "Back" })];
		for (const [at, phone] of [front, back].entries()) {
			const app = await phone.start();
			await app.by("email").fill(JSON.stringify(devices[at].qr));
			await app.by("email").press("Enter");
			await app.by("type-inventory").waitFor({ timeout: 100_000 });
			await isReadyForOffline(app.page);
			await startCount(phone);
		}
		return company;
	});

	await test.step("both count; one is killed while offline, and the other gets a refresh", async () => {
		await countShelf(front);
		await front.app.page.context().setOffline(true);
		await countShelf(front);
		await (await front.restart({ offline: true })).open("inventory");
		await front.app.hasLines(600);
		await countShelf(front);
		await front.app.send();
		await front.restart({ offline: true });
		await front.app.sees("1 file to send");
		await startCount(front);
		await countShelf(front);

		await countShelf(back);
		const items = codes.slice(0, 20_000).map((code) => wireItem(code));
		await api.get(`POST ${shop.path}/catalogue`, { token: shop.key, body: { items } });
		await back.app.resume();
		await countShelf(back);
		await countShelf(back);
	});

	await test.step("the server is killed when it has taken a file, and before the phone has checked it", async () => {
		const { app } = back;
		const checking = new Promise((resolve) =>
			app.page.context().route("**/meta", resolve, { times: 1 }),
		);
		await app.send();
		const check = await checking;
		await server.kill();
		await check.continue();
		await startCount(back);
		await countShelf(back);
		await (await back.restart()).open("inventory");
		await countShelf(back);
		await back.app.send();
		await back.app.sees("2 files to send");
	});

	await test.step("the server and the network return", async () => {
		await back.app.page.context().setOffline(true);
		await server.start();
		await countShelf(front);
		await front.app.send();
		for (const { app } of [front, back]) {
			await app.page.context().setOffline(false);
			await app.sees("0 files to send");
		}
	});

	await test.step("goods in, with lots and expiry dates", async () => {
		const { app } = front;
		await app.open("goodsIn");
		const gtins = codes
			.filter((code) => /^[34]\d{12}$/.test(code) && withCheckDigit(code.slice(0, -1)) === code)
			.slice(0, 40);
		for (const [at, code] of gtins.entries()) {
			if (at % 2 === 0) await app.scanWithoutPause([`]C1020${code}172803003724\u001d10L${at}`]);
			else {
				await app.scanWithoutPause([code]);
				await app.pad("24");
				await app.by("field-expiry").fill("31/03/2028");
				await app.by("field-lot").click();
				await app.scan(`L${at}-B`);
			}
		}
		expect(await sendRows(front, "GIN", "code", "qty", "lot", "expiry")).toEqual(
			gtins.map((code, at) => [code, "24.000", at % 2 === 0 ? `L${at}` : `L${at}-B`, "2028-03-31"]),
		);
	});

	await test.step("a deli counter, with labels by weight and by price", async () => {
		await back.app.open("sale");
		const grams = Array.from({ length: 60 }, () => 50 * (1 + random(40)));
		const label = (item, value) => withCheckDigit(item + String(value).padStart(5, "0"));
		await back.app.scanWithoutPause(
			grams.flatMap((weight) => [label("2199901", weight), label("2899902", (weight * 18) / 10)]),
		);
		const kilograms = (grams.reduce((sum, weight) => sum + weight) / 1000).toFixed(3);
		expect(await sendRows(back, "SAL", "code", "qty")).toEqual(
			DELI.map(({ code }) => [code, kilograms]),
		);
	});

	await test.step("the company's folder and the back office's totals hold each read once", async () => {
		await expect
			.poll(() =>
				handedOver("INV")
					.map(({ length }) => length)
					.sort(),
			)
			.toEqual([600, 600, 900, 900]);
		expect(
			handedOver("INV")
				.flat()
				.reduce((sums, row) => add(sums, row.code, row.qty), {}),
		).toEqual(scanned);
		await page.goto(`${server.url}/office`);
		await office.follow("Administration", "Shop shop", "Totals");
		const boxes = page.getByRole("checkbox", { name: /^INV_/ });
		await expect(boxes).toHaveCount(4);
		for (const box of await boxes.all()) await box.check();
		await office.press("Add up ticked files");
		const { bytes } = await office.download("Download as CSV");
		const totals = parse(bytes, { delimiter: ";", columns: true, bom: true }).filter(
			({ status }) => status !== "not counted",
		);
		expect(totals.reduce((sums, row) => add(sums, row.code, row.counted), {})).toEqual(scanned);
	});
});

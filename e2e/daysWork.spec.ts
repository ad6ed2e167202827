import { withCheckDigit } from "@/core/codes/gtin";
import { wireItem } from "@/testing/catalogueServer";
import { sampleCatalogue, seededRandom } from "@/testing/products";
import { expect, test } from "./support/fixtures";

// The real products where the public test data is here, and as many generated ones otherwise.
const products = () => sampleCatalogue(100_000).items;
const DELI = [
	wireItem("2199901", { description: "Comté", unit: "kg", salePrice: "24.90" }),
	wireItem(withCheckDigit("289990200000"), {
		description: "Jambon",
		unit: "kg",
		salePrice: "18.00",
	}),
];

test.use({ catalogue: { json: () => JSON.stringify([...products(), ...DELI]) } });

test("a day's work: the delivered files equal what was scanned", async ({
	app,
	server,
	page,
	context,
}) => {
	test.setTimeout(900_000);
	const random = seededRandom(6);
	const all = [...new Set(products().map(({ code }) => code))];
	await server.settings({
		weightRules: [
			{ prefixes: ["21"], valueKind: "weight" },
			{ prefixes: ["28"], valueKind: "price" },
		],
	});
	await app.start("inventory");

	await test.step("a stocktake of 3,000 lines, with reloads, offline spells and a refresh", async () => {
		const counts = new Map();
		for (let shelf = 1; shelf <= 10; shelf++) {
			const reads = [];
			while (counts.size < shelf * 300) {
				const code =
					random(6) === 0 && reads.length > 0
						? reads[random(reads.length)]
						: all[random(all.length)];
				reads.push(code);
				counts.set(code, (counts.get(code) ?? 0) + 1);
			}
			await context.setOffline(shelf % 3 === 0);
			await app.scanWithoutPause(reads);
			await app.pad("12");
			await app.by("save-line").click();
			counts.set(reads.at(-1), counts.get(reads.at(-1)) + 11);
			await expect(app.by("card-title")).toHaveText("Next item");
			await app.hasLines(counts.size);
			if (shelf === 5) {
				await server.catalogue({ items: all.slice(0, 20_000).map((code) => wireItem(code)) });
				await app.resume();
			} else if (shelf % 3 === 1) {
				await page.reload();
				await app.hasLines(counts.size);
			}
		}
		expect(await app.sendRows("seq", "code", "qty")).toEqual(
			[...counts].map(([code, count], at) => [`${at + 1}`, code, `${count}.000`]),
		);
	});

	await test.step("goods in, with lots and expiry dates", async () => {
		await app.open("goodsIn");
		const codes = all
			.filter((code) => /^[34]\d{12}$/.test(code) && withCheckDigit(code.slice(0, -1)) === code)
			.slice(0, 40);
		for (const [at, code] of codes.entries()) {
			if (at % 2 === 0) await app.scan(`]C1020${code}172803003724\u001d10L${at}`);
			else {
				await app.scan(code);
				await app.pad("24");
				await app.by("field-expiry").fill("31/03/2028");
				await app.by("field-lot").click();
				await app.scan(`L${at}-B`);
			}
		}
		expect(await app.sendRows("code", "qty", "lot", "expiry")).toEqual(
			codes.map((code, at) => [code, "24.000", at % 2 === 0 ? `L${at}` : `L${at}-B`, "2028-03-31"]),
		);
	});

	await test.step("a deli counter, with labels by weight and by price", async () => {
		await app.open("sale");
		const grams = Array.from({ length: 60 }, () => 50 * (1 + random(40)));
		const label = (item, value) => withCheckDigit(item + String(value).padStart(5, "0"));
		await app.scan(
			...grams.flatMap((weight) => [
				label("2199901", weight),
				label("2899902", (weight * 18) / 10),
			]),
		);
		const kilograms = (grams.reduce((sum, weight) => sum + weight) / 1000).toFixed(3);
		expect(await app.sendRows("code", "qty")).toEqual(DELI.map(({ code }) => [code, kilograms]));
	});
});

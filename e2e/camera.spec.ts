import { readFileSync } from "node:fs";
import { expandUpcE } from "@/core/codes/upcE";
import { wireItem } from "@/testing/catalogueServer";
import { hasTestData, realProductsJson, testDataPath } from "@/testing/testData";
import { runningCameras, showBarcode, showPicture } from "./support/camera";
import { expect, OIL, PASTA, test } from "./support/fixtures";

test("every kind of symbol is read, one read for each press", async ({ app, page, server }) => {
	await server.catalogue({
		items: ["96385074", "036000291452", "042100005264", "BOLT-7"].map((code) => wireItem(code)),
	});
	await app.start("goodsIn");
	const symbols = [
		["ean13", "2012345015005", "2012345", "1.500"],
		["ean8", "96385074", "96385074"],
		["upca", "036000291452", "036000291452"],
		["upce", "04252614", "042100005264"],
		["itf14", "18009990000013", "8009990000016", "12.000"],
		["code128", OIL, OIL],
		["code39", "BOLT-7", "BOLT-7"],
		["qrcode", `https://example.com/01/0${PASTA}/10/Q`, PASTA, "1.000", "Q"],
		["gs1datamatrix", `(01)0${PASTA}(10)D(30)3`, PASTA, "3.000", "D"],
		["gs1-128", `(01)0${PASTA}(10)G(17)290131`, PASTA, "1.000", "G"],
	];
	for (const [at, [symbology, text]] of symbols.entries()) {
		await showBarcode(page, symbology, text);
		await app.holdCamera(() =>
			app.hasLines(at + 1).then(() => page.waitForTimeout(at === 0 ? 1200 : 0)),
		);
	}
	expect(await app.sendRows("code", "qty", "lot")).toEqual(
		symbols.map(([, , code, qty = "1.000", lot = ""]) => [code, qty, lot]),
	);
});

test("the camera is off after even the shortest tap", async ({ app, page }) => {
	await app.start();
	await showBarcode(page, "ean13", PASTA);
	await page.evaluate(() => (window.camera.startMs = 300));
	await app.by("scan-hold").click();
	await page.waitForFunction(() => window.camera.tracks.length > 0);
	await page.waitForTimeout(700);
	expect(await runningCameras(page)).toBe(0);
	await app.hasLines(0);
});

test("the control page's barcodes are what their captions say", async ({
	app,
	page,
	server,
	context,
}) => {
	const control = await context.newPage();
	await control.goto(`${server.url}/control`);
	const pictures = [];
	for (const picture of await control.locator("figure svg").all())
		pictures.push(await picture.screenshot());
	await control.getByRole("button", { name: "Sale" }).click();
	await expect(control.getByRole("button", { name: "Sale" })).toHaveAttribute(
		"aria-pressed",
		"false",
	);
	await control.close();

	await page.goto(server.url);
	await showPicture(page, pictures.shift(), 200);
	await app.button("Scan device QR").click();
	await app.open("goodsIn");
	for (const shown of [
		"Pasta, spaghetti, 1 kg",
		"1 × 12 = 12",
		"+1.500 kg",
		"Expires 31 Dec 2029",
		"Invalid code",
		"Item not in catalogue",
	]) {
		await showPicture(page, pictures.shift(), 200);
		await app.holdCamera(() => app.sees(shown));
	}
});

test.describe("with photos of real barcodes", () => {
	test.skip(!hasTestData, "The public test data is not here");
	const photos = hasTestData
		? JSON.parse(readFileSync(testDataPath("photos", "manifest.json"), "utf8"))
		: [];
	const own = () => photos.map(({ text }) => wireItem(text));
	test.use({
		catalogue: { json: () => JSON.stringify([...JSON.parse(realProductsJson()), ...own()]) },
	});

	test("none saves a wrong item", async ({ app, page }) => {
		test.setTimeout(400_000);
		await app.start();
		const [read, wrong] = [[], []];
		for (const { file, text } of photos) {
			await showPicture(page, readFileSync(testDataPath("photos", file)));
			await app.holdCamera(() =>
				app
					.by("viewfinder")
					.waitFor({ state: "hidden", timeout: 2000 })
					.catch(() => undefined),
			);
			await page.waitForTimeout(100);
			const card = await app.by("item-card").innerText();
			if (card.includes("Saved"))
				([text, expandUpcE(text)].some((code) => card.includes(code)) ? read : wrong).push(file);
			await app.by("undo").click();
			await app.hasLines(0);
		}
		const baseline = photos.filter(({ baselineReads }) => baselineReads).length;
		console.log(
			`Photos: ${read.length} of ${photos.length} read; the decoder alone reads ${baseline}.`,
		);
		expect(wrong).toEqual([]);
		expect(read.length).toBeGreaterThan(baseline * 0.9);
	});
});

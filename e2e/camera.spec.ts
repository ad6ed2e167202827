import { readFileSync } from "node:fs";
import { expandUpcE } from "@/core/codes/upcE";
import { wireItem } from "@/testing/catalogueServer";
import { hasTestData, realProductsJson, testDataPath } from "@/testing/testData";
import { runningCameras, showBarcode, showPicture, showScene } from "./support/camera";
import { expect, OIL, PASTA, PENNE, test, UNKNOWN } from "./support/fixtures";

const NEIGHBOUR = "8009990000016";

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

test("of two and of three codes in view, only the aimed one counts", async ({ app, page }) => {
	await app.start();
	const scenes = [
		[
			[PASTA, 0, 0],
			[NEIGHBOUR, 0, -200],
		],
		[
			[PASTA, 0, 0],
			[NEIGHBOUR, -260, 0],
			[PENNE, 260, 0],
		],
		// Both neighbours reach into the ring.
		[
			[PASTA, 0, 0],
			[NEIGHBOUR, 0, -90],
			[PENNE, 0, 90],
		],
		// None is on its centre.
		[
			[PASTA, 0, 50],
			[NEIGHBOUR, 0, -100],
			[PENNE, 240, 0],
		],
	];
	for (const scene of scenes) {
		await showScene(page, ...scene);
		await app.holdCamera(() => app.by("viewfinder").waitFor({ state: "hidden" }));
	}
	await showScene(page, [UNKNOWN, 0, 0], [NEIGHBOUR, 0, -90]);
	await app.holdCamera(() => app.sees("Item not in catalogue"));
	expect(await app.sendRows("code", "qty")).toEqual([[PASTA, "4.000"]]);
});

for (const [width, height] of [
	[390, 844],
	[320, 568],
	[640, 336],
	[1280, 800],
]) {
	test(`a code beside the ring counts nothing, in the preview or outside it, at ${width} by ${height}`, async ({
		app,
		page,
	}) => {
		await page.setViewportSize({ width, height });
		await app.start();
		await showScene(page, [NEIGHBOUR, 0, 290]);
		await app.holdCamera(async () => {
			for (const [x, y] of [
				[0, -290],
				[370, 0],
				[-680, 0],
			]) {
				await page.waitForTimeout(1000);
				await showScene(page, [NEIGHBOUR, x, y]);
			}
			await page.waitForTimeout(1000);
			await showScene(page, [PASTA, 0, 0]);
			await app.hasLines(1);
		});
		expect(await app.sendRows("code", "qty")).toEqual([[PASTA, "1.000"]]);
	});
}

test("half an EAN-13 at the picture's edge is not read as a UPC-E", async ({
	app,
	page,
	server,
}) => {
	const [book, itsHalf] = ["9788430532674", "178000008439"];
	await server.catalogue({ items: [wireItem(book), wireItem(itsHalf)] });
	await app.start();
	await showBarcode(page, "ean13", book);
	await page.evaluate(async () => {
		const { camera } = window;
		// A quiet zone, and the first 52 of its 95 modules.
		camera.picture = await createImageBitmap(camera.picture, -60, 0, 60 + 52 * 4, 200);
		camera.canvas.width = camera.picture.width;
	});
	await app.holdCamera(() => page.waitForTimeout(1000));
	await showBarcode(page, "ean13", book);
	await app.holdCamera(() => app.by("viewfinder").waitFor({ state: "hidden" }));
	expect(await app.sendRows("code")).toEqual([[book]]);
});

test("a GS1 symbol without an item gives its lot to the read before it", async ({ app, page }) => {
	await app.start("goodsIn");
	await app.scan(PASTA);
	await showBarcode(page, "gs1-128", "(10)K7");
	await app.holdCamera(() => app.sees("lot K7"));
	expect(await app.sendRows("code", "lot")).toEqual([[PASTA, "K7"]]);
});

test("a decoder that could not be fetched is named, and fetched again", async ({ app, page }) => {
	await page.route("**/*.wasm", (route) => route.abort());
	await app.start();
	await showBarcode(page, "ean13", PASTA);
	await app.holdCamera(() => app.sees("its decoder could not be fetched"));
	await page.unrouteAll();
	await app.lookFirst();
	await app.holdCamera(() => app.hasLines(1));
});

test("the shortest tap says to hold it down, and leaves the camera off", async ({ app, page }) => {
	await app.start();
	await showBarcode(page, "ean13", PASTA);
	await page.evaluate(() => (window.camera.startMs = 300));
	await app.by("scan-hold").click();
	await app.sees("Hold it down");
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
		expect(read.length).toBeGreaterThanOrEqual(baseline - 1);
	});
});

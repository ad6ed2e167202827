import { chromium } from "@playwright/test";
import { Office } from "@/e2e/support/office";
import { Operator } from "@/e2e/support/operator";
import { startDemo } from "@/testing/demoServer";
import { chromiumOptions } from "./chromium";

const STRIP = "assets/images/screens.png";

async function takeScreens(app: Operator): Promise<Buffer[]> {
	await app.start("goodsIn");
	await app.scan(
		"(01)08009990000023(17)291231(10)L42(30)24",
		"8001234567895",
		"8001234567895",
		"2012345015005",
		"18009990000013",
		"18009990000013",
	);
	await app.pad("2");
	await app.sees("2 × 12 = 24");
	await app.lookFirst();
	const capture = await app.page.screenshot();
	await app.by("open-summary").click();
	await app.by("line-4").waitFor();
	const summary = await app.page.screenshot();
	await app.by("keep-open").click();
	await app.sees("Open ·");
	const home = await app.page.screenshot();
	await app.by("open-search").click();
	await app.by("search-query").fill("tomat");
	await app.by("item-row").waitFor();
	return [home, capture, await app.page.screenshot(), summary];
}

const PRICE_LIST = `Barcode;Price
8001234567895;7,20
8009990000023;1,35
8009990000030;1,35`;

async function takeOffice(app: Operator, office: Office): Promise<Buffer[]> {
	await app.back();
	await app.open("inventory");
	for (const [code, qty] of [
		["8001234567895", "22"],
		["8009990000023", "40"],
		["8009990000030", "31"],
	]) {
		await app.scan(code);
		await app.lookFirst();
		await app.pad(qty);
	}
	await app.send();
	const { fileName } = await app.delivered();
	await office.page.goto(`${app.server.url}/office`);
	await office.submit("Sign in", { Email: "admin@example.com", Password: "demo" });
	await office.upload("prices.csv", PRICE_LIST);
	const preview = await office.page.screenshot();
	await office.follow("Totals");
	await office.field(fileName).check();
	await office.press("Add up ticked files");
	await office.sees("Difference at cost");
	return [preview, await office.page.screenshot()];
}

async function makeStrip(): Promise<void> {
	const server = await startDemo();
	const browser = await chromium.launch(chromiumOptions());
	try {
		const page = await browser.newPage({
			viewport: { width: 390, height: 780 },
			deviceScaleFactor: 1.5,
			locale: "en-GB",
			permissions: ["camera"],
		});
		const desk = await browser.newPage({
			viewport: { width: 960, height: 755 },
			deviceScaleFactor: 1.5,
		});
		const app = new Operator(page, server);
		const pictures = [
			...(await takeScreens(app)),
			...(await takeOffice(app, new Office(desk, server))),
		];
		const images = pictures.map(
			(png, at) =>
				`<img width="${at < 4 ? 390 : 804}" src="data:image/png;base64,${png.toString("base64")}">`,
		);
		await page.goto("about:blank");
		await page.setContent(
			`<main style="display: flex; flex-wrap: wrap; width: 1632px; gap: 24px; padding: 40px; background: #383838">${images.join("")}</main>`,
		);
		await page.locator("main").screenshot({ path: STRIP });
	} finally {
		await browser.close();
		await server.stop();
	}
}

void makeStrip();

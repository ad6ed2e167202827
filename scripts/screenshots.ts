import { chromium } from "@playwright/test";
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
		const images = (await takeScreens(new Operator(page, server))).map(
			(png) => `<img width="390" src="data:image/png;base64,${png.toString("base64")}">`,
		);
		await page.goto("about:blank");
		await page.setContent(
			`<main style="display: inline-flex; gap: 24px; padding: 40px; background: #383838">${images.join("")}</main>`,
		);
		await page.locator("main").screenshot({ path: STRIP });
	} finally {
		await browser.close();
		await server.stop();
	}
}

void makeStrip();

import fs from "node:fs";
import { expect } from "@playwright/test";
import { buildServiceWorker } from "@/scripts/serviceWorker";
import { startDemo } from "@/testing/demoServer";
import { showBarcode } from "./support/camera";
import { OIL, PASTA } from "./support/fixtures";
import { isReadyForOffline, test as phoneTest } from "./support/killablePhone";

/** The server has a copy of the build to itself, so that a test can publish a new version. */
const test = phoneTest.extend({
	async server({}, provide, { outputDir }) {
		for (const name of ["web", "server.cjs"])
			fs.cpSync(`dist/${name}`, `${outputDir}/${name}`, { recursive: true });
		const server = await startDemo(undefined, [process.execPath, `${outputDir}/server.cjs`]);
		await provide({ ...server, webFolder: `${outputDir}/web` });
		await server.stop();
	},
});

test("after one visit the app can be installed, and opens, decodes and sounds with no server", async ({
	newPhone,
	server,
}) => {
	const phone = newPhone(server);
	let app = await phone.start({
		prepare: (page) =>
			page.addInitScript(() => (navigator.storage.persist = async () => (window.hasAsked = true))),
	});
	await app.submitSignIn();
	await app.sees("Demo Grocer");
	await app.by("type-inventory").waitFor();
	await isReadyForOffline(app.page);
	const devtools = await app.page.context().newCDPSession(app.page);
	expect(await devtools.send("Page.getInstallabilityErrors")).toEqual({ installabilityErrors: [] });
	expect(await app.page.evaluate(() => window.hasAsked)).toBe(true);
	for (const route of ["/office", "/office/sign-in", "/control", "/api/app-info", "/health"])
		expect((await app.page.goto(server.url + route)).fromServiceWorker(), route).toBe(false);
	const cached = await app.page.evaluate(async () => {
		const all = await Promise.all(
			(await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
		);
		return all.flat().map(({ url }) => new URL(url).pathname);
	});
	expect(cached.filter((path) => !fs.existsSync(server.webFolder + path))).toEqual([]);
	await devtools.send("Network.clearBrowserCache");

	await server.stop();
	app = await phone.restart({ route: "/capture/inventory" });
	await app.hasLines(0);
	await showBarcode(app.page, "ean13", PASTA);
	await app.holdCamera(() => app.hasLines(1));
	const sound = cached.find((path) => path.includes("/saved."));
	const range = (path) =>
		fetch(path, { headers: { Range: "bytes=0-1" } }).then(({ status }) => status);
	expect(await app.page.evaluate(range, sound)).toBe(206);
});

test("a new version takes over at the next launch, and not during a count", async ({
	newPhone,
	server,
}) => {
	const app = await newPhone(server).start();
	const { page } = app;
	await isReadyForOffline(page);
	await app.start();
	await app.scan(OIL);
	await page.evaluate(() => (window.firstWorker = navigator.serviceWorker.controller));

	const index = `${server.webFolder}/index.html`;
	fs.writeFileSync(index, fs.readFileSync(index, "utf8").replace("<body>", '<body id="new">'));
	fs.rmSync(`${server.webFolder}/service-worker.js`);
	buildServiceWorker(server.webFolder);
	await server.settings({ latestVersion: "1.1.0" });
	await app.resume();
	const isWaiting = async () => Boolean((await navigator.serviceWorker.ready).waiting);
	await expect.poll(() => page.evaluate(isWaiting)).toBe(true);
	const second = await page.context().newPage();
	await second.goto(server.url);
	await second.getByText("The app is open in another tab").waitFor();
	await second.close();
	await app.scan(PASTA);
	await app.hasLines(2);
	expect(await page.evaluate(() => window.firstWorker === navigator.serviceWorker.controller)).toBe(
		true,
	);

	await page.reload();
	await page.locator("body#new").waitFor();
	await app.hasLines(2);
});

import { numbered, wireItem } from "@/testing/catalogueServer";
import { expect, OIL, PASTA, test } from "./support/fixtures";

async function refresh(app, result) {
	await app.by("refresh-catalogue").click();
	await expect(app.by("refresh-result")).toHaveText(result);
}

test("one tap refreshes, a second starts nothing, and captured lines stay as they were", async ({
	app,
	server,
	page,
}) => {
	await app.start();
	await app.scan(PASTA);
	await app.back();
	await refresh(app, "Up to date");
	await server.catalogue({
		items: [wireItem(OIL), wireItem("NEW", { altCodes: ["12345"] })],
		removed: [PASTA],
	});
	await server.faults({ catalogueDelayMs: 1000 });
	const downloads = [];
	page.on(
		"request",
		(request) => request.url().includes("/catalogue?") && downloads.push(request.url()),
	);
	await app.by("refresh-catalogue").click();
	await expect(page.getByRole("progressbar")).toBeVisible();
	await refresh(app, "1 added, 1 changed, 1 removed");
	expect(downloads).toHaveLength(1);

	await app.open("inventory");
	await app.scan("12345", PASTA);
	await app.sees("Item not in catalogue");
	await app.by("open-summary").click();
	await expect(app.by("line-1")).toContainText("Pasta, spaghetti");
	expect(await app.sendRows("code")).toEqual([[PASTA], ["NEW"]]);
});

test("a failed page and being offline each say so, and the old catalogue stays", async ({
	app,
	server,
	page,
	context,
}) => {
	await page.clock.setFixedTime("2027-01-04T12:00:00Z");
	await app.signIn();
	await server.catalogue({
		items: Array.from({ length: 1500 }, (_, at) => wireItem(at ? `N${at}` : OIL)),
	});
	await server.faults({ cataloguePage: 2 });
	await refresh(app, "Catalogue page 2 is unavailable");
	await context.setOffline(true);
	await refresh(app, "Offline – using catalogue from 4 Jan 2027");
	await app.open("inventory");
	await app.scan(OIL);
	await app.sees("Olive oil 1 l");
});

test("a newer version in the settings refreshes by itself", async ({ app, server }) => {
	await app.signIn();
	await server.catalogue({ items: [wireItem("NEW")] });
	await app.resume();
	await expect(app.by("refresh-result")).toHaveText("1 added");
});

test("a damaged file is said to be so, and is downloaded again", async ({ app, page }) => {
	await app.start();
	await page.evaluate(async () => {
		let folder = await navigator.storage.getDirectory();
		for (const name of ["private", "catalogue", "1"])
			folder = await folder.getDirectoryHandle(name);
		const stream = await (
			await folder.getFileHandle("0.json")
		).createWritable({ keepExistingData: true });
		await stream.write({ type: "write", position: 6, data: "9" });
		await stream.close();
	});
	const download = page.waitForResponse(/catalogue\?since=0/);
	await app.scan(OIL);
	await app.sees("The catalogue on this device is damaged");
	await download;
	await app.back();
	await expect(app.by("refresh-result")).toContainText("items downloaded");
	await app.open("inventory");
	await app.scan(OIL);
	await app.hasLines(1);
});

test("items with flaws are kept, under a warning that is not green", async ({ app, server }) => {
	await app.signIn();
	await refresh(app, "Up to date");
	await expect(app.by("refresh-result")).toHaveCSS("color", "rgb(76, 217, 123)");
	await server.catalogue({ items: [wireItem(OIL, { salePrice: "ask", stock: null, unit: "l" })] });
	await refresh(
		app,
		/^1 changed. 1 with an unreadable price.*1 with no stock.*1 with an unknown unit/,
	);
	await expect(app.by("refresh-result")).toHaveCSS("color", "rgb(255, 255, 255)");
	await app.scan(OIL);
	await expect(app.by("item-row")).toHaveText(/Sale–.*Stock–/);
});

test("Home's word follows the network, the settings and the sign-in", async ({
	app,
	server,
	context,
}) => {
	await app.signIn();
	await refresh(app, "Up to date");
	await context.setOffline(true);
	await expect(app.by("refresh-result")).toContainText("Offline – using catalogue");
	await refresh(app, /^Offline/);
	await context.setOffline(false);
	await expect(app.all("refresh-result")).toHaveCount(0);

	await server.faults({ settings: true });
	await refresh(app, "Settings not refreshed: Settings are unavailable");
	await server.faults({ settings: false });
	await app.resume();
	await expect(app.by("refresh-result")).toHaveText("Up to date");

	await server.faults({ expiredTokens: "both" });
	await app.by("refresh-catalogue").click();
	await app.submitSignIn();
	await app.by("home-status").waitFor();
	await expect(app.all("refresh-result")).toHaveCount(0);
});

test("a restored backend, and Settings, each bring the whole catalogue", async ({ app, page }) => {
	let [catalogueVersion, salePrice] = [9, "9.00"];
	await page.route("**/api/catalogue?*", (route) => {
		const items = route.request().url().includes("since=0") ? [wireItem(OIL, { salePrice })] : [];
		return route.fulfill({ json: { catalogueVersion, pageCount: 1, items } });
	});
	await page.route("**/api/settings?*", async (route) => {
		const json = await (
			await route.fetch({ url: route.request().url().replace(/\d+$/, "0") })
		).json();
		await route.fulfill({ json: { ...json, company: { ...json.company, catalogueVersion } } });
	});
	async function showsPrice() {
		await app.scan(OIL);
		await expect(app.by("item-row")).toContainText(salePrice);
		await app.back();
	}
	await app.signIn();
	[catalogueVersion, salePrice] = [7, "7.00"];
	await app.resume();
	await showsPrice();

	salePrice = "7.50";
	await app.tab("Settings");
	await app.unlock();
	await app.lookFirst();
	await app.button("Refresh catalogue").click();
	await app.tab("Home");
	await showsPrice();
	await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("a move hides the old company's items at once, though a page hangs", async ({
	app,
	server,
}) => {
	await app.signIn();
	await server.faults({ catalogueDelayMs: 60_000 });
	await app.by("refresh-catalogue").click();
	await app.by("open-search").click();
	await app.by("search-query").fill("olive");
	await app.sees("Olive oil 1 l");
	await server.settings({ companyId: "hardware" });
	await app.resume();
	await app.sees("No catalogue yet. Home shows");
	await expect(app.all("item-row")).toHaveCount(0);
});

test("a first download says which page hangs, and goes on from it, over a restart too", async ({
	app,
	server,
	page,
}) => {
	await server.catalogue({ items: numbered(5000) });
	let [hanging, asked] = [3, []];
	await page.route("**/api/catalogue?*", (route) => {
		const query = new URL(route.request().url()).searchParams;
		asked.push(query.get("page") + (query.has("at") ? " at" : ""));
		if (Number(query.get("page")) !== hanging) return route.continue();
	});
	await page.goto(server.url);
	await app.submitSignIn();
	await app.sees("Waiting for the server to send page 3 of 6");
	[hanging, asked] = [4, []];
	await app.button("Try again").click();
	await app.sees("Waiting for the server to send page 4 of 6");
	expect(asked).toEqual(["1", "3 at", "4 at", "5 at", "6 at"]);
	[hanging, asked] = [null, []];
	await page.reload();
	await expect(app.by("refresh-result")).toHaveText(/^5,\d+ items downloaded$/);
	expect(asked).not.toContain("2 at");
});

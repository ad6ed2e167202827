import { wireItem } from "@/testing/catalogueServer";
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
	await refresh(app, "2 changed, 1 removed");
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
	await expect(app.by("refresh-result")).toHaveText("1 changed");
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

test("search finds words in any order, without case or accents, part of a code, and a label", async ({
	app,
	context,
}) => {
	await app.signIn();
	await context.setOffline(true);
	await app.by("open-search").click();
	for (const [query, found] of [
		["FRAICHE  crisps 150", [/Crisps, crème fraîche, 150 g.*Stock/]],
		["34567895", [/Olive oil 1 l/]],
		["no such thing", []],
	]) {
		await app.by("search-query").fill(query);
		await expect(app.all("item-row")).toHaveText(found);
	}
	await app.by("search-query").press("Enter");
	await app.scan(PASTA, "2012345015005");
	await expect(app.all("item-row")).toHaveText([/Parmigiano Reggiano/]);
});

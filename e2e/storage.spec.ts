import { readFileSync } from "node:fs";
import { mergeTests } from "@playwright/test";
import { test as demoTest, expect, OIL, PASTA, PENNE } from "./support/fixtures";
import { isReadyForOffline, test as phoneTest } from "./support/killablePhone";
import { overwriteValues, quotaOf } from "./support/storage";

const test = mergeTests(demoTest, phoneTest);

test("past the browser's quota, a read says so, and stored work is corrected, sent and downloaded", async ({
	newPhone,
	server,
}) => {
	const phone = newPhone(server);
	let app = await phone.start();
	await app.start();
	await app.scan(OIL, PASTA);
	await app.hasLines(2);
	await isReadyForOffline(app.page);
	// An open database goes on for a while with the room that it last heard of.
	app = await phone.restart({ route: "/health" });
	const setQuota = await quotaOf(app.page);
	await setQuota(1);
	await app.page.goto(`${server.url}/capture/inventory`);
	await app.hasLines(2);
	await app.scan(PENNE);
	await app.sees("Not saved: the device's storage is full");
	await app.openSummary();
	await app.by("line-1").click();
	await app.lookFirst();
	await app.by("delete-line").click();
	await app.by("confirm").click();
	await app.sees("This device has no room for your last changes");
	expect(await app.sendRows("code")).toEqual([[PASTA]]);
	await app.lookFirst();
	await app.tab("Export queue");
	await app.sees("No backup copy yet: the device's storage is full");
	const [download] = await Promise.all([
		app.page.waitForEvent("download"),
		app.button("Download").click(),
	]);
	expect(readFileSync(await download.path(), "utf8")).toBe((await app.delivered()).text);

	await setQuota();
	await app.resume();
	await expect(app.by("file-row")).toHaveText(/csvDelivered · 1 attemptDownload$/);
	app = await phone.restart({ route: "/sessions" });
	await expect(app.all("session-row")).toHaveText([/^InventorySent · 1 line.*1 not counted/]);
});

test("damaged values stop neither the launch nor Settings, and the lines are sent", async ({
	app,
	page,
}) => {
	await app.start("sale");
	await app.scan(OIL, PASTA);
	await app.hasLines(2);
	await app.back();
	for (const prefix of ["session:", "pin", "preferences", "catalogue"])
		await overwriteValues(page, prefix, '{"format":2,"value":7}');
	await overwriteValues(page, "account", '{"accessToken":demo-access-token');
	await page.reload();
	await app.submitSignIn();
	await app.sees("Some stored data can't be read, and was set aside");
	await app.tab("Settings");
	await app.unlock();
	await app.by("open-log").click();
	await expect(app.all("failure-row").filter({ hasText: "is damaged" })).toHaveCount(5);
	await expect(page.getByText("demo-acc")).toHaveCount(0);
	await app.tab("Home");
	await app.button("Dismiss").click();
	await app.lookFirst();
	await page.reload();
	await app.sees("Sessions has 1 unsent session rebuilt from stored lines");
	await expect(page.getByText("was set aside")).toHaveCount(0);
	await app.open("sale");
	expect(await app.sendRows("code")).toEqual([[OIL], [PASTA]]);
});

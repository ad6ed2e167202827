import { readFileSync } from "node:fs";
import { showBarcode } from "./support/camera";
import { expect, OIL, PASTA, test } from "./support/fixtures";

test("each reason for a failed sign-in is named", async ({ app, server, page }) => {
	await page.clock.install();
	await page.goto(server.url);
	await app.submitSignIn("wrong");
	await app.sees("Wrong email or password");
	await server.settings({ licenceValidUntil: "2020-01-01T00:00:00Z" });
	await app.submitSignIn();
	await app.sees("This account's licence has expired. Ask your reseller to renew it.");
	await server.faults({ signInHangs: true });
	await app.submitSignIn();
	await page.clock.fastForward(15_000);
	await app.sees("The server did not answer within 15 seconds. Check the network and try again.");
	await server.stop();
	await app.submitSignIn();
	await app.sees("The server can't be reached. Check the network and try again.");
	await showBarcode(page, "qrcode", "https://example.com");
	await app.button("Scan device QR").click();
	await app.sees("This is not a device QR code");
});

test("a first download that fails can be tried again", async ({ app, server, page }) => {
	await server.faults({ settings: true, cataloguePage: 1 });
	await page.goto(server.url);
	await app.submitSignIn();
	await app.sees("Settings are unavailable");
	await server.faults({ settings: false });
	await app.button("Try again").click();
	await app.sees("Catalogue page 1 is unavailable");
	await server.faults({ cataloguePage: null });
	await app.lookFirst();
	await app.button("Try again").click();
	await expect(app.by("type-inventory")).toBeVisible();
});

test("an open session survives sign-out and a refused token", async ({ app, server }) => {
	await app.start();
	await app.scan(OIL);
	await app.pad("7");
	await server.faults({ expiredTokens: "both" });
	await app.resume();
	await app.sees("The server asks you to sign in again");
	await app.submitSignIn();
	await app.tab("Settings");
	await app.unlock();
	await app.button("Sign out").click();
	await app.by("confirm").click();
	await app.submitSignIn();
	await app.open("inventory");
	expect(await app.sendRows("code", "qty")).toEqual([[OIL, "7.000"]]);
});

test("no route leads around the PIN gate or sign-in, and the gate shuts behind you", async ({
	app,
	server,
	page,
}) => {
	for (const route of ["settings", "capture/inventory", "_sitemap"]) {
		await page.goto(`${server.url}/${route}`);
		await expect(app.by("email")).toBeVisible();
	}
	await app.signIn();
	await page.goto(`${server.url}/settings`);
	await app.unlock();
	await app.lookFirst();
	await page.getByRole("switch", { name: "Invert colours" }).click();
	await app.tab("Home");
	await app.tab("Settings");
	await expect(app.by("pin")).toBeVisible();
	await page.reload();
	await expect(app.by("pin")).toHaveCSS("color", "rgb(0, 0, 0)");
});

test("a newer version is a banner; a required one blocks all but the queue", async ({
	app,
	server,
	page,
}) => {
	await page.clock.install();
	await server.settings({ latestVersion: "1.10.0" });
	await server.faults({ exports: true });
	await app.signIn();
	await app.sees("Version 1.10.0 is available");
	await app.button("Dismiss").click();
	await expect(page.getByText("is available")).toHaveCount(0);
	await app.open("sale");
	await app.scan(OIL);
	await app.send();
	await app.tab("Export queue");
	await app.sees(/Failed · 1 attempt · next at/);
	await server.settings({ minVersion: "1.10.0" });
	await app.resume();
	await app.sees("This version of the app is too old");
	await expect(page.getByRole("tab")).toHaveCount(0);
	await server.faults({ exports: false });
	await page.clock.fastForward("01:01");
	await app.delivered();
});

test("after a company change, capture waits for the new catalogue over a restart", async ({
	app,
	server,
	page,
}) => {
	await app.signIn();
	await server.faults({ cataloguePage: 1 });
	await server.settings({ companyId: "hardware" });
	await app.resume();
	await app.sees("Waiting for the catalogue of Demo Hardware");
	await page.reload();
	await app.open("inventory");
	await app.sees("Waiting for the catalogue of Demo Hardware");
	await server.faults({ cataloguePage: null });
	await app.resume();
	await expect(app.by("scan-hold")).toBeVisible();
});

test("Sessions resumes and deletes, but not a queued one, and the queue gives a download", async ({
	app,
	server,
	page,
}) => {
	await server.faults({ exports: true });
	await app.start("sale");
	await app.scan(OIL);
	await app.send();
	await app.open("check");
	await app.back();
	await app.open("inventory");
	await app.scan(OIL);
	await app.back();
	await app.tab("Sessions");
	await expect(app.all("session-row")).toHaveCount(2);
	await app.button("Resume").click();
	await app.hasLines(1);
	await app.scan(PASTA);
	await app.back();
	await app.button("Delete").click();
	await app.sees("Delete this Inventory session with 2 lines?");
	await app.by("confirm").click();
	await expect(app.all("session-row")).toHaveText([/^SaleQueued · 1 line/]);

	await server.faults({ exports: false });
	await app.tab("Export queue");
	await app.button("Retry").click();
	const { fileName, text } = await app.delivered();
	await app.lookFirst();
	const [download] = await Promise.all([
		page.waitForEvent("download"),
		app.button("Download").click(),
	]);
	expect([download.suggestedFilename(), readFileSync(await download.path(), "utf8")]).toEqual([
		fileName,
		text,
	]);
});

test("a second tab waits, so that it can't overwrite the first one's lines", async ({
	app,
	server,
	page,
	context,
}) => {
	await app.signIn();
	const second = await context.newPage();
	await second.goto(server.url);
	await expect(second.getByText("The app is open in another tab")).toBeVisible();
	await page.close();
	await expect(second.getByTestId("type-inventory")).toBeVisible();
});

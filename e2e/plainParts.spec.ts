import { readFileSync } from "node:fs";
import { showBarcode } from "./support/camera";
import { expect, OIL, PASTA, test } from "./support/fixtures";

async function sendOne(app, type) {
	await app.lookFirst();
	await app.open(type);
	await app.scan(OIL);
	await app.send();
}

test("Settings locks on leaving it or the app, whatever was under way", async ({ app, page }) => {
	await app.signIn();
	await app.tab("Settings");
	await app.unlock();
	await app.sees("Invert colours");
	await app.resume();
	await app.by("pin").fill("1234");
	await app.tab("Home");
	await app.tab("Settings");
	await expect(app.by("pin")).toHaveValue("");

	await app.by("pin").fill("1234");
	// On a slow device, the answer comes after the operator has left.
	await page.evaluate(() => {
		document.querySelector("[data-testid=unlock]").click();
		document.querySelector("[aria-label=Home]").click();
	});
	await app.by("type-sale").waitFor();
	await app.lookFirst();
	await app.tab("Settings");
	await app.unlock("9999");
	await app.sees("Wrong PIN. 4 tries left");
});

test("signing out with a queued file and an expired licence warns of both", async ({
	app,
	server,
}) => {
	await server.faults({ exports: true });
	await app.signIn();
	await sendOne(app, "sale");
	await server.settings({ licenceValidUntil: "2020-01-01T00:00:00Z" });
	await app.lookFirst();
	await app.resume();
	await app.sees("Licence expired");
	await app.tab("Settings");
	await app.unlock();
	await app.button("Sign out").click();
	await app.sees("signing in again will be refused, and 1 queued file can't be sent");
});

test("a session is resumed when its company is the device's again, and Sessions asks nothing stale", async ({
	app,
	server,
	page,
}) => {
	await app.start();
	await app.scan(OIL);
	await app.back();
	await server.settings({ companyId: "hardware" });
	await app.resume();
	await app.sees("1 unsent session of another company");
	await server.settings({ companyId: "grocer" });
	await app.resume();
	await expect(app.by("type-inventory")).toContainText("Open · 1 line");
	await expect(page.getByText(/another company|Waiting for/)).toHaveCount(0);

	await app.tab("Sessions");
	await app.button("Review").click();
	await app.by("keep-open").click();
	await expect(page.getByRole("tab", { selected: true })).toHaveAccessibleName("Home");
	await app.lookFirst();
	await app.tab("Sessions");
	await app.button("Delete").click();
	await app.tab("Home");
	await app.open("inventory");
	await app.scan(PASTA);
	expect(await app.sendRows("code")).toEqual([[OIL], [PASTA]]);
	await app.lookFirst();
	await app.tab("Sessions");
	await expect(app.by("session-row")).toContainText("Sent · 2 lines");
	await expect(app.all("confirm")).toHaveCount(0);

	await app.button("Delete").click();
	await app.lookFirst();
	await app.by("confirm").click();
	await app.tab("Export queue");
	await app.sees("Backup copy");
	const [download] = await Promise.all([
		page.waitForEvent("download"),
		app.button("Download").click(),
	]);
	expect(readFileSync(await download.path(), "utf8")).toBe((await app.delivered()).text);
});

test("the queue leads with what is undelivered, and Retry shows at once, tries once and keeps the error", async ({
	app,
	server,
	page,
	context,
}) => {
	await app.signIn();
	await server.faults({ exports: true });
	await sendOne(app, "sale");
	await app.lookFirst();
	await app.tab("Export queue");
	await app.sees("Failed · 1 attempt");
	await app.button("Retry").dblclick({ delay: 60 });
	await app.sees("Failed · 2 attempts");
	await server.faults({ exports: false });
	await app.tab("Home");
	await sendOne(app, "inventory");
	await app.delivered();
	await server.settings({ companyId: "hardware" });
	await app.lookFirst();
	await app.resume();
	await app.tab("Export queue");
	await expect(app.all("file-row")).toHaveText([
		/^SAL.*Failed · 2 attempts.*Demo Grocer/,
		/^INV.*Delivered/,
	]);

	const failed = app.all("file-row").first();
	await context.setOffline(true);
	await app.sees("Offline. Files are sent");
	await app.button("Retry").click();
	await app.sees("Still offline");
	await expect(failed).toContainText("Failed · 2 attemptsThe file store is unavailable");
	await context.route("**/api/**", () => undefined);
	await context.setOffline(false);
	await app.button("Retry").click();
	await expect(failed).toContainText("Trying now…", { timeout: 5000 });
});

test("Enter twice signs in once, and the QR screen's messages stay true", async ({
	app,
	server,
	page,
	context,
}) => {
	await page.clock.install();
	await server.faults({ signInHangs: true });
	const asked = [];
	page.on(
		"request",
		(request) => request.method() === "POST" && asked.push(new URL(request.url()).pathname),
	);
	await page.goto(server.url);
	await app.by("email").fill("demo@example.com");
	await app.by("password").fill("demo");
	await app.by("password").press("Enter");
	await app.by("password").press("Enter");
	await app.sees("Signing in…");

	const qr = { v: 1, companyId: "grocer", deviceId: "device-01", token: "demo-device-token" };
	await showBarcode(page, "qrcode", JSON.stringify(qr));
	await app.button("Scan device QR").click();
	await expect.poll(() => asked).toEqual(["/api/auth/login", "/api/auth/device"]);
	await page.clock.fastForward(15_000);
	await app.button("Try again").waitFor();
	await page.clock.fastForward(5000);
	await app.lookFirst();
	await app.sees("The server did not answer within 15 seconds");
	expect(asked).toHaveLength(2);

	await context.clearPermissions();
	await page.reload();
	await app.sees("The camera is off");
	await expect(page.getByText("Aim at")).toHaveCount(0);
});

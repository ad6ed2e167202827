import { CAPTURE_TYPE_IDS } from "@/contract/settings";
import { rowsOf } from "@/testing/demoServer";
import { expect, OIL, PASTA, PENNE, test } from "./support/fixtures";

test("check 1: sign-in downloads the catalogue, and Home shows only the enabled types", async ({
	app,
	server,
	page,
}) => {
	await server.settings({
		captureTypes: [{ id: "sale" }, { id: "check", enabled: false }, { id: "inventory" }],
	});
	await server.faults({ catalogueDelayMs: 1500 });
	await page.goto(server.url);
	await app.submitSignIn();
	await expect(page.getByRole("progressbar")).toBeVisible();
	await expect(page.getByTestId(/^type-/)).toHaveText(["Sale", "Inventory"]);
	await expect(app.by("refresh-result")).toHaveText(/^\d{3} items downloaded$/);
});

test("check 2: an item scanned twice is one line with quantity 2", async ({ app }) => {
	await app.start();
	await app.scan(PASTA, PASTA);
	await expect(app.by("line-total")).toHaveText("2");
	expect(await app.sendRows("code", "qty")).toEqual([[PASTA, "2.000"]]);
});

test("check 3: weight code 2012345015008 finds item 2012345 with 1.500 kg", async ({ app }) => {
	await app.start();
	await app.scan("2012345015008");
	await expect(app.by("item-card")).toContainText(/Parmigiano Reggiano.*1\.500 kg.*2012345/);
	await app.by("save-line").click();
	expect(await app.sendRows("code", "qty")).toEqual([["2012345", "1.500"]]);
});

test("check 4: a wrong check digit shows Invalid code and adds no line", async ({ app }) => {
	await app.start();
	await app.scan("8009990000022");
	await app.sees("Invalid code, scan again");
	await app.hasLines(0);
});

test.describe(() => {
	test.use({ permissions: [] });

	test("check 5: with the camera denied, a typed code is saved", async ({ app }) => {
		await app.start();
		await app.by("scan-hold").click();
		await expect(app.by("scan-hold")).toHaveText("Camera off – enable in system settings");
		await app.typeCode("12345");
		expect(await app.sendRows("code", "source")).toEqual([[OIL, "manual"]]);
	});
});

test("check 6: offline the file is pending, and with the network it is delivered", async ({
	app,
	context,
}) => {
	await app.start();
	await context.setOffline(true);
	await app.scan(OIL, PASTA, PENNE);
	await app.send();
	await expect(app.by("home-status")).toContainText("1 file to send");
	await app.tab("Export queue");
	await app.sees("Pending · 0 attempts");
	await context.setOffline(false);
	await app.sees("Delivered");
	expect(rowsOf((await app.delivered()).text)).toHaveLength(3);
	await app.tab("Sessions");
	await app.sees("Sent · 3 lines");
});

test("check 7: after a kill, the same type has its earlier lines in order", async ({
	app,
	page,
	server,
}) => {
	await app.start();
	await app.scan(PENNE, OIL, PASTA, PENNE);
	await expect(app.by("line-total")).toHaveText("2");
	await page.goto(server.url);
	await expect(app.by("type-inventory")).toContainText("Open · 3 lines");
	await app.open("inventory");
	expect(await app.sendRows("seq", "code", "qty")).toEqual([
		["1", PENNE, "2.000"],
		["2", OIL, "1.000"],
		["3", PASTA, "1.000"],
	]);
});

test("check 8: line 2 edited to 5 and line 3 deleted leave lines 1 and 2", async ({
	app,
	page,
}) => {
	await app.start();
	await app.scan(OIL, PASTA, PENNE);
	await app.by("open-summary").click();
	await app.by("line-2").click();
	await app.by("field-qty").fill("5");
	await app.by("save-line").click();
	await app.by("line-3").hover({ position: { x: 280, y: 20 } });
	const { y } = await app.by("line-3").boundingBox();
	await page.mouse.down();
	await page.mouse.move(80, y + 20, { steps: 12 });
	await page.mouse.up();
	await app.sees("Delete line 3?");
	await app.by("confirm").click();
	await expect(app.by("totals")).toHaveText("2 lines · total 6");
	expect(await app.sendRows("seq", "code", "qty")).toEqual([
		["1", OIL, "1.000"],
		["2", PASTA, "5.000"],
	]);
});

test("check 9: five wrong PINs lock it for 5 minutes", async ({ app, page }) => {
	await page.clock.install();
	await app.signIn();
	await app.tab("Settings");
	for (const answer of [
		"4 tries left",
		"3 tries left",
		"2 tries left",
		"1 try left",
		"PIN locked for 5 minutes",
	]) {
		await app.unlock("0000");
		await app.sees(answer);
	}
	await page.clock.fastForward("04:10");
	await page.reload();
	await app.unlock();
	await app.sees("PIN locked for 1 minute");
	await page.clock.fastForward("01:00");
	await app.unlock();
	await app.sees("Sign out");
});

test("check 10: a company change reloads catalogue and settings, and unsent files remain", async ({
	app,
	server,
	page,
}) => {
	await page.clock.install();
	await server.faults({ exports: true });
	await app.start("sale");
	await app.scan(OIL);
	await app.send();
	await app.open("inventory");
	await app.scan(PASTA);
	await app.hasLines(1);

	await server.settings({ companyId: "hardware" });
	await page.clock.fastForward("01:00");
	await app.sees("This device now works for Demo Hardware");
	await app.back();
	await expect(app.all("type-sale")).toHaveCount(0);
	await expect(app.by("home-status")).toContainText("1 file to send");
	await expect(app.by("refresh-result")).toContainText("items downloaded");
	await app.open("inventory");
	await app.scan("timber-45x70", OIL);
	await app.sees("Invalid code");
	await server.faults({ exports: false });
	await app.send();
	await app.delivered(1);
	await app.tab("Sessions");
	await app.button("Review").click();
	await app.by("send").click();
	await app.delivered(2);
	await app.tab("Export queue");
	await app.button("Retry").click();
	await app.delivered(3);
	expect(
		(await server.exports()).map(({ companyId, text }) => [companyId, rowsOf(text)[0].code]),
	).toEqual([
		["hardware", "TIMBER-45X70"],
		["grocer", PASTA],
		["grocer", OIL],
	]);
});

test("check 11: all 12 types are reachable on a landscape tablet", async ({ app, page }) => {
	await page.setViewportSize({ width: 1280, height: 800 });
	await app.signIn();
	const tops = [];
	for (const id of CAPTURE_TYPE_IDS) {
		await expect(app.by(`type-${id}`)).toBeInViewport({ ratio: 1 });
		tops.push((await app.by(`type-${id}`).boundingBox()).y);
		await app.open(id);
		await app.back();
	}
	expect(tops.filter((top) => top === tops[0])).toHaveLength(1280 / 160);
});

test("check 12: an expired licence blocks capture, and queued files still upload", async ({
	app,
	server,
	page,
	context,
}) => {
	await page.clock.install();
	await server.settings({ licenceValidUntil: new Date(Date.now() + 3600_000).toISOString() });
	await app.start("sale");
	await context.setOffline(true);
	await app.scan(OIL);
	await app.send();
	await app.open("inventory");
	await page.clock.fastForward("01:01:00");
	await app.sees(/Licence expired on .* This device's date is /);
	await app.scan(PASTA);
	await expect(app.by("not-counted")).toHaveText("1 not counted");
	await app.hasLines(0);

	await server.settings({ licenceValidUntil: "2020-01-01T00:00:00Z" });
	await context.setOffline(false);
	expect(rowsOf((await app.delivered()).text)).toMatchObject([{ code: OIL }]);
	await server.settings({ licenceValidUntil: "2099-01-01T00:00:00Z" });
	await page.clock.fastForward("01:00");
	await app.by("scan-hold").waitFor();
	await app.scan(PASTA);
	await app.hasLines(1);
});

import { CAPTURE_TYPE_IDS } from "@/contract/settings";
import { expect, OIL, PASTA, test } from "./support/fixtures";

test.use({ hasTouch: true, viewport: { width: 360, height: 640 } });

/** The second tap comes once the screen has changed, and a little to the side. */
async function doubleTap(app, control, [x, y] = [0.5, 0.5]) {
	await app.lookFirst();
	const box = await control.boundingBox();
	const point = { x: box.x + box.width * x, y: box.y + box.height * y };
	const devtools = await app.page.context().newCDPSession(app.page);
	const start = Date.now() / 1000;
	for (const [type, after, drift] of [
		["touchStart", 0, 0],
		["touchEnd", 0.05, 0],
		["touchStart", 0.25, 3],
		["touchEnd", 0.3, 3],
	]) {
		const touchPoints = type === "touchStart" ? [{ x: point.x + drift, y: point.y + drift }] : [];
		await devtools.send("Input.dispatchTouchEvent", {
			type,
			touchPoints,
			timestamp: start + after,
		});
		await app.page.waitForTimeout(type === "touchEnd" ? 200 : 30);
	}
	await devtools.detach();
}

async function expectUntouchedCapture(app) {
	await expect(app.by("card-title")).toHaveText("Next item");
	await expect(app.all("typed-ahead")).toHaveCount(0);
	await expect(app.by("scanner-input")).toBeFocused();
}

test("on a Home tile, it presses no key and taps no field beneath", async ({ app }) => {
	await app.signIn();
	for (const id of CAPTURE_TYPE_IDS) {
		await doubleTap(app, app.by(`type-${id}`));
		await expectUntouchedCapture(app);
		await app.back();
	}
});

test("on Resume and on Delete, it does one thing", async ({ app }) => {
	await app.signIn();
	for (const type of ["sale", "goodsIn", "inventory"]) {
		await app.open(type);
		await app.scan(OIL);
		await app.back();
	}
	await app.tab("Sessions");
	for (const at of [0, 1, 2]) {
		await doubleTap(app, app.button("Resume").nth(at));
		await expectUntouchedCapture(app);
		await app.back();
	}
	await app.page.setViewportSize({ width: 500, height: 640 });
	const tapped = await app.button("Delete").first().boundingBox();
	await doubleTap(app, app.button("Delete").first(), [0.5, 0.9]);
	const confirm = await app.by("confirm").boundingBox();
	expect(tapped.y + tapped.height * 0.9 + 3).toBeGreaterThan(confirm.y);
	await app.button("Cancel").click();
	await expect(app.all("session-row")).toHaveCount(3);
});

test("on a search result, it counts one", async ({ app }) => {
	await app.start();
	for (const at of [3, 4, 5]) {
		await app.button("Search the catalogue").click();
		await app.by("search-query").fill("rice");
		await doubleTap(app, app.all("item-row").nth(at));
		await expect(app.by("read-added")).toHaveText("+1");
	}
	expect(await app.sendRows("qty")).toEqual([["1.000"], ["1.000"], ["1.000"]]);
});

test("on an entry's ×, it dismisses one, which Undo brings back", async ({ app }) => {
	await app.start();
	await app.scan("8009990000022", "8009990000022", "8009990000022");
	await app.by("not-counted").click();
	await doubleTap(app, app.button(/^Dismiss \d+$/).first());
	await expect(app.all("not-counted-row")).toHaveCount(2);
	await app.button(/^Undo dismissing/).click();
	await expect(app.all("not-counted-row")).toHaveCount(3);
});

test("on the pad, each tap counts, also at the edge between two keys", async ({ app }) => {
	await app.start();
	await app.scan(OIL);
	await doubleTap(app, app.button("1"));
	await app.scan(PASTA);
	await doubleTap(app, app.button("2"), [0.98, 0.5]);
	expect(await app.sendRows("qty")).toEqual([["11.000"], ["23.000"]]);
});

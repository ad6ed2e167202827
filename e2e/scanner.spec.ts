import { withCheckDigit } from "@/core/codes/gtin";
import { wireItem } from "@/testing/catalogueServer";
import { ALL_FIELDS, expect, OIL, PASTA, PENNE, test, UNKNOWN } from "./support/fixtures";

test("a burst in any field is a read and leaves the field as it was; a plain one in the lot field is the lot", async ({
	app,
	page,
}) => {
	await app.start("goodsIn");
	for (const [field, text] of Object.entries({
		qty: "10",
		note: "wet",
		expiry: "31.3.29",
		lot: "K1",
	})) {
		await app.scanWithoutPause([PASTA]);
		await app.by(`field-${field}`).click();
		await page.keyboard.type(text, { delay: 130 });
	}
	await app.scanWithoutPause([PENNE]);
	await app.by("field-lot").click();
	await app.scanWithoutPause([
		"B-778",
		`01${OIL.padStart(14, "0")}`,
		`010${PENNE}10X\u001d17290131`,
	]);
	expect(await app.sendRows("code", "qty", "note", "lot", "expiry")).toEqual([
		[PASTA, "11.000", "wet", "", ""],
		[PASTA, "1.000", "", "", "2029-03-31"],
		[PASTA, "1.000", "", "K1", ""],
		[PENNE, "1.000", "", "B-778", ""],
		[PENNE, "1.000", "", "X", "2029-01-31"],
	]);
});

test("Tab ends a read too, Ctrl+] is the separator, and a suffix is dropped", async ({
	app,
	page,
	server,
}) => {
	await server.settings({ captureTypes: [{ id: "inventory", fields: ALL_FIELDS }] });
	await app.signIn();
	await app.tab("Settings");
	await app.unlock();
	await app.by("scanner-suffix").fill("#");
	await app.tab("Home");
	await app.open("inventory");
	await app.by("field-qty").click();
	for (const code of [`${OIL}#`, `${OIL}#`, `010${PASTA}10K`]) {
		await page.keyboard.type(code);
		if (code.endsWith("K"))
			await page.keyboard.press("Control+]").then(() => page.keyboard.type("304#"));
		await page.keyboard.press("Tab");
	}
	await page.keyboard.press("Enter");
	expect(await app.sendRows("code", "qty", "lot")).toEqual([
		[OIL, "2.000", ""],
		[PASTA, "4.000", "K"],
	]);
});

test("scanning works without a tap after a list, a search, Summary and the background", async ({
	app,
}) => {
	await app.start();
	await app.by("line-count").click();
	await app.scan(OIL);
	await app.button("Search the catalogue").click();
	await app.by("search-query").fill("REGGIANO parm");
	await app.by("item-row").click();
	await app.pad("0.25");
	await app.scan(OIL);
	await app.button("Search the catalogue").click();
	await app.by("search-query").waitFor();
	await app.scan(OIL, OIL);
	await app.by("open-summary").click();
	await app.by("totals").waitFor();
	await app.back();
	await app.scan(OIL);
	await app.resume();
	await app.scan(OIL);
	expect(await app.sendRows("code", "qty", "source")).toEqual([
		[OIL, "6.000", "scanner"],
		["2012345", "0.250", "manual"],
	]);
});

test("a read in Summary presses nothing, spoils no field and counts nothing", async ({
	app,
	server,
}) => {
	await app.start();
	await app.scan(OIL);
	await app.by("open-summary").click();
	await app.by("line-1").click();
	await app.by("field-qty").click();
	await app.scan(PASTA);
	await expect(app.by("field-qty")).toHaveValue("1");
	await app.by("delete-line").click();
	await app.scan(PENNE);
	await app.button("Cancel").click();
	await app.by("save-line").click();
	await expect(app.by("found")).toContainText("Pasta, penne, 500 g: no lines");
	await expect(app.by("totals")).toContainText("1 line · total 1");
	expect(await server.exports()).toEqual([]);
});

test("reads that were not counted stay listed, over a reload, until they are dismissed", async ({
	app,
	page,
}) => {
	await app.start();
	await page.keyboard.type(PASTA);
	await app.sees("The scanner sent no Enter or Tab");
	await app.scan(OIL, UNKNOWN);
	await app.sees("Item not in catalogue");
	await page.reload();
	await app.sees(`Not counted: ${UNKNOWN}`);
	await app.by("not-counted").click();
	await expect(app.all("not-counted-row")).toHaveCount(2);
	await app.button(`Dismiss ${PASTA}`).click();
	await app.back();
	await app.by("open-summary").click();
	await expect(app.all("not-counted-row")).toHaveText([new RegExp(UNKNOWN)]);
});

test("the number pad changes the read on screen, × counts the next, and a restart keeps both", async ({
	app,
	page,
}) => {
	await app.start();
	await app.scan(OIL);
	await app.pad("5");
	await app.by("times").click();
	await app.scan("18009990000013");
	await expect(app.by("read-added")).toHaveText("5 × 12 = 60");
	await app.pad("23");
	await app.button("Erase").click();
	await expect(app.by("item-card")).toContainText("Saved2 × 12 = 24");
	await page.reload();
	expect(await app.sendRows("qty")).toEqual([["1.000"], ["24.000"]]);
});

test.describe(() => {
	const items = Array.from({ length: 30_000 }, (_, at) =>
		wireItem(withCheckDigit(String(400_000_000_000 + at))),
	);
	test.use({ catalogue: { json: () => JSON.stringify(items) } });

	test("1,000 reads with no pause, during a refresh, give exactly the right lines", async ({
		app,
		server,
	}) => {
		test.slow();
		await app.signIn();
		await server.catalogue({ items: items.map((item) => ({ ...item, description: "Renamed" })) });
		await server.faults({ catalogueDelayMs: 700 });
		await app.by("refresh-catalogue").click();
		await app.open("inventory");
		const codes = Array.from({ length: 1000 }, (_, at) => items[((at * at) % 701) * 41].code);
		await app.scan(codes[0]);
		await expect(app.by("item-card")).toContainText(`Item ${codes[0]}`);
		await app.scanWithoutPause(codes.slice(1));
		const counts = new Map();
		for (const code of codes) counts.set(code, (counts.get(code) ?? 0) + 1);
		expect(await app.sendRows("code", "qty")).toEqual(
			[...counts].map(([code, count]) => [code, `${count}.000`]),
		);
		await expect(app.by("refresh-result")).toHaveText("30,000 changed");
	});
});

import { CASE, expect, OIL, PASTA, PENNE, test, UNKNOWN } from "./support/fixtures";

const card = (app) => app.by("item-card");

test("typed codes keep their own quantities and lots", async ({ app }) => {
	await app.start("goodsIn");
	for (const [code, qty] of Object.entries({ [OIL]: "5", [PASTA]: "3", [PENNE]: "8" })) {
		await app.by("manual-code").click();
		await app.pad(code);
		await app.by("field-qty").click();
		await app.pad(qty);
		await app.by("field-lot").fill(`L${qty}`);
		await expect(card(app)).toContainText(`Next itemcode ${code}, ${qty}, lot L${qty}`);
		await app.by("save-line").click();
		await expect(app.by("manual-code")).toHaveValue("");
	}
	expect(await app.sendRows("code", "qty", "lot")).toEqual([
		[OIL, "5.000", "L5"],
		[PASTA, "3.000", "L3"],
		[PENNE, "8.000", "L8"],
	]);
});

test("a number that is typed after Summary is nobody's until the operator says whose", async ({
	app,
}) => {
	await app.start();
	await app.scan(OIL);
	await app.openSummary();
	await app.back();
	await expect(app.by("card-title")).toHaveText("Next item");
	await app.pad("5");
	await app.by("save-line").click();
	await app.sees("Which item is this for?");
	await app.openSummary();
	await app.by("send").click();
	await app.sees("“Next item” holds 5");
	await app.button("Cancel").click();
	await app.back();
	await app.scan(PASTA);
	await app.sees("Use 5 for Pasta, spaghetti, 1 kg?");
	await app.hasLines(1);
	await app.button("No").click();
	expect(await app.sendRows("code", "qty")).toEqual([
		[OIL, "1.000"],
		[PASTA, "1.000"],
	]);
});

test("Capture shows the true totals after Summary has changed or deleted a line", async ({
	app,
}) => {
	await app.start();
	await app.scan(PASTA, OIL, OIL, OIL);
	await app.openSummary();
	await app.by("line-2").click();
	await app.by("field-qty").fill("7");
	await app.by("save-line").click();
	await app.by("line-1").click();
	await app.by("delete-line").click();
	await app.by("confirm").click();
	await app.back();
	await expect(app.all("latest-line")).toHaveText(["Olive oil 1 l7"]);
	await app.by("undo").click();
	await app.sees("Undone: deleting Pasta");
	await app.scan(OIL);
	await expect(card(app)).toContainText(/Before7Saved\+1Total.*8/);
	await expect(app.all("latest-line")).toHaveText(["Pasta, spaghetti, 1 kg1"]);
});

test("3 × 12 is for the card, and a tap on a total or a latest line recounts", async ({
	app,
	page,
}) => {
	await app.start();
	await app.scan(PENNE);
	await app.pad("3");
	await app.by("times").click();
	await app.pad("12");
	await app.scan(OIL);
	await app.pad("24");
	await app.scan(PASTA, OIL);
	await expect(app.by("counted-before")).toHaveText("24");
	await app.by("line-total").click();
	await app.pad("22");
	await expect(app.by("line-total")).toHaveText("22");
	await page.reload();
	await app.all("latest-line").filter({ hasText: "spaghetti" }).click();
	await app.pad("4");
	expect(await app.sendRows("code", "qty")).toEqual([
		[PENNE, "36.000"],
		[OIL, "22.000"],
		[PASTA, "4.000"],
	]);
});

test("an unknown item is counted by its typed quantity, or put back from the list", async ({
	app,
}) => {
	await app.start("goodsIn");
	await app.scan(UNKNOWN);
	await app.pad("7");
	await app.scan("NEW-2");
	await app.by("field-lot").fill("K9");
	await app.by("field-qty").click();
	await app.scan(OIL);
	await app.openSummary();
	await expect(app.by("not-counted-row")).toContainText(/NEW-2.*Typed: lot K9/);
	await app.by("put-back").click();
	await expect(app.by("card-title")).toHaveText("NEW-2");
	await app.pad("2");
	expect(await app.sendRows("code", "qty", "lot")).toEqual([
		[UNKNOWN, "7.000", ""],
		[OIL, "1.000", ""],
		["NEW-2", "2.000", "K9"],
	]);
});

test("an entry goes back on the card from a Summary that was reached through Sessions", async ({
	app,
	page,
}) => {
	await app.start();
	await app.scan(UNKNOWN);
	await app.sees("Item not in catalogue");
	await page.goto(`${app.server.url}/sessions`);
	await app.button("Review").click();
	await app.by("put-back").click();
	await app.sees("Item not in catalogue.");
	await app.pad("3");
	await app.scan(OIL);
	expect(await app.sendRows("code", "qty")).toEqual([
		[UNKNOWN, "3.000"],
		[OIL, "1.000"],
	]);
});

test("a second lot label is the next item's, Undo takes back just that or 5 ×, and a lot is offered again", async ({
	app,
}) => {
	await app.start("goodsIn");
	await app.scan(`(01)0${PASTA}(10)A1`, "(10)WRONG");
	await app.by("undo").click();
	await app.sees("Undone: lot WRONG for the next item");
	await app.pad("5");
	await app.by("times").click();
	await app.by("undo").click();
	await app.sees("Undone: 5× for the next item");
	await app.scan("(10)B2", PENNE, PASTA);
	await expect(app.by("item-total")).toHaveText("Item total 2");
	await app.button("Use lot A1").click();
	expect(await app.sendRows("code", "qty", "lot")).toEqual([
		[PASTA, "2.000", "A1"],
		[PENNE, "1.000", "B2"],
	]);
});

test("1,200 pieces is a question, in Capture and in Summary", async ({ app }) => {
	await app.start();
	await app.scan(PASTA, OIL);
	await app.by("field-qty").fill("1,200");
	await app.button("1200").click();
	await expect(app.by("line-total")).toHaveText("1200");
	await app.openSummary();
	await app.by("line-1").click();
	await app.by("field-qty").fill("2.500");
	await app.by("save-line").click();
	await app.button("2500").click();
	await app.lookFirst();
	await app.by("save-line").click();
	await expect(app.by("totals")).toHaveText("2 lines · total 3700");
});

test("a price is refused, questioned or missed, and leads the card and Summary", async ({
	app,
}) => {
	await app.start("priceChange");
	await app.sees("Change prices: scan an item, then type its price.");
	await app.scan(OIL);
	await expect(app.by("card-price")).toHaveText("6.90 → ?");
	await expect(card(app)).not.toContainText("+1");
	for (const price of ["1..99", "abc", "-2"]) {
		await app.by("field-note").fill(price);
		await expect(card(app)).not.toContainText("Price must be");
		await app.by("save-line").click();
		await app.sees("Price must be a number");
	}
	await app.pad("1199");
	await app.button("11.99").click();
	await expect(app.by("card-price")).toHaveText("6.90 → 11.99");
	await app.by("save-line").click();
	await app.pad("2");
	await app.scan(PASTA);
	await app.pad("3");
	await app.scan(PENNE);
	await app.openSummary();
	await expect(app.by("line-2")).toContainText("1.99 → 3.00");
	await app.by("send").click();
	await app.sees("1 line has no price.");
	await app.button("Cancel").click();
	expect(await app.sendRows("note")).toEqual([["11.99"], ["3.00"], [""]]);
});

test("Check leads with the price, and a type can hide stock and cost", async ({ app, server }) => {
	await server.settings({
		captureTypes: [{ id: "check" }, { id: "inventory", showStock: false, showCost: false }],
	});
	await app.start("check");
	await app.scan(OIL);
	await expect(card(app)).toContainText(/^Olive oil 1 lPrice6\.90.*Cost4\.10.*Stock24$/);
	await app.back();
	await app.open("inventory");
	await app.scan(OIL);
	await expect(card(app)).toContainText(/Sale6\.90Promo–$/);
});

test("Send and Discard ask while reads are not counted, and a sent session keeps them", async ({
	app,
	page,
}) => {
	await app.start();
	await app.scan(UNKNOWN);
	await app.openSummary();
	await app.by("send").click();
	await app.sees("Discard this session anyway?");
	await app.button("Cancel").click();
	await app.by("field-reference").fill("Aisle 4");
	await app.back();
	await app.scan(OIL);
	await app.openSummary();
	await app.by("send").click();
	await app.sees("1 read was not counted.");
	await app.by("confirm").click();
	await app.delivered();
	await page.reload();
	await app.tab("Sessions");
	await expect(app.by("session-row")).toContainText(/^Inventory · Aisle 4Sent.*1 not counted/);
	await app.button("Show list").click();
	await expect(app.all("not-counted-row")).toHaveText([new RegExp(UNKNOWN)]);
});

test("a bad expiry survives a restart as not applied, and the pad mends it", async ({
	app,
	page,
}) => {
	await app.start("goodsIn");
	await app.scan(OIL);
	await app.pad("6");
	await app.by("field-expiry").fill("31.2.29");
	await app.sees("Expiry must be a real date");
	await page.reload();
	await app.sees("The expiry was not applied");
	await expect(page.getByText(/not counted/i)).toHaveCount(0);
	await app.by("not-counted").click();
	await app.by("put-back").click();
	await app.pad("310329");
	await app.sees("Expires 31 Mar 2029");
	await app.openSummary();
	await expect(app.by("totals")).toHaveText("1 line · total 6");
	expect(await app.sendRows("qty", "expiry")).toEqual([["6.000", "2029-03-31"]]);
});

test("Capture's search says what the session holds, and counts a case's code as the case", async ({
	app,
}) => {
	await app.start();
	for (const shown of [/Case of 12$/, /Case of 12In this session: 12$/]) {
		await app.button("Search the catalogue").click();
		await expect(app.by("search-query")).toHaveValue("");
		await app.by("search-query").fill(CASE);
		await expect(app.by("item-row")).toHaveText(shown);
		await app.by("item-row").click();
	}
	await expect(app.by("line-total")).toHaveText("24");
});

test("Summary finds lines by words, by any code and by a scan, which counts nothing", async ({
	app,
	page,
}) => {
	await app.start();
	await app.scan(OIL, PASTA, PENNE, CASE);
	await app.openSummary();
	const rows = page.getByTestId(/^line-\d/);
	for (const [query, found] of [
		["500 PASTA", [/penne/, /spaghetti/]],
		[CASE, [/spaghetti, 500 g/]],
		["rice", []],
	]) {
		await app.by("search-query").fill(query);
		await expect(rows).toHaveText(found);
	}
	await app.scan(PENNE);
	await expect(rows).toHaveText([/penne/]);
	await app.by("field-reference").click();
	await app.scan("DN-4471");
	await app.by("field-reference").click();
	await app.scan("12345");
	await expect(rows).toHaveText([/Olive oil/]);
	await app.button("Show all lines").click();
	await expect(rows).toHaveCount(4);
	await expect(app.by("totals")).toHaveText("4 lines · total 15");
	await page.waitForTimeout(1000);
	await page.reload();
	await expect(app.by("field-reference")).toHaveValue("DN-4471");
});

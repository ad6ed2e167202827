import { numbered, wireItem } from "@/testing/catalogueServer";
import { expect, PASTA, test } from "./support/fixtures";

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

test("the item of that very name comes first, and the list goes on to its end", async ({
	app,
	server,
	page,
}) => {
	const more = Array.from({ length: 230 }, (_, at) =>
		wireItem(`Q${at}`, { description: `Red quince ${at}` }),
	);
	await server.catalogue({ items: [...more, wireItem("Q", { description: "Quince" })] });
	await app.signIn();
	await app.by("open-search").click();
	await app.by("search-query").pressSequentially("quince", { delay: 80 });
	await expect(app.all("item-row").first()).toHaveText(/^Quince/);
	await app.all("item-row").first().hover();
	await expect(async () => {
		await page.mouse.wheel(0, 3000);
		await expect(page.getByText("Red quince 229")).toBeInViewport({ timeout: 200 });
	}).toPass({ intervals: [100] });
	await app.by("search-query").fill("quinc");
	await expect(app.all("item-row").first()).toHaveText(/^Quince/);
});

test("an item's UPC-E finds it ahead of codes that only contain those digits", async ({
	app,
	server,
}) => {
	await server.catalogue({ items: [wireItem("9042526149"), wireItem("042100005264")] });
	await app.signIn();
	await app.by("open-search").click();
	await app.by("search-query").fill("04252614");
	await expect(app.all("item-row")).toHaveText([/042100005264/, /9042526149/]);
});

test("2,000 items on one code are a list to narrow, and a scan over it loses nothing", async ({
	app,
	server,
}) => {
	await server.catalogue({ items: numbered(2000, { altCodes: ["SHARED-CODE"] }) });
	await app.start();
	await app.scan("SHARED-CODE");
	await app.sees("2,000 items share this code");
	await app.by("list-matches").click();
	await app.sees("Item C0");
	expect(await app.all("item-row").count()).toBeLessThan(40);
	await app.by("search-query").fill("c1234");
	await expect(app.all("item-row")).toHaveCount(1);
	await app.lookFirst();
	await app.by("item-row").click();
	await app.hasLines(1);

	await app.scan("SHARED-CODE");
	await app.lookFirst();
	await app.by("list-matches").click();
	await app.sees("Item C0");
	await app.scan(PASTA);
	await app.sees("1 not counted");
	expect(await app.sendRows("code", "source")).toEqual([
		["C1234", "scanner"],
		[PASTA, "scanner"],
	]);
});

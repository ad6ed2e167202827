import { CAPTURE_TYPE_IDS } from "@/contract/settings";
import { expect, OIL, test } from "./support/fixtures";

/** The words that take more than one line. */
function brokenWords(cell) {
	const walker = document.createTreeWalker(cell, NodeFilter.SHOW_TEXT);
	const broken = [];
	while (walker.nextNode()) {
		for (const { 0: word, index } of walker.currentNode.data.matchAll(/\S+/g)) {
			const range = new Range();
			range.setStart(walker.currentNode, index);
			range.setEnd(walker.currentNode, index + word.length);
			if (range.getClientRects().length > 1) broken.push(word);
		}
	}
	return broken;
}

test("Home shows all twelve types in whole words, or else a sign that it scrolls", async ({
	app,
	page,
	server,
}) => {
	await server.settings({ latestVersion: "1.1.0" });
	await app.start("competitorPrice");
	await app.scan(OIL);
	await app.back();
	async function check(width, height, fits = true) {
		await page.setViewportSize({ width, height });
		await expect(async () => {
			expect(await app.all("scroll-mark").count()).toBe(fits ? 0 : 1);
			const bottom = (await page.getByRole("tablist").boundingBox()).y;
			for (const id of CAPTURE_TYPE_IDS) {
				const box = await app.by(`type-${id}`).boundingBox();
				expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(48);
				if (fits) expect(box.y + box.height).toBeLessThanOrEqual(bottom + 1);
				expect(await app.by(`type-${id}`).evaluate(brokenWords)).toEqual([]);
			}
		}, `${width}×${height}`).toPass({ timeout: 20_000 });
	}
	for (const size of [
		[360, 640],
		[390, 844],
		[480, 800],
		[740, 360],
		[1280, 800],
	])
		await check(...size);
	await app.button("Dismiss").click();
	for (const size of [
		[320, 568],
		[640, 336],
		[800, 1280],
	])
		await check(...size);
	// A small phone whose browser is zoomed to 150%.
	await check(213, 379, false);
	await app.open("transfer");
});

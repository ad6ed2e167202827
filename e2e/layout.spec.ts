import { wireItem } from "@/testing/catalogueServer";
import { expect, test } from "./support/fixtures";

const CONTROLS = [
	"scan-hold",
	"save-line",
	"undo",
	"manual-code",
	"field-qty",
	"field-lot",
	"field-expiry",
	"field-note",
	"open-summary",
];

const LONGEST_LOT = "ABCDEFGHIJ0123456789KLMNOPQRST";

const overlaps = (a, b) =>
	Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > 1 &&
	Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > 1;

for (const [width, height] of [
	[320, 568],
	[390, 844],
	[640, 336],
	[844, 390],
	[960, 600],
	[800, 1280],
	[1280, 800],
]) {
	test(`at ${width}×${height}, Goods in needs no scrolling, and its targets are 48 or more and lie apart`, async ({
		app,
		page,
		server,
	}) => {
		await server.catalogue({
			items: [wireItem("LONG", { description: "Extraordinarily long description ".repeat(12) })],
		});
		await page.setViewportSize({ width, height });
		await app.start("goodsIn");
		const inFull = async (shown) => {
			await expect(shown).toBeInViewport({ ratio: 1 });
			expect(
				await shown.evaluate((text) => text.scrollWidth - text.clientWidth),
			).toBeLessThanOrEqual(1);
		};
		await app.scan("LONG");
		await app.by("field-lot").fill(LONGEST_LOT);
		await app.by("field-expiry").fill("31.3.29");
		await inFull(app.by("item-card").getByText(LONGEST_LOT));
		await inFull(app.by("item-card").getByText("10", { exact: true }));
		await app.by("save-line").click();
		await app.scan("LONG");
		for (const id of ["line-total", "last-lot", "item-total"]) await inFull(app.by(id));
		await inFull(app.by("item-card").getByText("2.00"));
		const boxes = [
			await app.by("card-pane").boundingBox(),
			await app.by("line-count").boundingBox(),
		];
		for (const control of [
			...CONTROLS.map((id) => app.by(id)),
			...(await app.by("number-pad").getByRole("button").all()),
		]) {
			await expect(control).toBeInViewport({ ratio: 0.99 });
			const box = await control.boundingBox();
			expect(Math.round(Math.min(box.width, box.height))).toBeGreaterThanOrEqual(48);
			expect(boxes.filter((other) => overlaps(box, other))).toEqual([]);
			boxes.push(box);
		}
		const [card, pad] = [
			await app.by("item-card").boundingBox(),
			await app.by("number-pad").boundingBox(),
		];
		expect(card.x + card.width < pad.x).toBe(width > height);
	});
}

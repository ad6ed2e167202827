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

for (const [width, height] of [
	[320, 568],
	[390, 844],
	[844, 390],
	[800, 1280],
	[1280, 800],
]) {
	test(`at ${width}×${height}, Capture needs no scrolling and its targets are 48 or more`, async ({
		app,
		page,
		server,
	}) => {
		await server.catalogue({
			items: [wireItem("LONG", { description: "Extraordinarily long description ".repeat(12) })],
		});
		await page.setViewportSize({ width, height });
		await app.start("goodsIn");
		await app.scan("LONG");
		await expect(app.by("line-total")).toBeInViewport({ ratio: 1 });
		for (const control of [
			...CONTROLS.map((id) => app.by(id)),
			...(await app.by("number-pad").getByRole("button").all()),
		]) {
			await expect(control).toBeInViewport({ ratio: 0.99 });
			const box = await control.boundingBox();
			expect(Math.round(Math.min(box.width, box.height))).toBeGreaterThanOrEqual(48);
		}
		const [card, scan] = [
			await app.by("item-card").boundingBox(),
			await app.by("scan-hold").boundingBox(),
		];
		expect(card.x + card.width < scan.x).toBe(width > height);
	});
}

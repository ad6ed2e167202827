import { expect } from "@playwright/test";
import { installCamera, showPicture } from "./support/camera";
import { test } from "./support/office";
import { Operator } from "./support/operator";

const [PEN, COLA, OIL, UNKNOWN] = [
	"4006381333931",
	"5449000000996",
	"8001234567895",
	"8710000999885",
];
const ITEMS = `Artikelnummer;EAN;Bezeichnung;VK;EK;Bestand
A-1;${PEN};Highlighter;1,90;0,80;10
A-2;${COLA};Cola;1,20;0,45;1
A-3;${OIL};Olive oil;9,50;6,00;4
A-4;;Sold out;2,00;1,00;0
`;

async function signInPhone(browser, office, qrCode) {
	const page = await browser.newPage();
	const sent = {};
	page.on("request", (request) => {
		if (request.method() === "PUT")
			sent[request.url().split("/").at(-1)] = request.postDataBuffer();
	});
	await installCamera(page);
	await page.goto(office.server.url);
	const phone = Object.assign(new Operator(page, office.server), { sent });
	await showPicture(page, qrCode, 240);
	await phone.button("Scan device QR").click();
	await phone.sees("Corner Shop");
	return phone;
}

async function count(phone, ...codes) {
	await phone.open("inventory");
	await phone.scan(...codes);
	if (codes.includes(UNKNOWN)) await phone.lookFirst().then(() => phone.by("save-line").click());
	await phone.hasLines(new Set(codes).size);
	await phone.send();
	await phone.tab("Export queue");
	await phone.sees("Delivered · 1 attempt");
	await phone.tab("Home");
}

test("a shop is rolled out through the pages alone, and every change reaches its phones", async ({
	office,
	browser,
}) => {
	test.slow();
	await office.setUp();
	await office.addCompany("Corner Shop");
	await office.upload("artikel.csv", ITEMS);
	await office.sees("Nothing has changed yet");
	await office.press("Publish");
	await office.sees("Published");
	const front = await signInPhone(browser, office, await office.addDevice("Front"));
	const back = await signInPhone(browser, office, await office.addDevice("Back"));
	await count(front, PEN, PEN, PEN, COLA, COLA);
	await count(back, PEN, PEN, UNKNOWN);

	await test.step("the files download byte for byte", async () => {
		const sent = Object.entries({ ...front.sent, ...back.sent });
		expect(sent.map(([name]) => name)).toEqual([
			expect.stringContaining("corner-shop-front"),
			expect.stringContaining("corner-shop-back"),
		]);
		for (const [name, bytes] of sent) {
			await office.follow("Files", name);
			await office.sees("Highlighter");
			expect(await office.download("Download")).toEqual({ name, bytes });
		}
	});

	await test.step("the totals are right", async () => {
		await office.follow("Totals");
		for (const name of Object.keys({ ...front.sent, ...back.sent }))
			await office.field(name).check();
		await office.press("Add up ticked files");
		await office.hasRows([
			"Highlighter A-1 In 2 files: 3 by Front, 2 by Back 5 10 -5 -4.00",
			"Cola A-2 2 1 +1 +0.45",
			`Not in the catalogue ${UNKNOWN} 1 – – –`,
		]);
		await office.sees("-3.55");
		await office.follow("In stock but not counted");
		await office.hasRows(["Olive oil A-3 – 4 -4 -24.00"]);
		expect(String((await office.download("Download as CSV")).bytes)).toContain(
			"A-1;Highlighter;pc;5;10;-5;0.80;-4.00;in several files;",
		);
	});

	await test.step("a price import reaches the phone", async () => {
		await office.upload("prices.csv", `Barcode,Price\n${PEN},2.49\n`);
		await office.sees("Price 1.90 → 2.49");
		await office.press("Publish");
		await office.follow("Devices");
		await expect(office.page.getByText("Older")).toHaveCount(2);
		await front.resume();
		await expect(front.by("refresh-result")).toHaveText("1 changed");
		await front.open("check");
		await front.scan(PEN);
		await front.sees("2.49");
		await front.back();
		await expect(async () => {
			await office.page.reload();
			await expect(office.page.getByRole("row", { name: "Front" })).toContainText(
				/1\.0\.0\s*Latest/,
				{ timeout: 500 },
			);
		}).toPass({ timeout: 10_000 });
	});

	await test.step("a new PIN, and fewer types", async () => {
		await office.follow("Devices", "Back");
		await office.field("Sale").uncheck();
		await office.submit("Save", { "New PIN": "987654" });
		await office.sees("Saved");
		await back.resume();
		await expect(back.by("type-sale")).toBeHidden();
		await back.tab("Settings");
		await back.unlock("4321");
		await back.sees(/Wrong PIN/);
		await back.unlock("987654");
		await back.sees("Invert colours");
		await back.tab("Home");
	});

	await test.step("a move", async () => {
		await office.addCompany("Harbour Shop");
		await office.follow("Administration", "Corner Shop", "Devices", "Back");
		await office.submit("Move this device", { "Its PIN there": "1111" });
		await office.press("Move");
		await office.sees("Moved to Harbour Shop");
		await back.resume();
		await back.sees("Harbour Shop");
	});

	await test.step("an expired licence", async () => {
		await office.submit("Save", { "Licence until": "2020-01-31" });
		await office.sees("Ended 31 Jan 2020");
		await back.resume();
		await back.sees(/licence (has )?expired/i);
	});

	await test.step("a revoked device", async () => {
		await office.follow("Administration", "Corner Shop", "Devices", "Front");
		await office.press("Revoke this device", "Revoke");
		await office.sees("Revoked on");
		await front.resume();
		await front.sees("The server asks you to sign in again");
	});
});

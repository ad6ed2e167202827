import { hasTestData, realProductsJson } from "@/testing/testData";
import { runningCameras, showBarcode } from "./support/camera";
import { expect, OIL, PASTA, test } from "./support/fixtures";

async function walkThePath(app, [byCamera, byScanner, typed]) {
	await app.page.clock.setFixedTime("2027-01-06T09:30:15Z");
	await app.server.settings({ licenceValidUntil: "2099-01-01T00:00:00Z" });
	await app.start();
	await showBarcode(app.page, "ean13", byCamera);
	await app.holdCamera(() => app.hasLines(1));
	expect(await runningCameras(app.page)).toBe(0);
	await app.scan(byScanner);
	await app.typeCode(typed);
	await app.hasLines(3);
	await app.by("open-summary").click();
	await app.by("line-2").click();
	await app.by("field-qty").fill("2,5");
	await app.by("field-note").fill('dented; "B" grade, é');
	await app.by("save-line").click();
	await app.send();

	expect(await app.delivered()).toEqual({
		fileName: "INV_device-01_20270106093015.csv",
		companyId: "grocer",
		text:
			"seq;code;qty;note;lot;expiry;scannedAt;source\r\n" +
			`1;${byCamera};1.000;;;;2027-01-06T09:30:15.000Z;camera\r\n` +
			`2;${byScanner};2.500;"dented; ""B"" grade, é";;;2027-01-06T09:30:15.000Z;scanner\r\n` +
			`3;${typed};1.000;;;;2027-01-06T09:30:15.000Z;manual\r\n`,
	});
	await app.tab("Export queue");
	await app.sees("Delivered · 1 attempt");
}

test("sign in, read by camera, scanner and keyboard, edit, send, delivered", async ({ app }) => {
	await walkThePath(app, [PASTA, OIL, "8009990000047"]);
});

test.describe("with the real products", () => {
	test.skip(!hasTestData, "The public test data is not here");
	test.use({ catalogue: { json: realProductsJson } });

	test("the same path", async ({ app }) => {
		const codes = JSON.parse(realProductsJson())
			.map(({ code }) => code)
			.filter((code) => /^3\d{12}$/.test(code));
		await walkThePath(app, [codes[1000], codes[5000], codes.at(-1)]);
	});
});

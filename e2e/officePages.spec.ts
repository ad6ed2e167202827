import { expect } from "@playwright/test";
import axe from "axe-core";
import { addDevice, apiAt, RESELLER } from "@/testing/apiCaller";
import { sendCount } from "@/testing/counts";
import { test } from "./support/office";

const MARKUP = `<script>alert(1)</script><b>"'&`;
const WIDTHS = [320, 390, 960, 1280];

/** At each width: nothing for axe to find, nothing too wide or too small, and no markup of a user's. */
function inspector({ page }) {
	let count = 0;
	return async (name) => {
		await page.waitForLoadState();
		await page.evaluate(axe.source);
		count++;
		for (const width of WIDTHS) {
			await page.setViewportSize({ width, height: 800 });
			const found = await page.evaluate(async (withAxe) => {
				const { violations } = withAxe
					? await window.axe.run({ preload: false })
					: { violations: [] };
				const targets = [
					...document.querySelectorAll("button, select, summary, .choice, :not(p) > a"),
				];
				return {
					violations: violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
					overflow: document.documentElement.scrollWidth - innerWidth,
					small: targets
						.filter((each) => each.checkVisibility() && each.offsetHeight < 44)
						.map((each) => each.textContent),
					markup: document.querySelectorAll("body script, b").length,
				};
			}, [390, 1280].includes(width));
			expect
				.soft(found, `${name} at ${width}`)
				.toEqual({ violations: [], overflow: 0, small: [], markup: 0 });
			await page.screenshot({
				path: test.info().outputPath(`${width}-${String(count).padStart(2, "0")}-${name}.png`),
				fullPage: true,
			});
		}
	};
}

async function visitTabs(office, inspect, names) {
	for (const name of names) {
		await office.follow(name);
		await expect(
			office.page.locator("[aria-current]").getByText(name, { exact: true }),
		).toBeVisible();
		await inspect(name);
	}
}

const COMPANY_TABS = [
	"Company",
	"Scale labels",
	"API keys",
	"Devices",
	"Catalogue",
	"Import",
	"Files",
	"Totals",
];
const ADMINISTRATION_TABS = [
	"Administration",
	"Administrators",
	"App versions",
	"History",
	"Your password",
];

test("every page is sound when it is empty", async ({ office, page }) => {
	test.slow();
	const inspect = inspector(office);
	await page.goto(/http\S+set-up\S+/.exec(office.server.banner)[0]);
	await inspect("set-up");
	await office.setUp();
	await visitTabs(office, inspect, ADMINISTRATION_TABS);
	await office.addCompany("Corner Shop");
	await visitTabs(office, inspect, COMPANY_TABS);
	await office.follow("Devices", "Add a device");
	await office.submit("Add device", { Label: "Till", PIN: "12" });
	await expect(office.field("PIN")).toHaveAccessibleDescription("Expected 4 to 6 digits");
	await inspect("refused form");
	await office.press("Sign out");
	await office.submit("Sign in", { Email: RESELLER.email, Password: "not the password" });
	await office.sees("Wrong email or password");
	await inspect("sign-in");
});

test("every page is sound when it is full, and users' text stays text", async ({
	office,
	page,
}) => {
	test.slow();
	const inspect = inspector(office);
	const after = async (text, name) => (await office.sees(text), inspect(name));
	await office.setUp();
	await office.addCompany(`Shop ${MARKUP}`, "shop");

	const names = [
		MARKUP,
		"=1+1",
		"Crème fraîche d'Isigny AOP, extra thick, in the family tub of 500 g",
		"W".repeat(90),
	];
	const rows = Array.from(
		{ length: 120 },
		(_, at) =>
			`A-${at};${4006381333000 + at};${names[at] ?? `Tinned tomatoes ${at}`};${at},95;${at},10;${at % 7};St;Nord`,
	);
	const list = [
		"SKU;EAN;Name;Price;Cost;Stock;Unit;<b>Supplier",
		...rows,
		"2012345;;Apples;2,49;1,10;20,5;kg;Süd",
		`B-1;8,00123E+12;${MARKUP};1;1;1;St;Nord`,
	];
	await office.upload("<b>items.csv", Buffer.from(list.join("\r\n"), "latin1"));
	await after("In which encoding", "question");
	await page.getByLabel("Western European").check();
	await office.press("Go on");
	await after("has lost its digits", "preview");
	await office.press("Publish");
	await after("Published", "published");
	await office.upload("names.csv", "Name;Price\nTea;2,50");
	await after("has no code column", "no codes");
	await office.upload("old.xls", Buffer.from("d0cf11e0a1b11ae1", "hex"));
	await after("an old Excel file", "refused file");
	await office.upload("part.csv", "SKU;Price\nA-5;2,50", "replace");
	await office.press("Publish");
	await after("Remove 120 of the 121 items?", "second yes");

	await office.addDevice(MARKUP);
	await inspect("QR code");
	await page.emulateMedia({ media: "print" });
	await inspect("printed QR code");
	await page.emulateMedia({ media: "screen" });

	const api = apiAt(office.server.url);
	const { accessToken } = await api.get("POST /api/admin/login", { body: RESELLER });
	const device = await addDevice(api, accessToken, "shop", {
		id: "stockroom",
		label: "<b>Stockroom",
	});
	const lines = Array.from({ length: 60 }, (_, at) => ({
		code: `A-${at}`,
		qty: 2,
		note: names[at],
	}));
	for (let number = 1; number <= 52; number++) {
		const more =
			number > 50 ? { reference: MARKUP, notCounted: 2 } : { reference: `Aisle ${number}` };
		await sendCount(
			api,
			device,
			`INV_stockroom_20270106-0900${number}.csv`,
			[{ code: MARKUP, qty: 1 }, { code: "2012345", qty: 1.5 }, ...lines],
			more,
		);
	}
	await office.follow("Administration", "Administrators");
	await office.field(`Shop ${MARKUP}`).check();
	await office.submit("Add administrator", {
		Email: "manager@example.com",
		Password: RESELLER.password,
	});
	await office.follow("manager@example.com");
	await after("If they have left", "administrator");
	await office.follow("Company", "API keys");
	await office.submit("Make key", { "What it is for": MARKUP });
	await after("Copy it now", "new key");
	await office.follow("Scale labels");
	await office.field("The label holds").selectOption("weight");
	await office.submit("Try", { Prefixes: "20-22", "A label to try": "2 012345 015005" });
	await after("1.500 kg", "tried label");
	await office.press("Save");
	await office.sees("Saved");

	await visitTabs(office, inspect, [
		"Administration",
		"Administrators",
		"History",
		...COMPANY_TABS,
	]);
	for (const at of [0, 1]) await page.getByRole("checkbox").nth(at).check();
	await office.press("Add up ticked files");
	await after("Difference at cost", "added up");
	await office.follow("Files", "INV_stockroom_20270106-090052.csv");
	await after("Compare with stock", "file");
});

test("a double tap makes one key, and Back after a Publish publishes nothing again", async ({
	office,
	page,
}) => {
	await office.setUp();
	await office.addCompany("Corner Shop");
	await office.follow("API keys");
	await office.field("What it is for").fill("Nightly");
	await page.route("**/keys", async (route) => {
		const response = await route.fetch({ maxRedirects: 0 });
		setTimeout(() => route.fulfill({ response }).catch(() => undefined), 500);
	});
	await page
		.getByRole("button", { name: "Make key" })
		.evaluate((button) => (button.click(), setTimeout(() => button.click(), 150)));
	await office.sees("Copy it now");
	await expect(page.getByRole("row", { name: "Nightly" })).toHaveCount(1);

	await office.upload("items.csv", "SKU;Name\nA-1;Tea");
	await office.field("Header row").press("Enter");
	await office.sees("Nothing has changed yet");
	await office.press("Publish");
	await office.sees("Published");
	await page.goBack();
	await expect(page.getByRole("button", { name: "Publish" })).toBeHidden();
});

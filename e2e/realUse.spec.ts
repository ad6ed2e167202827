import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, test } from "@playwright/test";
import { addCompany, apiAt, download, RESELLER, setUpReseller } from "@/testing/apiCaller";
import { wireItem } from "@/testing/catalogueServer";
import { sendCount } from "@/testing/counts";
import { rowsOf } from "@/testing/demoServer";
import { environment, spawnServer } from "@/testing/serverProcess";
import { installCamera, showPicture } from "./support/camera";
import { Operator } from "./support/operator";

const CODE = "4006381333931";
const SHOP = "/api/companies/corner-shop";
const SCRIPT = path.resolve("dist/server.cjs");

let folder, server;
const serve = async (...options) =>
	(server = await spawnServer(["serve", ...options], {
		command: [process.execPath, SCRIPT],
		cwd: folder,
	}));

test.beforeEach(async () => {
	folder = fs.mkdtempSync(path.join(tmpdir(), "real-use-"));
	await serve("--port", "0");
});
test.afterEach(async () => {
	await server.stop("SIGKILL");
	fs.rmSync(folder, { recursive: true });
});

const setUpLink = () => /http\S+set-up\S+/.exec(server.banner)[0];

async function submitSetUp(page, { email, password }) {
	await page.getByLabel("Email").fill(email);
	await page.getByLabel("Password").fill(password);
	await page.getByRole("button", { name: "Set up" }).click();
}

function shellBlocks(file, heading) {
	const [section] = new RegExp(`## ${heading}[^]*?\\n## `).exec(fs.readFileSync(file, "utf8"));
	return [...section.matchAll(/```sh\n([^]*?)```/g)].map(([, lines]) => lines);
}

function runShell(lines, settings) {
	const env = environment({ ...settings, no_proxy: "*" });
	return execFileSync("bash", ["-eo", "pipefail", "-c", lines.join("\n")], {
		cwd: folder,
		env,
		encoding: "utf8",
	});
}

/** Runs the manual's own lines, with this server's address and account. It gives the API key. */
function followManual(blocks, KEY = "") {
	const [, making, publishing, fetching] = shellBlocks("docs/server.md", "The first company");
	const helpers = making.split("\n").filter((line) => /^\w+\(\)/.test(line));
	const lines = blocks === "roll-out" ? [making, publishing] : [...helpers, "TOKEN=$KEY", fetching];
	const settings = { URL: server.url, EMAIL: RESELLER.email, PASSWORD: RESELLER.password, KEY };
	return runShell([...lines, 'printf "\\n%s" "$KEY"'], settings)
		.split("\n")
		.at(-1);
}

test("the manual's nightly round publishes the item list, and fetches each new file once", async () => {
	const api = apiAt(server.url);
	const {
		path: shop,
		key,
		device,
	} = await addCompany(api, await setUpReseller(api, server.banner), "corner-shop");
	const [, round] = shellBlocks("docs/api.md", "The nightly round");
	fs.writeFileSync(`${folder}/items.csv`, `Barcode;Name\n${CODE};Highlighter`);
	for (const names of [["a.csv", "b.csv"], [], ["c.csv"]]) {
		const sent = [];
		for (const name of names)
			sent.push(await sendCount(api, device, name, [{ code: CODE, qty: 1, note: name }]));
		runShell([round], { KEY: key, SHOP: server.url + shop });
		expect(fs.readdirSync(folder)).toEqual([...names, "data", "items.csv"]);
		expect(names.map((name) => fs.readFileSync(`${folder}/${name}`))).toEqual(sent);
		for (const name of names) fs.rmSync(`${folder}/${name}`);
	}
	expect((await download([api], device.token)).items).toMatchObject([
		{ description: "Highlighter" },
	]);
});

test("the set-up form keeps what was typed, names its fault, and works once", async ({ page }) => {
	await page.goto(`${server.url}/office`);
	await expect(page.getByRole("heading")).toHaveText("Not set up yet");
	await page.goto(setUpLink().slice(0, -1));
	await expect(page.getByText("This link is wrong or has expired")).toBeVisible();
	await page.goto(setUpLink());
	await submitSetUp(page, { email: RESELLER.email, password: "x".repeat(201) });
	await expect(page.getByLabel("Password")).toHaveAccessibleDescription(
		"Expected at most 200 characters",
	);
	await expect(page.getByLabel("Email")).toHaveValue(RESELLER.email);
	await submitSetUp(page, RESELLER);
	await expect(page.getByRole("heading")).toHaveText(["Companies", "Add a company"]);
	await page.goto(setUpLink());
	await expect(page.getByRole("heading")).toHaveText("This server is set up");
	expect((await page.goto(`${server.url}/control`)).status()).toBe(404);
});

test("the manual leads from an empty folder to a delivered count, and a phone follows a restore", async ({
	page,
}) => {
	await page.goto(setUpLink());
	await submitSetUp(page, RESELLER);
	await page.getByText("Add a company").waitFor();
	const key = followManual("roll-out");
	await page.setContent(
		`<div style="width: 340px">${fs.readFileSync(`${folder}/till-1.svg`, "utf8")}</div>`,
	);
	const qrCode = await page.locator("svg").screenshot();

	await installCamera(page);
	await page.goto(server.url);
	const app = new Operator(page, server);
	await showPicture(page, qrCode, 240);
	await app.button("Scan device QR").click();
	await app.sees("Corner Shop");
	await app.open("inventory");
	await app.scan(CODE, CODE);
	await app.sees("Highlighter");
	await app.send();
	await app.tab("Export queue");
	await app.sees("Delivered · 1 attempt");
	followManual("fetching", key);
	const count = fs.readFileSync(`${folder}/count.csv`, "utf8");
	expect(rowsOf(count)).toMatchObject([{ code: CODE, qty: "2.000" }]);
	const incoming = `${folder}/data/live/exports/corner-shop/incoming`;
	await expect(() =>
		expect(
			fs.readdirSync(incoming).map((name) => fs.readFileSync(`${incoming}/${name}`, "utf8")),
		).toEqual([count]),
	).toPass();
	const api = apiAt(server.url);
	expect(await api.get(`GET ${SHOP}/files`, { token: key })).toEqual([]);

	const run = (...args) =>
		execFileSync(process.execPath, [SCRIPT, ...args], { cwd: folder, env: environment() });
	run("backup", "copy.sqlite");
	await api.get(`POST ${SHOP}/catalogue`, { token: key, body: { items: [wireItem(CODE)] } });
	await app.tab("Home");
	await app.resume();
	await expect(app.by("refresh-result")).toHaveText("1 changed");
	await server.stop();
	run("restore", "copy.sqlite");
	await serve("--port", new URL(server.url).port);
	await app.resume();
	await expect(app.by("refresh-result")).toHaveText("1 item downloaded");
	await app.open("inventory");
	await app.scan(CODE);
	await app.sees("Highlighter");

	const { accessToken: token } = await api.get("POST /api/admin/login", { body: RESELLER });
	await api.get(`POST ${SHOP}/devices/till-1/revoke`, { token });
	await app.resume();
	await app.sees("The server asks you to sign in again");
});

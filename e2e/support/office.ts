import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test as base, expect, type Page } from "@playwright/test";
import { RESELLER } from "@/testing/apiCaller";
import { spawnServer } from "@/testing/serverProcess";

/** Works the back office as an administrator does, by its words. */
export class Office {
	constructor(
		readonly page: Page,
		readonly server: { url: string; banner?: string },
	) {}

	async follow(...links: (string | RegExp)[]) {
		for (const name of links)
			await this.page.getByRole("link", { name, exact: true }).last().click();
	}

	async press(...buttons: string[]) {
		for (const name of buttons) await this.page.getByRole("button", { name, exact: true }).click();
	}

	field(label: string) {
		return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
	}

	async submit(button: string, fields: Record<string, string>) {
		for (const [label, text] of Object.entries(fields)) await this.field(label).fill(text);
		await this.press(button);
	}

	sees(text: string | RegExp) {
		return expect(this.page.getByText(text).first()).toBeVisible();
	}

	async setUp() {
		await this.page.goto(/http\S+set-up\S+/.exec(this.server.banner!)![0]);
		await this.submit("Set up", { Email: RESELLER.email, Password: RESELLER.password });
		await this.sees("Add a company");
	}

	async addCompany(name: string, id = "") {
		await this.follow("Administration");
		await this.submit("Add company", { Name: name, Id: id });
		await this.sees("What to do next");
	}

	/** Gives a picture of its QR code. */
	async addDevice(label: string) {
		await this.follow("Devices", "Add a device");
		await this.submit("Add device", { Label: label, PIN: "4321" });
		return this.page.getByRole("img", { name: "QR code" }).screenshot();
	}

	async upload(name: string, content: string | Buffer, mode = "update") {
		await this.follow("Catalogue", "Import");
		await this.field("Items that the file lacks").selectOption(mode);
		await this.field("File").setInputFiles({
			name,
			mimeType: "text/csv",
			buffer: Buffer.from(content),
		});
		await this.press("Preview");
		await expect(this.page.getByRole("heading", { level: 1 })).toHaveText(name);
	}

	async download(link: string) {
		const [download] = await Promise.all([this.page.waitForEvent("download"), this.follow(link)]);
		return { name: download.suggestedFilename(), bytes: fs.readFileSync(await download.path()) };
	}

	/** The page's last table. */
	hasRows(rows: string[]) {
		return expect(this.page.locator("table").last().locator("tbody tr")).toHaveText(rows, {
			useInnerText: true,
		});
	}
}

/** With the server for real use, on an empty folder. */
export const test = base.extend<{ office: Office }>({
	async office({ page }, provide) {
		const folder = fs.mkdtempSync(path.join(tmpdir(), "office-"));
		const server = await spawnServer(["serve", "--port", "0", "--data", folder]);
		const faults: string[] = [];
		page.on("pageerror", (error) => faults.push(error.message));
		page.on(
			"console",
			(message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()),
		);
		await provide(new Office(page, server));
		await server.stop("SIGKILL");
		fs.rmSync(folder, { recursive: true });
		expect([...faults, ...(server.log().match(/.*"level":(50|"error").*/g) ?? [])]).toEqual([]);
	},
});

import { spawnSync } from "node:child_process";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test as base, chromium, type Page } from "@playwright/test";
import { chromiumOptions } from "@/scripts/chromium";
import { installCamera } from "./camera";
import { Operator } from "./operator";

/** A browser of its own, with its storage on disk, which can be killed as a phone's system kills it. */
export class KillablePhone {
	app!: Operator;
	readonly errors: string[] = [];
	private readonly profile = fs.mkdtempSync(path.join(tmpdir(), "phone-"));

	constructor(private readonly server: { url: string }) {}

	async start({
		route = "/",
		offline = false,
		prepare = async (_page: Page): Promise<unknown> => null,
	} = {}) {
		const context = await chromium.launchPersistentContext(this.profile, {
			...chromiumOptions(),
			serviceWorkers: "allow",
			offline,
		});
		const [page] = context.pages();
		page.on("pageerror", (error) => this.errors.push(error.message));
		await installCamera(page);
		await prepare(page);
		this.app = new Operator(page, this.server);
		await page.goto(this.server.url + route, { waitUntil: "commit" });
		return this.app;
	}

	/** Every process at once, so that none can write what it still holds. */
	async kill() {
		const browser = this.app?.page.context().browser();
		if (!browser?.isConnected()) return;
		const { processInfo } = await (
			await browser.newBrowserCDPSession()
		).send("SystemInfo.getProcessInfo");
		const gone = new Promise((resolve) => browser.once("disconnected", resolve));
		spawnSync(`kill -9 ${processInfo.map(({ id }) => id).join(" ")}`, { shell: true });
		await gone;
		fs.rmSync(path.join(this.profile, "SingletonLock"), { force: true });
	}

	async restart(options?: Parameters<KillablePhone["start"]>[0]) {
		await this.kill();
		return this.start(options);
	}

	async discard() {
		await this.kill();
		fs.rmSync(this.profile, { recursive: true, maxRetries: 5 });
	}
}

export const test = base.extend<{ newPhone(server: { url: string }): KillablePhone }>({
	async newPhone({}, provide) {
		const phones: KillablePhone[] = [];
		await provide((server) => phones[phones.push(new KillablePhone(server)) - 1]);
		for (const phone of phones) await phone.discard();
		base.expect(phones.flatMap(({ errors }) => errors)).toEqual([]);
	},
});

export function isReadyForOffline(page: Page) {
	return page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
}

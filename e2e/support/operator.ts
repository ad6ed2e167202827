import { type CDPSession, expect, type Page } from "@playwright/test";
import { rowsOf, type DemoServer } from "@/testing/demoServer";

function keyDown(key: string) {
	if (key === "\n")
		return { type: "keyDown" as const, key: "Enter", text: "\r", windowsVirtualKeyCode: 13 };
	if (key === "\t") return { type: "rawKeyDown" as const, key: "Tab", windowsVirtualKeyCode: 9 };
	// Ctrl+], since a browser types no control character.
	if (key === "\u001d")
		return {
			type: "rawKeyDown" as const,
			key: "]",
			code: "BracketRight",
			windowsVirtualKeyCode: 221,
			modifiers: 2,
		};
	return { type: "keyDown" as const, key, text: key };
}

/** Works the app as a person with a scanner does. */
export class Operator {
	private devtools: CDPSession | undefined;
	private lastKeyAt = 0;

	constructor(
		readonly page: Page,
		readonly server: DemoServer,
	) {}

	/** Screens that lie under the present one stay in the page. */
	by(testId: string) {
		return this.page.getByTestId(testId).filter({ visible: true }).last();
	}

	all(testId: string) {
		return this.page.getByTestId(testId).filter({ visible: true });
	}

	button(name: string | RegExp) {
		return this.page.getByRole("button", { name, exact: true });
	}

	sees(text: string | RegExp) {
		return expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
	}

	/** A tap that comes any sooner, on a control that has just taken another's place, is half a double tap. */
	lookFirst() {
		return this.page.waitForTimeout(550);
	}

	async back() {
		await this.lookFirst();
		await this.button("Back").click();
	}

	async openSummary() {
		await this.by("open-summary").click();
		await this.by("totals").waitFor();
	}

	async submitSignIn(password = "demo") {
		await this.by("email").fill(" Demo@Example.com ");
		await this.by("password").fill(password);
		await this.by("sign-in").click();
	}

	async signIn() {
		await this.page.goto(this.server.url);
		await this.submitSignIn();
		await this.by("refresh-catalogue").waitFor({ timeout: 100_000 });
	}

	async open(type: string) {
		await this.by(`type-${type}`).click();
		await this.by("line-count").waitFor();
	}

	async start(type = "inventory") {
		await this.signIn();
		await this.open(type);
		await this.lookFirst();
	}

	/** A burst of keys, sent to whatever has the focus. */
	async scan(...codes: string[]) {
		for (const code of codes) {
			await this.page.keyboard.type(code);
			await this.page.keyboard.press("Enter");
		}
	}

	/** A scanner doesn't wait for the page to take each key, so reads pile up, and a busy host stretches no gap. */
	async scanWithoutPause(codes: string[]) {
		const devtools = (this.devtools ??= await this.page.context().newCDPSession(this.page));
		const press = (key: string) => devtools.send("Input.dispatchKeyEvent", keyDown(key));
		for (let at = 0; at < codes.length; at += 50) {
			await Promise.all([...`${codes.slice(at, at + 50).join("\n")}\n`].map(press));
		}
	}

	/** Each key is sent at its time and carries it, so that a busy host can't stretch a gap. */
	async keys(text: string, { after = 0, gap = 5 } = {}) {
		this.devtools ??= await this.page.context().newCDPSession(this.page);
		for (const [at, key] of [...text].entries()) {
			this.lastKeyAt =
				at === 0 && (after === 0 || !this.lastKeyAt)
					? Date.now() + after
					: this.lastKeyAt + (at === 0 ? after : gap);
			await new Promise((resolve) => setTimeout(resolve, this.lastKeyAt - Date.now()));
			await this.devtools.send("Input.dispatchKeyEvent", {
				...keyDown(key),
				timestamp: this.lastKeyAt / 1000,
			});
		}
	}

	async typeCode(code: string) {
		await this.by("manual-code").fill(code);
		await this.by("manual-code").press("Enter");
	}

	async pad(keys: string) {
		for (const key of keys) await this.by("number-pad").getByText(key, { exact: true }).click();
	}

	async holdCamera(until: () => Promise<unknown>) {
		await this.by("scan-hold").hover();
		await this.page.mouse.down();
		await until();
		await this.page.mouse.up();
	}

	hasLines(count: number) {
		return expect(this.by("line-count")).toHaveText(
			new RegExp(`^${count.toLocaleString("en")} lines?$`),
			{ timeout: 60_000 },
		);
	}

	tab(name: string) {
		return this.page.getByRole("tab", { name }).click();
	}

	/** Brings the app to the front, at which it pulls its settings. */
	async resume() {
		for (const state of ["hidden", "visible"]) {
			await this.page.evaluate((value) => {
				Object.defineProperty(document, "visibilityState", { value, configurable: true });
				document.dispatchEvent(new Event("visibilitychange"));
			}, state);
		}
	}

	async unlock(pin = "1234") {
		await this.by("pin").fill(pin);
		await this.by("unlock").click();
	}

	/** Says yes if it is asked first. */
	async send() {
		if (!this.page.url().includes("/summary/")) await this.openSummary();
		await this.by("send").click();
		const tabs = this.page.getByRole("tablist");
		await tabs.or(this.by("confirm")).waitFor();
		if (await this.by("confirm").isVisible()) await this.by("confirm").click();
		await tabs.waitFor();
	}

	async delivered(count = 1) {
		await expect.poll(async () => (await this.server.exports()).length).toBe(count);
		return (await this.server.exports())[count - 1];
	}

	/** Sends the session, and gives these columns of each row that arrives. */
	async sendRows(...columns: string[]) {
		const before = (await this.server.exports()).length;
		await this.send();
		return rowsOf((await this.delivered(before + 1)).text).map((row) =>
			columns.map((name) => row[name]),
		);
	}
}

import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import { chromium, type LaunchOptions } from "@playwright/test";

const FULL_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

/** The one that CHROMIUM names, or one on PATH, or else Playwright's own, fetched if need be. */
function findChromium(names: string[]): string {
	const folders = (process.env.PATH ?? "").split(path.delimiter);
	const found =
		process.env.CHROMIUM ??
		names.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
	if (found) return found;
	if (!existsSync(chromium.executablePath())) {
		execFileSync(
			process.execPath,
			[require.resolve("@playwright/test/cli"), "install", "chromium"],
			{ stdio: "inherit" },
		);
	}
	return chromium.executablePath();
}

/** The headless shell is quicker, but lacks parts of a browser, such as the installing of apps. */
export function chromiumOptions({ prefersShell = false } = {}): LaunchOptions {
	return {
		executablePath: findChromium(
			prefersShell ? ["chromium-headless-shell", ...FULL_NAMES] : FULL_NAMES,
		),
		args: ["--disable-quic", "--use-fake-device-for-media-stream"],
	};
}

import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./scripts/chromium";

export default defineConfig({
	testDir: "e2e",
	fullyParallel: true,
	forbidOnly: true,
	workers: "50%",
	timeout: 120_000,
	expect: { timeout: 20_000 },
	reporter: "list",
	projects: [
		{ name: "app", testIgnore: ["package.spec.ts", "release.spec.ts"] },
		// This builds the released app from git, and runs its own tests.
		{ name: "release", testMatch: "release.spec.ts" },
		// These install the committed package twice, which takes minutes and the npm registry.
		{ name: "package", testMatch: "package.spec.ts" },
	],
	use: {
		viewport: { width: 390, height: 844 },
		locale: "en-GB",
		timezoneId: "UTC",
		permissions: ["camera"],
		screenshot: "only-on-failure",
		actionTimeout: 20_000,
		launchOptions: chromiumOptions(),
	},
});

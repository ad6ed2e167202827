import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./scripts/chromium";

export default defineConfig({
	testDir: "e2e",
	fullyParallel: true,
	forbidOnly: true,
	// Tests often wait, as an operator does between taps, so three beat two even on two cores.
	workers: Math.max(3, Math.floor(availableParallelism() / 2)),
	timeout: 120_000,
	expect: { timeout: 20_000 },
	reporter: "list",
	projects: [
		{ name: "app", testIgnore: ["package.spec.ts", "release.spec.ts"] },
		// This builds the released app from git, and runs its own tests.
		{ name: "release", testMatch: "release.spec.ts", outputDir: "test-results/release" },
		// These install the committed package twice, which takes minutes and the npm registry.
		{ name: "package", testMatch: "package.spec.ts", outputDir: "test-results/package" },
	],
	use: {
		viewport: { width: 390, height: 844 },
		locale: "en-GB",
		timezoneId: "UTC",
		permissions: ["camera"],
		// A worker would hide requests from page.route. The tests with a KillablePhone have one.
		serviceWorkers: "block",
		screenshot: "only-on-failure",
		actionTimeout: 20_000,
		launchOptions: chromiumOptions({ prefersShell: true }),
	},
});

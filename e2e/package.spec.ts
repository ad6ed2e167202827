import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { wireItem } from "@/testing/catalogueServer";
import { startDemo } from "@/testing/demoServer";
import { installCamera, showBarcode } from "./support/camera";
import { expect, test } from "./support/fixtures";
import { Operator } from "./support/operator";

const CODE = "4005555666776";

const npm = (cwd, ...args) =>
	execFileSync("npm", args, { cwd, encoding: "utf8", stdio: "pipe" }).trim();

const SOURCES = {
	"its packed file": (folder) =>
		path.join(folder, npm(".", "pack", "--silent", "--pack-destination", folder)),
	"a git URL": () => `git+${pathToFileURL(path.resolve("."))}`,
};

for (const [name, sourceIn] of Object.entries(SOURCES)) {
	test(`installed from ${name}, the command serves the app`, async ({ page }) => {
		test.setTimeout(1_200_000);
		const folder = fs.mkdtempSync(path.join(tmpdir(), "package-"));
		let server;
		try {
			fs.writeFileSync(path.join(folder, "package.json"), "{}");
			npm(folder, "install", sourceIn(folder));
			const installed = npm(folder, "ls", "--all", "--parseable").split("\n");
			expect(installed.filter((each) => /node_modules.*(expo|react)/.test(each))).toEqual([]);
			expect(installed.length).toBeLessThan(80);
			server = await startDemo(JSON.stringify([wireItem(CODE)]), [
				path.join(folder, "node_modules/.bin/store-inventory-scanning"),
			]);
			await installCamera(page);
			const app = new Operator(page, server);
			await app.start();
			await showBarcode(page, "ean13", CODE);
			await app.holdCamera(() => app.hasLines(1));
			expect(await app.sendRows("code", "source")).toEqual([[CODE, "camera"]]);
		} finally {
			await server?.stop();
			fs.rmSync(folder, { recursive: true });
		}
	});
}

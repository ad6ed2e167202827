import { execSync, spawnSync } from "node:child_process";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, test } from "@playwright/test";
import { runExpo } from "@/scripts/expo";
import { environment } from "@/testing/serverProcess";

const RELEASE = "f08d329";
const SPECS = ["acceptance", "account", "catalogue"].map((name) => `e2e/${name}.spec.ts`);

test("the released app passes its own tests against today's server", async () => {
	test.skip(
		spawnSync("git", ["cat-file", "-e", RELEASE]).status !== 0,
		"This clone lacks the release",
	);
	test.setTimeout(900_000);
	const folder = fs.mkdtempSync(path.join(tmpdir(), "release-"));
	try {
		execSync(`git archive ${RELEASE} | tar -x -C "${folder}"`);
		// Metro doesn't follow a link out of the project, so each file gets a second name instead.
		execSync(`cp -al node_modules "${folder}" || cp -a node_modules "${folder}"`, {
			stdio: "pipe",
		});
		runExpo(["export", "--platform", "web", "--output-dir", "dist/web"], {
			cwd: folder,
			stdio: "pipe",
		});
		// Its tests start the file of that name, which serves the web build beside it.
		fs.copyFileSync("dist/server.cjs", path.join(folder, "dist/stand-in.cjs"));
		const { status, stdout, stderr } = spawnSync(
			"npx",
			["playwright", "test", "--project=app", ...SPECS],
			{
				cwd: folder,
				encoding: "utf8",
				env: environment({ TEST_WORKER_INDEX: undefined }),
			},
		);
		expect(status, stdout + stderr).toBe(0);
		expect(stdout.match(/✓.*check \d+:/g)).toHaveLength(12);
	} finally {
		fs.rmSync(folder, { recursive: true });
	}
});

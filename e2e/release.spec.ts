import { execSync, spawnSync } from "node:child_process";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { runExpo } from "@/scripts/expo";
import { rowsOf, startDemo } from "@/testing/demoServer";
import { environment } from "@/testing/serverProcess";
import { CASE, expect, OIL, PASTA } from "./support/fixtures";
import { test } from "./support/killablePhone";

const RELEASE = "f08d329";
const SPECS = ["acceptance", "account", "catalogue"].map((name) => `e2e/${name}.spec.ts`);

test.describe.configure({ mode: "default", timeout: 900_000 });
test.skip(
	spawnSync("git", ["cat-file", "-e", RELEASE]).status !== 0,
	"This clone lacks the release",
);

let folder: string;
/** The released tests start the file of this name, which serves the web build beside it. */
const serverFile = () => path.join(folder, "dist/stand-in.cjs");

test.beforeAll(() => {
	test.setTimeout(900_000);
	folder = fs.mkdtempSync(path.join(tmpdir(), "release-"));
	execSync(`git archive ${RELEASE} | tar -x -C "${folder}"`);
	// Metro doesn't follow a link out of the project, so each file gets a second name instead.
	execSync(`cp -al node_modules "${folder}" || cp -a node_modules "${folder}"`, { stdio: "pipe" });
	runExpo(
		[
			"export",
			"--platform",
			"web",
			"--output-dir",
			"dist/web",
			"--no-minify",
			"--max-workers",
			"2",
		],
		{
			cwd: folder,
			stdio: "pipe",
		},
	);
	fs.copyFileSync("dist/server.cjs", serverFile());
});

test.afterAll(() => fs.rmSync(folder, { recursive: true }));

test("the released app passes its own tests against today's server", () => {
	const { status, stdout, stderr } = spawnSync(
		"npx",
		["playwright", "test", "--project=app", "--workers=2", ...SPECS],
		{ cwd: folder, encoding: "utf8", env: environment({ TEST_WORKER_INDEX: undefined }) },
	);
	expect(status, stdout + stderr).toBe(0);
	expect(stdout.match(/✓.*check \d+:/g)).toHaveLength(12);
});

test("what the released app stored in a browser opens whole in today's", async ({ newPhone }) => {
	const server = await startDemo(undefined, [process.execPath, serverFile()]);
	try {
		const phone = newPhone(server);
		let app = await phone.start();
		await app.start("sale");
		await app.scan(PASTA);
		await app.hasLines(1);
		await app.sendRows();
		await app.sees("0 files to send");
		await server.faults({ exports: true });
		await app.open("goodsIn");
		await app.scan(CASE);
		await app.hasLines(1);
		await app.send();
		await app.open("inventory");
		await app.scan(OIL, "8009990000022", OIL, PASTA);
		await app.hasLines(2);
		expect(await app.page.evaluate(() => localStorage.account)).toMatch(/^{"format":1,/);
		await app.page.context().close();

		fs.cpSync("dist/web", path.join(folder, "dist/web"), { recursive: true });
		await server.faults({ settings: true, cataloguePage: 1 });
		app = await phone.start();
		await app.open("inventory");
		await app.sees("1 not counted");
		await app.scan(OIL);
		await expect(app.by("line-total")).toHaveText("3");
		await app.send();
		await app.tab("Export queue");
		await expect(app.all("file-row")).toHaveText([/Failed/, /Failed/, /Delivered/]);
		await app.page.context().setOffline(true);
		await app.tab("Home");
		await app.sees(/^Offline/);
		await server.faults({ exports: false });
		await app.page.context().setOffline(false);
		await app.delivered(3);
		const rows = (await server.exports()).flatMap(({ text }) => rowsOf(text));
		expect(rows.map(({ code, qty }) => `${code} ${qty}`)).toEqual([
			`${PASTA} 1.000`,
			"8009990000016 12.000",
			`${OIL} 3.000`,
			`${PASTA} 1.000`,
		]);
		await app.tab("Export queue");
		await expect(app.button("Download")).toHaveCount(3);
		expect(await app.page.evaluate(() => localStorage.length)).toBe(0);
	} finally {
		await server.stop();
	}
});

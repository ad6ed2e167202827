import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import axios from "axios";
import { wireItem } from "@/testing/catalogueServer";
import { liveServer } from "@/testing/liveServer";
import { startStandIn } from "@/testing/standIn";

let live;
const folder = mkdtempSync(`${tmpdir()}/stand-in-`);
beforeEach(async () => (live = await liveServer()));
afterEach(() => live.close());
afterAll(() => rmSync(folder, { recursive: true }));

const ask = (path, request = {}) =>
	axios.request({ url: live.url + path, validateStatus: null, ...request });

test.each(["/settings", "/catalogue", "/app-info", "/exports/a.csv/meta"])(
	"%s needs the Bearer token",
	async (path) => {
		const { status, headers } = await ask(`/api${path}`);
		expect([status, headers["cache-control"]]).toEqual([401, "no-store"]);
	},
);

test("a delta holds what changed since the version asked for", async () => {
	const page = async (since) => JSON.parse(await live.api.cataloguePage("grocer", since, 1));
	const first = await page(0);
	expect(first.items.length).toBeGreaterThan(200);
	await ask("/control/catalogue", {
		method: "POST",
		data: { items: [wireItem("new")], removed: ["2012345"] },
	});
	expect(await page(first.catalogueVersion)).toMatchObject({
		full: false,
		items: [{ code: "new" }],
		removed: ["2012345"],
	});
	const whole = await page(7);
	expect([whole.full, whole.items.length]).toEqual([true, first.items.length]);
});

test("the control routes answer only under this machine's own name, and name a bad change", async () => {
	expect((await ask("/control/exports", { headers: { Host: "shop.example" } })).status).toBe(403);
	const { status, data } = await ask("/control/settings", {
		method: "PATCH",
		data: { licenceValidUntil: "soon" },
	});
	expect([status, data.message]).toEqual([400, expect.stringContaining("licenceValidUntil")]);
});

function runCommand(...options) {
	const { status, stderr } = spawnSync(process.execPath, ["dist/stand-in.cjs", ...options], {
		encoding: "utf8",
		timeout: 30_000,
	});
	expect(status).toBe(1);
	return stderr;
}

test("a port in use, a bad port and an unknown option are named", () => {
	const { port } = live.server.address();
	expect(runCommand("--port", String(port))).toBe(
		`Port ${port} is in use. Choose another with --port N.\n`,
	);
	expect(runCommand("--port", "http")).toMatch(
		'--port should be a number from 0 to 65535, not "http"',
	);
	expect(runCommand("--prot")).toMatch(/Unknown option '--prot'[^]*--catalogue FILE/);
});

test.each([
	[null, "no such file"],
	["code;description", "not valid JSON"],
	['{"items": []}', "it should hold a JSON array of items"],
	[Buffer.from('["cr\xe8me"]', "latin1"), "not valid for encoding utf-8"],
])("a catalogue file that holds %j is refused with the cause", (content, cause) => {
	const file = `${folder}/${content === null ? "missing" : "items"}.json`;
	if (content !== null) writeFileSync(file, content);
	expect(runCommand("--catalogue", file)).toMatch(
		new RegExp(`^The catalogue file .*json can't be read: .*${cause}`),
	);
});

test("a catalogue file saved on Windows is served", async () => {
	const standIn = await startStandIn(
		`\ufeff${JSON.stringify([wireItem("é")], null, 2).replaceAll("\n", "\r\n")}`,
	);
	const headers = { Authorization: `Bearer ${live.account.grant.accessToken}` };
	const { data } = await axios
		.get(`${standIn.url}/api/catalogue`, { headers })
		.finally(standIn.stop);
	expect(data.items).toEqual([wireItem("é")]);
});

import axios from "axios";
import { remarkEntry } from "@/core/sessions/listEntry";
import { tidyReference } from "@/core/sessions/session";
import { OWNER } from "@/testing/captureRig";
import { rowsOf } from "@/testing/demoServer";
import { CSV, LINE, queueRig } from "@/testing/queueRig";
import { signedInDemo, shortenTimeouts } from "@/testing/signedInDemo";

const MINUTE = 60_000;

let demo;
beforeEach(async () => (demo = await signedInDemo()));
afterEach(async () => {
	jest.restoreAllMocks();
	await demo.close();
});

const deviceRig = () => queueRig(demo);
const received = async () => (await demo.exports()).map(({ text }) => text);

test("a sent session keeps its totals and two copies, and frees its lines", async () => {
	const rig = await deviceRig();
	const id = await rig.send();
	await rig.launch();
	const name = "INV_device-01_20270107100000.csv";
	expect(rig.sessions.get(id)).toMatchObject({
		state: "sent",
		totals: { lines: 1, pieces: 2000 },
		file: { name, status: "delivered", attempts: 1 },
	});
	expect([...rig.documents.contents.keys()]).toEqual([
		`exports/grocer/${name}`,
		`backup/grocer/${name}`,
	]);
	expect([await received(), [...rig.keyValues.values.keys()]]).toEqual([[CSV], [`session:${id}`]]);
});

describe.each([false, "refuse", "hang", "html", "dropAnswer", "wrongChecksum"])(
	"with upload fault %s",
	(fault) => {
		test.each(["killAt", "failAt"])(
			"and %s every step, the file arrives once and whole",
			async (cut) => {
				for (let step = 0, finished = false; !finished; step++) {
					await demo.close();
					demo = await signedInDemo();
					const rig = await deviceRig();
					const id = await rig.capture();
					demo.faults.exports = fault;
					if (fault === "hang") shortenTimeouts(20);
					rig.faults[cut] = rig.faults.operations + step;
					await rig.queue
						.send(id, OWNER)
						.then(() => rig.queue.run())
						.catch(() => undefined);
					finished = rig.faults.operations <= rig.faults[cut];
					jest.restoreAllMocks();

					await rig.launch();
					const { state, file } = rig.sessions.get(id);
					expect(["uploading", "verifying"]).not.toContain(file?.status);
					if (state === "sent") expect([fault, await received()]).toEqual([false, [CSV]]);
					if (state === "open")
						expect([rig.sessions.linesOf(id).lineCount, await received()]).toEqual([1, []]);
					demo.faults.exports = false;
					rig.now += 60 * MINUTE;
					await rig.queue.send(id, OWNER);
					await rig.queue.run();
					expect([rig.sessions.all().map((each) => each.state), await received()]).toEqual([
						["sent"],
						[CSV],
					]);
					await rig.archive.tidy(() => true);
					expect(rig.copies()).toEqual([CSV, CSV]);
				}
			},
		);
	},
);

test("retries follow after 1, 5, 15 and then every 60 minutes, over restarts", async () => {
	const rig = await deviceRig();
	demo.faults.exports = true;
	const id = await rig.send();
	for (const [at, minutes] of [1, 5, 15, 60, 60].entries()) {
		await rig.launch();
		expect(rig.queue.nextRetryAt()).toBe(rig.now + minutes * MINUTE);
		rig.now += minutes * MINUTE - 1;
		await rig.queue.run();
		expect(rig.file(id)).toMatchObject({
			status: "failed",
			attempts: at + 1,
			lastError: "The file store is unavailable",
		});
		rig.now += 1;
		await rig.queue.run();
	}
	demo.faults.exports = false;
	rig.now -= 1;
	await rig.queue.run();
	expect(rig.file(id).status).toBe("delivered");
});

test("offline a file stays pending with both copies, and its session can't be deleted", async () => {
	const rig = await deviceRig();
	rig.isOnline = false;
	const id = await rig.send();
	await expect(rig.archive.deleteSession(id)).rejects.toThrow("has not been delivered");
	expect([rig.file(id).status, rig.file(id).attempts, rig.documents.contents.size]).toEqual([
		"pending",
		0,
		2,
	]);
});

test.each([
	[
		"the local copy is damaged and the key-value store is reset",
		(rig, [local]) => (local.fill(0), rig.keyValues.values.clear()),
	],
	["both copies are damaged", (_rig, copies) => copies.forEach((bytes) => bytes.fill(0))],
])("the file is delivered when %s", async (_name, damage) => {
	const rig = await deviceRig();
	await rig.send([{ ...LINE, code: "delivered before" }]);
	rig.isOnline = false;
	await rig.send();
	const copies = () => [...rig.documents.contents.values()].slice(2);
	damage(rig, copies());
	rig.isOnline = true;
	await rig.launch();
	const methods = [];
	demo.server.on("request", ({ method }) => methods.push(method));
	await rig.queue.run();
	expect([methods, (await received())[1], Buffer.from(copies()[0]).toString()]).toEqual([
		["PUT", "GET"],
		CSV,
		CSV,
	]);
});

test("a taken name moves on by a second, on the device and on the server", async () => {
	const other = await deviceRig();
	await other.send([{ ...LINE, code: "B" }]);
	await other.send([{ ...LINE, code: "C" }]);
	const rig = await deviceRig();
	await rig.send([LINE], { filePrefix: "INV" });
	expect(
		(await demo.exports()).map(({ fileName, text }) => [fileName.slice(-6), rowsOf(text)[0].code]),
	).toEqual([
		["00.csv", "B"],
		["01.csv", "C"],
		["02.csv", "A"],
	]);
	expect([...rig.documents.contents.keys()].map((path) => path.slice(-6))).toEqual([
		"02.csv",
		"02.csv",
	]);
});

test("a run that comes while an attempt decides to wait is not lost", async () => {
	const rig = await deviceRig();
	const id = await rig.capture();
	await rig.queue.send(id, OWNER);
	let second;
	Object.defineProperty(rig, "isOnline", {
		get() {
			if (second) return true;
			queueMicrotask(() => (second ??= rig.queue.run()));
			return false;
		},
	});
	await rig.queue.run();
	await second;
	expect(rig.file(id)).toMatchObject({ status: "delivered", attempts: 1 });
});

test("a hanging file holds up no other", async () => {
	const rig = await deviceRig();
	demo.faults.exports = "hang";
	const arrived = new Promise((resolve) =>
		demo.server.once("request", (request) => request.once("end", resolve)),
	);
	const first = await rig.capture();
	await rig.queue.send(first, OWNER);
	const hanging = rig.queue.run();
	await arrived;
	await new Promise(setImmediate);
	demo.faults.exports = false;
	const second = await rig.capture();
	await rig.queue.send(second, OWNER);
	void rig.queue.run();
	while (rig.file(second).status !== "delivered") await new Promise(setImmediate);
	expect(rig.file(first).status).toBe("uploading");
	demo.server.closeAllConnections();
	await hanging;
});

test("a file goes to the company that it was captured for, or waits and says why", async () => {
	const rig = await deviceRig();
	const id = await rig.capture();
	await demo.changeSettings({ companyId: "hardware", formerCompanyIds: [] });
	await rig.queue.send(id, { ...OWNER, companyId: "hardware", companyName: "Demo Hardware" });
	await rig.queue.run();
	expect(rig.file(id)).toMatchObject({
		status: "pending",
		lastError: "Captured for Demo Grocer, to which this device may no longer send",
	});
	await demo.changeSettings({ formerCompanyIds: ["grocer"] });
	await rig.queue.run();
	expect(await demo.exports()).toMatchObject([{ companyId: "grocer", text: CSV }]);
});

test("a session without lines is discarded, and a sent one takes no more", async () => {
	const rig = await deviceRig();
	const empty = await rig.capture();
	await rig.sessions.linesOf(empty).commit([{ kind: "line", key: 1, value: null }]);
	await rig.queue.send(empty, OWNER);
	expect(rig.keyValues.values.size).toBe(0);
	const id = await rig.capture();
	const lines = rig.sessions.linesOf(id);
	await Promise.all([rig.queue.send(id, OWNER), rig.queue.send(id, OWNER)]);
	await expect(lines.commit([{ kind: "line", key: 1, value: null }])).rejects.toThrow(
		"has been sent",
	);
	await rig.queue.run();
	expect(await received()).toEqual([CSV]);
});

test("any text comes back through an independent parser, and none is a formula or a path", async () => {
	const texts = [
		"a;b",
		'say "hi"',
		"two\r\nlines\nmore",
		"crème 🍅",
		"=SUM(A1)",
		"+1",
		"-1",
		"@x",
		"\tx",
		"\rx",
	];
	const rig = await deviceRig();
	await rig.send(
		texts.map((text, at) => ({ ...LINE, seq: at + 1, code: text, note: text, lot: text })),
		{ filePrefix: "../Größe 1" },
	);
	const expected = texts.map((text, at) => Array(3).fill(at < 4 ? text : `'${text}`));
	expect(rowsOf((await received())[0]).map(({ code, note, lot }) => [code, note, lot])).toEqual(
		expected,
	);
	expect((await demo.exports())[0].fileName).toBe("---Gro-e-1_device-01_20270107100000.csv");
});

test("a sent session keeps its list to check, and its upload names it", async () => {
	const rig = await deviceRig();
	const id = await rig.capture();
	const entry = remarkEntry(1, "8710000999885", "Item not in catalogue");
	await rig.sessions.linesOf(id).commit([{ kind: "entry", key: 1, value: entry }]);
	await rig.sessions.update(id, (session) => ({
		...session,
		reference: tidyReference(" Gang 4 – Müsli\r\n\ud83c"),
	}));
	const request = jest.spyOn(axios, "request");
	await rig.queue.send(id, OWNER);
	await rig.queue.run();
	await rig.launch();
	expect(rig.sessions.get(id)).toMatchObject({
		state: "sent",
		leftOver: { entries: [{ title: entry.title, why: entry.why }] },
	});
	expect(request.mock.calls[0][0].headers).toMatchObject({
		"X-Session-Id": id,
		"X-Capture-Type": "inventory",
		"X-Reference": "Gang%204%20%E2%80%93%20M%C3%BCsli",
		"X-Not-Counted": "1",
	});
});

test("a file goes under the device that sends it", async () => {
	const rig = await deviceRig();
	const id = await rig.capture();
	await rig.queue.send(id, { ...OWNER, deviceId: "device-02" });
	expect(rig.file(id).name).toBe("INV_device-02_20270107100000.csv");
});

test("Retry twice, or two runs after a jump of the clock, make one attempt", async () => {
	const rig = await deviceRig();
	demo.faults.exports = true;
	const id = await rig.send();
	for (const attempts of [2, 3, 4]) {
		await Promise.all([rig.queue.retry(id), rig.queue.retry(id)]);
		expect(rig.file(id).attempts).toBe(attempts);
	}
	rig.now += 600 * MINUTE;
	const runs = Promise.all([rig.queue.run(), rig.queue.run()]);
	rig.now += 50;
	await runs;
	expect(rig.file(id).attempts).toBe(5);
});

test("offline, a failed file keeps its error, and Retry tries all the same", async () => {
	const rig = await deviceRig();
	demo.faults.exports = true;
	const id = await rig.send();
	const failed = rig.file(id);
	rig.isOnline = demo.faults.exports = false;
	rig.now += 2 * MINUTE;
	jest.spyOn(axios, "request").mockRejectedValueOnce(new Error("Network Error"));
	await rig.queue.run();
	await rig.queue.retry(id);
	expect(rig.file(id)).toEqual(failed);
	await rig.queue.retry(id);
	expect(await received()).toEqual([CSV]);
});

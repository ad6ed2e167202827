import { setFailureListener } from "@/core/failures";
import { OWNER } from "@/testing/captureRig";
import { rowsOf } from "@/testing/demoServer";
import format1 from "@/testing/format1.json";
import { CSV, LINE, manyLines, queueRig } from "@/testing/queueRig";
import { signedInDemo } from "@/testing/signedInDemo";

let demo, rig, told;
beforeEach(async () => {
	rig = await queueRig((demo = await signedInDemo()));
	told = [];
	setFailureListener((_job, cause) => told.push(cause));
});
afterEach(() => demo.close());

test.each([
	["cut short", '{"format":2,"value":{"id'],
	["empty", ""],
	["null", "null"],
	["of another shape", '{"format":2,"value":{"id":"1","state":"queued"}}'],
	["missing", undefined],
])(
	"a session whose record is %s is rebuilt from its lines, and sent as what it was",
	async (_name, text) => {
		const id = await rig.capture([LINE], { id: "goodsIn", filePrefix: "GIN" });
		const [key, before] = [`session:${id}`, rig.sessions.get(id)];
		if (text === undefined) rig.keyValues.values.delete(key);
		else rig.keyValues.values.set(key, text);
		await rig.launch();
		await rig.launch();
		expect(rig.sessions.resumable("goodsIn", "grocer")).toEqual({ ...before, isRebuilt: true });
		await rig.queue.send(id, OWNER);
		await rig.queue.run();
		expect(await demo.exports()).toMatchObject([
			{ fileName: expect.stringMatching(/^GIN_/), text: CSV },
		]);
		expect(rig.keyValues.values.get(`unreadable:1:${key}`)).toBe(text);
		expect(told).toEqual(text === undefined ? [] : [`“${key}” is damaged, and was set aside`]);
	},
);

test("lines of format 1 that have lost their record are sent under a name that no type has", async () => {
	for (const [key, text] of Object.entries(format1.values))
		if (key.startsWith("log:521b")) rig.keyValues.values.set(key, text);
	await rig.launch();
	expect(rig.sessions.resumable("check", "grocer")).toBeUndefined();
	await rig.queue.send(rig.sessions.all()[0].id, OWNER);
	await rig.queue.run();
	const [{ fileName, text }] = await demo.exports();
	expect([fileName.split("_")[0], rowsOf(text).map(({ qty }) => qty)]).toEqual([
		"RECOVERED",
		["1.500", "50.000"],
	]);
});

test("a queued session whose record is damaged stays queued", async () => {
	rig.isOnline = false;
	const id = await rig.send();
	const before = rig.sessions.get(id);
	rig.keyValues.values.set(`session:${id}`, "{");
	await rig.launch();
	expect(rig.sessions.all()).toEqual([before]);
});

test("a value that the platform can't read stops nothing, and its lines return with it", async () => {
	const id = await rig.capture(manyLines(100));
	const [last, { get }] = [rig.keysLike(/^log/).at(-1), rig.keyValues];
	rig.keyValues.get = (key) =>
		key === last ? Promise.reject(new Error("Failed to read storage file.")) : get(key);
	await rig.launch();
	const lines = rig.sessions.linesOf(id);
	expect([lines.lineCount < 100, lines.entryCounts.uncounted]).toEqual([true, 1]);
	await rig.capture([{ ...LINE, seq: lines.highestSeq + 1 }]);
	rig.keyValues.get = get;
	await rig.launch();
	expect(rig.sessions.linesOf(id)).toMatchObject({ lineCount: 101, entryCounts: { uncounted: 0 } });
});

test("a queued file with no whole copy and damaged lines is open again, and the damage is kept", async () => {
	rig.isOnline = false;
	const id = await rig.send(manyLines(100));
	const damaged = rig.keyValues.values.get(`log:${id}:0`).replace(",2000,", ',"2000",');
	rig.keyValues.values.set(`log:${id}:0`, damaged);
	rig.documents.contents.clear();
	rig.isOnline = true;
	await rig.launch();
	await rig.queue.run();
	const { lineCount } = rig.sessions.linesOf(id);
	expect([rig.sessions.get(id).state, await demo.exports()]).toEqual(["open", []]);
	await rig.queue.send(id, OWNER);
	await rig.queue.run();
	expect(rowsOf((await demo.exports())[0].text)).toHaveLength(lineCount);
	expect(rig.keyValues.values.get(`unreadable:1:log:${id}:0`)).toBe(damaged);
});

test("after a kill at any step of Delete, the session is whole or gone", async () => {
	const outcomes = new Set();
	for (let step = 0, finished = false; !finished; step++) {
		rig = await queueRig(demo);
		const id = await rig.capture(manyLines(200));
		rig.faults.killAt = rig.faults.operations + step;
		await rig.archive.deleteSession(id);
		finished = !rig.faults.dead;
		await rig.launch();
		outcomes.add(rig.sessions.linesOf(id)?.lineCount ?? `${rig.keyValues.values.size} values`);
	}
	expect([...outcomes]).toEqual([200, "0 values"]);
});

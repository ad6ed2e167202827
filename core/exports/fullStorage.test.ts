import { OWNER } from "@/testing/captureRig";
import { CSV, LINE, queueRig } from "@/testing/queueRig";
import { signedInDemo } from "@/testing/signedInDemo";

let demo;
beforeEach(async () => (demo = await signedInDemo()));
afterEach(() => demo.close());

const received = async () => (await demo.exports()).map(({ text }) => text);
const WRONG_LINE = { ...LINE, seq: 2, code: "wrong" };
const deleteWrongLine = (rig, id) =>
	rig.sessions.linesOf(id).commit([{ kind: "line", key: 2, value: null }], "insist");

test("with no room for a read, the reserve stores a deletion and a Send, and is then made again", async () => {
	const rig = await queueRig(demo);
	await rig.storage.makeReserve();
	const id = await rig.capture([LINE, { ...WRONG_LINE, description: "x".repeat(5000) }]);
	rig.keyValues.room = rig.keyValues.size();
	const read = () => rig.capture([LINE], { id: "sale" });
	await expect(read()).rejects.toThrow("No space");
	await deleteWrongLine(rig, id);
	await expect(read()).rejects.toThrow("No space");
	await rig.queue.send(id, OWNER);
	expect(rig.storage.hasBacklog).toBe(false);
	await rig.launch();
	await rig.queue.run();
	await rig.storage.makeReserve();
	await read();
	expect([await received(), rig.keysLike(/reserve/)]).toEqual([[CSV], ["reserve"]]);
});

test("with no room for files, a file is delivered, stays at hand, and gets its copies later", async () => {
	const rig = await queueRig(demo);
	rig.documents.isFull = rig.privateFiles.isFull = true;
	const id = await rig.send();
	await rig.launch();
	await rig.archive.tidy(() => true);
	expect([await received(), rig.copies()]).toEqual([[CSV], []]);
	expect(rig.file(id)).toMatchObject({ status: "delivered", copyError: "No space left on device" });
	expect(Buffer.from(await rig.archive.bytesOf(rig.sessions.get(id))).toString()).toBe(CSV);
	rig.documents.isFull = false;
	await rig.archive.tidy(() => true);
	expect([rig.copies(), rig.file(id).copyError, rig.keysLike(/^log/)]).toEqual([
		[CSV, CSV],
		undefined,
		[],
	]);
});

test("what only memory holds is stored once there is room", async () => {
	const rig = await queueRig(demo);
	const id = await rig.capture([LINE, WRONG_LINE]);
	rig.keyValues.room = 0;
	await deleteWrongLine(rig, id);
	await rig.queue.send(id, OWNER);
	expect(rig.storage.hasBacklog).toBe(true);
	rig.keyValues.room = Infinity;
	await rig.storage.catchUp();
	await rig.launch();
	await rig.queue.run();
	expect(await received()).toEqual([CSV]);
});

test.each([
	["values", false],
	["values or files", true],
])(
	"with no room at all for %s, and a kill at any step, the file arrives once",
	async (_name, areFilesFull) => {
		let step = 0;
		for (let finished = false; !finished; step++) {
			const rig = await queueRig(demo);
			const id = await rig.capture([LINE], { filePrefix: `STEP${step}` });
			rig.keyValues.room = 0;
			rig.documents.isFull = rig.privateFiles.isFull = areFilesFull;
			const send = () => rig.queue.send(id, OWNER).then(() => rig.queue.run());
			rig.faults.killAt = rig.faults.operations + step;
			await send().catch(() => undefined);
			finished = !rig.faults.dead;
			rig.now += 3_600_000;
			await rig.launch();
			await send();
			expect(await received()).toEqual(Array(step + 1).fill(CSV));
			expect(rig.sessions.all().filter(({ state }) => state !== "sent")).toEqual([]);
		}
		expect(step).toBeGreaterThan(15);
	},
);

import * as fc from "fast-check";
import { ReservedStore } from "@/core/reservedStore";
import { OWNER } from "@/testing/captureRig";
import { Faults, memoryKeyValues } from "@/testing/memoryStores";
import { BUCKET_LENGTH, logKeysBySession } from "./log";
import { SessionLines } from "./sessionLines";

const lineOf = (seq, qty, description = "An ordinary description") => ({
	seq,
	code: `40000000${seq}`,
	description,
	unit: "pc",
	itemKnown: true,
	salePrice: 199,
	qty,
	note: null,
	lot: null,
	expiry: null,
	scannedAt: 1_800_000_000_000 + qty,
	source: "scanner",
});
const set = (seq, qty, description) => ({
	kind: "line",
	key: seq,
	value: qty === null ? null : lineOf(seq, qty, description),
});

async function open(keyValues) {
	const lines = new SessionLines(new ReservedStore(keyValues), "s", {
		beforeWrite() {},
		origin: () => OWNER,
		onChange() {},
	});
	await lines.load(logKeysBySession(await keyValues.keys()).get("s") ?? []);
	return lines;
}

const sizeOf = ({ values }) => [...values.values()].join("").length;

test("30,000 reads of 50 items never take more than three times the room of 50, and a bucket", async () => {
	const keyValues = memoryKeyValues();
	const lines = await open(keyValues);
	const sizes = [];
	for (let read = 0; read < 30_000; read++) {
		await lines.commit([set(1 + (read < 50 ? read : (read * read) % 47), read)]);
		sizes.push(sizeOf(keyValues));
	}
	expect(sizes.reduce((a, b) => Math.max(a, b))).toBeLessThan(3 * sizes[49] + BUCKET_LENGTH);
	expect((await open(keyValues)).lines()).toEqual(lines.lines());
});

test("one busy line among many quiet ones makes no write large", async () => {
	const keyValues = memoryKeyValues();
	const lines = await open(keyValues);
	for (let read = 1; read <= 8000; read++) await lines.commit([set(Math.min(read, 1000), read)]);
	const lengths = [...keyValues.values.values()].map(({ length }) => length);
	expect(lengths.filter((length) => length <= 1024 || length > 2.2 * BUCKET_LENGTH)).toEqual([]);
	expect(sizeOf(keyValues)).toBeLessThan(3 * 1000 * 110);
	expect((await open(keyValues)).lines()).toEqual(lines.lines());
});

test("a kill or a fault at any operation leaves just the committed changes, and no seq is forgotten", async () => {
	const change = fc.tuple(fc.integer({ min: 1, max: 9 }), fc.option(fc.nat(99), { freq: 3 }));
	const run = fc.tuple(
		fc.array(change, { maxLength: 60, size: "max" }),
		fc.nat(70),
		fc.constantFrom("killAt", "failAt"),
	);
	const property = fc.asyncProperty(fc.array(run, { maxLength: 5 }), async (runs) => {
		const faults = new Faults();
		const keyValues = memoryKeyValues(faults);
		const committed = new Map();
		for (const [changes, operation, fault] of runs) {
			const lines = await open(keyValues);
			faults[fault] = faults.operations + operation;
			for (const [seq, qty] of changes) {
				const next = set(seq, qty, "x".repeat(900));
				await lines.commit([next]).then(
					() => committed.set(seq, next.value),
					() => undefined,
				);
			}
			faults.heal();
			const reopened = await open(keyValues);
			const expected = [...committed.values()].filter(Boolean).sort((a, b) => a.seq - b.seq);
			expect([reopened.lines(), reopened.entries()]).toEqual([expected, []]);
			expect(reopened.highestSeq).toBe(Math.max(0, ...committed.keys()));
			expect(keyValues.values.size).toBeLessThan(14);
		}
	});
	await fc.assert(property, { seed: 9, numRuns: 300 });
});

test.each([
	["damaged", (values, key) => values.set(key, '{"format":2,"val')],
	["missing", (values, key) => values.delete(key)],
])("a %s bucket is reported for good, and the other lines open in order", async (_name, spoil) => {
	const keyValues = memoryKeyValues();
	let lines = await open(keyValues);
	for (let seq = 1; seq <= 400; seq++) await lines.commit([set(seq, 1000 - seq)]);
	spoil(keyValues.values, "log:s:3");
	lines = await open(keyValues);
	for (let read = 0; read < 2000; read++) await lines.commit([set(1, read)]);
	lines = await open(keyValues);
	const seqs = lines.lines().map(({ seq }) => seq);
	expect(lines.entries()).toMatchObject([
		{ why: expect.stringContaining("1 stored part can't be read") },
	]);
	expect([seqs.length > 350, seqs]).toEqual([true, [...seqs].sort((a, b) => a - b)]);
});

test("a log of format 1 opens whole, also after it has been compacted", async () => {
	const miss = (id, why) => ({
		kind: "miss",
		miss: { id, what: `read ${id}`, why, waiting: false },
	});
	const row = (seq) => [
		seq,
		"A",
		"Apples",
		"kg",
		1,
		1500,
		"soft",
		"K1",
		"2029-01-31",
		17,
		"camera",
	];
	const keyValues = memoryKeyValues();
	const changes = [
		row(1),
		row(2),
		row(9),
		{ kind: "dropLine", seq: 9 },
		miss(1, "Invalid code"),
		miss(2, "Gone"),
		{ kind: "dropMiss", id: 2 },
		miss(3, "A change was not applied. Expiry must be a real date"),
	];
	keyValues.values.set("log:s:0", JSON.stringify({ format: 1, value: changes }));
	let lines = await open(keyValues);
	for (let read = 0; read < 200; read++) await lines.commit([set(2, read)]);
	lines = await open(keyValues);
	expect([keyValues.values.has("log:s:0"), lines.highestSeq]).toEqual([false, 9]);
	expect(lines.lines()).toEqual([
		{
			seq: 1,
			code: "A",
			description: "Apples",
			unit: "kg",
			itemKnown: true,
			salePrice: null,
			qty: 1500,
			note: "soft",
			lot: "K1",
			expiry: "2029-01-31",
			scannedAt: 17,
			source: "camera",
		},
		lineOf(2, 199),
	]);
	expect(lines.entries()).toMatchObject([
		{ kind: "uncounted", title: "read 1", why: "Invalid code" },
		{ kind: "unapplied", title: "read 3" },
	]);
});

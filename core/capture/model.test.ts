import * as fc from "fast-check";
import { captureRig, CASE, CRACKERS, PASSATA } from "@/testing/captureRig";

const READS = {
	[PASSATA]: { code: PASSATA, each: 1 },
	[CASE]: { code: PASSATA, each: 12 },
	[CRACKERS]: { code: CRACKERS, each: 1 },
	"8710000999885": { code: "8710000999885", each: 1, waits: true },
	"5901111222335": { refused: true },
};

/** A ledger of reads. The lines are whatever the counted reads add up to. */
class Model {
	reads = [];
	undoable = [];
	onScreen = null;
	typed = {};

	apply(confirmed) {
		const read = this.onScreen;
		if (read && (read.counted || confirmed)) Object.assign(read, this.typed, { counted: true });
	}

	close(confirmed = false) {
		this.apply(confirmed);
		if (this.onScreen) [this.onScreen, this.typed] = [null, {}];
	}

	scan(text) {
		this.close();
		const { refused, waits, ...read } = { qty: 1, lot: "", ...READS[text], ...this.typed };
		read.counted = !refused && !waits;
		this.reads.push(read);
		this.undoable.push(read);
		if (refused) this.typed = {};
		else this.onScreen = read;
	}

	undo() {
		const read = this.undoable.pop();
		if (read && !read.frozen) this.reads = this.reads.filter((each) => each !== read);
		if (read && this.onScreen) [this.onScreen, this.typed] = [null, {}];
	}

	/** Summary gives a line another quantity, or (null) deletes it. Its reads can't be undone any more. */
	rewrite({ code, lot }, qty) {
		const own = this.reads.filter(
			(read) => read.counted && read.code === code && read.lot === (lot ?? ""),
		);
		own.forEach((read) => (read.frozen = true));
		this.reads = this.reads.filter((read) => !own.includes(read));
		if (qty !== null) this.reads.push({ code, lot: lot ?? "", qty, each: 1, counted: true });
	}

	kill() {
		[this.onScreen, this.typed, this.undoable] = [null, {}, []];
	}

	expected() {
		const lines = {};
		for (const { code, lot, qty, each, counted } of this.reads) {
			if (counted) lines[`${code} ${lot}`] = (lines[`${code} ${lot}`] ?? 0) + qty * each;
		}
		return { lines, notCounted: this.reads.filter(({ counted }) => !counted).length };
	}
}

const step = fc.oneof(
	{ weight: 6, arbitrary: fc.tuple(fc.constant("scan"), fc.constantFrom(...Object.keys(READS))) },
	{ weight: 2, arbitrary: fc.tuple(fc.constant("qty"), fc.nat(9)) },
	{ weight: 2, arbitrary: fc.tuple(fc.constant("lot"), fc.constantFrom("", "K1", "K2")) },
	{ weight: 4, arbitrary: fc.tuple(fc.constantFrom("save", "undo", "undo", "background", "kill")) },
	{ weight: 1, arbitrary: fc.tuple(fc.constant("summary"), fc.nat(), fc.option(fc.nat(9))) },
);

test("reads, edits, undos, deletions and kills agree with a ledger of reads", async () => {
	const property = fc.asyncProperty(
		fc.array(step, { maxLength: 40, size: "max" }),
		async (steps) => {
			const rig = await captureRig();
			const model = new Model();
			// Nothing is awaited but a kill and Summary, so the steps pile up as a scanner's would.
			let last;
			const actions = {
				scan: (text) => (model.scan(text), (last = rig.scan(text))),
				qty: (qty) => ((model.typed.qty = qty), rig.type({ qty: String(qty) })),
				lot: (lot) => ((model.typed.lot = lot), rig.type({ lot })),
				save: () => (model.close(true), (last = rig.flow.saveLine())),
				undo: () => (model.undo(), (last = rig.flow.undo())),
				background: () => (model.apply(false), (last = rig.flow.pause())),
			};
			for (const [name, first, second] of [...steps, ["kill"]]) {
				if (name === "kill") {
					await last;
					await rig.launch();
					model.kill();
				} else if (name === "summary") {
					await rig.flow.leave();
					model.close();
					const line = rig.sheet.lines()[first % rig.sheet.lineCount];
					if (!line) continue;
					await rig.sheet.commit([
						second === null
							? { kind: "dropLine", seq: line.seq }
							: { kind: "line", line: { ...line, qty: second * 1000 } },
					]);
					model.rewrite(line, second);
				} else {
					actions[name](first);
					continue;
				}
				const lines = rig.sheet
					.lines()
					.map(({ code, lot, qty }) => [`${code} ${lot ?? ""}`, qty / 1000]);
				expect({ lines: Object.fromEntries(lines), notCounted: rig.sheet.missCount }).toEqual(
					model.expected(),
				);
				expect(lines).toHaveLength(Object.keys(model.expected().lines).length);
			}
		},
	);
	await fc.assert(property, { seed: 4, numRuns: 600 });
});

test("after a kill at any write, exactly the reads that sounded as saved are in the lines", async () => {
	const codes = [PASSATA, CRACKERS, "8710000999885", PASSATA, "5901111222335", CRACKERS];
	for (let write = 0; write < 10; write++) {
		const rig = await captureRig();
		rig.faults.killAt = rig.faults.operations + write;
		await rig.scan(...codes);
		const sounded = rig.signals.filter((signal) => signal === "saved").length;
		await rig.launch();
		expect(rig.sheet.totals().pieces / 1000).toBe(sounded);
	}
});

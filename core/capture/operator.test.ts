import * as fc from "fast-check";
import { csvOf } from "@/contract/csv";
import { captureRig, CASE, CRACKERS, PASSATA } from "@/testing/captureRig";
import { rowsOf } from "@/testing/demoServer";
import { IDLE_MS } from "./flow";

jest.useFakeTimers();

const [UNKNOWN, INVALID] = ["8710000999885", "5901111222335"];
const ITEM_OF = {
	[PASSATA]: PASSATA,
	[CASE]: PASSATA,
	[CRACKERS]: CRACKERS,
	[UNKNOWN]: UNKNOWN,
	59: "59",
};
const CODE_OF = { Passata: PASSATA, Crackers: CRACKERS, [UNKNOWN]: UNKNOWN, 59: "59" };
const NEXT = "Next item";

const exported = (rig) => rowsOf(Buffer.from(csvOf(rig.stored.lines())).toString());
const sum = (rows) => Math.round(rows.reduce((total, { qty }) => total + qty * 1000, 0)) / 1000;
const ofItem = (rows, code) => rows.filter((row) => row.code === code);

/** The quantity that the screen says is for the next read: that of "Next item", or one that ends in ×. */
function numberForNext({ title, texts, errors }, code) {
	const isForNext =
		title === NEXT ? code.startsWith(texts.code) : texts.qty.endsWith("×") && !errors.qty;
	return isForNext
		? texts.qty
				.replace(",", ".")
				.split("×")
				.filter(Boolean)
				.reduce((product, factor) => product * factor, 1)
		: 1;
}

/**
 * Someone who knows only what the screen shows and what they did. Each lot and note that they type is
 * unique, and they remember whose name stood on the card then.
 */
class Operator {
	/** For each text, the items that it may be in. */
	owners = new Map();
	/** Typed or scanned for no item yet. The first that the card names with one becomes its owner. */
	unclaimed = new Set();
	typedAhead = new Set();
	/** The rows before each action since the screen opened. */
	past = [];
	typedCount = 0;

	constructor(rig) {
		this.rig = rig;
	}

	get screen() {
		return this.rig.view();
	}

	get named() {
		return CODE_OF[this.screen.title];
	}

	newText(owner) {
		const text = `T${++this.typedCount}T`;
		this.owners.set(text, owner ? [owner] : []);
		if (!owner) [this.unclaimed, this.typedAhead].forEach((set) => set.add(text));
		return text;
	}

	/** Does one thing, and gives the items whose rows it may change besides the one that the card named. */
	async act([action, value, second]) {
		const { rig, screen } = this;
		const { flow, stored } = rig;
		const pick = (list) => list[value % list.length];
		switch (action) {
			case "scan":
				await rig.scan(value);
				return [ITEM_OF[value]];
			case "label":
				await rig.scan(`(10)${this.newText(null)}`);
				return [];
			case "code":
				rig.type({ code: value });
				return [];
			case "lot":
			case "note":
				rig.type({ [action]: this.newText(this.named) });
				return [];
			case "field":
				rig.type({ [value]: second });
				return [];
			case "pad":
				await rig.send("focus", { name: "qty" });
				await rig.pad(value);
				return [];
			case "save":
			case "enter":
				await (action === "save" ? rig.save() : flow.enter(screen.texts.code ? "code" : "qty"));
				return [ITEM_OF[screen.texts.code]];
			case "answer": {
				const choice = pick(
					[...(screen.question?.choices ?? []), screen.itemView?.lastLot].filter(Boolean),
				);
				if (choice) await rig.choose(choice.label);
				return [];
			}
			case "recount":
				if (screen.itemView?.line) await flow.recall(screen.itemView.line.seq, "recount");
				return [];
			case "recall":
				if (screen.latest.length > 0) await flow.recall(pick(screen.latest).seq, "recall");
				return [];
			case "putBack":
			case "dismiss": {
				const entry = pick(stored.entries().filter(({ isOnCard }) => !isOnCard));
				if (entry)
					await (action === "putBack"
						? flow.putBack(entry.id)
						: rig.send("dismiss", { ids: [entry.id] }));
				return [this.named];
			}
			case "summary":
				return this.editInSummary(value, second);
			case "pause":
				await rig.wait(2000);
				return [];
			default:
				await rig[action]();
				return [];
		}
	}

	async editInSummary(index, qty) {
		const { rig } = this;
		await rig.leave();
		const line = rig.stored.lines()[index % rig.stored.lineCount];
		if (!line) return [];
		const before = exported(rig);
		await rig.flow.recall(line.seq, "edit");
		rig.type({ qty: String(qty ?? 77) });
		await (qty === null ? rig.send("delete", { seq: line.seq }) : rig.save());
		const edited = before.flatMap((row) =>
			row.seq !== `${line.seq}` ? row : qty === null ? [] : { ...row, qty: `${qty}.000` },
		);
		expect(exported(rig)).toEqual(edited);
		return [line.code];
	}

	watchCard(action, earlier) {
		const { texts, cardKind } = this.screen;
		const shown = ({ lot, note }) => `${lot} ${note}`.match(/T\d+T/g) ?? [];
		// Only these two bring back what was typed ahead once it has gone with a read.
		if (action === "undo" || action === "putBack") {
			for (const text of this.typedAhead)
				if (this.screen.typedAhead?.includes(text)) this.unclaimed.add(text);
		}
		// Save line with a typed code clears the card at once, so the code is the name that it gave.
		const isSavedCode =
			action === "save" && earlier.texts.code && cardKind === "next" && !this.screen.typedAhead;
		const [name, fields] = isSavedCode
			? [ITEM_OF[earlier.texts.code], earlier.texts]
			: [this.named, texts];
		for (const text of name ? shown(fields) : []) {
			if (this.unclaimed.delete(text) || (action === "putBack" && this.typedAhead.has(text)))
				this.owners.get(text).push(name);
		}
	}

	checkScreen(rows) {
		const { itemView, latest, lineCount } = this.screen;
		const rowOf = ({ seq }) => rows.find((row) => row.seq === `${seq}`);
		expect(lineCount).toBe(rows.length);
		for (const line of latest)
			expect(rowOf(line)).toMatchObject({ code: line.code, qty: (line.qty / 1000).toFixed(3) });
		if (!itemView?.line) return;
		const { before, added, total, itemTotal } = itemView.tally;
		expect([rowOf(itemView.line).code, Number(rowOf(itemView.line).qty)]).toEqual([
			this.named,
			Number(total),
		]);
		expect(Number(itemTotal ?? total)).toBe(sum(ofItem(rows, this.named)));
		if (added) expect(Number(before) + Number(/[\d.]+$/.exec(added))).toBeCloseTo(Number(total), 6);
	}

	checkOwners(rows) {
		for (const { code, lot, note } of rows) {
			for (const text of `${lot} ${note}`.match(/T\d+T/g) ?? [])
				expect(this.owners.get(text)).toContain(code);
		}
	}
}

const one = (weight, ...parts) => ({
	weight,
	arbitrary: fc.tuple(
		...parts.map((part) => (Array.isArray(part) ? fc.constantFrom(...part) : part)),
	),
});
const steps = fc.array(
	fc.oneof(
		one(12, ["scan"], [...Object.keys(ITEM_OF), INVALID]),
		one(3, ["code"], [PASSATA, CRACKERS, UNKNOWN, "59"]),
		one(9, ["pad"], ["2", "5", "12", "3×", "×", "⌫", "1.200", "."]),
		one(5, ["lot", "note", "label"]),
		one(1, ["field"], ["qty"], ["7", "", "x", "1,200"]),
		one(1, ["field"], ["expiry"], ["310327", "31.2.27", ""]),
		one(9, ["save", "save", "enter", "undo", "undo", "recount", "pause"]),
		one(6, ["answer", "answer", "recall", "putBack", "dismiss"], fc.nat(5)),
		one(3, ["leave", "launch"]),
		one(1, ["summary"], fc.nat(5), fc.option(fc.nat(9))),
	),
	{ maxLength: 40, size: "max" },
);

/** Whatever the operator does, the screen says what Send would export, and typing reaches only the item named. */
async function work(script) {
	const rig = await captureRig();
	const operator = new Operator(rig);
	for (const step of script) {
		const [action] = step;
		const [earlier, named, seen] = [exported(rig), operator.named, operator.screen];
		const { uncounted } = rig.stored.entryCounts;
		rig.signals.length = 0;
		const touched = [named, ...(await operator.act(step))];
		await rig.wait(IDLE_MS);
		const rows = exported(rig);
		operator.watchCard(action, seen);
		operator.checkScreen(rows);
		operator.checkOwners(rows);
		if (action === "undo") {
			if (seen.undo) expect(operator.past).toContainEqual(rows);
			else expect(rows).toEqual(earlier);
		} else {
			const untouched = (all) => all.filter(({ code }) => !touched.includes(code));
			expect(untouched(rows)).toEqual(untouched(earlier));
		}
		if (["launch", "leave", "pause", "recall", "recount", "dismiss"].includes(action))
			expect(rows).toEqual(earlier);
		if (action === "scan") {
			const isCounted = operator.screen.cardKind === "counted";
			const added = Math.round((sum(rows) - sum(earlier)) * 1000) / 1000;
			expect(rig.signals.at(-1) === "saved").toBe(isCounted);
			if (isCounted)
				expect(added).toBeCloseTo(numberForNext(seen, step[1]) * (step[1] === CASE ? 12 : 1), 1);
			else expect([rows, rig.stored.entryCounts.uncounted > uncounted]).toEqual([earlier, true]);
		}
		operator.past.push(earlier);
	}
	return { rig, operator };
}

test("the screen says what Send would export, and nothing typed reaches another item", async () => {
	await fc.assert(
		fc.asyncProperty(steps, async (script) => void (await work(script))),
		{ seed: 9, numRuns: 300 },
	);
});

test("Undo, pressed until it has nothing left, leads back to the screen's opening", async () => {
	const property = fc.asyncProperty(steps, async (script) => {
		const { rig } = await work(script.filter(([action]) => action !== "launch"));
		while (rig.view().undo) await rig.undo();
		expect([rig.lines(), rig.entries(), rig.view().typedAhead, rig.view().title]).toEqual([
			[],
			[],
			null,
			NEXT,
		]);
	});
	await fc.assert(property, { seed: 10, numRuns: 100 });
});

test("steps that pile up behind slow storage give the same file as steps that wait", async () => {
	const blind = {
		scan: (rig, code) => rig.scan(code),
		code: (rig, code) => rig.type({ code }),
		pad: (rig, keys) => rig.pad(keys),
		field: (rig, name, text) => rig.type({ [name]: text }),
		save: (rig) => rig.save(),
		undo: (rig) => rig.undo(),
		leave: (rig) => rig.leave(),
	};
	const property = fc.asyncProperty(steps, async (script) => {
		const [hurried, patient] = [await captureRig(), await captureRig()];
		for (const [action, ...values] of [...script, ["leave"]]) {
			void blind[action]?.(patient, ...values);
			await patient.wait();
		}
		for (const [action, ...values] of [...script, ["leave"]])
			void blind[action]?.(hurried, ...values);
		await hurried.wait();
		expect([hurried.lines(), hurried.entries()]).toEqual([patient.lines(), patient.entries()]);
	});
	await fc.assert(property, { seed: 11, numRuns: 100 });
});

import type { Item } from "@/core/catalogue/item";
import type { RawRead } from "@/core/codes/rawRead";
import { messageOf } from "@/core/errors";
import { createSerial } from "@/core/serial";
import type { SessionLines } from "@/core/sessions/sessionLines";
import { pickBurst } from "./burst";
import { type Edit, type InputName, isCardInput } from "./inputs";
import { InputTexts } from "./inputTexts";
import type { BurstCandidates } from "./keyStream";
import { type LookupPorts, Lookups } from "./lookups";
import type { CaptureEvent, ReadEvent } from "./machine/events";
import {
	type CaptureRules,
	type CaptureState,
	openingState,
	type RecalledLine,
	type Signal,
} from "./machine/state";
import { step } from "./machine/step";
import type { SessionContext } from "./machine/turn";
import { textIn } from "./machine/typing";
import { namesCatalogueItem, type Resolution } from "./resolve";
import { resolvePick } from "./searchPick";
import { type CaptureView, viewOf } from "./view/view";

/** Typing is stored this long after its last key, by when a scanner would have sent its Enter. */
export const IDLE_MS = 700;

export type FlowView = CaptureView & { texts: Record<InputName, string> };

export interface FlowPorts extends LookupPorts {
	lines: SessionLines;
	rules(): CaptureRules;
	signal(signal: Signal): void;
	onChange(): void;
}

/**
 * One session's capture. Reads, edits and presses join one queue. Each is given what the catalogue
 * says of it, and becomes a step, whose changes are stored before anything is shown or sounded.
 */
export class CaptureFlow {
	private state: CaptureState;
	private readonly inputs: InputTexts;
	private readonly inTurn = createSerial();
	private readonly lookups: Lookups;
	private idleTimer: ReturnType<typeof setTimeout> | undefined;

	constructor(
		private readonly ports: FlowPorts,
		reference = "",
	) {
		this.lookups = new Lookups(ports);
		this.inputs = new InputTexts(reference);
		this.state = openingState(ports.lines.nextItem);
	}

	view(): FlowView {
		const view = viewOf(this.state, this.context(null));
		return { ...view, texts: this.inputs.shown(view.texts) };
	}

	/** For an event that needs nothing from the catalogue. */
	send(event: CaptureEvent): Promise<void> {
		return this.run(() => this.apply(event));
	}

	read(raw: RawRead): Promise<void> {
		return this.run(async () =>
			this.apply({ kind: "read", raw, resolution: await this.lookups.resolve(raw) }),
		);
	}

	pick(item: Item, query: string): Promise<void> {
		return this.run(async () => {
			const asRead = await this.lookups.resolve({ text: query, source: "manual" });
			const { text, resolution } = resolvePick(item, query, asRead);
			await this.apply({ kind: "read", raw: { text, source: "manual" }, resolution });
		});
	}

	refuse(text: string, why: string): Promise<void> {
		const resolution: Resolution = { kind: "refused", code: text, why };
		return this.send({ kind: "read", raw: { text, source: "scanner" }, resolution });
	}

	/** Whether a camera read may count after one frame. */
	async isCatalogueCode(raw: RawRead): Promise<boolean> {
		const resolution = await this.lookups.resolve(raw);
		return namesCatalogueItem(resolution) && !resolution.scale && !resolution.gs1;
	}

	edit(name: InputName, text: string): Edit {
		const [edit, at] = [{ name, text }, this.ports.clock()];
		this.inputs.queue(edit);
		this.ports.onChange();
		void this.run(async () => {
			if (name === "qty") await this.lookups.checkQuantity(text);
			if (isCardInput(name))
				await this.apply({ kind: "edit", edit: edit as Edit & { name: typeof name }, at });
			this.inputs.land(edit);
		});
		return edit;
	}

	pressKey(key: string): Promise<void> {
		const at = this.ports.clock();
		return this.run(async () => {
			await this.lookups.checkQuantity(this.textIn("qty") + key);
			await this.apply({ kind: "padKey", key, at });
		});
	}

	/**
	 * An Enter or Tab, in an input or (null) in the hidden one, and the keys that led up to it.
	 * A scan is a read, unless `onScan` takes it.
	 */
	enter(
		name: InputName | null,
		candidates: BurstCandidates | null,
		onScan?: (scanned: Resolution) => void,
	): Promise<void> {
		return this.run(async () => {
			const scan = (text: string): Promise<Resolution> =>
				this.lookups.resolve({ text, source: "scanner" });
			const burst = candidates && (await pickBurst(candidates, scan));
			const isTypedCode =
				!burst || (burst.text === this.textIn("code") && burst.resolution.kind !== "details");
			if (name === "code" && isTypedCode) return this.submit("enter");
			if (!burst) return isCardInput(name) ? this.apply({ kind: "enter" }) : undefined;

			const { text, resolution } = burst;
			const isPlainText = resolution.kind !== "details" && resolution.isPlainText;
			if (name === "reference" && isPlainText) return;
			this.inputs.takeBack(burst.edits);
			const edits = burst.edits.filter((edit) => isCardInput(edit.name));
			const followsTakeBack = edits.length > 0;
			if (followsTakeBack) await this.apply({ kind: "takeBack", edits });
			if (name === "lot" && isPlainText)
				await this.apply({ kind: "scannedLot", lot: resolution.code });
			else if (onScan) onScan(resolution);
			else
				await this.apply({
					kind: "read",
					raw: { text, source: "scanner" },
					resolution,
					followsTakeBack,
				});
		});
	}

	saveLine(): Promise<void> {
		return this.run(() => this.submit("saveLine"));
	}

	recall(seq: number, purpose: RecalledLine["purpose"]): Promise<void> {
		return this.run(async () =>
			this.apply({ kind: "recall", seq, purpose, item: await this.itemOfLine(seq) }),
		);
	}

	putBack(id: number): Promise<void> {
		return this.run(async () => {
			const entry = this.ports.lines.entry(id);
			if (!entry) return;
			await this.lookups.checkQuantity(entry.typed.texts.qty ?? "");
			const resolution = entry.read && (await this.lookups.resolve(entry.read));
			const item = entry.kind === "unapplied" ? await this.itemOfLine(entry.seq) : null;
			await this.apply({ kind: "putBack", id, resolution, item });
		});
	}

	/** With a typed code, both keys read it. */
	private async submit(key: NonNullable<ReadEvent["submittedBy"]>): Promise<void> {
		const raw: RawRead = { text: this.textIn("code"), source: "manual" };
		if (raw.text.trim() === "") return this.apply({ kind: key });
		await this.apply({
			kind: "read",
			raw,
			resolution: await this.lookups.resolve(raw),
			submittedBy: key,
		});
	}

	private textIn(name: "qty" | "code"): string {
		return textIn(this.state, name, this.ports.rules().type);
	}

	private itemOfLine(seq: number | null): Promise<Item | null> {
		return this.lookups.item(seq === null ? undefined : this.ports.lines.index.get(seq)?.code);
	}

	private context(failure: string | null): SessionContext {
		const { lines, rules, clock } = this.ports;
		return {
			lines,
			rules: rules(),
			now: clock(),
			itemWithCode: this.lookups.itemWithCode,
			failure,
		};
	}

	private async apply(event: CaptureEvent): Promise<void> {
		const { lines, signal } = this.ports;
		let outcome = step(this.state, event, this.context(null));
		try {
			if (outcome.changes.length > 0) await lines.commit(outcome.changes);
		} catch (error) {
			outcome = step(this.state, event, this.context(`Not saved: ${messageOf(error)}`));
			lines.defer(outcome.changes);
		}
		this.state = outcome.state;
		for (const kind of outcome.signals) signal(kind);
		if (event.kind !== "edit" && event.kind !== "padKey") return;
		clearTimeout(this.idleTimer);
		this.idleTimer = setTimeout(() => void this.send({ kind: "idle" }), IDLE_MS);
	}

	private run(job: () => Promise<void>): Promise<void> {
		return this.inTurn(async () => {
			try {
				await job();
			} catch (error) {
				// The operator may be scanning, and not looking.
				this.state = { ...this.state, problem: `Not saved: ${messageOf(error)}` };
				this.ports.signal("problem");
			}
			this.ports.onChange();
		});
	}
}

import type { Item } from "@/contract/item";
import { messageOf, withCause } from "@/contract/wording";
import { LAYOUT_NAMES } from "@/core/codes/keyboardLayouts";
import type { RawRead } from "@/core/codes/rawRead";
import { createSerial } from "@/core/serial";
import type { SessionLines } from "@/core/sessions/sessionLines";
import { type CardInput, type Edit, type InputName, isCardInput } from "./inputs";
import { InputTexts } from "./inputTexts";
import { CardKeys } from "./keys/cardKeys";
import type { Key, KeyRun } from "./keys/key";
import { Lookups } from "./lookups";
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
import { namesCatalogueItem, type Resolution } from "./resolution";
import type { ReadingPorts } from "./resolve";
import { resolvePick } from "./searchPick";
import { type CaptureView, viewOf } from "./view/view";

/** Typing is stored this long after its last key, by when a scanner would have sent its Enter. */
export const IDLE_MS = 700;

const TYPING = new Set<CaptureEvent["kind"]>(["edit", "padKey", "keypadKey"]);
/** These ready a session for Send, so a full device must not refuse them. */
const REMOVALS = new Set<CaptureEvent["kind"]>(["delete", "dismiss"]);

const notSaved = (error: unknown): string => withCause("Not saved", messageOf(error));

export type FlowView = CaptureView & { texts: Record<InputName, string> };

export interface FlowPorts extends Omit<ReadingPorts, "layout"> {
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
	private readonly keys: CardKeys;
	private idleTimer: ReturnType<typeof setTimeout> | undefined;

	constructor(
		private readonly ports: FlowPorts,
		reference = "",
	) {
		this.lookups = new Lookups({
			...ports,
			layout: () => LAYOUT_NAMES.find((name) => ports.lines.hasAccepted(name)),
		});
		this.inputs = new InputTexts(reference);
		this.state = openingState(ports.lines.nextItem);
		this.keys = new CardKeys({
			...ports,
			lookups: this.lookups,
			inputs: this.inputs,
			state: () => this.state,
			apply: (event) => this.apply(event),
			enterIn: (name) => this.enterIn(name),
		});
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

	/** Whether a camera read may count after one frame. */
	async isCatalogueCode(raw: RawRead): Promise<boolean> {
		const resolution = await this.lookups.resolve(raw);
		return (
			namesCatalogueItem(resolution) && !(resolution.scale ?? resolution.gs1 ?? resolution.likely)
		);
	}

	edit(name: InputName, text: string): Edit {
		const [edit, at] = [{ name, text }, this.ports.clock()];
		this.inputs.queue(edit);
		this.ports.onChange();
		void this.run(async () => {
			if (name === "qty") await this.lookups.checkQuantity(text);
			if (isCardInput(name))
				await this.apply({ kind: "edit", edit: edit as Edit & { name: typeof name }, at });
			this.inputs.applyEdit(edit);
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

	/** An Enter or Tab, and the keys that led up to it. Tells whether they were more than a field's own. */
	async endRun(run: KeyRun, onScan?: (scanned: Resolution) => void): Promise<boolean> {
		let wasScan = false;
		await this.run(async () => void (wasScan = await this.keys.endRun(run, onScan)));
		return wasScan;
	}

	/** A person's Enter in this input. */
	enter(name: CardInput): Promise<void> {
		return this.run(() => this.enterIn(name));
	}

	pressKeypad(keys: readonly Key[]): Promise<void> {
		return this.run(() => this.keys.typeKeypad(keys));
	}

	/** For a scan that no Enter or Tab followed. */
	abandonRun(keys: readonly Key[]): Promise<void> {
		return this.run(() => this.keys.abandonRun(keys));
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

	private enterIn(name: CardInput): Promise<void> {
		return name === "code" ? this.submit("enter") : this.apply({ kind: "enter" });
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
			const write = REMOVALS.has(event.kind) ? "insist" : "set";
			if (outcome.changes.length > 0) await lines.commit(outcome.changes, write);
		} catch (error) {
			outcome = step(this.state, event, this.context(notSaved(error)));
			lines.defer(outcome.changes);
		}
		this.state = outcome.state;
		for (const kind of outcome.signals) signal(kind);
		if (!TYPING.has(event.kind)) return;
		clearTimeout(this.idleTimer);
		this.idleTimer = setTimeout(() => void this.send({ kind: "idle" }), IDLE_MS);
	}

	private run(job: () => Promise<void>): Promise<void> {
		return this.inTurn(async () => {
			try {
				await job();
			} catch (error) {
				// The operator may be scanning, and not looking.
				this.state = { ...this.state, problem: notSaved(error) };
				this.ports.signal("problem");
			}
			this.ports.onChange();
		});
	}
}

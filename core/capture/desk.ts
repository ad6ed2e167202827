import type { CaptureType } from "@/core/account/settings";
import type { Gs1Label } from "@/core/codes/gs1/label";
import type { Source } from "@/core/codes/rawRead";
import { messageOf } from "@/core/errors";
import { truncate } from "@/core/format";
import type { Clock } from "@/core/ports";
import { ActiveRead } from "./activeRead";
import { formatDoubt } from "./assess";
import { Draft, type Edit, type InputTexts, NO_TEXTS } from "./draft";
import { type FieldRules, type FieldTexts, firstError, parseFields } from "./fields";
import { History, type Trace } from "./history";
import { place } from "./placement";
import type { ItemResolution, ReadingRules } from "./resolve";
import type { Sheet } from "./sheet";
import { type CaptureView, type Card, cardOf, NO_MESSAGES, qtyHintOf, type Signal } from "./view";

export interface CaptureRules extends ReadingRules {
	type: CaptureType;
	monthFirst: boolean;
	/** Why nothing may be captured just now. */
	blocked: string | null;
}

export interface DeskPorts {
	sheet: Sheet;
	rules(): CaptureRules;
	clock: Clock;
	signal(signal: Signal): void;
}

/** The outcome of an attempt to store the read on screen: why all or part of it was left out. */
interface Outcome {
	stored: boolean;
	leftOut?: string;
}

/** The read on screen, its fields and its messages. Its methods must not overlap. */
export class Desk {
	readonly draft = new Draft();
	private messages = NO_MESSAGES;
	private active: ActiveRead | null = null;
	private lastCard: Card | null = null;
	/** The texts with which the read on screen was last stored whole. Most reads are never edited. */
	private storedTexts: InputTexts | null = null;
	private readonly history: History;

	constructor(private readonly ports: DeskPorts) {
		this.history = new History(ports.sheet);
	}

	view(): CaptureView {
		return {
			...this.messages,
			card: this.active ? this.cardWithTyping(this.active) : this.lastCard,
			texts: this.draft.shown(),
			qtyHint: qtyHintOf(this.active),
			canUndo: !this.history.isEmpty,
		};
	}

	/** All but those that are still true of the read on screen. */
	clearMessages(): void {
		const { waiting, errors } = this.active ? this.messages : NO_MESSAGES;
		this.messages = { ...NO_MESSAGES, waiting, errors };
	}

	land(edit: Edit): void {
		this.draft.land(edit);
		const others = Object.entries(this.messages.errors).filter(([name]) => name !== edit.name);
		this.messages = { ...this.messages, errors: Object.fromEntries(others) };
	}

	async take(resolution: ItemResolution, source: Source): Promise<void> {
		await this.close();
		const read = new ActiveRead(resolution, source, this.ports.clock(), this.type);
		const typed = this.draft.texts;
		read.compareWithTyped(parseFields(typed, this.fieldRules).values);
		const labelled = this.labelTexts(resolution.gs1);
		this.draft.set({
			lot: typed.lot.trim() || labelled.lot || "",
			expiry: typed.expiry.trim() || labelled.expiry || "",
		});
		this.history.add((this.active = read));
		await this.storeAndSignal();
	}

	async refuse(code: string, why: string): Promise<void> {
		await this.close();
		const { qty } = this.draft.texts;
		const what = (qty ? `${truncate(qty, 12)} × ` : "") + truncate(code, 60);
		this.draft.set(NO_TEXTS);
		this.lastCard = null;
		const trace: Trace = { what, placement: null, missId: null };
		this.history.add(trace);
		await this.history.listAsMiss(trace, why, false);
		this.complain(`${why} (${what})`);
	}

	/** A second label fills the read on screen, or else the fields for the next one. */
	async fill(code: string, gs1: Gs1Label): Promise<void> {
		const read = this.active;
		const texts = this.labelTexts(gs1);
		const hasQuantity = (gs1.count ?? gs1.weight) !== undefined;
		if (gs1.runsOn) return this.refuse(code, "The label's fields seem to have run together");
		if (hasQuantity ? !read : Object.keys(texts).length === 0)
			return this.refuse(code, "The label names no item");
		if (read && hasQuantity) {
			const { count = read.resolution.gs1?.count, weight = read.resolution.gs1?.weight } = gs1;
			const merged = { runsOn: false, ...read.resolution.gs1, count, weight };
			read.reassess({ ...read.resolution, gs1: merged }, read.match, this.type);
		}
		await this.fillFields(texts);
	}

	async fillFields(texts: Partial<FieldTexts>): Promise<void> {
		this.draft.set(texts);
		if (this.active) return this.storeAndSignal();
		this.messages = { ...this.messages, waiting: "Now scan the item." };
		this.ports.signal("waiting");
	}

	async choose(code: string): Promise<void> {
		const read = this.active;
		const match = read?.resolution.matches.find(({ item }) => item.code === code);
		if (!read || !match || read.match) return;
		read.reassess(read.resolution, match, this.type);
		read.compareWithTyped(parseFields(this.draft.texts, this.fieldRules).values);
		await this.storeAndSignal();
	}

	async saveLine(): Promise<void> {
		if (!this.active)
			return this.remark(this.lastCard?.lineTotal ? "Already saved." : "Scan an item first.");
		const { leftOut } = await this.store(true);
		if (leftOut)
			return this.complain(
				this.messages.waiting || firstError(this.messages.errors) ? null : leftOut,
			);
		this.putAway();
		this.ports.signal("saved");
	}

	/** Stores what was typed, and keeps the read on screen. */
	async apply(): Promise<void> {
		const read = this.active;
		if (!read) return;
		const { stored, leftOut } = await this.store(false);
		if (leftOut && read.placement) {
			await this.history.listAsMiss(read, leftOut, true);
			this.complain(firstError(this.messages.errors) ? null : leftOut);
		} else if (stored) this.ports.signal("saved");
	}

	/** Stores what was typed and takes the read off the screen. What can't be stored is listed. */
	async close(): Promise<void> {
		const read = this.active;
		if (!read) return;
		const leftOut = this.isUntouched ? undefined : (await this.store(false)).leftOut;
		this.putAway();
		this.messages = NO_MESSAGES;
		if (!leftOut) return;
		await this.history.listAsMiss(read, leftOut, false);
		this.complain(read.placement ? `${read.what}: ${leftOut}` : `Not counted: ${read.what}`);
	}

	/** Moves the typed quantity from the read on screen to the next one. */
	async times(): Promise<void> {
		const { qty } = this.draft.texts;
		const error =
			qty === ""
				? "Type the quantity, then ×"
				: parseFields({ ...NO_TEXTS, qty }, this.fieldRules).errors.qty;
		if (error) return this.complain(error);
		this.draft.set({ qty: "" });
		await this.close();
		this.draft.set({ qty });
		this.remark(`${qty} × the next read`);
	}

	async undo(): Promise<void> {
		if (this.history.isEmpty) return this.remark("Nothing to undo.");
		const { isUndone, words } = await this.history.undo();
		if (!isUndone) return this.complain(words);
		if (this.active) this.putAway();
		this.lastCard = null;
		this.messages = { ...NO_MESSAGES, remark: words };
	}

	/** Sounds the problem, and adds `text` to any that this action has already met. */
	complain(text: string | null): void {
		const problem = [this.messages.problem, text].filter(Boolean).join("\n") || null;
		this.messages = { ...this.messages, problem };
		this.ports.signal("problem");
	}

	private get isUntouched(): boolean {
		return this.draft.texts === this.storedTexts;
	}

	private cardWithTyping(read: ActiveRead): Card {
		if (this.isUntouched) return cardOf(read);
		const { values } = read.judge(this.draft.texts, this.fieldRules, false);
		if (!read.placement || read.isStoredAs(values)) return cardOf(read);
		return cardOf(read, {
			values,
			placement: place(this.ports.sheet, read.share(values), this.type, read.placement),
		});
	}

	private remark(remark: string): void {
		this.messages = { ...this.messages, remark };
	}

	private async storeAndSignal(): Promise<void> {
		const read = this.active!;
		const { leftOut } = await this.store(false);
		if (!leftOut) return this.ports.signal("saved");
		await this.history.listAsMiss(read, leftOut, true);
		if (this.messages.waiting) this.ports.signal("waiting");
		else this.complain(firstError(this.messages.errors) ? null : leftOut);
	}

	private async store(confirmed: boolean): Promise<Outcome> {
		const read = this.active!;
		const { type, blocked } = this.ports.rules();
		const { values, errors, doubt } = read.judge(this.draft.texts, this.fieldRules, confirmed);
		const error = firstError(errors);
		this.messages = { ...this.messages, errors, waiting: doubt ? formatDoubt(doubt) : null };
		if (doubt) return { stored: false, leftOut: doubt.why };
		if (!read.placement && (blocked ?? error)) return { stored: false, leftOut: blocked ?? error };

		const leftOut = error && `A change was not applied. ${error}`;
		const isSame = read.isStoredAs(values);
		if (error ? confirmed || isSame : isSame && read.missId === null)
			return { stored: false, leftOut };
		try {
			const placement = place(this.ports.sheet, read.share(values), type, read.placement);
			await this.history.count(read, placement);
			read.storedAs(values);
		} catch (failure) {
			return { stored: false, leftOut: `Not saved: ${messageOf(failure)}` };
		}
		if (!errors.qty) this.draft.set({ qty: "" });
		if (!error) this.storedTexts = this.draft.texts;
		return { stored: true, leftOut };
	}

	private putAway(): void {
		this.lastCard = this.active!.placement && cardOf(this.active!);
		this.active = null;
		this.draft.set(NO_TEXTS);
	}

	private labelTexts({ lot, expiry }: Partial<Gs1Label> = {}): Partial<FieldTexts> {
		const { fields } = this.type;
		return { ...(fields.lot && lot && { lot }), ...(fields.expiry && expiry && { expiry }) };
	}

	private get type(): CaptureType {
		return this.ports.rules().type;
	}

	private get fieldRules(): FieldRules {
		return { typeId: this.type.id, monthFirst: this.ports.rules().monthFirst };
	}
}

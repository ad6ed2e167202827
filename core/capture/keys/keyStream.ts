import { type Edit, ERASE_KEY, type InputName } from "@/core/capture/inputs";
import type { Key, KeyRun } from "./key";
import { sortLooseKeys } from "./looseKeys";
import { PAUSE_MS } from "./timing";

const UNFINISHED_AFTER_MS = 2000;
/** Someone who copies a code by hand looks back at the label, but not for this long. */
const FORGET_AFTER_MS = 10_000;

export interface KeyListener {
	onEnd(run: KeyRun): void;
	/** A scan that no Enter or Tab followed. */
	onUnfinished(keys: readonly Key[]): void;
	/** A number that is being typed with no field tapped. It may yet turn out to start a scan. */
	onKeypad?(keys: readonly Key[]): void;
}

/** The keys typed into any input of a screen, so that a scanner's read is whole wherever it lands. */
export class KeyStream {
	private keys: Key[] = [];
	private timer: ReturnType<typeof setTimeout> | undefined;

	constructor(private listener: KeyListener) {}

	/** Some scanners send their Enter or Tab as part of the text. */
	type(name: InputName | null, text: string, at: number, edit: Edit | null): void {
		text.split(/[\r\n\t]+/).forEach((piece, index) => {
			if (index > 0) this.end(name, at);
			const own = index === 0 ? edit : null;
			for (const sign of piece)
				this.keys.push({ text: sign, at, edit: own, startsField: own?.text === text });
		});
		this.after(PAUSE_MS, () => this.atPause());
	}

	/** Backspace in the hidden input. */
	erase(at: number): void {
		const key = this.keys.pop();
		if (key?.wasPassedOn) this.passOn([{ text: ERASE_KEY, at, edit: null }]);
	}

	/** For a change that no scanner makes, such as a deletion or a paste. */
	forgetTyping(): void {
		this.keys = this.keys.filter((key) => key.edit === null);
	}

	/** Tells whether there was a run to end. */
	end(name: InputName | null, endAt: number, isFocusLoss = false): boolean {
		clearTimeout(this.timer);
		const keys = this.keys.splice(0);
		if (keys.length === 0 && isFocusLoss) return false;
		const mayBeNoKey = isFocusLoss && endAt - keys[keys.length - 1].at >= PAUSE_MS;
		this.listener.onEnd({ name, keys, endAt, mayBeNoKey });
		return true;
	}

	/** What was typed stays with the old listener. A scan that is under way goes on to the new one. */
	handOver(listener: KeyListener): void {
		this.passOnKeypad();
		this.keys = this.keys.filter(({ edit, wasPassedOn }) => !edit && !wasPassedOn);
		this.listener = listener;
	}

	/** A press must not overtake the digits that were typed before it. */
	passOnKeypad(): void {
		this.passOn(sortLooseKeys(this.keys).keypad);
	}

	private atPause(): void {
		this.passOnKeypad();
		this.after(UNFINISHED_AFTER_MS - PAUSE_MS, () => {
			this.reportUnfinished();
			this.after(FORGET_AFTER_MS - UNFINISHED_AFTER_MS, () => (this.keys = []));
		});
	}

	private passOn(keys: Key[]): void {
		if (keys.length === 0 || !this.listener.onKeypad) return;
		for (const key of keys) key.wasPassedOn = true;
		this.listener.onKeypad(keys);
	}

	private reportUnfinished(): void {
		const { unfinished, keypad } = sortLooseKeys(this.keys);
		const keys = this.listener.onKeypad ? unfinished : [...keypad, ...unfinished];
		if (keys.length === 0) return;
		this.keys = [];
		this.listener.onUnfinished(keys);
	}

	private after(ms: number, job: () => void): void {
		clearTimeout(this.timer);
		this.timer = setTimeout(job, ms);
	}
}

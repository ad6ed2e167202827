import type { Edit } from "./inputs";

/** Scanners type a key every 1 to 40 ms; people don't keep up 80. */
const KEY_GAP_MS = 80;
const ENTER_GAP_MS = 200;
/** A Bluetooth scanner can stall in mid-code for this long. */
const STALL_MS = 400;
const MAX_STALLS = 3;
const MIN_SURE_LENGTH = 3;

interface Key {
	text: string;
	at: number;
	/** What it did to a visible field; null in the hidden one. */
	edit: Edit | null;
}

/** Keys that may be one scanner read, and the edits to take back if they are. */
export interface Burst {
	text: string;
	edits: Edit[];
}

export interface BurstCandidates {
	/** The unbroken burst, and then that burst with each earlier piece that a stall may have cut off. */
	bursts: Burst[];
	/** No person types like this. */
	isSure: boolean;
}

/** The keys typed into any input of a screen, so that a scanner's read is whole wherever it lands. */
export class KeyStream {
	private keys: Key[] = [];

	press(text: string, at: number, edit: Edit | null): void {
		this.keys.push({ text, at, edit });
	}

	/** For a change that no scanner makes, such as a deletion or a paste. */
	forgetTyping(): void {
		this.keys = this.keys.filter((key) => key.edit === null);
	}

	/** What the hidden input got without an Enter or Tab to end it. */
	takeUnfinished(): string {
		const hidden = this.keys.filter((key) => key.edit === null);
		this.keys = this.keys.filter((key) => key.edit !== null);
		return hidden.map((key) => key.text).join("");
	}

	/** At an Enter or Tab. Null when a person pressed it. */
	end(at: number): BurstCandidates | null {
		const { keys } = this;
		const last = keys[keys.length - 1];
		if (!last || (last.edit !== null && at - last.at > ENTER_GAP_MS)) {
			this.forgetTyping();
			return null;
		}
		const starts: number[] = [];
		for (let start = keys.length - 1; start >= 0 && starts.length <= MAX_STALLS; start--) {
			const gap = start === 0 ? Infinity : keys[start].at - keys[start - 1].at;
			const bothHidden = start > 0 && !keys[start].edit && !keys[start - 1].edit;
			if (gap <= KEY_GAP_MS || bothHidden) continue;
			starts.push(start);
			if (gap > STALL_MS) break;
		}
		const bursts = starts.map((start) => burstOf(keys.slice(start)));
		this.keys = keys.slice(0, starts[0]);
		this.forgetTyping();
		return { bursts, isSure: last.edit === null || bursts[0].text.length >= MIN_SURE_LENGTH };
	}
}

function burstOf(keys: Key[]): Burst {
	return {
		text: keys.map((key) => key.text).join(""),
		edits: keys.flatMap((key) => key.edit ?? []),
	};
}

/** The text that was put into `before` to make `after`; null when something was taken out. */
export function insertedText(before: string, after: string): string | null {
	const added = after.length - before.length;
	if (added <= 0) return null;
	if (after.startsWith(before)) return after.slice(before.length);
	let start = 0;
	while (before[start] === after[start]) start++;
	return after.endsWith(before.slice(start)) ? after.slice(start, start + added) : null;
}

import { type Edit, type InputName, isCardInput } from "@/core/capture/inputs";

/** One character from a scanner or a keyboard, which look just the same. */
export interface Key {
	text: string;
	at: number;
	/** What it did to a visible field; null in the hidden input. Keys that came as one text share it. */
	edit: Edit | null;
	/** The field was empty before it, or all selected. */
	startsField?: boolean;
	/** A key in the hidden input that has been passed on as a keypad's. */
	wasPassedOn?: boolean;
}

/** The keys that led up to an Enter or Tab. */
export interface KeyRun {
	/** Where it was pressed; null in the hidden input. */
	name: InputName | null;
	keys: readonly Key[];
	endAt: number;
	/** A phone shows a Tab only as a loss of the focus, which after a pause can have other causes. */
	mayBeNoKey?: boolean;
}

/** What a step records, so that it can be taken back if a scanner turns out to have caused it. */
export type Cause = Edit | Key;

export const textOf = (keys: readonly Key[]): string => keys.map(({ text }) => text).join("");

/** Null for a key that has not reached the card. */
export function cardCauseOf(key: Key): Cause | null {
	if (key.edit) return isCardInput(key.edit.name) ? key.edit : null;
	return key.wasPassedOn ? key : null;
}

/** As if an Enter had followed at once. */
export const runOf = (keys: readonly Key[]): KeyRun => ({
	name: null,
	keys,
	endAt: keys[keys.length - 1].at,
});

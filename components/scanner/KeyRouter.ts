import { Keyboard, type TextInput } from "react-native";
import type { Edit, InputName } from "@/core/capture/inputs";
import { type KeyListener, KeyStream } from "@/core/capture/keys/keyStream";
import { PAUSE_MS } from "@/core/capture/keys/timing";
import { reportsKeyPresses } from "@/device/window";

/** How long after a tap, or a request of ours, the focus may take to move. */
const FOCUS_MOVE_MS = 500;
/** One input's loss of the focus and the next one's gain come together, or within this time. */
const FOCUS_HANDOVER_MS = 50;
/** Scanners type these as Alt codes or with dead keys, which report no key of their own. */
const UNKEYED_CHARACTER = /^[^ -~]$/;

/** A visible input, the hidden one, or the spare one that a Tab leads to. */
export type Focusable = InputName | "hidden" | "spare";

const fieldOf = (input: Focusable | null): InputName | null =>
	input === "hidden" || input === "spare" ? null : input;

export interface ScreenListener extends KeyListener {
	/** Is told which visible input has the focus, if one has. */
	onFocus?(name: InputName | null): void;
}

/** Gathers the keys from all of the app's inputs, and keeps the focus in one of them. */
export class KeyRouter {
	private readonly stream: KeyStream;
	private listener: ScreenListener;
	private hiddenInput: TextInput | null = null;
	private keyDownAt: number | null = null;
	private focused: Focusable | null = null;
	private isFocusRequested = false;
	private tapUntil = 0;
	private possibleTab: { name: InputName | null; at: number } | null = null;
	private returnTimer: ReturnType<typeof setTimeout> | undefined;
	private focusTimer: ReturnType<typeof setTimeout> | undefined;

	constructor(private readonly fallback: ScreenListener) {
		this.listener = fallback;
		this.stream = new KeyStream(fallback);
	}

	readonly attachHiddenInput = (input: TextInput | null): void => {
		this.hiddenInput = input;
		if (!input) this.focused = null;
	};

	/** Gives what ends the listening. */
	listen(listener: ScreenListener): () => void {
		this.handOver(listener);
		return () => void (this.listener === listener && this.handOver(this.fallback));
	}

	focusScanner(): void {
		this.cancelReturn();
		if (!this.hiddenInput) return;
		this.isFocusRequested = this.focused !== "hidden";
		// Android would keep a field's soft keyboard up, and type its keys into the hidden input.
		if (this.focusedField) Keyboard.dismiss();
		this.hiddenInput.focus();
		clearTimeout(this.focusTimer);
		this.focusTimer = setTimeout(() => this.insistOnFocus(), FOCUS_MOVE_MS);
	}

	/** Android opens it for whichever input has the focus when the app comes back. */
	keyboardOpened(): void {
		if (!this.hiddenInput || this.focusedField || Date.now() < this.tapUntil) return;
		this.isFocusRequested = true;
		Keyboard.dismiss();
		this.hiddenInput.focus();
	}

	/** After the app or its keyboard has been away. A sign-in form keeps the focus, for a password manager. */
	reclaimFocus(): void {
		if (this.focused !== "other") this.focusScanner();
	}

	beforePress(): void {
		this.stream.passOnKeypad();
	}

	expectTap(): void {
		this.cancelReturn();
		this.tapUntil = Date.now() + FOCUS_MOVE_MS;
	}

	gotFocus(input: Focusable): void {
		if (input === "hidden" && this.isFocusRequested) this.possibleTab = null;
		this.isFocusRequested = false;
		this.tapUntil = 0;
		this.keyDownAt = null;
		this.reportTab();
		if (fieldOf(input)) this.beforePress();
		this.setFocused(input);
		if (input === "spare") this.returnFocusAtPause();
	}

	lostFocus(input: Focusable): void {
		if (this.focused === input) this.setFocused(null);
		setTimeout(
			() => this.focused === null && this.focusScanner(),
			Math.max(0, this.tapUntil - Date.now()),
		);
	}

	type(input: Focusable, text: string, at: number, edit: Edit | null): void {
		this.reportTab();
		this.stream.type(fieldOf(input), text, at, edit);
		if (/[\r\n\t]/.test(text)) this.focusScanner();
		else if (this.returnTimer) this.returnFocusAtPause();
	}

	erase(at: number): void {
		this.stream.erase(at);
	}

	/** In a browser, a field's change is stamped when the thread gets to it, and only its key has the true time. */
	keyDown(isCharacter: boolean, at: number): void {
		this.keyDownAt = isCharacter && reportsKeyPresses ? at : null;
	}

	/** A deletion is not a scanner's doing, and nor is text that came without a key, such as a paste. */
	typeInField(inserted: string | null, at: number, edit: Edit): void {
		const isKeyed =
			!reportsKeyPresses || this.keyDownAt !== null || UNKEYED_CHARACTER.test(inserted ?? "");
		if (inserted && isKeyed) this.type(edit.name, inserted, this.keyDownAt ?? at, edit);
		else this.stream.forgetTyping();
		this.keyDownAt = null;
	}

	end(input: Focusable, at: number): void {
		this.reportTab();
		this.stream.end(fieldOf(input), at);
		this.focusScanner();
	}

	/**
	 * On a phone, a Tab shows only as the end of editing. So does a tap elsewhere, and a move that we
	 * asked for, which may come in the middle of the next scan. Where the focus goes tells them apart.
	 */
	endedEditing(input: Focusable, at: number): void {
		if (Date.now() < this.tapUntil) return;
		this.possibleTab = { name: fieldOf(input), at };
		setTimeout(() => this.reportTab(), FOCUS_HANDOVER_MS);
	}

	private handOver(listener: ScreenListener): void {
		this.stream.handOver(listener);
		if (this.focusedField) this.listener.onFocus?.(null);
		this.listener = listener;
		this.focusScanner();
	}

	/** After a Tab the focus may stay where it went while keys keep coming, so that no move of ours is taken for one. */
	private returnFocusAtPause(): void {
		this.cancelReturn();
		this.returnTimer = setTimeout(() => this.focusScanner(), PAUSE_MS);
	}

	private cancelReturn(): void {
		clearTimeout(this.returnTimer);
		this.returnTimer = undefined;
	}

	private reportTab(): void {
		const tab = this.possibleTab;
		this.possibleTab = null;
		if (tab && this.stream.end(tab.name, tab.at, true)) this.returnFocusAtPause();
	}

	/** A view that is not yet on screen refuses the focus, while React Native believes that it has it. */
	private insistOnFocus(): void {
		if (!this.hiddenInput || this.focused !== null) return;
		this.hiddenInput.blur();
		this.focusScanner();
	}

	private get focusedField(): InputName | null {
		return fieldOf(this.focused);
	}

	private setFocused(focused: Focusable | null): void {
		const earlier = this.focusedField;
		this.focused = focused;
		if (this.focusedField !== earlier) this.listener.onFocus?.(this.focusedField);
	}
}

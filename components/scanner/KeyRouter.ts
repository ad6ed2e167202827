import { Keyboard, type TextInput } from "react-native";
import type { Edit, InputName } from "@/core/capture/inputs";
import { type BurstCandidates, KeyStream } from "@/core/capture/keyStream";
import { reportsKeyPresses } from "@/device/window";

const UNFINISHED_AFTER_MS = 2000;
/** How long after a tap, or a request of ours, the focus may take to move. */
const FOCUS_MOVE_MS = 500;
/** Scanners type these as Alt codes, which report no key of their own. */
const UNKEYED_CHARACTER = /^[^ -~]$/;

export interface KeyListener {
	/** An Enter or Tab, in a field or (null) in the hidden input. */
	onEnd(name: InputName | null, candidates: BurstCandidates | null): void;
	/** Keys that no Enter or Tab followed. */
	onUnfinished(text: string): void;
	/** The visible input that has the focus, if one has. */
	onFocus(name: InputName | null): void;
}

/** Gathers the keys from all of a screen's inputs, and keeps the focus in one of them. */
export class KeyRouter {
	private readonly stream = new KeyStream();
	private hiddenInput: TextInput | null = null;
	private isActive = false;
	private isKeyDown = false;
	private focused: InputName | "hidden" | null = null;
	private focusMoveUntil = 0;
	private idleTimer: ReturnType<typeof setTimeout> | undefined;
	private focusTimer: ReturnType<typeof setTimeout> | undefined;

	constructor(private readonly listener: KeyListener) {}

	readonly attachHiddenInput = (input: TextInput | null): void => {
		this.hiddenInput = input;
	};

	setActive(isActive: boolean): void {
		this.isActive = isActive;
		this.focusScanner();
		if (isActive) return;
		this.setFocused(null);
		this.reportUnfinished();
	}

	focusScanner(): void {
		if (!this.isActive) return;
		if (this.focused !== "hidden") this.expectFocusMove();
		// Android would keep a field's soft keyboard up, and type its keys into the hidden input.
		if (this.focusedField) Keyboard.dismiss();
		this.hiddenInput?.focus();
		clearTimeout(this.focusTimer);
		this.focusTimer = setTimeout(() => this.insistOnFocus(), FOCUS_MOVE_MS);
	}

	expectFocusMove(): void {
		this.focusMoveUntil = Date.now() + FOCUS_MOVE_MS;
	}

	gotFocus(name: InputName | null): void {
		this.focusMoveUntil = 0;
		this.setFocused(name ?? "hidden");
	}

	lostFocus(name: InputName | null): void {
		if (this.focused === (name ?? "hidden")) this.setFocused(null);
		setTimeout(
			() => this.focused === null && this.focusScanner(),
			Math.max(0, this.focusMoveUntil - Date.now()),
		);
	}

	/** Some scanners send their Enter or Tab as part of the text. */
	type(name: InputName | null, text: string, at: number, edit: Edit | null): void {
		text.split(/[\r\n\t]+/).forEach((piece, index) => {
			if (index > 0) this.end(name, at);
			if (piece !== "") this.stream.press(piece, at, index === 0 ? edit : null);
		});
		this.isKeyDown = false;
		clearTimeout(this.idleTimer);
		this.idleTimer = setTimeout(() => this.reportUnfinished(), UNFINISHED_AFTER_MS);
	}

	keyDown(): void {
		this.isKeyDown = true;
	}

	/** A deletion is not a scanner's doing, and nor is text that came without a key, such as a paste. */
	typeInField(inserted: string | null, at: number, edit: Edit): void {
		const isKeyed = !reportsKeyPresses || this.isKeyDown || UNKEYED_CHARACTER.test(inserted ?? "");
		if (inserted && isKeyed) this.type(edit.name, inserted, at, edit);
		else this.stream.forgetTyping();
		this.isKeyDown = false;
	}

	end(name: InputName | null, at: number): void {
		this.listener.onEnd(name, this.stream.end(at));
		this.focusScanner();
	}

	/** On a phone, a Tab shows only as the end of editing. So does a tap elsewhere, which ends no read. */
	endedEditing(name: InputName | null, at: number): void {
		const candidates = Date.now() < this.focusMoveUntil ? null : this.stream.end(at);
		if (!candidates) return;
		this.listener.onEnd(name, candidates);
		this.focusScanner();
	}

	/** A view that is not yet on screen refuses the focus, while React Native believes that it has it. */
	private insistOnFocus(): void {
		if (!this.isActive || this.focused !== null) return;
		this.hiddenInput?.blur();
		this.focusScanner();
	}

	private reportUnfinished(): void {
		clearTimeout(this.idleTimer);
		const text = this.stream.takeUnfinished();
		if (text.trim() !== "") this.listener.onUnfinished(text);
	}

	private get focusedField(): InputName | null {
		return this.focused === "hidden" ? null : this.focused;
	}

	private setFocused(focused: KeyRouter["focused"]): void {
		const earlier = this.focusedField;
		this.focused = focused;
		if (this.focusedField !== earlier) this.listener.onFocus(this.focusedField);
	}
}

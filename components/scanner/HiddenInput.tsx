import { type ReactElement, useCallback, useEffect, useRef } from "react";
import { StyleSheet, TextInput, type TextInputChangeEvent } from "react-native";
import { insertedText } from "@/core/capture/keys/fieldChange";
import { inputsRace } from "@/device/window";
import { keyRouter } from "@/hooks/keyRouting";
import { keyHandlers } from "./keyHandlers";

const CLEAR_ABOVE_LENGTH = 200;
const CLEAR_AFTER_IDLE_MS = 500;

interface HiddenInputProps {
	isSpare?: boolean;
}

/**
 * An input that a keyboard-wedge scanner types into. On a phone, clearing it races the scanner's
 * keys, so it grows during a run of reads, and each change is told from the text before.
 */
export function HiddenInput({ isSpare = false }: HiddenInputProps): ReactElement {
	const name = isSpare ? "spare" : "hidden";
	const input = useRef<TextInput | null>(null);
	const held = useRef({
		text: "",
		mayBeCleared: false,
		timer: undefined as ReturnType<typeof setTimeout> | undefined,
	});
	useEffect(() => () => clearTimeout(held.current.timer), []);

	function onChange({ nativeEvent: { text }, timeStamp }: TextInputChangeEvent): void {
		const state = held.current;
		const wasCleared = state.mayBeCleared && !text.startsWith(state.text);
		const inserted = insertedText(wasCleared ? "" : state.text, text);
		if (inserted) keyRouter.type(name, inserted, timeStamp, null);
		else if (text.length === state.text.length - 1) keyRouter.erase(timeStamp);
		state.text = text;
		state.mayBeCleared &&= !wasCleared;
		clearTimeout(state.timer);
		if (text.length < CLEAR_ABOVE_LENGTH) return;
		const clear = (): void => {
			state.mayBeCleared = true;
			input.current?.clear();
		};
		if (inputsRace) state.timer = setTimeout(clear, CLEAR_AFTER_IDLE_MS);
		else clear();
	}

	const attach = useCallback(
		(element: TextInput | null) => {
			input.current = element;
			if (!isSpare) keyRouter.attachHiddenInput(element);
		},
		[isSpare],
	);

	return (
		<TextInput
			{...keyHandlers(name)}
			ref={attach}
			testID={isSpare ? "spare-scanner-input" : "scanner-input"}
			aria-label="Scanner input"
			aria-hidden={isSpare}
			onChange={onChange}
			autoFocus={!isSpare}
			inputMode="none"
			showSoftInputOnFocus={false}
			autoCapitalize="none"
			autoComplete="off"
			autoCorrect={false}
			importantForAutofill="no"
			caretHidden
			contextMenuHidden
			style={styles.hidden}
		/>
	);
}

const styles = StyleSheet.create({
	// Android gives no focus to a view without a size.
	hidden: { width: 1, height: 1, padding: 0, opacity: 0.01 },
});

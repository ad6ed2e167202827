import { useFocusEffect } from "expo-router";
import { type ReactElement, useCallback, useEffect, useRef } from "react";
import { StyleSheet, TextInput, type TextInputChangeEvent } from "react-native";
import { insertedText } from "@/core/capture/keyStream";
import { onForegroundChange } from "@/device/system";
import { inputsRace } from "@/device/window";
import { useSoftKeyboard } from "@/hooks/useSoftKeyboard";
import { keyHandlers } from "./keyHandlers";
import type { KeyRouter } from "./KeyRouter";

const CLEAR_ABOVE_LENGTH = 200;
const CLEAR_AFTER_IDLE_MS = 500;

interface ScannerInputProps {
	keys: KeyRouter;
}

/**
 * The hidden input that a keyboard-wedge scanner types into. On a phone, clearing it races the
 * scanner's keys, so it grows during a run of reads, and each change is told from the text before.
 */
export function ScannerInput({ keys }: ScannerInputProps): ReactElement {
	const input = useRef<TextInput | null>(null);
	const held = useRef({
		text: "",
		mayBeCleared: false,
		timer: undefined as ReturnType<typeof setTimeout> | undefined,
	});

	useFocusEffect(
		useCallback(() => {
			keys.setActive(true);
			const stopWatching = onForegroundChange((isActive) => isActive && keys.focusScanner());

			return () => {
				stopWatching();

				keys.setActive(false);
			};
		}, [keys]),
	);
	// Android's Back hides the keyboard, but leaves the focus in its field.
	const hasKeyboard = useSoftKeyboard();
	useEffect(() => (hasKeyboard ? () => keys.focusScanner() : undefined), [hasKeyboard, keys]);
	useEffect(() => () => clearTimeout(held.current.timer), []);

	function onChange({ nativeEvent: { text }, timeStamp }: TextInputChangeEvent): void {
		const state = held.current;
		const wasCleared = state.mayBeCleared && !text.startsWith(state.text);
		const inserted = insertedText(wasCleared ? "" : state.text, text);
		if (inserted) keys.type(null, inserted, timeStamp, null);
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
			keys.attachHiddenInput(element);
		},
		[keys],
	);

	return (
		<TextInput
			{...keyHandlers(keys, null)}
			ref={attach}
			testID="scanner-input"
			aria-label="Scanner input"
			onChange={onChange}
			autoFocus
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
	hidden: { position: "absolute", top: 0, left: 0, width: 1, height: 1, padding: 0, opacity: 0.01 },
});

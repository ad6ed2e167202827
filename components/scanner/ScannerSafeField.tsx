import { type ReactElement, useEffect, useRef } from "react";
import type { TextInputChangeEvent } from "react-native";
import { UnderlinedInput, type UnderlinedInputProps } from "@/components/UnderlinedInput";
import type { Edit, InputName } from "@/core/capture/draft";
import { insertedText } from "@/core/capture/keyStream";
import { inputsRace } from "@/device/window";
import { keyHandlers } from "./keyHandlers";
import type { KeyRouter } from "./KeyRouter";

/** For this long after a key, the native text may be ahead of `value`, or have refused it. */
const RACE_MS = 400;

export interface ScannerSafeFieldProps extends UnderlinedInputProps {
	keys: KeyRouter;
	name: InputName;
	value: string;
	onEdit(name: InputName, text: string): Edit;
}

/** A visible input that passes its keys on, so that a scanner's burst can be taken back out of it. */
export function ScannerSafeField({
	keys,
	name,
	value,
	onEdit,
	...rest
}: ScannerSafeFieldProps): ReactElement {
	const last = useRef({ text: "", at: -Infinity });

	// An input that goes while it has the focus reports no blur.
	useEffect(() => () => keys.lostFocus(name), [keys, name]);

	function onChange({ nativeEvent: { text }, timeStamp: at }: TextInputChangeEvent): void {
		const mayRace = inputsRace && at - last.current.at < RACE_MS;
		const inserted =
			(mayRace ? insertedText(last.current.text, text) : null) ?? insertedText(value, text);
		keys.typeInField(inserted, at, onEdit(name, text));
		last.current = { text, at };
	}

	return (
		<UnderlinedInput
			testID={name === "code" ? "manual-code" : `field-${name}`}
			enterKeyHint="done"
			{...rest}
			{...keyHandlers(keys, name)}
			value={value}
			onChange={onChange}
			onPressIn={() => keys.expectFocusMove()}
		/>
	);
}

import { type ReactElement, useEffect, useRef } from "react";
import { type FocusEvent, type TextInputChangeEvent, View } from "react-native";
import { isStrayTap } from "@/components/doubleTap";
import { UnderlinedInput, type UnderlinedInputProps } from "@/components/UnderlinedInput";
import type { Edit, InputName } from "@/core/capture/inputs";
import { insertedText } from "@/core/capture/keyStream";
import { MAX_READ_LENGTH } from "@/core/codes/rawRead";
import { inputsRace } from "@/device/window";
import { keyHandlers } from "./keyHandlers";
import type { KeyRouter } from "./KeyRouter";

/** For this long after a key, the native text may be ahead of `value`, or have refused it. */
const RACE_MS = 400;
/** A refused text is stored too. This leaves room for the longest read after any field's text. */
const MAX_TEXT_LENGTH = 2 * MAX_READ_LENGTH;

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
	style,
	...rest
}: ScannerSafeFieldProps): ReactElement {
	const last = useRef({ text: "", at: -Infinity });

	const frame = useRef<View>(null);
	const wasTappedAstray = useRef(false);
	const handlers = keyHandlers(keys, name);

	// An input that goes while it has the focus reports no blur.
	useEffect(() => () => keys.lostFocus(name), [keys, name]);

	function onChange({ nativeEvent: { text }, timeStamp: at }: TextInputChangeEvent): void {
		const mayRace = inputsRace && at - last.current.at < RACE_MS;
		const inserted =
			(mayRace ? insertedText(last.current.text, text) : null) ?? insertedText(value, text);
		keys.typeInField(inserted, at, onEdit(name, text));
		last.current = { text, at };
	}

	// No platform lets a tap on an input be refused, so the focus is handed back.
	function onFocus(event: FocusEvent): void {
		handlers.onFocus?.(event);
		if (wasTappedAstray.current) keys.focusScanner();
		wasTappedAstray.current = false;
	}

	return (
		<View
			ref={frame}
			style={style}
			onStartShouldSetResponderCapture={(event) => {
				wasTappedAstray.current = !rest.autoFocus && isStrayTap(event, frame.current);
				return false;
			}}
		>
			<UnderlinedInput
				testID={name === "code" ? "manual-code" : `field-${name}`}
				enterKeyHint="done"
				maxLength={MAX_TEXT_LENGTH}
				{...rest}
				{...handlers}
				value={value}
				onChange={onChange}
				onFocus={onFocus}
				onPressIn={() => keys.expectFocusMove()}
			/>
		</View>
	);
}

import { type ReactElement, useEffect, useRef, useState } from "react";
import {
	type FocusEvent,
	type TextInputChangeEvent,
	type TextInputKeyPressEvent,
	View,
} from "react-native";
import { isStrayTap } from "@/components/doubleTap";
import { UnderlinedInput, type UnderlinedInputProps } from "@/components/UnderlinedInput";
import type { Edit, InputName } from "@/core/capture/inputs";
import { insertedText, SelectionWatch } from "@/core/capture/keys/fieldChange";
import { MAX_READ_LENGTH } from "@/core/codes/rawRead";
import { inputsRace, reportsKeyPresses } from "@/device/window";
import { keyRouter } from "@/hooks/keyRouting";
import { keyHandlers } from "./keyHandlers";

/** For this long after a key, the native text may be ahead of `value`, or have refused it. */
const RACE_MS = 400;
/** A refused text is stored too. This leaves room for the longest read after any field's text. */
const MAX_TEXT_LENGTH = 2 * MAX_READ_LENGTH;

export interface ScannerSafeFieldProps extends UnderlinedInputProps {
	name: InputName;
	value: string;
	onEdit(name: InputName, text: string): Edit;
}

/** A visible input that passes its keys on, so that a scanner's burst can be taken back out of it. */
export function ScannerSafeField({
	name,
	value,
	onEdit,
	style,
	...rest
}: ScannerSafeFieldProps): ReactElement {
	const last = useRef({ text: "", at: -Infinity });
	const [selection] = useState(() => new SelectionWatch());
	const frame = useRef<View>(null);
	const wasTappedAstray = useRef(false);
	const handlers = keyHandlers(name);

	// An input that goes while it has the focus reports no blur.
	useEffect(() => () => keyRouter.lostFocus(name), [name]);

	function onChange({ nativeEvent: { text }, timeStamp: at }: TextInputChangeEvent): void {
		const mayRace = inputsRace && at - last.current.at < RACE_MS;
		const before = mayRace && insertedText(last.current.text, text) ? last.current.text : value;
		const { inserted, retyped } = selection.change(before, text);
		if (retyped) keyRouter.type(name, retyped.text, retyped.at, onEdit(name, before));
		keyRouter.typeInField(inserted, at, onEdit(name, text));
		last.current = { text, at };
	}

	// A browser reports a selection late, but has it at hand when a key goes down.
	function onKeyPress(event: TextInputKeyPressEvent): void {
		if (reportsKeyPresses) {
			const { selectionStart, selectionEnd } = event.target as unknown as HTMLInputElement;
			selection.select({ start: selectionStart ?? 0, end: selectionEnd ?? 0 }, event.timeStamp);
		}
		handlers.onKeyPress?.(event);
	}

	// No platform lets a tap on an input be refused, so the focus is handed back.
	function onFocus(event: FocusEvent): void {
		handlers.onFocus?.(event);
		rest.onFocus?.(event);
		if (wasTappedAstray.current) keyRouter.focusScanner();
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
				onKeyPress={onKeyPress}
				onSelectionChange={({ nativeEvent, timeStamp }) =>
					reportsKeyPresses || selection.select(nativeEvent.selection, timeStamp)
				}
				onFocus={onFocus}
				onPressIn={() => keyRouter.expectTap()}
			/>
		</View>
	);
}

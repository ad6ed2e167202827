import { act } from "@testing-library/react-native";
import { Component, createElement } from "react";
import { DeviceEventEmitter } from "react-native";

const COMMAND_DELAY_MS = 2;
const mounted: NativeInput[] = [];
let focused: NativeInput | null = null;
/** React Native sends no focus command to the input that it believes to have the focus. */
let believedFocused: NativeInput | null = null;
let refusals = 0;
let eventTime = 0;

/**
 * A TextInput as a phone has it. Its text lives on the native side; commands from JavaScript get
 * there late, and a change of text is dropped if a key came first. It reports no hardware keys.
 */
export class NativeInput extends Component<Record<string, any>> {
	text = "";
	private keys = 0;
	private isOnScreen = false;

	componentDidMount() {
		mounted.push(this);
		this.text = this.props.value ?? "";
		setTimeout(() => {
			this.isOnScreen = true;
			if (this.props.autoFocus) moveFocus(this);
		}, 2 * COMMAND_DELAY_MS);
	}

	componentDidUpdate() {
		if (this.props.value !== undefined && this.props.value !== this.text)
			this.setTextLater(this.props.value);
	}

	componentWillUnmount() {
		mounted.splice(mounted.indexOf(this), 1);
		if (focused === this) focused = null;
	}

	focus() {
		if (believedFocused === this) return;
		believedFocused = this;
		const isRefused = !this.isOnScreen || refusals-- > 0;
		setTimeout(() => isRefused || moveFocus(this), COMMAND_DELAY_MS);
	}

	blur() {
		if (believedFocused === this) believedFocused = null;
	}

	clear() {
		this.setTextLater("");
	}

	press(key: string) {
		this.keys++;
		this.text += key;
		this.emit("onChange");
		this.props.onChangeText?.(this.text);
	}

	emit(name: string) {
		this.props[name]?.({ nativeEvent: { text: this.text }, timeStamp: eventTime });
	}

	private setTextLater(text: string) {
		const { keys } = this;
		setTimeout(() => keys === this.keys && (this.text = text), COMMAND_DELAY_MS);
	}

	render() {
		return createElement("TextInput", this.props);
	}
}

function moveFocus(input: NativeInput | null) {
	if (focused === input || (input && !mounted.includes(input))) return;
	const earlier = focused;
	focused = believedFocused = input;
	earlier?.emit("onBlur");
	earlier?.emit("onEndEditing");
	input?.emit("onFocus");
	if (input && input.props.showSoftInputOnFocus !== false) showKeyboard(true);
}

/** As on Android, only a dismissal or Back hides it, not a move of the focus. */
export function showKeyboard(isShown: boolean) {
	DeviceEventEmitter.emit(isShown ? "keyboardDidShow" : "keyboardDidHide", {
		endCoordinates: { height: isShown ? 300 : 0, screenY: 500 },
	});
}

export function dismissKeyboard() {
	const input = focused;
	setTimeout(() => {
		if (focused === input) moveFocus(null);
		showKeyboard(false);
	}, COMMAND_DELAY_MS);
}

export const inputWith = (testID: string) =>
	mounted.findLast((input) => input.props.testID === testID)!;
export const focusedId = () => focused?.props.testID;

export function tapInput(testID: string, afterMs = 500) {
	eventTime += afterMs;
	act(() => {
		inputWith(testID).emit("onPressIn");
		moveFocus(inputWith(testID));
	});
}

/** The native side then refuses the next request for the focus, as it does while a screen is coming back. */
export function loseFocus() {
	refusals = 1;
	act(() => moveFocus(null));
}

/** No command from JavaScript gets through between these keys. A Tab moves the focus on. */
export function typeKeys(keys: string, gapMs = 5) {
	for (const key of keys) {
		eventTime += gapMs;
		act(() => {
			if (key === "\n") focused?.emit("onSubmitEditing");
			else if (key === "\t") moveFocus(mounted[(mounted.indexOf(focused!) + 1) % mounted.length]);
			else focused?.press(key);
		});
	}
}

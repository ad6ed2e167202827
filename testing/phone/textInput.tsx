import { act } from "@testing-library/react-native";
import { Component, createElement } from "react";

const COMMAND_DELAY_MS = 2;
const mounted: NativeInput[] = [];
let focused: NativeInput | null = null;
let eventTime = 0;

/**
 * A TextInput as a phone has it. Its text lives on the native side; commands from JavaScript get
 * there late, and a change of text is dropped if a key came first. It reports no hardware keys.
 */
export class NativeInput extends Component<Record<string, any>> {
	text = "";
	private keys = 0;

	componentDidMount() {
		mounted.push(this);
		this.text = this.props.value ?? "";
		if (this.props.autoFocus) this.focus();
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
		setTimeout(() => moveFocus(this), COMMAND_DELAY_MS);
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
	focused = input;
	earlier?.emit("onBlur");
	earlier?.emit("onEndEditing");
	input?.emit("onFocus");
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

export function loseFocus() {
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

import { act, screen } from "@testing-library/react-native";
import { Component, createElement } from "react";
import { DeviceEventEmitter, Platform } from "react-native";

const COMMAND_DELAY_MS = 2;
const mounted: NativeInput[] = [];
let focused: NativeInput | null = null;
/** React Native sends no focus command to the input that it believes to have the focus. */
let believedFocused: NativeInput | null = null;
/** The focus is on a button, where keys go nowhere. */
let isOnButton = false;
let isKeyboardShown = false;
let refusals = 0;
let eventTime = 0;

/**
 * A TextInput as a phone has it. Its text lives on the native side; commands from JavaScript get
 * there late, and a change of text is dropped if a key came first. It reports no hardware keys.
 */
export class NativeInput extends Component<Record<string, any>> {
	text = "";
	private selection: { start: number; end: number } | null = null;
	private keys = 0;
	private drawnKeys = 0;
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
		this.drawnKeys = this.keys;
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
		const { text, selection } = this;
		const { start, end } = selection ?? { start: text.length, end: text.length };
		this.text = text.slice(0, start) + key + text.slice(end);
		const caret = () => this.select(start + 1, start + 1);
		if (Platform.OS === "ios") caret();
		// Neither reports a key that replaces itself.
		if (this.text !== text) {
			this.keys++;
			this.emit("onChange");
			this.props.onChangeText?.(this.text);
		}
		if (Platform.OS === "android") caret();
	}

	select(start: number, end: number) {
		this.selection = end > start ? { start, end } : null;
		this.emit("onSelectionChange", { selection: { start, end } });
	}

	/** It carries the count of keys that React last drew, and is dropped if more have come. */
	setSelection(start: number, end: number) {
		const { drawnKeys } = this;
		setTimeout(() => drawnKeys === this.keys && this.select(start, end), COMMAND_DELAY_MS);
	}

	emit(name: string, more = {}) {
		this.props[name]?.({ nativeEvent: { text: this.text, ...more }, timeStamp: eventTime });
	}

	private setTextLater(text: string) {
		const { keys } = this;
		setTimeout(() => keys === this.keys && (this.text = text), COMMAND_DELAY_MS);
	}

	render() {
		return createElement("TextInput", this.props);
	}
}

function moveFocus(input: NativeInput | null, isByTab = false) {
	if (focused === input || (input && !mounted.includes(input))) return;
	const earlier = focused;
	focused = believedFocused = input;
	isOnButton = false;
	earlier?.emit("onBlur");
	earlier?.emit("onEndEditing");
	input?.emit("onFocus");
	if (input && input.props.showSoftInputOnFocus !== false && !isByTab) showKeyboard(true);
}

/** As on Android, only a dismissal or Back hides it, not a move of the focus. */
export function showKeyboard(isShown: boolean) {
	isKeyboardShown = isShown;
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
export const hasKeyboard = () => isKeyboardShown;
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

function isHidden(node) {
	return node !== null && (node.props["aria-hidden"] === true || isHidden(node.parent));
}

function pressEnter() {
	const input = focused;
	input?.emit("onSubmitEditing");
	if (input && input.props.submitBehavior !== "submit") moveFocus(null);
}

/** iOS goes to the next input. On Android, any view that is `accessible` is a stop too. */
function pressTab() {
	const stops = screen.UNSAFE_root.findAll(
		({ type, instance, props, parent }) =>
			(instance instanceof NativeInput ||
				(Platform.OS === "android" && type === "View" && props.accessible)) &&
			!isHidden(parent),
	);
	const next = stops[(stops.findIndex(({ instance }) => instance === focused) + 1) % stops.length];
	const input = next.instance instanceof NativeInput ? next.instance : null;
	moveFocus(input, true);
	isOnButton = input === null;
}

/** React draws nothing between these keys, and no command from JavaScript gets through. */
export function typeKeys(keys: string, gapMs = 5) {
	act(() => {
		for (const key of keys) {
			eventTime += gapMs;
			if (isOnButton) continue;
			if (key === "\n") pressEnter();
			else if (key === "\t") pressTab();
			else focused?.press(key);
		}
	});
}

export function selectAll() {
	act(() => focused!.select(0, focused!.text.length));
}

import type { TextInputProps } from "react-native";
import { GROUP_SEPARATOR } from "@/core/codes/rawRead";
import { reportsKeyPresses } from "@/device/window";
import { keyRouter } from "@/hooks/keyRouting";
import type { Focusable } from "./KeyRouter";

/** What every input that a scanner may type into needs. An event's own time outlasts a busy thread. */
export function keyHandlers(input: Focusable): Omit<TextInputProps, "style"> {
	return {
		submitBehavior: "submit",
		// The web's TextInput knows only this older name for the same thing.
		blurOnSubmit: false,
		onSubmitEditing: (event) => keyRouter.end(input, event.timeStamp),
		onEndEditing: (event) => keyRouter.endedEditing(input, event.timeStamp),
		onFocus: () => keyRouter.gotFocus(input),
		onBlur: () => keyRouter.lostFocus(input),
		onKeyPress: (event) => {
			if (!reportsKeyPresses) return;
			const { key, ctrlKey, altKey } = event.nativeEvent as KeyboardEvent;
			if (key === "Tab") {
				event.preventDefault();
				keyRouter.end(input, event.timeStamp);
			} else if (ctrlKey && key === "]")
				keyRouter.type(input, GROUP_SEPARATOR, event.timeStamp, null);
			keyRouter.keyDown((!ctrlKey || altKey) && key.length === 1, event.timeStamp);
		},
	};
}

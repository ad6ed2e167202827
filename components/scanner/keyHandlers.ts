import type { TextInputProps } from "react-native";
import type { InputName } from "@/core/capture/inputs";
import { GROUP_SEPARATOR } from "@/core/codes/rawRead";
import { reportsKeyPresses } from "@/device/window";
import type { KeyRouter } from "./KeyRouter";

/** What every input that a scanner may type into needs. An event's own time outlasts a busy thread. */
export function keyHandlers(
	keys: KeyRouter,
	name: InputName | null,
): Omit<TextInputProps, "style"> {
	return {
		submitBehavior: "submit",
		// The web's TextInput knows only this older name for the same thing.
		blurOnSubmit: false,
		onSubmitEditing: (event) => keys.end(name, event.timeStamp),
		onEndEditing: (event) => keys.endedEditing(name, event.timeStamp),
		onFocus: () => keys.gotFocus(name),
		onBlur: () => keys.lostFocus(name),
		onKeyPress: (event) => {
			if (!reportsKeyPresses) return;
			const { key, ctrlKey } = event.nativeEvent as KeyboardEvent;
			if (key === "Tab") {
				event.preventDefault();
				keys.end(name, event.timeStamp);
			} else if (ctrlKey && key === "]") keys.type(name, GROUP_SEPARATOR, event.timeStamp, null);
			else if (!ctrlKey && key.length === 1) keys.keyDown();
		},
	};
}

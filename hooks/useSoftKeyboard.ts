import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

/** With a hardware keyboard, iOS reports its thin bar of shortcuts as a keyboard. */
const MIN_KEYBOARD_HEIGHT = 120;

export function useSoftKeyboard(): boolean {
	const [isShown, setIsShown] = useState(false);
	useEffect(() => {
		const subscriptions = [
			Keyboard.addListener("keyboardDidShow", ({ endCoordinates }) =>
				setIsShown(endCoordinates.height > MIN_KEYBOARD_HEIGHT),
			),
			Keyboard.addListener("keyboardDidHide", () => setIsShown(false)),
		];
		return () => subscriptions.forEach((subscription) => subscription.remove());
	}, []);
	return isShown;
}

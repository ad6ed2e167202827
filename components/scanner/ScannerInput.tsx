import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { onForegroundChange } from "@/device/system";
import { reportsKeyPresses } from "@/device/window";
import { keyRouter } from "@/hooks/keyRouting";
import { useSoftKeyboard } from "@/hooks/useSoftKeyboard";
import { HiddenInput } from "./HiddenInput";

/** Where a scanner's keys go while no field is tapped. */
export function ScannerInput(): ReactElement {
	useEffect(() => onForegroundChange((isActive) => isActive && keyRouter.reclaimFocus()), []);
	const hasKeyboard = useSoftKeyboard();
	useEffect(() => {
		if (!hasKeyboard) return;
		keyRouter.keyboardOpened();
		// Android's Back hides the keyboard, but leaves the focus in its field.
		return () => keyRouter.reclaimFocus();
	}, [hasKeyboard]);

	// A phone's Tab can't be held back. It leads to the spare input, which loses none of the next scan's keys.
	return (
		<View collapsable={false} style={styles.corner}>
			<HiddenInput />
			{!reportsKeyPresses && <HiddenInput isSpare />}
		</View>
	);
}

const styles = StyleSheet.create({
	corner: { position: "absolute", top: 0, left: 0, flexDirection: "row" },
});

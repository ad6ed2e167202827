import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Android's Back closes a cover, not the screen below it. */
export function useHardwareBack(onBack: () => void): void {
	useEffect(() => {
		if (Platform.OS !== "android") return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			onBack();
			return true;
		});
		return () => subscription.remove();
	}, [onBack]);
}

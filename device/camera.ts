import { Linking } from "react-native";

/** Only a browser's camera needs preparing at launch. */
export async function prepareCamera(): Promise<void> {}

/** Called when a camera view mounts; gives what to call when it unmounts. */
export function holdCamera(): () => void {
	return () => undefined;
}

export function openCameraSettings(): Promise<void> {
	return Linking.openSettings();
}

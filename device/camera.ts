import { Linking } from "react-native";

/** Called when a camera view mounts; gives what to call when it unmounts. A phone needs neither. */
export function holdCamera(): () => void {
	return () => undefined;
}

export function openCameraSettings(): Promise<void> {
	return Linking.openSettings();
}

import type { PermissionResponse } from "expo-camera";
import { Linking } from "react-native";

/** Only a browser's camera needs preparing at launch. */
export async function prepareCamera(): Promise<void> {}

export function canAskForCamera({ canAskAgain }: PermissionResponse): boolean {
	return canAskAgain;
}

export function openCameraSettings(): Promise<void> {
	return Linking.openSettings();
}

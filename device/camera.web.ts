import type { PermissionResponse } from "expo-camera";
import { loadDecoder } from "./cameraDecoder";

/** The decoder is fetched now, so that the first scan works offline too. */
export function prepareCamera(): Promise<void> {
	return loadDecoder();
}

/** expo-camera says `canAskAgain` of every browser, also of one that has blocked the camera. */
export function canAskForCamera({ status }: PermissionResponse): boolean {
	return status !== "denied";
}

export function openCameraSettings(): Promise<void> {
	return Promise.reject(
		new Error("Allow the camera in this site's settings, beside the address bar"),
	);
}

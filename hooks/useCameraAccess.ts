import { Camera, type PermissionResponse } from "expo-camera";
import { useCallback, useEffect, useState } from "react";
import { canAskForCamera, openCameraSettings } from "@/device/camera";
import { onForegroundChange } from "@/device/system";
import { attempt } from "./attempt";

export const CAMERA_OFF = "Camera off – enable in system settings";

type Access = "unknown" | "askable" | "granted" | "blocked";
type Status = "unknown" | "unasked" | "granted" | "denied";

/** On Android a lapsed "Only this time" reads as denied, but may be asked for again. */
function accessOf(response: PermissionResponse): Access {
	return response.granted ? "granted" : canAskForCamera(response) ? "askable" : "blocked";
}

function statusOf(access: Access, wasRefused: boolean): Status {
	if (access === "askable") return wasRefused ? "denied" : "unasked";
	return access === "blocked" ? "denied" : access;
}

/** `ask` shows the system's question or, once the system asks no more, its settings. */
export function useCameraAccess(): { status: Status; ask(): Promise<void> } {
	const [access, setAccess] = useState<Access>("unknown");
	const [wasRefused, setWasRefused] = useState(false);
	useEffect(() => {
		const check = (): void =>
			void Camera.getCameraPermissionsAsync()
				.then(accessOf, (): Access => "askable")
				.then(setAccess);
		check();
		// It can be changed in the system's settings meanwhile.
		return onForegroundChange((isActive) => isActive && check());
	}, []);
	const ask = useCallback(
		() =>
			attempt(async () => {
				// Even when blocked: Expo remembers a block that "Ask every time" has since lifted.
				const answer = await Camera.requestCameraPermissionsAsync();
				setAccess(accessOf(answer));
				setWasRefused(answer.status === "denied");
				if (access === "blocked" && accessOf(answer) === "blocked") await openCameraSettings();
			}),
		[access],
	);
	return { status: statusOf(access, wasRefused), ask };
}

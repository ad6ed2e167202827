import { Camera, type PermissionResponse } from "expo-camera";
import { useCallback, useEffect, useState } from "react";
import { openCameraSettings } from "@/device/camera";
import { onForegroundChange } from "@/device/system";
import { attempt } from "./attempt";

export const CAMERA_OFF = "Camera off – enable in system settings";

type Status = "unknown" | "unasked" | "granted" | "denied";

function statusOf({ granted, status }: PermissionResponse): Status {
	return granted ? "granted" : status === "undetermined" ? "unasked" : "denied";
}

/** `ask` shows the system's question or, once that has been refused, the system's settings. */
export function useCameraAccess(): { status: Status; ask(): Promise<void> } {
	const [status, setStatus] = useState<Status>("unknown");
	useEffect(() => {
		const check = (): void =>
			void Camera.getCameraPermissionsAsync()
				.then(statusOf, (): Status => "unasked")
				.then(setStatus);
		check();
		// It can be changed in the system's settings meanwhile.
		return onForegroundChange((isActive) => isActive && check());
	}, []);
	const ask = useCallback(
		() =>
			attempt(
				status === "denied"
					? openCameraSettings
					: async () => setStatus(statusOf(await Camera.requestCameraPermissionsAsync())),
			),
		[status],
	);
	return { status, ask };
}

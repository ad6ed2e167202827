import { createElement, useEffect } from "react";

/** What the phone's modules were asked to do, and the state that tests give them. */
export const phone = {
	values: new Map<string, string>(),
	/** Writes to AsyncStorage, sounds and vibrations, in order. */
	events: [] as string[],
	cameraPermission: "granted",
	camera: null as Record<string, any> | null,
	networkListeners: new Set<(state: object) => void>(),
	probesInternet: true,
	reset() {
		phone.values.clear();
		phone.events = [];
		phone.cameraPermission = "granted";
	},
};

const later = <T,>(job: () => T) => new Promise((resolve) => setTimeout(resolve, 1)).then(job);

export const asyncStorage = {
	getItem: (key: string) => later(() => phone.values.get(key) ?? null),
	setItem: (key: string, value: string) =>
		later(() => {
			if (value.length > 2e6) throw new Error("Row too big to fit into CursorWindow");
			phone.values.set(key, value);
			phone.events.push(`stored ${key.split(":")[0]}`);
		}),
	removeItem: (key: string) => later(() => void phone.values.delete(key)),
	getAllKeys: () => later(() => [...phone.values.keys()]),
};

export const netInfo = {
	configure: ({ reachabilityShouldRun }) => (phone.probesInternet = reachabilityShouldRun()),
	addEventListener(listener) {
		phone.networkListeners.add(listener);
		// A shop's network may reach only the company's server.
		void later(() => listener({ isConnected: true, isInternetReachable: false }));
		return () => phone.networkListeners.delete(listener);
	},
};

export const audio = {
	setAudioModeAsync: async () => undefined,
	createAudioPlayer(sound: string) {
		let isAtEnd = false;
		return {
			seekTo: () => later(() => (isAtEnd = false)),
			play() {
				if (!isAtEnd) phone.events.push(`sound ${sound}`);
				isAtEnd = true;
			},
		};
	},
};

export const haptics = {
	ImpactFeedbackStyle: { Light: "light" },
	NotificationFeedbackType: { Success: "success", Warning: "warning", Error: "error" },
	impactAsync: async (style: string) => void phone.events.push(`haptic ${style}`),
	/** iOS plays none while the camera runs. */
	notificationAsync: async (type: string) =>
		void (phone.camera || phone.events.push(`vibration ${type}`)),
};

const permission = async () => ({
	status: phone.cameraPermission,
	granted: phone.cameraPermission === "granted",
});

export const camera = {
	Camera: {
		getCameraPermissionsAsync: permission,
		requestCameraPermissionsAsync() {
			if (phone.cameraPermission === "undetermined") phone.cameraPermission = "denied";
			return permission();
		},
	},
	CameraView(props) {
		useEffect(() => {
			phone.camera = props;
			return () => void (phone.camera = null);
		});
		return createElement("CameraView");
	},
};

import { readFileSync } from "node:fs";
import { createElement, useEffect, useState } from "react";
import { Platform } from "react-native";

/** What the phone's modules were asked to do, and the state that tests give them. */
export const phone = {
	values: new Map<string, string>(),
	/** How much text AsyncStorage takes, and the keys that it fails to read. */
	room: Infinity,
	unreadable: null as RegExp | null,
	fillStorage: () => (phone.room = storedLength()),
	/** Writes to AsyncStorage, sounds and vibrations, in order. */
	events: [] as string[],
	/** "askable" is Android's state after one refusal, or once "Only this time" has lapsed. */
	cameraPermission: "granted" as "granted" | "undetermined" | "askable" | "denied",
	/** What the person answers to the system's question, and how often it was shown. */
	allowsCamera: false,
	cameraQuestions: 0,
	/** The running camera's props. */
	camera: null as Record<string, any> | null,
	networkListeners: new Set<(state: object) => void>(),
	probesInternet: true,
	reset() {
		phone.values.clear();
		[phone.room, phone.unreadable] = [Infinity, null];
		phone.events = [];
		phone.cameraPermission = "granted";
		phone.allowsCamera = false;
		phone.cameraQuestions = 0;
	},
};

const later = <T,>(job: () => T) => new Promise((resolve) => setTimeout(resolve, 1)).then(job);

const storedLength = () => [...phone.values.values()].reduce((sum, { length }) => sum + length, 0);

const [FULL, UNREADABLE] =
	Platform.OS === "android"
		? ["database or disk is full (code 13 SQLITE_FULL)", "Row too big to fit into CursorWindow"]
		: ["Failed to write value.", "Failed to read storage file."];

export const asyncStorage = {
	getItem: (key: string) =>
		later(() => {
			if (phone.unreadable?.test(key)) throw new Error(UNREADABLE);
			return phone.values.get(key) ?? null;
		}),
	setItem: (key: string, value: string) =>
		later(() => {
			if (value.length > 2e6) throw new Error("Row too big to fit into CursorWindow");
			if (storedLength() - (phone.values.get(key)?.length ?? 0) + value.length >= phone.room)
				throw new Error(FULL);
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

/** Android may not start a clip that is shorter than its audio buffer. */
const SHORTEST_CLIP_MS = 250;

function lengthOf(sound: string) {
	const wav = readFileSync(`assets/sounds/${sound}.wav`);
	return (1000 * wav.readUInt32LE(40)) / wav.readUInt32LE(28);
}

export const audio = {
	setAudioModeAsync: async () => undefined,
	createAudioPlayer(sound: string) {
		let isAtEnd = false;
		let staysSilent = Platform.OS === "android" && lengthOf(sound) < SHORTEST_CLIP_MS;
		return {
			seekTo: () => later(() => (isAtEnd = false)),
			play() {
				if (!isAtEnd && !staysSilent) phone.events.push(`sound ${sound}`);
				[isAtEnd, staysSilent] = [true, false];
			},
		};
	},
};

/** What a hand can tell of a pattern of rests and pulses: their number, and short from long. */
export function vibrateByPattern(pattern: number[]) {
	const pulses = pattern.filter((_ms, at) => at % 2 === 1);
	phone.events.push(`vibration ${pulses.map((ms) => (ms < 150 ? "short" : "long")).join("-")}`);
}

const ANDROID_NOTIFICATIONS = {
	success: [0, 40, 100, 40],
	warning: [0, 40, 120, 60],
	error: [0, 60, 100, 40, 80, 50],
};

export const haptics = {
	ImpactFeedbackStyle: { Light: "light" },
	NotificationFeedbackType: { Success: "success", Warning: "warning", Error: "error" },
	impactAsync: async (style: string) => void phone.events.push(`haptic ${style}`),
	async notificationAsync(type: string) {
		if (Platform.OS === "android") vibrateByPattern(ANDROID_NOTIFICATIONS[type]);
		// iOS plays none while the camera runs.
		else if (!phone.camera) phone.events.push(`vibration ${type}`);
	},
};

const permission = async () => ({
	status: phone.cameraPermission === "askable" ? "denied" : phone.cameraPermission,
	granted: phone.cameraPermission === "granted",
	canAskAgain: phone.cameraPermission !== "denied",
});

/** CameraView drops an event that equals the last one of its type, for this long. */
const REPEAT_AFTER_MS = 500;

export const camera = {
	Camera: {
		getCameraPermissionsAsync: permission,
		requestCameraPermissionsAsync() {
			const before = phone.cameraPermission;
			if (before === "undetermined" || before === "askable") {
				phone.cameraQuestions++;
				const asksAgain = Platform.OS === "android" && before === "undetermined";
				phone.cameraPermission = phone.allowsCamera ? "granted" : asksAgain ? "askable" : "denied";
			}
			return permission();
		},
	},
	CameraView(props) {
		const [lastOfType] = useState(() => new Map());
		useEffect(() => {
			function onBarcodeScanned(event) {
				const [last, json] = [lastOfType.get(event.type), JSON.stringify(event)];
				if (last?.json === json && Date.now() - last.at < REPEAT_AFTER_MS) return;
				lastOfType.set(event.type, { json, at: Date.now() });
				props.onBarcodeScanned(event);
			}
			phone.camera = { ...props, onBarcodeScanned };
			return () => void (phone.camera = null);
		});
		return createElement("CameraView");
	},
};

import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import {
	impactAsync,
	ImpactFeedbackStyle,
	notificationAsync,
	NotificationFeedbackType,
} from "expo-haptics";
import { Platform, Vibration } from "react-native";
import type { Signal } from "@/core/capture/machine/state";
import { logFailureOf } from "@/core/failures";
import { SignalQueue } from "./signalQueue";

const SOUNDS: Record<Signal, number> = {
	saved: require("@/assets/sounds/saved.wav"),
	waiting: require("@/assets/sounds/waiting.wav"),
	problem: require("@/assets/sounds/problem.wav"),
};
const NOTIFICATIONS: Record<Signal, NotificationFeedbackType> = {
	saved: NotificationFeedbackType.Success,
	waiting: NotificationFeedbackType.Warning,
	problem: NotificationFeedbackType.Error,
};
/** Pulses and rests in milliseconds. Outside iOS, expo-haptics' success and warning feel alike. */
const PATTERNS: Record<Signal, number[]> = {
	saved: [70],
	waiting: [70, 110, 70],
	problem: [220, 100, 220],
};

export interface Outputs {
	beep: boolean;
	vibrate: boolean;
}

const players: Partial<Record<Signal, AudioPlayer>> = {};
const queue = new SignalQueue();

// A device without a speaker or a vibrator must still count, so their failures are only logged.

export async function prepareSounds(): Promise<void> {
	for (const signal of Object.keys(SOUNDS) as Signal[]) {
		players[signal] = createAudioPlayer(SOUNDS[signal], { keepAudioSessionActive: true });
	}
	await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
}

async function sound(signal: Signal): Promise<void> {
	await players[signal]?.seekTo(0);
	players[signal]?.play();
}

async function vibrate(signal: Signal): Promise<void> {
	// Android's patterns start with a rest, and a browser's with a pulse. Safari has none.
	if (Platform.OS === "android") Vibration.vibrate([0, ...PATTERNS[signal]]);
	else if (Platform.OS === "web" && "vibrate" in navigator) Vibration.vibrate(PATTERNS[signal]);
	else await notificationAsync(NOTIFICATIONS[signal]);
}

export function giveSignal(signal: Signal, outputs: Outputs): void {
	queue.add(signal, () => {
		if (outputs.beep) sound(signal).catch(logFailureOf("Playing a sound"));
		if (outputs.vibrate) vibrate(signal).catch(logFailureOf("Vibrating"));
	});
}

/** A phone has one vibrator, so a tap's haptic would end a refusal's. */
export function giveTapHaptic(): void {
	if (queue.isFree()) impactAsync(ImpactFeedbackStyle.Light).catch(logFailureOf("Vibrating"));
}

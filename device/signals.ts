import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import {
	impactAsync,
	ImpactFeedbackStyle,
	notificationAsync,
	NotificationFeedbackType,
} from "expo-haptics";
import type { Signal } from "@/core/capture/machine/state";
import { ignore } from "@/core/errors";

const SOUNDS: Record<Signal, number> = {
	saved: require("@/assets/sounds/saved.wav"),
	waiting: require("@/assets/sounds/waiting.wav"),
	problem: require("@/assets/sounds/problem.wav"),
};
const VIBRATIONS: Record<Signal, NotificationFeedbackType> = {
	saved: NotificationFeedbackType.Success,
	waiting: NotificationFeedbackType.Warning,
	problem: NotificationFeedbackType.Error,
};
const PROBLEM_MS = 600;

export interface Outputs {
	beep: boolean;
	vibrate: boolean;
}

const players: Partial<Record<Signal, AudioPlayer>> = {};
let isProblemSounding = false;
let afterProblem: (() => void) | null = null;

// A device without a speaker or a vibrator must still count, so their failures are ignored.

export async function prepareSounds(): Promise<void> {
	for (const signal of Object.keys(SOUNDS) as Signal[]) {
		players[signal] = createAudioPlayer(SOUNDS[signal], { keepAudioSessionActive: true });
	}
	await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" }).catch(
		ignore,
	);
}

/** A problem is heard to its end; of the signals that come meanwhile, the last follows it. */
export function giveSignal(signal: Signal, outputs: Outputs): void {
	if (isProblemSounding) {
		afterProblem = () => giveSignal(signal, outputs);
		return;
	}
	const player = players[signal];
	if (outputs.beep)
		player
			?.seekTo(0)
			.then(() => player.play())
			.catch(ignore);
	if (outputs.vibrate) notificationAsync(VIBRATIONS[signal]).catch(ignore);
	if (signal !== "problem") return;
	isProblemSounding = true;
	setTimeout(() => {
		const next = afterProblem;
		[isProblemSounding, afterProblem] = [false, null];
		next?.();
	}, PROBLEM_MS);
}

export function giveTapHaptic(): void {
	impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
}

import Constants from "expo-constants";
import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";
import { AppState, Platform } from "react-native";
import { unstable_LowPriority, unstable_scheduleCallback } from "scheduler";
import type { Clock, Pause, Sha256, Sleep } from "@/core/ports";

export const appVersion: string = Constants.expoConfig?.version ?? "0.0.0";

/** The web build is served by its own server. */
export const serverUrl: string =
	Platform.OS === "web" ? "/api" : Constants.expoConfig?.extra?.serverUrl;

export const monthFirst = /^\D*11\D+22/.test(new Date(2001, 10, 22).toLocaleDateString());

export const clock: Clock = () => Date.now();

export const newId = (): string => randomUUID();

export const sha256: Sha256 = async (bytes) => {
	const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
	return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, "0")).join("");
};

/** React's scheduler puts input and rendering first, and does not wait for a frame as a timer does. */
export const pause: Pause = () =>
	new Promise((resolve) => unstable_scheduleCallback(unstable_LowPriority, () => resolve()));

export const sleep: Sleep = (ms, signal) =>
	new Promise((resolve) => {
		const timer = setTimeout(resolve, ms);
		signal?.addEventListener("abort", () => resolve(clearTimeout(timer)));
	});

export function isInForeground(): boolean {
	return AppState.currentState !== "background";
}

export function onForegroundChange(listener: (isActive: boolean) => void): () => void {
	const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
	return () => subscription.remove();
}

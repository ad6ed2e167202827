import { create } from "zustand";
import { messageOf } from "@/contract/wording";
import { ignore } from "@/core/errors";
import { prepareCamera } from "@/device/camera";
import { onConnectionChange } from "@/device/network";
import { prepareSounds } from "@/device/signals";
import { clock, isInForeground, onForegroundChange } from "@/device/system";
import { claimWindow } from "@/device/window";
import { loadAccount, useAccount } from "./account";
import { openCatalogue, tidyCatalogue } from "./catalogue";
import { closeQueue, openQueue, runQueue } from "./exports";
import { loadPreferences } from "./preferences";
import { openSessions } from "./sessions";
import { useNow } from "./gates";
import { applySettings, forgetAnswers, noteConnection, pullSettings, useSync } from "./sync";

const POLL_MS = 60_000;
const CLOCK_TICK_MS = 5000;

interface LaunchState {
	isReady: boolean;
	/** Why the app has not started. */
	notice: string | null;
}

export const useLaunch = create<LaunchState>(() => ({ isReady: false, notice: null }));

function checkIn(): void {
	useNow.setState(clock(), true);
	pullSettings().catch(ignore);
	void runQueue();
}

function keepInTouch(): () => void {
	const timers = [
		setInterval(() => isInForeground() && checkIn(), POLL_MS),
		setInterval(() => useNow.setState(clock(), true), CLOCK_TICK_MS),
	];
	const stops = [
		onForegroundChange((isActive) => isActive && checkIn()),
		onConnectionChange((isOnline) => {
			const isBack = isOnline && !useSync.getState().isOnline;
			noteConnection(isOnline);
			if (!isBack) return;
			pullSettings().catch(ignore);
			void runQueue(() => true);
		}),
		useAccount.subscribe(({ grant }, earlier) => {
			if (grant && !earlier.grant) checkIn();
			if (!grant && earlier.grant) forgetAnswers();
		}),
	];
	applySettings().catch(ignore);
	checkIn();
	return () => {
		closeQueue();
		forgetAnswers();
		timers.forEach(clearInterval);
		stops.forEach((stop) => stop());
	};
}

/** Opens what is stored, and keeps it in step with the server. Gives a way to stop. */
export async function launch(): Promise<() => void> {
	try {
		await claimWindow(() =>
			useLaunch.setState({
				notice: "The app is open in another tab. Close that one to go on here.",
			}),
		);
		await Promise.all([loadPreferences(), loadAccount(), openCatalogue(), openSessions()]);
		await openQueue();
	} catch (error) {
		useLaunch.setState({
			notice: `The app can't open its stored data, and has changed none of it. ${messageOf(error)}`,
		});
		return ignore;
	}
	tidyCatalogue();
	prepareSounds().catch(ignore);
	prepareCamera().catch(ignore);
	useLaunch.setState({ isReady: true, notice: null });
	return keepInTouch();
}

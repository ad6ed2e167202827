import { create } from "zustand";
import { messageOf } from "@/contract/wording";
import { logFailureOf } from "@/core/failures";
import { prepareCamera } from "@/device/camera";
import { onConnectionChange } from "@/device/network";
import { prepareSounds } from "@/device/signals";
import { clock, isInForeground, onForegroundChange } from "@/device/system";
import { fetchNewestVersion, runNewestVersion } from "@/device/updates";
import { claimWindow } from "@/device/window";
import { loadAccount, useAccount } from "./account";
import { openArchive } from "./archive";
import { openCatalogue, tidyCatalogue } from "./catalogue";
import { closeQueue, openQueue, runQueue } from "./exports";
import { collectFailures, loadFailures, saveFailures } from "./failures";
import { useNow } from "./gates";
import { loadPreferences } from "./preferences";
import { openSessions } from "./sessions";
import { openStorage, secureStorage } from "./storage";
import { applySettings, forgetAnswers, noteConnection, pullSettingsUnasked, useSync } from "./sync";

const POLL_MS = 60_000;
const VERSION_POLL_MS = 60 * POLL_MS;
const CLOCK_TICK_MS = 5000;

interface LaunchState {
	isReady: boolean;
	/** Why the app has not started. */
	notice: string | null;
}

export const useLaunch = create<LaunchState>(() => ({ isReady: false, notice: null }));

function checkIn(): void {
	useNow.setState(clock(), true);
	void pullSettingsUnasked();
	void runQueue();
	saveFailures();
}

function fetchApp(): void {
	fetchNewestVersion().catch(logFailureOf("Fetching the app for use offline"));
}

function keepInTouch(): () => void {
	const timers = [
		setInterval(() => isInForeground() && checkIn(), POLL_MS),
		setInterval(fetchApp, VERSION_POLL_MS),
		setInterval(() => useNow.setState(clock(), true), CLOCK_TICK_MS),
	];
	const stops = [
		onForegroundChange((isActive) => isActive && checkIn()),
		onConnectionChange((isOnline) => {
			const isBack = isOnline && !useSync.getState().isOnline;
			noteConnection(isOnline);
			if (!isBack) return;
			void pullSettingsUnasked();
			void runQueue({ all: true });
			fetchApp();
		}),
		useAccount.subscribe(({ grant, appInfo }, earlier) => {
			if (grant && !earlier.grant) checkIn();
			if (!grant && earlier.grant) forgetAnswers();
			if (appInfo && appInfo !== earlier.appInfo) fetchApp();
		}),
	];
	applySettings().catch(logFailureOf("Applying the settings"));
	checkIn();
	fetchApp();
	return () => {
		closeQueue();
		forgetAnswers();
		timers.forEach(clearInterval);
		stops.forEach((stop) => stop());
	};
}

/** Opens what is stored, and keeps it in step with the server. Gives a way to stop, if it has started. */
export async function launch(): Promise<(() => void) | null> {
	collectFailures();
	try {
		await claimWindow(() =>
			useLaunch.setState({
				notice: "The app is open in another tab. Close that one to go on here.",
			}),
		);
		await runNewestVersion().catch(logFailureOf("Starting the newest version"));
		await openStorage();
		await Promise.all([loadPreferences(), loadAccount(), openCatalogue(), openSessions()]);
		openArchive();
		await Promise.all([openQueue(), loadFailures()]);
	} catch (error) {
		useLaunch.setState({
			notice: `The app can't open its stored data, all of which is kept. ${messageOf(error)}`,
		});
		return null;
	}
	secureStorage();
	tidyCatalogue();
	prepareSounds().catch(logFailureOf("Preparing the sounds"));
	prepareCamera().catch(logFailureOf("Preparing the camera"));
	useLaunch.setState({ isReady: true, notice: null });
	return keepInTouch();
}

import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { AppState, Keyboard, Platform } from "react-native";
import { IDLE_MS } from "@/core/capture/flow";
import { useAccount } from "@/stores/account";
import { useCatalogue } from "@/stores/catalogue";
import { useLaunch } from "@/stores/launch";
import { usePreferences } from "@/stores/preferences";
import { useSync } from "@/stores/sync";
import { rowsOf, type DemoServer, startDemo } from "@/testing/demoServer";
import { disk } from "./fileSystem";
import { phone } from "./hardware";
import { dismissKeyboard, focusedId, showKeyboard, tapInput, typeKeys } from "./textInput";

const PATIENCE = { timeout: 20_000, interval: 20 };
const appStateListeners = new Set<(state: string) => void>();

const routes = getMockContext("./app");
// Routes load on first use, which from a cold cache would outlast any wait below.
routes.keys().forEach(routes);

export let server: DemoServer;

export const until = (check: () => unknown) => waitFor(check, PATIENCE);
export const sees = (text: string | RegExp) => screen.findByText(text, {}, PATIENCE);
export const press = async (testID: string) =>
	fireEvent.press(await screen.findByTestId(testID, {}, PATIENCE));
export const pressLabel = async (label: string) =>
	fireEvent.press(await screen.findByLabelText(label, {}, PATIENCE));
export const scannerIsReady = () => until(() => expect(focusedId()).toBe("scanner-input"));

export function setAppState(state: string) {
	AppState.currentState = state;
	act(() => [...appStateListeners].forEach((listener) => listener(state)));
	// Whatever `showSoftInputOnFocus` says.
	if (state === "active" && Platform.OS === "android" && focusedId()) act(() => showKeyboard(true));
}

export function setConnected(isConnected: boolean) {
	act(() => phone.networkListeners.forEach((listener) => listener({ isConnected })));
}

/** Starts the app with nothing but what is on the phone. */
export function launchApp() {
	for (const store of [useAccount, useCatalogue, useLaunch, usePreferences, useSync])
		store.setState(store.getInitialState());
	render(<ExpoRoot context={routes} location="/" />);
}

/** Whatever the app still stores as it goes is lost, as it is when the system ends it. */
export async function killApp() {
	const stored = [...phone.values];
	screen.unmount();
	await new Promise((resolve) => setTimeout(resolve, IDLE_MS + 100));
	phone.values.clear();
	for (const [key, value] of stored) phone.values.set(key, value);
}

export async function signIn() {
	launchApp();
	fireEvent.changeText(await screen.findByTestId("email", {}, PATIENCE), "demo@example.com");
	fireEvent.changeText(screen.getByTestId("password"), "demo");
	await press("sign-in");
	await screen.findByTestId("refresh-catalogue", {}, PATIENCE);
}

export async function openCapture(type = "inventory") {
	await press(`type-${type}`);
	await screen.findByTestId("line-count", {}, PATIENCE);
	await scannerIsReady();
}

export async function openSettings() {
	await pressLabel("Settings");
	tapInput("pin");
	typeKeys("1234", 200);
	await press("unlock");
	await sees("Sign out");
}

export async function sendRows(...columns: string[]) {
	await press("open-summary");
	await press("send");
	await until(async () => expect(await server.exports()).toHaveLength(1));
	await sees(/0 files to send/);
	return rowsOf((await server.exports())[0].text).map((row) =>
		columns
			.map((name) => row[name])
			.join(" ")
			.trim(),
	);
}

beforeEach(async () => {
	// The app works by itself here, against a real server, so most of its updates follow no act().
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
	server = await startDemo();
	// Not sooner: the last test's app stores the failure of any call that its server's end cut off.
	disk.reset();
	phone.reset();
	AppState.currentState = "active";
	AppState.addEventListener = (_name, listener) => {
		appStateListeners.add(listener);
		return { remove: () => appStateListeners.delete(listener) };
	};
	Keyboard.dismiss = dismissKeyboard;
	axios.interceptors.request.clear();
	axios.interceptors.request.use((request) => ({
		...request,
		baseURL: request.baseURL && server.url + request.baseURL,
	}));
});

afterEach(() => server.stop());

import "react-native-gesture-handler/jestSetup";

jest.mock("react-native/Libraries/Components/TextInput/TextInput", () => ({
	__esModule: true,
	default: jest.requireActual("./textInput").NativeInput,
}));
// jest-expo has every native module, Expo Go's own among them.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-file-system", () => jest.requireActual("./fileSystem"));
jest.mock(
	"@react-native-async-storage/async-storage",
	() => jest.requireActual("./hardware").asyncStorage,
);
jest.mock("@react-native-community/netinfo", () => jest.requireActual("./hardware").netInfo);
jest.mock("expo-audio", () => jest.requireActual("./hardware").audio);
jest.mock("expo-haptics", () => jest.requireActual("./hardware").haptics);
jest.unmock("react-native/Libraries/Vibration/Vibration");
jest.mock("react-native/Libraries/Vibration/NativeVibration", () => ({
	__esModule: true,
	default: { vibrateByPattern: jest.requireActual("./hardware").vibrateByPattern },
}));
jest.mock("expo-camera", () => jest.requireActual("./hardware").camera);
jest.mock("@/assets/sounds/saved.wav", () => "saved");
jest.mock("@/assets/sounds/waiting.wav", () => "waiting");
jest.mock("@/assets/sounds/problem.wav", () => "problem");
jest.mock("expo-crypto", () => {
	const { webcrypto } = jest.requireActual("node:crypto");
	return {
		CryptoDigestAlgorithm: { SHA256: "SHA-256" },
		digest: (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes),
		randomUUID: () => webcrypto.randomUUID(),
	};
});
jest.mock("expo-constants", () => ({
	__esModule: true,
	...jest.requireActual("expo-constants"),
	default: {
		expoConfig: { version: "1.0.0", scheme: "storeinventory", extra: { serverUrl: "/api" } },
	},
}));
// FlashList's own jestSetup is broken, and all that it needs is a size.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
	const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
	return {
		...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
		measureParentSize: sized(700),
		measureFirstChildLayout: sized(700),
		measureItemLayout: sized(60),
	};
});

// A sound that is still queued would otherwise reach for the phone after Jest has taken it away.
const [timers, startTimer] = [[], setTimeout];
globalThis.setTimeout = (...args) => timers[timers.push(startTimer(...args)) - 1];
afterAll(() => timers.forEach((timer) => clearTimeout(timer)));

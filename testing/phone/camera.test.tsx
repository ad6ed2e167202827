import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import {
	launchApp,
	openCapture,
	press,
	pressLabel,
	sees,
	sendRows,
	setAppState,
	signIn,
	until,
} from "./app";
import { hold, holdOver, release, showFrame } from "./camera";
import { phone } from "./hardware";
import { typeKeys } from "./textInput";

const [OIL, PASTA, PENNE] = ["8001234567895", "8009990000023", "8009990000030"];
const CAMERA_OFF = "Camera off – enable in system settings";
const on = (platform) => (Platform.OS === platform ? test : test.skip);

async function start() {
	await signIn();
	await openCapture();
}

test("a read is stored, and then felt and heard with the camera off", async () => {
	await start();
	hold();
	phone.events = [];
	await showFrame({ text: PASTA });
	await until(() =>
		expect(phone.events.filter((event) => /^(stored log|vibration|sound)/.test(event))).toEqual([
			"stored log",
			expect.stringMatching(/^vibration/),
			"sound saved",
		]),
	);
	expect(phone.camera).toBeNull();
});

test("only the aimed code counts, once a press, and one beside the mark never", async () => {
	await start();
	await holdOver({ text: OIL, y: 110 });
	await holdOver({ text: OIL, x: -400 });
	await holdOver({ text: PASTA }, { text: PENNE, y: 45 }, { text: OIL, y: -110 });
	expect(await sendRows("code", "qty")).toEqual([`${PASTA} 1.000`]);
});

test("a neighbour that is reported first does not count", async () => {
	await start();
	await holdOver({ text: PENNE, y: 55 }, { text: PASTA });
	await holdOver({ text: OIL });
	// Android never tells of the second code, so that press reads nothing.
	expect(await sendRows("code")).toEqual(Platform.OS === "ios" ? [PASTA, OIL] : [OIL]);
});

on("ios")("Code 39, which comes without corners, counts only when it is alone", async () => {
	await start();
	await holdOver({ text: "12345", type: "code39" }, { text: PASTA, y: 110 });
	await holdOver({ text: "12345", type: "code39" });
	expect(await sendRows("code", "qty")).toEqual([`${OIL} 1.000`]);
});

test("the camera runs only while held, lights its torch once ready, and stops in the background", async () => {
	await start();
	await pressLabel("Torch");
	expect(phone.camera).toBeNull();
	hold();
	const { onCameraReady, enableTorch } = phone.camera;
	act(onCameraReady);
	expect([enableTorch, phone.camera.enableTorch]).toEqual([false, true]);
	await showFrame();
	const lateCamera = phone.camera;
	release();
	expect(phone.camera).toBeNull();
	const cornerPoints = [0, 1, 2, 3].map(() => ({ x: 180, y: 160 }));
	await act(async () => lateCamera.onBarcodeScanned({ type: "ean13", data: PASTA, cornerPoints }));
	hold();
	setAppState("background");
	expect(phone.camera).toBeNull();
	typeKeys(`${OIL}\n`);
	expect(await sendRows("code")).toEqual([OIL]);
});

test("a tap too short to read says so, until the next press or read, or for a moment", async () => {
	await start();
	const tap = () => {
		hold();
		release();
		screen.getByText("Hold it down");
	};
	tap();
	await holdOver();
	screen.getByText("Hold to scan");
	tap();
	typeKeys(`${OIL}\n`);
	await sees("1 line");
	screen.getByText("Hold to scan");
	hold();
	await showFrame({ text: PASTA });
	await sees("2 lines");
	release();
	screen.getByText("Hold to scan");
	tap();
	await sees("Hold to scan");
});

test("a camera that can't start says why, and not to hold it down", async () => {
	await start();
	hold();
	act(() => phone.camera.onMountError({ message: "it is in use" }));
	release();
	await sees("The camera did not start: it is in use");
	screen.getByText("Hold to scan");
});

on("ios")("no swipe leaves Capture or Summary, where a finger holds or swipes", async () => {
	await start();
	typeKeys(`${OIL}\n`);
	await press("open-summary");
	await sees("Send");
	const swipesBack = (route) =>
		screen.UNSAFE_root.find(
			({ type, props }) => typeof type === "string" && props.screenId?.startsWith(route),
		).props.gestureEnabled ?? true;
	expect([swipesBack("capture/"), swipesBack("summary/")]).toEqual([false, false]);
});

test("a refused camera leads to the system's settings, and is checked again on return", async () => {
	phone.cameraPermission = "undetermined";
	const openSystemSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
	openSystemSettings.mockClear();
	await start();
	// Android lets an app ask twice.
	const questions = Platform.OS === "android" ? 2 : 1;
	for (let asked = 0; asked < questions; asked++) {
		await act(async () => hold());
		await sees(CAMERA_OFF);
	}
	expect([phone.cameraQuestions, openSystemSettings.mock.calls.length]).toEqual([questions, 0]);
	await act(async () => hold());
	expect([openSystemSettings.mock.calls.length, phone.camera]).toEqual([1, null]);
	phone.cameraPermission = "granted";
	setAppState("active");
	await sees("Hold to scan");
});

on("android")('a lapsed "Only this time" is asked for again', async () => {
	Object.assign(phone, { cameraPermission: "askable", allowsCamera: true });
	await start();
	screen.getByText("Hold to scan");
	await act(async () => hold());
	release();
	await holdOver({ text: PASTA });
	expect([await sendRows("code"), phone.cameraQuestions]).toEqual([[PASTA], 1]);
});

test("the device QR screen asks once, though Android's question sends the app away and back", async () => {
	phone.cameraPermission = "undetermined";
	launchApp();
	fireEvent.press(await sees("Scan device QR"));
	await sees(CAMERA_OFF);
	setAppState("background");
	setAppState("active");
	await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
	expect(phone.cameraQuestions).toBe(1);
	screen.getByText(CAMERA_OFF);
});

test("the device QR screen too reads only what is aimed at", async () => {
	launchApp();
	fireEvent.press(await sees("Scan device QR"));
	await until(() => expect(phone.camera).not.toBeNull());
	const anotherDevice = JSON.stringify({ v: 1, companyId: "grocer", deviceId: "2", token: "t" });
	await showFrame({ type: "qr", text: anotherDevice, y: 130 });
	await showFrame({ type: "qr", text: "https://example.com" });
	await sees(/This is not a device QR code/);
});

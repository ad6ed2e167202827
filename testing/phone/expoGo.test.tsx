import { openCapture, sendRows, signIn } from "./app";
import { typeKeys } from "./textInput";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => true }));

test("in Expo Go, which has one folder for the app, it downloads, counts and sends", async () => {
	await signIn();
	await openCapture();
	typeKeys("8009990000023\n");
	expect(await sendRows("code")).toEqual(["8009990000023"]);
});

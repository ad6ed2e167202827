import { screen } from "@testing-library/react-native";
import { rowsOf } from "@/testing/demoServer";
import {
	killApp,
	launchApp,
	openCapture,
	openSettings,
	press,
	pressLabel,
	sees,
	server,
	setAppState,
	setConnected,
	signIn,
	until,
} from "./app";
import { disk } from "./fileSystem";
import { phone } from "./hardware";
import { typeKeys } from "./textInput";

const [PASTA, PENNE] = ["8009990000023", "8009990000030"];

async function captureTwoLines() {
	await signIn();
	await openCapture();
	typeKeys(`${PASTA}\n${PENNE}\n`);
	await sees("2 lines");
}

const arrives = (codes) =>
	until(async () =>
		expect(
			(await server.exports()).map(({ text }) => rowsOf(text).map(({ code }) => code)),
		).toEqual([codes]),
	);

test("on a full phone a line is deleted and the rest is sent, over a kill and an expired token", async () => {
	await captureTwoLines();
	setConnected(false);
	phone.fillStorage();
	disk.isFull = true;
	await press("open-summary");
	await press("line-1");
	await press("delete-line");
	await press("confirm");
	await sees(/^1 line · total/);
	await press("send");
	await sees(/1 file to send/);
	await killApp();
	await server.faults({ expiredTokens: "access" });
	launchApp();
	await arrives([PENNE]);
	await pressLabel("Export queue");
	await sees("No backup copy yet: the device's storage is full");
	expect([...disk.files.keys()].filter((path) => path.endsWith(".csv"))).toEqual([]);
});

test("a record that the phone can't read is rebuilt, and a bad PIN count does not shut Settings", async () => {
	await captureTwoLines();
	await killApp();
	phone.unreadable = /^session:/;
	phone.values.set("pin", '{"format":2,"value":{"wrong":"many"}}');
	launchApp();
	await sees(/Some stored data can't be read/);
	await openCapture();
	await press("open-summary");
	await press("send");
	await sees(/rebuilt from its lines/);
	await press("confirm");
	await arrives([PASTA, PENNE]);
	await openSettings();
	await press("open-log");
	await sees("“pin” is damaged, and was set aside");
	setAppState("background");
	setAppState("active");
	await screen.findByTestId("pin");
	expect(screen.queryByText("Problem log")).toBeNull();
});

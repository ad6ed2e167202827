import { fireEvent, screen } from "@testing-library/react-native";
import { Platform, View } from "react-native";
import {
	killApp,
	launchApp,
	openCapture,
	press,
	pressLabel,
	scannerIsReady,
	sees,
	sendRows,
	server,
	setConnected,
	signIn,
	until,
} from "./app";
import { hold, showFrame } from "./camera";
import { phone } from "./hardware";
import { inputWith, loseFocus, showKeyboard, tapInput, typeKeys } from "./textInput";

const [OIL, PASTA, PENNE] = ["8001234567895", "8009990000023", "8009990000030"];

test("sign in, read by camera, scanner and keyboard, survive a kill, edit and send", async () => {
	await signIn();
	await openCapture();
	hold();
	await showFrame({ text: PASTA });
	await sees("1 line");
	expect(phone.camera).toBeNull();
	typeKeys(`${PENNE}\n`);
	tapInput("manual-code");
	typeKeys("12345\n", 200);
	await sees("3 lines");

	await killApp();
	launchApp();
	await openCapture();
	await press("open-summary");
	await press("line-2");
	await sees("Line 2");
	tapInput("field-qty");
	typeKeys("2", 200);
	await press("save-line");
	await sees("3 lines · total 14");
	await pressLabel("Back");
	expect(await sendRows("code", "qty", "source")).toEqual([
		`${PASTA} 1.000 camera`,
		`${PENNE} 12.000 scanner`,
		`${OIL} 1.000 manual`,
	]);
});

test.each([
	["Enter", "\n"],
	["Tab", "\t"],
])(
	"reads that end in %s outrun the focus and the field's text, and all count",
	async (_name, suffix) => {
		await signIn();
		await openCapture();
		typeKeys(PASTA + suffix);
		await sees("1 line");
		await scannerIsReady();
		tapInput("field-qty");
		typeKeys("10", 200);
		typeKeys("8", 700);
		typeKeys(`${PENNE.slice(1)}${suffix}${OIL}${suffix}${PENNE}${suffix}`);
		await sees("3 lines");
		await scannerIsReady();
		await until(() =>
			expect(["field-qty", "manual-code", "field-note"].map((id) => inputWith(id).text)).toEqual([
				"",
				"",
				"",
			]),
		);
		expect(await sendRows("code", "qty", "note")).toEqual([
			`${PASTA} 10.000`,
			`${PENNE} 2.000`,
			`${OIL} 1.000`,
		]);
	},
);

test("a tap on a field in mid-read does not split the read", async () => {
	await signIn();
	await openCapture();
	typeKeys("12345");
	tapInput("field-note", 0);
	typeKeys("6\n");
	await sees(/Item not in catalogue/);
	await press("save-line");
	expect(await sendRows("code", "note")).toEqual(["123456"]);
});

test("the hidden input is cleared only when idle, and gets the focus back by itself", async () => {
	await signIn();
	await openCapture();
	typeKeys(`${PASTA}\n`.repeat(20));
	await until(() => expect(inputWith("scanner-input").text).toBe(""));
	loseFocus();
	await scannerIsReady();
	typeKeys(`${PASTA}\n`);
	expect(await sendRows("qty")).toEqual(["21.000"]);
});

test("a read is heard and listed when the licence runs out while a field has the focus", async () => {
	await signIn();
	await openCapture();
	tapInput("field-qty");
	await server.settings({ licenceValidUntil: "2020-01-01T00:00:00Z" });
	setConnected(false);
	setConnected(true);
	await sees(/Licence expired/);
	await scannerIsReady();
	typeKeys(`${PASTA}\n`);
	await sees("1 not counted");
	await until(() => expect(phone.events).toContain("sound problem"));
});

test("the soft keyboard takes the pad's place, and gives it back after a read or Back", async () => {
	await signIn();
	await openCapture();
	for (const leave of [() => typeKeys(`${PASTA}\n`), () => showKeyboard(false)]) {
		tapInput("field-note");
		expect(screen.queryByTestId("number-pad")).toBeNull();
		leave();
		await sees("Hold to scan");
		await scannerIsReady();
	}
});

test("no button can take the focus, and every control has a name", async () => {
	await signIn();
	await openCapture("goodsIn");
	const buttons = screen.UNSAFE_root.findAll(
		({ type, props }) => type === "View" && (props.role ?? props.accessibilityRole) === "button",
	);
	expect(buttons.length).toBeGreaterThan(18);
	for (const button of buttons) {
		expect(button.props.tabIndex).toBe(-1);
		expect(button).toHaveAccessibleName();
		// On Android, that would make it a Tab stop.
		expect(button.props.accessible).toBe(Platform.OS === "ios");
		expect(button.props.screenReaderFocusable).toBe(true);
	}
});

test("typing is stored within a second, and so outlives an abrupt kill", async () => {
	await signIn();
	await openCapture("goodsIn");
	typeKeys(`${PASTA}\n`);
	await sees("Saved");
	await pressLabel("7");
	tapInput("field-lot");
	typeKeys("K1", 200);
	tapInput("field-expiry");
	typeKeys("31.2.27", 200);
	await new Promise((resolve) => setTimeout(resolve, 1000));
	await killApp();

	launchApp();
	await openCapture("goodsIn");
	await sees(/The expiry was not applied/);
	await sees("lot K1");
	await press("open-summary");
	await press("send");
	await sees("1 change was not applied.");
	await press("confirm");
	await until(async () =>
		expect((await server.exports())[0].text).toContain(`${PASTA};7.000;;K1;;`),
	);
});

test("the second tap of a double tap presses no key and starts no camera that have just appeared", async () => {
	// Every control lies under the finger here, and a phone's touch has its time in `timestamp`.
	View.prototype.getBoundingClientRect = () => ({ left: 0, top: 0, right: 390, bottom: 700 });
	const touch = (timestamp) => ({ nativeEvent: { pageX: 100, pageY: 400, timestamp } });
	await signIn();
	fireEvent.press(screen.getByTestId("type-inventory"), touch(1000));
	await scannerIsReady();
	expect(screen.getByTestId("scan-hold").props.onStartShouldSetResponder(touch(1200))).toBe(false);
	fireEvent.press(screen.getByLabelText("9"), touch(1250));
	fireEvent.press(screen.getByLabelText("4"), touch(2000));
	fireEvent.press(screen.getByLabelText("4"), touch(2100));
	typeKeys(`${PASTA}\n`);
	expect(await sendRows("qty")).toEqual(["44.000"]);
});

import { fireEvent, screen } from "@testing-library/react-native";
import {
	launchApp,
	openCapture,
	press,
	scannerIsReady,
	sees,
	sendRows,
	setAppState,
	signIn,
	until,
} from "./app";
import { phone } from "./hardware";
import { focusedId, hasKeyboard, inputWith, selectAll, tapInput, typeKeys } from "./textInput";

const [OIL, PASTA, PENNE] = ["8001234567895", "8009990000023", "8009990000030"];

// It comes first, since another test's last sounds may still be queued.
test("a scan on Home opens Look up, and does not sound as a saved one", async () => {
	await signIn();
	await scannerIsReady();
	typeKeys(`${OIL}\n`);
	await sees("Olive oil 1 l");
	await until(() =>
		expect(phone.events.filter((event) => event.startsWith("sound"))).toEqual(["sound waiting"]),
	);
});

test.each([
	["Enter", "\n"],
	["Tab", "\t"],
])("in Look up, each scan that ends in %s takes the last one's place", async (_name, suffix) => {
	await signIn();
	await press("open-search");
	await until(() => expect(focusedId()).toBe("search-query"));
	typeKeys(`${PASTA}${suffix}${PENNE}${suffix}`);
	await sees("Pasta, penne, 500 g");
	await until(() => expect(inputWith("search-query").text).toBe(PENNE));
	typeKeys(OIL + suffix);
	await sees("Olive oil 1 l");
});

test("scans that end in Tab follow each other faster than the focus comes back, and none is lost", async () => {
	await signIn();
	await openCapture("goodsIn");
	typeKeys(`${PASTA}\t`.repeat(8));
	await until(() => expect(screen.getByTestId("line-total")).toHaveTextContent(/8/));
	expect(await sendRows("code", "qty")).toEqual([`${PASTA} 8.000`]);
});

test("the focus that comes back in the middle of the next scan does not split it", async () => {
	await signIn();
	await openCapture();
	typeKeys(`${PASTA}\t${PENNE.slice(0, 5)}`);
	await scannerIsReady();
	typeKeys(`${PENNE.slice(5)}\t`);
	await sees("2 lines");
	expect(await sendRows("code")).toEqual([PASTA, PENNE]);
});

test.each(["8", "84", "12"])("a scan over a selected %s leaves it as it was", async (quantity) => {
	await signIn();
	await openCapture();
	typeKeys(`${PASTA}\n`);
	await sees("1 line");
	tapInput("field-qty");
	typeKeys(quantity, 400);
	selectAll();
	typeKeys(PENNE[0], 600);
	typeKeys(`${PENNE.slice(1)}\n`);
	await sees("2 lines");
	expect(await sendRows("qty")).toEqual([`${quantity}.000`, "1.000"]);
});

test("coming back to the app leaves no keyboard over the pad", async () => {
	await signIn();
	await openCapture();
	setAppState("background");
	setAppState("active");
	await until(() => expect(hasKeyboard()).toBe(false));
	await sees("Hold to scan");
	await scannerIsReady();
	typeKeys(`${PASTA}\n`);
	await sees("1 line");
});

test("a press does not overtake a keypad's last digits", async () => {
	await signIn();
	await openCapture();
	typeKeys(`${PASTA}\n`);
	await sees("1 line");
	typeKeys("12", 200);
	fireEvent.press(screen.getByTestId("save-line"));
	await sees("Next item");
	typeKeys(PENNE[0], 2000);
	typeKeys(`${PENNE.slice(1)}\n`);
	await sees("2 lines");
	expect(await sendRows("qty")).toEqual(["12.000", "1.000"]);
});

test("the sign-in form keeps the focus from field to field, and over a visit to a password manager", async () => {
	launchApp();
	await scannerIsReady();
	tapInput("email");
	typeKeys("demo@example.com\n", 200);
	await until(() => expect(focusedId()).toBe("password"));
	setAppState("inactive");
	setAppState("active");
	await new Promise((resolve) => setTimeout(resolve, 100));
	typeKeys("demo", 200);
	await press("sign-in");
	await sees("Demo Grocer");
});

import { giveSignal, giveTapHaptic, prepareSounds } from "@/device/signals";
import { openCapture, openSettings, pressLabel, sees, signIn, until } from "./app";
import { phone } from "./hardware";
import { typeKeys } from "./textInput";

const PASTA = "8009990000023";
const given = (kind) =>
	phone.events.filter((event) => event.startsWith(kind)).map((event) => event.split(" ")[1]);

describe("signals that come together", () => {
	beforeEach(async () => {
		jest.useFakeTimers();
		await prepareSounds();
	});
	afterEach(async () => {
		await jest.runAllTimersAsync();
		jest.useRealTimers();
	});

	const give = (signals) =>
		signals.forEach((signal) => giveSignal(signal, { beep: true, vibrate: true }));

	async function heardOf(signals) {
		give(signals);
		await jest.runAllTimersAsync();
		return given("sound");
	}

	test.each([
		"saved",
		"problem problem",
		"problem problem saved",
		"problem waiting saved",
		"waiting saved saved problem",
	])("are each heard, in order: %s", async (names) => {
		expect((await heardOf(names.split(" "))).join(" ")).toBe(names);
	});

	test.each([
		["problem", 540],
		["waiting", 270],
	])("leave a %s its whole length, which no tap cuts short", async (first, ms) => {
		give([first, "saved"]);
		await jest.advanceTimersByTimeAsync(ms);
		giveTapHaptic();
		expect([given("sound"), given("vibration").length, given("haptic")]).toEqual([[first], 1, []]);
	});

	test("lose their oldest 'saved' in a flood, and no refusal or wait to one", async () => {
		const saved = Array(100).fill("saved");
		const heard = await heardOf(["problem", "waiting", ...saved, "problem", ...saved]);
		expect(heard).toEqual(["problem", "waiting", "problem", ...saved.slice(0, 6)]);
	});

	test("end after nine, and keep a wait among any number of refusals", async () => {
		const problems = Array(100).fill("problem");
		const heard = await heardOf(["problem", "waiting", ...problems, "saved"]);
		expect(heard).toEqual(["problem", "waiting", ...problems.slice(0, 7)]);
	});
});

test("the three signals sound and feel different, and beep can be switched off", async () => {
	await signIn();
	await openCapture();
	typeKeys(`8710000999885\n${PASTA}\n`);
	await until(() => expect(given("vibration")).toHaveLength(3));
	expect(new Set(given("vibration")).size).toBe(3);
	await until(() => expect(given("sound")).toEqual(["waiting", "problem", "saved"]));
	const feelOfSaved = given("vibration")[2];

	await pressLabel("Back");
	await openSettings();
	await pressLabel("Beep");
	await pressLabel("Home");
	await openCapture();
	phone.events = [];
	typeKeys(`${PASTA}\n`);
	await sees("Saved");
	expect([given("sound"), given("vibration")]).toEqual([[], [feelOfSaved]]);
});

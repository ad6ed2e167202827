import { hashSync } from "bcryptjs";
import { ReservedStore } from "@/core/reservedStore";
import { memoryKeyValues } from "@/testing/memoryStores";
import { PinGate } from "./pin";
import { versionStatus } from "./version";

test.each([
	["1.10.0", "1.9.0", "1.0.0", "current"],
	["1.9.0", "1.10.0", "1.9", "outdated"],
	["1.9.0", "v2.0.0", "1.9.1", "blocked"],
])(
	"version %s with latest %s and least %s is %s",
	(installed, latestVersion, minVersion, status) => {
		expect(versionStatus(installed, { latestVersion, minVersion })).toBe(status);
	},
);

test("five wrong PINs lock for five minutes, over restarts and a clock that is set back", async () => {
	const [keyValues, hash] = [memoryKeyValues(), hashSync("1234", 4)];
	let now = 1e12;
	const check = (pin) => new PinGate(new ReservedStore(keyValues), () => now).check(pin, hash);
	expect([await check("12"), await check("9999"), await check(" 1234 ")]).toEqual([
		"The PIN has 4 to 6 digits",
		"Wrong PIN. 4 tries left",
		null,
	]);
	for (let tries = 0; tries < 4; tries++) expect(await check("0000")).toMatch("Wrong PIN");
	expect(await check("0000")).toBe("PIN locked for 5 minutes");
	now -= 1e9;
	expect(await check("1234")).toBe("PIN locked for 5 minutes");
	now += 299_999;
	expect(await check("1234")).toBe("PIN locked for 1 minute");
	now += 1;
	expect(await check("1234")).toBeNull();
});

import { documents, privateFiles } from "@/device/files";
import { useAccount } from "@/stores/account";
import { usePreferences } from "@/stores/preferences";
import { rowsOf } from "@/testing/demoServer";
import format1 from "@/testing/format1.json";
import format2 from "@/testing/format2.json";
import {
	launchApp,
	openCapture,
	openSettings,
	press,
	pressLabel,
	sees,
	server,
	until,
} from "./app";
import { phone } from "./hardware";
import { focusedId, inputWith, typeKeys } from "./textInput";

/** The server takes files, but has nothing with which the app could replace what it stored. */
async function launchWith({ values, files }) {
	for (const [key, value] of Object.entries(values)) phone.values.set(key, value);
	for (const [path, base64] of Object.entries(files)) {
		const store = path.startsWith("private/") ? privateFiles : documents;
		await store.write(path.replace("private/", ""), Buffer.from(base64, "base64"));
	}
	await server.faults({ settings: true, cataloguePage: 1 });
	launchApp();
}

const deliveredRows = async () =>
	(await server.exports())
		.flatMap(({ text }) => rowsOf(text))
		.map(({ code, qty, lot, expiry }) => [code, qty, lot, expiry].join(" ").trim());

const setAside = () => [...phone.values.keys()].filter((key) => key.startsWith("unreadable:"));

test("a device's data in format 1 opens whole", async () => {
	await launchWith(format1);
	await until(async () => expect(await server.exports()).toHaveLength(1));
	expect(await sees("Demo Grocer")).toHaveStyle({ color: "#000000" });
	await openCapture("goodsIn");
	await sees("1 not counted");
	typeKeys("box-7\n");
	await sees("100");
	await pressLabel("Search the catalogue");
	await until(() => expect(focusedId()).toBe("search-query"));
	typeKeys("ecrou", 200);
	await press("item-row");
	await press("open-summary");
	await press("send");
	await sees("1 read was not counted.");
	await press("confirm");
	await until(async () => expect(await server.exports()).toHaveLength(2));
	await sees(/0 files to send/);
	expect(await deliveredRows()).toEqual([
		"8001234567895 1.000",
		"2012345 1.500 K1 2029-01-31",
		"BOLT-7 101.000",
	]);
	expect(setAside()).toEqual([]);
});

test("format 1's chosen folder, ended sign-in and closed session hold under their new names", async () => {
	const values = Object.entries(format1.values).map(([key, text]) => [
		key,
		text
			.replace('"cableFolder":null', '"cableFolder":"content://stock"')
			.replace('"wasDismissed":false', '"wasDismissed":true')
			.replace('"state":"open"', '"state":"closed"'),
	]);
	await launchWith({ ...format1, values: Object.fromEntries(values) });
	await openCapture("goodsIn");
	await sees("2 lines");
	expect(usePreferences.getState().sharedFolder).toBe("content://stock");
	expect(useAccount.getState().wasRevoked).toBe(true);
});

test("a device's data in format 2 opens whole", async () => {
	await launchWith(format2);
	await until(async () => expect(await server.exports()).toHaveLength(1));
	expect(await sees("Demo Grocer")).toHaveStyle({ color: "#000000" });
	await pressLabel("Sessions");
	await sees(/1 line · total 1$/);
	await sees("Show list");
	await sees(/Süd 7/);
	await openSettings();
	await press("open-log");
	await sees("No audio output");
	await pressLabel("Home");

	await openCapture("goodsIn");
	await sees("1 not counted");
	expect(inputWith("field-note").text).toBe("ahead");
	typeKeys("box-7~\n");
	await sees(/^Use .*ahead/);
	await press("save-line");
	await sees("100");
	// It was confirmed as a likely form, and so counts at once.
	typeKeys("4006381333931\n(01)08009990000023(21)S1\n");
	await sees(/serial number/i);
	await press("open-summary");
	await press("send");
	await press("confirm");
	await sees(/0 files to send/);
	await until(async () =>
		expect(await deliveredRows()).toEqual([
			"8001234567895 2.000",
			"8009990000023 1.000 K1 2029-01-31",
			"BOLT-7 100.000",
			"400638133393 2.000",
		]),
	);
	expect(setAside()).toEqual([]);
});

test("data from a newer version is left as it is", async () => {
	phone.values.set("session:1", '{"format":3,"value":{}}');
	launchApp();
	await sees(/data from a newer version of the app \(format 3\)/);
	expect([...phone.values.keys()]).toEqual(["session:1"]);
});

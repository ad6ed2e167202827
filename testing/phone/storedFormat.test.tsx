import { documents, privateFiles } from "@/device/files";
import { rowsOf } from "@/testing/demoServer";
import stored from "@/testing/format1.json";
import { launchApp, openCapture, press, pressLabel, sees, server, until } from "./app";
import { phone } from "./hardware";
import { focusedId, typeKeys } from "./textInput";

test("a device's data in format 1 opens whole", async () => {
	for (const [key, value] of Object.entries(stored.values)) phone.values.set(key, value);
	for (const [path, base64] of Object.entries(stored.files)) {
		const store = path.startsWith("private/") ? privateFiles : documents;
		await store.write(path.replace("private/", ""), Buffer.from(base64, "base64"));
	}
	await server.faults({ settings: true, cataloguePage: 1 });
	launchApp();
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
	const rows = (await server.exports()).flatMap(({ text }) => rowsOf(text));
	expect(
		rows.map(({ code, qty, lot, expiry }) => [code, qty, lot, expiry].join(" ").trim()),
	).toEqual(["8001234567895 1.000", "2012345 1.500 K1 2029-01-31", "BOLT-7 101.000"]);
});

test("data from a newer version is left as it is", async () => {
	phone.values.set("session:1", '{"format":3,"value":{}}');
	launchApp();
	await sees(/data from a newer version of the app \(format 3\)/);
	expect([...phone.values.keys()]).toEqual(["session:1"]);
});

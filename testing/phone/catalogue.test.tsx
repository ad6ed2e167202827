import { screen } from "@testing-library/react-native";
import { wireItem } from "@/testing/catalogueServer";
import {
	killApp,
	launchApp,
	openCapture,
	press,
	sees,
	sendRows,
	server,
	setConnected,
	signIn,
	until,
} from "./app";
import { disk } from "./fileSystem";
import { focusedId, typeKeys } from "./textInput";

async function searchFor(query, name) {
	await press("open-search");
	await until(() => expect(focusedId()).toBe("search-query"));
	typeKeys(query, 200);
	await sees(name);
}

test("a NUL in a description is no damage: the stored index serves after a restart", async () => {
	await server.catalogue({ items: [wireItem("Q1", { description: "Quince\0jelly" })] });
	await signIn();
	await searchFor("quince j", /Quince.jelly/);
	await killApp();
	const stored = new Set(disk.files.values());
	launchApp();
	await searchFor("elly q1", /Quince.jelly/);
	expect([...disk.files].filter(([, bytes]) => !stored.has(bytes)).map(([path]) => path)).toEqual(
		[],
	);
});

test("file handles that have gone bad lose no scan", async () => {
	await signIn();
	await openCapture();
	typeKeys("8009990000023\n");
	await sees("Pasta, spaghetti, 1 kg");
	disk.mounts++;
	typeKeys("8009990000023\n");
	expect(await sendRows("qty")).toEqual(["2.000"]);
});

test("a network that Android calls disconnected still refreshes, and is then not called offline", async () => {
	await signIn();
	setConnected(false);
	await sees(/Offline/);
	await press("refresh-catalogue");
	await sees("Up to date");
	expect(screen.queryByText(/Offline/)).toBeNull();
});

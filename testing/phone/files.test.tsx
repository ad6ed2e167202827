import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { privateFiles } from "@/device/files";
import { handOver } from "@/device/sharedFolder";
import { CATALOGUE_PATH } from "@/plugins/withPrivateCatalogue";
import { wireItem } from "@/testing/catalogueServer";
import {
	openCapture,
	openSettings,
	press,
	pressLabel,
	sees,
	sendRows,
	server,
	setAppState,
	setConnected,
	signIn,
	until,
} from "./app";
import { disk } from "./fileSystem";
import { phone } from "./hardware";
import { typeKeys } from "./textInput";

const PASTA = "8009990000023";
const pathsLike = (pattern) =>
	[...disk.files.keys()]
		.filter((path) => pattern.test(path))
		.map((path) => path.replace(/_\d{14}/, ""));

async function captureOneLine() {
	await signIn();
	await openCapture();
	typeKeys(`${PASTA}\n`);
}

test("a computer can reach both copies of a file, and not the catalogue", async () => {
	await captureOneLine();
	await sendRows();
	expect(pathsLike(/csv$/)).toEqual(
		["exports", "backup"].map(
			(folder) => `file:///app/Documents/${folder}/grocer/INV_device-01.csv`,
		),
	);
	const hidden = Platform.OS === "ios" ? "Library/Application Support" : "Documents";
	expect(pathsLike(/index.bin/)).toEqual([`file:///app/${hidden}/private/catalogue/1/index.bin`]);
	await openSettings();
	await sees(Platform.OS === "ios" ? /under Files in Finder/ : /Choose a folder/);
});

(Platform.OS === "ios" ? test : test.skip)(
	"the folder that is kept out of backups holds the whole catalogue",
	async () => {
		await signIn();
		const excluded = new RegExp(`^file:///app/Library/Application Support/${CATALOGUE_PATH}/`);
		expect(pathsLike(excluded)).toEqual(pathsLike(/./));
		expect(pathsLike(excluded)).not.toEqual([]);
	},
);

(Platform.OS === "android" ? test : test.skip)(
	"a chosen folder gets each file once; trouble with it is shown, holds nothing up, and is made good",
	async () => {
		await captureOneLine();
		await sendRows();
		await openSettings();
		disk.picked = "content://storage/tree/primary%3AStock";
		await press("choose-folder");
		await press("choose-folder");
		await sees(/a further copy in Stock/);
		await until(() =>
			expect(pathsLike(/^content/)).toEqual([`${disk.picked}%2Fgrocer%2FINV_device-01.csv`]),
		);

		const lost = [...disk.folders].filter((uri) => uri.startsWith("content"));
		lost.forEach((uri) => disk.folders.delete(uri));
		await pressLabel("Home");
		await openCapture();
		typeKeys(`${PASTA}\n`);
		await press("open-summary");
		await press("send");
		await until(async () => expect(await server.exports()).toHaveLength(2));
		await pressLabel("Export queue");
		await sees(/Not in the chosen folder yet: the folder is gone/);

		// A computer has taken the first file, and the folder is back.
		for (const path of disk.files.keys()) if (path.startsWith("content")) disk.files.delete(path);
		lost.forEach((uri) => disk.folders.add(uri));
		disk.listedEntries = 0;
		setAppState("active");
		await until(() => expect(screen.queryByText(/Not in the chosen folder/)).toBeNull());
		expect([pathsLike(/^content/).length, disk.listedEntries]).toEqual([1, 0]);
	},
);

(Platform.OS === "android" ? test : test.skip)(
	"a chosen folder never keeps half a file, nor one file under two names",
	async () => {
		const to = { chosenFolder: "content://storage/tree/primary%3AOut", subfolder: "shop" };
		disk.folders.add(to.chosenFolder);
		const file = (name) => ({ name, bytes: Uint8Array.of(1, 2) });
		await handOver(file("a.csv"), to);
		await handOver(file("a.csv"), to);
		await handOver(file("b.csv"), { ...to, formerName: "a.csv" });
		disk.isFull = true;
		await expect(handOver(file("c.csv"), to)).rejects.toThrow("storage is full");
		expect(pathsLike(/^content/)).toEqual([`${to.chosenFolder}%2Fshop%2Fb.csv`]);
	},
);

test("a queued file outlives a reset of AsyncStorage, and goes when the network is there", async () => {
	await captureOneLine();
	setConnected(false);
	await press("open-summary");
	await press("send");
	await until(() => expect(pathsLike(/outbox/)).toHaveLength(1));
	expect([await server.exports(), phone.probesInternet]).toEqual([[], false]);
	screen.unmount();
	phone.values.clear();
	await signIn();
	await until(async () =>
		expect(await server.exports()).toMatchObject([{ text: expect.stringContaining(PASTA) }]),
	);
});

test("a full disk fails a refresh with its cause, and the old catalogue stays", async () => {
	await signIn();
	await server.catalogue({ items: [wireItem(PASTA)] });
	disk.isFull = true;
	await press("refresh-catalogue");
	await sees("The device's storage is full");
	await openCapture();
	typeKeys(`${PASTA}\n`);
	await sees("Pasta, spaghetti, 1 kg");
});

test("range reads see a file's latest bytes, and keep few files open", async () => {
	for (let file = 0; file < 300; file++) {
		for (const byte of [1, 2]) {
			await privateFiles.write(`many/${file}`, Uint8Array.of(0, byte));
			expect([...(await privateFiles.readRange(`many/${file}`, 1, 4))]).toEqual([byte]);
		}
	}
	await privateFiles.remove("many");
	await expect(privateFiles.readRange("many/0", 0, 1)).rejects.toThrow("does not exist");
	expect(await privateFiles.list("many")).toEqual([]);
});

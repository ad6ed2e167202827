import { mergeTests } from "@playwright/test";
import { rowsOf } from "@/testing/demoServer";
import format1 from "@/testing/format1.json";
import { test as demoTest, expect, OIL, PASTA } from "./support/fixtures";
import { test as phoneTest } from "./support/killablePhone";

const test = mergeTests(demoTest, phoneTest);

test("a killed browser loses no saved read, and does not undo a Send", async ({
	newPhone,
	server,
}) => {
	const phone = newPhone(server);
	let app = await phone.start();
	await app.start();
	await app.scanWithoutPause([...Array(49).fill(OIL), PASTA]);
	await app.hasLines(2);
	app = await phone.restart();
	await app.open("inventory");
	await server.faults({ exports: "dropAnswer" });
	await app.send();
	await phone.kill();
	await server.faults({ exports: true });
	app = await phone.start({ route: "/sessions" });
	await expect(app.all("session-row")).toHaveText([/^InventoryQueued · 2 lines · total 50/]);
	await app.tab("Export queue");
	await app.sees(/^Failed/);
	await server.faults({ exports: false });
	await app.button("Retry").click();
	await app.sees("Delivered");
	expect((await server.exports()).map(({ text }) => rowsOf(text).map(({ qty }) => qty))).toEqual([
		["49.000", "1.000"],
	]);
});

/** As the released app left them. */
function storeFormat1(page, { values, files = {} }) {
	return page.evaluate(
		async (stored) => {
			Object.assign(localStorage, stored.values);
			for (const [path, base64] of Object.entries(stored.files)) {
				const names = (path.startsWith("private/") ? path : `documents/${path}`).split("/");
				let folder = await navigator.storage.getDirectory();
				for (const name of names.slice(0, -1))
					folder = await folder.getDirectoryHandle(name, { create: true });
				const stream = await (
					await folder.getFileHandle(names.at(-1), { create: true })
				).createWritable();
				await stream.write(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)));
				await stream.close();
			}
		},
		{ values, files },
	);
}

const KEY_COUNT = Object.keys(format1.values).length;
const STEPS = [
	["IDBDatabase", "createObjectStore", 2],
	["IDBObjectStore", "put", 1],
	["IDBObjectStore", "put", 2 * KEY_COUNT],
	["Storage", "removeItem", 1],
	["Storage", "removeItem", KEY_COUNT],
];

test("format 1 moves out of localStorage whole and once, with a kill at each stage", async ({
	newPhone,
	server,
}) => {
	await server.faults({ settings: true, cataloguePage: 1 });
	const phone = newPhone(server);
	let app = await phone.start({ route: "/health" });
	await storeFormat1(app.page, format1);
	await app.page.context().close();
	for (const step of STEPS) {
		let halted;
		const prepare = (page) => {
			halted = page.waitForEvent("console", (message) => message.text() === "halted");
			return page.addInitScript(([owner, method, nth]) => {
				const real = window[owner].prototype[method];
				window[owner].prototype[method] = function (...args) {
					if (--nth === 0) for (console.log("halted"); ;);
					return real.apply(this, args);
				};
			}, step);
		};
		await phone.start({ prepare });
		await halted;
		await phone.kill();
	}

	app = await phone.start();
	await app.delivered();
	await app.open("goodsIn");
	await app.sees("1 not counted");
	await app.scan("box-7");
	expect(await app.sendRows("code", "qty", "lot")).toEqual([
		["2012345", "1.500", "K1"],
		["BOLT-7", "100.000", ""],
	]);
	await app.sees("0 files to send");
	expect(await app.page.evaluate(() => localStorage.length)).toBe(0);

	// A kill can bring back what the browser had removed from localStorage.
	await storeFormat1(app.page, { values: format1.values });
	await app.page.goto(`${server.url}/sessions`);
	await expect(app.all("session-row")).toHaveText([/^Goods inSent/, /^SaleSent/]);
});

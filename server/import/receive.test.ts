import { once } from "node:events";
import { request } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";
import { download } from "@/testing/apiCaller";
import { liveServer } from "@/testing/liveServer";

const FORM = "multipart/form-data; boundary=b";
const LIST = "SKU\nA\nB\n";
const FILE = `--b\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n${LIST}\r\n`;
const field = (name, value) =>
	`--b\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`;
const END = "--b--\r\n";

let live, shop;
beforeAll(async () => (live = await liveServer("sqlite")));
beforeEach(async () => (shop = await live.addCompany()));
afterEach(async () =>
	expect([(await download([live], shop.device.token)).items, live.logged]).toEqual([[], []]),
);
afterAll(() => live.close());

test.each([
	["an option after the file", FORM, FILE + field("preview", "true") + END, { added: 2 }],
	[
		"an unknown option",
		FORM,
		FILE + field("prevue", "true") + END,
		{ message: expect.stringContaining("prevue") },
	],
	["two files", FORM, FILE + FILE + END, { message: "Send one file at a time" }],
	["no file", FORM, field("file", "a.csv") + END, { message: "Choose a file" }],
	["no end", FORM, FILE, { message: "The file did not arrive whole" }],
	["no boundary", "multipart/form-data", FILE + END, { message: "The file did not arrive whole" }],
])("a form with %s publishes nothing", async (_what, type, body, answer) => {
	const { data } = await live.ask(`POST ${shop.path}/imports`, {
		token: shop.key,
		body,
		headers: { "Content-Type": type },
	});
	expect(data).toMatchObject(answer);
});

describe.each([
	["text/csv", LIST],
	[FORM, FILE + END],
])("as %s", (type, body) => {
	async function sendAllButTheEnd() {
		const headers = {
			Authorization: `Bearer ${shop.key}`,
			"Content-Type": type,
			"Content-Length": body.length,
		};
		const call = request(`${live.url}${shop.path}/imports`, { method: "POST", headers }).on(
			"error",
			() => undefined,
		);
		call.write(body.slice(0, -1));
		await sleep(200);
		return call;
	}

	test("an upload that breaks off is not imported", async () => {
		(await sendAllButTheEnd()).destroy();
		await sleep(200);
		expect(await live.get(`GET ${shop.path}/imports`, { token: shop.key })).toEqual([]);
	});

	test("nor is one whose key was revoked meanwhile", async () => {
		const call = await sendAllButTheEnd();
		await live.get(`DELETE ${shop.path}/keys/${shop.keyId}`, { token: live.reseller });
		const [answer] = await once(call.end("\n"), "response");
		expect(answer.resume().statusCode).toBe(401);
	});
});

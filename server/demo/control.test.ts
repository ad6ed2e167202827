import { apiAt, download } from "@/testing/apiCaller";
import { wireItem } from "@/testing/catalogueServer";
import { contentsOf } from "@/testing/liveServer";
import { signedInDemo } from "@/testing/signedInDemo";

let demo, api, token;
beforeEach(async () => {
	demo = await signedInDemo();
	demo.faults.companyRequired = false;
	api = apiAt(`http://127.0.0.1:${demo.server.address().port}`);
	token = demo.account.grant.accessToken;
});
afterEach(() => demo.close());

const patch = (route, body) => api.get(`PATCH /control/${route}`, { body });
const statusOf = async (request, options = { token }) => (await api.ask(request, options)).status;

test("a change of the catalogue is a delta, and its items pass unchecked", async () => {
	const first = await download([api], token);
	expect(first.items.length).toBeGreaterThan(200);
	const items = [wireItem("new", { salePrice: "free" }), wireItem(""), { description: "No code" }];
	const { catalogueVersion } = await api.get("POST /control/catalogue", {
		body: { items, removed: ["2012345", ""] },
	});
	expect(await download([api], token, { since: first.version })).toMatchObject({
		version: catalogueVersion,
		full: false,
		items,
		removed: ["2012345"],
	});
});

test("what a capture type's entry leaves out stays as it was", async () => {
	await patch("settings", { captureTypes: [{ id: "sale", repeatAdds: false }] });
	const { captureTypes } = await patch("settings", {
		captureTypes: [{ id: "check" }, { id: "sale", allowUnknown: true }],
	});
	expect(captureTypes).toMatchObject([
		{ id: "check", repeatAdds: true },
		{ id: "sale", repeatAdds: false, allowUnknown: true },
	]);
});

test.each([
	[
		{ companyId: "hardware", licenceValidUntil: "foo 2030" },
		"licenceValidUntil: Expected a date and time",
	],
	[{ latestVersion: "2.0", companyId: "bakery" }, 'no company "bakery"'],
	[{ companyId: "hardware", formerCompanyIds: ["bakery"] }, 'no company "bakery"'],
])("%j is refused, and none of it applies", async (body, cause) => {
	const before = await contentsOf(demo.database);
	expect(await api.ask("PATCH /control/settings", { body })).toMatchObject({
		status: 400,
		data: { message: expect.stringContaining(cause) },
	});
	expect(await contentsOf(demo.database)).toEqual(before);
});

test("the demo's own ways in outlast a move", async () => {
	await patch("settings", { companyId: "hardware" });
	const qr = { v: 1, companyId: "grocer", deviceId: "device-01", token: "demo-device-token" };
	for (const [route, body] of [
		["device", qr],
		["login", { email: "demo@example.com", password: "demo" }],
	])
		expect(await api.get(`POST /api/auth/${route}`, { body })).toMatchObject({
			companyId: "hardware",
		});
	expect(
		await statusOf("POST /api/admin/login", {
			body: { email: "admin@example.com", password: "demo" },
		}),
	).toBe(200);
});

test("a token that was refused stays so after its renewal", async () => {
	await patch("faults", { expiredTokens: "access" });
	expect(await statusOf("GET /api/settings")).toBe(401);
	const { accessToken } = await api.get("POST /api/auth/refresh", { body: demo.account.grant });
	expect([
		await statusOf("GET /api/settings"),
		await statusOf("GET /api/settings", { token: accessToken }),
	]).toEqual([401, 200]);
});

test("a missing company is filled in, unless it is required", async () => {
	expect((await api.upload(token, "a.csv", "x")).status).toBe(204);
	await patch("faults", { companyRequired: true });
	expect([
		(await api.upload(token, "a.csv", "x")).status,
		await statusOf("GET /api/catalogue"),
	]).toEqual([400, 400]);
});

test.each([{ Host: "shop.example" }, { Origin: "https://shop.example" }])(
	"the control routes refuse %j",
	async (headers) => {
		expect(await statusOf("POST /control/catalogue", { headers, body: {} })).toBe(403);
		expect(await statusOf("GET /control", { headers })).toBe(403);
	},
);

test("the control page shows a file's text as text", async () => {
	await api.upload(token, "a.csv", "<script>alert(1)</script>");
	expect(await api.get("GET /control")).toContain("&lt;script&gt;alert(1)&lt;/script&gt;");
});

test("a file replaces the demo device's catalogue with no second yes, or is refused with its cause", async () => {
	const send = (body) => api.ask("POST /control/import?name=items.csv", { body });
	expect((await send("SKU;Name\nA;Tea")).status).toBe(200);
	expect(await send("Name\nCola")).toMatchObject({
		status: 400,
		data: { message: expect.stringContaining("no code column") },
	});
	expect((await download([api], token)).items).toMatchObject([
		{ code: "A", description: "Tea", salePrice: null, stock: null },
	]);
});

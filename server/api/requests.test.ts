import { connect } from "node:net";
import { sql } from "kysely";
import { grantSchema } from "@/contract/accounts";
import { settingsSchema } from "@/contract/settings";
import { addDevice, checksumOf, RESELLER } from "@/testing/apiCaller";
import { wireItem } from "@/testing/catalogueServer";
import { contentsOf, eventually, liveServer, onEachDatabase } from "@/testing/liveServer";

const SHOP = "/api/companies/shop";
const TILL = `${SHOP}/devices/till`;
const LOGIN = { email: "till@example.com", password: "till password" };
const NEW_DEVICE = { label: "Till", pin: "1234" };
const json = (body) => ({ body });
const upload = (headers) => ({ body: "x", headers: { "X-Checksum": checksumOf("x"), ...headers } });
const withItem = (fields) => json({ items: [wireItem("fine"), wireItem("B", fields)] });

// prettier-ignore
const BAD_REQUESTS = {
	nobody: [
		["POST /api/auth/login", json("email=a"), 400, "should be JSON"],
		["POST /api/auth/login", json(Buffer.from('{"email":"\xe8"}', "latin1")), 400, "UTF-8"],
		["POST /api/auth/login", json({ email: "a" }), 400, "password"],
		["POST /api/auth/login", json("null"), 400, "expected object"],
		["POST /api/auth/login", json({ ...LOGIN, password: "x".repeat(70_000) }), 413, "over 64 kB"],
		["POST /api/auth/login", json({ ...LOGIN, password: "wrong" }), 401, "Wrong email or password"],
		["POST /api/auth/login", json({ email: "a\0@b.c", password: "\0" }), 401, "Wrong email or password"],
		["POST /api/auth/login", json(RESELLER), 401, "Wrong email or password"],
		["POST /api/admin/login", json(LOGIN), 401, "Wrong email or password"],
		["POST /api/auth/login", json({ email: "demo@example.com", password: "demo" }), 401, "Wrong"],
		["POST /api/auth/device", json({ v: 2, companyId: "shop", deviceId: "till", token: "t" }), 400, "v:"],
		["POST /api/auth/device", json({ v: 1, companyId: "shop", deviceId: "till", token: "t" }), 401, "not valid"],
		["POST /api/auth/device", json({ v: 1, companyId: "\0", deviceId: "\0", token: "\0" }), 401, "not valid"],
		["POST /api/auth/refresh", json({ refreshToken: "demo-refresh-token" }), 401, "Sign in again"],
		["GET /control", {}, 404, "There is no GET /control"],
		["GET /control/exports", {}, 404, "There is no"],
		["PATCH /control/faults", json({ exports: true }), 404, "There is no"],
		["DELETE /api/settings", {}, 404, "There is no DELETE /api/settings"],
	],
	device: [
		["GET /api/settings?since=soon", {}, 400, "since: Expected a whole number"],
		["GET /api/settings", { headers: { "X-Company-Id": "%E0" } }, 400, "X-Company-Id"],
		["GET /api/catalogue?page=0", {}, 400, "page: Pages count from 1"],
		["GET /api/catalogue?since=-1", {}, 400, "since"],
		["GET /api/catalogue?at=1e99", {}, 400, "at"],
		["PUT /api/exports/b.csv", json("x"), 400, "X-Checksum"],
		["PUT /api/exports/b.csv", upload({ "X-Checksum": checksumOf("y") }), 400, "does not match its checksum"],
		["PUT /api/exports/a.csv", upload(), 409, "Another file has this name"],
		["PUT /api/exports/A.csv", upload(), 409, "Another file has this name"],
		["PUT /api/exports/..%2Fb.csv", upload(), 400, "file name"],
		["PUT /api/exports/in/b.csv", upload(), 400, "file name"],
		["PUT /api/exports/%2Ftmp%2Fb.csv", upload(), 400, "file name"],
		["PUT /api/exports/in%5Cb.csv", upload(), 400, "file name"],
		["PUT /api/exports/.staging", upload(), 400, "file name"],
		["PUT /api/exports/b%00.csv", upload(), 400, "NUL"],
		["PUT /api/exports/b.csv", upload({ "X-Company-Id": "nowhere" }), 403, "may not send files"],
		["PUT /api/exports/b.csv", upload({ "X-Not-Counted": "many" }), 400, "X-Not-Counted"],
		["PUT /api/exports/b.csv", upload({ "X-Not-Counted": "9999999999" }), 400, "X-Not-Counted"],
		["PUT /api/exports/b.csv", upload({ "X-Reference": "100%" }), 400, "X-Reference"],
		["PUT /api/exports/b.csv", upload({ "X-Session-Id": "<b>" }), 400, "X-Session-Id"],
		["PUT /api/exports/b.csv", { ...upload(), body: Buffer.alloc(2 ** 26 + 1) }, 413, "over 64 MB"],
		["GET /api/exports/b.csv/meta", {}, 404, "no such file"],
	],
	reseller: [
		["POST /api/companies", json({ name: "Shop" }), 400, "id:"],
		["POST /api/companies", json({ id: "../x", name: "Shop" }), 400, "id: Expected up to 40 letters"],
		["POST /api/companies", json({ id: " SHOP ", name: "Shop" }), 409, 'There is a company "shop"'],
		["POST /api/companies", json({ id: "new", name: " " }), 400, "name: Expected some text"],
		["POST /api/companies", json({ id: "new", name: "a\0b" }), 400, "name: Expected one line"],
		["GET /api/companies/nowhere", {}, 404, 'There is no company "nowhere"'],
		["GET /api/companies/a%00", {}, 400, "NUL"],
		[`PATCH ${SHOP}`, json({ nmae: "Typo" }), 400, '"nmae"'],
		[`PATCH ${SHOP}`, json({ exportPath: "/etc" }), 400, "not an absolute one"],
		...["..", "in/../../other", "in\\out", "C:", "a//b", ".staging", "in./x"].map((exportPath) =>
			[`PATCH ${SHOP}`, json({ name: "Changed", exportPath }), 400, "exportPath: Expected folder names"]),
		[`PATCH ${SHOP}`, json({ captureTypes: [{ id: "stocktake" }] }), 400, "captureTypes.0.id"],
		[`PATCH ${SHOP}`, json({ captureTypes: [{ id: "sale" }, { id: "sale" }] }), 400, "only once"],
		[`PATCH ${SHOP}`, json({ weightRules: [{ valueKind: "price", itemDigits: 6, valueDigits: 5 }] }), 400, "don't fit"],
		[`POST ${SHOP}/devices`, json({ label: "Till" }), 400, "pin"],
		[`POST ${SHOP}/devices`, json({ ...NEW_DEVICE, pin: "123" }), 400, "pin: Expected 4 to 6 digits"],
		[`POST ${SHOP}/devices`, json({ ...NEW_DEVICE, id: "till" }), 409, 'There is a device "till"'],
		[`POST ${SHOP}/devices`, json({ ...NEW_DEVICE, login: LOGIN }), 409, "Another device signs in as"],
		[`PATCH ${TILL}`, json({ login: { ...LOGIN, password: "short" } }), 400, "login.password: Expected at least 8"],
		[`PATCH ${TILL}`, json({ login: { ...LOGIN, email: "till" } }), 400, "login.email: Expected an email"],
		...["foo 2030", "2030-02-30", "01/02/2030"].map((licenceValidUntil) =>
			[`PATCH ${TILL}`, json({ licenceValidUntil }), 400, "licenceValidUntil: Expected a day"]),
		[`POST ${TILL}/move`, json({ companyId: "other" }), 400, "pin"],
		[`POST ${TILL}/move`, json({ companyId: "nowhere", pin: "1111" }), 400, 'no company "nowhere"'],
		[`POST ${TILL}/move`, json({ companyId: "shop", pin: "1111" }), 400, "already"],
		["POST /api/administrators", json(RESELLER), 409, "There is an administrator"],
		["POST /api/administrators", json({ ...LOGIN, companyIds: ["shop", "nowhere"] }), 400, '"nowhere"'],
		["PUT /api/admin/password", json({ password: "wrong", newPassword: "long enough" }), 401, "Wrong"],
		["PATCH /api/app-info", json({ latestVersion: "2.0", minVersion: "new" }), 400, "minVersion: Expected a version"],
		[`POST ${SHOP}/catalogue`, json([wireItem("A")]), 400, "expected object"],
		[`POST ${SHOP}/catalogue`, json({ item: [] }), 400, '"item"'],
		[`POST ${SHOP}/catalogue`, withItem({ salePrice: "free" }), 400, 'Item 2 (B): salePrice should be a number, but is "free"'],
		[`POST ${SHOP}/catalogue`, withItem({ code: " " }), 400, "code should be a text of 1 to 128"],
		[`POST ${SHOP}/catalogue`, withItem({ code: "a\0" }), 400, "without NUL"],
		[`POST ${SHOP}/catalogue`, withItem({ code: "\ud800" }), 400, "broken characters"],
		[`POST ${SHOP}/catalogue`, json({ items: [null] }), 400, "Item 1: an item should be an object"],
		[`POST ${SHOP}/catalogue`, json({ removed: ["A", {}] }), 400, "Removed code 2"],
		[`GET ${SHOP}/files?state=old`, {}, 400, "state"],
		[`GET ${SHOP}/files?after=b.csv`, {}, 404, "no file b.csv"],
		[`GET ${SHOP}/files/b.csv`, {}, 404, "no file b.csv"],
		["GET /api/companies/other/files/a.csv", {}, 404, "no file a.csv"],
		["PUT /api/companies/other/files/a.csv/imported", {}, 404, "no file a.csv"],
	],
};

onEachDatabase((engine) => {
	let live, tokens;
	beforeAll(async () => {
		live = await liveServer(engine);
		await live.addCompany("shop");
		await live.addCompany("other");
		const { token } = await addDevice(live, live.reseller, "shop", { id: "till", login: LOGIN });
		await live.upload(token, "a.csv", "first");
		tokens = { device: token, reseller: live.reseller };
	});
	afterAll(() => live.close());

	describe.each(Object.keys(BAD_REQUESTS))("from the %s", (caller) => {
		const cases = BAD_REQUESTS[caller].map(([request, options, ...answer]) => [
			request,
			...answer,
			options,
		]);
		test.each(cases)(
			"%s is refused with %i, %j, and changes nothing",
			async (request, status, cause, options) => {
				const before = await contentsOf(live.database);
				expect(await live.ask(request, { ...options, token: tokens[caller] })).toMatchObject({
					status,
					data: { message: expect.stringContaining(cause) },
					headers: { "cache-control": "no-store", "x-content-type-options": "nosniff" },
				});
				expect(await contentsOf(live.database)).toEqual(before);
				expect(live.logged).toEqual([]);
			},
		);
	});

	test("answers have the contract's shapes, and an email may be typed carelessly", async () => {
		const body = { ...LOGIN, email: " Till@Example.COM " };
		const grant = await live.get("POST /api/auth/login", { body });
		expect(grant).toEqual({
			...grantSchema.parse(grant),
			companyId: "shop",
			deviceId: "till",
			licenceValidUntil: "2099-12-31T23:59:59Z",
		});
		const settings = await live.get("GET /api/settings", { token: grant.accessToken });
		expect(settingsSchema.parse(settings)).toEqual(settings);
		expect(settings.captureTypes).toHaveLength(12);
		expect(settings.device.exportTarget.path).toBe("shop/incoming");
	});

	// prettier-ignore
	test.each([
		[`PATCH ${SHOP}`, { name: " Café <b> " }, { company: { name: "Café <b>" } }],
		[`PATCH ${SHOP}`, { exportPath: "Lager Süd/in/" }, { device: { exportTarget: { path: "shop/Lager Süd/in" } } }],
		[`PATCH ${SHOP}`, { exportPath: "" }, { device: { exportTarget: { path: "shop" } } }],
		[`PATCH ${SHOP}`, { weightRules: [{ valueKind: "price" }] }, { weightRules: [{ valueKind: "price" }] }],
		[`PATCH ${SHOP}`, { captureTypes: [{ id: "check", repeatAdds: false }] }, { captureTypes: { 0: { repeatAdds: false }, length: 12 } }],
		[`PATCH ${SHOP}`, { captureTypes: [{ id: "check", fields: { lot: true } }] }, { captureTypes: { 0: { repeatAdds: false, fields: { qty: true, lot: true } } } }],
		[`PATCH ${TILL}`, { captureTypeIds: ["directOrder"] }, { captureTypes: { 0: { enabled: false }, 1: { enabled: true } } }],
		[`PATCH ${TILL}`, { label: "Dock" }, { device: { label: "Dock" }, captureTypes: { 0: { enabled: false } } }],
		[`PATCH ${TILL}`, { captureTypeIds: null }, { captureTypes: { 0: { enabled: true } } }],
		[`PATCH ${TILL}`, { licenceValidUntil: "2020-01-01T00:00:00+01:00" }, { device: { licenceValidUntil: "2020-01-01T00:00:00+01:00" } }],
		[`POST ${SHOP}/catalogue`, { items: [wireItem("A")] }, { company: { id: "shop" } }],
	])("%s with %j reaches the phone at its next poll, and only then", async (request, body, expected) => {
		const poll = (since) => live.ask(`GET /api/settings?since=${since}`, { token: tokens.device });
		const known = (await poll(0)).data.company.settingsVersion;
		await live.get("PATCH /api/companies/other", { token: live.reseller, body: { name: "Elsewhere" } });
		expect((await poll(known)).status).toBe(304);
		const start = Date.now();
		await live.get(request, { token: live.reseller, body });
		const { data } = await poll(known);
		expect({ ...data, captureTypes: { ...data.captureTypes, length: data.captureTypes.length } }).toMatchObject(expected);
		expect(data.company.settingsVersion).toBeGreaterThanOrEqual(Math.max(known + 1, start));
	});

	test("app versions change one at a time", async () => {
		await live.get("PATCH /api/app-info", {
			token: live.reseller,
			body: { latestVersion: "1.10.0" },
		});
		expect(await live.get("GET /api/app-info", { token: tokens.device })).toEqual({
			latestVersion: "1.10.0",
			minVersion: "1.0.0",
		});
	});

	test("an upload that breaks off stores nothing, and is no fault of the server's", async () => {
		const before = await contentsOf(live.database);
		const arrived = new Promise((resolve) => live.http.once("request", resolve));
		const socket = connect(live.port, "127.0.0.1");
		socket.write(
			`PUT /api/exports/cut.csv HTTP/1.1\r\nHost: x\r\nAuthorization: Bearer ${tokens.device}\r\n` +
				`X-Checksum: ${checksumOf("half")}\r\nContent-Length: 10\r\n\r\nhalf`,
		);
		const request = await arrived;
		socket.destroy();
		await eventually(() => expect(request.destroyed).toBe(true));
		await live.get("GET /health");
		expect([await contentsOf(live.database), live.logged]).toEqual([before, []]);
	});

	test("a fault shows no internals, and is in the log", async () => {
		await sql`alter table file_senders rename to hidden`.execute(live.database);
		const { status, data } = await live.upload(tokens.device, "b.csv", "second");
		await sql`alter table hidden rename to file_senders`.execute(live.database);
		expect([status, data]).toEqual([
			500,
			{ message: "The server has a fault, which is in its log" },
		]);
		expect(live.logged.map((line) => JSON.parse(line))).toMatchObject([
			{ level: "error", err: { message: expect.stringContaining("file_senders") } },
		]);
		expect(await live.get(`GET ${SHOP}/files`, { token: live.reseller })).toHaveLength(1);
	});
});

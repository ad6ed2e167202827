import { once } from "node:events";
import { request } from "node:http";
import { compareSync } from "bcryptjs";
import { addDevice, RESELLER } from "@/testing/apiCaller";
import { wireItem } from "@/testing/catalogueServer";
import { contentsOf, eventually, liveServer, onEachDatabase, skipTime } from "@/testing/liveServer";

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

onEachDatabase((engine) => {
	let live, shop, token, login;
	beforeAll(async () => {
		live = await liveServer(engine, { publicUrl: "https://stock.example.com" });
		token = live.reseller;
	});
	beforeEach(async () => {
		shop = await live.addCompany();
		login = { email: `${shop.id}@example.com`, password: "crème brûlée" };
	});
	afterEach(() => jest.restoreAllMocks());
	afterAll(() => live.close());

	const status = async (request, options) => (await live.ask(request, options)).status;
	const canPoll = async (phone) =>
		(await status("GET /api/settings", { token: phone.accessToken ?? phone.token })) === 200;
	const renew = ({ refreshToken }) =>
		live.ask("POST /api/auth/refresh", { body: { refreshToken } });
	const changeDevice = (body) => live.get(`PATCH ${shop.device.path}`, { token, body });
	const signIn = (body, address = "192.0.2.1") =>
		live.ask("POST /api/auth/login", { body, headers: { "X-Forwarded-For": address } });
	const scan = (body) => live.ask("POST /api/auth/device", { body });

	test("an access token lasts 15 minutes, and a phone that was off for a month renews it", async () => {
		skipTime(14 * MINUTE);
		expect(await canPoll(shop.device)).toBe(true);
		skipTime(MINUTE);
		expect(await canPoll(shop.device)).toBe(false);
		skipTime(31 * DAY);
		const [lost, repeated] = [(await renew(shop.device)).data, (await renew(shop.device)).data];
		expect(new Set([shop.device.token, lost.accessToken, repeated.accessToken]).size).toBe(3);
		expect([await canPoll(repeated), await canPoll(shop.device)]).toEqual([true, false]);
	});

	test("without a licence nobody signs in, but a phone still renews and sends", async () => {
		await changeDevice({ login, licenceValidUntil: "2020-01-01" });
		for (const { status, data } of [await signIn(login), await scan(shop.device.qr)])
			expect([status, data.message]).toEqual([403, expect.stringContaining("licence has expired")]);
		const { accessToken } = (await renew(shop.device)).data;
		expect((await live.upload(accessToken, "late.csv", "x")).status).toBe(204);
		await expect(addDevice(live, token, shop.id, { licenceValidUntil: undefined })).rejects.toThrow(
			"no licence yet",
		);
	});

	test("a new QR code ends the old one, but not the phones that used it", async () => {
		const qr = await live.get(`POST ${shop.device.path}/qr`, { token });
		const answers = [
			await scan(shop.device.qr),
			await scan({ ...qr, companyId: "other" }),
			await scan(qr),
			await renew(shop.device),
		];
		expect(answers.map(({ status }) => status)).toEqual([401, 401, 200, 200]);
		expect(await canPoll(shop.device)).toBe(true);
	});

	test("a new password signs out the phones that used the old one, and no others", async () => {
		await changeDevice({ login });
		const phone = (await signIn({ ...login, password: login.password.normalize("NFD") })).data;
		await changeDevice({ label: "Renamed" });
		expect(await canPoll(phone)).toBe(true);
		await changeDevice({ login: { ...login, password: "another one" } });
		expect([
			await canPoll(phone),
			(await renew(phone)).status,
			(await signIn(login)).status,
		]).toEqual([false, 401, 401]);
		expect(await canPoll(shop.device)).toBe(true);
	});

	test("revoking ends every way in, also those under way, until there is a new QR code", async () => {
		await changeDevice({ login });
		const tries = () => [
			signIn(login),
			scan(shop.device.qr),
			renew(shop.device),
			renew(shop.device),
		];
		const underWay = Promise.all(tries());
		expect((await live.get(`POST ${shop.device.path}/revoke`, { token })).revokedAt).not.toBeNull();
		for (const { status, data } of await underWay)
			expect(status === 401 || (status === 200 && !(await canPoll(data)))).toBe(true);
		expect((await Promise.all(tries())).map(({ status }) => status)).toEqual([401, 401, 401, 401]);
		expect((await scan(await live.get(`POST ${shop.device.path}/qr`, { token }))).status).toBe(200);
		expect(await live.get(`GET ${shop.path}/devices`, { token })).toMatchObject([
			{ revokedAt: null, email: null, hasQrCode: true },
		]);
	});

	test("a request whose key is revoked while its body comes changes nothing", async () => {
		const headers = { Authorization: `Bearer ${shop.key}` };
		const slow = request(`${live.url}${shop.path}/catalogue`, { method: "POST", headers });
		const arrived = once(live.http, "request");
		slow.write('{"items": ');
		const [incoming] = await arrived;
		await eventually(() => expect(incoming.readableDidRead).toBe(true));
		await live.get(`DELETE ${shop.path}/keys/${shop.keyId}`, { token });
		const [answer] = await once(slow.end(`${JSON.stringify([wireItem("A")])}}`), "response");
		expect(answer.resume().statusCode).toBe(401);
		expect((await live.get("GET /api/catalogue", shop.device)).items).toEqual([]);
	});

	test("a moved device's phones follow it, and send to the old company until that ends it", async () => {
		await changeDevice({ login, captureTypeIds: ["sale"] });
		const { device } = shop;
		const [next, colleague] = [await live.addCompany(), await addDevice(live, token, shop.id)];
		await live.upload(colleague.token, "theirs.csv", "theirs");
		await live.get(`POST ${device.path}/move`, {
			token,
			body: { companyId: next.id, pin: "2468" },
		});
		const headers = { "X-Company-Id": shop.id };
		const settings = await live.get("GET /api/settings", { token: device.token, headers });
		expect(settings.device).toMatchObject({ companyId: next.id, formerCompanyIds: [shop.id] });
		expect(settings.captureTypes.every(({ enabled }) => enabled)).toBe(true);
		expect(compareSync("2468", settings.device.pinHash)).toBe(true);
		expect([(await scan(device.qr)).status, (await signIn(login)).status]).toEqual([401, 401]);

		const meta = (name) =>
			status(`GET /api/exports/${name}/meta`, { token: device.token, headers });
		const send = async () => (await live.upload(device.token, "own.csv", "own", headers)).status;
		expect([await send(), await meta("own.csv"), await meta("theirs.csv")]).toEqual([
			204, 200, 404,
		]);
		expect(await live.get(`GET ${next.path}/files`, { token })).toEqual([]);
		expect(await live.get(`GET ${shop.path}/former-devices`, { token })).toEqual([
			{ id: device.id },
		]);
		await live.get(`DELETE ${shop.path}/former-devices/${device.id}`, { token });
		expect([await send(), await meta("own.csv")]).toEqual([403, 403]);
		const after = await live.get(
			`GET /api/settings?since=${settings.company.settingsVersion}`,
			device,
		);
		expect(after.device.formerCompanyIds).toEqual([]);
	});

	test("guesses are slowed for their account and address, also when they come at once", async () => {
		await changeDevice({ login });
		const guess = (count) =>
			signIn({ ...login, password: `guess ${count}` }, `10.0.0.${count}, 192.0.2.66`);
		const answers = await Promise.all(Array.from({ length: 30 }, (_, count) => guess(count)));
		expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
		expect(await signIn(login, "192.0.2.66")).toMatchObject({
			status: 429,
			data: { message: "Too many wrong passwords. Try again in 1 minute." },
			headers: { "retry-after": expect.stringMatching(/^[1-6]\d$/) },
		});
		expect((await signIn(login, "192.0.2.67")).status).toBe(200);
		skipTime(MINUTE);
		expect((await signIn(login, "192.0.2.66")).status).toBe(200);
	});

	test.each([
		["address", 300, { email: "other@example.com" }, "192.0.2.80"],
		["account", 700, {}, "192.0.2.81"],
	])("one %s has %i wrong tries in an hour", async (kind, limit, change, address) => {
		await live.database.deleteFrom("passwordTries").execute();
		await signIn(login, "192.0.2.80");
		await live.database
			.updateTable("passwordTries")
			.set({ tries: limit - 1 })
			.where("key", "like", `${kind}:%`)
			.execute();
		const next = () => signIn({ ...login, ...change }, address);
		expect([(await next()).status, (await next()).data.message]).toEqual([
			401,
			expect.stringContaining("60 minutes"),
		]);
	});

	test("a shop of 50 phones behind one address, on one account and with typos, is never slowed", async () => {
		await changeDevice({ login });
		const logins = Array.from({ length: 50 }, (_, phone) =>
			phone % 3 === 0 ? [{ ...login, password: "typo" }, login] : [login],
		);
		const answers = await Promise.all(logins.flat().map((body) => signIn(body, "192.0.2.50")));
		expect(answers.map(({ status }) => status)).toEqual(
			logins.flat().map((body) => (body === login ? 200 : 401)),
		);
	});

	test("an administrator changes their password, and the last reseller stays", async () => {
		const { id } = await live.get("POST /api/administrators", {
			token,
			body: { ...login, companyIds: [shop.id] },
		});
		const signInAs = (password) =>
			live.ask("POST /api/admin/login", { body: { ...login, password } });
		const first = (await signInAs(login.password)).data.accessToken;
		await live.get("PUT /api/admin/password", {
			token: first,
			body: { password: login.password, newPassword: "a newer one" },
		});
		expect([
			await status(`GET ${shop.path}`, { token: first }),
			(await signInAs(login.password)).status,
		]).toEqual([401, 401]);
		const second = (await signInAs("a newer one")).data.accessToken;
		await live.get(`PATCH /api/administrators/${id}`, { token, body: { companyIds: [] } });
		expect(await status(`GET ${shop.path}`, { token: second })).toBe(403);

		const all = await live.get("GET /api/administrators", { token });
		const path = `/api/administrators/${all.find(({ role }) => role === "reseller").id}`;
		expect([
			await status(`DELETE ${path}`, { token }),
			await status(`PATCH ${path}`, { token, body: { role: "company" } }),
		]).toEqual([409, 409]);
		expect(await live.get("GET /api/administrators", { token })).toEqual(all);
	});

	test("no password, token or key is in the database or the log", async () => {
		await changeDevice({ login });
		await signIn({ email: `${login.password}@example.com`, password: login.email });
		const kept = JSON.stringify([await contentsOf(live.database, []), live.logged]);
		expect(kept).toContain(login.email);
		for (const secret of [
			"sis_",
			login.password,
			RESELLER.password,
			token.slice(8),
			shop.key.slice(8),
		])
			expect(kept).not.toContain(secret);
	});
});

import { compareSync } from "bcryptjs";
import { RESELLER } from "@/testing/apiCaller";
import { contentsOf, liveServer, onEachDatabase } from "@/testing/liveServer";
import { signInToOffice } from "@/testing/officeCaller";

onEachDatabase((engine) => {
	let live, office, shop;
	beforeAll(async () => (office = await signInToOffice((live = await liveServer(engine)))));
	beforeEach(async () => (shop = await live.addCompany()));
	afterAll(() => live.close());

	const open = (part = "") => office.open(`/office/companies/${shop.id}${part}`);
	const openDevice = () => open(`/devices/${shop.device.id}`);
	const settings = () => live.get("GET /api/settings", shop.device);

	test("a form that is saved as it is changes no setting", async () => {
		await live.get(`PATCH ${shop.device.path}`, {
			token: live.reseller,
			body: { licenceValidUntil: "2090-01-31T18:00:00+02:00", captureTypeIds: ["sale"] },
		});
		await live.get(`PATCH ${shop.path}`, {
			token: live.reseller,
			body: { weightRules: [{ prefixes: ["02", "210"], valueKind: "price", decimals: 0 }] },
		});
		const before = await settings();
		for (const page of [await open(), await openDevice(), await open("/scale-labels")])
			expect((await page.press("Save")).text).toContain("Saved");
		expect(await settings()).toEqual({
			...before,
			company: { ...before.company, settingsVersion: expect.any(Number) },
		});
	});

	test("a refused form names its field and keeps what was typed, which then reaches the phone", async () => {
		const typed = {
			"captureTypes.5.lot": "on",
			"captureTypes.5.showStock": "",
			"captureTypes.0.enabled": "",
			"captureTypes.5.filePrefix": " ",
			exportPath: "../up",
		};
		const refused = await (await open()).press("Save", typed);
		expect([refused.status, refused.text]).toEqual([
			400,
			expect.stringMatching(
				/Export path: Expected folder names.*File prefix of Inventory: Expected some text/,
			),
		]);
		await refused.press("Save", {
			exportPath: " counts/ ",
			"captureTypes.5.filePrefix": "ZAEHLUNG",
		});
		const { captureTypes, device } = await settings();
		expect([captureTypes[0].enabled, device.exportTarget.path]).toEqual([
			false,
			`${shop.id}/counts`,
		]);
		expect(captureTypes[5]).toMatchObject({
			filePrefix: "ZAEHLUNG",
			showStock: false,
			fields: { qty: true, lot: true },
		});
	});

	test("two people's changes to one form are both kept, and a clash is shown before it is decided", async () => {
		const page = await open();
		await Promise.all([
			page.press("Save", { name: "Theirs" }),
			page.press("Save", { "captureTypes.0.enabled": "" }),
		]);
		const clash = await page.press("Save", { name: "Mine", exportPath: "mine" });
		expect([clash.status, clash.text]).toEqual([
			409,
			expect.stringContaining('Name: Someone else has just set this to "Theirs"'),
		]);
		expect((await settings()).company.name).toBe("Theirs");
		await clash.press("Save");
		const { company, captureTypes, device } = await settings();
		expect([company.name, captureTypes[0].enabled, device.exportTarget.path]).toEqual([
			"Mine",
			false,
			`${shop.id}/mine`,
		]);
	});

	test("so is a clash of PINs, and of scale rules", async () => {
		const [device, rules] = [await openDevice(), await open("/scale-labels")];
		await device.press("Save", { pin: "1111" });
		await rules.press("Save", { "weightRules.0.valueKind": "price" });
		const clashes = [
			await device.press("Save", { pin: "2222" }),
			await rules.press("Save", { "weightRules.0.valueKind": "count" }),
		];
		expect(clashes.map(({ status }) => status)).toEqual([409, 409]);
		for (const clash of clashes) await clash.press("Save");
		const after = await settings();
		expect([compareSync("2222", after.device.pinHash), after.weightRules]).toEqual([
			true,
			[{ valueKind: "count" }],
		]);
	});

	test("a label is tried on the rules as they are typed", async () => {
		await live.get(`POST ${shop.path}/imports`, {
			token: shop.key,
			body: "PLU;Name\n2012345;Apples",
		});
		const page = await open("/scale-labels");
		const rule = { "weightRules.0.valueKind": "price", "weightRules.0.prefixes": "20 - 22; 02" };
		const tried = await page.press("Try", { ...rule, label: "2 012345 015005" });
		expect(tried.text).toContain(
			"Item code 2012345 Price 15.00 Item Apples These rules are not saved yet",
		);
		expect((await tried.press("Try", { label: "2012345015004" })).text).toContain(
			"its check digit is wrong",
		);
		expect((await tried.press("Save", { "weightRules.0.valueDigits": "7" })).text).toContain(
			"don't fit into 10",
		);
		expect((await tried.press("Save", { "weightRules.0.prefixes": "2" })).text).toContain(
			"Prefixes: Expected a prefix",
		);
		expect((await tried.press("Save", { "weightRules.0.itemDigits": "five" })).text).toContain(
			"Item digits: Expected a whole number from 1 to 9",
		);
		expect((await tried.press("Save", { "weightRules.0.valueKind": "" })).text).toContain(
			"The label holds: Choose",
		);
		const saved = await tried.press("Save");
		expect((await settings()).weightRules).toEqual([
			{ prefixes: ["20", "21", "22", "02"], valueKind: "price" },
		]);
		await saved.press("Save", { "weightRules.0.valueKind": "" });
		expect((await settings()).weightRules).toEqual([]);
	});

	test("ids are made from names, in any script, and a name is not taken twice", async () => {
		const companies = await office.open("/office/administration");
		const paths = [];
		for (const name of ["Café Süd", "Cafe Sud!", "Лавка"])
			paths.push((await companies.press("Add company", { name })).path);
		const form = await office.open(`${paths[0]}/new-device`);
		for (const label of ["Касса 1", "Склад 1"])
			paths.push((await form.press("Add device", { label, pin: " 1234 " })).path);
		expect(paths.map((path) => path.split("/").at(-1))).toEqual([
			"cafe-sud",
			"cafe-sud-2",
			"company",
			"cafe-sud-1",
			"cafe-sud-1-2",
		]);
		expect((await form.press("Add device", { label: "Склад 1", pin: "1234" })).text).toContain(
			"Label: This company has",
		);
		expect((await companies.press("Add company", { name: "New", id: " Cafe-Sud" })).text).toContain(
			"Id: There is a company",
		);
	});

	test("a device gets an email sign-in, and loses it", async () => {
		const login = { email: "till@example.com", password: "a long password" };
		const signIn = async () => (await live.ask("POST /api/auth/login", { body: login })).status;
		const refused = await (
			await openDevice()
		).press("Save", { "login.email": " Till@Example.com" });
		expect(refused.text).toContain("New password: Expected at least 8");
		const saved = await (
			await refused.press("Save", { "login.password": login.password })
		).press("Save", { label: "Till 2" });
		expect(await signIn()).toBe(200);
		await saved.press("Save", { "login.email": "" });
		expect(await signIn()).toBe(401);
	});

	test("a key and a QR code are shown once, and neither they nor a PIN are stored", async () => {
		const [key] = /sis_key_\w+/.exec(
			(await (await open("/keys")).press("Make key", { label: "Nightly" })).text,
		);
		expect(await live.get(`GET ${shop.path}/files`, { token: key })).toEqual([]);
		const shown = await (await (await openDevice()).press("Make a new QR code")).press("Make it");
		const next = await shown.press("Save", { pin: "918273" });
		expect([
			shown.html.includes("<svg"),
			next.html.includes("<svg"),
			(await open("/keys")).text.includes(key),
		]).toEqual([true, false, false]);
		expect(JSON.stringify([await contentsOf(live.database), live.logged])).not.toMatch(
			/sis_|\b918273\b/,
		);
	});

	test("what can't be undone asks first, and then is done", async () => {
		const other = await live.addCompany();
		const administrators = await office.open("/office/administration/administrators");
		const listed = await administrators.press("Add administrator", {
			...RESELLER,
			email: "leaver@example.com",
			[`company.${shop.id}`]: "on",
		});
		expect(listed.text).toContain(`leaver@example.com administrator of ${shop.id}`);
		for (const [page, button, yes, result, typed] of [
			[() => listed.follow("leaver@"), "Remove this administrator", "Remove", "Removed leaver"],
			[() => open("/keys"), "Revoke", "Revoke", "is revoked"],
			[openDevice, "Revoke this device", "Revoke", "Revoked on"],
			[
				openDevice,
				"Move this device",
				"Move",
				`Moved to Shop ${other.id}`,
				{ companyId: other.id, pin: "1111" },
			],
			[() => open("/devices"), "End its uploads", "End them", "nothing more"],
		]) {
			const before = await contentsOf(live.database);
			const question = await (await page()).press(button, typed);
			expect(await contentsOf(live.database)).toEqual(before);
			expect((await question.press(yes)).text).toContain(result);
			expect((await contentsOf(live.database)).history.length).toBeGreaterThan(
				before.history.length,
			);
		}
	});

	test("app versions reach the phone, and the only reseller stays one", async () => {
		await (
			await office.open("/office/administration/app-versions")
		).press("Save", { latestVersion: " 1.2.0" });
		expect(await live.get("GET /api/app-info", shop.device)).toEqual({
			latestVersion: "1.2.0",
			minVersion: "1.0.0",
		});
		const own = await (
			await office.open("/office/administration/administrators")
		).follow(RESELLER.email);
		expect((await own.press("Save", { role: "company" })).text).toContain(
			"This is the only reseller",
		);
	});

	test.each([
		"/files?from=yesterday",
		"/files?type=%00&after=-1",
		"/files/99999999999999",
		"/imports/99999999999999",
		"/imports/x",
		"/totals?file=x",
		"/totals?file=99999999999999",
		"/files?after=99999999999999",
		"/catalogue?q=%00%ff&after=99999999999999",
		"/devices/%00",
		"/nothing",
	])("a wrong address is no fault of the server's: %s", async (part) => {
		await live.get(`POST ${shop.path}/imports`, { token: shop.key, body: "SKU\nA" });
		const { status, html } = await open(part);
		expect([status < 500, html]).toEqual([true, expect.stringContaining("<h1>")]);
	});
});

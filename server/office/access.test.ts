import { RESELLER } from "@/testing/apiCaller";
import { sendCount } from "@/testing/counts";
import { contentsOf, liveServer, onEachDatabase, skipTime } from "@/testing/liveServer";
import { signInToOffice } from "@/testing/officeCaller";
import { PAGES } from "./routes";

const OWN = "/office/companies/own";
const FOR_RESELLERS = /administrators|app-versions/;

onEachDatabase((engine) => {
	let live, reseller, manager, stranger, own, other;
	const ids = {};

	async function administratorOf(companyId, email = `${companyId}@example.com`) {
		const login = { ...RESELLER, email };
		await live.get("POST /api/administrators", {
			token: live.reseller,
			body: { ...login, companyIds: [companyId] },
		});
		return signInToOffice(live, login);
	}

	beforeAll(async () => {
		live = await liveServer(engine);
		[own, other] = [await live.addCompany("own"), await live.addCompany("other")];
		[reseller, manager, stranger] = [
			await signInToOffice(live),
			await administratorOf("own"),
			await administratorOf("other"),
		];
		// Each company's file and import get the same number.
		for (const [index, shop] of [own, other].entries()) {
			await sendCount(live, shop.device, "count.csv", [{ code: "A", qty: 1 }]);
			await reseller.upload(shop.id, "SKU\nA");
			ids[shop.id] = { companyId: "own", deviceId: shop.device.id, id: index + 1 };
		}
	});
	afterEach(() => jest.restoreAllMocks());
	afterAll(() => live.close());

	/** The statuses of a page and of each of its actions, none of which may change anything. */
	async function statusesOf(ask, { path, actions = {} }, shop = own) {
		const address = path.replace(/:(\w+)/g, (_match, name) => ids[shop.id][name]);
		const fields = `confirmed&run=1&was={}&name=New&label=New&pin=1111&companyId=other&id=${shop.keyId}&file=${ids[shop.id].id}`;
		const before = await contentsOf(live.database);
		const statuses = [(await ask(`GET ${address}`)).status];
		for (const action of Object.keys(actions))
			statuses.push((await ask(`POST ${address}`, `do=${action}&${fields}`)).status);
		expect(await contentsOf(live.database)).toEqual(before);
		return statuses;
	}

	test.each(PAGES)("$path is shut to those without the right, and to other sites", async (page) => {
		const forActions = (status) => Object.keys(page.actions ?? {}).map(() => status);
		const [cookie] = reseller.cookies.keys();
		const withCookie = (token) => (request, body) =>
			live.ask(request, {
				body,
				token: live.reseller,
				headers: { Origin: live.url, Cookie: `${cookie}=${token}` },
			});
		expect(await statusesOf(withCookie(""), page)).toEqual([303, ...forActions(401)]);
		const refused = [
			withCookie(own.key),
			withCookie(own.device.token),
			page.path.includes(":companyId") && stranger.ask,
			FOR_RESELLERS.test(page.path) && manager.ask,
		];
		for (const ask of refused.filter(Boolean))
			expect(await statusesOf(ask, page)).toEqual([403, ...forActions(403)]);
		for (const type of ["application/x-www-form-urlencoded", "text/plain", false]) {
			const headers = {
				Origin: "http://127.0.0.1:1",
				"Sec-Fetch-Site": "same-site",
				"Content-Type": type,
			};
			expect(
				(await statusesOf((request, body) => reseller.ask(request, body, headers), page)).slice(1),
			).toEqual(forActions(403));
		}
	});

	test("no page reaches another company's device, import, file or key", async () => {
		for (const page of PAGES.filter(({ path }) => /:companyId.*:/.test(path)))
			expect(Math.min(...(await statusesOf(reseller.ask, page, other)))).toBeGreaterThanOrEqual(
				400,
			);
		expect((await manager.open(`${OWN}/totals?file=1&file=2`)).status).toBe(404);
		expect(
			(await manager.open(`${OWN}/keys`, `do=revoke&confirmed&id=${other.keyId}`)).status,
		).toBe(404);
	});

	test("a company's administrator adds no company, sets no licence, moves nothing, and sees only their own history", async () => {
		const device = `${OWN}/devices/${own.device.id}`;
		const licensed = { label: "New", pin: "1111", licenceValidUntil: "2100-01-01" };
		const tries = [
			await manager.open("/office/administration", "form=add&name=Mine"),
			await manager.open(device, "form=move&confirmed&companyId=other&pin=1111"),
			await (await manager.open(device)).press("Save", licensed),
			await (await manager.open(`${OWN}/new-device`)).press("Add device", licensed),
		];
		expect(tries.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
		const { text } = await manager.open("/office/administration/history");
		expect(text).toContain('Added the company "Shop own" own reseller@example.com');
		expect(text).not.toContain("other");
	});

	test("sign-in leads back to the page that was asked for, and to no other site", async () => {
		const body = String(new URLSearchParams(RESELLER));
		const signIn = (next) =>
			live.ask(`POST /office/sign-in?next=${encodeURIComponent(next)}`, {
				body,
				headers: { Origin: live.url },
			});
		const { headers } = await signIn(`${OWN}/files?type=sale`);
		expect([headers.location, headers["set-cookie"][0]]).toEqual([
			`${OWN}/files?type=sale`,
			expect.stringMatching(/HttpOnly; SameSite=Lax/),
		]);
		for (const next of ["//example.com", "/office/..//example.com"])
			expect((await signIn(next)).headers.location).toBe("/office");
	});

	test("signing out ends the cookie's worth, and so does a new password", async () => {
		const [first, second] = [
			await administratorOf("own", "two@example.com"),
			await signInToOffice(live, { ...RESELLER, email: "two@example.com" }),
		];
		const [[name, token]] = first.cookies;
		await first.ask("POST /office/sign-out");
		first.cookies.set(name, token);
		expect((await first.open(OWN)).path).toContain("sign-in");
		const page = await second.open("/office/administration/password");
		const newPassword = "another password";
		expect(
			(await page.press("Change password", { password: "wrong", newPassword })).text,
		).toContain("Present password: That is not");
		expect(
			(await page.press("Change password", { password: RESELLER.password, newPassword })).text,
		).toContain("Your password is changed");
		expect((await second.open(OWN)).path).toContain("sign-in");
	});

	test("a form that is sent after the sign-in has run out can be sent again", async () => {
		const page = await manager.open(OWN);
		skipTime(9 * 3600_000);
		const kept = await page.press("Save", { name: "Typed late" });
		await (await manager.open(OWN)).press("Sign in", { ...RESELLER, email: "own@example.com" });
		expect((await kept.press("Send it again")).text).toContain("Typed late Saved");
	});
});

test("behind a proxy, forms come from its address, and the cookie is for HTTPS only", async () => {
	const publicUrl = "https://stock.example.com";
	const live = await liveServer("sqlite", { publicUrl });
	const body = String(new URLSearchParams(RESELLER));
	const signInFrom = (Origin) => live.ask("POST /office/sign-in", { body, headers: { Origin } });
	const [own, other] = await Promise.all([publicUrl, live.url].map(signInFrom)).finally(live.close);
	expect([own.headers["set-cookie"][0], other.status]).toEqual([
		expect.stringContaining("Secure"),
		403,
	]);
});

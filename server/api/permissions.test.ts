import { sha256 } from "@/server/accounts/secrets";
import { addDevice, checksumOf, RESELLER } from "@/testing/apiCaller";
import { contentsOf, liveServer, onEachDatabase } from "@/testing/liveServer";

const RESELLERS = ["reseller"];
const MANAGERS = [...RESELLERS, "administrator"];
const ADMINISTRATORS = [...MANAGERS, "other administrator"];
const DATA_USERS = [...MANAGERS, "key"];
const OWN_DEVICES = ["device", "unlicensed device"];
const DEVICES = [...OWN_DEVICES, "moved device", "other device"];
const SIGNED_IN = [...ADMINISTRATORS, ...DEVICES, "key", "other key"];
/** None of these is anybody. */
const NOBODIES = [
	"no token",
	"made-up token",
	"refresh token",
	"QR token",
	"expired device token",
	"revoked device",
	"expired administrator token",
	"removed administrator",
	"signed-out administrator",
	"administrator with a changed password",
	"revoked key",
];
const EVERYONE = [...SIGNED_IN, ...NOBODIES];
const COMPANY = "/api/companies/:companyId";
const UPLOAD = { body: "sent", headers: { "X-Checksum": checksumOf("sent") } };

/**
 * Who gets past the permission check, and the status that they then get. Every request is for the
 * company "own". One that would change something has a fault that the route refuses next.
 */
const ROUTES = {
	"GET /health": [EVERYONE, 200],
	"POST /api/auth/login": [EVERYONE, 400],
	"POST /api/auth/device": [EVERYONE, 400],
	"POST /api/auth/refresh": [EVERYONE, 400],
	"POST /api/admin/login": [EVERYONE, 400],
	"GET /api/settings": [DEVICES, 200],
	"GET /api/catalogue": [DEVICES, 200],
	"GET /api/app-info": [SIGNED_IN, 200],
	"PUT /api/exports/:fileName{.+}": [[...OWN_DEVICES, "moved device"], 204, UPLOAD],
	"GET /api/exports/:fileName/meta": [[...OWN_DEVICES, "moved device"], 200],
	[`POST ${COMPANY}/catalogue`]: [DATA_USERS, 400],
	[`POST ${COMPANY}/imports`]: [DATA_USERS, 400],
	[`GET ${COMPANY}/imports`]: [DATA_USERS, 200],
	[`GET ${COMPANY}/imports/:id/rejected`]: [DATA_USERS, 404],
	[`GET ${COMPANY}/files`]: [DATA_USERS, 200],
	[`GET ${COMPANY}/files/:fileName`]: [DATA_USERS, 200],
	[`PUT ${COMPANY}/files/:fileName/imported`]: [DATA_USERS, 204],
	[`DELETE ${COMPANY}/files/:fileName/imported`]: [DATA_USERS, 204],
	"GET /api/companies": [ADMINISTRATORS, 200],
	"POST /api/companies": [RESELLERS, 400],
	[`GET ${COMPANY}`]: [MANAGERS, 200],
	[`PATCH ${COMPANY}`]: [MANAGERS, 400],
	[`GET ${COMPANY}/keys`]: [MANAGERS, 200],
	[`POST ${COMPANY}/keys`]: [MANAGERS, 400],
	[`DELETE ${COMPANY}/keys/:keyId`]: [MANAGERS, 404],
	[`GET ${COMPANY}/devices`]: [MANAGERS, 200],
	[`POST ${COMPANY}/devices`]: [MANAGERS, 400],
	[`PATCH ${COMPANY}/devices/:deviceId`]: [MANAGERS, 404, { body: { label: "Mine now" } }],
	[`POST ${COMPANY}/devices/:deviceId/qr`]: [MANAGERS, 404],
	[`POST ${COMPANY}/devices/:deviceId/revoke`]: [MANAGERS, 404],
	[`POST ${COMPANY}/devices/:deviceId/move`]: [
		RESELLERS,
		404,
		{ body: { companyId: "other", pin: "1111" } },
	],
	[`GET ${COMPANY}/former-devices`]: [MANAGERS, 200],
	[`DELETE ${COMPANY}/former-devices/:deviceId`]: [MANAGERS, 404],
	"PUT /api/admin/password": [ADMINISTRATORS, 400],
	"GET /api/administrators": [RESELLERS, 200],
	"POST /api/administrators": [RESELLERS, 400],
	"PATCH /api/administrators/:id": [RESELLERS, 400],
	"DELETE /api/administrators/:id": [RESELLERS, 404],
	"PATCH /api/app-info": [RESELLERS, 400],
	// Last, since it ends their tokens.
	"POST /api/admin/logout": [ADMINISTRATORS, 204],
};

async function everyKindOfCaller(live, own, other) {
	const { get, reseller: token, database } = live;
	let count = 0;
	async function administrator(companyId) {
		const login = { ...RESELLER, email: `admin${++count}@example.com` };
		const body = { ...login, companyIds: [companyId] };
		const { id } = await get("POST /api/administrators", { token, body });
		const { accessToken } = await get("POST /api/admin/login", { body: login });
		return { path: `/api/administrators/${id}`, token: accessToken };
	}
	const device = () => addDevice(live, token, own.id);
	const after = async (made, request, body) => {
		const caller = await made;
		await get(request.replace(" ", ` ${caller.path}`), { token, body });
		return caller.token;
	};
	const expired = async (made, table) => {
		const caller = await made;
		const expiry = database.updateTable(table).set({ expiresAt: Date.now() });
		await expiry.where("hash", "=", sha256(caller.token)).execute();
		return caller.token;
	};
	const signedOut = await administrator(own.id);
	await get("POST /api/admin/logout", signedOut);
	const key = await get(`POST ${own.path}/keys`, { token, body: { label: "Old" } });
	return {
		reseller: token,
		administrator: (await administrator(own.id)).token,
		"other administrator": (await administrator(other.id)).token,
		key: own.key,
		"other key": other.key,
		device: own.device.token,
		"other device": other.device.token,
		"unlicensed device": await after(device(), "PATCH ", { licenceValidUntil: "2020-01-01" }),
		"moved device": await after(device(), "POST /move", { companyId: other.id, pin: "1111" }),
		"no token": undefined,
		"made-up token": own.device.token.slice(0, -1),
		"refresh token": own.device.refreshToken,
		"QR token": own.device.qr.token,
		"expired device token": await expired(device(), "accessTokens"),
		"revoked device": await after(device(), "POST /revoke"),
		"expired administrator token": await expired(administrator(own.id), "administratorTokens"),
		"removed administrator": await after(administrator(own.id), "DELETE "),
		"signed-out administrator": signedOut.token,
		"administrator with a changed password": await after(administrator(own.id), "PATCH ", {
			password: "another password",
		}),
		"revoked key": await after({ path: `${own.path}/keys/${key.id}`, token: key.key }, "DELETE "),
	};
}

onEachDatabase((engine) => {
	let live, tokens, own, other;
	beforeAll(async () => {
		live = await liveServer(engine);
		[own, other] = [await live.addCompany("own"), await live.addCompany("other")];
		tokens = await everyKindOfCaller(live, own, other);
	});
	afterAll(() => live.close());

	test("the table has every route but the back office's, and every caller", () => {
		const routes = live.app.routes
			.filter(({ path }) => !path.startsWith("/office"))
			.map(({ method, path }) => `${method} ${path}`);
		expect(routes.sort()).toEqual(Object.keys(ROUTES).sort());
		expect(Object.keys(tokens).sort()).toEqual([...EVERYONE].sort());
	});

	test("an administrator sees only their own companies, and sets no licence", async () => {
		const token = tokens.administrator;
		expect(await live.get("GET /api/companies", { token })).toEqual([
			{ id: "own", name: "Shop own" },
		]);
		const body = { label: "New", pin: "1234", licenceValidUntil: "2099-01-01" };
		for (const request of [`POST ${own.path}/devices`, `PATCH ${own.device.path}`]) {
			const { status, data } = await live.ask(request, { token, body });
			expect([status, data.message]).toEqual([403, "Only the reseller may set a licence"]);
		}
	});

	test("a device that names another company still gets only its own", async () => {
		const options = { token: other.device.token, headers: { "X-Company-Id": "own" } };
		expect((await live.get("GET /api/settings", options)).company.id).toBe("other");
		expect((await live.get("GET /api/catalogue", options)).companyId).toBe("other");
	});

	test.each(Object.keys(ROUTES))("%s", async (route) => {
		const [allowed, statusOfAllowed, options] = ROUTES[route];
		// Those of another company, so that no route can be seen to reach past its own.
		const ids = {
			companyId: own.id,
			fileName: "a.csv",
			deviceId: other.device.id,
			keyId: other.keyId,
			id: "0",
		};
		const request = route.replace(/:(\w+)(\{.*\})?/g, (_match, name) => ids[name]);
		async function statusesOf(callers) {
			const statuses = {};
			for (const caller of callers) {
				const headers = { "X-Company-Id": own.id, ...options?.headers };
				statuses[caller] = (
					await live.ask(request, { ...options, headers, token: tokens[caller] })
				).status;
			}
			return statuses;
		}
		const refused = EVERYONE.filter((caller) => !allowed.includes(caller));
		const before = await contentsOf(live.database);
		expect(await statusesOf(refused)).toEqual(
			Object.fromEntries(refused.map((caller) => [caller, NOBODIES.includes(caller) ? 401 : 403])),
		);
		expect(await contentsOf(live.database)).toEqual(before);
		expect(await statusesOf(allowed)).toEqual(
			Object.fromEntries(allowed.map((caller) => [caller, statusOfAllowed])),
		);
	});
});

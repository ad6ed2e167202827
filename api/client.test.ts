import { sha256 } from "@/testing/memoryStores";
import { signedInDemo, shortenTimeouts } from "@/testing/signedInDemo";

const LOGIN = { email: "demo@example.com", password: "demo" };

let demo;
beforeEach(async () => (demo = await signedInDemo()));
afterEach(async () => {
	jest.restoreAllMocks();
	await demo.close();
});

test("sign-in gives up after 15 seconds", async () => {
	demo.faults.signInHangs = true;
	const asked = shortenTimeouts(20);
	await expect(demo.api.signIn(LOGIN)).rejects.toThrow(
		"The server did not answer within 15 seconds",
	);
	expect(asked).toEqual([15_000]);
});

test("settings are new only after a change, or for another company", async () => {
	const { company } = await demo.api.settings("grocer", 0);
	expect(await demo.api.settings("grocer", company.settingsVersion)).toBeNull();
	expect(await demo.api.settings("hardware", company.settingsVersion)).toMatchObject({
		company: { id: "grocer" },
	});
});

test("calls that meet a 401 together share one renewal, which works without a licence", async () => {
	await demo.changeSettings({ licenceValidUntil: "2020-01-01T00:00:00Z" });
	demo.faults.expiredTokens = "access";
	const paths = [];
	demo.server.prependListener("request", ({ url }) => paths.push(url));
	await Promise.all([demo.api.appInfo("grocer"), demo.api.settings("grocer", 0)]);
	expect(paths.filter((path) => path.includes("refresh"))).toHaveLength(1);
});

test("only the server's refusal of the refresh token ends the sign-in", async () => {
	demo.faults.expiredTokens = "both";
	const cutRenewal = (request) => request.url.includes("refresh") && request.socket.destroy();
	demo.server.prependListener("request", cutRenewal);
	await expect(demo.api.appInfo("grocer")).rejects.toThrow("can't be reached");
	expect(demo.account.grant).not.toBeNull();
	demo.server.off("request", cutRenewal);
	await expect(demo.api.appInfo("grocer")).rejects.toThrow("Sign in again");
	expect(demo.account.grant).toBeNull();
});

test.each([
	["a plain 404", '{"message":"Expired"}', "Not found", true],
	["a framework's 404 page", '{"message":"Expired"}', "<pre>Cannot POST</pre>", true],
	["a hotspot's pages", "<h1>Sign in</h1>", "<h1>Not found</h1>", false],
])(
	"a backend with no refresh route ends the sign-in, and nothing else does: %s",
	async (_name, refusal, missing, ends) => {
		demo.server.removeAllListeners("request");
		demo.server.on("request", ({ url }, response) =>
			url.includes("refresh")
				? response.writeHead(404).end(missing)
				: response.writeHead(401).end(refusal),
		);
		await expect(demo.api.appInfo("grocer")).rejects.toThrow(ends ? "Sign in again" : "error 404");
		expect(demo.account.grant === null).toBe(ends);
	},
);

test("a page that is no longer wanted is given up at once", async () => {
	demo.faults.catalogueDelayMs = 500;
	const stop = new AbortController();
	const page = demo.api.cataloguePage("grocer", { since: 0, page: 1 }, stop.signal);
	stop.abort();
	await expect(page).rejects.toThrow();
});

test("the server refuses a wrong checksum, other bytes under a name, a path and a stranger's company", async () => {
	const upload = async (company, name, text, checksum) => {
		const bytes = new TextEncoder().encode(text);
		return demo.api
			.upload(
				{
					id: "1",
					typeId: "sale",
					companyId: company,
					file: { name, checksum: checksum ?? (await sha256(bytes)) },
				},
				bytes,
			)
			.then(
				() => "stored",
				({ status }) => status,
			);
	};
	const answers = [
		await upload("grocer", "a.csv", "é"),
		await upload("grocer", "a.csv", "é"),
		await upload("grocer", "a.csv", "other"),
		await upload("grocer", "b.csv", "é", "0"),
		await upload("grocer", "../b.csv", "é"),
		await upload("hardware", "b.csv", "é"),
	];
	expect(answers).toEqual(["stored", "stored", 409, 400, 400, 403]);
	expect(await demo.exports()).toMatchObject([{ text: "é" }]);
});

import { liveServer, shortenTimeouts } from "@/testing/liveServer";
import { sha256 } from "@/testing/memoryStores";

const LOGIN = { email: "demo@example.com", password: "demo" };

let live;
beforeEach(async () => (live = await liveServer()));
afterEach(() => {
	live.close();
	jest.restoreAllMocks();
});

test("sign-in gives up after 15 seconds", async () => {
	live.backend.faults.signInHangs = true;
	const asked = shortenTimeouts(20);
	await expect(live.api.signIn(LOGIN)).rejects.toThrow(
		"The server did not answer within 15 seconds",
	);
	expect(asked).toEqual([15_000]);
});

test("settings are new only after a change, or for another company", async () => {
	const { company } = await live.api.settings("grocer", 0);
	expect(await live.api.settings("grocer", company.settingsVersion)).toBeNull();
	expect(await live.api.settings("hardware", company.settingsVersion)).toMatchObject({
		company: { id: "grocer" },
	});
});

test("calls that meet a 401 together share one renewal, which works without a licence", async () => {
	live.backend.changeSettings({ licenceValidUntil: "2020-01-01T00:00:00Z" });
	live.backend.faults.expiredTokens = "access";
	const paths = [];
	live.server.prependListener("request", ({ url }) => paths.push(url));
	await Promise.all([live.api.appInfo("grocer"), live.api.settings("grocer", 0)]);
	expect(paths.filter((path) => path.includes("refresh"))).toHaveLength(1);
});

test("only the server's refusal of the refresh token ends the sign-in", async () => {
	live.backend.faults.expiredTokens = "both";
	const cutRenewal = (request) => request.url.includes("refresh") && request.socket.destroy();
	live.server.prependListener("request", cutRenewal);
	await expect(live.api.appInfo("grocer")).rejects.toThrow("can't be reached");
	expect(live.account.grant).not.toBeNull();
	live.server.off("request", cutRenewal);
	await expect(live.api.appInfo("grocer")).rejects.toThrow("Sign in again");
	expect(live.account.grant).toBeNull();
});

test("an answer that breaks the contract names the field", async () => {
	live.backend.company.captureTypes[0].allowUnknown = "yes";
	await expect(live.api.settings("grocer", 0)).rejects.toThrow("captureTypes 0 allowUnknown");
});

test("the stand-in refuses a wrong checksum, other bytes under a name, a path and a stranger's company", async () => {
	const upload = async (company, name, text, checksum) => {
		const bytes = new TextEncoder().encode(text);
		return live.api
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
	expect(live.backend.exports()).toMatchObject([{ text: "é", size: 2 }]);
});

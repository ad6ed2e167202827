import axios from "axios";
import { readScaleLabel } from "@/core/codes/scaleLabel";
import { ApiClient } from "./client";

const UNTIL = "2029-01-01T00:00:00Z";
const SALE = {
	id: "sale",
	enabled: true,
	allowUnknown: false,
	filePrefix: "S",
	fields: { qty: true, note: false, lot: false, expiry: false },
};

function backendAnswering(body) {
	jest.spyOn(axios, "request").mockResolvedValue({ status: 200, data: JSON.stringify(body) });
	return new ApiClient("", { grant: () => ({ accessToken: "a" }) });
}

const settingsWith = (fields, device = {}) =>
	backendAnswering({
		company: { id: 7, name: "Acme", catalogueVersion: 1, settingsVersion: 1 },
		device: {
			id: 12,
			label: null,
			pinHash: "x",
			licenceValidUntil: UNTIL,
			formerCompanyIds: null,
			...device,
		},
		captureTypes: [SALE],
		...fields,
	}).settings("7", 0);

afterEach(() => jest.restoreAllMocks());

test("a sign-in may number its user, device and company", async () => {
	const grant = {
		accessToken: "a",
		refreshToken: null,
		companyId: 7,
		deviceId: 12,
		userId: 42,
	};
	expect(await backendAnswering(grant).signIn({ email: "", password: "" })).toMatchObject({
		companyId: "7",
		deviceId: "12",
		userId: "42",
	});
});

test("an unknown or unreadable capture type and a null leave the other settings in force", async () => {
	const captureTypes = [
		{ ...SALE, id: "waste" },
		null,
		{ ...SALE, repeatAdds: null },
		{ id: "check" },
	];
	expect(await settingsWith({ captureTypes, weightRules: null })).toMatchObject({
		device: { id: "12", licenceValidUntil: UNTIL },
		captureTypes: [{ id: "sale", repeatAdds: true }],
	});
});

test("settings without a readable licence are refused, by the field's name", async () => {
	await expect(settingsWith({}, { licenceValidUntil: "soon" })).rejects.toThrow(
		"device licenceValidUntil",
	);
});

test("a label under an unreadable scale rule is refused, and never weighed by the default rule", async () => {
	const kinds = async (...weightRules) => {
		const settings = await settingsWith({ weightRules });
		return ["20", "21", "22"]
			.map((prefix) => readScaleLabel(`${prefix}12345015005`, settings.weightRules))
			.map(({ scale, scaleFault }) => scale?.kind ?? scaleFault);
	};
	const [unreadable, refused] = [
		{ prefixes: [21], valueKind: "euros" },
		"The app can't read the scale rule for prefix 21",
	];
	expect(await kinds(unreadable)).toEqual(["weight", refused, "weight"]);
	expect(await kinds(unreadable, { prefixes: ["22"], valueKind: "price", decimals: null })).toEqual(
		[undefined, refused, "price"],
	);
});

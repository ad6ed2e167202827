import { createHash } from "node:crypto";
import axios from "axios";

export const checksumOf = (content: string | Uint8Array) =>
	createHash("sha256").update(content).digest("hex");

interface Options {
	token?: string;
	body?: unknown;
	headers?: Record<string, string | undefined>;
}

export type Api = ReturnType<typeof apiAt>;

/** Calls a server as any program would. A request is written as "GET /api/settings". */
export function apiAt(url: string) {
	async function ask(request: string, { token, body, headers }: Options = {}) {
		const [method, path] = request.split(" ");
		return axios.request({
			method,
			url: url + path,
			data: typeof body === "string" ? Buffer.from(body) : body,
			headers: { Authorization: token && `Bearer ${token}`, ...headers },
			validateStatus: null,
			maxRedirects: 0,
			maxBodyLength: Infinity,
			proxy: false,
		});
	}

	/** Gives the body of an answer that has to be a success. */
	async function get(request: string, options?: Options) {
		const { status, data } = await ask(request, options);
		if (status >= 400) throw new Error(`${request} answered ${status}: ${JSON.stringify(data)}`);
		return data;
	}

	const upload = (token: string, name: string, body: string | Buffer, headers = {}) =>
		ask(`PUT /api/exports/${name}`, {
			token,
			body,
			headers: { "X-Checksum": checksumOf(body), ...headers },
		});

	return { url, ask, get, upload };
}

/** Downloads as a phone does, a page from each of `servers` in turn. */
export async function download(
	servers: Api[],
	token: string,
	{ since = 0, namesVersion = true, betweenPages = async (): Promise<unknown> => null } = {},
) {
	const pages = [await servers[0].get(`GET /api/catalogue?since=${since}&page=1`, { token })];
	const [{ catalogueVersion: version, pageCount, full }] = pages;
	for (let page = 2; page <= pageCount; page++) {
		await betweenPages();
		const query = `since=${since}&page=${page}${namesVersion ? `&at=${version}` : ""}`;
		pages.push(
			await servers[(page - 1) % servers.length].get(`GET /api/catalogue?${query}`, { token }),
		);
	}
	const stray = pages.find((page) => page.catalogueVersion !== version || page.full !== full);
	if (stray) throw new Error(`Page ${stray.page} is of another version`);
	const [items, removed] = ["items", "removed"].map((key) => pages.flatMap((page) => page[key]));
	return { version, full, pageCount, items, removed };
}

export const RESELLER = { email: "reseller@example.com", password: "a long password" };

/** Opens the set-up link, and gives the reseller's token. */
export async function setUpReseller(api: Api, linkOrBanner: string): Promise<string> {
	const [path] = /\/office\/set-up\S+/.exec(linkOrBanner)!;
	await api.get(`POST ${path}`, { body: String(new URLSearchParams(RESELLER)) });
	return (await api.get("POST /api/admin/login", { body: RESELLER })).accessToken;
}

/** A licensed device, with one phone signed in by its QR code. */
export async function addDevice(api: Api, token: string, companyId: string, fields = {}) {
	const devices = `/api/companies/${companyId}/devices`;
	const body = { label: "Till", pin: "4321", licenceValidUntil: "2099-12-31", ...fields };
	const { id } = await api.get(`POST ${devices}`, { token, body });
	const qr = await api.get(`POST ${devices}/${id}/qr`, { token });
	const { accessToken, refreshToken } = await api.get("POST /api/auth/device", { body: qr });
	return { id, qr, token: accessToken as string, refreshToken, path: `${devices}/${id}` };
}

/** A company with an API key and a device. */
export async function addCompany(api: Api, token: string, id: string) {
	const path = `/api/companies/${id}`;
	await api.get("POST /api/companies", { token, body: { id, name: `Shop ${id}` } });
	const { id: keyId, key } = await api.get(`POST ${path}/keys`, { token, body: { label: "ERP" } });
	return { id, path, keyId, key: key as string, device: await addDevice(api, token, id) };
}

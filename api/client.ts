import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import type { ZodType } from "zod";
import {
	type AppInfo,
	appInfoSchema,
	type DeviceQr,
	type Grant,
	grantSchema,
	type Login,
} from "@/contract/accounts";
import { CSV_CONTENT_TYPE } from "@/contract/csv";
import {
	CHECKSUM_HEADER,
	type ExportMeta,
	exportMetaSchema,
	SESSION_HEADERS,
} from "@/contract/exports";
import {
	APP_VERSION_HEADER,
	CATALOGUE_VERSION_HEADER,
	COMPANY_HEADER,
	PATHS,
} from "@/contract/paths";
import { refusalSchema, RefusedError } from "@/contract/refusal";
import { type Settings, settingsSchema } from "@/contract/settings";
import { singleFlight } from "@/contract/singleFlight";
import { NOT_FROM_THE_SERVER, UnreachableError } from "@/core/errors";
import type { ExportedSession } from "@/core/sessions/session";

const TIMEOUT_MS = 15_000;
const PAGE_TIMEOUT_MS = 30_000;
/** An upload gets this much more time for each byte, which a 160 kbit/s link keeps up with. */
const UPLOAD_MS_PER_BYTE = 0.05;
const NOT_MODIFIED = 304;
const UNAUTHORIZED = 401;
const REFUSALS_OF_A_TOKEN = [400, UNAUTHORIZED, 403];
const NO_SUCH_ROUTE = [404, 405, 501];

export interface Credentials {
	grant(): Grant | null;
	/** Gets null when the server has refused the refresh token. */
	onRenewal(grant: Grant | null): Promise<void>;
}

type Answer = AxiosResponse<string>;

/** A proxy's or a hotspot's page is not the server's own word. */
const isPage = (answer: Answer): boolean => answer.data.trimStart().startsWith("<");

/** A null is the same as a field that is left out. */
function jsonOf(answer: Answer): unknown {
	try {
		return JSON.parse(answer.data, (_key, value) => value ?? undefined);
	} catch {
		return undefined;
	}
}

function bodyOf<T>(schema: ZodType<T>, answer: Answer): T {
	const json = jsonOf(answer);
	if (json === undefined) throw new Error(NOT_FROM_THE_SERVER);
	const { data, error } = schema.safeParse(json);
	if (!error) return data;
	const [{ path, message }] = error.issues;
	throw new Error(`The server's answer can't be read: ${[...path, message].join(" ")}`);
}

function accepted(answer: Answer): Answer {
	if (answer.status < 300 || answer.status === NOT_MODIFIED) return answer;
	const message = refusalSchema.safeParse(jsonOf(answer)).data?.message;
	const isPlainText = String(answer.headers["content-type"]).startsWith("text/plain");
	const said = message ?? (isPlainText ? answer.data.trim().slice(0, 300) : "");
	throw new RefusedError(said || `The server answered with error ${answer.status}`, answer.status);
}

function sessionHeaders({
	id,
	typeId,
	reference,
	leftOver,
}: ExportedSession): Record<string, string> {
	return {
		[SESSION_HEADERS.id]: id,
		[SESSION_HEADERS.typeId]: typeId,
		[SESSION_HEADERS.notCounted]: String(leftOver?.counts.uncounted ?? 0),
		...(reference && { [SESSION_HEADERS.reference]: encodeURIComponent(reference) }),
	};
}

export class ApiClient {
	/** A refresh token may be good for one use, so calls that fail together share one renewal. */
	private readonly renewOnce = singleFlight(this.renew.bind(this));

	constructor(
		private readonly address: string,
		private readonly credentials: Credentials,
	) {}

	async signIn(login: Login | DeviceQr): Promise<Grant> {
		const url = "email" in login ? PATHS.login : PATHS.deviceLogin;
		return bodyOf(grantSchema, accepted(await this.send({ method: "POST", url, data: login })));
	}

	/** Null when nothing is new. */
	async settings(
		companyId: string,
		since: number,
		held?: { app: string; catalogue?: number },
	): Promise<Settings | null> {
		const headers = {
			[APP_VERSION_HEADER]: held?.app,
			[CATALOGUE_VERSION_HEADER]: held?.catalogue,
		};
		const answer = await this.call(companyId, { url: PATHS.settings, params: { since }, headers });
		return answer.status === NOT_MODIFIED ? null : bodyOf(settingsSchema, answer);
	}

	async cataloguePage(
		companyId: string,
		params: { since: number; page: number; at?: number },
		signal?: AbortSignal,
	): Promise<string> {
		return (await this.call(companyId, { url: PATHS.catalogue, params, signal }, PAGE_TIMEOUT_MS))
			.data;
	}

	async upload(session: ExportedSession, bytes: Uint8Array): Promise<void> {
		const { companyId, file } = session;
		const request = {
			method: "PUT",
			url: `${PATHS.exports}/${encodeURIComponent(file.name)}`,
			// axios sends a view's whole buffer, so the bytes get one of their own.
			data: new Uint8Array(bytes).buffer,
			headers: {
				"Content-Type": CSV_CONTENT_TYPE,
				[CHECKSUM_HEADER]: file.checksum,
				...sessionHeaders(session),
			},
		};
		await this.call(companyId, request, TIMEOUT_MS + bytes.length * UPLOAD_MS_PER_BYTE);
	}

	async storedMeta(companyId: string, name: string): Promise<ExportMeta> {
		return bodyOf(
			exportMetaSchema,
			await this.call(companyId, { url: `${PATHS.exports}/${encodeURIComponent(name)}/meta` }),
		);
	}

	async appInfo(companyId: string): Promise<AppInfo> {
		return bodyOf(appInfoSchema, await this.call(companyId, { url: PATHS.appInfo }));
	}

	private async call(
		companyId: string,
		request: AxiosRequestConfig,
		timeoutMs?: number,
	): Promise<Answer> {
		const sendWith = (grant: Grant | null): Promise<Answer> => {
			if (!grant) throw new Error("Sign in again to reach the server");
			const headers = {
				...request.headers,
				Authorization: `Bearer ${grant.accessToken}`,
				[COMPANY_HEADER]: encodeURIComponent(companyId),
			};
			return this.send({ ...request, headers }, timeoutMs);
		};
		const grant = this.credentials.grant();
		const answer = await sendWith(grant);
		if (answer.status !== UNAUTHORIZED) return accepted(answer);
		if (this.credentials.grant() === grant) await this.renewOnce(grant!, answer);
		return accepted(await sendWith(this.credentials.grant()));
	}

	private async renew(grant: Grant, refusal: Answer): Promise<void> {
		const answer = await this.send({
			method: "POST",
			url: PATHS.refreshToken,
			data: { refreshToken: grant.refreshToken },
		});
		// A backend without this route may well say so with a page, but then its 401 was none.
		const isRefused =
			(REFUSALS_OF_A_TOKEN.includes(answer.status) && !isPage(answer)) ||
			(NO_SUCH_ROUTE.includes(answer.status) && !(isPage(answer) && isPage(refusal)));
		const renewed = isRefused ? null : bodyOf(grantSchema, accepted(answer));
		if (this.credentials.grant() === grant) await this.credentials.onRenewal(renewed);
	}

	private async send(request: AxiosRequestConfig, timeoutMs = TIMEOUT_MS): Promise<Answer> {
		// The native stacks' own time-outs start again with each packet.
		const abort = new AbortController();
		const giveUp = (): void => abort.abort();
		const timer = setTimeout(giveUp, timeoutMs);
		if (request.signal?.aborted) giveUp();
		request.signal?.addEventListener?.("abort", giveUp);
		try {
			return await axios.request({
				...request,
				baseURL: this.address,
				signal: abort.signal,
				responseType: "text",
				validateStatus: null,
			});
		} catch {
			throw new UnreachableError(
				abort.signal.aborted
					? `The server did not answer within ${Math.round(timeoutMs / 1000)} seconds`
					: undefined,
			);
		} finally {
			clearTimeout(timer);
			request.signal?.removeEventListener?.("abort", giveUp);
		}
	}
}

import { deleteCookie, getCookie, setCookie } from "hono/cookie";
import { ADMINISTRATOR_TOKEN_MS } from "@/server/accounts/administratorAccess";
import type { Call } from "@/server/http";
import type { Services } from "@/server/services";
import { OFFICE } from "./paths";

/** A notice, and a key or QR code that was just made, last from a form to the page after it. */
const SECONDS = {
	signIn: ADMINISTRATOR_TOKEN_MS / 1000,
	company: 365 * 24 * 3600,
	notice: 60,
	secret: 60,
};

type Name = keyof typeof SECONDS;

/** Browsers share cookies among a host's ports, where the demo and a real server may both run. */
const fullName = (call: Call, { publicUrl }: Services, name: Name): string =>
	name + new URL(publicUrl ?? call.req.url).port;

export function keepCookie(
	call: Call,
	services: Services,
	name: Name,
	value: string,
	path = OFFICE,
): void {
	const secure = services.publicUrl?.startsWith("https:");
	setCookie(call, fullName(call, services, name), value, {
		path,
		secure,
		httpOnly: true,
		sameSite: "Lax",
		maxAge: SECONDS[name],
	});
}

export const readCookie = (call: Call, services: Services, name: Name): string | undefined =>
	getCookie(call, fullName(call, services, name));

export function takeCookie(
	call: Call,
	services: Services,
	name: Name,
	path = OFFICE,
): string | undefined {
	return (
		readCookie(call, services, name) && deleteCookie(call, fullName(call, services, name), { path })
	);
}

import { csvOf } from "@/contract/csv";
import { SESSION_HEADERS } from "@/contract/exports";
import type { Api } from "./apiCaller";

/** Sends a session's file as a phone does. Quantities are in units. */
export async function sendCount(
	api: Api,
	{ token }: { token: string },
	name: string,
	lines: { code: string; qty: number; note?: string }[],
	session: Record<string, string | number> = {},
): Promise<Buffer> {
	const rest = { lot: null, expiry: null, scannedAt: 18e11, source: "scanner" };
	const file = Buffer.from(
		csvOf(
			lines.map(({ code, qty, note = null }, at) => ({
				...rest,
				seq: at + 1,
				code,
				qty: qty * 1000,
				note,
			})),
		),
	);
	const headers = Object.entries({ typeId: "inventory", ...session }).map(([key, value]) => [
		SESSION_HEADERS[key as keyof typeof SESSION_HEADERS],
		encodeURIComponent(value),
	]);
	const { status, data } = await api.upload(token, name, file, Object.fromEntries(headers));
	if (status !== 204) throw new Error(data.message);
	return file;
}

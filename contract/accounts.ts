import { z } from "zod";
import { idSchema, spareTextSchema } from "./lenient";

/** A day alone means its start in UTC, and a time without a zone is the device's own. */
export const dateTimeSchema = z.union(
	[z.iso.datetime({ offset: true, local: true }), z.iso.date()],
	"Expected a date and time such as 2028-01-31T00:00:00Z",
);

export const PIN_PATTERN = /^\d{4,6}$/;

export const loginSchema = z.object({ email: z.string(), password: z.string() });

export const deviceQrSchema = z.object({
	v: z.literal(1),
	companyId: idSchema,
	deviceId: idSchema,
	token: z.string().min(1),
});

export const refreshTokenSchema = z.object({ refreshToken: z.string() });

/** What the app takes from the answer to a sign-in or a refresh. Its licence comes with the settings. */
export const grantSchema = z.object({
	accessToken: z.string().min(1),
	refreshToken: spareTextSchema,
	companyId: idSchema,
	deviceId: idSchema,
	userId: spareTextSchema,
});

export const appInfoSchema = z.object({ latestVersion: z.string(), minVersion: z.string() });

export type Login = z.infer<typeof loginSchema>;
export type DeviceQr = z.infer<typeof deviceQrSchema>;
export type Grant = z.infer<typeof grantSchema>;
export type AppInfo = z.infer<typeof appInfoSchema>;

export function hasLicence(validUntil: string, now: number): boolean {
	return Date.parse(validUntil) > now;
}

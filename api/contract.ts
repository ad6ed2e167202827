import { z } from "zod";
import { dateTimeSchema } from "@/core/account/settings";

export { settingsSchema, type Settings } from "@/core/account/settings";

/** Paths below the server's address. */
export const PATHS = {
	login: "/auth/login",
	deviceLogin: "/auth/device",
	refreshToken: "/auth/refresh",
	settings: "/settings",
	catalogue: "/catalogue",
	exports: "/exports",
	appInfo: "/app-info",
} as const;

export const COMPANY_HEADER = "X-Company-Id";
export const CHECKSUM_HEADER = "X-Checksum";
/** What an upload says of its session, since the CSV has no place for it. The reference is percent-encoded. */
export const SESSION_HEADERS = {
	id: "X-Session-Id",
	typeId: "X-Capture-Type",
	reference: "X-Reference",
	notCounted: "X-Not-Counted",
} as const;
export const CSV_CONTENT_TYPE = "text/csv; charset=utf-8";

export const loginSchema = z.object({ email: z.string(), password: z.string() });

export const deviceQrSchema = z.object({
	v: z.literal(1),
	companyId: z.string().min(1),
	deviceId: z.string().min(1),
	token: z.string().min(1),
});

export const refreshTokenSchema = z.object({ refreshToken: z.string() });

/** The answer to both sign-in calls and to the token refresh. */
export const grantSchema = z.object({
	accessToken: z.string().min(1),
	refreshToken: z.string(),
	licenceValidUntil: dateTimeSchema,
	companyId: z.string().min(1),
	deviceId: z.string().min(1),
	userId: z.string(),
});

export const exportMetaSchema = z.object({ size: z.int(), checksum: z.string() });

export const appInfoSchema = z.object({ latestVersion: z.string(), minVersion: z.string() });

/** The body of every refusal. */
export const refusalSchema = z.object({ message: z.string() });

export type Login = z.infer<typeof loginSchema>;
export type DeviceQr = z.infer<typeof deviceQrSchema>;
export type Grant = z.infer<typeof grantSchema>;
export type ExportMeta = z.infer<typeof exportMetaSchema>;
export type AppInfo = z.infer<typeof appInfoSchema>;

export interface WireItem {
	code: string;
	altCodes: string[];
	description: string;
	salePrice: string | number;
	costPrice: string | number | null;
	promoPrice: string | number | null;
	stock: string | number;
	unit: "pc" | "kg";
	updatedAt: string;
	packs?: { code: string; qty: string | number }[];
}

/** Checked by core/catalogue with plain code, which is many times faster than a schema on Hermes. */
export interface CataloguePage {
	companyId: string;
	catalogueVersion: number;
	page: number;
	pageCount: number;
	full: boolean;
	items: WireItem[];
	removed: string[];
}

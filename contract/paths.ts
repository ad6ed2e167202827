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

/** Percent-encoded. */
export const COMPANY_HEADER = "X-Company-Id";
/** What the app says of itself when it asks for settings. */
export const APP_VERSION_HEADER = "X-App-Version";
export const CATALOGUE_VERSION_HEADER = "X-Catalogue-Version";

/** What the server answers itself. Any other address is one of the web app's screens. */
export const SERVER_ROOTS = ["/api", "/office", "/control", "/health"];

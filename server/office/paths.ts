export const OFFICE = "/office";
export const SET_UP_PATH = `${OFFICE}/set-up`;
export const SIGN_IN_PATH = `${OFFICE}/sign-in`;
export const SIGN_OUT_PATH = `${OFFICE}/sign-out`;
export const ADMINISTRATION = `${OFFICE}/administration`;
/** The build puts the app's font here. */
export const FONT_PATH = "/assets/PublicSans.ttf";

export const companyPath = (companyId: string, ...parts: (string | number)[]): string =>
	[`${OFFICE}/companies`, companyId, ...parts].join("/");

export const companyRoute = (...parts: string[]): string => companyPath(":companyId", ...parts);

export type Query = Record<string, string | number | string[] | undefined>;

/** It leaves out what is empty. */
export function withQuery(path: string, query: Query): string {
	const pairs = Object.entries(query).flatMap(([name, values]) =>
		[values ?? []].flat().flatMap((value) => (value === "" ? [] : [[name, String(value)]])),
	);
	return pairs.length > 0 ? `${path}?${new URLSearchParams(pairs)}` : path;
}

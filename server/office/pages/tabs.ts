import { isReseller } from "@/server/accounts/permissions";
import { type Html, tabs } from "@/server/office/parts";
import { ADMINISTRATION } from "@/server/office/paths";
import type { Visit } from "@/server/office/visit";

export const ADMINISTRATORS = `${ADMINISTRATION}/administrators`;
export const APP_VERSIONS = `${ADMINISTRATION}/app-versions`;
export const HISTORY = `${ADMINISTRATION}/history`;
export const PASSWORD = `${ADMINISTRATION}/password`;

function partTabs({ call }: Visit, paths: Record<string, string>): Html {
	return tabs(
		"Parts of this page",
		Object.entries(paths).map(([words, path]) => [words, path, path === call.req.path]),
	);
}

export const companyTabs = (visit: Visit): Html =>
	partTabs(visit, {
		Settings: visit.path(),
		"Scale labels": visit.path("scale-labels"),
		"API keys": visit.path("keys"),
	});

export const catalogueTabs = (visit: Visit): Html =>
	partTabs(visit, { Items: visit.path("catalogue"), Import: visit.path("imports") });

export const administrationTabs = (visit: Visit): Html =>
	partTabs(visit, {
		Companies: ADMINISTRATION,
		...(isReseller(visit.caller) && {
			Administrators: ADMINISTRATORS,
			"App versions": APP_VERSIONS,
		}),
		History: HISTORY,
		"Your password": PASSWORD,
	});

import { Hono } from "hono";
import { except } from "hono/combine";
import { csrf } from "hono/csrf";
import { HTTPException } from "hono/http-exception";
import { RefusedError } from "@/contract/refusal";
import { authoriser } from "@/server/api/authorise";
import { refuse } from "@/server/errors";
import type { Env } from "@/server/http";
import type { Services } from "@/server/services";
import { readCookie } from "./cookies";
import { entryRoutes } from "./entryRoutes";
import { showPage } from "./frame";
import { answerPage, failureView } from "./page";
import { administratorPage, administratorsPage } from "./pages/administrators";
import { appVersionsPage } from "./pages/appVersions";
import { cataloguePage } from "./pages/catalogue";
import { companiesPage, startPage } from "./pages/companies";
import { companyPage } from "./pages/company";
import { devicePage } from "./pages/device";
import { devicesPage, newDevicePage } from "./pages/devices";
import { filePage } from "./pages/file";
import { filesPage } from "./pages/files";
import { historyPage } from "./pages/history";
import { importPage } from "./pages/import";
import { importsPage } from "./pages/imports";
import { keysPage } from "./pages/keys";
import { passwordPage } from "./pages/password";
import { scaleRulesPage } from "./pages/scaleRules";
import { totalsPage } from "./pages/totals";
import { OFFICE, SET_UP_PATH } from "./paths";

// prettier-ignore
export const PAGES = [
	startPage,
	companyPage, scaleRulesPage, keysPage,
	devicesPage, newDevicePage, devicePage,
	cataloguePage, importsPage, importPage,
	filesPage, filePage,
	totalsPage,
	companiesPage, administratorsPage, administratorPage, appVersionsPage, historyPage, passwordPage,
];

const FROM_ELSEWHERE = new RefusedError(
	"This form came from another site, so nothing was changed.",
	403,
);

export function officeRoutes(services: Services): Hono<Env> {
	const authorise = authoriser(services.database, {
		tokenOf: (call) => readCookie(call, services, "signIn"),
	});
	const office = new Hono<Env>()
		// The set-up form has its token, which no other site knows.
		.post(`${OFFICE}/*`, except(SET_UP_PATH, csrf({ origin: services.publicUrl })))
		.route("/", entryRoutes(services));
	for (const page of PAGES)
		office.on(["GET", "POST"], page.path, (call) => answerPage(page, call, services, authorise));
	return office
		.get(`${OFFICE}/*`, () => refuse(404, "The back office has no such page."))
		.onError((error, call) =>
			showPage(
				call,
				failureView(services, error instanceof HTTPException ? FROM_ELSEWHERE : error, call),
			),
		);
}

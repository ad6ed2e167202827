import { html } from "hono/html";
import { RefusedError } from "@/contract/refusal";
import type { AdministratorCaller } from "@/server/accounts/callers";
import { type Company, findCompany, listCompanies } from "@/server/accounts/companies";
import type { Authorise } from "@/server/api/authorise";
import { refuse } from "@/server/errors";
import { noteFailure } from "@/server/failures";
import { type Call, isMultipart } from "@/server/http";
import type { Services } from "@/server/services";
import { keepCookie, readCookie, takeCookie } from "./cookies";
import { ClashError } from "./edits";
import { hidden, mainButton, problemsOf, readValues, type Values } from "./form";
import { backLink, officeHeader, type Section, showPage, type View } from "./frame";
import { type Content, link, paragraph, problem, wordRow } from "./parts";
import { OFFICE, SIGN_IN_PATH, withQuery } from "./paths";
import { Confirmation, Visit } from "./visit";

/** Where an action leads: by default, back to its page. */
export interface Done {
	to?: string;
	notice?: string;
	/** For `Visit.takeSecret`. */
	secret?: string;
}

/** Giving nothing shows the form again as it was sent. */
export type Action = (visit: Visit, values: Values) => Promise<Done | void>;

/** A page's forms are sent to its own address, so that a refused one stays where it was. */
export interface Page {
	path: string;
	section: Section;
	permission: "administrator" | "reseller" | "manageCompany";
	show(visit: Visit): Promise<View | Response>;
	actions?: Record<string, Action>;
	/** For a form with a file, which it reads itself. */
	upload?: Action;
}

async function companyToShow(
	call: Call,
	services: Services,
	caller: AdministratorCaller,
): Promise<Company | undefined> {
	const [named, last] = [call.req.param("companyId"), readCookie(call, services, "company")];
	if (named && named !== last) keepCookie(call, services, "company", named);
	const own = named
		? [named]
		: (await listCompanies(services.database, caller)).map(({ id }) => id);
	return findCompany(services.database, own.find((id) => id === last) ?? own[0] ?? "");
}

function sendAgain(posted: URLSearchParams, ...buttons: Content[]): Content {
	return html`<form method="post">
		${[...posted].map(([name, value]) => hidden(name, value))}${buttons}
	</form>`;
}

async function askToSignIn(call: Call): Promise<Response> {
	const { pathname, search } = new URL(call.req.url);
	const signIn = withQuery(SIGN_IN_PATH, { next: pathname === OFFICE ? "" : pathname + search });
	if (call.req.method !== "POST" || isMultipart(call)) return call.redirect(signIn, 303);
	call.set("checkAccess", undefined);
	call.status(401);
	return showPage(call, {
		title: "You are signed out",
		content: [
			html`<p>
				Nothing was saved. To keep what you typed,
				<a href="${signIn}" target="_blank">sign in in a new tab</a> and come back.
			</p>`,
			sendAgain(await readValues(call), mainButton("Send it again")),
		],
	});
}

/** Gives nothing if the page is to be shown again. */
async function act(page: Page, visit: Visit): Promise<View | Response | undefined> {
	const { call, services } = visit;
	const upload = isMultipart(call) && page.upload;
	if (!upload) visit.posted = await readValues(call);
	const values: Values = upload ? { form: "upload" } : Object.fromEntries(visit.posted);
	visit.sent = { values, problems: {}, labels: {} };
	const action =
		upload || new Map(Object.entries(page.actions ?? {})).get(values.do ?? values.form);
	try {
		const done = await (action ?? refuse(400, "This page has no such form"))(visit, values);
		if (!done) return undefined;
		const to = done.to ?? visit.here();
		if (done.notice) keepCookie(call, services, "notice", done.notice);
		if (done.secret) keepCookie(call, services, "secret", done.secret, to.split(/[?#]/)[0]);
		return call.redirect(to, 303);
	} catch (error) {
		if (error instanceof Confirmation) {
			const yes = html`<button class="main" name="confirmed" data-testid="confirm">
				${error.yes}
			</button>`;
			const form = sendAgain(visit.posted, yes, wordRow(link("Cancel", visit.here())));
			return { title: error.question, content: [paragraph(error.consequence), form] };
		}
		const { message, status } = noteFailure(services, error, call);
		await call.get("checkAccess")?.();
		call.status(status);
		Object.assign(
			visit.sent,
			error instanceof ClashError ? error.form : { problems: problemsOf(error, message) },
		);
		return undefined;
	}
}

export function failureView(services: Services, error: unknown, call: Call): View {
	const { message, status } = noteFailure(services, error, call);
	call.status(status);
	return {
		title: status === 404 ? "Not found" : "That did not work",
		content: [paragraph(problem(message)), backLink("Back office", OFFICE)],
	};
}

export async function answerPage(
	page: Page,
	call: Call,
	services: Services,
	authorise: Authorise,
): Promise<Response> {
	let caller: AdministratorCaller;
	try {
		caller = await authorise(call, page.permission);
	} catch (error) {
		if (error instanceof RefusedError && error.status === 401) return askToSignIn(call);
		throw error;
	}
	const visit = new Visit(call, services, caller, await companyToShow(call, services, caller));
	const view =
		(call.req.method === "POST" && (await act(page, visit))) ||
		(await page.show(visit).catch((error) => failureView(services, error, call)));
	if (!("title" in view)) return view;
	return showPage(call, view, {
		header: officeHeader(page.section, visit.shownCompany),
		footer: `Signed in as ${caller.email}. Times are in ${visit.time.zone}.`,
		notice: takeCookie(call, services, "notice"),
		sent: visit.sent,
	});
}

import { createHash } from "node:crypto";
import { html, raw } from "hono/html";
import type { Call } from "@/server/http";
import type { SentForm } from "./form";
import { type Content, type Html, link, tabs, wordRow } from "./parts";
import { ADMINISTRATION, companyPath, SIGN_OUT_PATH } from "./paths";
import { SCRIPT } from "./script";
import { STYLE } from "./style";

const SECTIONS = {
	Company: [],
	Devices: ["devices"],
	Catalogue: ["catalogue"],
	Files: ["files"],
	Totals: ["totals"],
};

export type Section = keyof typeof SECTIONS | "Administration";

export interface View {
	title: string;
	/** Links that stand above the title. */
	tabs?: Html;
	content: Content;
}

export interface Surroundings {
	header?: Html;
	footer?: string;
	notice?: string;
	sent?: SentForm;
}

const hashOf = (text: string): string =>
	`'sha256-${createHash("sha256").update(text).digest("base64")}'`;
const POLICY = `default-src 'none'; style-src ${hashOf(STYLE)}; script-src ${hashOf(SCRIPT)}; font-src 'self'; img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`;

export function officeHeader(
	section: Section,
	company: { id: string; name: string } | undefined,
): Html {
	const own = Object.entries(company ? SECTIONS : {}).map(([name, parts]) => [
		name,
		companyPath(company!.id, ...(parts as string[])),
	]);
	return html`<header>
		${wordRow(
			company ? link(company.name, ADMINISTRATION) : html`<span>Store Inventory Scanning</span>`,
			html`<form method="post" action="${SIGN_OUT_PATH}"><button>Sign out</button></form>`,
		)}
		${tabs(
			"Pages",
			[...own, ["Administration", ADMINISTRATION]].map(([name, path]) => [
				name,
				path,
				name === section,
			]),
		)}
	</header>`;
}

export const backLink = (words: string, href: string): Html => wordRow(link(`‹ ${words}`, href));

function problemList({ problems, labels }: SentForm): Content {
	return Object.entries(problems).map(
		([field, text]) =>
			html`<p class="problem" role="alert">${labels[field] && `${labels[field]}: `}${text}</p>`,
	);
}

export function showPage(
	call: Call,
	{ title, tabs: links, content }: View,
	{ header, footer, notice, sent }: Surroundings = {},
): Response | Promise<Response> {
	call.header("Content-Security-Policy", POLICY);
	// Without a referrer, a browser doesn't name a form's origin either.
	call.header("Referrer-Policy", "same-origin");
	return call.html(
		html`<!doctype html>
			<html lang="en">
				<meta charset="utf-8" />
				<meta name="viewport" content="width=device-width, initial-scale=1" />
				<title>${title} · Back office</title>
				${raw(`<style>${STYLE}</style><script>${SCRIPT}</script>`)} ${header}
				<main>
					${links}
					<h1>${title}</h1>
					${notice && html`<p class="saved" role="status">${notice}</p>`}
					${sent && problemList(sent)} ${content}
				</main>
				${
					footer &&
					html`<footer>
						<p><small>${footer}</small></p>
					</footer>`
				}
			</html>`,
	);
}

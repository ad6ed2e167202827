import { html } from "hono/html";
import type { AdministratorCaller } from "@/server/accounts/callers";
import type { Company } from "@/server/accounts/companies";
import { permit } from "@/server/accounts/permissions";
import type { Database } from "@/server/database/database";
import { refuse } from "@/server/errors";
import { type Call, queryOf } from "@/server/http";
import { wholeNumberSchema } from "@/server/inputs";
import type { Services } from "@/server/services";
import { MAX_XLSX_ROWS, type Spreadsheet, spreadsheetResponse } from "@/server/spreadsheet";
import { takeCookie } from "./cookies";
import { Form, type SentForm, type Values } from "./form";
import { LocalTime } from "./localTime";
import { type Content, link, PAGE_SIZE, wordRow } from "./parts";
import { companyPath, type Query, withQuery } from "./paths";

/** An action throws it to ask first, and is run again with the answer. */
export class Confirmation {
	constructor(
		readonly question: string,
		readonly consequence: string,
		readonly yes: string,
	) {}
}

/** One request of an administrator who is signed in, and may see the page. */
export class Visit {
	readonly database: Database;
	readonly time: LocalTime;
	/** The fields of the form that was sent, where a name may come several times. */
	posted = new URLSearchParams();
	sent: SentForm | undefined;

	constructor(
		readonly call: Call,
		readonly services: Services,
		readonly caller: AdministratorCaller,
		/** That of the address, or else the one last visited. */
		readonly shownCompany: Company | undefined,
	) {
		this.database = services.database;
		this.time = new LocalTime(call);
	}

	get company(): Company {
		return this.shownCompany ?? refuse(404, "There is no such company");
	}

	param(name: string): string {
		return this.call.req.param(name) ?? "";
	}

	/** Of the import or file in the address, or 0, which none has. */
	get id(): number {
		return wholeNumberSchema.safeParse(this.param("id")).data ?? 0;
	}

	get origin(): string {
		return new URL(this.services.publicUrl ?? this.call.req.url).origin;
	}

	query(name: string): string {
		// PostgreSQL would fail on a NUL.
		return this.call.req.query(name)?.replaceAll("\0", " ").trim() ?? "";
	}

	/** Where a long list goes on. */
	get position(): number | undefined {
		return wholeNumberSchema.safeParse(this.query("after")).data;
	}

	path(...parts: (string | number)[]): string {
		return companyPath(this.company.id, ...parts);
	}

	/** This page's address, with these parts of its query changed. */
	here(changes: Query = {}): string {
		return withQuery(new URL(this.call.req.url).pathname, { ...queryOf(this.call), ...changes });
	}

	form(name: string, stored?: Values): Form {
		return new Form(name, stored, this.sent);
	}

	/** What the action before this page has made, and can't be shown again. */
	takeSecret(): string | undefined {
		return takeCookie(this.call, this.services, "secret", this.call.req.path);
	}

	/** Refuses anyone else, and gives the name for the history. */
	asReseller(): string {
		return permit(this.caller, "reseller").email;
	}

	downloadLinks(rowCount: number): Content {
		const to = (download: string): string => this.here({ download, after: undefined });
		return wordRow(
			link("Download as CSV", to("csv")),
			rowCount <= MAX_XLSX_ROWS && link("Download for Excel", to("xlsx")),
		);
	}

	/** The page's spreadsheet, if one of its `downloadLinks` was followed. */
	download(sheet: () => Spreadsheet): Response | undefined {
		const format = this.query("download");
		return format === "csv" || format === "xlsx" ? spreadsheetResponse(sheet(), format) : undefined;
	}

	confirm(question: string, consequence: string, yes: string): void {
		if (!this.posted.has("confirmed")) throw new Confirmation(question, consequence, yes);
	}

	/** `found` has one row more than a page, if there is another page. */
	paged<Row>(
		found: Row[],
		positionOf: (last: Row) => string | number,
	): [rows: Row[], links: Content] {
		const rows = found.slice(0, PAGE_SIZE);
		const first = this.query("after") && link("First page", this.here({ after: undefined }));
		const next =
			found.length > PAGE_SIZE && link("Next page", this.here({ after: positionOf(rows.at(-1)!) }));
		return [
			rows,
			(first || next) &&
				html`<nav class="words" aria-label="More of the list">${first}${next}</nav>`,
		];
	}

	/** For a list that is all in memory. */
	pageOf<Row>(all: Row[]): [rows: Row[], links: Content] {
		const start = this.position ?? 0;
		return this.paged(all.slice(start, start + PAGE_SIZE + 1), () => start + PAGE_SIZE);
	}
}

import type { ItemRow } from "@/contract/catalogue";
import { MAX_PAGE_CHARACTERS, MAX_PAGE_ITEMS, MAX_PAGES } from "@/contract/limits";
import { codeOf, readWireItem } from "@/contract/readItem";
import { formatCount, messageOf, truncate } from "@/contract/wording";
import { NOT_FROM_THE_SERVER } from "@/core/errors";
import type { Flaw, Flaws } from "./flaws";

export interface Page {
	companyId: string | null;
	version: number;
	/** Null when the server doesn't say: the pages then end at the first empty or missing one. */
	pageCount: number | null;
	full: boolean;
	items: ItemRow[];
	removed: string[];
	flaws: Flaws;
	/** Enough of its content to tell it from another page. Null for an empty one. */
	sample: string | null;
}

/** Asking for the page again would not help. */
export class PageLimitError extends Error {}

function checkLimit(number: number, size: number, limit: number, what: string): void {
	if (size <= limit) return;
	throw new PageLimitError(
		`Catalogue page ${number} has ${formatCount(size)} ${what}; the limit is ${formatCount(limit)}`,
	);
}

function unreadable(number: number, cause: string): never {
	throw new Error(`Catalogue page ${number} can't be read: ${cause}`);
}

function parseBody(text: string, number: number): Record<string, unknown> {
	try {
		return JSON.parse(text) ?? {};
	} catch {
		if (/^\s*[^\s{]/.test(text)) throw new Error(NOT_FROM_THE_SERVER);
		throw new Error(`Catalogue page ${number} did not arrive whole`);
	}
}

function readItems(values: unknown[], number: number): Pick<Page, "items" | "flaws"> {
	const items: ItemRow[] = [];
	const flaws: Flaws = {};
	const lastFlawed: Partial<Record<Flaw, number>> = {};
	let at = 0;
	const note = (flaw: Flaw, cause?: string): void => {
		if (lastFlawed[flaw] === at) return;
		lastFlawed[flaw] = at;
		if (flaws[flaw]) return void flaws[flaw].count++;
		const name = codeOf((values[at] as { code?: unknown })?.code) ?? `${at + 1} of page ${number}`;
		flaws[flaw] = { count: 1, example: cause && `item ${truncate(name, 40)}: ${cause}` };
	};
	for (; at < values.length; at++) {
		try {
			const row = readWireItem(values[at], note);
			if (row[2] === null && lastFlawed.price !== at) note("noPrice");
			if (row[5] === null && lastFlawed.stock !== at) note("noStock");
			items.push(row);
		} catch (error) {
			note("noCode", messageOf(error));
		}
	}
	return { items, flaws };
}

/** A blank or overlong code names no item. Anything else that is no code may hide one. */
function readRemoved(values: unknown[], number: number): string[] {
	return values.flatMap((value) => {
		const code = codeOf(value);
		if (code === null && value !== null && typeof value !== "string")
			unreadable(number, "removed should be a list of codes");
		return code ?? [];
	});
}

function sampleOf(items: unknown[], removed: unknown[]): string | null {
	if (items.length + removed.length === 0) return null;
	return JSON.stringify(
		[items, removed].map((list) => [list.length, list[0], list[list.length >> 1], list.at(-1)]),
	);
}

/** Some systems send every number as text. */
const numberOf = (value: unknown): number =>
	typeof value === "number" || (typeof value === "string" && value !== "") ? +value : NaN;

export function parsePage(text: string, number: number): Page {
	checkLimit(number, text.length, MAX_PAGE_CHARACTERS, "characters");
	const body = parseBody(text, number);
	const [values, removedValues] = [body.items === null ? [] : body.items, body.removed ?? []];
	const version = numberOf(body.catalogueVersion);
	const pageCount = (body.pageCount ?? null) === null ? null : numberOf(body.pageCount);
	if (!Array.isArray(values) || !Array.isArray(removedValues)) {
		unreadable(number, "items and removed should be lists");
	}
	if (!Number.isSafeInteger(version) || !Number.isSafeInteger(pageCount ?? 0)) {
		unreadable(number, "catalogueVersion and pageCount should be whole numbers");
	}
	// A server that counts from 1 may answer for page 0 with any of its pages.
	if (number > 0 && numberOf(body.page ?? number) !== number)
		unreadable(number, `page ${truncate(String(body.page), 20)} came in its place`);
	checkLimit(number, values.length, MAX_PAGE_ITEMS, "items");
	checkLimit(number, pageCount ?? number, MAX_PAGES, "pages in its download");
	const { items, flaws } = readItems(values, number);
	return {
		companyId: /string|number/.test(typeof body.companyId) ? String(body.companyId) : null,
		version,
		pageCount,
		full: body.full === true,
		items,
		removed: readRemoved(removedValues, number),
		flaws,
		// The rows, since an item as it came may carry the time of the request.
		sample: sampleOf(items.length > 0 ? items : values.map(() => null), removedValues),
	};
}

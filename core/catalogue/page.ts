import type { ItemRow } from "@/contract/catalogue";
import { MAX_PAGE_CHARACTERS, MAX_PAGE_ITEMS, MAX_PAGES } from "@/contract/limits";
import { readCode, readWireItem } from "@/contract/readItem";
import { formatCount, messageOf, truncate } from "@/contract/wording";

export interface Page {
	companyId: string | null;
	version: number;
	/** Null when the server doesn't say: the pages then end at the first empty one. */
	pageCount: number | null;
	full: boolean;
	items: ItemRow[];
	removed: string[];
	skipCauses: string[];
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
		return unreadable(number, `it is not JSON ("${truncate(text.slice(0, 99).trim(), 30)}")`);
	}
}

export function parsePage(text: string, number: number): Page {
	checkLimit(number, text.length, MAX_PAGE_CHARACTERS, "characters");
	const body = parseBody(text, number);
	const { items, catalogueVersion } = body;
	const [removed, pageCount] = [body.removed ?? [], body.pageCount ?? null];
	if (!Array.isArray(items) || !Array.isArray(removed)) {
		unreadable(number, "items and removed should be lists");
	}
	if (!Number.isSafeInteger(catalogueVersion) || !Number.isSafeInteger(pageCount ?? 0)) {
		unreadable(number, "catalogueVersion and pageCount should be whole numbers");
	}
	if ((body.page ?? number) !== number) unreadable(number, `page ${body.page} came in its place`);
	checkLimit(number, items.length, MAX_PAGE_ITEMS, "items");
	checkLimit(number, (pageCount as number | null) ?? number, MAX_PAGES, "pages in its download");

	const rows: ItemRow[] = [];
	const skipCauses: string[] = [];
	for (let at = 0; at < items.length; at++) {
		try {
			rows.push(readWireItem(items[at]));
		} catch (error) {
			const name = items[at]?.code || `${at + 1} of page ${number}`;
			skipCauses.push(`item ${truncate(String(name), 40)}: ${messageOf(error)}`);
		}
	}
	return {
		companyId: typeof body.companyId === "string" ? body.companyId : null,
		version: catalogueVersion as number,
		pageCount: pageCount as number | null,
		full: body.full === true,
		items: rows,
		removed: removed.map((code) => readCode(`A removed code on catalogue page ${number}`, code)),
		skipCauses,
	};
}

import type { CataloguePage, WireItem } from "@/contract/catalogue";
import { MAX_PAGE_ITEMS } from "@/contract/limits";

/** A catalogue that can answer "what changed since this version". */
export class CatalogueHistory {
	version: number;
	/** Null stands for a removed item. */
	private readonly changes = new Map<string, { item: WireItem | null; version: number }>();
	private answer: { since: number; items: WireItem[]; removed: string[] } | null = null;

	constructor(
		private readonly firstItems: WireItem[],
		private readonly firstVersion: number,
	) {
		this.version = firstVersion;
	}

	change(items: WireItem[], removed: string[]): void {
		const version = ++this.version;
		for (const code of removed) this.changes.set(code, { item: null, version });
		for (const item of items) this.changes.set(item.code, { item, version });
		this.answer = null;
	}

	page(asked: number, page: number): Omit<CataloguePage, "companyId"> {
		const full = asked < this.firstVersion || asked > this.version;
		const since = full ? 0 : asked;
		if (this.answer?.since !== since) this.answer = { since, ...this.changesSince(since) };
		const { items, removed } = this.answer;
		const slice = <T>(all: T[]): T[] =>
			all.slice((page - 1) * MAX_PAGE_ITEMS, page * MAX_PAGE_ITEMS);
		const pageCount = Math.max(
			1,
			Math.ceil(Math.max(items.length, removed.length) / MAX_PAGE_ITEMS),
		);
		return {
			catalogueVersion: this.version,
			page,
			pageCount,
			full,
			items: slice(items),
			removed: slice(removed),
		};
	}

	private changesSince(since: number): { items: WireItem[]; removed: string[] } {
		const items =
			since === 0 ? this.firstItems.filter((item) => !this.changes.has(item?.code)) : [];
		const removed: string[] = [];
		for (const [code, { item, version }] of this.changes) {
			if (version <= since) continue;
			if (item) items.push(item);
			else if (since > 0) removed.push(code);
		}
		return { items, removed };
	}
}

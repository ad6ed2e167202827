import { sql } from "kysely";
import { atomically, type Engine, type Queries } from "@/server/database/database";
import { sweepRevisions } from "./revisions";
import type { Version } from "./versions";

export type ItemFields = { updatedAt?: unknown };
/** Null removes the item. */
export type ItemChange = [code: string, item: ItemFields | null];

/** As the index `latest_revisions` has it. On two columns, PostgreSQL may scan a new company instead. */
const CODE_KEY = sql`(company_id || ' ' || code)`;

/** `updatedAt` comes last, so that all before it says whether the item has changed. */
function serialise(
	{ updatedAt, ...fields }: ItemFields,
	now: string,
): [start: string, all: string] {
	const start = `${JSON.stringify(fields).slice(0, -1)},"updatedAt":`;
	return [start, `${start}${JSON.stringify(updatedAt ?? now)}}`];
}

/** Revisions after the latest version's last, which no phone can see until a version names them. */
export class Draft {
	readonly counts = { added: 0, changed: 0, removed: 0 };
	lastSeq: number;
	private readonly now = new Date().toISOString();

	constructor(
		private readonly queries: Queries,
		private readonly engine: Engine,
		private readonly base: Version,
	) {
		this.lastSeq = base.lastSeq;
	}

	get itemCount(): number {
		return this.base.itemCount + this.counts.added - this.counts.removed;
	}

	/** Takes back what a publication that failed, or was killed, has written. */
	async clear(): Promise<void> {
		const { companyId, lastSeq } = this.base;
		await sweepRevisions(this.queries, companyId, "delete", (where) => where("seq", ">", lastSeq));
		await sweepRevisions(this.queries, companyId, "reopen", (where) =>
			where("endsAt", ">=", lastSeq),
		);
	}

	/** Writes those changes that change something. A code may come only once in a draft. */
	async add(changes: ItemChange[]): Promise<void> {
		const stored = await this.storedItems(changes.map(([code]) => code));
		const revisions: [seq: number, code: string, item: string | null][] = [];
		const replaced: string[] = [];
		for (const [code, item] of changes) {
			const before = stored.get(code);
			const [start, json] = item ? serialise(item, this.now) : [null, null];
			if (start === null ? !before : before?.startsWith(start)) continue;
			this.counts[!item ? "removed" : before ? "changed" : "added"]++;
			revisions.push([++this.lastSeq, code, json]);
			if (stored.has(code)) replaced.push(code);
		}
		if (revisions.length === 0) return;
		await atomically(this.queries, async (queries) => {
			if (replaced.length > 0)
				await sql`update item_revisions set ends_at = ${this.base.lastSeq}
				where ${this.isLatestOf(replaced)}`.execute(queries);
			await sql`insert into item_revisions (company_id, seq, code, item)
				select ${this.base.companyId}, cast(value ->> 0 as bigint), value ->> 1, value ->> 2
				from ${this.engine.jsonRows(JSON.stringify(revisions))}`.execute(queries);
		});
	}

	private isLatestOf(codes: string[]): ReturnType<typeof sql> {
		const keys = codes.map((code) => [`${this.base.companyId} ${code}`]);
		return sql`ends_at is null
			and ${CODE_KEY} in (select value ->> 0 from ${this.engine.jsonRows(JSON.stringify(keys))})`;
	}

	/** Null for an item that was removed. */
	private async storedItems(codes: string[]): Promise<Map<string, string | null>> {
		if (this.base.lastSeq === 0) return new Map();
		const { rows } = await sql<{ code: string; item: string | null }>`
			select code, item from item_revisions where ${this.isLatestOf(codes)}`.execute(this.queries);
		return new Map(rows.map(({ code, item }) => [code, item]));
	}
}

import { sql } from "kysely";
import { atomically, type Queries } from "@/server/database/database";
import { forEachInTurns, stepsOf } from "@/server/turns";
import { BLOCK_ROWS, blockStart, writeBlock } from "./blocks";
import { revisionsLike } from "./reading";
import {
	BATCH_ROWS,
	type Catalogue,
	hasSeq,
	inVersion,
	readRevisions,
	type Revision,
	SCATTERED_ROWS,
	sweepRevisions,
} from "./revisions";
import { contentOf, isSameItem, type StoredItem } from "./storedItem";

/** No code comes twice in it. */
export interface CatalogueChange {
	/** One that names the revision that it `replaces` is known to differ from that. */
	items: (StoredItem & { replaces?: number })[];
	removed: string[];
}

/** Revisions after the latest version's last, which no phone can see until a version names them. */
export class Draft {
	readonly counts = { added: 0, changed: 0, removed: 0 };
	readonly ended: number[] = [];
	lastSeq: number;
	private readonly now = Math.floor(Date.now() / 1000);

	constructor(
		private readonly base: Catalogue,
		private readonly onShare?: (share: number) => unknown,
	) {
		this.lastSeq = base.lastSeq;
	}

	get itemCount(): number {
		return this.base.itemCount + this.counts.added - this.counts.removed;
	}

	/** Takes back what a publication that failed, or was killed, has written. */
	async clear(): Promise<void> {
		const { queries, companyId, lastSeq } = this.base;
		await sweepRevisions(this.base, "delete", (where) => where("seq", ">", lastSeq));
		await sweepRevisions(this.base, "reopen", (where) => where("endsAt", ">=", lastSeq));
		await queries
			.deleteFrom("itemBlocks")
			.where("companyId", "=", companyId)
			.where("afterSeq", ">=", lastSeq)
			.execute();
	}

	/** Writes what changes something. A draft takes one change. */
	async write({ items, removed }: CatalogueChange): Promise<void> {
		const stored = await this.compare(items, removed);
		for await (const range of stepsOf([0, this.ended.length], SCATTERED_ROWS)) {
			await this.base.queries
				.updateTable("itemRevisions")
				.set({ endsAt: this.base.lastSeq })
				.where(hasSeq(this.base, this.ended.slice(...range)))
				.execute();
		}
		const fresh = stored.same.size > 0 ? items.filter((item) => !stored.same.has(item)) : items;
		this.counts.added = fresh.length - this.counts.changed;
		await this.append(stored.removed);
		await this.append(fresh);
	}

	private async compare(
		items: CatalogueChange["items"],
		removals: string[],
	): Promise<{ removed: string[]; same: Set<StoredItem> }> {
		const [ended, removed, same] = [this.ended, [] as string[], new Set<StoredItem>()];
		if (this.base.lastSeq === 0) return { removed, same };
		const wanted = new Map<string, StoredItem | null>();
		await forEachInTurns(items, (item) =>
			item.replaces ? ended.push(item.replaces) : wanted.set(item.code, item),
		);
		this.counts.changed = ended.length;
		await forEachInTurns(removals, (code) => wanted.set(code, null));
		for await (const revisions of revisionsLike(this.base, [...wanted.keys()])) {
			for (const { seq, code, item: before } of revisions) {
				const item = wanted.get(code);
				if (item === undefined || (!item && !before)) continue;
				if (item && before && isSameItem(item, before)) {
					same.add(item);
					continue;
				}
				ended.push(seq);
				if (!item) this.counts.removed = removed.push(code);
				else if (before) this.counts.changed++;
			}
		}
		return { removed, same };
	}

	/** Items, or the codes of removals. */
	private async append(entries: StoredItem[] | string[]): Promise<void> {
		if (entries.length === 0) return;
		const { companyId } = this.base;
		const [first, last] = [this.lastSeq, this.lastSeq + entries.length];
		// Earlier versions need the block's ended revisions too.
		const inOpenBlock = inVersion({ ...this.base, lastSeq: 0 }, [blockStart(first), first], true);
		const earlier = await readRevisions(this.base.queries, inOpenBlock);
		for await (const [after, upTo] of stepsOf([blockStart(first), last], BATCH_ROWS)) {
			const start = Math.max(after, first);
			const fresh = entries.slice(start - first, upTo - first).map((entry, at): Revision => {
				const seq = start + at + 1;
				return typeof entry === "string"
					? { seq, code: entry, item: null }
					: { seq, code: entry.code, item: entry };
			});
			this.onShare?.((start - first) / entries.length);
			const all = [...earlier.splice(0), ...fresh];
			await atomically(this.base.queries, async (queries) => {
				await this.insert(queries, fresh);
				for (let block = after; block < upTo; block += BLOCK_ROWS) {
					const own = all.filter(({ seq }) => blockStart(seq - 1) === block);
					await writeBlock(queries, companyId, block, own);
				}
			});
		}
		this.lastSeq = last;
	}

	private async insert(queries: Queries, revisions: Revision[]): Promise<void> {
		const [{ seq, item }] = revisions;
		const contents = JSON.stringify(revisions.map((revision) => contentOf(revision, this.now)));
		await sql`insert into item_revisions (company_id, seq, is_removal, content)
			select ${this.base.companyId}, key + cast(${seq} as bigint), ${sql.lit(item ? 0 : 1)}, value
			from ${this.base.engine.jsonRows(contents)}`.execute(queries);
	}
}

import { atomically } from "@/server/database/database";
import type { Tables } from "@/server/database/tables";
import { forEachInTurns, letOthersRun, stepsOf } from "@/server/turns";
import { writeBlock } from "./blocks";
import { revisionsLike } from "./reading";
import {
	BATCH_ROWS,
	BLOCK_ROWS,
	blockStart,
	type Catalogue,
	readRevisions,
	type Revision,
} from "./revisions";
import { isSameItem, type StoredItem } from "./storedItem";

const ENDS_PER_STEP = 100;

/** No code comes twice in it. */
export interface CatalogueChange {
	/** One that names the revision that it `replaces` is known to differ from that. */
	items: (StoredItem & { replaces?: number })[];
	removed: string[];
}

/** Revisions after the latest version's last, which no phone can see until a version names them. */
export class Draft {
	readonly counts = { added: 0, changed: 0, removed: 0 };
	private readonly ended: number[] = [];
	lastSeq: number;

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
		await queries
			.deleteFrom("itemEnds")
			.where("companyId", "=", companyId)
			.where("endsAt", ">=", lastSeq)
			.execute();
		const blocks = queries
			.selectFrom("itemBlocks")
			.select("afterSeq")
			.where("companyId", "=", companyId);
		for (const { afterSeq } of await blocks.where("afterSeq", ">=", lastSeq).execute()) {
			await letOthersRun();
			await atomically(queries, (inStep) => writeBlock(inStep, companyId, afterSeq, []));
		}
	}

	/** Writes what changes something. A draft takes one change. */
	async write({ items, removed }: CatalogueChange): Promise<void> {
		const stored = await this.compare(items, removed);
		await this.noteEnds("replaced", this.ended);
		await this.noteEnds(
			"removals",
			stored.removed.map((_code, at) => this.lastSeq + 1 + at),
		);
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
		const earlier = await readRevisions({ ...this.base, lastSeq: 0 }, [blockStart(first), first]);
		for await (const [after, upTo] of stepsOf([blockStart(first), last], BATCH_ROWS)) {
			const start = Math.max(after, first);
			const fresh = entries.slice(start - first, upTo - first).map((entry, at): Revision => {
				const seq = start + at + 1;
				return typeof entry === "string"
					? { seq, code: entry, item: null }
					: { seq, code: entry.code, item: entry };
			});
			this.onShare?.((start - first) / entries.length);
			const all = earlier.splice(0).concat(fresh);
			await atomically(this.base.queries, async (queries) => {
				for (let block = after; block < upTo; block += BLOCK_ROWS) {
					const own = all.filter(({ seq }) => seq > block && seq <= block + BLOCK_ROWS);
					await writeBlock(queries, companyId, block, own);
				}
			});
		}
		this.lastSeq = last;
	}

	private async noteEnds(kind: Tables["itemEnds"]["kind"], seqs: number[]): Promise<void> {
		const { queries, companyId, lastSeq: endsAt } = this.base;
		const byBlock = new Map<number, number[]>();
		await forEachInTurns(
			seqs,
			(seq) =>
				byBlock.get(blockStart(seq - 1))?.push(seq) ?? byBlock.set(blockStart(seq - 1), [seq]),
		);
		const blocks = [...byBlock];
		for await (const range of stepsOf([0, blocks.length], ENDS_PER_STEP)) {
			const ends = blocks.slice(...range).map(([afterSeq, own]) => ({
				companyId,
				afterSeq,
				endsAt,
				kind,
				seqCount: own.length,
				seqs: String(own),
			}));
			await queries.insertInto("itemEnds").values(ends).execute();
		}
	}
}

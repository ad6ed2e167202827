import { MAX_ITEMS } from "@/contract/limits";
import { formatCount, pluralise } from "@/contract/wording";
import { holdsItem } from "@/core/catalogue/lookup";
import type { Segment } from "@/core/catalogue/segment/format";
import type { SegmentStore } from "@/core/catalogue/segment/store";
import type { SegmentWriter } from "@/core/catalogue/segment/writer";
import type { RefreshResult } from "@/core/catalogue/types";
import type { Clock, Pause } from "@/core/ports";
import { sumFlaws } from "./flaws";
import type { Page } from "./page";

/** A kill loses at most this much of a download. It grows with each save, so that they stay few. */
const SAVE_EVERY_MS = 10_000;
const SKIPS_ALWAYS_ALLOWED = 10;
const SKIP_SHARE_ALLOWED = 0.01;
const CODES_PER_STEP = 128;

/** The pages of a download so far. Once stored, a later refresh can go on from it. */
export interface Draft extends RefreshResult {
	companyId: string;
	since: number;
	version: number;
	startedAt: number;
	pageCount: number | null;
	pagesDone: number;
	/** Of page 1 and of the latest page. */
	firstSample: Page["sample"];
	lastSample: Page["sample"];
	segments: Segment[];
}

export function checkSkips({ added, changed, flaws: { noCode } }: RefreshResult): void {
	const skipped = noCode?.count ?? 0;
	if (skipped > SKIPS_ALWAYS_ALLOWED && skipped > (added + changed + skipped) * SKIP_SHARE_ALLOWED)
		throw new Error(`${pluralise(skipped, "item")} have no code. The first is ${noCode!.example}`);
}

/** Writes pages into a draft's segments, and counts what they hold. */
export class DraftWriter {
	private writer: SegmentWriter | null = null;
	private savedAt: number;

	constructor(
		readonly draft: Draft,
		private readonly store: SegmentStore,
		private readonly clock: Clock,
		private readonly pace: Pause,
	) {
		this.savedAt = clock();
	}

	async append(page: Page): Promise<void> {
		const { draft } = this;
		await this.write(page);
		if (++draft.pagesDone === 1) draft.firstSample = page.sample;
		draft.lastSample = page.sample;
		const due = SAVE_EVERY_MS * (1 + draft.segments.length / 4);
		if (Math.abs(this.clock() - this.savedAt) >= due) await this.save();
	}

	/** For a page that belongs before all the others, since the later of two rows wins. */
	async prepend(page: Page): Promise<void> {
		const later = [...this.draft.segments, ...(await this.finishSegment())];
		await this.write(page);
		this.draft.segments = [...(await this.finishSegment()), ...later];
	}

	async close(): Promise<void> {
		this.draft.segments = [...this.draft.segments, ...(await this.finishSegment())];
	}

	async save(): Promise<void> {
		await this.close();
		await this.store.saveDraft({ ...this.draft });
		this.savedAt = this.clock();
	}

	private async write({ items, removed, full, flaws }: Page): Promise<void> {
		const { draft } = this;
		draft.full ||= full;
		draft.flaws = sumFlaws(draft.flaws, flaws);
		const changed = draft.full ? 0 : await this.countHeld(items.map((row) => row[0]));
		draft.changed += changed;
		draft.added += items.length - changed;
		if (draft.added + draft.changed > MAX_ITEMS)
			throw new Error(`The catalogue has more than ${formatCount(MAX_ITEMS)} items, the limit`);
		this.writer ??= this.store.newWriter(this.pace);
		if (!draft.full && removed.length > 0) {
			const kept = new Set(items.map((row) => row[0]));
			draft.removed += await this.countHeld(removed.filter((code) => !kept.has(code)));
			await this.writer.add(removed.map((code) => [code]));
		}
		await this.writer.add(items);
	}

	private async countHeld(codes: string[]): Promise<number> {
		let count = 0;
		for (let at = 0; at < codes.length; at++) {
			if (at % CODES_PER_STEP === 0) await this.pace();
			if (await holdsItem(this.store.layers, codes[at])) count++;
		}
		return count;
	}

	private async finishSegment(): Promise<Segment[]> {
		const { writer } = this;
		this.writer = null;
		return writer?.finish() ?? [];
	}
}

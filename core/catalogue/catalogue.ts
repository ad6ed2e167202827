import type { Item } from "@/contract/item";
import { logFailureOf } from "@/core/failures";
import type { Pause } from "@/core/ports";
import { createSerial } from "@/core/serial";
import { firstToMerge, mergeLayers } from "./compaction";
import { refresh } from "./download/refresh";
import { type Layers, lookUp } from "./lookup";
import { createPacer } from "./pacer";
import { search, type SearchRequest } from "./search/search";
import { SearchIndex } from "./search/searchIndex";
import type { SearchPart } from "./search/searchPart";
import { SegmentReader } from "./segment/reader";
import { SegmentStore } from "./segment/store";
import {
	CatalogueDamagedError,
	type CatalogueInfo,
	type CataloguePorts,
	type PageSource,
	type RefreshOptions,
	type RefreshResult,
} from "./types";

export class Catalogue {
	/** Called when a read finds a damaged file. */
	onDamage: () => void = () => undefined;
	private readonly searchIndex: SearchIndex;
	private readonly paceLookups: Pause;
	private readonly compactInTurn = createSerial();

	private constructor(
		private readonly ports: CataloguePorts,
		private readonly store: SegmentStore,
	) {
		this.searchIndex = new SearchIndex(ports);
		this.paceLookups = createPacer(ports.pause);
	}

	static async open(ports: CataloguePorts): Promise<Catalogue> {
		return new Catalogue(ports, await SegmentStore.open(ports));
	}

	/** Null until the first download is complete. */
	info(): CatalogueInfo | null {
		return this.store.manifest;
	}

	/** Whether the last refresh left pages that the next need not fetch again. */
	canResume(): boolean {
		return this.store.draft !== null;
	}

	/** Every item with a primary, alternative or pack code that has the same `codeKey` as `code`. */
	lookUp(code: string): Promise<Item[]> {
		return this.read((layers) => lookUp(layers, code, this.paceLookups));
	}

	/** The items that match best, best first. */
	search(request: SearchRequest): Promise<Item[]> {
		const { signal } = request;
		const pace = createPacer(this.ports.pause, () => {
			if (signal?.aborted) throw new Error("The search was stopped");
		});
		return this.read((layers) => {
			const onFirstItems: SearchRequest["onFirstItems"] = (...news) => {
				if (layers === this.store.layers) request.onFirstItems?.(...news);
			};
			return search(layers, this.searchIndex.partsOf(layers), { ...request, onFirstItems }, pace);
		});
	}

	/** Loads the search index ahead of the first key. Gives what frees its memory again. */
	beginSearching(): () => void {
		let isOver = false;
		const parts = (): SearchPart[] => this.searchIndex.partsOf(this.store.layers);
		const load = async (): Promise<void> => {
			for (const part of parts()) if (!isOver) await part.index().then(this.ports.pause);
		};
		// The first search meets the same failure, and reports it.
		load().catch(logFailureOf("Loading the search index"));
		return () => {
			isOver = true;
			for (const part of parts()) part.release();
		};
	}

	/** Swaps in the server's catalogue, or rejects and leaves the old one whole. */
	refresh(
		companyId: string,
		source: PageSource,
		options: RefreshOptions = {},
	): Promise<RefreshResult> {
		const { ports, store } = this;
		return store.change((pace) => refresh(ports, store, { ...options, companyId, source, pace }));
	}

	/**
	 * Folds deltas together once they are out of proportion, and removes leftover files. No refresh waits
	 * for it, and no search: the old segments serve until the new one has its search index.
	 */
	compact(): Promise<void> {
		const { ports, store } = this;
		return this.compactInTurn(async () => {
			await store.sweep();
			const { manifest, layers } = store;
			const first = manifest && !manifest.damaged ? firstToMerge(manifest.segments) : null;
			if (first === null) return;
			const merged = layers.slice(first);
			await store.rewrite(merged, async (writer, pace) => {
				await mergeLayers(merged, first > 0, writer, pace).catch((error) => {
					merged[0].checkInUse();
					this.noteFailure(error);
				});
				const segments = await writer.finish();
				const readers = segments.map((segment) => new SegmentReader(ports, segment));
				await this.searchIndex.buildMissing(readers, pace);
				return segments;
			});
		});
	}

	/** Builds what the search index lacks, so that no search has to wait for it. */
	buildSearchIndex(): Promise<void> {
		return this.read((layers) => this.searchIndex.buildMissing(layers));
	}

	/** Every refresh downloads everything, until one has succeeded. */
	requireFullDownload(): void {
		this.mark("needsFullDownload");
	}

	/** Forgets the catalogue at once, and cuts short any change that is under way. */
	wipe(): Promise<void> {
		return this.store.wipe();
	}

	/** Gives only answers of the present catalogue. */
	private async read<T>(reading: (layers: Layers) => Promise<T>): Promise<T> {
		const { layers } = this.store;
		try {
			const result = await reading(layers);
			if (layers === this.store.layers) return result;
		} catch (error) {
			// A commit removes the files that it replaces, perhaps from under this read.
			if (layers === this.store.layers) this.noteFailure(error);
		}
		return this.read(reading);
	}

	private noteFailure(error: unknown): never {
		if (error instanceof CatalogueDamagedError && this.mark("damaged")) this.onDamage();
		throw error;
	}

	/** Tells whether the mark is new. */
	private mark(flag: "damaged" | "needsFullDownload"): boolean {
		const { store } = this;
		if (!store.manifest || store.manifest[flag]) return false;
		store.manifest[flag] = true;
		// If this can't be stored, the mark still holds until the app ends.
		store
			.change(async () => store.manifest && store.commit(store.manifest))
			.catch(logFailureOf("Marking the catalogue for a full download"));
		return true;
	}
}

import type { Item } from "@/contract/item";
import { ignore } from "@/core/errors";
import { createSerial } from "@/core/serial";
import { loadStored, saveStored } from "@/core/stored";
import { firstToMerge, mergeLayers } from "./compaction";
import { CatalogueMovedError, downloadPages } from "./download";
import { type Layers, lookUp } from "./lookup";
import { createPacer } from "./pacer";
import { search, type SearchRequest } from "./search";
import { CATALOGUE_FOLDER, type Segment } from "./segmentFormat";
import { SegmentReader } from "./segmentReader";
import { SegmentWriter } from "./segmentWriter";
import {
	CatalogueDamagedError,
	type CatalogueInfo,
	type CataloguePorts,
	type PageSource,
	type RefreshProgress,
	type RefreshResult,
} from "./types";

const MANIFEST_KEY = "catalogue";
const MAX_RESTARTS = 3;

/** The one stored value that says which files are the catalogue. Changing it is the commit. */
interface Manifest extends CatalogueInfo {
	segments: Segment[];
}

export class Catalogue {
	/** Called when a read finds a damaged file. */
	onDamage: () => void = () => undefined;
	private manifest: Manifest | null = null;
	private layers: Layers = [];
	private wipes = 0;
	private readonly inTurn = createSerial();

	private constructor(private readonly ports: CataloguePorts) {}

	static async open(ports: CataloguePorts): Promise<Catalogue> {
		const catalogue = new Catalogue(ports);
		const manifest = await loadStored<Manifest>(ports.keyValues, MANIFEST_KEY).catch((error) => {
			if (error instanceof SyntaxError) return null;
			throw error;
		});
		catalogue.use(manifest);
		return catalogue;
	}

	/** Null until the first download is complete. */
	info(): CatalogueInfo | null {
		return this.manifest;
	}

	/** Every item with a primary, alternative or pack code that has the same `codeKey` as `code`. */
	lookUp(code: string): Promise<Item[]> {
		return this.read((layers) => lookUp(layers, code));
	}

	/** Items that have every word of the query in their description or codes. */
	search(request: SearchRequest): Promise<Item[]> {
		return this.read((layers) => search(layers, request, createPacer(this.ports.pause)));
	}

	/** Frees the memory that makes a run of searches quick. */
	endSearch(): void {
		for (const layer of this.layers) layer.dropSearchTexts();
	}

	/** Swaps in the server's catalogue, or rejects and leaves the old one whole. */
	refresh(
		companyId: string,
		source: PageSource,
		onProgress: (progress: RefreshProgress) => void = () => undefined,
	): Promise<RefreshResult> {
		const wipes = this.wipes;
		const report = (progress: RefreshProgress): void => {
			if (wipes !== this.wipes) throw new Error("The catalogue was wiped during the download");
			onProgress(progress);
		};
		return this.change(async () => {
			for (let restarts = 0; ; restarts++) {
				// A download that was cut off has left files, perhaps under the name that this one takes.
				await this.removeLeftovers();
				try {
					return await this.download(companyId, source, report);
				} catch (error) {
					if (!(error instanceof CatalogueMovedError) || restarts === MAX_RESTARTS) throw error;
				}
			}
		});
	}

	/** Folds deltas together once they are out of proportion, and removes leftover files. */
	compact(): Promise<void> {
		return this.change(async () => {
			const { manifest, layers } = this;
			const first = manifest && !manifest.damaged ? firstToMerge(manifest.segments) : null;
			if (!manifest || first === null) return;
			await this.removeLeftovers();
			const pace = createPacer(this.ports.pause);
			const writer = new SegmentWriter(this.ports, this.nextSegmentId(), pace);
			await mergeLayers(layers.slice(first), first > 0, writer, pace).catch((error) => {
				if (error instanceof CatalogueDamagedError) this.noteDamage();
				throw error;
			});
			const segments = withSegment(manifest.segments.slice(0, first), await writer.finish());
			await this.commit({ ...manifest, segments });
		});
	}

	/** Forgets the catalogue, and cuts short a refresh that is under way. */
	wipe(): Promise<void> {
		this.wipes++;
		return this.change(async () => {
			await this.ports.keyValues.remove(MANIFEST_KEY);
			this.use(null);
		});
	}

	private async download(
		companyId: string,
		source: PageSource,
		onProgress: (progress: RefreshProgress) => void,
	): Promise<RefreshResult> {
		const base =
			this.manifest?.companyId === companyId && !this.manifest.damaged ? this.manifest : null;
		const pace = createPacer(this.ports.pause);
		const writer = new SegmentWriter(this.ports, this.nextSegmentId(), pace);
		const { version, ...result } = await downloadPages({
			companyId,
			since: base?.version ?? 0,
			source,
			pace,
			onProgress,
			keep: (rows) => writer.add(rows),
		});
		const segments = withSegment(result.full ? [] : base!.segments, await writer.finish());
		const damaged = !result.full && base!.damaged;
		await this.commit({ companyId, version, refreshedAt: this.ports.clock(), damaged, segments });
		return result;
	}

	private async read<T>(reading: (layers: Layers) => Promise<T>): Promise<T> {
		const { layers } = this;
		try {
			return await reading(layers);
		} catch {
			// A commit removes the files that it replaces, perhaps from under this read.
			if (layers !== this.layers) return this.read(reading);
			this.noteDamage();
			throw new CatalogueDamagedError();
		}
	}

	private noteDamage(): void {
		if (!this.manifest || this.manifest.damaged) return;
		this.manifest.damaged = true;
		// If this can't be stored, the next read of that file finds the damage again.
		this.inTurn(() => this.manifest && this.commit(this.manifest)).catch(ignore);
		this.onDamage();
	}

	private change<T>(job: () => Promise<T>): Promise<T> {
		// What can't be removed now is removed after the next change.
		return this.inTurn(() => job().finally(() => this.removeLeftovers().catch(ignore)));
	}

	private async commit(manifest: Manifest): Promise<void> {
		await saveStored(this.ports.keyValues, MANIFEST_KEY, manifest);
		this.use(manifest);
	}

	private use(manifest: Manifest | null): void {
		this.manifest = manifest;
		this.layers = (manifest?.segments ?? []).map(
			(segment) =>
				this.layers.find((layer) => layer.segment === segment) ??
				new SegmentReader(this.ports, segment),
		);
	}

	private nextSegmentId(): number {
		return (this.manifest?.segments.at(-1)?.id ?? 0) + 1;
	}

	private async removeLeftovers(): Promise<void> {
		const inUse = this.manifest?.segments.map((segment) => String(segment.id)) ?? [];
		const { files, pause } = this.ports;
		const pace = createPacer(pause);
		for (const name of await files.list(CATALOGUE_FOLDER)) {
			if (inUse.includes(name)) continue;
			// File by file: the phone removes a folder in one call, which holds the thread for all of it.
			const folder = `${CATALOGUE_FOLDER}/${name}`;
			for (const file of await files.list(folder))
				await files.remove(`${folder}/${file}`).then(pace);
			await files.remove(folder);
		}
	}
}

function withSegment(segments: Segment[], segment: Segment | null): Segment[] {
	return segment ? [...segments, segment] : segments;
}

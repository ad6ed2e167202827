import type { Draft } from "@/core/catalogue/download/draft";
import type { Layers } from "@/core/catalogue/lookup";
import { createPacer } from "@/core/catalogue/pacer";
import type { CataloguePorts } from "@/core/catalogue/types";
import { logFailureOf } from "@/core/failures";
import type { Pause } from "@/core/ports";
import { createSerial } from "@/core/serial";
import { loadStored, saveStored } from "@/core/stored";
import { CATALOGUE_FOLDER, type Segment } from "./format";
import { type Manifest, readDraft, readManifest } from "./manifest";
import { SegmentReader } from "./reader";
import { SegmentWriter } from "./writer";

const MANIFEST_KEY = "catalogue";
const DRAFT_KEY = "catalogueDraft";

/** Which segments are the catalogue and which an unfinished download. It removes all others. */
export class SegmentStore {
	manifest: Manifest | null = null;
	layers: Layers = [];
	draft: Draft | null = null;
	/** The names in the catalogue's folder. They and the draft are loaded by the first change. */
	private folders: Set<string> | null = null;
	private rewriter: SegmentWriter | null = null;
	private wipesDue = 0;
	private readonly inTurn = createSerial();

	private constructor(private readonly ports: CataloguePorts) {}

	static async open(ports: CataloguePorts): Promise<SegmentStore> {
		const store = new SegmentStore(ports);
		store.use(await loadStored(ports.keyValues, MANIFEST_KEY, readManifest));
		return store;
	}

	/** Runs changes one at a time. A wipe makes the `pace` of an earlier one reject. */
	change<T>(job: (pace: Pause) => Promise<T>): Promise<T> {
		return this.inTurn(async () => {
			if (!this.folders) {
				this.draft = await loadStored(this.ports.keyValues, DRAFT_KEY, readDraft);
				this.folders = new Set(await this.ports.files.list(CATALOGUE_FOLDER));
			}
			// What can't be removed now is removed after the next change.
			return job(createPacer(this.ports.pause, () => this.checkNotWiped())).finally(() =>
				this.removeLeftovers().catch(logFailureOf("Removing old catalogue files")),
			);
		});
	}

	sweep(): Promise<void> {
		return this.change(async () => undefined);
	}

	/**
	 * Swaps the `old` layers for what `write` makes of them; one call at a time. Changes go on meanwhile, and
	 * one that drops those layers makes `pace` reject.
	 */
	async rewrite(
		old: Layers,
		write: (writer: SegmentWriter, pace: Pause) => Promise<Segment[]>,
	): Promise<void> {
		const pace = createPacer(this.ports.pause, () => old[0].checkInUse());
		const writer = await this.change(async () => (this.rewriter = this.newWriter(pace)));
		try {
			const written = await write(writer, pace);
			await this.change(async () => {
				old[0].checkInUse();
				const segments = [...this.manifest!.segments];
				segments.splice(this.layers.indexOf(old[0]), old.length, ...written);
				await this.commit({ ...this.manifest!, segments });
			});
		} finally {
			this.rewriter = null;
			await this.sweep();
		}
	}

	/** From this call on there is no catalogue, though its files go only in their turn. */
	wipe(): Promise<void> {
		this.wipesDue++;
		this.use(null);
		void this.inTurn(() => this.wipesDue--);
		return this.change(async () => {
			await this.ports.keyValues.remove(MANIFEST_KEY);
			await this.saveDraft(null);
		});
	}

	newWriter(pace: Pause): SegmentWriter {
		const taken = [...this.folders!, ...this.namesInUse()].map(Number).filter(Number.isInteger);
		const id = Math.max(0, ...taken) + 1;
		this.folders!.add(String(id));
		return new SegmentWriter(this.ports, id, pace);
	}

	async commit(manifest: Manifest): Promise<void> {
		this.checkNotWiped();
		await saveStored(this.ports.keyValues, MANIFEST_KEY, manifest);
		this.checkNotWiped();
		this.use(manifest);
	}

	async saveDraft(draft: Draft | null): Promise<void> {
		if (draft) await saveStored(this.ports.keyValues, DRAFT_KEY, draft);
		else if (this.draft) await this.ports.keyValues.remove(DRAFT_KEY);
		this.draft = draft;
	}

	private checkNotWiped(): void {
		if (this.wipesDue > 0) throw new Error("The catalogue was wiped meanwhile");
	}

	private use(manifest: Manifest | null): void {
		const layers = (manifest?.segments ?? []).map(
			(segment) =>
				this.layers.find((layer) => layer.segment === segment) ??
				new SegmentReader(this.ports, segment),
		);
		for (const layer of this.layers) layer.isRetired = !layers.includes(layer);
		[this.manifest, this.layers] = [manifest, layers];
	}

	private namesInUse(): string[] {
		const inUse = [this.manifest?.segments, this.draft?.segments, this.rewriter];
		return inUse.flat().flatMap((each) => (each ? String(each.id) : []));
	}

	private async removeLeftovers(): Promise<void> {
		// Until the wipe's turn, the stored manifest still names its files.
		this.checkNotWiped();
		const inUse = this.namesInUse();
		const { files, pause } = this.ports;
		const pace = createPacer(pause);
		for (const name of this.folders!) {
			if (inUse.includes(name)) continue;
			// File by file: the phone removes a folder in one call, which holds the thread for all of it.
			const folder = `${CATALOGUE_FOLDER}/${name}`;
			for (const file of await files.list(folder))
				await files.remove(`${folder}/${file}`).then(pace);
			await files.remove(folder);
			this.folders!.delete(name);
		}
	}
}

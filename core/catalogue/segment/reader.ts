import { messageOf } from "@/contract/wording";
import type { Row } from "@/core/catalogue/row";
import { CatalogueDamagedError, type CataloguePorts } from "@/core/catalogue/types";
import type { Pause } from "@/core/ports";
import { openSegmentFiles } from "./files";
import {
	ROWS_PER_RUN,
	RUNS_PER_FILE,
	type Segment,
	type SegmentFiles,
	segmentFolder,
} from "./format";
import { openFormat1 } from "./format1";

/** A scan waits for these, so they are short. */
const WAITS_BEFORE_REREAD_MS = [0, 100];
/** Some backends give thousands of items a placeholder for a code. The entries of such a hash are kept. */
const CROWD = 32;

/** Reads a segment's files as they are needed, tries a failed read again, and keeps the index's shards. */
export class SegmentReader {
	/** The catalogue no longer has this segment, and its files are about to go. */
	isRetired = false;
	private readonly crowds = new Map<number, number[]>();
	private files: SegmentFiles;
	private readonly shards: (Int32Array | undefined)[];

	constructor(
		private readonly ports: CataloguePorts,
		readonly segment: Segment,
	) {
		this.files = this.open();
		this.shards = new Array(1 << segment.shardBits);
	}

	checkInUse(): void {
		if (this.isRetired) throw new Error("The segment is no longer in use");
	}

	/** The entries of the rows that have a code with this hash, in row order; at once if their shard is in memory. */
	entriesWithHash(hash: number): number[] | Promise<number[]> {
		const shard = hash >>> (32 - this.segment.shardBits);
		const pairs = this.shards[shard];
		if (!pairs) return this.loadShard(shard).then(() => this.entriesWithHash(hash));
		const entries: number[] = [];
		for (let at = pairs.indexOf(hash); at >= 0; at = pairs.indexOf(hash, at + 1)) {
			if (at % 2 === 1 || entries.push(pairs[at + 1]) !== CROWD) continue;
			if (this.crowds.has(hash)) return this.crowds.get(hash)!;
			this.crowds.set(hash, entries);
		}
		return entries;
	}

	row(number: number): Promise<Row> {
		return this.read((files) => files.row(number));
	}

	/** The rows in order, a run at a time. `first` has to be the start of one. */
	async *runs(pace: Pause, first = 0, count = Infinity): AsyncGenerator<Row[]> {
		const end = Math.min(first + count, this.segment.rowCount);
		for (let from = first; from < end; from += ROWS_PER_RUN) {
			await pace();
			yield await this.read((files) => files.run(from / ROWS_PER_RUN));
		}
	}

	private open(): SegmentFiles {
		const { ports, segment } = this;
		return segment.digest === undefined
			? openFormat1(ports.files, segment)
			: openSegmentFiles(ports, segment);
	}

	private async loadShard(number: number): Promise<void> {
		this.shards[number] = await this.read((files) => files.shard(number));
	}

	private async read<T>(reading: (files: SegmentFiles) => Promise<T>): Promise<T> {
		for (let failures = 0; ; failures++) {
			try {
				return await reading(this.files);
			} catch (error) {
				if (this.isRetired) throw error;
				// So that the next try checks everything anew.
				this.files = this.open();
				if (failures === WAITS_BEFORE_REREAD_MS.length) throw await this.failureOf(error);
				await this.ports.sleep(WAITS_BEFORE_REREAD_MS[failures]);
			}
		}
	}

	/** Reads may fail for a while. Only wrong bytes, or a file that is gone, are damage. */
	private async failureOf(error: unknown): Promise<Error> {
		if (error instanceof CatalogueDamagedError) return error;
		const { id, rowCount } = this.segment;
		const names = await this.ports.files.list(segmentFolder(id));
		const fileCount = 1 + Math.ceil(rowCount / ROWS_PER_RUN / RUNS_PER_FILE);
		return names.filter((name) => /^(index\.bin|\d+\.json)$/.test(name)).length < fileCount
			? new CatalogueDamagedError()
			: new Error(`The catalogue could not be read just now (${messageOf(error)}). Try again`);
	}
}

import { singleFlight } from "@/contract/singleFlight";
import { createPacer } from "@/core/catalogue/pacer";
import { ROWS_PER_RUN, type Segment } from "@/core/catalogue/segment/format";
import type { SegmentReader } from "@/core/catalogue/segment/reader";
import type { CataloguePorts } from "@/core/catalogue/types";
import { type BuiltPart, buildPart } from "./buildPart";
import { PartFiles } from "./partFiles";
import type { WordIndex } from "./wordIndex";

/** Each key press is a new search, so the codes of this many parts of a segment stay in memory. */
const PARTS_WITH_CODES_KEPT = 4;
/** A rank has 16 bits. */
const MAX_ROWS_PER_PART = 65_536;
/** A part is built in memory, so long descriptions make for smaller ones. */
const MAX_BYTES_PER_PART = 8e6;

export function rowsPerPart({ rowCount, byteCount = 0 }: Segment): number {
	const runs = Math.ceil((MAX_BYTES_PER_PART * rowCount) / byteCount / ROWS_PER_RUN);
	return Math.min(MAX_ROWS_PER_PART, runs * ROWS_PER_RUN);
}

/**
 * The search index of some of a segment's rows. Its files are only a cache: where they are missing,
 * cut short or damaged, it is built from the rows again, and a search waits for that.
 */
export class SearchPart {
	readonly firstRow: number;
	private readonly files: PartFiles;
	private loaded: Promise<WordIndex> | null = null;
	private keptCodes: string | null = null;
	private readonly build = singleFlight(() => this.buildAndStore());
	/** Undefined until the files have been looked for or written. */
	private isStored: boolean | undefined;

	constructor(
		private readonly ports: CataloguePorts,
		readonly reader: SegmentReader,
		private readonly number: number,
	) {
		this.firstRow = number * rowsPerPart(reader.segment);
		this.files = new PartFiles(ports, reader.segment, number);
	}

	index(): Promise<WordIndex> {
		return (this.loaded ??= this.files
			.readIndex()
			.catch(async () => (await this.build()).index)
			.catch((error) => {
				this.release();
				throw error;
			}));
	}

	/** After `index`. */
	async codes(): Promise<string> {
		const codes =
			this.keptCodes ??
			(await this.files.readCodes().catch(async () => (await this.build()).codes));
		if (this.loaded && (this.number < PARTS_WITH_CODES_KEPT || this.isStored === false))
			this.keptCodes = codes;
		return codes;
	}

	release(): void {
		this.loaded = this.keptCodes = null;
	}

	async buildIfMissing(): Promise<void> {
		if (this.isStored !== undefined) return;
		if (await this.files.exist()) this.isStored ??= true;
		else await this.build();
	}

	private async buildAndStore(): Promise<BuiltPart> {
		const pace = createPacer(this.ports.pause, () => this.reader.checkInUse());
		const runs = this.reader.runs(pace, this.firstRow, rowsPerPart(this.reader.segment));
		const built = await buildPart(runs, pace);
		// A full disk must not stop a search.
		this.isStored = await this.files.write(built, pace).then(
			() => true,
			() => false,
		);
		return built;
	}
}

import type { Row } from "./row";
import {
	contentsLayout,
	digestWord,
	indexPath,
	ROWS_PER_BLOCK,
	ROWS_PER_FILE,
	rowsPath,
	type Segment,
	shardOf,
	SPAN_WORDS,
	spanChecksum,
	textPath,
	wordsOf,
} from "./segmentFormat";
import { CatalogueDamagedError, type CataloguePorts } from "./types";

/** Each key press is a new search, so this many text files of a segment stay in memory: about 10 MB. */
const TEXTS_KEPT = 64;
/** Longer than any run of valid rows, so that a damaged span can't ask for gigabytes. */
const MAX_READ_BYTES = 64e6;
const encoder = new TextEncoder();
const decoder = new TextDecoder();

function verify(matches: boolean): void {
	if (!matches) throw new CatalogueDamagedError();
}

/** Reads a segment's files as they are needed, checks each part, and keeps the index parts. */
export class SegmentReader {
	private contents: Int32Array | undefined;
	private texts: (string | undefined)[] = [];
	private readonly shards: (Int32Array | undefined)[];
	private readonly rowsPaths: string[] = [];
	private readonly layout: ReturnType<typeof contentsLayout>;

	constructor(
		private readonly ports: Pick<CataloguePorts, "files" | "sha256">,
		readonly segment: Segment,
	) {
		this.layout = contentsLayout(segment.rowCount, segment.shardBits);
		this.shards = new Array(1 << segment.shardBits);
	}

	/** The numbers of the rows that have a code with this hash, in rising order; at once if that part of the index is in memory. */
	rowsWithHash(hash: number): number[] | Promise<number[]> {
		const shard = shardOf(hash, this.segment.shardBits);
		const pairs = this.shards[shard];
		if (!pairs) return this.loadShard(shard).then(() => this.rowsWithHash(hash));
		const rows: number[] = [];
		for (let at = pairs.indexOf(hash); at >= 0; at = pairs.indexOf(hash, at + 1)) {
			if (at % 2 === 0 && pairs[at + 1] !== rows[rows.length - 1]) rows.push(pairs[at + 1]);
		}
		return rows;
	}

	async row(number: number): Promise<Row> {
		return JSON.parse(decoder.decode(await this.readBlocks(number, number)))[
			number % ROWS_PER_BLOCK
		];
	}

	/** For a run of whole blocks within one file. */
	async rows(first: number, count: number): Promise<Row[]> {
		const bytes = await this.readBlocks(first, Math.min(first + count, this.segment.rowCount) - 1);
		return (JSON.parse(`[${decoder.decode(bytes)}]`) as Row[][]).flat();
	}

	async searchText(number: number): Promise<string> {
		if (this.texts[number] !== undefined) return this.texts[number];
		await this.loadContents();
		const text = await this.ports.files.readText(textPath(this.segment.id, number));
		verify(
			digestWord(await this.ports.sha256(encoder.encode(text))) ===
				this.contents![this.layout.texts + number],
		);
		if (number < TEXTS_KEPT) this.texts[number] = text;
		return text;
	}

	dropSearchTexts(): void {
		this.texts = [];
	}

	private async loadContents(): Promise<void> {
		this.contents ??= wordsOf(
			await this.ports.files.readRange(indexPath(this.segment.id), 0, this.layout.length * 4),
		);
	}

	private async loadShard(shard: number): Promise<void> {
		const span = shard * SPAN_WORDS;
		this.shards[shard] = wordsOf(await this.readSpans(indexPath(this.segment.id), span, span));
	}

	private readBlocks(firstRow: number, lastRow: number): Promise<Uint8Array> {
		const file = (firstRow / ROWS_PER_FILE) | 0;
		return this.readSpans(
			(this.rowsPaths[file] ??= rowsPath(this.segment.id, file)),
			this.layout.blocks + ((firstRow / ROWS_PER_BLOCK) | 0) * SPAN_WORDS,
			this.layout.blocks + ((lastRow / ROWS_PER_BLOCK) | 0) * SPAN_WORDS,
		);
	}

	/** `first` and `last` are places in the table of contents. */
	private async readSpans(path: string, first: number, last: number): Promise<Uint8Array> {
		if (!this.contents) await this.loadContents();
		const spans = this.contents!;
		const offset = spans[first] & ~3;
		const length = ((spans[last + 1] + 3) & ~3) - offset;
		verify(offset >= 0 && length >= 0 && length < MAX_READ_BYTES);
		const bytes = await this.ports.files.readRange(path, offset, length);
		const words = wordsOf(bytes);
		for (let at = first; at <= last; at += SPAN_WORDS) {
			const start = spans[at];
			const end = spans[at + 1];
			verify(
				start >= offset &&
					end <= offset + bytes.length &&
					spanChecksum(words, offset, start, end, this.segment.salt) === spans[at + 2],
			);
		}
		return bytes.subarray(spans[first] - offset, spans[last + 1] - offset);
	}
}

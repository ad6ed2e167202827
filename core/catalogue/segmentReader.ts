import type { Row } from "./row";
import {
	checksum,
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

const BLOCKS_PER_FILE = ROWS_PER_FILE / ROWS_PER_BLOCK;
/** Each key press is a new search, so this many text files of a segment stay in memory: about 10 MB. */
const TEXTS_KEPT = 64;
const encoder = new TextEncoder();
const decoder = new TextDecoder();

function verify(matches: boolean): void {
	if (!matches) throw new CatalogueDamagedError();
}

/** Reads a segment's files as they are needed, checks each part, and keeps the index parts. */
export class SegmentReader {
	private contents: Int32Array | undefined;
	private texts: (string | undefined)[] = [];
	private readonly shards: (Int32Array | undefined)[] = [];
	private readonly layout: ReturnType<typeof contentsLayout>;

	constructor(
		private readonly ports: Pick<CataloguePorts, "files" | "sha256">,
		readonly segment: Segment,
	) {
		this.layout = contentsLayout(segment.rowCount, segment.shardBits);
	}

	/** The numbers of the rows that have a code with this hash, in rising order. */
	async rowsWithHash(hash: number): Promise<number[]> {
		const shard = shardOf(hash, this.segment.shardBits);
		const pairs = this.shards[shard] ?? (await this.loadShard(shard));
		const rows: number[] = [];
		for (let at = pairs.indexOf(hash); at >= 0; at = pairs.indexOf(hash, at + 1)) {
			if (at % 2 === 0 && pairs[at + 1] !== rows[rows.length - 1]) rows.push(pairs[at + 1]);
		}
		return rows;
	}

	async row(number: number): Promise<Row> {
		const contents = this.contents ?? (await this.loadContents());
		const path = rowsPath(this.segment.id, Math.floor(number / ROWS_PER_FILE));
		const span = this.layout.blocks + Math.floor(number / ROWS_PER_BLOCK) * SPAN_WORDS;
		const block: Row[] = JSON.parse(decoder.decode(await this.readSpan(path, contents, span)));
		return block[number % ROWS_PER_BLOCK];
	}

	async rowsOfFile(file: number): Promise<Row[]> {
		const contents = await this.loadContents();
		const text = await this.ports.files.readText(rowsPath(this.segment.id, file));
		const words = wordsOf(encoder.encode(text));
		const first = this.layout.blocks + file * BLOCKS_PER_FILE * SPAN_WORDS;
		const end = Math.min(first + BLOCKS_PER_FILE * SPAN_WORDS, this.layout.texts);
		for (let span = first; span < end; span += SPAN_WORDS) {
			verify(spanChecksum(words, contents[span], contents[span + 1]) === contents[span + 2]);
		}
		return (JSON.parse(text) as Row[][]).flat();
	}

	async searchText(file: number): Promise<string> {
		if (this.texts[file] !== undefined) return this.texts[file];
		const contents = await this.loadContents();
		const text = await this.ports.files.readText(textPath(this.segment.id, file));
		const digest = digestWord(await this.ports.sha256(encoder.encode(text)));
		verify(digest === contents[this.layout.texts + file]);
		if (file < TEXTS_KEPT) this.texts[file] = text;
		return text;
	}

	dropSearchTexts(): void {
		this.texts = [];
	}

	private async loadContents(): Promise<Int32Array> {
		const span = [0, this.layout.length * 4, this.segment.contentsChecksum];
		return (this.contents ??= wordsOf(await this.readSpan(indexPath(this.segment.id), span, 0)));
	}

	private async loadShard(shard: number): Promise<Int32Array> {
		const contents = await this.loadContents();
		const bytes = await this.readSpan(indexPath(this.segment.id), contents, shard * SPAN_WORDS);
		return (this.shards[shard] = wordsOf(bytes));
	}

	private async readSpan(path: string, spans: ArrayLike<number>, at: number): Promise<Uint8Array> {
		const offset = spans[at] & ~3;
		const length = ((spans[at + 1] + 3) & ~3) - offset;
		const bytes = await this.ports.files.readRange(path, offset, length);
		verify(bytes.length === length && checksum(wordsOf(bytes)) === spans[at + 2]);
		return bytes.subarray(spans[at] - offset, spans[at + 1] - offset);
	}
}

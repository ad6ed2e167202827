import {
	digestOf,
	type Segment,
	segmentFolder,
	verify,
	wordsOf,
} from "@/core/catalogue/segment/format";
import type { CataloguePorts } from "@/core/catalogue/types";
import type { Pause } from "@/core/ports";
import type { BuiltPart } from "./buildPart";
import type { WordIndex } from "./wordIndex";

/** Raise it with any change to these files or to folding: files of another format are built anew. */
const INDEX_FORMAT = 1;
/** The header's words: a digest of all that follows, these, and then the length of each array. */
const HEADER = {
	format: 1,
	segment: 2,
	part: 3,
	wordsDigest: 4,
	codesDigest: 5,
	lengths: 6,
	end: 13,
};
const encoder = new TextEncoder();

/** The wider ones come first, so that each is aligned. */
function arraysOf(index: WordIndex): (Int32Array | Uint32Array | Uint16Array)[] {
	const { wordOffsets, bands, rows, byFirstWord: first, byAnyWord: any } = index;
	return [wordOffsets, first.starts, any.starts, bands, rows, first.ranks, any.ranks];
}

function indexOf(file: Int32Array, text: string): WordIndex {
	const [words, codeLetters] = text.split("\n");
	let [offset, place] = [file.byteOffset + HEADER.end * 4, HEADER.lengths];
	function next<T extends ArrayBufferView>(
		Kind: new (buffer: ArrayBuffer, offset: number, length: number) => T,
	): T {
		const array = new Kind(file.buffer as ArrayBuffer, offset, file[place++]);
		offset += array.byteLength;
		return array;
	}
	const [wordOffsets, firstStarts, anyStarts] = [0, 1, 2].map(() => next(Uint32Array));
	return {
		words,
		wordOffsets,
		codeLetters,
		bands: next(Int32Array),
		rows: next(Uint16Array),
		byFirstWord: { starts: firstStarts, ranks: next(Uint16Array) },
		byAnyWord: { starts: anyStarts, ranks: next(Uint16Array) },
	};
}

/**
 * One part of a search index on disk. Its words and its codes are files of their own, which the
 * platform decodes. The `.bin` file is written last, and vouches for all three.
 */
export class PartFiles {
	private codesDigest: number | undefined;

	constructor(
		private readonly ports: Pick<CataloguePorts, "files" | "sha256">,
		private readonly segment: Segment,
		private readonly part: number,
	) {}

	async exist(): Promise<boolean> {
		return (await this.ports.files.list(segmentFolder(this.segment.id))).includes(this.name("bin"));
	}

	async write({ index, codes }: BuiltPart, pace: Pause): Promise<void> {
		const arrays = arraysOf(index);
		const size = arrays.reduce((sum, array) => sum + array.byteLength, 0);
		const file = new Int32Array(HEADER.end + Math.ceil(size / 4));
		const bytes = new Uint8Array(file.buffer);
		file.set([INDEX_FORMAT, this.segment.digest ?? 0, this.part], HEADER.format);
		file[HEADER.wordsDigest] = await this.writeText(
			"words",
			`${index.words}\n${index.codeLetters}`,
			pace,
		);
		file[HEADER.codesDigest] = this.codesDigest = await this.writeText("codes", codes, pace);
		let offset = HEADER.end * 4;
		arrays.forEach((array, at) => {
			file[HEADER.lengths + at] = array.length;
			bytes.set(new Uint8Array(array.buffer), offset);
			offset += array.byteLength;
		});
		file[0] = await digestOf(this.ports.sha256, bytes.subarray(4));
		await pace();
		await this.ports.files.write(this.path("bin"), bytes);
	}

	async readIndex(): Promise<WordIndex> {
		const bytes = await this.ports.files.read(this.path("bin"));
		const file = wordsOf(bytes);
		verify(
			file[0] === (await digestOf(this.ports.sha256, bytes.subarray(4))) &&
				file[HEADER.format] === INDEX_FORMAT &&
				file[HEADER.segment] === (this.segment.digest ?? 0) &&
				file[HEADER.part] === this.part,
		);
		this.codesDigest = file[HEADER.codesDigest];
		return indexOf(file, await this.readChecked("words", file[HEADER.wordsDigest]));
	}

	/** After `readIndex` or `write`. */
	readCodes(): Promise<string> {
		return this.readChecked("codes", this.codesDigest);
	}

	private async readChecked(kind: string, digest: number | undefined): Promise<string> {
		const text = await this.ports.files.readText(this.path(kind));
		verify((await digestOf(this.ports.sha256, encoder.encode(text))) === digest);
		return text;
	}

	private async writeText(kind: string, text: string, pace: Pause): Promise<number> {
		await pace();
		const bytes = encoder.encode(text);
		await this.ports.files.write(this.path(kind), bytes);
		return digestOf(this.ports.sha256, bytes);
	}

	private name(kind: string): string {
		return `search-${this.part}.${kind}`;
	}

	private path(kind: string): string {
		return `${segmentFolder(this.segment.id)}/${this.name(kind)}`;
	}
}

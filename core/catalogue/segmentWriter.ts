import { fold } from "@/contract/fold";
import { codeHash, plainSpelling } from "@/core/codes/codeKey";
import type { Pause } from "@/core/ports";
import { buildIndex, type Part } from "./indexWriter";
import { otherCodesOf, type Row } from "./row";
import {
	digestWord,
	indexPath,
	ROWS_PER_BLOCK,
	ROWS_PER_FILE,
	ROWS_PER_TEXT,
	rowsPath,
	SPAN_WORDS,
	type Segment,
	spanChecksum,
	textPath,
	wordsOf,
} from "./segmentFormat";
import type { CataloguePorts } from "./types";

const NEWLINE = 10;
const encoder = new TextEncoder();

/** Rows as they stand in a file from byte `offset` on, padded so that they end on a whole word. */
function encodeBlocks(
	rows: Row[],
	offset: number,
	salt: number,
): { bytes: Uint8Array; blockSpans: Int32Array } {
	const blocks: string[] = [];
	for (let at = 0; at < rows.length; at += ROWS_PER_BLOCK) {
		blocks.push(JSON.stringify(rows.slice(at, at + ROWS_PER_BLOCK)));
	}
	const padded = encoder.encode(`${offset === 0 ? "[" : ","}${blocks.join("\n,")}\n   `);
	const words = wordsOf(padded);
	const blockSpans = new Int32Array(blocks.length * SPAN_WORDS);
	for (let block = 0, start = offset + 1, at = 0; block < blocks.length; block++) {
		const end = offset + padded.indexOf(NEWLINE, start - offset + blocks[block].length);
		blockSpans[at++] = start;
		blockSpans[at++] = end;
		blockSpans[at++] = spanChecksum(words, offset, start, end, salt);
		start = end + 2;
	}
	return { bytes: padded.subarray(0, words.byteLength), blockSpans };
}

function addCode(pairs: number[], code: string, row: number): void {
	pairs.push(codeHash(code), row);
	const plain = plainSpelling(code);
	if (plain !== code) pairs.push(codeHash(plain), row);
}

/** Each search line starts with a space, so that a space and a word find the word's start. */
function describe(rows: Row[], firstRow: number): { pairs: Int32Array; text: string } {
	const pairs: number[] = [];
	const lines: string[] = [];
	for (let at = 0; at < rows.length; at++) {
		const row = rows[at];
		const otherCodes = otherCodesOf(row);
		let line = row.length > 1 ? `${row[1]} ${row[0]}` : "";
		addCode(pairs, row[0], firstRow + at);
		for (let other = 0; otherCodes && other < otherCodes.length; other++) {
			addCode(pairs, otherCodes[other], firstRow + at);
			line += ` ${otherCodes[other]}`;
		}
		lines.push(line.includes("\n") ? line.split("\n").join(" ") : line);
	}
	return { pairs: Int32Array.from(pairs), text: ` ${lines.join("\n ")}\n` };
}

export class SegmentWriter {
	private waiting: Row[] = [];
	private rowCount = 0;
	private readonly parts: Part[] = [];
	/** The pieces of the rows file that is being filled. */
	private pieces: Uint8Array[] = [];
	private fileLength = 0;
	private readonly salt: number;

	constructor(
		private readonly ports: Pick<CataloguePorts, "files" | "sha256" | "clock">,
		private readonly id: number,
		private readonly pace: Pause,
	) {
		// Odd, so that a table of contents that is all zeros can't pass.
		this.salt = (ports.clock() + id * 2) | 1;
	}

	async add(rows: Row[]): Promise<void> {
		this.waiting = this.waiting.concat(rows);
		while (this.waiting.length >= ROWS_PER_TEXT) await this.addPart();
	}

	/** Null when there were no rows. */
	async finish(): Promise<Segment | null> {
		if (this.waiting.length > 0) await this.addPart();
		if (this.pieces.length > 0) await this.writeRowsFile();
		const { id, rowCount, salt } = this;
		if (rowCount === 0) return null;
		const { bytes, shardBits } = await buildIndex(this.parts, rowCount, salt, this.pace);
		await this.ports.files.write(indexPath(id), bytes);
		return { id, rowCount, shardBits, salt, hasPlainSpellings: true };
	}

	private async addPart(): Promise<void> {
		const { files, sha256 } = this.ports;
		const rows = this.waiting.splice(0, ROWS_PER_TEXT);
		await this.pace();
		const { bytes, blockSpans } = encodeBlocks(rows, this.fileLength, this.salt);
		this.pieces.push(bytes);
		this.fileLength += bytes.length;
		await this.pace();
		const { pairs, text } = describe(rows, this.rowCount);
		const textBytes = encoder.encode(fold(text));
		await files.write(textPath(this.id, this.parts.length), textBytes);
		this.parts.push({ pairs, blockSpans, textDigest: digestWord(await sha256(textBytes)) });
		this.rowCount += rows.length;
		if (this.rowCount % ROWS_PER_FILE === 0) await this.writeRowsFile();
	}

	private async writeRowsFile(): Promise<void> {
		const bytes = new Uint8Array(this.fileLength + 1);
		let at = 0;
		for (const piece of [...this.pieces, encoder.encode("]")]) {
			bytes.set(piece, at);
			at += piece.length;
		}
		this.pieces = [];
		this.fileLength = 0;
		await this.ports.files.write(
			rowsPath(this.id, Math.floor((this.rowCount - 1) / ROWS_PER_FILE)),
			bytes,
		);
	}
}

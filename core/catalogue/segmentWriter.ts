import type { Pause } from "@/core/ports";
import { codeHash } from "./codeKey";
import { fold } from "./fold";
import { buildIndex, type FileRecord } from "./indexWriter";
import { otherCodesOf, type Row } from "./row";
import {
	digestWord,
	indexPath,
	ROWS_PER_BLOCK,
	ROWS_PER_FILE,
	rowsPath,
	type Segment,
	spanChecksum,
	textPath,
	wordsOf,
} from "./segmentFormat";
import type { CataloguePorts } from "./types";

const NEWLINE = 10;
const encoder = new TextEncoder();

/** The text ends in spare white space, so that whole words cover the last block. */
function encodeBlocks(rows: Row[]): { bytes: Uint8Array; blockSpans: number[] } {
	const blocks: string[] = [];
	for (let at = 0; at < rows.length; at += ROWS_PER_BLOCK) {
		blocks.push(JSON.stringify(rows.slice(at, at + ROWS_PER_BLOCK)));
	}
	const bytes = encoder.encode(`[${blocks.join("\n,")}\n] \n`);
	const words = wordsOf(bytes);
	const blockSpans: number[] = [];
	let start = 1;
	for (const block of blocks) {
		const end = bytes.indexOf(NEWLINE, start + block.length);
		blockSpans.push(start, end, spanChecksum(words, start, end));
		start = end + 2;
	}
	return { bytes, blockSpans };
}

/** Each search line starts with a space, so that a space and a word find the word's start. */
function describe(rows: Row[], firstRow: number): { pairs: Int32Array; text: string } {
	const pairs: number[] = [];
	const lines: string[] = [];
	for (let at = 0; at < rows.length; at++) {
		const row = rows[at];
		const otherCodes = otherCodesOf(row);
		let line = row.length > 1 ? `${row[1]} ${row[0]}` : "";
		pairs.push(codeHash(row[0]), firstRow + at);
		for (let other = 0; otherCodes && other < otherCodes.length; other++) {
			pairs.push(codeHash(otherCodes[other]), firstRow + at);
			line += ` ${otherCodes[other]}`;
		}
		lines.push(line.includes("\n") ? line.split("\n").join(" ") : line);
	}
	return { pairs: Int32Array.from(pairs), text: ` ${lines.join("\n ")}\n` };
}

export class SegmentWriter {
	private waiting: Row[] = [];
	private rowCount = 0;
	private readonly written: FileRecord[] = [];

	constructor(
		private readonly ports: Pick<CataloguePorts, "files" | "sha256">,
		private readonly id: number,
		private readonly pace: Pause,
	) {}

	async add(rows: Row[]): Promise<void> {
		this.waiting = this.waiting.concat(rows);
		while (this.waiting.length >= ROWS_PER_FILE) await this.writeFile();
	}

	/** Null when there were no rows. */
	async finish(): Promise<Segment | null> {
		if (this.waiting.length > 0) await this.writeFile();
		if (this.rowCount === 0) return null;
		const { bytes, ...index } = await buildIndex(this.written, this.rowCount, this.pace);
		await this.ports.files.write(indexPath(this.id), bytes);
		return { id: this.id, rowCount: this.rowCount, ...index };
	}

	private async writeFile(): Promise<void> {
		const { files, sha256 } = this.ports;
		const rows = this.waiting.splice(0, ROWS_PER_FILE);
		await this.pace();
		const { bytes, blockSpans } = encodeBlocks(rows);
		await files.write(rowsPath(this.id, this.written.length), bytes);
		await this.pace();
		const { pairs, text } = describe(rows, this.rowCount);
		const textBytes = encoder.encode(fold(text));
		await files.write(textPath(this.id, this.written.length), textBytes);
		this.written.push({ pairs, blockSpans, textDigest: digestWord(await sha256(textBytes)) });
		this.rowCount += rows.length;
	}
}

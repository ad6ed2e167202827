import { StringDecoder } from "node:string_decoder";
import { crc32 } from "node:zlib";
import { decodeXML } from "entities/decode";
import { Parser } from "saxen";
import { type Entry, fromFdPromise, type ZipFile } from "yauzl";
import { RefusedError } from "@/contract/refusal";
import { formatCount, messageOf, truncate } from "@/contract/wording";
import { refuse } from "@/server/errors";
import type { ImportFile } from "@/server/import/file";
import { checkBytes, MAX_PART_MEGABYTES, MAX_ROW_CHARACTERS } from "@/server/import/limits";
import { letOthersRun } from "@/server/turns";
import { SAVE_AGAIN } from "./kind";

const MAX_ENTRIES = 20_000;
const MAX_DEPTH = 100;
const STEP_BYTES = 2 ** 17;

/** Names come without their namespace's prefix. */
export interface XmlReader {
	open(name: string, attributes: () => Record<string, string | undefined>): void;
	close?(name: string): void;
	text?(text: string): void;
}

function refuseDamaged(error: unknown): never {
	if (error instanceof RefusedError) throw error;
	refuse(400, `The workbook is damaged (${truncate(messageOf(error), 60)}). ${SAVE_AGAIN}`);
}

const localName = (name: string): string =>
	name.length > 2 ? name.slice(name.indexOf(":") + 1) : name;

export class ZippedXml {
	private constructor(
		private readonly zip: ZipFile,
		private readonly entries: Map<string, Entry>,
	) {}

	static async open({ handle }: ImportFile): Promise<ZippedXml> {
		try {
			const zip = await fromFdPromise(handle.fd);
			if (zip.entryCount > MAX_ENTRIES)
				refuse(413, `The workbook has over ${formatCount(MAX_ENTRIES)} parts, the limit`);
			const entries = new Map<string, Entry>();
			for await (const entry of zip.eachEntry()) entries.set(entry.fileName.toLowerCase(), entry);
			return new ZippedXml(zip, entries);
		} catch (error) {
			refuseDamaged(error);
		}
	}

	has(part: string): boolean {
		return this.entries.has(part.toLowerCase());
	}

	/** With the share that has been read. The library fails a part that outgrows its stated size. */
	async *bytesOf(part: string, megabytes: number): AsyncGenerator<[Buffer, share: number]> {
		try {
			const entry = this.entries.get(part.toLowerCase());
			if (!entry) throw new Error(`it lacks ${part}`);
			checkBytes("Once unpacked, a part of the workbook", entry.uncompressedSize, megabytes);
			let [bytes, pausedAt, checksum] = [0, 0, 0];
			for await (const chunk of await this.zip.openReadStreamPromise(entry)) {
				checksum = crc32(chunk, checksum);
				yield [chunk, (bytes += chunk.length) / entry.uncompressedSize];
				if (bytes - pausedAt < STEP_BYTES) continue;
				pausedAt = bytes;
				await letOthersRun();
			}
			if (checksum !== entry.crc32) throw new Error("a checksum is wrong");
		} catch (error) {
			refuseDamaged(error);
		}
	}

	/** Feeds `reader` a piece at a time, and gives the share that has been read after each. */
	async *stream(part: string, reader: XmlReader, megabytes: number): AsyncGenerator<number> {
		const decoder = new StringDecoder();
		let [depth, bytesSinceTag] = [0, 0];
		const parser = new Parser()
			.on("openTag", (name, attributes) => {
				bytesSinceTag = 0;
				if (++depth > MAX_DEPTH) throw new Error("its XML never closes");
				reader.open(localName(name), attributes);
			})
			.on("closeTag", (name) => {
				depth--;
				reader.close?.(localName(name));
			})
			// saxen's own decoding breaks characters beyond 16 bits.
			.on("text", (text) => reader.text?.(text.includes("&") ? decodeXML(text) : text))
			.on("cdata", (text) => reader.text?.(text));
		try {
			for await (const [chunk, share] of this.bytesOf(part, megabytes)) {
				if ((bytesSinceTag += chunk.length) > MAX_ROW_CHARACTERS)
					refuse(413, `A cell has over ${formatCount(MAX_ROW_CHARACTERS)} characters, the limit`);
				parser.write(decoder.write(chunk));
				yield share;
			}
			parser.end();
		} catch (error) {
			refuseDamaged(error);
		}
	}

	async read(part: string, reader: XmlReader): Promise<void> {
		const steps = this.stream(part, reader, MAX_PART_MEGABYTES);
		while (!(await steps.next()).done);
	}
}

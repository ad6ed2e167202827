import { logFailureOf } from "@/core/failures";
import { OpenFiles } from "@/core/openFiles";

/** Enough for the rows and index of about 400,000 items. */
const MAX_KEPT_BYTES = 48e6;

interface Source {
	file: Promise<Blob>;
	keptSize: number;
	bytes?: Uint8Array;
	isClosed?: boolean;
}

export async function bytesOf(blob: Blob): Promise<Uint8Array> {
	return new Uint8Array(await blob.arrayBuffer());
}

/**
 * Range reads in a browser. Each is a trip to another process, which takes up to a frame, so a file
 * that is read this way is also brought into memory, as far as there is room.
 */
export class BrowserRanges {
	private keptSize = 0;
	private readonly sources: OpenFiles<Source>;

	constructor(open: (path: string) => Promise<Blob>) {
		this.sources = new OpenFiles(
			(path) => {
				const source = { file: open(path), keptSize: 0 };
				// Without the copy, each read goes to the file and meets the failure itself.
				this.keep(source).catch(logFailureOf("Reading a catalogue file"));
				return source;
			},
			(source: Source) => {
				source.isClosed = true;
				this.keptSize -= source.keptSize;
			},
		);
	}

	async read(path: string, offset: number, length: number): Promise<Uint8Array> {
		const { file, bytes } = this.sources.get(path);
		const end = offset + length;
		try {
			return bytes?.slice(offset, end) ?? (await bytesOf((await file).slice(offset, end)));
		} catch (error) {
			// Or every later read would meet this same failure.
			this.closeUnder(path);
			throw error;
		}
	}

	/** To be called before the file or folder at `path` changes. */
	closeUnder(path: string): void {
		this.sources.closeUnder(path);
	}

	private async keep(source: Source): Promise<void> {
		const file = await source.file;
		if (source.isClosed || this.keptSize + file.size > MAX_KEPT_BYTES) return;
		this.keptSize += source.keptSize = file.size;
		source.bytes = await bytesOf(file);
	}
}

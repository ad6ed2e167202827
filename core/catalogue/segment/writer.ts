import type { Row } from "@/core/catalogue/row";
import type { CataloguePorts } from "@/core/catalogue/types";
import type { Pause } from "@/core/ports";
import {
	digestOf,
	indexPath,
	ROW_MASK,
	ROWS_PER_RUN,
	runPath,
	RUNS_PER_FILE,
	type Segment,
} from "./format";
import { buildIndex, pairsOf } from "./indexWriter";

const encoder = new TextEncoder();

export class SegmentWriter {
	private waiting: Row[] = [];
	private rowCount = 0;
	private byteCount = 0;
	private readonly runPairs: Int32Array[] = [];
	private readonly runSpans: number[] = [];
	/** The runs of the file that is being filled. Each has a bracket or a comma before it there. */
	private fileRuns: Uint8Array[] = [];
	private fileLength = 0;

	constructor(
		private readonly ports: Pick<CataloguePorts, "files" | "sha256">,
		readonly id: number,
		private readonly pace: Pause,
	) {}

	async add(rows: Row[]): Promise<void> {
		this.waiting = this.waiting.concat(rows);
		while (this.waiting.length >= ROWS_PER_RUN) await this.addRun();
	}

	/** None when there were no rows. */
	async finish(): Promise<Segment[]> {
		if (this.waiting.length > 0) await this.addRun();
		if (this.fileRuns.length > 0) await this.writeFile();
		const { id, rowCount, byteCount, ports } = this;
		if (rowCount === 0) return [];
		const { bytes, ...index } = await buildIndex(
			this.runPairs,
			this.runSpans,
			ports.sha256,
			this.pace,
		);
		await ports.files.write(indexPath(id), bytes);
		return [{ id, rowCount, byteCount, ...index }];
	}

	private async addRun(): Promise<void> {
		const rows = this.waiting.splice(0, ROWS_PER_RUN);
		await this.pace();
		const bytes = encoder.encode(JSON.stringify(rows));
		const start = this.fileLength + 1;
		this.fileRuns.push(bytes);
		this.fileLength = start + bytes.length;
		this.runPairs.push(pairsOf(rows, this.rowCount));
		this.runSpans.push(start, this.fileLength, await digestOf(this.ports.sha256, bytes));
		this.byteCount += bytes.length;
		this.rowCount += rows.length;
		if (this.rowCount > ROW_MASK)
			throw new Error("The catalogue has too many items for this device");
		if (this.fileRuns.length === RUNS_PER_FILE) await this.writeFile();
	}

	private async writeFile(): Promise<void> {
		const bytes = new Uint8Array(this.fileLength + 1);
		let at = 0;
		for (const run of this.fileRuns) {
			bytes[at] = (at === 0 ? "[" : ",").charCodeAt(0);
			bytes.set(run, at + 1);
			at += 1 + run.length;
		}
		bytes[at] = "]".charCodeAt(0);
		[this.fileRuns, this.fileLength] = [[], 0];
		await this.ports.files.write(runPath(this.id, this.runPairs.length - 1), bytes);
	}
}

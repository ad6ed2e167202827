import type { Layers } from "@/core/catalogue/lookup";
import type { SegmentReader } from "@/core/catalogue/segment/reader";
import type { CataloguePorts } from "@/core/catalogue/types";
import type { Pause } from "@/core/ports";
import { rowsPerPart, SearchPart } from "./searchPart";

/** A smaller segment is soon merged away, and is indexed within a frame or two if a search comes first. */
const MIN_ROWS_INDEXED_AHEAD = 8192;

/** The parts of every segment's search index. */
export class SearchIndex {
	private readonly parts = new WeakMap<SegmentReader, SearchPart[]>();

	constructor(private readonly ports: CataloguePorts) {}

	partsOf(layers: Layers): SearchPart[] {
		return layers.flatMap((reader) => {
			if (!this.parts.has(reader)) {
				const length = Math.ceil(reader.segment.rowCount / rowsPerPart(reader.segment));
				const parts = Array.from({ length }, (_, at) => new SearchPart(this.ports, reader, at));
				this.parts.set(reader, parts);
			}
			return this.parts.get(reader)!;
		});
	}

	async buildMissing(layers: Layers, betweenParts?: Pause): Promise<void> {
		const large = layers.filter(({ segment }) => segment.rowCount >= MIN_ROWS_INDEXED_AHEAD);
		for (const part of this.partsOf(large)) await part.buildIfMissing().then(betweenParts);
	}
}

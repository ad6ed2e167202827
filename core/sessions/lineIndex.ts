import type { Thousandths } from "@/core/decimal";
import { isEarlier, type Line, type MergeFields, mergeKey } from "./line";

/** All that a session holds of one item. */
export interface Holding {
	qty: Thousandths;
	lines: readonly Line[];
}

const NO_LINES: readonly Line[] = [];
const NO_HOLDING: Holding = { qty: 0, lines: NO_LINES };

function placeAmong(lines: Line[], line: Line): number {
	let low = 0;
	for (let high = lines.length; low < high;) {
		const middle = (low + high) >> 1;
		if (isEarlier(lines[middle], line)) low = middle + 1;
		else high = middle;
	}
	return low;
}

function insert(lines: Line[], line: Line): void {
	if (lines.length === 0 || isEarlier(lines[lines.length - 1], line)) lines.push(line);
	else lines.splice(placeAmong(lines, line), 0, line);
}

function remove(lines: Line[], line: Line): void {
	lines.splice(placeAmong(lines, line), 1);
}

/** A session's lines, by each way of asking for them. Every list has the last one read at its end. */
export class LineIndex {
	readonly all: Line[] = [];
	private readonly bySeq = new Map<number, Line>();
	private readonly byMergeKey = new Map<string, Line[]>();
	private readonly byCode = new Map<string, { qty: Thousandths; lines: Line[] }>();

	get(seq: number): Line | null {
		return this.bySeq.get(seq) ?? null;
	}

	like(fields: MergeFields): readonly Line[] {
		return this.byMergeKey.get(mergeKey(fields)) ?? NO_LINES;
	}

	holding(code: string): Holding {
		return this.byCode.get(code) ?? NO_HOLDING;
	}

	set(seq: number, line: Line | null): void {
		const old = this.bySeq.get(seq);
		if (old) this.drop(old);
		if (line) this.add(line);
	}

	private add(line: Line): void {
		this.bySeq.set(line.seq, line);
		insert(this.all, line);
		const key = mergeKey(line);
		const like = this.byMergeKey.get(key);
		if (like) insert(like, line);
		else this.byMergeKey.set(key, [line]);
		const holding = this.byCode.get(line.code);
		if (!holding) return void this.byCode.set(line.code, { qty: line.qty, lines: [line] });
		holding.qty += line.qty;
		insert(holding.lines, line);
	}

	private drop(line: Line): void {
		this.bySeq.delete(line.seq);
		remove(this.all, line);
		remove(this.byMergeKey.get(mergeKey(line))!, line);
		const holding = this.byCode.get(line.code)!;
		holding.qty -= line.qty;
		remove(holding.lines, line);
	}
}

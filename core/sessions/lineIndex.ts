import type { Thousandths } from "@/contract/decimal";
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
	if (lines.length === 0 || isEarlier(lines[lines.length - 1], line)) return void lines.push(line);
	const at = placeAmong(lines, line);
	const isItsOldSelf = !isEarlier(line, lines[at]);
	lines.splice(at, isItsOldSelf ? 1 : 0, line);
}

function remove(lines: Line[], line: Line): void {
	lines.splice(placeAmong(lines, line), 1);
}

/** A session's lines, by each way of asking for them. Its lists have the last one read at their end. */
export class LineIndex {
	/** Also has lines that were since replaced: taking one out of a long list would cost each read. */
	private byTime: Line[] = [];
	private readonly bySeq = new Map<number, Line>();
	private readonly byMergeKey = new Map<string, Line[]>();
	private readonly byCode = new Map<string, { qty: Thousandths; lines: Line[] }>();

	get size(): number {
		return this.bySeq.size;
	}

	/** In no particular order. */
	all(): Line[] {
		return [...this.bySeq.values()];
	}

	/** The last one read comes first. */
	latest(count: number): Line[] {
		const lines: Line[] = [];
		for (let at = this.byTime.length - 1; at >= 0 && lines.length < count; at--) {
			if (this.isCurrent(this.byTime[at])) lines.push(this.byTime[at]);
		}
		return lines;
	}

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
		if (this.byTime.length > 2 * this.size) this.byTime = this.byTime.filter(this.isCurrent);
	}

	private readonly isCurrent = (line: Line): boolean => this.bySeq.get(line.seq) === line;

	private add(line: Line): void {
		this.bySeq.set(line.seq, line);
		insert(this.byTime, line);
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
		remove(this.byMergeKey.get(mergeKey(line))!, line);
		const holding = this.byCode.get(line.code)!;
		holding.qty -= line.qty;
		remove(holding.lines, line);
	}
}

import { formatQuantity } from "./line";
import type { Change } from "./log";
import { type Placement, takeBack } from "./placement";
import type { Sheet } from "./sheet";

/** What a read has left in the sheet, which is all that Undo needs. */
export interface Trace {
	what: string;
	placement: Placement | null;
	missId: number | null;
}

function droppingMiss({ missId }: Trace): Change[] {
	return missId === null ? [] : [{ kind: "dropMiss", id: missId }];
}

/** The reads since the screen opened, and the writes that put each into the sheet or take it out. */
export class History {
	private readonly traces: Trace[] = [];

	constructor(private readonly sheet: Sheet) {}

	get isEmpty(): boolean {
		return this.traces.length === 0;
	}

	add(trace: Trace): void {
		this.traces.push(trace);
	}

	/** In one write, moves the read to this placement from its last one or from "not counted". */
	async count(trace: Trace, placement: Placement): Promise<void> {
		const earlier = trace.placement;
		await this.sheet.commit([
			...(earlier && earlier.after.seq !== placement.after.seq ? [takeBack(earlier)] : []),
			{ kind: "line", line: placement.after },
			...droppingMiss(trace),
		]);
		trace.placement = placement;
		trace.missId = null;
	}

	listAsMiss(trace: Trace, why: string, waiting: boolean): Promise<void> {
		trace.missId ??= this.sheet.newMissId();
		return this.sheet.recordMiss({ id: trace.missId, what: trace.what, why, waiting });
	}

	/** Takes back the last read, unless its line has been changed by other means. */
	async undo(): Promise<{ isUndone: boolean; words: string }> {
		const trace = this.traces.at(-1)!;
		const { placement, what } = trace;
		const isUndone = !placement || this.sheet.line(placement.after.seq) === placement.after;
		if (isUndone)
			await this.sheet.commit([
				...(placement ? [takeBack(placement)] : []),
				...droppingMiss(trace),
			]);
		this.traces.pop();
		if (!isUndone)
			return { isUndone, words: `Not undone: the line of ${what} was changed in Summary` };
		const line = placement?.before;
		const left = line ? `. Its line is now ${formatQuantity(line.qty, line.unit)}` : "";
		return { isUndone, words: `Undone: ${what}${left}` };
	}
}

/** Reading a row, to find that it does not match, costs about as much as going through this many ranks. */
const RANKS_PER_ROW_READ = 500;
const MAX_PASSES = 255;

/** The ranks of a part that may still match. There are none before the first `keep`. */
export class Sieve {
	/** At most so many. */
	left = Infinity;
	private passes = 0;
	/** How many passes each rank has come through. */
	private marks: Uint8Array | undefined;

	constructor(private readonly size: number) {}

	/** Keeps the ranks that are in any of the lists, or all, if reading those that are left is cheaper. */
	keep(lists: ArrayLike<number>[]): void {
		const { passes } = this;
		const total = lists.reduce((sum, ranks) => sum + ranks.length, 0);
		if (total === 0) this.left = 0;
		if (total >= this.left * RANKS_PER_ROW_READ || passes === MAX_PASSES) return;
		const marks = (this.marks ??= new Uint8Array(this.size));
		const passed = ++this.passes;
		let left = 0;
		for (const ranks of lists) {
			if (passes === 0) {
				// The lists of a first letter are the longest of all, and here nothing needs checking.
				for (let at = ranks.length; at--;) marks[ranks[at]] = 1;
				left += ranks.length;
				continue;
			}
			for (let at = ranks.length - 1; at >= 0; at--) {
				const rank = ranks[at];
				if (marks[rank] !== passes) continue;
				marks[rank] = passed;
				left++;
			}
		}
		this.left = left;
	}

	/** Keeps the ranks whose entry in `bits` has any bit of the mask. */
	keepByBits(bits: Int32Array, mask: number): void {
		for (let rank = this.next(0); rank >= 0; rank = this.next(rank + 1)) {
			if (bits[rank] & mask) continue;
			this.marks![rank] = 0;
			this.left--;
		}
	}

	/** The first rank that is left from `from` on, or -1. */
	next(from: number): number {
		return this.marks && this.left > 0 ? this.marks.indexOf(this.passes, from) : -1;
	}
}

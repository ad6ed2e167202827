import type { Signal } from "@/core/capture/machine/state";

/** Each tune's length, and a rest that tells it from the next. */
const TURN_MS: Record<Signal, number> = { saved: 200, waiting: 450, problem: 750 };
/** So the last sound starts at most six seconds after its read. */
const MAX_QUEUED = 8;

interface Turn {
	signal: Signal;
	give(): void;
}

/** The oldest "saved" or, without one, the latest signal that repeats an earlier one. */
function mostDispensable(queue: Turn[]): number {
	const signals = queue.map(({ signal }) => signal);
	if (signals.includes("saved")) return signals.indexOf("saved");
	return signals.map((signal, at) => signals.indexOf(signal) < at).lastIndexOf(true);
}

/** Gives signals one after another, so that each refusal and each wait is heard to its end. */
export class SignalQueue {
	private readonly queue: Turn[] = [];
	private current: Signal | null = null;
	private timer: ReturnType<typeof setTimeout> | undefined;

	/** Whether nothing is under way that another sound or vibration must not cut short. */
	isFree(): boolean {
		return this.queue.length === 0 && (this.current === null || this.current === "saved");
	}

	add(signal: Signal, give: () => void): void {
		const isFree = this.isFree();
		this.queue.push({ signal, give });
		if (isFree) this.giveNext();
		else if (this.queue.length > MAX_QUEUED) this.queue.splice(mostDispensable(this.queue), 1);
	}

	private giveNext(): void {
		clearTimeout(this.timer);
		const turn = this.queue.shift();
		this.current = turn?.signal ?? null;
		if (!turn) return;
		this.timer = setTimeout(() => this.giveNext(), TURN_MS[turn.signal]);
		turn.give();
	}
}

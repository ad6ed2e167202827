import type { Resolution } from "@/core/capture/resolution";
import { IDENTIFIER } from "@/core/codes/rawRead";
import { TELLING_LENGTH, weighContent } from "./content";
import { type KeyRun, textOf } from "./key";
import { isKeypadNumber } from "./looseKeys";
import type { SpellingHabits } from "./spellingHabits";
import {
	type GapKind,
	gapsOf,
	kindOfGap,
	PAUSE_MS,
	type Speed,
	speedOf,
	stretchStart,
} from "./timing";

/*
 * Each way to split a run into typing and a scan has a cost, which is roughly how many powers of
 * ten less likely it is than a clean scan. The cheapest wins only by a margin that no single
 * coincidence, such as a stall at just that key, can make up. Otherwise the operator is asked.
 */
const MARGIN = 4;
const COST_WITHIN: Record<GapKind, number> = { even: 0, hiccup: 3, pause: 3, longPause: 7 };
const COST_BEFORE: Record<GapKind, number> = { even: 13, hiccup: 7, pause: 0, longPause: 0 };
const UNUSUAL_SPELLING = 2;
const PREFIX_BONUS = 7;
/** With no gap before it, or typed by hand, a code is looked for only among so many last keys. */
const MAX_UNMARKED_LENGTH = 64;
const MAX_READINGS = 3;

export interface Scan {
	text: string;
	resolution: Resolution;
}

/** The keys before `start` were typed, and the rest are the scan. */
export interface Reading {
	start: number;
	scan: Scan | null;
}

export interface JudgeContext {
	resolve(text: string): Promise<Resolution>;
	habits: SpellingHabits;
	scannerPrefix: string;
	/** A number in the hidden input has somewhere to go. */
	hasKeypad: boolean;
	now: number;
}

interface Start {
	start: number;
	lead: GapKind;
	isPrefixed: boolean;
	/** Of the timing alone. */
	cost: number;
}

/** The keys at which a scan may have started, the likeliest first. */
function startsOf({ keys, endAt }: KeyRun, prefix: string): Start[] {
	if (keys.length === 0) return [];
	const gaps = gapsOf(keys, endAt);
	const marker = prefix[0];
	const starts: Start[] = [];
	for (let start = keys.length - 1, within = 0; start >= 0; start--) {
		const { text, edit } = keys[start];
		const lead = start === 0 ? "longPause" : kindOfGap(gaps, start - 1);
		const opening =
			text === marker || text === "]" ? textOf(keys.slice(start, start + prefix.length + 3)) : "";
		const isPrefixed = (prefix !== "" && opening.startsWith(prefix)) || IDENTIFIER.test(opening);
		const length = keys.length - start;
		const isMarked = lead !== "even" || isPrefixed;
		const isWithinEdit = edit !== null && edit === keys[start - 1]?.edit;
		if (
			!isWithinEdit &&
			(isMarked || (length >= TELLING_LENGTH && length <= MAX_UNMARKED_LENGTH))
		) {
			const cost = within + COST_BEFORE[lead] - (isPrefixed ? PREFIX_BONUS : 0);
			starts.push({ start, lead, isPrefixed, cost });
		}
		within += COST_WITHIN[lead];
	}
	return starts.sort((a, b) => a.cost - b.cost);
}

function speedFrom({ keys, endAt }: KeyRun, start: number): Speed {
	const tail = keys.slice(start);
	const gaps = gapsOf(tail, endAt);
	// A soft keyboard puts a whole word in at once, and the person's Enter comes later.
	const isWord = tail.some(({ edit }, at) => edit !== null && edit === tail[at + 1]?.edit);
	return isWord && gaps[gaps.length - 1] >= PAUSE_MS ? "person" : speedOf(gaps);
}

/** What a run was. There is always one reading, and more, the likeliest first, only when it can't be told. */
export async function judgeRun(run: KeyRun, context: JudgeContext): Promise<Reading[]> {
	const { keys } = run;
	const { resolve, habits, scannerPrefix, hasKeypad, now } = context;
	const found: (Reading & { cost: number; mayBeTyped?: boolean })[] = [];
	let least = Infinity;
	for (const { start, lead, isPrefixed, cost: timing } of startsOf(run, scannerPrefix)) {
		if (timing >= least + MARGIN) break;
		const speed = speedFrom(run, start);
		if (speed === "person" && keys.length - start > MAX_UNMARKED_LENGTH) continue;
		const text = textOf(keys.slice(start));
		const resolution = await resolve(text);
		const name = keys[start].edit?.name ?? null;
		const mayBeKeypad = hasKeypad && isKeypadNumber(keys.slice(stretchStart(keys, start)));
		const weight = weighContent({
			text,
			resolution,
			name,
			speed,
			lead,
			isPrefixed,
			expectsPrefix: scannerPrefix !== "",
			mayBeKeypad,
			now,
		});
		if (!weight) continue;
		const cost = timing + weight.cost + (habits.isUsual(resolution) ? 0 : UNUSUAL_SPELLING);
		found.push({ start, scan: { text, resolution }, cost, mayBeTyped: weight.mayBeTyped });
		least = Math.min(least, cost);
	}
	const readings = found
		.filter(({ cost }) => cost < least + MARGIN)
		.sort((a, b) => a.cost - b.cost)
		.slice(0, MAX_READINGS);
	if (readings.every(({ mayBeTyped }) => mayBeTyped))
		return [{ start: keys.length, scan: null }, ...readings];
	if (readings.length === 1) habits.note(readings[0].scan!.resolution);
	return readings;
}

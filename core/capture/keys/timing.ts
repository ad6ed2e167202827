import type { Key } from "./key";

/** People keep up no shorter gaps between keys than this. */
const TYPIST_GAP_MS = 60;
/** Not even two fingers that fall together do this twice in a row. */
const ROLL_GAP_MS = 45;
/** So many gaps under a typist's are no chance, whatever their length. */
const TELLING_GAPS = 4;
/** The slowest scanners stay under this between keys, and nobody gets from typing to a scan as fast. */
export const PAUSE_MS = 250;
/** A Bluetooth scanner can stall in mid-code for a second, but not for this long. */
export const LONG_PAUSE_MS = 1500;
/** A busy phone delays a key by a frame or two. */
const LEAST_HICCUP_MS = 40;
/** The gaps of the shortest code that counts at any speed. */
const PACE_GAPS = 7;

/** Who can have made some keys: only a scanner, probably one, either, or only a person. */
export type Speed = "scanner" | "quick" | "either" | "person";

/** How a gap stands out from the keys after it. */
export type GapKind = "even" | "hiccup" | "pause" | "longPause";

export function gapsOf(keys: readonly Key[], endAt?: number): number[] {
	const gaps = keys.slice(1).map((key, before) => key.at - keys[before].at);
	if (endAt !== undefined) gaps.push(endAt - keys[keys.length - 1].at);
	return gaps;
}

/** One stall is allowed for, and any number between keys that are otherwise a scanner's. */
export function speedOf(gaps: readonly number[]): Speed {
	const quick = gaps.filter((gap) => gap < TYPIST_GAP_MS);
	const slowCount = gaps.length - quick.length;
	if (gaps.some((gap) => gap > LONG_PAUSE_MS)) return "person";
	if (quick.length >= TELLING_GAPS * Math.max(1, slowCount)) return "scanner";
	if (quick.length > 0 && slowCount <= 1) {
		const mean = quick.reduce((sum, gap) => sum + gap) / quick.length;
		return quick.length >= 2 && mean < ROLL_GAP_MS ? "scanner" : "quick";
	}
	return gaps.filter((gap) => gap >= PAUSE_MS).length <= 1 ? "either" : "person";
}

/** Measures a gap against the pace of the keys after it, which are the scan's if one starts there. */
export function kindOfGap(gaps: readonly number[], index: number): GapKind {
	const gap = gaps[index];
	if (gap <= LEAST_HICCUP_MS) return "even";
	if (gap > LONG_PAUSE_MS) return "longPause";
	const next = gaps.slice(index + 1, index + 1 + PACE_GAPS).sort((a, b) => a - b);
	const pace = next[(next.length - 1) >> 1];
	if (gap >= (pace < PAUSE_MS ? PAUSE_MS : 2 * pace)) return "pause";
	// A scanner's gaps vary by a factor of three.
	return gap > 3 * pace + LEAST_HICCUP_MS ? "hiccup" : "even";
}

/** Where the keys start that no long pause separates from the one at `index`. */
export function stretchStart(keys: readonly Key[], index: number): number {
	let start = index;
	while (start > 0 && keys[start].at - keys[start - 1].at <= LONG_PAUSE_MS) start--;
	return start;
}

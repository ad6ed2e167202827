import type { CaptureEvent } from "@/core/capture/machine/events";
import { isPlainText, namesCatalogueItem } from "@/core/capture/resolution";
import { hasValidCheckDigit } from "@/core/codes/gtin";
import { TELLING_LENGTH } from "./content";
import type { Reading, Scan } from "./judgeRun";
import { cardCauseOf, type Cause, type Key, type KeyRun, textOf } from "./key";
import { sortLooseKeys } from "./looseKeys";
import { PAUSE_MS, stretchStart } from "./timing";

/** What has to happen for a run of keys, in this order. */
export interface Settlement {
	/** These were not the operator's typing, or may not have been. */
	takenBack: readonly Key[];
	keypad: readonly Key[];
	unfinished: readonly Key[];
	/** With none of these, the Enter or Tab was a person's. */
	scan?: Scan;
	lot?: string;
	/** The code field holds a whole code, by whoever typed it. */
	isCodeEntered?: boolean;
	unclearBurst?: Extract<CaptureEvent, { kind: "unclearBurst" }>;
}

export interface Setting {
	/** The code field's text. */
	typedCode: string;
	/** Elsewhere a scan counts nothing, so the likeliest reading will do. */
	canAsk: boolean;
}

/** Typing that a press or another read has followed is over, and no part of a later scan. */
export function withoutSettledKeys(run: KeyRun, latestCauses: Set<Cause>): KeyRun {
	const { keys, endAt } = run;
	for (let at = keys.length - 1; at >= 0; at--) {
		const cause = cardCauseOf(keys[at]);
		const precedesPause = (keys[at + 1]?.at ?? endAt) - keys[at].at >= PAUSE_MS;
		if (cause && precedesPause && !latestCauses.has(cause))
			return { ...run, keys: keys.slice(at + 1) };
	}
	return run;
}

/** Plain text stays in a field that is not the card's, and is the lot where it took the place of nothing. */
function fillsField({ name, keys }: KeyRun, { start, scan }: Reading): boolean {
	if (!scan) return false;
	// A PIN may be an item's code too.
	if (name === "other") return scan.text.length < TELLING_LENGTH;
	if (!isPlainText(scan.resolution)) return false;
	if (name === "reference") return true;
	const { code } = scan.resolution;
	const isMisread = /^\d{12,}$/.test(code) && !hasValidCheckDigit(code);
	return name === "lot" && keys[start].startsField === true && !isMisread;
}

function settle(run: KeyRun, reading: Reading): Settlement {
	const { name, keys } = run;
	const { start, scan } = reading;
	const loose = sortLooseKeys(keys.slice(0, start));
	if (!scan || (name !== "lot" && fillsField(run, reading)))
		return { ...loose, takenBack: loose.unfinished };
	const outcome = fillsField(run, reading) ? { lot: scan.resolution.code } : { scan };
	return { ...loose, ...outcome, takenBack: [...loose.unfinished, ...keys.slice(start)] };
}

function namesSameItem(...scans: (Scan | null)[]): boolean {
	const [one, other] = scans.map(
		(scan) => scan && namesCatalogueItem(scan.resolution) && scan.resolution.matches[0].item.code,
	);
	return Boolean(one) && one === other;
}

function ask({ keys }: KeyRun, readings: Reading[]): Settlement {
	const from = stretchStart(keys, Math.min(...readings.map(({ start }) => start)));
	const loose = sortLooseKeys(keys.slice(0, from));
	const choices = readings.map(({ start, scan }) => {
		const head = keys.slice(from, start);
		const { unfinished } = sortLooseKeys(head);
		return {
			typed: head.filter((key) => !unfinished.includes(key) && (key.edit ?? key.text.trim())),
			scan,
		};
	});
	return {
		...loose,
		takenBack: [...loose.unfinished, ...keys.slice(from)],
		unclearBurst: { kind: "unclearBurst", readings: choices },
	};
}

export function settleRun(
	run: KeyRun,
	readings: Reading[],
	{ typedCode, canAsk }: Setting,
): Settlement {
	const { name, keys } = run;
	const isTypedCode =
		name === "code" &&
		readings.some(
			({ start, scan }) =>
				textOf(keys.slice(start)) === typedCode && scan?.resolution.kind !== "details",
		);
	if (isTypedCode)
		return { ...settle(run, { start: keys.length, scan: null }), isCodeEntered: true };
	// Typed or scanned, such a text is the field's.
	const [first, second] = readings;
	if (!first.scan && readings.length === 2 && fillsField(run, second)) return settle(run, second);
	// What stays behind in these two is no part of a line.
	const isMoot =
		(name === "code" || name === "search") &&
		readings.every(({ scan }) => namesSameItem(scan, first.scan));
	return canAsk && readings.length > 1 && !isMoot ? ask(run, readings) : settle(run, first);
}

import { parseExpiry } from "@/core/capture/fields/expiry";
import type { InputName } from "@/core/capture/inputs";
import { isPlainText, namesCatalogueItem, type Resolution } from "@/core/capture/resolution";
import type { GapKind, Speed } from "./timing";

/** A person's keys don't make a catalogue code of this length by chance. */
export const TELLING_LENGTH = 8;
/** They seldom make one of this length, while everyday quantities are shorter ones. */
const RARE_LENGTH = 4;
const DATE_YEARS_AHEAD = 15;

/** Some last keys of a run, taken as a scan. */
export interface Tail {
	text: string;
	resolution: Resolution;
	/** Where they were typed; null in the hidden input. */
	name: InputName | null;
	speed: Speed;
	/** The gap before them. */
	lead: GapKind;
	/** They start with the scanner prefix or a symbology identifier. */
	isPrefixed: boolean;
	/** The scanner is known to send one. */
	expectsPrefix: boolean;
	/** They are in the hidden input, and a keypad's number is what they would otherwise be. */
	mayBeKeypad: boolean;
	now: number;
}

/** How unlikely a scan is to hold this, on the scale of `judgeRun`. */
export interface Weight {
	cost: number;
	/** A person may just as well have typed it. */
	mayBeTyped?: boolean;
}

const COSTS = {
	code: 0,
	lessTelling: 2,
	shortCode: 3,
	number: 7,
	prefixedText: 8,
	text: 12,
	slowText: 20,
};

const isFast = (speed: Speed): boolean => speed === "scanner" || speed === "quick";
const followsPause = (lead: GapKind): boolean => lead === "pause" || lead === "longPause";

/** `20270117` is a valid EAN-8, and shops' own brands have such codes. */
function isComingDate({ text, name, now }: Tail): boolean {
	if ((name !== "lot" && name !== "expiry") || !/^\d{8}$/.test(text)) return false;
	return [false, true].some((monthFirst) => {
		const years = Number(parseExpiry(text, monthFirst)?.slice(0, 4)) - new Date(now).getFullYear();
		return years >= -1 && years <= DATE_YEARS_AHEAD;
	});
}

/** A long catalogue code, or GS1 data. */
function weighTelling(tail: Tail): Weight | null {
	const { resolution, name, speed, lead } = tail;
	const isDetails = resolution.kind === "details";
	const isLikely = resolution.kind === "item" && resolution.likely !== undefined;
	if (lead === "even" && (isDetails || isLikely || name === "code")) return null;
	const isDate = isComingDate(tail);
	// Whoever types a code into a search or the code field means it for that.
	const takesCodes = name === "search" || name === "reference" || name === "code";
	if (speed === "person" && (takesCodes || isDate)) return null;
	const looksTyped = isDate || (isLikely && name !== null) || (isDetails && name === "note");
	return {
		cost:
			isDetails || (namesCatalogueItem(resolution) && !isLikely) ? COSTS.code : COSTS.lessTelling,
		mayBeTyped: looksTyped && speed !== "scanner",
	};
}

function weighShortCode(tail: Tail): Weight | null {
	const { resolution, speed, lead, name, mayBeKeypad, expectsPrefix } = tail;
	if (speed === "scanner") return { cost: COSTS.shortCode };
	if (!followsPause(lead)) return null;
	if (name === null && !mayBeKeypad) return { cost: COSTS.shortCode };
	const mayBeSlowScan =
		speed === "either" && !expectsPrefix && resolution.code.length >= RARE_LENGTH;
	return speed === "quick" || mayBeSlowScan ? { cost: COSTS.shortCode, mayBeTyped: true } : null;
}

/** An unlisted GTIN, a misread, or malformed GS1 data. */
function weighNumber({ text, resolution, name, speed, lead }: Tail): Weight | null {
	const weight = { cost: COSTS.number };
	if (isFast(speed) || (name === null && lead === "longPause")) return weight;
	if (!followsPause(lead) || name === "code" || name === "reference" || text.startsWith("("))
		return null;
	if (resolution.kind === "refused") return speed === "either" ? weight : null;
	if (name === "lot" || name === "expiry")
		return speed === "either" && text.length > TELLING_LENGTH
			? { ...weight, mayBeTyped: name === "lot" }
			: null;
	if (lead === "longPause") return speed === "person" && name === "search" ? null : weight;
	return speed === "either" ? { ...weight, mayBeTyped: name === "note" } : null;
}

function weighText({ text, name, speed, lead, mayBeKeypad }: Tail): Weight | null {
	// Two fingers can fall together, but a scanner seldom sends so little.
	const isLongEnough = text.length >= (followsPause(lead) ? (name === null ? 2 : 3) : 5);
	if (speed === "scanner" && isLongEnough) return { cost: COSTS.text };
	if (!followsPause(lead)) return null;
	if (name === null && !mayBeKeypad) return lead === "longPause" ? { cost: COSTS.slowText } : null;
	if (speed === "quick" && text.length >= 3) return { cost: COSTS.text, mayBeTyped: true };
	const isLongNumber =
		speed === "either" && /^\d{15,}$/.test(text) && name !== "code" && name !== "reference";
	return isLongNumber ? { cost: COSTS.slowText, mayBeTyped: true } : null;
}

/** Null when these keys are no scan, for what they hold and how they came. */
export function weighContent(tail: Tail): Weight | null {
	const { text, resolution, speed, lead, isPrefixed } = tail;
	const isListed = namesCatalogueItem(resolution);
	const isGs1 = resolution.kind !== "refused" && resolution.gs1 !== undefined;
	if (isPrefixed && speed !== "person" && resolution.code !== "") {
		if (isListed || isGs1) return { cost: COSTS.code };
		const cost = isPlainText(resolution) ? COSTS.prefixedText : COSTS.number;
		return { cost, mayBeTyped: !followsPause(lead) && speed !== "scanner" };
	}
	if (isGs1 || (isListed && resolution.code.length >= TELLING_LENGTH)) return weighTelling(tail);
	if (lead === "even" || text.trim() === "") return null;
	if (isListed) return weighShortCode(tail);
	return isPlainText(resolution) ? weighText(tail) : weighNumber(tail);
}

import { divideRounded, ONE, type Thousandths } from "@/contract/decimal";
import { hasValidCheckDigit } from "@/core/codes/gtin";
import { GROUP_SEPARATOR, type RawRead } from "@/core/codes/rawRead";
import type { Day } from "@/core/days";
import { readGs1Date } from "./date";
import { splitDigitalLink } from "./digitalLink";
import { type Elements, splitBracketed, splitElementString } from "./elementString";
import { MalformedGs1Error } from "./identifiers";

export interface Gs1Label {
	gtin?: string;
	lot?: string;
	expiry?: Day;
	serial?: string;
	weight?: Thousandths;
	count?: Thousandths;
	/** A separator seems to be missing, so a field may hold the next one too. */
	runsOn: boolean;
	lostCount?: boolean;
}

/** A looser test than this would take thousands of plain codes for lots. */
function split({ text, symbology }: RawRead, now: number): Elements | null {
	if (/^https?:/i.test(text)) return splitDigitalLink(text);
	if (/^\(\d{2,4}\)/.test(text)) return splitBracketed(text);
	const isGs1 =
		symbology === "gs1" || text.includes(GROUP_SEPARATOR) || /^(0[12]\d{14}|00\d{18})/.test(text);
	return isGs1 ? splitElementString(text, now) : null;
}

/** The net weight's AIs, each with its unit in hundred-thousandths of a gram. */
const WEIGHT_UNITS = [
	["310", 100_000_000],
	["320", 45_359_237],
] as const;

function weightOf({ elements }: Elements): Thousandths | undefined {
	for (const [start, unit] of WEIGHT_UNITS) {
		const weight = elements.find(({ ai }) => ai.startsWith(start));
		if (weight) return divideRounded(Number(weight.value) * unit, 10 ** (5 + Number(weight.ai[3])));
	}
}

/** Null when the read is no GS1 data. Throws MalformedGs1Error when it is, but breaks the rules. */
export function readGs1Label(read: RawRead, now: number): Gs1Label | null {
	const parts = split(read, now);
	if (!parts) return null;
	const fields = new Map<string, string>();
	for (const { ai, value } of parts.elements) {
		if ((fields.get(ai) ?? value) !== value)
			throw new MalformedGs1Error(`field (${ai}) has two values`);
		if (/^0[0-2]$/.test(ai) && !hasValidCheckDigit(value)) {
			throw new MalformedGs1Error(`field (${ai}) has a wrong check digit`);
		}
		fields.set(ai, value);
	}
	const date = fields.get("17") ?? fields.get("15");
	const expiry = date === undefined ? undefined : readGs1Date(date, now);
	if (expiry === null) throw new MalformedGs1Error(`${date} is no date`);
	const count = fields.get("37") ?? fields.get("30");
	return {
		// 37 counts the contents that 02 names, not the carrier that 01 names.
		gtin: (fields.has("37") ? fields.get("02") : undefined) ?? fields.get("01") ?? fields.get("02"),
		lot: fields.get("10"),
		expiry,
		serial: fields.get("21"),
		weight: weightOf(parts),
		count: count === undefined ? undefined : Number(count) * ONE,
		runsOn: parts.runsOn ?? false,
		lostCount: parts.lostCount,
	};
}

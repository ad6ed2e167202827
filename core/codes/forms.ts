import { upcABeforeTwoDigits, withoutAddOn } from "./addOn";
import { readCode32 } from "./code32";
import { hasValidCheckDigit, isGtinShaped, toGtin14, withCheckDigit } from "./gtin";
import { eanOfIsbn10 } from "./isbn";
import { readPzn } from "./pzn";
import type { ScaleLabel } from "./scaleLabel";

/** Under what a catalogue may hold the item of a read. */
export interface Spellings {
	/** Each as a GTIN-14, which matches all of that number's forms. */
	gtins?: string[];
	/** These match only digit for digit. */
	codes?: string[];
}

/** What is known of a read for which nothing has been found as it stands. */
export interface Clues {
	/** Without the spaces or hyphens of a printed number. */
	text: string;
	gtins: string[];
	scale: ScaleLabel | null;
}

export interface Form {
	name: string;
	spellingsOf(clues: Clues): Spellings;
}

export interface LikelyForm extends Form {
	/** Why the item is offered. */
	reason: string;
	/** The read may be of any number of pieces. */
	isCase?: boolean;
	usesScale?: boolean;
}

/** With a wrong check digit, it is no more than a code that a catalogue may hold. */
function asGtin(number: string | null): Spellings {
	if (!number) return {};
	return hasValidCheckDigit(number) ? { gtins: [toGtin14(number)] } : { codes: [number] };
}

const withoutZeros = (number: string): string => number.replace(/^0+/, "");

/** Other ways to write an item's own number. A match counts at once. */
export const PROVED_FORMS: readonly Form[] = [
	{
		name: "printed",
		spellingsOf: ({ text }) => asGtin(isGtinShaped(text) && hasValidCheckDigit(text) ? text : null),
	},
	{ name: "addOn", spellingsOf: ({ text }) => asGtin(withoutAddOn(text)) },
	{ name: "isbn10", spellingsOf: ({ text }) => asGtin(eanOfIsbn10(text)) },
	{
		name: "pzn",
		spellingsOf({ text }) {
			const pzn = readPzn(text);
			return { codes: pzn ? [pzn, pzn.replace(/^0/, "")] : [] };
		},
	},
	{
		name: "code32",
		spellingsOf({ text }) {
			const aic = readCode32(text);
			return { codes: aic ? [aic, aic.replace(/^0/, ""), `A${aic}`] : [] };
		},
	},
];

/** Ways in which shops often keep a code, but which could also be chance. A match is offered. */
export const LIKELY_FORMS: readonly LikelyForm[] = [
	{
		name: "noCheckDigit",
		reason: "The catalogue has its code without the check digit",
		spellingsOf: ({ gtins }) => ({
			codes: gtins.flatMap((gtin) =>
				[0, 1, 2, 3, 4, 5, 6]
					.filter((zeros) => gtin.startsWith("0".repeat(zeros)))
					.map((zeros) => gtin.slice(zeros, -1)),
			),
		}),
	},
	{
		name: "scaleItemNumber",
		reason: "The catalogue has the label's item number without its prefix",
		usesScale: true,
		spellingsOf: ({ scale }) => ({
			codes: scale ? [scale.itemNumber, withoutZeros(scale.itemNumber)] : [],
		}),
	},
	{
		name: "shortAddOn",
		reason: "Two more digits follow its code, as on a magazine",
		spellingsOf: ({ text }) => asGtin(upcABeforeTwoDigits(text)),
	},
	{
		name: "case",
		reason: "Its code is built on that item's",
		isCase: true,
		spellingsOf: ({ gtins: [gtin = ""] }) =>
			asGtin(/^[1-8]/.test(gtin) ? withCheckDigit(gtin.slice(1, -1)) : null),
	},
];

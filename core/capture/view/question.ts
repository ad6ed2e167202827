import type { CaptureType } from "@/contract/settings";
import { truncate } from "@/contract/wording";
import { takesPrice } from "@/core/capture/captureTypes";
import { type FieldFault, isAmbiguous } from "@/core/capture/fields/draft";
import { formatField } from "@/core/capture/fields/fields";
import { formatTyped, NOTHING_TYPED } from "@/core/capture/fields/typed";
import type { HoldReason } from "@/core/capture/machine/assess";
import type { Answer } from "@/core/capture/machine/events";
import {
	type CaptureState,
	isEditor,
	type UnclearBurst,
	type WaitingRead,
} from "@/core/capture/machine/state";
import { nameOnCard } from "@/core/capture/machine/turn";
import type { Match } from "@/core/capture/match";

export interface Choice {
	label: string;
	detail?: string;
	answer: Answer;
}

/** What the card can't settle without the operator. */
export interface Question {
	text: string;
	/** What to do about it, where no choice says so. */
	wayOut: string | null;
	choices: Choice[];
	/** Where more items share the code than the card can offer. */
	allMatches?: readonly Match[];
}

const MAX_ITEM_CHOICES = 8;

function wayOut({ needs }: HoldReason, type: CaptureType): string | null {
	const number = takesPrice(type) ? "the price" : type.fields.qty && "the quantity";
	const ways: Partial<Record<HoldReason["needs"], string>> = {
		quantity: "Type the quantity.",
		saveLine: "Save line counts it anyway.",
		numberOrSaveLine: number
			? `Type ${number} or press Save line to count it.`
			: "Save line counts it.",
		anotherRead: "Only catalogue items count here.",
		retry: "Save line tries again.",
	};
	return ways[needs] ?? null;
}

const aheadChoices = (yes: string, no: string): Choice[] => [
	{ label: yes, answer: { kind: "ahead", isForCard: true } },
	{ label: no, answer: { kind: "ahead", isForCard: false } },
];

const offerChoice = (label: string, isItem: boolean): Choice => ({
	label,
	answer: { kind: "offer", isItem },
});

function aboutHolds({ holds, read }: WaitingRead, type: CaptureType): Question {
	const [first] = holds;
	if (first.needs === "choice") {
		const [text, { matches }] = [`${first.why}. Choose one.`, read.resolution];
		if (matches.length > MAX_ITEM_CHOICES)
			return { text, wayOut: null, choices: [], allMatches: matches };
		const choices = matches.map(({ item }): Choice => ({
			label: item.description || item.code,
			detail: item.code,
			answer: { kind: "item", code: item.code },
		}));
		return { text, wayOut: null, choices };
	}
	// One Save line or Yes answers them all, so all are said.
	const text = holds.map(({ why }) => (/[.?]$/.test(why) ? why : `${why}.`)).join(" ");
	const asksOwner = first.needs !== "anotherRead" && holds.some(({ needs }) => needs === "owner");
	if (asksOwner) return { text, wayOut: null, choices: aheadChoices("Yes", "No") };
	if (first.needs === "yes")
		return { text, wayOut: null, choices: [offerChoice("Yes", true), offerChoice("No", false)] };
	const isCase = first.needs === "quantity" && read.resolution.likely?.isCase;
	if (isCase) return { text, wayOut: null, choices: [offerChoice("Not this item", false)] };
	return { text, wayOut: wayOut(first, type), choices: [] };
}

function aboutScan({ entryId, owner, readings }: UnclearBurst): Question {
	const choices = readings.map(({ typedWords, scanWords }, choice): Choice => ({
		label: typedWords[0].toUpperCase() + typedWords.slice(1),
		detail: `and ${scanWords}`,
		answer: { kind: "reading", entryId, choice },
	}));
	return {
		text: `Was it typed for ${truncate(owner, 30)}, or scanned? Choose one.`,
		wayOut: null,
		choices,
	};
}

function aboutAmbiguity(
	{ name, why, readings = [], asCode, split }: FieldFault,
	{ card }: CaptureState,
): Question {
	const choices = readings.map((value): Choice => ({
		label: asCode ? "Quantity" : formatField(value),
		answer: { kind: "value", name, value },
	}));
	if (asCode && !isEditor(card))
		choices.push({ label: "Code", answer: { kind: "quantityIsCode" } });
	if (split) {
		const two = card.kind === "next" ? split[1] : split.join(", then ");
		choices.push(
			{ label: two, answer: { kind: "pause", isTwoNumbers: true } },
			{ label: split.join(""), answer: { kind: "pause", isTwoNumbers: false } },
		);
	}
	return { text: why, wayOut: null, choices };
}

export function questionOf(
	state: CaptureState,
	faults: readonly FieldFault[],
	type: CaptureType,
): Question | null {
	const { card, next } = state;
	if (state.unclearBurst) return aboutScan(state.unclearBurst);
	const ambiguity = faults.find(isAmbiguous);
	const holds = card.kind === "waiting" ? card.holds : [];
	if (ambiguity && holds[0]?.needs !== "choice") return aboutAmbiguity(ambiguity, state);
	if (card.kind === "waiting" && holds.length > 0) return aboutHolds(card, type);
	if (card.kind !== "line" || isEditor(card) || next === NOTHING_TYPED || next.labelled)
		return null;
	const use = next.texts.qty ? "as the total of" : "for";
	const text = `Use ${formatTyped(next, type.id)} ${use} ${nameOnCard(card)}?`;
	return { text, wayOut: null, choices: aheadChoices("Yes", "No, clear it") };
}

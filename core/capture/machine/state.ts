import type { Item } from "@/contract/item";
import type { CaptureType } from "@/contract/settings";
import type { Draft, Verdict } from "@/core/capture/fields/draft";
import { retyped, type Typed } from "@/core/capture/fields/typed";
import type { CardInput } from "@/core/capture/inputs";
import type { Cause } from "@/core/capture/keys/key";
import type { Match } from "@/core/capture/match";
import type { ItemResolution } from "@/core/capture/resolution";
import type { ReadingRules } from "@/core/capture/resolve";
import type { RawRead } from "@/core/codes/rawRead";
import type { Change } from "@/core/sessions/change";
import type { Line } from "@/core/sessions/line";
import type { Assessment, HoldReason } from "./assess";
import type { BurstCandidate } from "./events";
import type { Placement } from "./placement";

/** The three sounds, each with its vibration. */
export type Signal = "saved" | "waiting" | "problem";

export interface CaptureRules extends ReadingRules {
	type: CaptureType;
	monthFirst: boolean;
	/** Why nothing may be captured just now. */
	blocked: string | null;
}

export interface Read {
	raw: RawRead;
	resolution: ItemResolution;
	/** Null for an unknown item, and until one of several is chosen. */
	match: Match | null;
	at: number;
	/** What was typed or labelled before it. */
	ahead: Typed;
	assessment: Assessment;
	/** "number": a number that was typed for it has been accepted. "saveLine": all of it has. */
	confirmedBy: "number" | "saveLine" | null;
}

interface ItemCard {
	/** Tells an answer to this card's question from one to an earlier card's. */
	id: number;
	draft: Draft;
	/** The draft, as it was last stored. */
	verdict: Verdict;
	/** Its entry on the list, while something of it is in no line. */
	entryId: number | null;
}

export interface WaitingRead extends ItemCard {
	kind: "waiting";
	read: Read;
	holds: readonly HoldReason[];
	/** The seq that it had, if it was counted for a while. */
	ownSeq: number | null;
}

export interface CountedRead extends ItemCard {
	kind: "counted";
	read: Read;
	placement: Placement;
	ownSeq: number | null;
}

/** A whole line, brought back. In Summary's editor ("edit") only Save line stores it. */
export interface RecalledLine extends ItemCard {
	kind: "line";
	purpose: "recall" | "recount" | "edit";
	/** As it was when it came back. */
	line: Line;
	item: Item | null;
}

export type ReadCard = WaitingRead | CountedRead;
export type Card = { kind: "next" } | ReadCard | RecalledLine;

export interface Typing {
	/** The input that has the focus. */
	tapped: CardInput | null;
	/** Where the pad types when no input has the focus, if not in the usual one. */
	pinned: CardInput | null;
	/** The input of the present run of keys, which is one step for Undo. */
	run: CardInput | null;
	/** The last key came from a hardware keypad, with no field tapped. */
	isKeypad: boolean;
	lastKeyAt: number;
	pauseAt: number | null;
	/** Inputs that hold text from before something else happened. The pad starts them anew. */
	stale: readonly CardInput[];
	/** The last read was refused, so what is typed now may be meant for it. */
	followsRefusal: boolean;
	/** Until "idle", more keys may follow, so faults are not shown yet. */
	phase: "unstored" | "stored" | "idle";
}

/** One step, and how to take it back. */
export interface UndoEntry {
	before: CaptureState;
	inverse: readonly Change[];
	/** False when the step only continues the operator's last action. */
	startsAction: boolean;
	/** What Undo calls that action. */
	label: string;
	/** The action was one on the lists, such as a dismissal, and not on the card. */
	isReview: boolean;
	/** For a step that a scanner's keys may have caused. */
	cause: Cause | "idle" | null;
}

/** Keys that could be split into typing and a scan in more than one way. */
export interface UnclearBurst {
	entryId: number;
	/** Whose fields were being typed into. */
	owner: string;
	readings: readonly (BurstCandidate & { typedWords: string; scanWords: string })[];
}

export interface CaptureState {
	card: Card;
	/** It stands on "Next item" until the operator does anything else. */
	unclearBurst: UnclearBurst | null;
	/** What is typed while the card says "Next item". It is only set aside while a line is back. */
	next: Typed;
	typing: Typing;
	problem: string | null;
	remark: string | null;
	cardCount: number;
	lastStep: UndoEntry | null;
}

export const NEXT_ITEM: Card = { kind: "next" };
export const CARD_INPUTS: readonly CardInput[] = ["qty", "lot", "expiry", "note", "code"];

export const NOT_TYPING: Typing = {
	tapped: null,
	pinned: null,
	run: null,
	isKeypad: false,
	lastKeyAt: 0,
	pauseAt: null,
	stale: CARD_INPUTS,
	followsRefusal: false,
	phase: "idle",
};

export function openingState(storedNext: Typed): CaptureState {
	return {
		card: NEXT_ITEM,
		unclearBurst: null,
		next: retyped(storedNext, { needsConfirming: true }),
		typing: NOT_TYPING,
		problem: null,
		remark: null,
		cardCount: 0,
		lastStep: null,
	};
}

export function isEditor(card: Card): card is RecalledLine & { purpose: "edit" } {
	return card.kind === "line" && card.purpose === "edit";
}

export const idOf = (card: Card): number => (card.kind === "next" ? 0 : card.id);

/** The entry of what the operator is still deciding on. */
export const openEntryId = ({ card, unclearBurst }: CaptureState): number | null =>
	card.kind === "next" ? (unclearBurst?.entryId ?? null) : card.entryId;

/** All that the card shows is in a line. */
export function isWhole(card: Card): boolean {
	return (card.kind === "counted" || card.kind === "line") && card.verdict.faults.length === 0;
}

export function pinnedAt(name: CardInput | null): Typing {
	return { ...NOT_TYPING, pinned: name };
}

import type { CaptureType } from "@/contract/settings";
import { truncate } from "@/contract/wording";
import { isAmbiguous, settleDraft, splitOf } from "@/core/capture/fields/draft";
import {
	type FieldTexts,
	fieldWord,
	formatField,
	isNumberField,
} from "@/core/capture/fields/fields";
import { endsInTimes } from "@/core/capture/fields/quantity";
import { retyped, typedFields } from "@/core/capture/fields/typed";
import type { CardInput } from "@/core/capture/inputs";
import { withPlainDigits } from "@/core/digits";
import { clearCard } from "./clearCard";
import { verdictOf } from "./nextItem";
import { type CaptureState, isEditor, NOT_TYPING } from "./state";
import { storeCard } from "./storeCard";
import { nameOnCard, type Turn } from "./turn";

/** Longer than anyone hunts for a key, and shorter than the step to the next item. */
const LONG_PAUSE_MS = 1500;

export function textIn({ card, next }: CaptureState, name: CardInput, { id }: CaptureType): string {
	if (name === "code") return card.kind === "next" ? next.code : "";
	if (card.kind === "next") return next.texts[name] ?? "";
	return (
		card.draft.texts[name] ?? (isNumberField(name, id) ? "" : formatField(card.draft.values[name]))
	);
}

export function setTexts(turn: Turn, texts: FieldTexts): void {
	const { card, next } = turn;
	if (card.kind !== "next") {
		turn.card = { ...card, draft: { ...card.draft, texts: { ...card.draft.texts, ...texts } } };
		return;
	}
	const isAllNew = typedFields(next).every((name) => name in texts);
	const namesNoItem = next.code === "" && !endsInTimes(texts.qty ?? next.texts.qty ?? "");
	turn.next = retyped(next, {
		texts,
		labelled: texts.qty ? null : next.labelled,
		needsConfirming:
			(next.needsConfirming && !isAllNew) || (turn.typing.followsRefusal && namesNoItem),
	});
}

function pauseIn(turn: Turn, before: string, text: string, at: number): number | null {
	const { pauseAt, lastKeyAt, run } = turn.typing;
	if (!text.startsWith(before))
		return pauseAt !== null && before.startsWith(text) && text.length > pauseAt ? pauseAt : null;
	const isBetweenDigits = /^\d\d$/.test(
		withPlainDigits(text.slice(before.length - 1, before.length + 1)),
	);
	return isBetweenDigits && (run !== "qty" || at - lastKeyAt > LONG_PAUSE_MS)
		? before.length
		: pauseAt;
}

function describeTyping(turn: Turn, name: CardInput, text: string): string {
	const shown = truncate(text, 40) || "erased";
	if (name === "code") return `code ${shown}`;
	if (name === "qty" && endsInTimes(text)) return `${shown} for the next item`;
	const word =
		name === "qty" && turn.card.kind === "line"
			? "total"
			: fieldWord(name, turn.session.rules.type.id);
	return `${word} ${shown} for ${nameOnCard(turn.card)}`;
}

/** Gives an input a new text. Nothing is stored yet, since a scanner's keys look just the same. */
export function applyEdit(
	turn: Turn,
	name: CardInput,
	text: string,
	at: number,
	before: string,
): void {
	if (name === "code" && turn.card.kind !== "next") {
		const { tapped } = turn.typing;
		clearCard(turn);
		turn.typing = { ...turn.typing, tapped };
	}
	const { typing } = turn;
	const pauseAt = name === "qty" ? pauseIn(turn, before, text, at) : typing.pauseAt;
	if (name === "code") turn.next = retyped(turn.next, { code: text });
	else setTexts(turn, { [name]: text });
	const isNewRun = typing.run !== name || (pauseAt !== null && pauseAt !== typing.pauseAt);
	if (!isEditor(turn.card))
		turn.record = {
			startsAction: isNewRun,
			label: describeTyping(turn, name, text),
			isReview: false,
		};
	const stale = typing.stale.filter((other) => other !== name);
	turn.typing = {
		...typing,
		run: name,
		isKeypad: false,
		lastKeyAt: at,
		pauseAt,
		stale,
		phase: "unstored",
	};
	turn.remark = null;
}

/** A read that typing has just counted is heard as saved. */
export function storeTyping(turn: Turn): void {
	const wasWaiting = turn.card.kind === "waiting";
	storeCard(turn);
	if (wasWaiting && turn.card.kind === "counted") turn.signals.push("saved");
	if (turn.session.failure && turn.card.kind !== "next") turn.reportProblem(null);
}

export function goIdle(turn: Turn): void {
	if (turn.typing.phase === "idle") return void (turn.record = null);
	if (turn.typing.phase === "unstored") storeTyping(turn);
	turn.typing = { ...turn.typing, phase: "idle" };
	if (verdictOf(turn, turn.session).faults.some(isAmbiguous)) turn.signals.push("waiting");
	turn.record = { cause: "idle" };
}

/** Ends the typing. What is in a line by now is what later typing falls back to. */
export function settleCard(turn: Turn): void {
	const { card, typing } = turn;
	const isSplit = splitOf(verdictOf(turn, turn.session)) !== undefined;
	turn.typing = isSplit ? { ...NOT_TYPING, pauseAt: typing.pauseAt } : NOT_TYPING;
	if (card.kind === "next" || card.kind === "waiting" || isEditor(card)) return;
	const draft = settleDraft(card.draft, card.verdict);
	turn.card =
		card.kind === "counted"
			? { ...card, draft, read: { ...card.read, confirmedBy: "saveLine" } }
			: { ...card, draft };
}

import { splitOf } from "@/core/capture/fields/draft";
import {
	type FieldName,
	type FieldValue,
	fieldWord,
	formatField,
	isNumberField,
} from "@/core/capture/fields/fields";
import {
	formatTyped,
	NOTHING_TYPED,
	retyped,
	textsForItem,
	type Typed,
} from "@/core/capture/fields/typed";
import { clearCard } from "./clearCard";
import type { Answer } from "./events";
import { identify } from "./identify";
import { holdForNext, verdictOf } from "./nextItem";
import { beginRead, refuseRead, signalCard } from "./reads";
import { confirmRead } from "./saveLine";
import { CARD_INPUTS, isEditor, NEXT_ITEM, pinnedAt, type WaitingRead } from "./state";
import { storeCard } from "./storeCard";
import { nameOnCard, type Turn } from "./turn";
import { setTexts, settleCard } from "./typing";

function chooseItem(turn: Turn, { read, draft, entryId }: WaitingRead, code: string): void {
	const match = read.resolution.matches.find(({ item }) => item.code === code)!;
	identify(turn, { ...read, match, ahead: retyped(read.ahead, { texts: draft.texts }) }, entryId);
	turn.startAction(`choosing ${nameOnCard(turn.card)}`);
}

function acceptValue(turn: Turn, name: FieldName, value: FieldValue): void {
	const { card } = turn;
	if (card.kind === "next") return;
	const { id } = turn.session.rules.type;
	const texts = { ...card.draft.texts, [name]: formatField(value) };
	const draft = { values: { ...card.draft.values, [name]: value }, texts };
	if (card.kind === "line") {
		turn.card = { ...card, draft };
		if (isEditor(card)) return;
	} else {
		const confirmedBy = card.read.confirmedBy ?? (isNumberField(name, id) ? "number" : null);
		turn.card = { ...card, draft, read: { ...card.read, confirmedBy } };
	}
	turn.startAction(`${fieldWord(name, id)} ${formatField(value)} for ${nameOnCard(card)}`);
}

function readQuantityAsCode(turn: Turn): void {
	const { card } = turn;
	const asCode = card.kind !== "next" && card.verdict.faults.find((fault) => fault.asCode)?.asCode;
	if (!asCode) return;
	setTexts(turn, { qty: "" });
	storeCard(turn);
	clearCard(turn);
	beginRead(turn, { text: asCode.code, source: "manual" }, asCode, NOTHING_TYPED);
	turn.startAction(nameOnCard(turn.card));
}

/** Two numbers are the card's and the next item's. With no item on the card, the later one stands. */
function answerPause(turn: Turn, isTwoNumbers: boolean): void {
	const { card, typing } = turn;
	const split = splitOf(verdictOf(turn, turn.session));
	if (!split) return;
	turn.typing = { ...typing, pauseAt: null };
	if (isTwoNumbers) setTexts(turn, { qty: split[card.kind === "next" ? 1 : 0] });
	storeCard(turn);
	if (isEditor(card)) return;
	if (isTwoNumbers && card.kind !== "next") {
		clearCard(turn);
		holdForNext(turn, { texts: { qty: split[1] } });
	}
	// A number may yet follow the ×.
	turn.typing = { ...pinnedAt("qty"), stale: CARD_INPUTS.filter((name) => name !== "qty") };
	turn.startAction(split.join(isTwoNumbers ? " and " : ""));
}

function answerAhead(turn: Turn, isForCard: boolean): void {
	const { card } = turn;
	const typed = card.kind === "waiting" ? card.read.ahead : turn.takeNext();
	const words = formatTyped(typed, turn.session.rules.type.id);
	turn.startAction(isForCard ? `${words} for ${nameOnCard(card)}` : `clearing ${words}`);
	if (card.kind === "waiting") {
		if (isForCard) confirmRead(turn);
		else identify(turn, { ...card.read, ahead: NOTHING_TYPED }, card.entryId);
	} else if (isForCard) setTexts(turn, textsForItem(typed));
}

/** The read is then what it would have been had nothing been offered. */
function declineOffer(turn: Turn, { read, draft, entryId }: WaitingRead): void {
	const { otherwise } = read.resolution.likely!;
	const ahead = retyped(read.ahead, { texts: draft.texts });
	const label = `saying no to ${nameOnCard(turn.card)}`;
	if (otherwise.kind === "item") beginRead(turn, read.raw, otherwise, ahead, entryId);
	else {
		turn.lines.putEntry(entryId!, null);
		turn.card = NEXT_ITEM;
		holdForNext(turn, ahead);
		refuseRead(turn, read.raw, otherwise.why);
	}
	turn.startAction(label);
}

export function answer(turn: Turn, given: Answer): void {
	storeCard(turn);
	const { card } = turn;
	switch (given.kind) {
		case "quantityIsCode":
			return readQuantityAsCode(turn);
		case "pause":
			return answerPause(turn, given.isTwoNumbers);
		case "offer":
			if (card.kind !== "waiting") return;
			if (!given.isItem) return declineOffer(turn, card);
			confirmRead(turn);
			turn.startAction(`counting ${nameOnCard(card)}`);
			break;
		case "item":
			if (card.kind === "waiting") chooseItem(turn, card, given.code);
			break;
		case "value":
			acceptValue(turn, given.name, given.value);
			break;
		case "ahead":
			answerAhead(turn, given.isForCard);
			break;
		case "fill":
			fillFields(turn, given.texts);
	}
	finishAnswer(turn);
}

export function fillFields(turn: Turn, texts: Typed["texts"]): void {
	setTexts(turn, texts);
	const words = formatTyped(retyped(NOTHING_TYPED, { texts }), turn.session.rules.type.id);
	if (!isEditor(turn.card)) turn.startAction(`${words} for ${nameOnCard(turn.card)}`);
}

export function finishAnswer(turn: Turn): void {
	storeCard(turn);
	settleCard(turn);
	// The editor has stored nothing yet, and an emptied "Next item" has nothing to say.
	if (!isEditor(turn.card) && (turn.card.kind !== "next" || turn.next !== NOTHING_TYPED))
		signalCard(turn);
}

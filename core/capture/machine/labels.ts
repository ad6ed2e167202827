import { textsOf } from "@/core/capture/fields/draft";
import { FIELD_NAMES, type FieldName, formatField } from "@/core/capture/fields/fields";
import { formatTyped, NOTHING_TYPED, retyped, type Typed } from "@/core/capture/fields/typed";
import type { Gs1Label } from "@/core/codes/gs1/label";
import type { RawRead } from "@/core/codes/rawRead";
import { assess } from "./assess";
import { clearCard } from "./clearCard";
import { amountOn, labelledValues, withAmount } from "./identify";
import { holdForNext } from "./nextItem";
import { refuseRead, signalCard } from "./reads";
import type { Card, Read, ReadCard } from "./state";
import { storeCard } from "./storeCard";
import { nameOnCard, type Turn } from "./turn";

function textOnCard({ draft }: Exclude<Card, { kind: "next" }>, name: FieldName): string {
	return (draft.texts[name] ?? formatField(draft.values[name])).trim();
}

/** The read with a second label's amount; null if it has a quantity, or that is not one in its unit. */
function withLabelledAmount(turn: Turn, card: ReadCard, label: Typed): Read | null {
	const { read } = card;
	if (textOnCard(card, "qty") !== "" || read.assessment.labelledQty !== null) return null;
	const resolution = withAmount(read.resolution, label.labelled);
	const { unit, labelledQty, pack } = assess(
		resolution,
		read.match,
		turn.session.rules.type,
		turn.lines,
	);
	if (labelledQty === null) return null;
	const holds = read.assessment.holds.filter(({ needs }) => needs !== "quantity");
	const assessment = { ...read.assessment, unit, labelledQty, pack, holds };
	return { ...read, ahead: { ...read.ahead, labelled: label.labelled }, assessment };
}

/** The card with the label's values, if it has room for them and they tell it something new. */
function filledCard(turn: Turn, label: Typed): Card | null {
	const { card } = turn;
	if (card.kind === "next" || card.verdict.times !== null) return null;
	const names = FIELD_NAMES.filter((name) => name in label.texts);
	const empty = names.filter((name) => textOnCard(card, name) === "");
	if (
		names.some((name) => !empty.includes(name) && card.verdict.values[name] !== label.texts[name])
	)
		return null;
	const values = {
		...card.draft.values,
		...Object.fromEntries(empty.map((name) => [name, label.texts[name]])),
	};
	const texts = Object.entries(card.draft.texts).filter(
		([name]) => !empty.some((filled) => filled === name),
	);
	const draft = { values, texts: Object.fromEntries(texts) };
	if (!label.labelled) return empty.length > 0 ? { ...card, draft } : null;
	if (card.kind === "line") return null;
	const read = withLabelledAmount(turn, card, label);
	return read && { ...card, draft, read };
}

/** A label that names no item fills the card where that is empty, and otherwise is the next item's. */
export function readLabel(turn: Turn, raw: RawRead, gs1: Gs1Label): void {
	const { type } = turn.session.rules;
	const label = retyped(NOTHING_TYPED, {
		texts: textsOf(labelledValues(gs1, type)),
		labelled: amountOn(gs1),
	});
	if (gs1.runsOn) return refuseRead(turn, raw, "The label's fields seem to have run together");
	if (label === NOTHING_TYPED) return refuseRead(turn, raw, "The label names no item");
	storeCard(turn);
	const filled = filledCard(turn, label);
	if (filled) {
		turn.card = filled;
		storeCard(turn);
	} else {
		clearCard(turn);
		holdForNext(turn, { texts: label.texts, ...(label.labelled && { labelled: label.labelled }) });
	}
	turn.startAction(`${formatTyped(label, type.id)} for ${nameOnCard(turn.card)}`);
	signalCard(turn);
}

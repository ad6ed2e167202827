import { ONE } from "@/contract/decimal";
import { CAPTURE_TYPE_NAMES, type CaptureType } from "@/contract/settings";
import { noteIsPrice } from "@/core/capture/captureTypes";
import { isAmbiguous, textsOf } from "@/core/capture/fields/draft";
import {
	FIELD_NAMES,
	type FieldName,
	type FieldTexts,
	formatField,
} from "@/core/capture/fields/fields";
import { formatTyped, NOTHING_TYPED } from "@/core/capture/fields/typed";
import type { CardInput } from "@/core/capture/inputs";
import { verdictOf } from "@/core/capture/machine/nextItem";
import { padTarget } from "@/core/capture/machine/pad";
import {
	type CaptureState,
	type Card,
	idOf,
	isEditor,
	openEntryId,
} from "@/core/capture/machine/state";
import { nameOnCard, type SessionContext } from "@/core/capture/machine/turn";
import { textIn } from "@/core/capture/machine/typing";
import type { Line } from "@/core/sessions/line";
import type { EntryCounts } from "@/core/sessions/listEntry";
import { type ItemView, itemViewOf, seqOnCard } from "./card";
import { type Prompt, promptOf } from "./prompt";
import { type Question, questionOf } from "./question";

const LATEST_LINES = 8;

export interface CaptureView {
	type: CaptureType;
	typeName: string;
	cardId: number;
	cardKind: Card["kind"] | "editor";
	/** Whose the fields are: an item's name, or "Next item". */
	title: string;
	/** Null on "Next item". */
	itemView: ItemView | null;
	/** What "Next item" holds. */
	typedAhead: string | null;
	prompt: Prompt | null;
	question: Question | null;
	errors: FieldTexts;
	problem: string | null;
	remark: string | null;
	fields: readonly FieldName[];
	texts: Record<CardInput, string>;
	/** The numbers that the empty number fields stand for. */
	hints: FieldTexts;
	padTarget: CardInput;
	/** Some typing is not in storage yet. */
	isUnstored: boolean;
	/** What Undo would take back. */
	undo: { label: string; isReview: boolean } | null;
	/** The last one read comes first. The card's own is left out. */
	latest: Line[];
	lineCount: number;
	/** Without the card's own entry. */
	entryCounts: EntryCounts;
}

/** The type's fields, and any other that the card needs. */
function fieldsOf({ card }: CaptureState, { id, fields }: CaptureType): FieldName[] {
	const isNeeded = (name: FieldName): boolean => {
		if (card.kind === "next") return false;
		if (card.kind === "line")
			return name === "qty" ? card.line.qty !== ONE : card.line[name] !== null;
		return name === "qty" && card.read.assessment.holds.some(({ needs }) => needs === "quantity");
	};
	const order = noteIsPrice(id) ? (["note", "qty", "lot", "expiry"] as const) : FIELD_NAMES;
	return order.filter((name) => fields[name] || isNeeded(name));
}

function hintsOf(
	{ card }: CaptureState,
	itemView: ItemView | null,
	{ id }: CaptureType,
): FieldTexts {
	if (card.kind === "next") return { qty: "1" };
	if (isEditor(card)) return {};
	const { qty, note } = card.draft.values;
	const isAsked = card.kind === "waiting" && card.holds.some(({ needs }) => needs === "quantity");
	const labelled = card.kind === "line" ? null : card.read.assessment.labelledQty;
	const price = noteIsPrice(id) && (note ?? itemView?.line?.note);
	return { qty: isAsked ? "" : formatField(qty ?? labelled ?? ONE), ...(price && { note: price }) };
}

function latestLines({ card }: CaptureState, { lines }: SessionContext): Line[] {
	const own = seqOnCard(card);
	return lines.index
		.latest(LATEST_LINES + 1)
		.filter(({ seq }) => seq !== own)
		.slice(0, LATEST_LINES);
}

function entryCountsOf(state: CaptureState, { lines }: SessionContext): EntryCounts {
	const ownId = openEntryId(state);
	const own = ownId === null ? null : lines.entry(ownId);
	const counts = { ...lines.entryCounts };
	if (own) counts[own.kind]--;
	return counts;
}

/** All that the screen shows, from the state and the stored lines alone. */
export function viewOf(state: CaptureState, session: SessionContext): CaptureView {
	const { card, next, typing, lastStep } = state;
	const { type } = session.rules;
	const verdict = verdictOf(state, session);
	// Half a date is no mistake yet.
	const faults = typing.phase === "idle" ? verdict.faults : [];
	const itemView = card.kind === "next" ? null : itemViewOf(card, type, session.lines);
	const text = (name: CardInput): string => textIn(state, name, type);
	return {
		type,
		typeName: CAPTURE_TYPE_NAMES[type.id],
		cardId: idOf(card),
		cardKind: isEditor(card) ? "editor" : card.kind,
		title: card.kind === "next" ? "Next item" : nameOnCard(card),
		itemView,
		typedAhead: next === NOTHING_TYPED ? null : formatTyped(next, type.id),
		prompt: promptOf(state, verdict, session),
		question: questionOf(state, faults, type),
		errors: Object.fromEntries(
			faults.filter((fault) => !isAmbiguous(fault)).map(({ name, why }) => [name, why]),
		),
		problem: state.problem,
		remark: state.remark,
		fields: fieldsOf(state, type),
		texts: {
			qty: text("qty"),
			lot: text("lot"),
			expiry: text("expiry"),
			note: text("note"),
			code: text("code"),
		},
		hints: hintsOf(state, itemView, type),
		padTarget: padTarget(state, type),
		isUnstored: isEditor(card)
			? FIELD_NAMES.some((name) => text(name) !== textsOf(card.line)[name])
			: typing.phase === "unstored",
		undo: lastStep && { label: lastStep.label, isReview: lastStep.isReview },
		latest: latestLines(state, session),
		lineCount: session.lines.lineCount,
		entryCounts: entryCountsOf(state, session),
	};
}

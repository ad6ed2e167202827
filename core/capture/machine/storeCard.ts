import { formatCount } from "@/contract/wording";
import {
	hasTypedValue,
	judgeDraft,
	NO_TEXTS,
	untouched,
	type Verdict,
} from "@/core/capture/fields/draft";
import { FIELD_NAMES, type FieldName, isNumberField } from "@/core/capture/fields/fields";
import { typedFields } from "@/core/capture/fields/typed";
import type { HoldReason } from "./assess";
import { listCard } from "./listing";
import { joinsLine, MAX_LINES, place, takeBack } from "./placement";
import { type CountedRead, isEditor, type ReadCard, type RecalledLine } from "./state";
import { draftRules, type Turn } from "./turn";

const FULL_SESSION = `A session holds ${formatCount(MAX_LINES)} lines. Send it and start a new one`;

function isAnswered(
	{ needs }: HoldReason,
	{ read, draft }: ReadCard,
	verdict: Verdict,
	turn: Turn,
): boolean {
	const isTyped = (name: FieldName): boolean => hasTypedValue(name, draft, verdict);
	if (needs === "quantity") return verdict.values.qty !== null;
	if (needs === "choice" || needs === "anotherRead") return false;
	if (read.confirmedBy === "saveLine") return true;
	if (needs === "owner") return typedFields(read.ahead).every(isTyped);
	if (needs !== "numberOrSaveLine") return false;
	const { id } = turn.session.rules.type;
	return (
		read.confirmedBy === "number" ||
		FIELD_NAMES.some((name) => isNumberField(name, id) && isTyped(name))
	);
}

function openHolds(turn: Turn, card: ReadCard, verdict: Verdict): HoldReason[] {
	const holds = card.read.assessment.holds.filter((hold) => !isAnswered(hold, card, verdict, turn));
	if (holds.length > 0 || card.kind === "counted") return holds;
	const { failure, rules, lines } = turn.session;
	const isFull =
		lines.lineCount >= MAX_LINES && !joinsLine(turn.lines, card.read, verdict.values, rules.type);
	const why = failure ?? rules.blocked ?? (isFull ? FULL_SESSION : null);
	return why ? [{ why, needs: "retry" }] : holds;
}

function storeRead(turn: Turn, card: ReadCard, verdict: Verdict): ReadCard {
	const { lines } = turn;
	const { id, read, draft, entryId, ownSeq } = card;
	const holds = openHolds(turn, card, verdict);
	// A faulty field falls back to the read as it was, but a read that never counted has nothing to fall back to.
	const counts = holds.length === 0 && (card.kind === "counted" || verdict.faults.length === 0);
	if (card.kind === "counted") takeBack(lines, card.placement);
	const placement = counts
		? place(lines, read, verdict.values, turn.session.rules.type, ownSeq)
		: null;
	const { serialKey, acceptance } = read.assessment;
	if (acceptance && placement) lines.put({ kind: "accepted", key: acceptance, value: true });
	if (serialKey && (placement || card.kind === "counted"))
		lines.put({ kind: "serial", key: serialKey, value: placement && placement.after.seq });
	if (!placement) return { kind: "waiting", id, read, draft, verdict, entryId, ownSeq, holds };
	const seq = placement.before ? ownSeq : placement.after.seq;
	return { kind: "counted", id, read, draft, verdict, entryId, ownSeq: seq, placement };
}

function storeLine(turn: Turn, card: RecalledLine, verdict: Verdict): RecalledLine {
	const { line } = card;
	turn.lines.putLine(line.seq, { ...line, ...verdict.values, qty: verdict.values.qty! });
	return { ...card, verdict };
}

/** The line stays as it is stored, and each field that would have changed it has the failure as its fault. */
function keepStored<Stored extends CountedRead | RecalledLine>(
	card: Stored,
	verdict: Verdict,
	why: string,
): Stored {
	const { values } = card.verdict;
	const refused = FIELD_NAMES.filter(
		(name) =>
			values[name] !== verdict.values[name] && !verdict.faults.some((fault) => fault.name === name),
	);
	const faults = [...verdict.faults, ...refused.map((name) => ({ name, why }))];
	return { ...card, verdict: { ...verdict, values, faults } };
}

export function storeUnstoredKeys(turn: Turn): void {
	if (turn.typing.phase === "unstored") storeCard(turn);
}

/** Makes the session hold what the card shows: in a line as far as that is sure, and else on the list. */
export function storeCard(turn: Turn, isConfirmed = false): void {
	const { card, typing, session } = turn;
	if (typing.phase === "unstored") turn.typing = { ...typing, phase: "stored" };
	if (card.kind === "next") return;
	const { draft } = card;
	const verdict =
		draft.texts === NO_TEXTS
			? untouched(draft.values)
			: judgeDraft(draft, draftRules(turn, session));
	const awaitsSave = isEditor(card);
	if (awaitsSave && !(isConfirmed && verdict.faults.length === 0 && verdict.times === null))
		turn.card = { ...card, verdict: { ...verdict, values: card.verdict.values } };
	else if (session.failure && card.kind !== "waiting")
		turn.card = keepStored(card, verdict, session.failure);
	else
		turn.card =
			card.kind === "line" ? storeLine(turn, card, verdict) : storeRead(turn, card, verdict);
	if (!awaitsSave) listCard(turn);
}

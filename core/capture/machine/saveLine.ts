import { FIELD_NAMES } from "@/core/capture/fields/fields";
import { NOTHING_TYPED } from "@/core/capture/fields/typed";
import { clearCard } from "./clearCard";
import { cancelEdit } from "./history";
import { markNextUnconfirmed, verdictOf } from "./nextItem";
import { signalCard } from "./reads";
import { isEditor, isWhole, type RecalledLine } from "./state";
import { storeCard } from "./storeCard";
import { nameOnCard, type Turn } from "./turn";
import { settleCard } from "./typing";

export function confirmRead(turn: Turn): void {
	const { card } = turn;
	if (card.kind !== "waiting" || card.holds[0]?.needs === "choice") return;
	turn.card = { ...card, read: { ...card.read, confirmedBy: "saveLine" } };
}

function saveWithoutItem(turn: Turn): void {
	clearCard(turn);
	if (turn.next === NOTHING_TYPED) {
		turn.remark = turn.lines.stored.lineCount > 0 ? "Nothing new to save." : "Scan an item first.";
		return;
	}
	markNextUnconfirmed(turn);
	turn.reportProblem(null);
}

function isUnchanged({ line, verdict }: RecalledLine): boolean {
	return (
		verdict.faults.length === 0 && FIELD_NAMES.every((name) => verdict.values[name] === line[name])
	);
}

export function saveLine(turn: Turn): void {
	if (turn.card.kind === "next") return saveWithoutItem(turn);
	const wasWaiting = turn.card.kind === "waiting";
	const name = nameOnCard(turn.card);
	confirmRead(turn);
	storeCard(turn, true);
	const { card } = turn as Turn;
	if (wasWaiting && card.kind === "counted") turn.startAction(`counting ${name}`);
	if (card.kind !== "next" && card.verdict.times !== null) {
		turn.typing = { ...turn.typing, phase: "idle" };
		return turn.reportProblem(null);
	}
	if (isEditor(card) && isUnchanged(card)) return cancelEdit(turn);
	// A read that still waits after Save line must not get the gentle sound.
	signalCard(turn, card.kind === "waiting" && card.holds.length > 0);
	if (isWhole(card)) clearCard(turn);
}

/** Enter in a field. In Capture, the card stays. */
export function enter(turn: Turn): void {
	if (isEditor(turn.card)) return saveLine(turn);
	storeCard(turn);
	settleCard(turn);
	if (turn.card.kind !== "next" || verdictOf(turn, turn.session).faults.length > 0)
		signalCard(turn);
}

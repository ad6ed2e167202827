import { retyped } from "@/core/capture/fields/typed";
import { answer, fillFields, finishAnswer } from "./answers";
import { clearCard } from "./clearCard";
import { dismiss, putBack } from "./entries";
import type { CaptureEvent, ReadEvent } from "./events";
import { cancelEdit, takeBack, undo } from "./history";
import { readLabel } from "./labels";
import { leaveBehind } from "./listing";
import { doubtNext, storeNext } from "./nextItem";
import { moveFocus, pressKey } from "./pad";
import { beginRead, refuseRead, takeAhead } from "./reads";
import { deleteLine, recallLine } from "./recall";
import { enter, saveLine } from "./saveLine";
import { type CaptureState, entryIdOf, idOf, isWhole } from "./state";
import { nameOnCard, type Outcome, type SessionContext, Turn } from "./turn";
import { applyEdit, goIdle, textIn } from "./typing";

/** These leave the last action's messages on screen. */
const QUIET = new Set<CaptureEvent["kind"]>(["edit", "padKey", "focus", "idle", "leave"]);
/** These mean nothing unless they are stored. The others end on the list if storage refuses them. */
const ALL_OR_NOTHING = new Set<CaptureEvent["kind"]>(["undo", "takeBack", "delete", "dismiss"]);

function read(turn: Turn, { raw, resolution, submittedBy }: ReadEvent): void {
	const { blocked } = turn.session.rules;
	const justTypedCode = submittedBy !== undefined && turn.typing.run === "code";
	if (submittedBy) turn.next = retyped(turn.next, { code: "" });
	if (blocked) refuseRead(turn, raw, blocked);
	else if (resolution.kind === "refused") refuseRead(turn, raw, resolution.why);
	else if (resolution.kind === "details") readLabel(turn, raw, resolution.gs1);
	else {
		clearCard(turn);
		beginRead(turn, raw, resolution, takeAhead(turn, resolution));
		turn.startAction(nameOnCard(turn.card));
	}
	// Typing a code and submitting it are one action.
	if (justTypedCode) turn.record = { ...turn.record, startsAction: false };
	if (submittedBy !== "saveLine") return;
	if (isWhole(turn.card)) clearCard(turn);
	else if (resolution.kind === "refused") doubtNext(turn);
}

function reportLeftByKill(turn: Turn): void {
	const ownId = entryIdOf(turn.card);
	for (const entry of turn.lines.stored.entries()) {
		if (entry.isOnCard && entry.id !== ownId) leaveBehind(turn, entry);
	}
}

function handle(turn: Turn, event: CaptureEvent): void {
	switch (event.kind) {
		case "read":
			return read(turn, event);
		case "scannedLot":
			fillFields(turn, { lot: event.lot });
			return finishAnswer(turn);
		case "edit": {
			const { name, text } = event.edit;
			applyEdit(turn, name, text, event.at, textIn(turn, name, turn.session.rules.type));
			return void (turn.record = { ...turn.record, cause: event.edit });
		}
		case "takeBack":
			return takeBack(turn, event.edits);
		case "padKey":
			return pressKey(turn, event.key, event.at);
		case "focus":
			return moveFocus(turn, event.name);
		case "idle":
			return goIdle(turn);
		case "enter":
			return enter(turn);
		case "saveLine":
			return saveLine(turn);
		case "answer":
			if (event.cardId === idOf(turn.card)) answer(turn, event.answer);
			return;
		case "recall":
			return recallLine(turn, event.seq, event.purpose, event.item);
		case "cancelEdit":
			return cancelEdit(turn);
		case "delete":
			return deleteLine(turn, event.seq);
		case "dismiss":
			return dismiss(turn, event.ids);
		case "putBack":
			return putBack(turn, event.id, event.resolution, event.item);
		case "undo":
			return undo(turn);
		case "open":
			return reportLeftByKill(turn);
		case "close":
			turn.typing = { ...turn.typing, run: null };
			return void (turn.lastStep = null);
		case "leave":
			cancelEdit(turn);
			clearCard(turn);
			return doubtNext(turn);
	}
}

/** The whole of capture's rules. It reads the session, and changes nothing itself. */
export function step(state: CaptureState, event: CaptureEvent, session: SessionContext): Outcome {
	const turn = new Turn(state, session);
	const isQuiet = QUIET.has(event.kind) || (event.kind === "read" && event.followsTakeBack);
	if (!isQuiet) turn.problem = turn.remark = null;
	if (session.failure && ALL_OR_NOTHING.has(event.kind)) turn.reportProblem(session.failure);
	else {
		handle(turn, event);
		if (turn.typing.phase !== "unstored") storeNext(turn);
	}
	return turn.finish();
}

import { answer, fillFields, finishAnswer } from "./answers";
import { applyRead } from "./applyRead";
import { clearCard } from "./clearCard";
import { dismiss, putBack } from "./entries";
import type { CaptureEvent } from "./events";
import { cancelEdit, takeBack, undo } from "./history";
import { leaveBehind } from "./listing";
import { markNextUnconfirmed, storeNext } from "./nextItem";
import { moveFocus, pressKey, pressKeypadKey } from "./pad";
import { deleteLine, recallLine } from "./recall";
import { enter, saveLine } from "./saveLine";
import { abandonBurst, chooseBurstCandidate, askAboutBurst } from "./unclearBurst";
import { type CaptureState, idOf, openEntryId } from "./state";
import { type Outcome, type SessionContext, Turn } from "./turn";
import { applyEdit, goIdle, textIn } from "./typing";

/** These leave the last action's messages on screen. */
const QUIET = new Set<CaptureEvent["kind"]>([
	"edit",
	"padKey",
	"keypadKey",
	"focus",
	"idle",
	"leave",
]);
/** These mean nothing unless they are stored. The others end on the list if storage refuses them. */
const ALL_OR_NOTHING = new Set<CaptureEvent["kind"]>(["undo", "takeBack", "delete", "dismiss"]);

const KEEPS_BURST = new Set<CaptureEvent["kind"]>(["focus", "idle", "undo", "answer"]);

function reportLeftByKill(turn: Turn): void {
	const ownId = openEntryId(turn);
	for (const entry of turn.lines.stored.entries()) {
		if (entry.isOnCard && entry.id !== ownId) leaveBehind(turn, entry);
	}
}

function handle(turn: Turn, event: CaptureEvent): void {
	switch (event.kind) {
		case "read":
			return applyRead(turn, event);
		case "scannedLot":
			fillFields(turn, { lot: event.lot });
			return finishAnswer(turn);
		case "edit": {
			const { name, text } = event.edit;
			applyEdit(turn, name, text, event.at, textIn(turn, name, turn.session.rules.type));
			return void (turn.record = { ...turn.record, cause: event.edit });
		}
		case "takeBack":
			return takeBack(turn, event.causes);
		case "unclearBurst":
			return askAboutBurst(turn, event.readings);
		case "keypadKey":
			pressKeypadKey(turn, event.key);
			return void (turn.record = { ...turn.record, cause: event.key });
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
			if (event.answer.kind === "reading")
				chooseBurstCandidate(turn, event.answer.entryId, event.answer.choice);
			else if (event.cardId === idOf(turn.card)) answer(turn, event.answer);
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
			return markNextUnconfirmed(turn);
	}
}

/** The whole of capture's rules. It reads the session, and changes nothing itself. */
export function step(state: CaptureState, event: CaptureEvent, session: SessionContext): Outcome {
	const turn = new Turn(state, session);
	const isQuiet = QUIET.has(event.kind) || (event.kind === "read" && event.keepsMessages);
	if (!isQuiet) turn.problem = turn.remark = null;
	const goesBack =
		ALL_OR_NOTHING.has(event.kind) || (event.kind === "answer" && state.unclearBurst);
	if (session.failure && goesBack) turn.reportProblem(session.failure);
	else {
		if (!KEEPS_BURST.has(event.kind)) abandonBurst(turn);
		handle(turn, event);
		if (turn.typing.phase !== "unstored") storeNext(turn);
	}
	return turn.finish();
}

import type { Edit } from "@/core/capture/inputs";
import { isEditor, type UndoEntry } from "./state";
import { storeUnstoredKeys } from "./storeCard";
import type { Turn } from "./turn";
import { settleCard } from "./typing";

function popAction(turn: Turn): void {
	while (!turn.popStep().startsAction);
	// Keys that the action found unstored, and stored in passing, stay the operator's.
	storeUnstoredKeys(turn);
	settleCard(turn);
}

export function undo(turn: Turn): void {
	const label = turn.lastStep?.label;
	if (label) popAction(turn);
	turn.remark = label ? `Undone: ${label}` : "Nothing to undo.";
}

/** The editor's opening and all that was typed in it are one action, which has stored nothing. */
export function cancelEdit(turn: Turn): void {
	if (isEditor(turn.card)) popAction(turn);
}

/** Returns to the state before a scanner's first key. */
export function takeBack(turn: Turn, edits: readonly Edit[]): void {
	const { tapped } = turn.typing;
	const left = new Set(edits);
	const isTheirs = ({ cause }: UndoEntry): boolean =>
		cause === "idle" || (cause !== null && left.has(cause));
	while (left.size > 0 && turn.lastStep && isTheirs(turn.lastStep))
		left.delete(turn.popStep().cause as Edit);
	turn.typing = { ...turn.typing, tapped };
	if (left.size > 0) turn.reportProblem("A scan ran into what you typed. Check the last line.");
}

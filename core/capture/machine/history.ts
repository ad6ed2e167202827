import type { Cause } from "@/core/capture/keys/key";
import { type CaptureState, isEditor, type UndoEntry } from "./state";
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

/** The keys of the latest steps, as far back as nothing else has happened. */
export function latestCauses({ lastStep }: CaptureState): Set<Cause> {
	const causes = new Set<Cause>();
	for (let step = lastStep; step?.cause; step = step.before.lastStep)
		if (step.cause !== "idle") causes.add(step.cause);
	return causes;
}

/** Returns to the state before a scanner's first key. */
export function takeBack(turn: Turn, causes: readonly Cause[]): void {
	const { tapped } = turn.typing;
	const left = new Set(causes);
	const isTheirs = ({ cause }: UndoEntry): boolean =>
		cause === "idle" || (cause !== null && left.has(cause));
	while (left.size > 0 && turn.lastStep && isTheirs(turn.lastStep))
		left.delete(turn.popStep().cause as Cause);
	turn.typing = { ...turn.typing, tapped };
	if (left.size > 0) turn.reportProblem("A scan ran into what you typed. Check the last line.");
}

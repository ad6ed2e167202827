import { retyped } from "@/core/capture/fields/typed";
import { clearCard } from "./clearCard";
import type { ReadEvent } from "./events";
import { readLabel } from "./labels";
import { markNextUnconfirmed } from "./nextItem";
import { beginRead, refuseRead, takeAhead } from "./reads";
import { isWhole } from "./state";
import { nameOnCard, type Turn } from "./turn";

export function applyRead(turn: Turn, { raw, resolution, submittedBy }: ReadEvent): void {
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
	else if (resolution.kind === "refused") markNextUnconfirmed(turn);
}

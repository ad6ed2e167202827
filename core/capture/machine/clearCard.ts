import { FIELD_NAMES } from "@/core/capture/fields/fields";
import { NOTHING_TYPED, retyped } from "@/core/capture/fields/typed";
import { leaveBehind } from "./listing";
import { carriedFrom, holdForNext, verdictOf } from "./nextItem";
import { NEXT_ITEM, NOT_TYPING, type RecalledLine } from "./state";
import { storeUnstoredKeys } from "./storeCard";
import type { Turn } from "./turn";

/** "The expiry was not applied" stops being true once the line has been given one. */
function dropMendedEntries({ lines }: Turn, { line, verdict }: RecalledLine): void {
	for (const entry of lines.stored.entries()) {
		if (entry.kind !== "unapplied" || entry.seq !== line.seq || entry.isOnCard) continue;
		const names = FIELD_NAMES.filter((name) => name in entry.typed.texts);
		if (names.every((name) => verdict.values[name] !== line[name])) lines.putEntry(entry.id, null);
	}
}

/** Turns the card to "Next item". What was typed is stored first, and what can't be is left on the list. */
export function clearCard(turn: Turn): void {
	storeUnstoredKeys(turn);
	const { card } = turn;
	if (card.kind !== "next") {
		if (card.kind === "line") dropMendedEntries(turn, card);
		if (card.entryId !== null) leaveBehind(turn, turn.lines.entry(card.entryId)!);
		const carried = carriedFrom(card.verdict);
		if (carried) holdForNext(turn, carried);
	} else if (turn.next !== NOTHING_TYPED) {
		turn.next = retyped(turn.next, carriedFrom(verdictOf(turn, turn.session)) ?? {});
	}
	turn.card = NEXT_ITEM;
	turn.typing = NOT_TYPING;
}

import { isAmbiguous } from "@/core/capture/fields/draft";
import { NOTHING_TYPED, retyped, type Typed } from "@/core/capture/fields/typed";
import type { ItemResolution } from "@/core/capture/resolution";
import { MAX_READ_LENGTH, type RawRead } from "@/core/codes/rawRead";
import { clearCard } from "./clearCard";
import { identify } from "./identify";
import { listUncounted } from "./listing";
import { abandonNext, verdictOf } from "./nextItem";
import { NOT_TYPING, pinnedAt } from "./state";
import { storeCard } from "./storeCard";
import type { Turn } from "./turn";

/** Sounds how the card stands, and points the pad at a field that needs mending. */
export function signalCard(turn: Turn, isProblem = false): void {
	const { card } = turn;
	const { faults } = verdictOf(turn, turn.session);
	const holds = card.kind === "waiting" ? card.holds : [];
	const needsQuantity = holds.some(({ needs }) => needs === "quantity");
	const mending = faults[0]?.name ?? (needsQuantity ? "qty" : null);
	if (mending) turn.typing = { ...pinnedAt(mending), pauseAt: turn.typing.pauseAt };
	if (isProblem || !faults.every(isAmbiguous) || holds[0]?.needs === "retry")
		turn.reportProblem(null);
	else
		turn.signals.push(
			card.kind === "next" || faults.length + holds.length > 0 ? "waiting" : "saved",
		);
}

export function beginRead(
	turn: Turn,
	raw: RawRead,
	found: ItemResolution,
	ahead: Typed,
	entryId: number | null = null,
): void {
	// An offer that was turned down, in favour of an unknown item, is not made again.
	const otherwise = found.likely?.otherwise;
	const resolution =
		otherwise?.kind === "item" && turn.lines.countsAsUnknown(otherwise.code) ? otherwise : found;
	const match = resolution.matches.length === 1 ? resolution.matches[0] : null;
	turn.typing = NOT_TYPING;
	identify(turn, { raw, resolution, match, at: turn.session.now, ahead }, entryId);
	storeCard(turn);
	signalCard(turn);
}

/** What waited for this read. A code that was typed and left is another item's, unless this read goes on from it. */
export function takeAhead(turn: Turn, { code }: ItemResolution): Typed {
	const typedCode = turn.next.code.trim().toLowerCase();
	if (typedCode !== "" && !code.toLowerCase().startsWith(typedCode)) abandonNext(turn);
	const ahead = turn.takeNext();
	return ahead === NOTHING_TYPED ? ahead : retyped(ahead, { code: "" });
}

/** What was typed ahead stays for the next read, which is most often this item again. */
export function refuseRead(turn: Turn, raw: RawRead, why: string): void {
	clearCard(turn);
	const typed = turn.next.code === "" ? turn.next : NOTHING_TYPED;
	// Enough of an overlong read to be refused again, and no more: it goes into storage.
	const title = listUncounted(
		turn,
		{ ...raw, text: raw.text.slice(0, MAX_READ_LENGTH + 1) },
		why,
		typed,
	);
	turn.typing = { ...NOT_TYPING, followsRefusal: turn.next === NOTHING_TYPED };
	turn.reportProblem(`${why} (${title})`);
	turn.startAction(title);
}

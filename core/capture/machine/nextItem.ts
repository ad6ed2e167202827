import { judgeDraft, splitOf, type Verdict } from "@/core/capture/fields/draft";
import { NO_VALUES } from "@/core/capture/fields/fields";
import { NOTHING_TYPED, retyped, type Typed, typedFields } from "@/core/capture/fields/typed";
import { listUncounted } from "./listing";
import { type CaptureState, isEditor } from "./state";
import { draftRules, type SessionContext, type Turn } from "./turn";

/** For "Next item", it has only the faults that no item could explain. */
export function verdictOf(state: CaptureState, session: SessionContext): Verdict {
	if (state.card.kind !== "next") return state.card.verdict;
	return judgeDraft({ values: NO_VALUES, texts: state.next.texts }, draftRules(state, session));
}

/** The part of a card's quantity that is for the next read. After a pause, that is only a guess. */
export function carriedFrom(verdict: Verdict): Partial<Typed> | null {
	if (verdict.times !== null) return { texts: { qty: verdict.times } };
	const split = splitOf(verdict);
	return split ? { texts: { qty: split[1] }, needsConfirming: true } : null;
}

/** Adds to what waits for the next item. What that pushes out is listed, since it reached no item. */
export function holdForNext(turn: Turn, change: Partial<Typed>): void {
	const { next } = turn;
	const added = retyped(NOTHING_TYPED, change);
	const clashes = typedFields(added).some(
		(name) =>
			typedFields(next).includes(name) &&
			JSON.stringify([next.texts[name], name === "qty" && next.labelled]) !==
				JSON.stringify([added.texts[name], name === "qty" && added.labelled]),
	);
	if (clashes) abandonNext(turn);
	turn.next = retyped(turn.next, {
		...change,
		needsConfirming: turn.next.needsConfirming || added.needsConfirming,
	});
}

export function abandonNext(turn: Turn): void {
	const typed = turn.takeNext();
	const hasCode = typed.code.trim() !== "";
	const title = hasCode
		? listUncounted(turn, { text: typed.code, source: "manual" }, "Typed, but not saved", {
				...typed,
				code: "",
			})
		: listUncounted(turn, null, "No item was read for it", typed);
	turn.reportProblem(`Not counted: ${title}`);
}

export function markNextUnconfirmed(turn: Turn): void {
	if (turn.next !== NOTHING_TYPED) turn.next = { ...turn.next, needsConfirming: true };
}

/** Stores what waits for the next item, so that neither a kill nor Send can pass it by. */
export function storeNext(turn: Turn): void {
	const { card, lines } = turn;
	const carried = card.kind === "next" || isEditor(card) ? null : carriedFrom(card.verdict);
	const next = carried ? retyped(turn.next, carried) : turn.next;
	if (next !== lines.stored.nextItem || next !== NOTHING_TYPED)
		lines.put({ kind: "nextItem", key: 0, value: next === NOTHING_TYPED ? null : next });
}

import { truncate } from "@/contract/wording";
import { splitOf, textsOf } from "@/core/capture/fields/draft";
import { type FieldTexts, fieldWord } from "@/core/capture/fields/fields";
import { formatTyped, NOTHING_TYPED, retyped, type Typed } from "@/core/capture/fields/typed";
import type { RawRead } from "@/core/codes/rawRead";
import type { Line } from "@/core/sessions/line";
import type { ListEntry } from "@/core/sessions/listEntry";
import { contributedQty } from "./placement";
import { type CountedRead, isWhole, type RecalledLine, type WaitingRead } from "./state";
import type { Turn } from "./turn";

function titleOf({ code, description }: Pick<Line, "code" | "description">): string {
	return description ? `${truncate(description, 80)} (${truncate(code, 60)})` : truncate(code, 60);
}

function uncountedEntry(id: number, { read, draft, verdict, holds }: WaitingRead): ListEntry {
	// A number before × is the next read's.
	const { qty, ...others } = draft.texts;
	const ownQty = verdict.times ? null : (splitOf(verdict)?.[0] ?? qty);
	const own: FieldTexts = ownQty ? { qty: ownQty, ...others } : others;
	const typed = retyped(NOTHING_TYPED, {
		texts: { ...textsOf(draft.values), ...own },
		labelled: read.ahead.labelled,
		needsConfirming: holds.some(({ needs }) => needs === "owner"),
	});
	return {
		kind: "uncounted",
		id,
		title: titleOf({ code: read.resolution.code, description: read.match?.item.description ?? "" }),
		why: (holds[0] ?? verdict.faults[0]).why,
		typed,
		read: read.raw,
		isOnCard: true,
	};
}

function unappliedEntry(turn: Turn, id: number, card: CountedRead | RecalledLine): ListEntry {
	const { faults, values } = card.verdict;
	const line = card.kind === "line" ? card.line : card.placement.after;
	const words = faults.map(({ name }) => fieldWord(name, turn.session.rules.type.id));
	const texts = faults.map(({ name, split }) => [name, split?.[0] ?? card.draft.texts[name]]);
	return {
		kind: "unapplied",
		id,
		title: titleOf(line),
		why: `The ${words.join(" and ")} ${words.length > 1 ? "were" : "was"} not applied. ${faults[0].why}`,
		typed: retyped(NOTHING_TYPED, { texts: Object.fromEntries(texts) }),
		read: card.kind === "line" ? null : card.read.raw,
		isOnCard: true,
		seq: line.seq,
		contribution: card.kind === "line" ? null : { qty: contributedQty(card.read, values), values },
	};
}

/** Keeps the card's entry on the list for as long as something of the card is in no line. */
export function listCard(turn: Turn): void {
	const { card, lines } = turn;
	if (card.kind === "next") return;
	if (!isWhole(card)) {
		const id = card.entryId ?? lines.newEntryId();
		const entry =
			card.kind === "waiting" ? uncountedEntry(id, card) : unappliedEntry(turn, id, card);
		lines.putEntry(id, entry);
		turn.card = { ...card, entryId: id };
	} else if (card.entryId !== null) {
		lines.putEntry(card.entryId, null);
		turn.card = { ...card, entryId: null };
	}
}

/** The operator has moved on, and has to hear that this was left behind. */
export function leaveBehind(turn: Turn, entry: ListEntry): void {
	turn.lines.putEntry(entry.id, { ...entry, isOnCard: false });
	turn.reportProblem(
		entry.kind === "uncounted" ? `Not counted: ${entry.title}` : `${entry.title}: ${entry.why}`,
	);
}

/** Lists what never got as far as an item on the card, and gives its title. */
export function listUncounted(turn: Turn, read: RawRead | null, why: string, typed: Typed): string {
	const id = turn.lines.newEntryId();
	const title = read ? truncate(read.text, 60) : formatTyped(typed, turn.session.rules.type.id);
	turn.lines.putEntry(id, { kind: "uncounted", id, title, why, typed, read, isOnCard: false });
	return title;
}

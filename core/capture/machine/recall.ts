import type { Item } from "@/contract/item";
import { NO_TEXTS, textsOf, untouched } from "@/core/capture/fields/draft";
import type { FieldTexts } from "@/core/capture/fields/fields";
import { nameOf } from "@/core/sessions/line";
import { clearCard } from "./clearCard";
import { cancelEdit } from "./history";
import { abandonNext, markNextUnconfirmed } from "./nextItem";
import type { RecalledLine } from "./state";
import { storeUnstoredKeys } from "./storeCard";
import type { Turn } from "./turn";

const UNDO_WORDS = { recall: "bringing back", recount: "the recount of", edit: "the change to" };

/** Something else takes the card. A typed code can't wait unseen, since it would claim what is typed next. */
export function setNextAside(turn: Turn): void {
	if (turn.next.code !== "") abandonNext(turn);
	markNextUnconfirmed(turn);
}

export function showLine(
	turn: Turn,
	{ line, purpose, item }: Pick<RecalledLine, "line" | "purpose" | "item">,
	texts: FieldTexts | null,
	entryId: number | null,
): void {
	const values = { qty: line.qty, lot: line.lot, expiry: line.expiry, note: line.note };
	const draft = { values, texts: texts ?? (purpose === "edit" ? textsOf(values) : NO_TEXTS) };
	const verdict = untouched(values);
	turn.card = { kind: "line", id: ++turn.cardCount, purpose, line, item, draft, verdict, entryId };
}

export function recallLine(
	turn: Turn,
	seq: number,
	purpose: RecalledLine["purpose"],
	item: Item | null,
): void {
	cancelEdit(turn);
	// A lot that was typed just now may yet move the read to another line.
	const shown = turn.card.kind === "counted" ? turn.card.placement.after.seq : null;
	storeUnstoredKeys(turn);
	const movedTo =
		turn.card.kind === "counted" && shown === seq ? turn.card.placement.after.seq : seq;
	if (!turn.lines.line(movedTo)) return;
	clearCard(turn);
	if (purpose !== "edit") setNextAside(turn);
	const line = turn.lines.line(movedTo)!;
	showLine(turn, { line, purpose, item }, null, null);
	turn.startAction(`${UNDO_WORDS[purpose]} ${nameOf(line)}`, purpose === "edit");
}

/** Its changes that were not applied go with it. */
export function deleteLine(turn: Turn, seq: number): void {
	const { lines } = turn;
	const line = lines.line(seq);
	if (!line) return;
	cancelEdit(turn);
	clearCard(turn);
	lines.putLine(seq, null);
	for (const entry of lines.stored.entries()) {
		if (entry.kind === "unapplied" && entry.seq === seq) lines.putEntry(entry.id, null);
	}
	turn.startAction(`deleting ${nameOf(line)}`, true);
}

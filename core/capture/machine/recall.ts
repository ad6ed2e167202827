import { NO_TEXTS, textsOf, untouched } from "@/core/capture/fields/draft";
import type { FieldTexts } from "@/core/capture/fields/fields";
import { NOTHING_TYPED } from "@/core/capture/fields/typed";
import type { Resolution } from "@/core/capture/resolve";
import type { Item } from "@/core/catalogue/item";
import { pluralise } from "@/core/format";
import { nameOf } from "@/core/sessions/line";
import type { UnappliedEdit, UncountedRead } from "@/core/sessions/listEntry";
import { clearCard } from "./clearCard";
import { cancelEdit } from "./history";
import { identify } from "./identify";
import { abandonNext, doubtNext, holdForNext } from "./nextItem";
import { contributedQty } from "./placement";
import { beginRead, signalCard } from "./reads";
import { pinnedAt, type RecalledLine, type WaitingRead } from "./state";
import { storeCard } from "./storeCard";
import type { Turn } from "./turn";

/** Something else takes the card. A typed code can't wait unseen, since it would claim what is typed next. */
function setNextAside(turn: Turn): void {
	if (turn.next.code !== "") abandonNext(turn);
	doubtNext(turn);
}

function showLine(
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
	// A lot that was typed just now may yet move the read to another line.
	const shown = turn.card.kind === "counted" ? turn.card.placement.after.seq : null;
	if (turn.typing.phase === "unstored") storeCard(turn);
	const movedTo =
		turn.card.kind === "counted" && shown === seq ? turn.card.placement.after.seq : seq;
	if (!turn.lines.line(movedTo)) return;
	clearCard(turn);
	if (purpose !== "edit") setNextAside(turn);
	const line = turn.lines.line(movedTo)!;
	showLine(turn, { line, purpose, item }, null, null);
	const verb = { recall: "bringing back", recount: "the recount of", edit: "the change to" }[
		purpose
	];
	turn.startAction(`${verb} ${nameOf(line)}`, purpose === "edit");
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

export function dismiss(turn: Turn, ids: readonly number[]): void {
	const entries = ids
		.flatMap((id) => turn.lines.entry(id) ?? [])
		.filter(({ isOnCard }) => !isOnCard);
	if (entries.length === 0) return;
	for (const { id } of entries) turn.lines.putEntry(id, null);
	const what = entries.length === 1 ? entries[0].title : `all ${pluralise(entries.length, "item")}`;
	turn.startAction(`dismissing ${what}`, true);
}

function putBackRead(
	turn: Turn,
	{ id, read, typed }: UncountedRead,
	resolution: Resolution | null,
): void {
	if (read && resolution?.kind === "item") return beginRead(turn, read, resolution, typed, id);
	// A code that can't be read goes back as text, for the operator to mend.
	turn.lines.putEntry(id, null);
	holdForNext(turn, { ...typed, code: read?.text ?? "" });
	turn.typing = { ...pinnedAt(read ? "code" : null), stale: [] };
}

/** As the read's own share of its line, so that a quantity leaves alone what was counted before. */
function putBackShare(
	turn: Turn,
	{ id, seq, share, read, typed }: UnappliedEdit,
	resolution: Resolution | null,
): boolean {
	const line = turn.lines.line(seq!)!;
	if (!share || !read || resolution?.kind !== "item" || share.qty > line.qty) return false;
	const match = resolution.matches.find(({ item }) => item.code === line.code) ?? null;
	if (!match && resolution.code !== line.code) return false;
	identify(turn, { raw: read, resolution, match, at: line.scannedAt, ahead: NOTHING_TYPED }, id);
	const card = turn.card as WaitingRead;
	const before = share.qty < line.qty ? { ...line, qty: line.qty - share.qty } : null;
	const values = {
		qty: share.values.qty,
		lot: line.lot,
		expiry: line.expiry,
		note: before ? null : line.note,
	};
	if (contributedQty(card.read, values) !== share.qty) return false;
	turn.card = {
		kind: "counted",
		id: card.id,
		read: { ...card.read, assessment: { ...card.read.assessment, holds: [] } },
		draft: { values, texts: typed.texts },
		verdict: untouched(values),
		entryId: id,
		ownSeq: before ? null : line.seq,
		placement: { before, after: line },
	};
	return true;
}

function putBackEdit(
	turn: Turn,
	entry: UnappliedEdit,
	resolution: Resolution | null,
	item: Item | null,
): void {
	const line = entry.seq === null ? null : turn.lines.line(entry.seq);
	if (!line) return turn.reportProblem("Its line is no longer there. Scan the item again.");
	if (!putBackShare(turn, entry, resolution)) {
		// A quantity that was typed for one read is not the whole line's.
		const { qty, ...others } = entry.typed.texts;
		showLine(
			turn,
			{ line, purpose: "recall", item },
			entry.share ? others : { ...others, ...(qty && { qty }) },
			entry.share && qty ? null : entry.id,
		);
	}
	storeCard(turn);
	signalCard(turn);
}

export function putBack(
	turn: Turn,
	id: number,
	resolution: Resolution | null,
	item: Item | null,
): void {
	const entry = turn.lines.entry(id);
	if (!entry || entry.isOnCard) return;
	clearCard(turn);
	// After an invalid read, the entry and "Next item" hold the same typing.
	if (
		JSON.stringify({ ...turn.next, isDoubted: false }) ===
		JSON.stringify({ ...entry.typed, isDoubted: false })
	)
		turn.takeNext();
	setNextAside(turn);
	if (entry.kind === "uncounted") putBackRead(turn, entry, resolution);
	else putBackEdit(turn, entry, resolution, item);
	turn.startAction(`putting back ${entry.title}`);
}

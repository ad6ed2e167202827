import type { Item } from "@/contract/item";
import { formatCount } from "@/contract/wording";
import { untouched } from "@/core/capture/fields/draft";
import { NOTHING_TYPED, type Typed } from "@/core/capture/fields/typed";
import type { Resolution } from "@/core/capture/resolution";
import type { UnappliedEdit, UncountedRead } from "@/core/sessions/listEntry";
import { clearCard } from "./clearCard";
import { identify } from "./identify";
import { holdForNext } from "./nextItem";
import { contributedQty } from "./placement";
import { beginRead, signalCard } from "./reads";
import { setNextAside, showLine } from "./recall";
import { pinnedAt, type WaitingRead } from "./state";
import { storeCard } from "./storeCard";
import type { Turn } from "./turn";

const contentOf = ({ code, texts, labelled }: Typed): string =>
	JSON.stringify([code, texts, labelled]);

export function dismiss(turn: Turn, ids: readonly number[]): void {
	const entries = ids
		.flatMap((id) => turn.lines.entry(id) ?? [])
		.filter(({ isOnCard }) => !isOnCard);
	if (entries.length === 0) return;
	for (const { id } of entries) turn.lines.putEntry(id, null);
	const what = entries.length === 1 ? entries[0].title : `all ${formatCount(entries.length)}`;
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
function putBackContribution(
	turn: Turn,
	{ id, seq, contribution, read, typed }: UnappliedEdit,
	resolution: Resolution | null,
): boolean {
	const line = turn.lines.line(seq!)!;
	if (!contribution || !read || resolution?.kind !== "item" || contribution.qty > line.qty)
		return false;
	const match = resolution.matches.find(({ item }) => item.code === line.code) ?? null;
	if (!match && resolution.code !== line.code) return false;
	identify(turn, { raw: read, resolution, match, at: line.scannedAt, ahead: NOTHING_TYPED }, id);
	const card = turn.card as WaitingRead;
	const before = contribution.qty < line.qty ? { ...line, qty: line.qty - contribution.qty } : null;
	const values = {
		qty: contribution.values.qty,
		lot: line.lot,
		expiry: line.expiry,
		note: before ? null : line.note,
	};
	if (contributedQty(card.read, values) !== contribution.qty) return false;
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
	if (!putBackContribution(turn, entry, resolution)) {
		// A quantity that was typed for one read is not the whole line's.
		const { qty, ...others } = entry.typed.texts;
		const staysListed = entry.contribution !== null && qty !== undefined;
		showLine(
			turn,
			{ line, purpose: "recall", item },
			staysListed ? others : entry.typed.texts,
			staysListed ? null : entry.id,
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
	if (contentOf(turn.next) === contentOf(entry.typed)) turn.takeNext();
	setNextAside(turn);
	if (entry.kind === "uncounted") putBackRead(turn, entry, resolution);
	else putBackEdit(turn, entry, resolution, item);
	turn.startAction(`putting back ${entry.title}`);
}

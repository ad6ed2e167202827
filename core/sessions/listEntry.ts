import type { Thousandths } from "@/contract/decimal";
import type { CaptureTypeId } from "@/contract/settings";
import { formatCount, pluralise } from "@/contract/wording";
import type { FieldValues } from "@/core/capture/fields/fields";
import { formatTyped, NOTHING_TYPED, type Typed, typedFields } from "@/core/capture/fields/typed";
import type { RawRead } from "@/core/codes/rawRead";

interface Entry {
	id: number;
	/** The item's name and code, or the text that was read. */
	title: string;
	why: string;
	typed: Typed;
	read: RawRead | null;
	/** The operator is still deciding. It is stored meanwhile, so that a kill can't lose it. */
	isOnCard: boolean;
}

/** A read that is in no line. */
export interface UncountedRead extends Entry {
	kind: "uncounted";
}

/** Something that was typed for a counted line, but is not in it. */
export interface UnappliedEdit extends Entry {
	kind: "unapplied";
	seq: number | null;
	/** The part of the line that it was typed for; null for the whole line. */
	contribution: { qty: Thousandths; values: FieldValues } | null;
}

/** What the operator has to check before sending. */
export type ListEntry = UncountedRead | UnappliedEdit;

export type EntryCounts = Record<ListEntry["kind"], number>;

/** An entry with nothing behind it that could go back on the card. */
export function remarkEntry(id: number, title: string, why: string): UncountedRead {
	return { kind: "uncounted", id, title, why, typed: NOTHING_TYPED, read: null, isOnCard: false };
}

export function canGoBackOnCard(entry: ListEntry): boolean {
	return entry.kind === "unapplied"
		? entry.seq !== null
		: entry.read !== null || typedFields(entry.typed).length > 0;
}

/** A line that is counted is never called "not counted". */
export function formatEntryCounts({ uncounted, unapplied }: EntryCounts): string {
	return [
		uncounted > 0 && `${formatCount(uncounted)} not counted`,
		unapplied > 0 && `${pluralise(unapplied, "change")} not applied`,
	]
		.filter(Boolean)
		.join(" · ");
}

/** An entry in words, which is how it stays with a sent session. */
export interface EntryText extends Pick<ListEntry, "kind" | "id" | "title" | "why"> {
	typed: string;
}

export function entryText(
	{ kind, id, title, why, typed }: ListEntry,
	typeId: CaptureTypeId,
): EntryText {
	const words = formatTyped(typed, typeId);
	return { kind, id, title, why, typed: words === title ? "" : words };
}

export interface Selection {
	start: number;
	end: number;
}

/** The text that was put into `before` to make `after`; null when something was taken out. */
export function insertedText(before: string, after: string): string | null {
	const added = after.length - before.length;
	if (added <= 0) return null;
	if (after.startsWith(before)) return after.slice(before.length);
	let start = 0;
	while (before[start] === after[start]) start++;
	return after.endsWith(before.slice(start)) ? after.slice(start, start + added) : null;
}

function textInPlaceOf({ start, end }: Selection, before: string, after: string): string | null {
	const [head, tail] = [before.slice(0, start), before.slice(end)];
	const fits =
		after.length > head.length + tail.length && after.startsWith(head) && after.endsWith(tail);
	return fits ? after.slice(start, after.length - tail.length) : null;
}

/** What a change of a field's text was made of. */
export interface FieldChange {
	inserted: string | null;
	/** A key that came before it and changed nothing: the very character that was selected. */
	retyped: { text: string; at: number } | null;
}

/**
 * Follows one field's selection, since a key that replaces text can't be told from the texts alone:
 * `56` to `5` is a Backspace, or a 5 typed over both digits.
 */
export class SelectionWatch {
	private range: Selection | null = null;
	private collapsedAt: number | null = null;

	select(selection: Selection, at: number): void {
		if (selection.end > selection.start) [this.range, this.collapsedAt] = [selection, null];
		// iOS reports the caret's move before the text's: that of the first key, and of one after a key that changed nothing.
		else if (this.range && selection.start === this.range.start + 1) this.collapsedAt ??= at;
		else if (this.collapsedAt === null || selection.start !== (this.range?.start ?? NaN) + 2)
			this.range = null;
	}

	change(before: string, after: string): FieldChange {
		const { range, collapsedAt } = this;
		this.range = this.collapsedAt = null;
		const replacing = range && textInPlaceOf(range, before, after);
		const inserted = insertedText(before, after);
		if (!range || collapsedAt === null || !inserted)
			return { inserted: replacing ?? inserted, retyped: null };
		const text = before.slice(range.start, range.end);
		return { inserted, retyped: text.length === 1 ? { text, at: collapsedAt } : null };
	}
}

import type { FieldName, FieldTexts } from "./fields";

/** The type's fields, and the one for typing a code. */
export type InputName = FieldName | "code";
export type InputTexts = FieldTexts & { code: string };

export interface Edit {
	name: InputName;
	text: string;
	/** Known once the edit has had its turn. */
	previous?: string;
}

export const NO_TEXTS: FieldTexts = { qty: "", lot: "", expiry: "", note: "" };

/**
 * The inputs' texts. An edit shows at once, but takes effect in its turn among the reads, so that
 * it can't land on an earlier read that is still being stored.
 */
export class Draft {
	texts: InputTexts = { ...NO_TEXTS, code: "" };
	private readonly queued = new Map<InputName, Edit>();

	shown(): InputTexts {
		if (this.queued.size === 0) return this.texts;
		const texts = { ...this.texts };
		for (const { name, text } of this.queued.values()) texts[name] = text;
		return texts;
	}

	show(edit: Edit): void {
		this.queued.set(edit.name, edit);
	}

	land(edit: Edit): void {
		edit.previous = this.texts[edit.name];
		this.set({ [edit.name]: edit.text });
		if (this.queued.get(edit.name) === edit) this.queued.delete(edit.name);
	}

	revert(edits: readonly Edit[]): void {
		for (const { name, previous } of [...edits].reverse()) {
			// An edit of another input, such as the search box, never landed here.
			if (previous !== undefined) this.set({ [name]: previous });
		}
	}

	set(texts: Partial<InputTexts>): void {
		this.texts = { ...this.texts, ...texts };
	}
}

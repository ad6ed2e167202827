import { type Edit, type InputName, isCardInput, type SideInput } from "./inputs";
import type { Key } from "./keys/key";

/**
 * An edit shows at once, but takes effect in its turn among the reads, so that it can't land on an
 * earlier read that is still being stored. This holds the edits between the two, and the side inputs.
 */
export class InputTexts {
	private readonly queued = new Map<InputName, Edit>();
	private readonly side: Record<SideInput, string>;
	private readonly replaced = new WeakMap<Edit, string>();

	constructor(reference: string) {
		this.side = { search: "", reference, other: "" };
	}

	queue(edit: Edit): void {
		this.queued.set(edit.name, edit);
	}

	applyEdit(edit: Edit): void {
		if (this.queued.get(edit.name) === edit) this.queued.delete(edit.name);
		if (isCardInput(edit.name)) return;
		this.replaced.set(edit, this.side[edit.name]);
		this.side[edit.name] = edit.text;
	}

	takeBack(keys: readonly Key[]): void {
		for (const { edit } of [...keys].reverse()) {
			if (edit && !isCardInput(edit.name)) this.side[edit.name] = this.replaced.get(edit)!;
		}
	}

	shown<Texts>(cardTexts: Texts): Texts & Record<SideInput, string> {
		const queued = [...this.queued.values()].map(({ name, text }) => [name, text]);
		return { ...cardTexts, ...this.side, ...Object.fromEntries(queued) };
	}
}

import type { CaptureType } from "@/contract/settings";
import { CAPTURE_TYPE_PURPOSES, leadsWithPrice, takesPrice } from "@/core/capture/captureTypes";
import type { Verdict } from "@/core/capture/fields/draft";
import { formatTyped, NOTHING_TYPED, type Typed } from "@/core/capture/fields/typed";
import { padTarget } from "@/core/capture/machine/pad";
import { type CaptureState, isEditor } from "@/core/capture/machine/state";
import type { SessionContext } from "@/core/capture/machine/turn";

/** What to do now. */
export interface Prompt {
	text: string;
	isUrgent?: boolean;
}

function purposeOf(type: CaptureType): string {
	const asksQuantity = type.fields.qty && !leadsWithPrice(type.id);
	const number = takesPrice(type) ? "price" : asksQuantity && "quantity";
	return `${CAPTURE_TYPE_PURPOSES[type.id]}${number ? `, then type its ${number}` : ""}.`;
}

function promptForNext(next: Typed, { rules, lines }: SessionContext): Prompt {
	if (next.code) return { text: "Save line reads this code." };
	if (next.needsConfirming)
		return {
			text: "Which item is this for? Scan it, type its code, or tap its line.",
			isUrgent: true,
		};
	if (next !== NOTHING_TYPED) return { text: "Now scan the item." };
	return { text: lines.lineCount > 0 ? "Scan it, or type its code." : purposeOf(rules.type) };
}

export function promptOf(
	state: CaptureState,
	{ times }: Verdict,
	session: SessionContext,
): Prompt | null {
	const { card, next } = state;
	const { type } = session.rules;
	if (isEditor(card)) return times === null ? null : { text: "Type the number after ×." };
	if (card.kind === "next") return promptForNext(next, session);
	if (times !== null)
		return { text: `Type how many are in each, or scan the item that ${times} is for.` };
	if (next !== NOTHING_TYPED)
		return { text: `“Next item” still holds ${formatTyped(next, type.id)}.` };
	const awaitsTotal =
		card.kind === "line" && padTarget(state, type) === "qty" && !card.draft.texts.qty;
	return awaitsTotal ? { text: "Type the new total." } : null;
}

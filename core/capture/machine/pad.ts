import type { CaptureType } from "@/contract/settings";
import { takesPrice } from "@/core/capture/captureTypes";
import { type FieldName, isNumberField } from "@/core/capture/fields/fields";
import { endsInTimes, hasTimes, TIMES } from "@/core/capture/fields/quantity";
import { retyped, typedFields } from "@/core/capture/fields/typed";
import { type CardInput, ERASE_KEY } from "@/core/capture/inputs";
import type { Key } from "@/core/capture/keys/key";
import { verdictOf } from "./nextItem";
import type { CaptureState } from "./state";
import type { Turn } from "./turn";
import { applyEdit, storeTyping, textIn } from "./typing";

export function padTarget({ typing, card }: CaptureState, type: CaptureType): CardInput {
	const chosen = typing.tapped ?? typing.pinned;
	if (chosen) return chosen;
	if (card.kind === "line" && card.purpose === "recount") return "qty";
	return takesPrice(type) ? "note" : type.fields.qty ? "qty" : "code";
}

export function moveFocus(turn: Turn, name: CardInput | null): void {
	const { typing } = turn;
	turn.record = null;
	if (name === typing.tapped) return;
	const isFaulty = (field: CardInput | null): boolean =>
		verdictOf(turn, turn.session).faults.some((fault) => fault.name === field);
	if (name === null) {
		turn.typing = {
			...typing,
			tapped: null,
			pinned: isFaulty(typing.tapped) ? typing.tapped : typing.pinned,
		};
		return;
	}
	// A tap puts a caret after a text, so the pad goes on from it. A number or a refused text is typed anew.
	const goesOn =
		name === "code" || !(isFaulty(name) || isNumberField(name, turn.session.rules.type.id));
	turn.typing = {
		...typing,
		tapped: name,
		pinned: null,
		stale: typing.stale.filter((other) => !goesOn || other !== name),
	};
}

/** With no text to erase, the key takes away the number that the field stands for. */
function eraseValue(turn: Turn, name: CardInput): void {
	const { card, next } = turn;
	if (name === "code" || (card.kind === "line" && name === "qty")) return;
	if (card.kind !== "next")
		turn.card = {
			...card,
			draft: { ...card.draft, values: { ...card.draft.values, [name]: null } },
		};
	else if (name === "qty") turn.next = retyped(next, { labelled: null });
}

function hasValue({ card, next }: Turn, name: FieldName): boolean {
	return card.kind === "next" ? typedFields(next).includes(name) : card.draft.values[name] !== null;
}

/** False when the key had nothing to work on. */
function typeKey(turn: Turn, key: string, at: number, startsAnew: boolean): boolean {
	const { type } = turn.session.rules;
	const name = key === TIMES ? "qty" : padTarget(turn, type);
	const held = textIn(turn, name, type);
	const isStale =
		(turn.typing.stale.includes(name) || (startsAnew && !endsInTimes(held))) &&
		key !== TIMES &&
		key !== ERASE_KEY;
	const before = isStale ? "" : held;
	if (key === TIMES) {
		if (held === "") {
			turn.remark = "Type the quantity, then ×.";
			turn.reportProblem(null);
			return false;
		}
		if (endsInTimes(held)) return false;
		turn.typing = { ...turn.typing, tapped: null, pinned: "qty" };
	} else if (key === ERASE_KEY && held === "") {
		if (name === "code" || !hasValue(turn, name)) return false;
		eraseValue(turn, name);
	}
	applyEdit(
		turn,
		name,
		key === ERASE_KEY ? [...before].slice(0, -1).join("") : before + key,
		at,
		before,
	);
	return true;
}

export function pressKey(turn: Turn, key: string, at: number): void {
	if (typeKey(turn, key, at, false)) storeTyping(turn);
}

/** It works as the pad's key does, but a scanner may have sent it: it is not stored yet, and never joins the pad's digits. */
export function pressKeypadKey(turn: Turn, { text, at }: Key): void {
	typeKey(turn, hasTimes(text) ? TIMES : text, at, !turn.typing.isKeypad);
	turn.typing = { ...turn.typing, isKeypad: true };
}

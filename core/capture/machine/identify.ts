import type { CaptureType } from "@/contract/settings";
import { judgeDraft, NO_TEXTS, settleDraft, untouched } from "@/core/capture/fields/draft";
import {
	FIELD_NAMES,
	type FieldValues,
	fieldWord,
	formatField,
	NO_VALUES,
} from "@/core/capture/fields/fields";
import {
	formatTyped,
	type LabelledAmount,
	NOTHING_TYPED,
	textsForItem,
	typedFields,
} from "@/core/capture/fields/typed";
import type { ItemResolution } from "@/core/capture/resolution";
import type { Gs1Label } from "@/core/codes/gs1/label";
import { assess, type HoldReason } from "./assess";
import type { Read, WaitingRead } from "./state";
import { draftRules, nameOfRead, type Turn } from "./turn";

export type Unassessed = Omit<Read, "assessment" | "confirmedBy">;

/** A label's lot and expiry, as far as the type uses them. */
export function labelledValues(gs1: Gs1Label | undefined, { fields }: CaptureType): FieldValues {
	if (!gs1) return NO_VALUES;
	return {
		...NO_VALUES,
		lot: (fields.lot && gs1.lot) || null,
		expiry: (fields.expiry && gs1.expiry) || null,
	};
}

export function amountOn({ count, weight }: LabelledAmount = {}): LabelledAmount | null {
	return (count ?? weight) === undefined ? null : { count, weight };
}

/** A read's own label comes before a second one. */
export function withAmount(
	resolution: ItemResolution,
	amount: LabelledAmount | null,
): ItemResolution {
	if (!amount) return resolution;
	const { count = amount.count, weight = amount.weight } = resolution.gs1 ?? {};
	return { ...resolution, gs1: { runsOn: false, ...resolution.gs1, count, weight } };
}

function holdsAboutAhead(
	turn: Turn,
	{ read, draft }: WaitingRead,
	labelled: FieldValues,
): HoldReason[] {
	const { id } = turn.session.rules.type;
	const { ahead, resolution, assessment } = read;
	const holds: HoldReason[] = [];
	// A number that was typed before an unlisted case was read may have meant cases.
	const mayCountCases = resolution.likely?.isCase && typedFields(ahead).includes("qty");
	if ((ahead.needsConfirming || mayCountCases) && typedFields(ahead).length > 0)
		holds.push({ why: `Use ${formatTyped(ahead, id)} for ${nameOfRead(read)}?`, needs: "owner" });
	const hasOwnAmount = resolution.scale !== undefined || amountOn(resolution.gs1) !== null;
	const said = { ...labelled, qty: assessment.labelledQty };
	const before = { ...draft.values };
	if (ahead.labelled && hasOwnAmount) before.qty ??= ahead.labelled.count ?? ahead.labelled.weight!;
	const clash = FIELD_NAMES.find(
		(name) => said[name] !== null && (before[name] ?? said[name]) !== said[name],
	);
	if (clash) {
		const why = `The label gives ${fieldWord(clash, id)} ${formatField(said[clash])}, not ${formatField(before[clash])}`;
		holds.push({ why, needs: "saveLine" });
	}
	return holds;
}

/** Puts a read on the card, not yet stored, with its label's values and what was typed ahead of it. */
export function identify(turn: Turn, unassessed: Unassessed, entryId: number | null): void {
	const { raw, resolution, match, at, ahead } = unassessed;
	const { type } = turn.session.rules;
	const assessment = assess(withAmount(resolution, ahead.labelled), match, type, turn.lines);
	const labelled = labelledValues(resolution.gs1, type);
	// A lot that ran on may be of any length, so it has to pass as a typed one does.
	const texts = resolution.gs1?.runsOn && labelled.lot ? { lot: labelled.lot } : NO_TEXTS;
	const values = texts === NO_TEXTS ? labelled : { ...labelled, lot: null };
	const card: WaitingRead = {
		kind: "waiting",
		id: ++turn.cardCount,
		read: { raw, resolution, match, at, ahead, assessment, confirmedBy: null },
		draft: { values, texts },
		verdict: untouched(values),
		entryId,
		ownSeq: null,
		holds: assessment.holds,
	};
	turn.card = card;
	if (ahead === NOTHING_TYPED) return;

	card.draft = { values, texts: { ...texts, ...textsForItem(ahead) } };
	// What a text means depends on the item, so it stays a text until that is chosen.
	if (!match && resolution.matches.length > 0) return;
	card.draft = settleDraft(card.draft, judgeDraft(card.draft, draftRules(turn, turn.session)));
	assessment.holds.push(...holdsAboutAhead(turn, card, labelled));
}

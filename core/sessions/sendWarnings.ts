import type { CaptureType } from "@/contract/settings";
import { pluralise } from "@/contract/wording";
import { takesPrice } from "@/core/capture/captureTypes";
import { splitPrice } from "@/core/capture/fields/price";
import { formatTyped, NOTHING_TYPED } from "@/core/capture/fields/typed";
import type { SessionLines } from "./sessionLines";

/** What the operator should know before a session is sent or discarded: none, if all is well. */
export function sendWarnings(session: SessionLines, type: CaptureType): string[] {
	const { uncounted, unapplied } = session.entryCounts;
	const unpriced = takesPrice(type)
		? session.index.all().filter(({ note }) => !splitPrice(note)).length
		: 0;
	const were = (count: number): string => (count === 1 ? "was" : "were");
	return [
		uncounted > 0 && `${pluralise(uncounted, "read")} ${were(uncounted)} not counted.`,
		unapplied > 0 && `${pluralise(unapplied, "change")} ${were(unapplied)} not applied.`,
		session.nextItem !== NOTHING_TYPED &&
			`“Next item” holds ${formatTyped(session.nextItem, type.id)}, which is in no line.`,
		unpriced > 0 && `${pluralise(unpriced, "line")} ${unpriced === 1 ? "has" : "have"} no price.`,
	].filter((warning) => warning !== false);
}

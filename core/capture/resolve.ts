import type { WeightRule } from "@/contract/settings";
import { formatCount, messageOf } from "@/contract/wording";
import { asScanned, LAYOUT_NAMES, type LayoutName } from "@/core/codes/keyboardLayouts";
import {
	cleanRead,
	MAX_READ_LENGTH,
	type RawRead,
	type ScannerAffixes,
	type Source,
} from "@/core/codes/rawRead";
import type { LookUp } from "./match";
import {
	INVALID_CODE,
	isPlainText,
	type ItemResolution,
	namesCatalogueItem,
	type Refusal,
	type Resolution,
} from "./resolution";
import { resolveText } from "./resolveText";

export interface ReadingRules extends ScannerAffixes {
	weightRules: readonly WeightRule[];
}

export interface ReadingPorts {
	rules(): ReadingRules;
	lookUp: LookUp;
	clock(): number;
	/** The device's keyboard layout, once the operator has agreed that the scanner's differs from it. */
	layout(): LayoutName | undefined;
}

const LAYOUT_REASON = "The scanner's keyboard layout differs from the device's";

/** How much of a code a text turned out to be. */
function rankOf(resolution: Resolution): number {
	if (namesCatalogueItem(resolution) && !resolution.likely) return 3;
	if (isPlainText(resolution)) return 1;
	return resolution.kind === "refused" ? 0 : 2;
}

type Retry = (layout: LayoutName) => Promise<Resolution>;

/** The scanner may have been set right meanwhile, and a person types what they see. */
function prefersScanned(scanned: Resolution, received: Resolution, source: Source): boolean {
	const lead = rankOf(scanned) - rankOf(received);
	const isMisread =
		scanned.kind === "refused" && isPlainText(received) && /^\d+$/.test(scanned.code);
	return lead > 0 || (source === "scanner" && (lead === 0 || isMisread));
}

async function offerByLayout(
	otherwise: ItemResolution | Refusal,
	retry: Retry,
): Promise<Resolution> {
	for (const name of LAYOUT_NAMES) {
		const scanned = await retry(name);
		if (namesCatalogueItem(scanned) && !scanned.likely)
			return { ...scanned, likely: { name, reason: LAYOUT_REASON, isLayout: true, otherwise } };
	}
	return otherwise;
}

/** The one way from a camera, scanner or typed read to its item. A damaged catalogue refuses the read. */
export async function resolveRead(raw: RawRead, ports: ReadingPorts): Promise<Resolution> {
	if (raw.text.length > MAX_READ_LENGTH) {
		const why = `${INVALID_CODE}: it has more than ${formatCount(MAX_READ_LENGTH)} characters`;
		return { kind: "refused", code: raw.text, why };
	}
	const rules = ports.rules();
	const context = { lookUp: ports.lookUp, weightRules: rules.weightRules, now: ports.clock() };
	const read = cleanRead(raw, rules);
	try {
		const received = await resolveText(read, context);
		if (raw.source === "camera") return received;
		const retry: Retry = async (layout) => {
			const text = asScanned(read.text, layout);
			return text === read.text
				? received
				: resolveText(cleanRead({ ...read, text }, rules), context);
		};
		const agreed = ports.layout();
		const scanned = agreed && (await retry(agreed));
		if (scanned && prefersScanned(scanned, received, raw.source)) return scanned;
		const isCode = received.kind === "details" || rankOf(received) > 1;
		return isCode ? received : await offerByLayout(received, retry);
	} catch (error) {
		return { kind: "refused", code: raw.text, why: messageOf(error) };
	}
}

import { formatQuantity } from "@/contract/amounts";
import { ONE } from "@/contract/decimal";
import type { CaptureType } from "@/contract/settings";
import { pluralise } from "@/contract/wording";
import { takesPrice } from "@/core/capture/captureTypes";
import { formatExpiry } from "@/core/capture/fields/expiry";
import { formatPriceChange, splitPrice } from "@/core/capture/fields/price";
import { type Line, nameOf } from "@/core/sessions/line";
import type { Holding } from "@/core/sessions/lineIndex";

export interface LineText {
	name: string;
	identity: string[];
	details: string[];
	/** The price or the quantity, whichever the job is about. */
	figure: string;
	isMissingPrice: boolean;
}

export function lineText(line: Line, type: CaptureType): LineText {
	const { seq, code, itemKnown, salePrice, qty, unit, lot, expiry, note } = line;
	const isPriced = takesPrice(type);
	const priced = isPriced ? splitPrice(note) : null;
	const quantity = formatQuantity(qty, unit);
	const details = [
		isPriced && (type.fields.qty || qty !== ONE) && `quantity ${quantity}`,
		lot && `lot ${lot}`,
		expiry && formatExpiry(expiry),
		priced ? priced.text : note,
	];
	return {
		name: nameOf(line),
		identity: [`#${seq}`, itemKnown ? code : "not in catalogue"],
		details: details.filter((detail): detail is string => Boolean(detail)),
		figure: isPriced ? formatPriceChange(salePrice, note) : quantity,
		isMissingPrice: isPriced && !priced,
	};
}

/** The answer to "Did I count this?"; null for no. */
export function formatHolding({ qty, lines }: Holding, type: CaptureType): string | null {
	const last = lines.at(-1);
	if (!last) return null;
	if (takesPrice(type)) return lineText(last, type).figure;
	const quantity = formatQuantity(qty, last.unit);
	return lines.length > 1 ? `${quantity}, in ${pluralise(lines.length, "line")}` : quantity;
}

import { html } from "hono/html";
import { formatDecimal } from "@/contract/decimal";
import type { WeightRule } from "@/contract/settings";
import { LIKELY_FORMS } from "@/core/codes/forms";
import { hasValidCheckDigit } from "@/core/codes/gtin";
import { readScaleLabel, type ScaleLabel } from "@/core/codes/scaleLabel";
import { findItems, openCatalogue } from "@/server/catalogue/reading";
import type { StoredItem } from "@/server/catalogue/storedItem";
import { type Content, facts, paragraph, problem } from "@/server/office/parts";
import type { Visit } from "@/server/office/visit";

function valueOf({ kind, value, decimals }: ScaleLabel): Record<string, string> {
	const number = decimals === 0 ? String(value) : formatDecimal(value, decimals);
	return {
		weight: { Weight: `${number} kg` },
		price: { Price: number },
		count: { Pieces: number },
	}[kind];
}

async function reading(
	{ database, company }: Visit,
	text: string,
	rules: WeightRule[],
): Promise<Content> {
	const refusal = (why: string): Content => paragraph(problem(why));
	if (!/^\d{12,13}$/.test(text))
		return refusal("Type all 13 digits of a label, or the 12 of a UPC.");
	const catalogue = await openCatalogue(database, company.id);
	const find = async (codes: string[]): Promise<StoredItem | undefined> =>
		(await findItems(catalogue, codes)).find(Boolean);
	const whole = await find([text]);
	if (whole)
		return paragraph(
			`That whole number is a code of ${whole.description || whole.code}, so no rule is needed.`,
		);
	if (!hasValidCheckDigit(text)) return refusal("That is not a label: its check digit is wrong.");
	const { scale } = readScaleLabel(text.padStart(13, "0"), rules);
	if (!scale)
		return refusal("No rule has this label's prefix, so phones take it for an ordinary barcode.");
	const likely = LIKELY_FORMS.filter(({ usesScale }) => usesScale).flatMap(
		(form) => form.spellingsOf({ text, gtins: [], scale }).codes ?? [],
	);
	const item = (await find(scale.itemCodes)) ?? (await find(likely));
	return facts({
		"Item code": scale.itemCodes[0],
		...valueOf(scale),
		Item: item ? item.description || item.code : problem("Not in the catalogue"),
	});
}

/** What a phone would make of a scale's label under these rules. */
export async function labelTrial(
	visit: Visit,
	typed: string,
	rules: WeightRule[],
): Promise<Content> {
	const result = await reading(visit, typed.replace(/[\s-]/g, ""), rules);
	return html`<div role="status" tabindex="-1" autofocus>${result}</div>`;
}

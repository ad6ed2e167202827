import { formatNumber, formatPrice, formatQuantity } from "@/contract/amounts";
import type { Cents } from "@/contract/decimal";
import type { Item } from "@/contract/item";
import type { CaptureType } from "@/contract/settings";
import { leadsWithPrice, takesPrice } from "@/core/capture/captureTypes";
import { formatExpiry } from "@/core/capture/fields/expiry";
import { formatPriceChange, splitPrice } from "@/core/capture/fields/price";
import { totalOf } from "@/core/capture/fields/quantity";
import type { StoredLines } from "@/core/capture/machine/pendingLines";
import { contributedQty } from "@/core/capture/machine/placement";
import type { Card, ReadCard, RecalledLine } from "@/core/capture/machine/state";
import { lineCodeOf } from "@/core/capture/resolution";
import type { Line } from "@/core/sessions/line";
import type { Choice } from "./question";

/** A pallet of one item has a few lots. Looking further back would cost each read. */
const LINES_SEARCHED_FOR_A_LOT = 50;

export interface Tally {
	/** What the line held before this read, or before it was brought back. */
	before: string | null;
	/** What the read adds, such as "+1" or "2 × 12 = 24". */
	added: string | null;
	/** The line's; null until the read is in one. */
	total: string | null;
	/** Of all the item's lines, if there are others. */
	itemTotal: string | null;
}

export interface LeadPrice {
	label: string;
	/** "6.90", or where the operator types one, "12.57 → 11.99". */
	text: string;
	isTyped: boolean;
	isMissing: boolean;
	promo: string | null;
}

export interface ItemView {
	item: Item | null;
	/** As it is stored now. */
	line: Line | null;
	/** Set where the job is about prices. */
	price: LeadPrice | null;
	tally: Tally;
	lastLot: Choice | null;
}

type ItemCard = ReadCard | RecalledLine;

export function seqOnCard(card: Card): number | null {
	return card.kind === "counted"
		? card.placement.after.seq
		: card.kind === "line"
			? card.line.seq
			: null;
}

function formatAdded(card: ReadCard): string | null {
	const { unit, pack, labelledQty } = card.read.assessment;
	const qty = card.verdict.values.qty ?? labelledQty;
	if (qty === null && card.kind === "waiting") return null;
	const total = formatQuantity(contributedQty(card.read, card.verdict.values), unit);
	return pack === null
		? `+${total}`
		: `${formatNumber(totalOf(qty, null))} × ${formatNumber(pack)} = ${total}`;
}

function tallyOf(card: ItemCard, line: Line | null, lines: StoredLines): Tally {
	const unit = card.kind === "line" ? card.line.unit : card.read.assessment.unit;
	const holding = lines.index.holding(codeOf(card));
	const before =
		card.kind === "line" ? card.line : card.kind === "counted" ? card.placement.before : null;
	const earlier = card.kind === "waiting" ? holding.qty || null : (before?.qty ?? 0);
	return {
		before: earlier === null ? null : formatQuantity(earlier, unit),
		added: card.kind === "line" ? null : formatAdded(card),
		total: line && formatQuantity(line.qty, unit),
		itemTotal: line && holding.lines.length > 1 ? formatQuantity(holding.qty, unit) : null,
	};
}

function codeOf(card: ItemCard): string {
	return card.kind === "line" ? card.line.code : lineCodeOf(card.read.resolution, card.read.match);
}

function lastLotOf(card: ItemCard, { fields }: CaptureType, lines: StoredLines): Choice | null {
	const { values } = card.verdict;
	const isEmpty =
		!values.lot && !values.expiry && !card.draft.texts.lot && !card.draft.texts.expiry;
	if (card.kind === "line" || !isEmpty || !(fields.lot || fields.expiry)) return null;
	const last = lines.index
		.holding(codeOf(card))
		.lines.slice(-LINES_SEARCHED_FOR_A_LOT)
		.reverse()
		.find((line) => (fields.lot && line.lot) || (fields.expiry && line.expiry));
	if (!last) return null;
	const [lot, expiry] = [(fields.lot && last.lot) || "", (fields.expiry && last.expiry) || ""];
	const label = [lot && `lot ${lot}`, expiry && formatExpiry(expiry)].filter(Boolean).join(", ");
	return { label: `Use ${label}`, answer: { kind: "fill", texts: { lot, expiry } } };
}

function priceOf(
	item: Item | null,
	salePrice: Cents | null,
	note: string | null,
	type: CaptureType,
): LeadPrice | null {
	if (takesPrice(type)) {
		const [text, isMissing] = [formatPriceChange(salePrice, note), !splitPrice(note)];
		return { label: "Type the price", text, isTyped: true, isMissing, promo: null };
	}
	if (!leadsWithPrice(type.id) || salePrice === null) return null;
	const promo = item?.promoPrice ?? null;
	return {
		label: item?.unit === "kg" ? "Price per kg" : "Price",
		text: formatPrice(salePrice),
		isTyped: false,
		isMissing: false,
		promo: promo === null ? null : formatPrice(promo),
	};
}

export function itemViewOf(card: ItemCard, type: CaptureType, lines: StoredLines): ItemView {
	const item = card.kind === "line" ? card.item : (card.read.match?.item ?? null);
	const seq = seqOnCard(card);
	const line = seq === null ? null : lines.index.get(seq);
	return {
		item,
		line,
		price: priceOf(
			item,
			item?.salePrice ?? line?.salePrice ?? null,
			(line ?? card.verdict.values).note,
			type,
		),
		tally: tallyOf(card, line, lines),
		lastLot: lastLotOf(card, type, lines),
	};
}

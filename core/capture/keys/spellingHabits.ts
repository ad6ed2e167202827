import { namesCatalogueItem, type Resolution } from "@/core/capture/resolution";
import { isGtinShaped } from "@/core/codes/gtin";

const ENOUGH_READS = 2;
const REMEMBERED_READS = 5;

/** As the catalogue has it, or else the count of digits. */
type Spelling = "listed" | number;

/** EAN-8, UPC-A, EAN-13 or GTIN-14: a scanner writes all of one kind at one length. */
function kindOf(code: string): number {
	const digits = code.replace(/^0+/, "").length;
	return digits <= 8 ? 8 : Math.max(12, digits);
}

function isBareNumber(resolution: Resolution): boolean {
	const isLabel =
		resolution.kind === "details" ||
		(resolution.kind === "item" && (resolution.gs1 ?? resolution.scale));
	return !isLabel && isGtinShaped(resolution.code);
}

/**
 * How many leading zeros this scanner sends. That tells whether a 0 between a typed number and a
 * barcode is the one's or the other's. Until it shows otherwise, it spells as the catalogue does.
 */
export class SpellingHabits {
	private readonly latest = new Map<number, Spelling[]>();

	note(resolution: Resolution): void {
		if (!namesCatalogueItem(resolution) || !isBareNumber(resolution)) return;
		const { code, isExact } = resolution;
		const kind = kindOf(code);
		const earlier = this.latest.get(kind)?.slice(1 - REMEMBERED_READS) ?? [];
		this.latest.set(kind, [...earlier, isExact ? "listed" : code.length]);
	}

	isUsual(resolution: Resolution): boolean {
		if (!isBareNumber(resolution)) return true;
		const { code } = resolution;
		const seen = this.latest.get(kindOf(code)) ?? [];
		if (!namesCatalogueItem(resolution))
			return code.length === 8 || code.length === 13 || seen.includes(code.length);
		return resolution.isExact
			? seen.length < ENOUGH_READS || seen.includes("listed")
			: seen.includes(code.length);
	}
}

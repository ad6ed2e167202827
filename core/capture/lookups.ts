import type { Item } from "@/contract/item";
import type { RawRead } from "@/core/codes/rawRead";
import { withPlainDigits } from "@/core/digits";
import { exactMatches, type Match } from "./match";
import type { ItemResolution, Resolution } from "./resolution";
import { type ReadingPorts, resolveRead } from "./resolve";

const CODE_LIKE_QUANTITY = /^\d{4,6}$/;

/** What a step needs from the catalogue, asked beforehand, since a step can't wait. None of it rejects. */
export class Lookups {
	private readonly codeLikeQuantities = new Map<string, ItemResolution>();

	constructor(private readonly ports: ReadingPorts) {}

	resolve(raw: RawRead): Promise<Resolution> {
		return resolveRead(raw, this.ports);
	}

	async item(code: string | undefined): Promise<Item | null> {
		const matches = code === undefined ? [] : await this.matches(code);
		return matches.find(({ item }) => item.code === code)?.item ?? null;
	}

	/** Finds out whether this text is also a code, for `itemWithCode` to know. */
	async checkQuantity(text: string): Promise<void> {
		const code = text.trim();
		const digits = withPlainDigits(code);
		if (!CODE_LIKE_QUANTITY.test(digits)) return;
		const matches = await this.matches(digits);
		if (matches.length > 0) this.codeLikeQuantities.set(code, { kind: "item", code, matches });
		else this.codeLikeQuantities.delete(code);
	}

	readonly itemWithCode = (text: string): ItemResolution | undefined =>
		this.codeLikeQuantities.get(text);

	/** A damaged catalogue refuses reads, but must not keep anyone from mending a line. */
	private matches(code: string): Promise<Match[]> {
		return exactMatches(this.ports.lookUp, code).catch(() => []);
	}
}

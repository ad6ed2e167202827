import type { Item } from "@/core/catalogue/item";
import type { RawRead } from "@/core/codes/rawRead";
import { messageOf } from "@/core/errors";
import type { Clock } from "@/core/ports";
import { exactMatches, type LookUp, type Match } from "./match";
import { type ItemResolution, type ReadingRules, type Resolution, resolveRead } from "./resolve";

const CODE_LIKE_QUANTITY = /^\d{4,6}$/;

export interface LookupPorts {
	rules(): ReadingRules;
	lookUp: LookUp;
	clock: Clock;
}

/** What a step needs from the catalogue, asked beforehand, since a step can't wait. None of it rejects. */
export class Lookups {
	private readonly codeLikeQuantities = new Map<string, ItemResolution>();

	constructor(private readonly ports: LookupPorts) {}

	resolve(raw: RawRead): Promise<Resolution> {
		const { rules, lookUp, clock } = this.ports;
		return resolveRead(raw, rules(), lookUp, clock()).catch((error) => ({
			kind: "refused",
			code: raw.text,
			why: messageOf(error),
		}));
	}

	async item(code: string | undefined): Promise<Item | null> {
		const matches = code === undefined ? [] : await this.matches(code);
		return matches.find(({ item }) => item.code === code)?.item ?? null;
	}

	/** Finds out whether this text is also a code, for `itemWithCode` to know. */
	async checkQuantity(text: string): Promise<void> {
		const code = text.trim();
		if (!CODE_LIKE_QUANTITY.test(code)) return;
		const matches = await this.matches(code);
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

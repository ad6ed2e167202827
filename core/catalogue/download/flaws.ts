import type { FaultyPart } from "@/contract/readItem";

/** Only an item with no code is left out. With any other flaw it is kept. */
export type Flaw = FaultyPart | "noPrice" | "noStock" | "noCode";

/** How many items have each flaw, and what is wrong with the first of them. */
export type Flaws = Partial<Record<Flaw, { count: number; example?: string }>>;

export function sumFlaws(earlier: Flaws, later: Flaws): Flaws {
	const sum = { ...later, ...earlier };
	for (const flaw of Object.keys(earlier) as Flaw[])
		sum[flaw] = { ...earlier[flaw], count: earlier[flaw]!.count + (later[flaw]?.count ?? 0) };
	return sum;
}

import type { Pause } from "@/core/ports";

const TEXTS_PER_STEP = 2048;

/** Sorts distinct texts in short steps: a large group is first split by one character after another. */
export async function sortTexts(texts: string[], pace: Pause): Promise<string[]> {
	const sorted: string[] = [];
	const pending: [texts: string[], sharedLength: number][] = [[texts, 0]];
	for (let next = pending.pop(); next; next = pending.pop()) {
		const [group, depth] = next;
		await pace();
		if (group.length <= TEXTS_PER_STEP) {
			sorted.push(...group.sort());
			continue;
		}
		// A text that ends here goes into slot 0.
		const byCharacter: string[][] = [];
		for (let at = 0; at < group.length; at++) {
			if (at % TEXTS_PER_STEP === 0) await pace();
			const text = group[at];
			(byCharacter[text.charCodeAt(depth) + 1 || 0] ??= []).push(text);
		}
		for (const each of Object.values(byCharacter).reverse()) pending.push([each, depth + 1]);
	}
	return sorted;
}

import type { TextSize } from "@/components/theme";

export interface CardSizes {
	message: TextSize;
	name: TextSize;
	tally: TextSize;
	longTally: TextSize;
	gap: number;
}

export const CARD_SIZES = {
	compact: { message: "body", name: "title", tally: "action", longTally: "input", gap: 3 },
	regular: { message: "title", name: "action", tally: "total", longTally: "action", gap: 12 },
	tablet: { message: "action", name: "total", tally: "display", longTally: "total", gap: 24 },
} satisfies Record<string, CardSizes>;

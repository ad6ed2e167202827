import { useWindowDimensions } from "react-native";
import type { TextSize } from "@/components/theme";

/** Below this height, a pad of four rows would leave the card and the latest lines too little room. */
const SHORT_BELOW = 800;
const COMPACT_BELOW = 700;
const TABLET_FROM = 600;

export interface CardSizes {
	message: TextSize;
	question: TextSize;
	name: TextSize;
	figure: TextSize;
	longFigure: TextSize;
	line: TextSize;
	gap: number;
	isCompact: boolean;
}

const CARD_SIZES = {
	compact: {
		message: "body",
		question: "title",
		name: "title",
		figure: "action",
		longFigure: "title",
		line: "body",
		gap: 2,
		isCompact: true,
	},
	regular: {
		message: "title",
		question: "input",
		name: "action",
		figure: "total",
		longFigure: "input",
		line: "body",
		gap: 8,
		isCompact: false,
	},
	tablet: {
		message: "input",
		question: "action",
		name: "total",
		figure: "display",
		longFigure: "total",
		line: "input",
		gap: 18,
		isCompact: false,
	},
} satisfies Record<string, CardSizes>;

export interface CaptureLayout {
	isWide: boolean;
	isTablet: boolean;
	hasShortPad: boolean;
	sizes: CardSizes;
}

export function useCaptureLayout(): CaptureLayout {
	const { width, height } = useWindowDimensions();
	const isTablet = Math.min(width, height) >= TABLET_FROM;
	const sizes = CARD_SIZES[isTablet ? "tablet" : height < COMPACT_BELOW ? "compact" : "regular"];
	const isWide = width > height;
	return {
		isWide,
		isTablet,
		hasShortPad: height < SHORT_BELOW && !(isTablet && isWide && height >= COMPACT_BELOW),
		sizes,
	};
}

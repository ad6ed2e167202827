import type { TextStyle } from "react-native";

export const NORMAL = {
	ground: "#000000",
	ink: "#ffffff",
	muted: "#888888",
	saved: "#4cd97b",
	problem: "#ff7062",
};
export const INVERTED: Palette = {
	ground: "#ffffff",
	ink: "#000000",
	muted: "#6b6b6b",
	saved: "#0a7233",
	problem: "#c01d0b",
};

export type Palette = typeof NORMAL;
export type Tone = keyof Palette;

export const TEXT_SIZES = {
	display: 80,
	total: 44,
	action: 30,
	input: 24,
	title: 20,
	body: 16,
	label: 13,
};
export type TextSize = keyof typeof TEXT_SIZES;

export const FONT = "PublicSans_400Regular";
export const TYPEFACE: TextStyle = { fontFamily: FONT, fontVariant: ["tabular-nums"] };

/** How far text follows the system's size where its row can't grow or scroll. */
export const FIXED_ROW_SCALE = 1.3;
export const TOUCH = 48;
export const MARGINS = { wide: 37, narrow: 24, capture: 16 };
/** Lines longer than this are hard to read on a tablet. */
export const COLUMN_WIDTH = 720;

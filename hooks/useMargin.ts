import { useWindowDimensions } from "react-native";
import { COLUMN_WIDTH, MARGINS } from "@/components/theme";

const NARROW_BELOW = 360;
const LOW_BELOW = 450;

/** A phone on its side has no height to spare. */
export function useIsLow(): boolean {
	return useWindowDimensions().height < LOW_BELOW;
}

export function useSideMargin(): number {
	return useWindowDimensions().width < NARROW_BELOW ? MARGINS.narrow : MARGINS.wide;
}

/** The side margin, widened on a tablet so that the content is one readable column. */
export function useMargin(): number {
	return Math.max(useSideMargin(), (useWindowDimensions().width - COLUMN_WIDTH) / 2);
}

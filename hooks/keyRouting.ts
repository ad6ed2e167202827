import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { type ScreenListener, KeyRouter } from "@/components/scanner/KeyRouter";
import { idleScans } from "./idleScans";

/** One for the whole app, so that no key falls between two screens. */
export const keyRouter = new KeyRouter(idleScans);

/** Gives the keys to this listener for as long as its screen is in front. */
export function useKeyListener(listener: ScreenListener): void {
	useFocusEffect(useCallback(() => keyRouter.listen(listener), [listener]));
}

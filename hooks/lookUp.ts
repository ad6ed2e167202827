import { router } from "expo-router";
import { create } from "zustand";

export const useLookUpQuery = create<string>(() => "");

export const setLookUpQuery = (query: string): void => useLookUpQuery.setState(query, true);

export function openLookUp(query = ""): void {
	setLookUpQuery(query);
	router.navigate("/look-up");
}

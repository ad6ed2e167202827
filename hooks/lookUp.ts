import { router } from "expo-router";
import { create } from "zustand";

interface LookUp {
	query: string;
	/** Why the query, which was scanned, names no item. */
	scanProblem: string | null;
}

export const useLookUp = create<LookUp>(() => ({ query: "", scanProblem: null }));

export const setLookUpQuery = (query: string): void =>
	useLookUp.setState({ query, scanProblem: null });

export function openLookUp(query = "", scanProblem: string | null = null): void {
	useLookUp.setState({ query, scanProblem });
	router.navigate("/look-up");
}

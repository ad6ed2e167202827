import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useMargin } from "@/hooks/useMargin";

interface SearchHeadProps {
	children: ReactNode;
}

/** Holds the query's field above a list of items. */
export function SearchHead({ children }: SearchHeadProps): ReactElement {
	return <View style={[styles.head, { paddingHorizontal: useMargin() }]}>{children}</View>;
}

const styles = StyleSheet.create({
	head: { paddingVertical: 8, gap: 8 },
});

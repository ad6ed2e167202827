import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useMargin } from "@/hooks/useMargin";

interface ColumnProps {
	children: ReactNode;
}

/** A screen's content: within the margins, and scrolling when it is too long. */
export function Column({ children }: ColumnProps): ReactElement {
	const paddingHorizontal = useMargin();
	return (
		<ScrollView
			keyboardShouldPersistTaps="always"
			contentContainerStyle={[styles.content, { paddingHorizontal }]}
		>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { paddingVertical: 14, gap: 20 },
});

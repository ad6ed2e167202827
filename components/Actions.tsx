import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useMargin } from "@/hooks/useMargin";

interface ActionsProps {
	children: ReactNode;
}

/** The row of words at the foot of a screen, under the thumb. */
export function Actions({ children }: ActionsProps): ReactElement {
	return <View style={[styles.row, { paddingHorizontal: useMargin() }]}>{children}</View>;
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		alignItems: "center",
		paddingVertical: 12,
	},
});

import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsLow, useMargin } from "@/hooks/useMargin";

interface ActionsProps {
	children: ReactNode;
	/** Stands above the row or, on a low screen, in it. */
	aside?: ReactNode;
}

/** The row of words at the foot of a screen, under the thumb. */
export function Actions({ children, aside }: ActionsProps): ReactElement {
	const isLow = useIsLow();
	return (
		<View style={[{ paddingHorizontal: useMargin() }, isLow && styles.low]}>
			{aside && <View style={isLow && styles.fill}>{aside}</View>}
			<View style={[styles.row, isLow ? styles.fill : styles.roomy]}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	low: { flexDirection: "row", columnGap: 24 },
	fill: { flex: 1 },
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		alignItems: "center",
	},
	roomy: { paddingVertical: 12 },
});

import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface OverlayProps {
	children: ReactNode;
	/** A screen that covers the children, which screen readers then skip. */
	cover: ReactNode;
}

export function Overlay({ children, cover }: OverlayProps): ReactElement {
	return (
		<View style={styles.fill}>
			<View aria-hidden={Boolean(cover)} collapsable={false} style={styles.fill}>
				{children}
			</View>
			{cover}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
});

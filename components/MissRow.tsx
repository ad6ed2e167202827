import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Miss } from "@/core/capture/line";
import { IconButton } from "./IconButton";
import { Words } from "./Words";

interface MissRowProps {
	miss: Miss;
	onDismiss(): unknown;
}

export function MissRow({ miss, onDismiss }: MissRowProps): ReactElement {
	return (
		<View testID="not-counted-row" style={styles.row}>
			<View style={styles.words}>
				<Words size="title">{miss.what}</Words>
				<Words tone="problem">{miss.why}</Words>
			</View>
			<IconButton icon="close" size={24} label={`Dismiss ${miss.what}`} onPress={onDismiss} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", paddingVertical: 8 },
	words: { flex: 1 },
});

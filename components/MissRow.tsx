import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Miss } from "@/core/capture/line";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface MissRowProps {
	miss: Miss;
	onDismiss(): unknown;
}

export function MissRow({ miss, onDismiss }: MissRowProps): ReactElement {
	return (
		<View testID="not-counted-row" style={styles.row}>
			<View style={styles.words}>
				<AppText size="title">{miss.what}</AppText>
				<AppText tone="problem">{miss.why}</AppText>
			</View>
			<IconButton icon="close" size={24} label={`Dismiss ${miss.what}`} onPress={onDismiss} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", paddingVertical: 8 },
	words: { flex: 1 },
});

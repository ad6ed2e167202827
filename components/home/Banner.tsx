import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import type { Tone } from "@/components/theme";

interface BannerProps {
	children: string;
	tone: Tone;
	onDismiss(): unknown;
}

export function Banner({ children, tone, onDismiss }: BannerProps): ReactElement {
	return (
		<View style={styles.row}>
			<Notice tone={tone} style={styles.words}>
				{children}
			</Notice>
			<IconButton icon="close" size={24} label="Dismiss" onPress={onDismiss} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	words: { flexGrow: 1, flexShrink: 1 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { WordButton } from "@/components/WordButton";
import type { Backup } from "@/core/exports/copies";
import { downloadBackup } from "@/stores/archive";

interface BackupRowProps {
	backup: Backup;
}

export function BackupRow({ backup }: BackupRowProps): ReactElement {
	return (
		<View testID="backup-row" style={styles.row}>
			<AppText size="title">{backup.name}</AppText>
			<AppText tone="muted">Backup copy</AppText>
			<WordButton word="Download" size="title" onPress={() => downloadBackup(backup)} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: 12, gap: 2 },
});

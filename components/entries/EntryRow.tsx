import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { WordButton } from "@/components/WordButton";
import type { EntryText } from "@/core/sessions/listEntry";

interface EntryRowProps {
	entry: EntryText;
	onPutBack?(): unknown;
	onDismiss?(): unknown;
}

export function EntryRow({ entry, onPutBack, onDismiss }: EntryRowProps): ReactElement {
	const { kind, id, title, why, typed } = entry;
	// The list reuses rows. With the key, the next entry's buttons are new ones under the finger.
	return (
		<View
			key={id}
			testID={kind === "uncounted" ? "not-counted-row" : "not-applied-row"}
			style={styles.row}
		>
			<View style={styles.words}>
				<AppText size="title">{title}</AppText>
				<AppText tone="problem">
					{kind === "uncounted" ? `Not counted. ${why}` : `Counted. ${why}`}
				</AppText>
				{typed !== "" && <AppText tone="muted">Typed: {typed}</AppText>}
				{onPutBack && (
					<WordButton
						testID="put-back"
						word="Put back"
						aria-label={`Put back ${title}`}
						size="title"
						onPress={onPutBack}
						style={styles.putBack}
					/>
				)}
			</View>
			{onDismiss && (
				<IconButton icon="close" size={24} label={`Dismiss ${title}`} onPress={onDismiss} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "flex-start", paddingVertical: 8 },
	words: { flex: 1, paddingTop: 10 },
	putBack: { alignSelf: "flex-start" },
});

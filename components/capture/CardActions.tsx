import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { WordButton } from "@/components/WordButton";
import { TIMES } from "@/core/capture/fields/quantity";
import { type SessionScreen, useView } from "@/hooks/useSessionScreen";

interface CardActionsProps {
	screen: SessionScreen;
}

export function CardActions({ screen }: CardActionsProps): ReactElement {
	const { flow, press } = screen;
	const [canUndo, hasQuantity] = useView(screen, ({ undo, fields }) => [
		undo !== null,
		fields.includes("qty"),
	]);
	return (
		<View style={styles.row}>
			<WordButton
				testID="undo"
				word="Undo"
				size="input"
				tone={canUndo ? "ink" : "muted"}
				onPress={() => press({ kind: "undo" })}
				style={styles.side}
			/>
			{hasQuantity && (
				<WordButton
					testID="times"
					word={`n ${TIMES}`}
					size="input"
					aria-label="Times: for the next read, or by the number that follows"
					onPress={() => press(() => flow.pressKey(TIMES))}
					style={styles.times}
				/>
			)}
			<WordButton
				testID="save-line"
				word="Save line"
				size="input"
				onPress={() => press(() => flow.saveLine())}
				style={[styles.side, styles.end]}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row" },
	side: { flex: 1 },
	end: { alignItems: "flex-end" },
	times: { width: 64, alignItems: "center" },
});

import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { WordButton } from "@/components/WordButton";
import type { CaptureFlow } from "@/core/capture/flow";
import { ERASE_KEY } from "@/core/capture/inputs";

const TALL_ROWS = ["123", "456", "789", `.0${ERASE_KEY}`];
const SHORT_ROWS = [`12345${ERASE_KEY}`, "67890."];

interface NumberPadProps {
	isShort: boolean;
	isLarge: boolean;
	flow: CaptureFlow;
}

/** Always there, since iOS hides its own keyboard while a Bluetooth scanner is paired. */
export const NumberPad = memo(function NumberPad({
	isShort,
	isLarge,
	flow,
}: NumberPadProps): ReactElement {
	return (
		<View testID="number-pad">
			{(isShort ? SHORT_ROWS : TALL_ROWS).map((row) => (
				<View key={row} style={[styles.row, isLarge && styles.large]}>
					{[...row].map((key) => {
						const shared = { onPress: () => flow.pressKey(key), style: styles.key };
						return key === ERASE_KEY ? (
							<IconButton key={key} icon="backspace" size={22} label="Erase" {...shared} />
						) : (
							<WordButton
								key={key}
								word={key}
								aria-label={key === "." ? "Point" : key}
								{...shared}
							/>
						);
					})}
				</View>
			))}
		</View>
	);
});

const styles = StyleSheet.create({
	row: { flexDirection: "row" },
	large: { minHeight: 72 },
	key: { flex: 1, alignItems: "center" },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Viewfinder } from "@/components/camera/Viewfinder";
import { MARGINS, TOUCH } from "@/components/theme";
import { CODE_TYPES } from "@/core/codes/cameraCode";
import { useHeldCamera } from "@/hooks/useHeldCamera";
import type { SessionScreen } from "@/hooks/useSessionScreen";
import { useSoftKeyboard } from "@/hooks/useSoftKeyboard";
import { CardActions } from "./CardActions";
import { CardPane } from "./CardPane";
import { Fields } from "./Fields";
import { useCaptureLayout } from "./layout";
import { NumberPad } from "./NumberPad";
import { ScanRow } from "./ScanRow";

interface CaptureBodyProps {
	screen: SessionScreen;
	onSearch(): void;
	onListMatches(): void;
}

/** What is read stands at the top or left, and what is pressed at the bottom or right. */
export function CaptureBody({ screen, onSearch, onListMatches }: CaptureBodyProps): ReactElement {
	const { isWide, isTablet, hasShortPad, sizes } = useCaptureLayout();
	const camera = useHeldCamera(screen);
	const hasKeyboard = useSoftKeyboard();
	const scanRow = !hasKeyboard && (
		<ScanRow camera={camera} isRoomy={!sizes.isCompact} onSearch={onSearch} />
	);
	// A phone on its side is too low for the pad and the scan button, so each thumb gets one.
	const scansOnLeft = isWide && !isTablet;
	return (
		<View style={[styles.body, isWide && styles.wide, isTablet && styles.tablet]}>
			<View style={styles.fill}>
				<View style={styles.fill}>
					<CardPane screen={screen} sizes={sizes} onListMatches={onListMatches} />
					{camera.watcher && (
						<Viewfinder types={CODE_TYPES} {...camera.watcher} torch={camera.torch} />
					)}
				</View>
				{scansOnLeft && scanRow}
			</View>
			<View style={isWide && styles.rightColumn}>
				<Fields screen={screen} />
				{!hasKeyboard && <NumberPad flow={screen.flow} isShort={hasShortPad} isLarge={isTablet} />}
				<CardActions screen={screen} />
				{!scansOnLeft && scanRow}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	body: { flex: 1, paddingHorizontal: MARGINS.capture },
	wide: { flexDirection: "row", columnGap: MARGINS.narrow },
	tablet: {
		paddingVertical: MARGINS.capture,
		paddingHorizontal: MARGINS.wide,
		columnGap: 2 * MARGINS.wide,
	},
	rightColumn: { flex: 1, minWidth: 6 * TOUCH, maxWidth: 480, justifyContent: "flex-end" },
});

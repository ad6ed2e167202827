import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "@/components/AppText";
import { LineSummary } from "@/components/LineSummary";
import { PressTarget } from "@/components/PressTarget";
import type { CaptureType } from "@/contract/settings";
import type { Line } from "@/core/sessions/line";
import { usePalette } from "@/hooks/usePalette";

interface LineRowProps {
	line: Line;
	type: CaptureType;
	onEdit(line: Line): unknown;
	onDelete(line: Line): void;
}

export function LineRow({ line, type, onEdit, onDelete }: LineRowProps): ReactElement {
	const { ground } = usePalette();
	const swipeable = useRef<SwipeableMethods>(null);
	// A mouse that drags the row also clicks it.
	const isSwiping = useRef(false);
	// The list reuses rows, so one that was swiped open must not stay so for another line.
	useEffect(() => swipeable.current?.reset(), [line.seq]);
	return (
		<Swipeable
			ref={swipeable}
			overshootRight={false}
			onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
			onSwipeableClose={() => (isSwiping.current = false)}
			onSwipeableOpen={() => {
				swipeable.current?.close();
				onDelete(line);
			}}
			renderRightActions={() => (
				<View aria-hidden style={styles.delete}>
					<AppText size="title" tone="problem">
						Delete
					</AppText>
				</View>
			)}
		>
			<View style={{ backgroundColor: ground }}>
				<PressTarget
					testID={`line-${line.seq}`}
					accessibilityHint="Edit or delete this line"
					onPress={() => isSwiping.current || onEdit(line)}
					style={styles.row}
				>
					<LineSummary line={line} type={type} />
				</PressTarget>
			</View>
		</Swipeable>
	);
}

const styles = StyleSheet.create({
	row: { paddingVertical: 10 },
	delete: { width: 96, alignItems: "flex-end", justifyContent: "center" },
});

import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "@/components/AppText";
import { PressTarget } from "@/components/PressTarget";
import { formatExpiry } from "@/core/capture/expiry";
import { type Line, nameOf, formatQuantity } from "@/core/capture/line";
import { usePalette } from "@/hooks/usePalette";

interface LineRowProps {
	line: Line;
	onEdit(line: Line): void;
	onDelete(line: Line): void;
}

export function LineRow({ line, onEdit, onDelete }: LineRowProps): ReactElement {
	const { ground } = usePalette();
	const swipeable = useRef<SwipeableMethods>(null);
	// A mouse that drags the row also clicks it.
	const isSwiping = useRef(false);
	// The list reuses rows, so one that was swiped open must not stay so for another line.
	useEffect(() => swipeable.current?.reset(), [line.seq]);
	const { seq, code, itemKnown, lot, expiry, note } = line;
	const details = [
		`#${seq}`,
		itemKnown ? code : "not in catalogue",
		lot && `lot ${lot}`,
		expiry && formatExpiry(expiry),
		note,
	];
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
					testID={`line-${seq}`}
					accessibilityHint="Edit or delete this line"
					onPress={() => isSwiping.current || onEdit(line)}
					style={styles.row}
				>
					<View style={styles.words}>
						<AppText size="title" numberOfLines={2}>
							{nameOf(line)}
						</AppText>
						<AppText size="label" tone="muted">
							{details.filter(Boolean).join(" · ")}
						</AppText>
					</View>
					<AppText size="input">{formatQuantity(line.qty, line.unit)}</AppText>
				</PressTarget>
			</View>
		</Swipeable>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 16, paddingVertical: 10 },
	words: { flex: 1 },
	delete: { width: 96, alignItems: "flex-end", justifyContent: "center" },
});

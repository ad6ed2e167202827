import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/hooks/usePalette";

interface ScrollMarkProps {
	view: number;
	content: number;
	offset: number;
}

/** It stays for as long as there is more to see. The platform's own shows only during a scroll. */
export function ScrollMark({ view, content, offset }: ScrollMarkProps): ReactElement | null {
	const backgroundColor = usePalette().ink;
	if (view === 0 || content <= view + 1) return null;
	const scale = view / content;
	const top = Math.max(0, Math.min(offset, content - view)) * scale;
	return (
		<View testID="scroll-mark" style={[styles.track, { backgroundColor }]}>
			<View style={[styles.thumb, { backgroundColor, top, height: view * scale }]} />
		</View>
	);
}

const styles = StyleSheet.create({
	track: { position: "absolute", top: 0, bottom: 0, right: 10, width: 1, pointerEvents: "none" },
	thumb: { width: 5, left: -2 },
});

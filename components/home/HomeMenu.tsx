import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { Settings } from "@/contract/settings";
import { useSideMargin } from "@/hooks/useMargin";
import { HomeStatus } from "./HomeStatus";
import { ScrollMark } from "./ScrollMark";
import { TypeGrid } from "./TypeGrid";

interface HomeMenuProps {
	settings: Settings;
}

/** The header scrolls with the grid, so that no notice can leave the types without room. */
export function HomeMenu({ settings }: HomeMenuProps): ReactElement {
	const margin = useSideMargin();
	const [heights, setHeights] = useState({ view: 0, status: 0, content: 0 });
	const [offset, setOffset] = useState(0);
	// A tab that is out of sight measures nothing, and would come back laid out for that.
	const measured = (part: keyof typeof heights, height: number): void =>
		void (height > 0 && setHeights((earlier) => ({ ...earlier, [part]: height })));
	return (
		<View style={styles.fill}>
			<ScrollView
				showsVerticalScrollIndicator={false}
				scrollEventThrottle={32}
				onLayout={({ nativeEvent }) => measured("view", nativeEvent.layout.height)}
				onContentSizeChange={(_width, height) => measured("content", height)}
				onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
			>
				<View onLayout={({ nativeEvent }) => measured("status", nativeEvent.layout.height)}>
					<HomeStatus settings={settings} margin={margin} />
				</View>
				<TypeGrid
					settings={settings}
					height={heights.view > 0 ? heights.view - heights.status : Infinity}
					margin={margin}
				/>
			</ScrollView>
			<ScrollMark view={heights.view} content={heights.content} offset={offset} />
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
});

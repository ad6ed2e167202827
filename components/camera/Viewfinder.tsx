import { type ReactElement, useState } from "react";
import { type LayoutRectangle, Platform, StyleSheet, View } from "react-native";
import { NORMAL } from "@/components/theme";
import type { Ring } from "@/core/codes/aim";
import type { CameraCode, CodeType } from "@/core/codes/cameraCode";
import { createFrameJudge } from "@/core/codes/cameraFrames";
import type { RawRead } from "@/core/codes/rawRead";
import { showProblem } from "@/hooks/attempt";
import { AimRing } from "./AimRing";
import { Feed } from "./Feed";

/**
 * The ring's radius, as a share of the preview's longer side. Android reports only one code of a
 * frame, so its ring leaves a neighbour no room beside the aimed code.
 */
const RING_SHARE = Platform.OS === "android" ? 0.06 : 0.15;
const MAX_SHARE_OF_SHORTER_SIDE = 0.45;

export interface CameraWatcher {
	/** Whether one frame is enough for this read. The first one that is given is kept. */
	isTrusted(read: RawRead): Promise<boolean>;
	/** Called again and again, for as long as the code is aimed at. */
	onRead(read: RawRead): void;
	onReady?(): void;
	onFailure?(): void;
}

interface ViewfinderProps extends CameraWatcher {
	types: readonly CodeType[];
	torch?: boolean;
}

function ringIn({ width, height }: LayoutRectangle): Ring {
	const radius = Math.min(
		RING_SHARE * Math.max(width, height),
		MAX_SHARE_OF_SHORTER_SIDE * Math.min(width, height),
	);
	return { centre: { x: width / 2, y: height / 2 }, radius };
}

/** The camera runs for as long as this is mounted, and reads what its ring is aimed at. */
export function Viewfinder({ types, torch = false, ...watcher }: ViewfinderProps): ReactElement {
	const [isReady, setIsReady] = useState(false);
	const [ring, setRing] = useState<Ring | null>(null);
	const [judge] = useState(() =>
		createFrameJudge({ isTrusted: watcher.isTrusted, now: () => performance.now() }),
	);

	async function onCode(code: CameraCode): Promise<void> {
		const read = ring && (await judge(code, ring));
		if (read) watcher.onRead(read);
	}

	return (
		<View
			testID="viewfinder"
			onLayout={({ nativeEvent }) => setRing(ringIn(nativeEvent.layout))}
			style={styles.frame}
		>
			<Feed
				types={types}
				torch={torch && isReady}
				onCode={onCode}
				onReady={() => {
					setIsReady(true);
					watcher.onReady?.();
				}}
				onFailure={(cause) => {
					showProblem(`The camera did not start: ${cause}`);
					watcher.onFailure?.();
				}}
			/>
			{ring && <AimRing radius={ring.radius} />}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: {
		...StyleSheet.absoluteFill,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: NORMAL.ground,
	},
});

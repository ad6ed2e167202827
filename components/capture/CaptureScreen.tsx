import type { BarcodeType } from "expo-camera";
import { useKeepAwake } from "expo-keep-awake";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Viewfinder } from "@/components/camera/Viewfinder";
import { Column } from "@/components/Column";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Overlay } from "@/components/Overlay";
import { ScannerInput } from "@/components/scanner/ScannerInput";
import { Screen } from "@/components/Screen";
import { MARGINS } from "@/components/theme";
import type { CaptureType, Settings } from "@/core/account/settings";
import { CAPTURE_TYPE_NAMES } from "@/core/capture/captureTypes";
import { goHome } from "@/hooks/goHome";
import { useCapture } from "@/hooks/useCapture";
import { useHeldCamera } from "@/hooks/useHeldCamera";
import { useCaptureBlock } from "@/stores/standing";
import { CaptureSearch } from "./CaptureSearch";
import { CARD_SIZES } from "./cardSizes";
import { Controls } from "./Controls";
import { ItemCard } from "./ItemCard";
import { LineCount } from "./LineCount";
import { NotCountedScreen } from "./NotCountedScreen";

const BARCODE_TYPES: BarcodeType[] = [
	"ean13",
	"ean8",
	"upc_a",
	"upc_e",
	"itf14",
	"code128",
	"code39",
	"qr",
	"datamatrix",
];
/** Below this height, a pad of four rows would leave the item card too little room. */
const SHORT_BELOW = 740;
const TABLET_FROM = 600;

interface CaptureScreenProps {
	type: CaptureType;
	settings: Settings;
}

export function CaptureScreen({ type, settings }: CaptureScreenProps): ReactElement {
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	const { capture, keys, cover, setCover } = useCapture(type, settings);
	const { flow, sheet, sessionId } = capture;
	const camera = useHeldCamera(flow);
	const blocked = useCaptureBlock(settings.company.id);
	const { width, height } = useWindowDimensions();
	const [isWide, isShort] = [width > height, height < SHORT_BELOW];
	const isTablet = Math.min(width, height) >= TABLET_FROM;

	async function openSummary(): Promise<void> {
		await flow.leave();
		router.navigate(`/summary/${sessionId}`);
	}

	const covers = {
		search: <CaptureSearch flow={flow} keys={keys} onClose={() => setCover(null)} />,
		notCounted: <NotCountedScreen sheet={sheet} onClose={() => setCover(null)} />,
	};
	return (
		<>
			<Overlay cover={cover && covers[cover]}>
				<Screen
					title={CAPTURE_TYPE_NAMES[type.id]}
					subtitle={<LineCount sheet={sheet} />}
					onTitlePress={() => setCover("notCounted")}
					onBack={goHome}
					action={
						<IconButton testID="open-summary" icon="check" label="Summary" onPress={openSummary} />
					}
				>
					{blocked ? (
						<Column>
							<Notice size="title">{blocked}</Notice>
						</Column>
					) : (
						<View style={[styles.body, isWide && styles.wide, isTablet && styles.tablet]}>
							<View style={styles.fill}>
								<ItemCard
									capture={capture}
									sizes={CARD_SIZES[isTablet ? "tablet" : isShort ? "compact" : "regular"]}
								/>
								{camera.onFrame && (
									<Viewfinder types={BARCODE_TYPES} onFrame={camera.onFrame} torch={camera.torch} />
								)}
							</View>
							<View style={isWide && styles.rightColumn}>
								<Controls
									capture={capture}
									type={type}
									keys={keys}
									camera={camera}
									isShort={isShort}
									onSearch={() => setCover("search")}
								/>
							</View>
						</View>
					)}
				</Screen>
			</Overlay>
			<ScannerInput keys={keys} />
		</>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	body: { flex: 1, paddingHorizontal: MARGINS.capture },
	wide: { flexDirection: "row", columnGap: MARGINS.narrow },
	tablet: { padding: MARGINS.wide, paddingHorizontal: MARGINS.wide, columnGap: 2 * MARGINS.wide },
	rightColumn: { flex: 1, maxWidth: 480, justifyContent: "flex-end" },
});

import { type BarcodeType, CameraView } from "expo-camera";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { NORMAL } from "@/components/theme";
import type { Frame } from "@/core/codes/cameraFrames";
import { holdCamera } from "@/device/camera";
import { showProblem } from "@/hooks/attempt";

interface ViewfinderProps {
	types: BarcodeType[];
	/** The camera keeps the first one that it is given. */
	onFrame(frame: Frame): void;
	torch?: boolean;
}

/** The camera runs for as long as this is mounted. */
export function Viewfinder({ types, onFrame, torch = false }: ViewfinderProps): ReactElement {
	const [isReady, setIsReady] = useState(false);
	useEffect(holdCamera, []);
	return (
		<View testID="viewfinder" style={styles.frame}>
			<CameraView
				facing="back"
				barcodeScannerSettings={{ barcodeTypes: types }}
				onBarcodeScanned={onFrame}
				onCameraReady={() => setIsReady(true)}
				onMountError={({ message }) => showProblem(`The camera can't start: ${message}`)}
				enableTorch={torch && isReady}
				style={StyleSheet.absoluteFill}
			/>
			<View style={styles.aim}>
				<View style={styles.aimLine} />
			</View>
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
	aim: {
		width: "72%",
		height: "44%",
		justifyContent: "center",
		borderWidth: 2,
		borderColor: NORMAL.ink,
		outlineWidth: 1,
		outlineStyle: "solid",
		outlineColor: NORMAL.ground,
	},
	aimLine: { height: 2, marginHorizontal: 12, backgroundColor: NORMAL.problem },
});

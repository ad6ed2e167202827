import { CameraView } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { FeedProps } from "./feedProps";

/** The camera's picture, cropped to fill its parent, and the codes in it. */
export function Feed({ types, torch, onReady, onCode, onFailure }: FeedProps): ReactElement {
	return (
		<CameraView
			facing="back"
			barcodeScannerSettings={{ barcodeTypes: [...types] }}
			onBarcodeScanned={onCode}
			onCameraReady={onReady}
			onMountError={({ message }) => onFailure(message)}
			enableTorch={torch}
			style={StyleSheet.absoluteFill}
		/>
	);
}

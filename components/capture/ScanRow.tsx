import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import type { HeldCamera } from "@/hooks/useHeldCamera";
import { HoldToScan } from "./HoldToScan";

interface ScanRowProps {
	camera: HeldCamera;
	isRoomy: boolean;
	onSearch(): void;
}

export function ScanRow({ camera, isRoomy, onSearch }: ScanRowProps): ReactElement {
	return (
		<View style={[styles.row, isRoomy && styles.roomy]}>
			<IconButton icon="search" label="Search the catalogue" onPress={onSearch} />
			<HoldToScan camera={camera} height={isRoomy ? 64 : 52} />
			<IconButton
				icon={camera.torch ? "flashlight-on" : "flashlight-off"}
				role="switch"
				aria-checked={camera.torch}
				label="Torch"
				tone={camera.torch ? "ink" : "muted"}
				onPress={camera.toggleTorch}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: 4, marginHorizontal: -8, marginBottom: 6 },
	roomy: { marginTop: 4, marginBottom: 10 },
});

import { type ReactElement, useCallback, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "@/components/IconButton";
import type { KeyRouter } from "@/components/scanner/KeyRouter";
import { WordButton } from "@/components/WordButton";
import type { CaptureType } from "@/core/account/settings";
import { noteIsPrice } from "@/core/capture/captureTypes";
import type { InputName } from "@/core/capture/draft";
import type { HeldCamera } from "@/hooks/useHeldCamera";
import { useSoftKeyboard } from "@/hooks/useSoftKeyboard";
import type { Capture } from "@/stores/capture";
import { Fields } from "./Fields";
import { HoldToScan } from "./HoldToScan";
import { NumberPad } from "./NumberPad";

interface ControlsProps {
	capture: Capture;
	type: CaptureType;
	keys: KeyRouter;
	camera: HeldCamera;
	isShort: boolean;
	onSearch(): void;
}

function usualTarget({ id, fields }: CaptureType): InputName {
	return fields.qty ? "qty" : fields.note && noteIsPrice(id) ? "note" : "code";
}

export function Controls({
	capture,
	type,
	keys,
	camera,
	isShort,
	onSearch,
}: ControlsProps): ReactElement {
	const { flow, view } = capture;
	const canUndo = useStore(view, (latest) => latest.canUndo);
	const padTarget = useSyncExternalStore(keys.watchFocus, keys.focusedField) ?? usualTarget(type);
	const onKey = useCallback((key: string) => flow.pressKey(padTarget, key), [flow, padTarget]);
	const hasKeyboard = useSoftKeyboard();
	const thenScan = (action: () => Promise<void>) => (): void => {
		void action();
		keys.focusScanner();
	};
	return (
		<View>
			<Fields capture={capture} type={type} keys={keys} padTarget={padTarget} />
			{!hasKeyboard && <NumberPad isShort={isShort} onKey={onKey} />}
			<View style={styles.actions}>
				<WordButton
					testID="undo"
					word="Undo"
					size="input"
					tone={canUndo ? "ink" : "muted"}
					onPress={thenScan(() => flow.undo())}
					style={styles.side}
				/>
				{type.fields.qty && (
					<WordButton
						word="n ×"
						size="input"
						testID="times"
						aria-label="Times: use this quantity for the next read"
						onPress={thenScan(() => flow.times())}
						style={styles.times}
					/>
				)}
				<WordButton
					testID="save-line"
					word="Save line"
					size="input"
					onPress={thenScan(() => flow.saveLine())}
					style={[styles.side, styles.end]}
				/>
			</View>
			{!hasKeyboard && (
				<View style={[styles.scanRow, !isShort && styles.roomy]}>
					<IconButton icon="search" label="Search the catalogue" onPress={onSearch} />
					<HoldToScan camera={camera} height={isShort ? 52 : 68} />
					<IconButton
						icon={camera.torch ? "flashlight-on" : "flashlight-off"}
						role="switch"
						aria-checked={camera.torch}
						label="Torch"
						tone={camera.torch ? "ink" : "muted"}
						onPress={camera.toggleTorch}
					/>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	actions: { flexDirection: "row" },
	side: { flex: 1 },
	end: { alignItems: "flex-end" },
	times: { width: 64, alignItems: "center" },
	scanRow: { flexDirection: "row", gap: 4, marginHorizontal: -8, marginBottom: 6 },
	roomy: { marginVertical: 10 },
});

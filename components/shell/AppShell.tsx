import { PublicSans_400Regular } from "@expo-google-fonts/public-sans/400Regular";
import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Overlay } from "@/components/Overlay";
import { ScannerInput } from "@/components/scanner/ScannerInput";
import { FONT, NORMAL } from "@/components/theme";
import { UPDATE_NEEDED } from "@/core/account/gates";
import { usePalette } from "@/hooks/usePalette";
import { launch, useLaunch } from "@/stores/launch";
import { useVersionStatus } from "@/stores/gates";
import { Barrier } from "./Barrier";
import { Toasts } from "./Toasts";

interface AppShellProps {
	/** Rendered once the stored data is open. */
	children: ReactNode;
}

export function AppShell({ children }: AppShellProps): ReactElement {
	const [hasFonts, fontError] = useFonts({ [FONT]: PublicSans_400Regular, ...MaterialIcons.font });
	const { isReady, notice } = useLaunch();
	const isTooOld = useVersionStatus() === "blocked";
	const palette = usePalette();
	useEffect(() => {
		const launched = launch();
		return () => void launched.then((stop) => stop?.());
	}, []);
	useEffect(() => void setBackgroundColorAsync(palette.ground), [palette]);

	const canShow = isReady && (hasFonts || fontError !== null);
	const message = isTooOld
		? `${UPDATE_NEEDED}. Your sessions are kept, and queued files are still being sent.`
		: notice;
	return (
		<GestureHandlerRootView style={styles.fill}>
			<StatusBar style={palette === NORMAL ? "light" : "dark"} />
			{canShow && <ScannerInput />}
			<Overlay cover={(!canShow || isTooOld) && <Barrier message={message} />}>
				{canShow && children}
			</Overlay>
			<Toasts />
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
});

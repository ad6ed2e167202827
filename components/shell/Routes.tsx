import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { usePalette } from "@/hooks/usePalette";
import { useAccount } from "@/stores/account";

/** iOS 26 swipes back from anywhere on the screen, which would take a finger that holds or swipes. */
const NO_SWIPE_BACK = { gestureEnabled: false };

export function Routes(): ReactElement {
	const stage = useAccount(({ grant, isPrepared }) =>
		!grant ? "signedOut" : isPrepared ? "ready" : "preparing",
	);
	const { ground } = usePalette();
	return (
		<Stack
			screenOptions={{
				headerShown: false,
				animation: "none",
				contentStyle: { backgroundColor: ground },
			}}
		>
			<Stack.Protected guard={stage === "ready"}>
				<Stack.Screen name="(tabs)" />
				<Stack.Screen name="look-up" />
				<Stack.Screen name="+not-found" />
				<Stack.Screen name="capture/[type]" options={NO_SWIPE_BACK} />
				<Stack.Screen name="summary/[session]" options={NO_SWIPE_BACK} />
			</Stack.Protected>
			<Stack.Protected guard={stage === "preparing"}>
				<Stack.Screen name="first-download" />
			</Stack.Protected>
			<Stack.Protected guard={stage === "signedOut"}>
				<Stack.Screen name="sign-in/index" />
				<Stack.Screen name="sign-in/qr" />
			</Stack.Protected>
		</Stack>
	);
}

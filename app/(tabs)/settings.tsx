import { useFocusEffect } from "expo-router";
import { type ReactElement, useCallback, useState } from "react";
import { Confirmation } from "@/components/Confirmation";
import { Overlay } from "@/components/Overlay";
import { Screen } from "@/components/Screen";
import { PinForm } from "@/components/settings/PinForm";
import { SettingsList } from "@/components/settings/SettingsList";
import { signOut, useAccount } from "@/stores/account";

/** The gate and the settings are one route, so no address leads around the gate. */
export default function SettingsScreen(): ReactElement | null {
	const settings = useAccount((account) => account.settings);
	const [stage, setStage] = useState<"locked" | "open" | "signingOut">("locked");
	useFocusEffect(useCallback(() => () => setStage("locked"), []));
	if (!settings) return null;
	const cover = stage === "signingOut" && (
		<Confirmation
			isTab
			question="Sign out?"
			detail="Sessions and unsent files stay on this device. Signing in again needs the network."
			verb="Sign out"
			onConfirm={signOut}
			onClose={() => setStage("open")}
		/>
	);
	return (
		<Overlay cover={cover}>
			<Screen isTab title="Settings">
				{stage === "locked" ? (
					<PinForm pinHash={settings.device.pinHash} onUnlock={() => setStage("open")} />
				) : (
					<SettingsList settings={settings} onSignOut={() => setStage("signingOut")} />
				)}
			</Screen>
		</Overlay>
	);
}

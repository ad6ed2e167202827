import { useFocusEffect } from "expo-router";
import { type ReactElement, useCallback, useState } from "react";
import { Confirmation } from "@/components/Confirmation";
import { Layers } from "@/components/Layers";
import { Screen } from "@/components/Screen";
import { signOut, useAccount } from "@/stores/account";
import { PinForm } from "./PinForm";
import { SettingsList } from "./SettingsList";

/** The gate and the settings are one route, so no address leads around the gate. */
export function SettingsScreen(): ReactElement | null {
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
		<Layers cover={cover}>
			<Screen isTab title="Settings">
				{stage === "locked" ? (
					<PinForm pinHash={settings.device.pinHash} onUnlock={() => setStage("open")} />
				) : (
					<SettingsList settings={settings} onSignOut={() => setStage("signingOut")} />
				)}
			</Screen>
		</Layers>
	);
}

import { type ReactElement, useState } from "react";
import { Overlay } from "@/components/Overlay";
import { Screen } from "@/components/Screen";
import { FailureLog } from "@/components/settings/FailureLog";
import { PinForm } from "@/components/settings/PinForm";
import { SettingsList } from "@/components/settings/SettingsList";
import { SignOutQuestion } from "@/components/settings/SignOutQuestion";
import { useVisit } from "@/hooks/useVisit";
import { useAccount } from "@/stores/account";

/** The gate and the settings are one route, so no address leads around the gate. */
function GatedSettings(): ReactElement | null {
	const settings = useAccount((account) => account.settings);
	const [stage, setStage] = useState<"locked" | "open" | "signingOut" | "log">("locked");
	if (!settings) return null;
	const open = (): void => setStage("open");
	const cover =
		stage === "signingOut" ? (
			<SignOutQuestion isTab onClose={open} />
		) : (
			stage === "log" && <FailureLog onClose={open} />
		);
	return (
		<Overlay cover={cover}>
			<Screen isTab title="Settings">
				{stage === "locked" ? (
					<PinForm pinHash={settings.device.pinHash} onUnlock={open} />
				) : (
					<SettingsList
						settings={settings}
						onShowLog={() => setStage("log")}
						onSignOut={() => setStage("signingOut")}
					/>
				)}
			</Screen>
		</Overlay>
	);
}

/** Each visit has a gate of its own, so neither a typed PIN nor a late yes carries over. */
export default function SettingsScreen(): ReactElement {
	return <GatedSettings key={useVisit()} />;
}

import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { DotSwitch } from "@/components/DotSwitch";
import { RefreshStatus } from "@/components/RefreshStatus";
import { WordButton } from "@/components/WordButton";
import type { Settings } from "@/contract/settings";
import { formatLicence } from "@/core/account/licence";
import { appVersion } from "@/device/system";
import { showRemark } from "@/hooks/attempt";
import { setPreferences, usePreferences } from "@/stores/preferences";
import { useNow } from "@/stores/gates";
import { refreshAll, refreshSettings } from "@/stores/sync";
import { AffixField } from "./AffixField";
import { BackupInfo } from "./BackupInfo";

interface SettingsListProps {
	settings: Settings;
	onShowLog(): void;
	onSignOut(): void;
}

export function SettingsList({
	settings: { device },
	onShowLog,
	onSignOut,
}: SettingsListProps): ReactElement {
	const { beep, vibrate, inverted } = usePreferences();
	const licence = useNow((now) => formatLicence(device.licenceValidUntil, now));
	return (
		<Column>
			<View>
				<DotSwitch label="Beep" isOn={beep} onChange={(isOn) => setPreferences({ beep: isOn })} />
				<DotSwitch
					label="Vibrate"
					isOn={vibrate}
					onChange={(isOn) => setPreferences({ vibrate: isOn })}
				/>
				<DotSwitch
					label="Invert colours"
					isOn={inverted}
					onChange={(isOn) => setPreferences({ inverted: isOn })}
				/>
			</View>
			<View>
				<WordButton
					word="Refresh catalogue"
					size="input"
					onPress={() => refreshAll({ full: true })}
				/>
				<WordButton
					word="Refresh settings"
					size="input"
					onPress={() => refreshSettings().then(() => showRemark("Settings are up to date"))}
				/>
				{/* Its height changes by itself, which must move no switch under a finger. */}
				<RefreshStatus />
			</View>
			<AffixField
				name="scannerPrefix"
				testID="scanner-prefix"
				label="Scanner prefix, before the code"
			/>
			<AffixField
				name="scannerSuffix"
				testID="scanner-suffix"
				label="Scanner suffix, before its Enter or Tab"
			/>
			<BackupInfo />
			<View>
				<AppText>{licence}</AppText>
				<AppText>
					{device.label} ({device.id})
				</AppText>
				<AppText>Version {appVersion}</AppText>
			</View>
			<View>
				<WordButton testID="open-log" word="Problem log" size="input" onPress={onShowLog} />
				<WordButton word="Sign out" size="input" onPress={onSignOut} />
			</View>
		</Column>
	);
}

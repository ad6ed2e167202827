import type { ReactElement } from "react";
import { HomeMenu } from "@/components/home/HomeMenu";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { openLookUp } from "@/hooks/lookUp";
import { useAccount } from "@/stores/account";
import { refreshAll } from "@/stores/sync";

export default function HomeScreen(): ReactElement | null {
	const settings = useAccount((account) => account.settings);
	if (!settings) return null;
	return (
		<Screen
			isTab
			title={settings.company.name}
			leading={
				<IconButton
					testID="open-search"
					icon="search"
					label="Look up an item"
					onPress={() => openLookUp()}
				/>
			}
			action={
				<IconButton
					testID="refresh-catalogue"
					icon="refresh"
					label="Refresh the catalogue"
					onPress={() => refreshAll()}
				/>
			}
		>
			<HomeMenu settings={settings} />
		</Screen>
	);
}

import type { ReactElement } from "react";
import { HomeStatus } from "@/components/home/HomeStatus";
import { TypeGrid } from "@/components/home/TypeGrid";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { openLookUp } from "@/hooks/lookUp";
import { useSideMargin } from "@/hooks/useMargin";
import { useSessions } from "@/hooks/useSessions";
import { useAccount } from "@/stores/account";
import { refreshAll } from "@/stores/sync";

export default function HomeScreen(): ReactElement | null {
	const settings = useAccount((account) => account.settings);
	const all = useSessions();
	const margin = useSideMargin();
	if (!settings) return null;
	const open = all.filter(
		({ state, companyId }) => state === "open" && companyId === settings.company.id,
	);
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
			<HomeStatus sessions={all} margin={margin} />
			<TypeGrid settings={settings} openSessions={open} margin={margin} />
		</Screen>
	);
}

import { useShallow } from "zustand/react/shallow";
import { type RefreshStatus, refreshStatus } from "@/core/catalogue/status";
import { useAccount } from "@/stores/account";
import { useCatalogue } from "@/stores/catalogue";
import { useNow } from "@/stores/gates";
import { useSync } from "@/stores/sync";

export function useRefreshStatus(): RefreshStatus | null {
	const { info, outcome } = useCatalogue();
	const check = useSync((state) => state.check);
	const announcedVersion = useAccount(({ settings }) => settings?.company.catalogueVersion ?? 0);
	return useNow(
		useShallow((now) => refreshStatus({ info, outcome, check, announcedVersion, now })),
	);
}

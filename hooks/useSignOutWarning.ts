import { signOutWarning } from "@/core/account/gates";
import { useAccount } from "@/stores/account";
import { useNow } from "@/stores/gates";
import { useSessions } from "./useSessions";

export function useSignOutWarning(): string | null {
	const queued = useSessions().filter(({ state }) => state === "queued").length;
	const settings = useAccount((account) => account.settings);
	return useNow((now) => signOutWarning(queued, settings, now));
}

import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import type { Backup } from "@/core/exports/copies";
import type { ExportedSession } from "@/core/sessions/session";
import { computerAccess } from "@/device/sharedFolder";
import { useAccount } from "@/stores/account";
import { archive } from "@/stores/archive";
import { sessions } from "@/stores/sessions";
import { attempt } from "./attempt";
import { useSessions } from "./useSessions";

interface QueueRows {
	/** Undelivered files first. In a browser, which has no folders to show, deleted sessions' backups last. */
	rows: (ExportedSession | Backup)[];
	hasOtherCompanies: boolean;
}

export function useQueueRows(): QueueRows {
	useSessions();
	const files = sessions.exported();
	const ownCompany = useAccount(({ settings }) => settings?.company.id);
	const isFocused = useIsFocused();
	const [backups, setBackups] = useState<Backup[]>([]);
	useEffect(() => {
		if (isFocused && computerAccess === "download")
			void attempt(() => archive.loneBackups().then(setBackups));
	}, [isFocused, files.length]);
	const thoseIn = (state: string): ExportedSession[] =>
		files.filter((file) => file.state === state);
	return {
		rows: [...thoseIn("queued"), ...thoseIn("sent"), ...backups],
		hasOtherCompanies: files.some(({ companyId }) => companyId !== ownCompany),
	};
}

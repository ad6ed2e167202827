import type { ReactElement } from "react";
import { AppShell } from "@/components/shell/AppShell";
import { Routes } from "@/components/shell/Routes";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

/** Home lies under every screen, also after a reload in a browser. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactElement {
	return (
		<AppShell>
			<Routes />
		</AppShell>
	);
}

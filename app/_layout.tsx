import type { ReactElement } from "react";
import { AppShell } from "@/components/shell/AppShell";
import { Routes } from "@/components/shell/Routes";

export default function RootLayout(): ReactElement {
	return (
		<AppShell>
			<Routes />
		</AppShell>
	);
}

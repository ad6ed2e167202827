import type { ErrorBoundaryProps } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { Column } from "@/components/Column";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { WordButton } from "@/components/WordButton";
import { signal } from "@/stores/preferences";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
	// The operator may be scanning, and not looking.
	useEffect(() => signal("problem"), []);
	return (
		<Screen title="Store Inventory">
			<Column>
				<Notice size="title">{`This screen has failed. Every saved line is kept. (${error.message})`}</Notice>
				<WordButton word="Try again" onPress={retry} />
			</Column>
		</Screen>
	);
}

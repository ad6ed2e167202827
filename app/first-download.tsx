import type { ReactElement } from "react";
import { Actions } from "@/components/Actions";
import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { Notice } from "@/components/Notice";
import { RefreshStatus } from "@/components/RefreshStatus";
import { Screen } from "@/components/Screen";
import { WordButton } from "@/components/WordButton";
import { signOut, useAccount } from "@/stores/account";
import { useCatalogue } from "@/stores/catalogue";
import { refreshAll, useSync } from "@/stores/sync";

export default function FirstDownloadScreen(): ReactElement {
	const company = useAccount(({ settings }) => settings?.company.name);
	const settingsFailure = useSync(({ failure }) => failure);
	const downloadFailed = useCatalogue(({ result }) => result?.failed);
	return (
		<Screen title={company ?? "Signed in"}>
			<Column>
				<AppText size="input">Getting this device ready to work offline</AppText>
				<Notice>{settingsFailure}</Notice>
				{company && <RefreshStatus />}
			</Column>
			{(settingsFailure !== null || downloadFailed) && (
				<Actions>
					<WordButton word="Sign out" size="input" onPress={signOut} />
					<WordButton word="Try again" onPress={refreshAll} />
				</Actions>
			)}
		</Screen>
	);
}

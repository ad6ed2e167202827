import type { ReactElement } from "react";
import { Actions } from "@/components/Actions";
import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { RefreshStatus } from "@/components/RefreshStatus";
import { Screen } from "@/components/Screen";
import { WordButton } from "@/components/WordButton";
import { useRefreshStatus } from "@/hooks/useRefreshStatus";
import { signOut, useAccount } from "@/stores/account";
import { useCatalogue } from "@/stores/catalogue";
import { useCaptureBlock } from "@/stores/gates";
import { refreshAll } from "@/stores/sync";

export default function FirstDownloadScreen(): ReactElement {
	const company = useAccount(({ settings }) => settings?.company);
	const hasFailed = useRefreshStatus()?.kind === "failure";
	const isStuck = useCatalogue(({ progress, isStalled }) => (progress ? isStalled : hasFailed));
	const awaited = useCaptureBlock();
	return (
		<Screen title={company?.name || "Signed in"}>
			<Column>
				<AppText size="input">Getting this device ready to work offline</AppText>
				{company || hasFailed ? <RefreshStatus /> : <AppText>{awaited}</AppText>}
			</Column>
			{isStuck && (
				<Actions>
					<WordButton word="Sign out" size="input" onPress={signOut} />
					<WordButton word="Try again" onPress={() => refreshAll()} />
				</Actions>
			)}
		</Screen>
	);
}

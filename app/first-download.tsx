import { type ReactElement, useState } from "react";
import { Actions } from "@/components/Actions";
import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { Overlay } from "@/components/Overlay";
import { RefreshStatus } from "@/components/RefreshStatus";
import { Screen } from "@/components/Screen";
import { SignOutQuestion } from "@/components/settings/SignOutQuestion";
import { WordButton } from "@/components/WordButton";
import { useRefreshStatus } from "@/hooks/useRefreshStatus";
import { useSignOutWarning } from "@/hooks/useSignOutWarning";
import { signOut, useAccount } from "@/stores/account";
import { useCatalogue } from "@/stores/catalogue";
import { useCaptureBlock } from "@/stores/gates";
import { refreshAll } from "@/stores/sync";

export default function FirstDownloadScreen(): ReactElement {
	const company = useAccount(({ settings }) => settings?.company);
	const hasFailed = useRefreshStatus()?.kind === "failure";
	const isStuck = useCatalogue(({ progress, isStalled }) => (progress ? isStalled : hasFailed));
	const awaited = useCaptureBlock();
	const needsAsking = useSignOutWarning() !== null;
	const [isAsking, setIsAsking] = useState(false);
	return (
		<Overlay cover={isAsking && <SignOutQuestion onClose={() => setIsAsking(false)} />}>
			<Screen title={company?.name || "Signed in"}>
				<Column>
					<AppText size="input">Getting this device ready to work offline</AppText>
					{company || hasFailed ? <RefreshStatus /> : <AppText>{awaited}</AppText>}
				</Column>
				{isStuck && (
					<Actions>
						<WordButton
							word="Sign out"
							size="input"
							onPress={needsAsking ? () => setIsAsking(true) : signOut}
						/>
						<WordButton word="Try again" onPress={() => refreshAll()} />
					</Actions>
				)}
			</Screen>
		</Overlay>
	);
}

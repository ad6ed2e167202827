import { useKeepAwake } from "expo-keep-awake";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { CaptureBody } from "@/components/capture/CaptureBody";
import { CaptureSearch } from "@/components/capture/CaptureSearch";
import { LineCount } from "@/components/capture/LineCount";
import { SharedCodeList } from "@/components/capture/SharedCodeList";
import { Column } from "@/components/Column";
import { OpenEntries } from "@/components/entries/OpenEntries";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Overlay } from "@/components/Overlay";
import { Screen } from "@/components/Screen";
import { goBackToTab } from "@/hooks/leaveScreen";
import { useCapture } from "@/hooks/useCapture";
import { useView } from "@/hooks/useSessionScreen";
import { useAccount } from "@/stores/account";
import { type Capture, openCapture } from "@/stores/capture";
import { useCaptureBlock } from "@/stores/gates";

interface CaptureScreenProps {
	capture: Capture;
	companyId: string;
}

function CaptureScreen({ capture, companyId }: CaptureScreenProps): ReactElement {
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	const { screen, cover, setCover } = useCapture(capture);
	const title = useView(capture, ({ typeName }) => typeName);
	const blocked = useCaptureBlock(companyId);

	async function openSummary(): Promise<void> {
		await capture.flow.send({ kind: "leave" });
		router.navigate(`/summary/${capture.sessionId}`);
	}

	const covers = {
		search: <CaptureSearch screen={screen} onClose={() => setCover(null)} />,
		sharedCode: !blocked && <SharedCodeList screen={screen} onClose={() => setCover(null)} />,
		entries: <OpenEntries screen={screen} canPutBack={!blocked} onClose={() => setCover(null)} />,
	};
	return (
		<Overlay cover={cover && covers[cover]}>
			<Screen
				title={title}
				subtitle={<LineCount capture={capture} />}
				onTitlePress={() => setCover("entries")}
				onBack={goBackToTab}
				action={
					<IconButton testID="open-summary" icon="check" label="Summary" onPress={openSummary} />
				}
			>
				{blocked ? (
					<Column>
						<Notice size="title">{blocked}</Notice>
					</Column>
				) : (
					<CaptureBody
						screen={screen}
						onSearch={() => setCover("search")}
						onListMatches={() => setCover("sharedCode")}
					/>
				)}
			</Screen>
		</Overlay>
	);
}

export default function CaptureRoute(): ReactElement {
	const { type: typeId } = useLocalSearchParams<{ type: string }>();
	// A type that is switched off meanwhile stays open: the operator may be scanning, and not looking.
	const [opened] = useState(() => {
		const { settings } = useAccount.getState();
		const type = settings?.captureTypes.find(({ id, enabled }) => id === typeId && enabled);
		return settings && type && { capture: openCapture(type), companyId: settings.company.id };
	});
	return opened ? <CaptureScreen {...opened} /> : <Redirect href="/" />;
}

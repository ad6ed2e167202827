import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useAccount } from "@/stores/account";
import { CaptureScreen } from "@/components/capture/CaptureScreen";

export default function CaptureRoute(): ReactElement {
	const { type: typeId } = useLocalSearchParams<{ type: string }>();
	const settings = useAccount((account) => account.settings);
	const latest = settings?.captureTypes.find(({ id }) => id === typeId);
	// A type that is switched off meanwhile stays open: the operator may be scanning, and not looking.
	const [opened] = useState(latest?.enabled && settings ? { type: latest, settings } : null);
	if (!opened) return <Redirect href="/" />;
	const type =
		settings?.company.id === opened.settings.company.id ? (latest ?? opened.type) : opened.type;
	return <CaptureScreen type={type} settings={opened.settings} />;
}

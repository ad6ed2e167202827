import { router } from "expo-router";
import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Actions } from "@/components/Actions";
import { Viewfinder } from "@/components/camera/Viewfinder";
import { Column } from "@/components/Column";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { WordButton } from "@/components/WordButton";
import type { RawRead } from "@/core/codes/rawRead";
import { CAMERA_OFF, useCameraAccess } from "@/hooks/useCameraAccess";
import { useTask } from "@/hooks/useTask";
import { signInWithQr } from "@/stores/account";

const RETRY_AFTER_MS = 3000;

export default function DeviceQrScreen(): ReactElement {
	const { status, ask } = useCameraAccess();
	const { run, isBusy, failure } = useTask();
	const nextTryAt = useRef(0);
	useEffect(() => {
		if (status === "unasked") void ask();
	}, [status, ask]);

	async function onRead({ text }: RawRead): Promise<void> {
		if (Date.now() < nextTryAt.current) return;
		nextTryAt.current = Infinity;
		await run(() => signInWithQr(text));
		nextTryAt.current = Date.now() + RETRY_AFTER_MS;
	}

	return (
		<Screen title="Scan device QR" onBack={() => router.dismissTo("/sign-in")}>
			<View style={styles.camera}>
				{status === "granted" && (
					<Viewfinder types={["qr"]} isTrusted={async () => true} onRead={onRead} />
				)}
				{status === "denied" && (
					<Column>
						<WordButton word={CAMERA_OFF} size="input" onPress={ask} />
					</Column>
				)}
			</View>
			<Actions>
				<Notice tone={failure ? "problem" : "ink"}>
					{failure ?? (isBusy ? "Signing in…" : "Aim at this device's QR code in the back office.")}
				</Notice>
			</Actions>
		</Screen>
	);
}

const styles = StyleSheet.create({
	camera: { flex: 1 },
});

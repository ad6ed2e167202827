import { router } from "expo-router";
import { type ReactElement, useEffect, useRef, useState } from "react";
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

export default function DeviceQrScreen(): ReactElement {
	const { status, ask } = useCameraAccess();
	const { run, isBusy, failure } = useTask();
	const lastCode = useRef("");
	const [hasCameraFailed, setHasCameraFailed] = useState(false);
	useEffect(() => {
		if (status === "unasked") void ask();
	}, [status, ask]);

	function tryCode(text: string): Promise<void> {
		return run(() => signInWithQr((lastCode.current = text)));
	}

	/** The camera reports a code again and again, and each new try would wipe the last one's message. */
	function onRead({ text }: RawRead): void {
		if (text !== lastCode.current) void tryCode(text);
	}

	const prompt =
		status === "denied" || hasCameraFailed
			? "The camera is off. Go back to sign in with a scanner or your email."
			: "Aim at this device's QR code in the back office.";

	return (
		<Screen title="Scan device QR" onBack={() => router.dismissTo("/sign-in")}>
			<View style={styles.camera}>
				{status === "granted" && (
					<Viewfinder
						types={["qr"]}
						isTrusted={async () => true}
						onRead={onRead}
						onFailure={() => setHasCameraFailed(true)}
					/>
				)}
				{status === "denied" && (
					<Column>
						<WordButton word={CAMERA_OFF} size="input" onPress={ask} />
					</Column>
				)}
			</View>
			<Actions>
				<Notice tone={failure ? "problem" : "ink"}>
					{failure ?? (isBusy ? "Signing in…" : prompt)}
				</Notice>
				{failure && (
					<WordButton word="Try again" size="input" onPress={() => tryCode(lastCode.current)} />
				)}
			</Actions>
		</Screen>
	);
}

const styles = StyleSheet.create({
	camera: { flex: 1 },
});

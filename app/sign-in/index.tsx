import { router } from "expo-router";
import { type ReactElement, useMemo, useRef, useState } from "react";
import type { TextInput } from "react-native";
import { Column } from "@/components/Column";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { UnderlinedInput } from "@/components/UnderlinedInput";
import { WordButton } from "@/components/WordButton";
import type { KeyRun } from "@/core/capture/keys/key";
import { idleScans } from "@/hooks/idleScans";
import { keyRouter, useKeyListener } from "@/hooks/keyRouting";
import { useTask } from "@/hooks/useTask";
import { signInWithPassword, signInWithQr, useAccount } from "@/stores/account";

/** These fields keep their keys to themselves, so that Tab and password managers work as anywhere. */
const HOLDS_FOCUS = {
	onPressIn: () => keyRouter.expectTap(),
	onFocus: () => keyRouter.gotFocus("other"),
	onBlur: () => keyRouter.lostFocus("other"),
};

export default function SignInScreen(): ReactElement {
	const [email, setEmail] = useState("");
	const [password, setPassword] = useState("");
	const emailInput = useRef<TextInput>(null);
	const passwordInput = useRef<TextInput>(null);
	const wasRevoked = useAccount((account) => account.wasRevoked);
	const { run, isBusy, failure } = useTask();
	const submit = (): Promise<void> => run(() => signInWithPassword(email, password));
	// A Tab with no field tapped leads into the form.
	useKeyListener(
		useMemo(
			() => ({
				...idleScans,
				onEnd: (run: KeyRun) =>
					run.keys.length > 0
						? idleScans.onEnd(run)
						: void setTimeout(() => emailInput.current?.focus()),
			}),
			[],
		),
	);

	function endEmail(text: string): void {
		const payloadAt = text.indexOf('{"');
		if (payloadAt < 0) return passwordInput.current?.focus();
		setEmail(text.slice(0, payloadAt));
		void run(() => signInWithQr(text.slice(payloadAt)));
	}

	return (
		<Screen title="Store Inventory">
			<Column>
				<UnderlinedInput
					{...HOLDS_FOCUS}
					ref={emailInput}
					testID="email"
					label="Email"
					inputMode="email"
					autoComplete="email"
					enterKeyHint="next"
					submitBehavior="submit"
					value={email}
					onChangeText={setEmail}
					onSubmitEditing={({ nativeEvent }) => endEmail(nativeEvent.text)}
				/>
				<UnderlinedInput
					{...HOLDS_FOCUS}
					ref={passwordInput}
					testID="password"
					label="Password"
					secureTextEntry
					autoComplete="current-password"
					enterKeyHint="go"
					value={password}
					onChangeText={setPassword}
					onSubmitEditing={submit}
				/>
				<Notice>
					{failure ??
						(wasRevoked ? "The server asks you to sign in again. All your work is kept." : null)}
				</Notice>
				<WordButton
					testID="sign-in"
					word={isBusy ? "Signing in…" : "Sign in"}
					disabled={isBusy}
					onPress={submit}
				/>
				<WordButton word="Scan device QR" onPress={() => router.navigate("/sign-in/qr")} />
			</Column>
		</Screen>
	);
}
